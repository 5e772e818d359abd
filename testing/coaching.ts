import { randomUUID } from 'node:crypto';

import type { ChatExchange, ChatMessagePage } from '@/store/api/generated';

import { createTestMember, type TestMember } from './testMember';

/** Creates a coach and an elite member who is assigned to them. */
export async function createCoachedMember() {
  const coach = await createTestMember({ role: 'coach', profile: { displayName: 'Noor Haddad' } });
  const member = await createTestMember({
    tier: 'elite',
    coachId: coach.user.id,
    profile: { displayName: 'Inés Duarte' },
  });
  return { coach, member };
}

/** Writes to the concierge as another device of `member` would. */
export function sendConciergeMessage(member: TestMember, text: string) {
  return member.sendRequest<ChatExchange>('POST', '/concierge/messages', {
    id: randomUUID(),
    text,
  });
}

/** The texts that the server holds from `member`, oldest first. */
export async function listSentTexts(member: TestMember): Promise<string[]> {
  const { items } = await member.sendRequest<ChatMessagePage>('GET', '/concierge/messages');
  return items
    .filter(({ role }) => role === 'user')
    .map(({ text }) => text)
    .reverse();
}

export function downgradeMember(member: TestMember) {
  return member.sendRequest('POST', '/purchases', { receipt: 'fake:free' });
}
