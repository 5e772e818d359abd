import { getDraftKey, type DraftTarget, type JournalDraft } from '@/database/journal/journalDrafts';
import { readRecord } from '@/database/records';
import { readStoredValue, writeStoredValue } from '@/database/storedValues';
import { toEntryFields, type EntryText } from '@/rules/journal';

import type { JournalEntry, JournalEntryInput } from '../api/generated';
import { markPillarDone } from '../days/pillarDays';
import { selectCatalog } from '../member/selectors';
import type { AppThunk } from '../store';
import { writeLocally, type LocalWrite } from '../sync/localWrite';
import { invalidateDrafts } from './queries';

export type EditedFields = Pick<JournalEntry, 'title' | 'body'>;
export type EntryContent = EditedFields & Pick<JournalEntry, 'kind' | 'promptId'>;

/** What `restoreJournalEntry` needs to undo a deletion. */
interface DeletedEntry {
  entry: JournalEntry;
  draftText?: EntryText;
}

/** Stores the editor's `text`, or deletes the draft when `text` is null. */
export const saveJournalDraft =
  (target: DraftTarget, text: EntryText | null): AppThunk =>
  async (dispatch, _getState, { database }) => {
    await database.runTransaction((sql) =>
      writeStoredValue(sql, getDraftKey(target), text && { ...target, text }),
    );
    dispatch(invalidateDrafts());
  };

/** Saves `draft` as an entry and deletes it, in one transaction. */
export const commitJournalDraft =
  (draft: JournalDraft): AppThunk =>
  (dispatch, getState) => {
    const { kind, promptId } = draft.topic;
    const fields = toEntryFields(draft.topic, draft.text, selectCatalog(getState()));
    return dispatch(
      writeWithDrafts(async (write) => {
        await writeStoredValue(write.sql, getDraftKey(draft), null);
        if (draft.original) {
          await updateEntry(write, draft.original, fields);
        } else {
          await insertEntry(write, { kind, promptId, ...fields });
        }
      }),
    );
  };

/** Deletes the entry with any draft of an edit to it. Resolves to null when it was already gone. */
export const deleteJournalEntry = (entryId: string) =>
  writeWithDrafts(async (write): Promise<DeletedEntry | null> => {
    const entry = await readRecord(write.sql, 'journalEntries', entryId);
    if (entry === null) {
      return null;
    }
    const draftKey = getDraftKey(toEditTarget(entry));
    const draft = await readStoredValue(write.sql, draftKey);
    await writeStoredValue(write.sql, draftKey, null);
    await write.deleteRecord(
      { collection: 'journalEntries', recordId: entryId },
      `/journal/${entryId}`,
    );
    return { entry, draftText: draft?.text };
  });

/** The server never restores a deleted id, so the entry gets a new one, with its original instant. */
export const restoreJournalEntry = ({ entry, draftText }: DeletedEntry) =>
  writeWithDrafts(async (write) => {
    const restored = { ...entry, id: write.createUuid(), revision: 0, copyOfId: undefined };
    await saveEntry(write, restored);
    if (draftText) {
      const target = toEditTarget(restored);
      await writeStoredValue(write.sql, getDraftKey(target), { ...target, text: draftText });
    }
  });

export function toEditTarget(entry: JournalEntry): DraftTarget {
  return {
    topic: { kind: entry.kind, promptId: entry.promptId, title: entry.title },
    original: entry,
  };
}

function writeWithDrafts<Result>(
  apply: (write: LocalWrite) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch) => {
    const result = await dispatch(writeLocally(apply));
    dispatch(invalidateDrafts());
    return result;
  };
}

export async function insertEntry(write: LocalWrite, content: EntryContent): Promise<JournalEntry> {
  const { instant, timeZone, localDate } = write.timestamp;
  const id = write.createUuid();
  const entry = { ...content, id, createdAt: instant, timeZone, localDate, revision: 0 };
  await saveEntry(write, entry);
  await markPillarDone(write, 'mental', localDate);
  return entry;
}

/**
 * Saves `text` over `original`, the entry as the editor opened it. If another device's edit has
 * arrived since, the request keeps the original's revision, and the server stores a copy.
 */
export async function updateEntry(write: LocalWrite, original: JournalEntry, text: EditedFields) {
  const stored = await readRecord(write.sql, 'journalEntries', original.id);
  const isUnchanged = stored?.body === original.body && stored.title === original.title;
  await saveEntry(write, { ...(isUnchanged ? stored : original), ...text });
}

function saveEntry(write: LocalWrite, entry: JournalEntry): Promise<void> {
  const body: JournalEntryInput = { ...entry, baseRevision: entry.revision };
  return write.saveRecord('journalEntries', entry, { method: 'POST', url: '/journal', body });
}
