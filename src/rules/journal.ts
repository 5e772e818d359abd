import { z } from 'zod';

import type { Catalog, JournalEntry, JournalKind } from '@/store/api/generated';

import { createExcerpt } from './journalSearch';
import { createTextSchema } from './text';

const MAX_TITLE_LENGTH = 200;
export const MAX_BODY_LENGTH = 50_000;
const GRATITUDE_LINE_COUNT = 3;

export const DEFAULT_TITLES: Record<JournalKind, string> = {
  journal: 'Untitled',
  gratitude: 'Three good things',
  mindset: 'Mindset exercise',
};

export const entryTextSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH),
  body: createTextSchema(MAX_BODY_LENGTH).min(1, 'Write a few words first'),
});

export type EntryText = z.infer<typeof entryTextSchema>;

/** The fields that say what an entry, or its draft, is about. */
export type EntryTopic = Pick<JournalEntry, 'kind' | 'title' | 'promptId'>;

type PromptCatalog = Pick<Catalog, 'journalPrompts' | 'mindsetExercises'>;

interface Prompt {
  text: string;
  title: string;
  introduction?: string;
}

/** Returns the daily prompt or the mindset exercise that `topic.promptId` names. */
export function findPrompt(topic: EntryTopic, catalog: PromptCatalog): Prompt | undefined {
  if (topic.kind !== 'mindset') {
    const prompt = catalog.journalPrompts.find(({ id }) => id === topic.promptId);
    return prompt && { ...prompt, title: prompt.text };
  }
  const exercise = catalog.mindsetExercises.find(({ id }) => id === topic.promptId);
  return exercise && { ...exercise, text: exercise.prompt };
}

/** Returns the member's own title, or else that of the prompt or of the kind. */
export function getEntryTitle(topic: EntryTopic, catalog: PromptCatalog): string {
  const prompt = findPrompt(topic, catalog);
  return topic.title?.trim() || (prompt?.title ?? DEFAULT_TITLES[topic.kind]);
}

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

/** Returns one value per field of the gratitude form, blank ones included. */
export function splitGratitudeFields(body: string): string[] {
  const lines = body.split('\n');
  const length = Math.max(lines.length, GRATITUDE_LINE_COUNT);
  return Array.from({ length }, (_, index) => lines[index] ?? '');
}

/** Line breaks in `line` become spaces, because they separate the items of `body`. */
export function replaceGratitudeLine(body: string, lineIndex: number, line: string): string {
  const lines = splitGratitudeFields(body);
  lines[lineIndex] = line.replace(/[\r\n]+/g, ' ');
  return lines.join('\n').replace(/\n+$/, '');
}

export function listGratitudeItems(body: string): string[] {
  return body
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

export function createPreview(kind: JournalKind, body: string, searchTerms: string[] = []): string {
  const text = kind === 'gratitude' ? listGratitudeItems(body).join(' · ') : body;
  return createExcerpt(text, searchTerms);
}

/** Converts the editor's text to an entry's fields. A prompt's title is stored to be searchable. */
export function toEntryFields(
  topic: EntryTopic,
  { title, body }: EntryText,
  catalog: PromptCatalog,
) {
  return {
    title: title || findPrompt(topic, catalog)?.title,
    body: topic.kind === 'gratitude' ? listGratitudeItems(body).join('\n') : body,
  };
}

export function isSameMonth(entry: JournalEntry, otherEntry?: JournalEntry): boolean {
  return entry.localDate.slice(0, 7) === otherEntry?.localDate.slice(0, 7);
}
