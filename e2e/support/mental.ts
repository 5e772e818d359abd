import { randomUUID } from 'node:crypto';

import { createTestMember, type TestMember } from '@testing/testMember';
import { subHours } from 'date-fns';

import type { JournalEntry, JournalEntryPage } from '@/store/api/generated';

import type { Phone } from './Phone';

export async function listEntries(member: TestMember) {
  return (await member.sendRequest<JournalEntryPage>('GET', '/journal')).items;
}

export function createEntry(member: TestMember, title: string, body: string) {
  const input = {
    id: randomUUID(),
    kind: 'journal',
    createdAt: subHours(new Date(), 72),
    title,
    body,
  };
  return member.sendRequest<JournalEntry>('POST', '/journal', input);
}

export async function openJournalWithEntry(phone: Phone) {
  const member = await createTestMember({ ageDays: 30 });
  await createEntry(member, 'Before the review', 'I keep rehearsing the worst version.');
  const entry = await createEntry(member, 'Slow morning', 'Coffee at the Café Noir.');
  await phone.launchAs(member);
  await phone.openTab('Mental');
  return { member, entry };
}
