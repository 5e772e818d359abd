import { createJournalEntry, editJournalEntry } from '@testing/journalEntries';
import type { TestDevice } from '@testing/TestDevice';
import type { TestMember } from '@testing/testMember';

import type { JournalEntry, JournalEntryPage } from '../../api/generated';

type ForwardRequest = () => Promise<Response>;

export const createEntry = (device: TestDevice, body: string) =>
  device.store.dispatch(createJournalEntry({ kind: 'journal', body }));

export const editEntry = (device: TestDevice, entry: JournalEntry, body: string) =>
  device.store.dispatch(editJournalEntry(entry, { body }));

export async function createSyncedEntry(device: TestDevice, body: string) {
  await createEntry(device, body);
  await device.runSync();
  return (await device.listRecords('journalEntries'))[0];
}

const getBodies = (entries: JournalEntry[]) => entries.map((entry) => entry.body).sort();

export const listLocalBodies = async (device: TestDevice) =>
  getBodies(await device.listRecords('journalEntries'));

export const listServerBodies = async (member: TestMember) =>
  getBodies((await member.sendRequest<JournalEntryPage>('GET', '/journal')).items);

/** Passes the requests whose body contains `text` to `respond`. */
export function interceptRequests(
  device: TestDevice,
  text: string,
  respond: (forwardRequest: ForwardRequest) => Promise<Response>,
): void {
  device.services.connectivity.interceptor = async (request, forwardRequest) =>
    (await request.clone().text()).includes(text) ? respond(forwardRequest) : forwardRequest();
}

export async function syncWithoutFaults(device: TestDevice): Promise<void> {
  device.services.connectivity.interceptor = null;
  device.services.connectivity.setOffline(false);
  await device.runSync();
}
