import type { EntryText, EntryTopic } from '@/rules/journal';
import type { SqlConnection } from '@/services/sqlite';
import type { JournalEntry } from '@/store/api/generated';

import { listDrafts, type StoredValueKey } from '../storedValues';

/** What the editor writes: a new entry on `topic`, or an edit of `original`. */
export interface DraftTarget {
  topic: EntryTopic;
  /** The entry as it was when the edit began. */
  original?: JournalEntry;
  /** Keeps this draft apart from others on the same topic. */
  draftId?: string;
}

export interface JournalDraft extends DraftTarget {
  text: EntryText;
}

/** Each entry and each topic has a draft of its own, so starting one never replaces another. */
export function getDraftKey({
  topic,
  original,
  draftId,
}: DraftTarget): StoredValueKey<JournalDraft> {
  const path = original ? [original.id] : [topic.kind, draftId ?? topic.promptId ?? topic.title];
  return { scope: 'draft', name: ['journal', ...path].join('/') };
}

/** Returns the most recently changed draft first. */
export function listJournalDrafts(sql: SqlConnection): Promise<JournalDraft[]> {
  return listDrafts(sql, 'journal');
}
