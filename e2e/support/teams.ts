import { randomUUID } from 'node:crypto';

import type { TestMember } from '@testing/testMember';

import { addLocalDays, getLocalDate } from '@/rules/localDate';
import type { AuthSession, Team } from '@/store/api/generated';

import { createNamedMember } from './community';
import type { Phone } from './Phone';
import { saveBenchWorkout } from './training';

export const getDate = (dayOffset: number) =>
  addLocalDays(getLocalDate(new Date(), 'UTC'), dayOffset);

export async function createTeam({ startOffset = -5, endOffset = 20 } = {}) {
  const admin = await createNamedMember('Ada', { role: 'admin' });
  const { code = '' } = await admin.sendRequest<Team>('POST', '/teams', {
    id: randomUUID(),
    name: 'Office reset',
    metric: 'workouts',
    startDate: getDate(startOffset),
    endDate: getDate(endOffset),
  });
  return { admin, code };
}

export async function addTeammate(
  code: string,
  name: string,
  workoutCount = 0,
): Promise<TestMember> {
  const member = await createNamedMember(name);
  for (let ageDays = 1; ageDays <= workoutCount; ageDays++) {
    await saveBenchWorkout(member, { ageDays, weightKg: 40 });
  }
  await member.sendRequest('POST', '/teams/join', { code });
  return member;
}

export async function launchOnTeams(phone: Phone, member: AuthSession) {
  await phone.launchAs(member);
  await phone.openTab('Community');
  await phone.getByRole('radio', 'Teams').click();
}

export async function findChallenge(phone: Phone, code: string) {
  await phone.fillField('Invite code', code);
  await phone.pressButton('Find challenge');
}

export async function chooseOption(phone: Phone, option: string) {
  await phone.pressButton('Challenge options');
  await phone.pressButton(option);
}
