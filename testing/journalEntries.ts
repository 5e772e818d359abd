import type { JournalEntry } from '@/store/api/generated';
import {
  insertEntry,
  updateEntry,
  type EditedFields,
  type EntryContent,
} from '@/store/journal/entries';
import { writeLocally } from '@/store/sync/localWrite';

/** Saves a new entry as the editor does, without a draft. */
export const createJournalEntry = (content: EntryContent) =>
  writeLocally((write) => insertEntry(write, content));

export const editJournalEntry = (original: JournalEntry, text: EditedFields) =>
  writeLocally((write) => updateEntry(write, original, text));
