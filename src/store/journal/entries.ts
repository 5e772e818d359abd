import { readRecord } from '@/database/records';

import type { JournalEntry, JournalEntryInput } from '../api/generated';
import { markPillarDone } from '../days/pillarDays';
import { writeLocally, type LocalWrite } from '../sync/localWrite';

type EntryText = Pick<JournalEntry, 'title' | 'body'>;

export const createJournalEntry = (content: EntryText & Pick<JournalEntry, 'kind' | 'promptId'>) =>
  writeLocally(async (write) => {
    const { instant, timeZone, localDate } = write.timestamp;
    const id = write.createUuid();
    const entry = { ...content, id, createdAt: instant, timeZone, localDate, revision: 0 };
    await saveEntry(write, entry);
    await markPillarDone(write, 'mental', localDate);
    return entry;
  });

/**
 * Saves `text` over `original`, the entry as the editor opened it. If another device's edit has
 * arrived since, the request keeps the original's revision, and the server stores a copy.
 */
export const editJournalEntry = (original: JournalEntry, text: EntryText) =>
  writeLocally(async (write) => {
    const stored = await readRecord(write.sql, 'journalEntries', original.id);
    const isUnchanged = stored?.body === original.body && stored.title === original.title;
    await saveEntry(write, { ...(isUnchanged ? stored : original), ...text });
  });

export const deleteJournalEntry = (entryId: string) =>
  writeLocally((write) =>
    write.deleteRecord({ collection: 'journalEntries', recordId: entryId }, `/journal/${entryId}`),
  );

function saveEntry(write: LocalWrite, entry: JournalEntry): Promise<void> {
  const body: JournalEntryInput = { ...entry, baseRevision: entry.revision };
  return write.saveRecord('journalEntries', entry, { method: 'POST', url: '/journal', body });
}
