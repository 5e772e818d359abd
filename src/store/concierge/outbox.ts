import type { StoredValueKey } from '@/database/storedValues';
import type { QueuedMessage } from '@/rules/concierge/thread';

import type { ChatMessageInput } from '../api/generated';
import { Outbox } from '../outbox/outbox';
import type { AppThunk } from '../store';
import { deleteStoredMessages, postChatMessage } from './conciergeApi';

export const CHAT_DRAFT_KEY: StoredValueKey<ChatMessageInput> = {
  scope: 'draft',
  name: 'concierge',
};

export const chatOutbox = new Outbox<QueuedMessage>('chatOutbox', postChatMessage);

/** Resolves once the message is on disk. Its id makes every later attempt idempotent. */
export const enqueueChatMessage = ({ id, text }: ChatMessageInput, draftKeys?: StoredValueKey[]) =>
  chatOutbox.enqueueItem({ id, text, createdAt: new Date().toISOString() }, draftKeys);

/** Moves the composer's draft to the outbox. */
export const enqueueChatDraft = (draft: ChatMessageInput) =>
  enqueueChatMessage(draft, [CHAT_DRAFT_KEY]);

/** Deletes the thread and the unsent messages. It deletes nothing when the request fails. */
export const clearChatHistory = (): AppThunk => async (dispatch) => {
  await dispatch(deleteStoredMessages());
  await dispatch(chatOutbox.removeAllItems());
};
