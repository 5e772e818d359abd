import { randomUUID } from 'node:crypto';

import { addLocalDays, getLocalDate } from '@/rules/localDate';
import type { Team } from '@/store/api/generated';

import { TestDevice } from './TestDevice';
import { createTestMember } from './testMember';

/** Creates a running challenge, and signs its admin in on a new device. */
export async function createTeamOnDevice() {
  const admin = await createTestMember({ role: 'admin', profile: { displayName: 'Ada Osei' } });
  const startDate = getLocalDate(new Date(), admin.user.timeZone);
  const team = await admin.sendRequest<Team>('POST', '/teams', {
    id: randomUUID(),
    name: 'Office reset',
    metric: 'workouts',
    startDate,
    endDate: addLocalDays(startDate, 20),
  });
  return { team, device: await TestDevice.createSignedIn(admin) };
}
