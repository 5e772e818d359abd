import { z } from 'zod';

import type { ChatMessage, ChatMessageInput, LocalDate, Problem } from '@/store/api/generated';

import { toLocalDate } from '../localDate';
import { createTextSchema } from '../text';

export const MAX_CHAT_MESSAGE_LENGTH = 2_000;

export const chatTextSchema = createTextSchema(MAX_CHAT_MESSAGE_LENGTH);

export const escalationSchema = z
  .object({ note: chatTextSchema, isMessageShared: z.boolean() })
  .refine(({ note, isMessageShared }) => note !== '' || isMessageShared, {
    path: ['note'],
    error: 'Write a note for your coach',
  });

/** A message that the server has not stored yet. */
export interface QueuedMessage extends ChatMessageInput {
  createdAt: string;
  rejection?: Problem;
}

export interface ThreadItem {
  message: ChatMessage;
  queued?: QueuedMessage;
  /** Set on the first message of each date in the device's time zone. */
  startedDate?: LocalDate;
}

/** Joins `storedMessages` (newest first) and `outbox` (oldest first) into one list, newest first. */
export function buildThread(
  storedMessages: readonly ChatMessage[],
  outbox: readonly QueuedMessage[] = [],
): ThreadItem[] {
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const queuedItems = outbox.filter(({ id }) => !storedIds.has(id)).map(createQueuedItem);
  const items = [...queuedItems.reverse(), ...storedMessages.map((message) => ({ message }))];
  const dates = items.map(({ message }) => toLocalDate(new Date(message.createdAt)));
  return items.map((item, index) => ({
    ...item,
    startedDate: dates[index] === dates[index + 1] ? undefined : dates[index],
  }));
}

function createQueuedItem(queued: QueuedMessage): ThreadItem {
  const { id, text, createdAt } = queued;
  return {
    queued,
    message: {
      id,
      text,
      createdAt,
      role: 'user',
      actions: [],
      escalated: false,
      isReported: false,
    },
  };
}
