import { readStoredValue, writeStoredValue, type StoredValueKey } from '@/database/storedValues';
import type { QueuedMessage } from '@/rules/concierge/thread';

import type { ChatMessageInput } from '../api/generated';
import { getProblem, getRejection } from '../api/problems';
import { selectIsInForeground } from '../member/deviceSlice';
import type { AppThunk, MemberStore } from '../store';
import { subscribeToChanges } from '../subscribeToChanges';
import { RetryingTask } from '../sync/retryingTask';
import { selectIsOffline } from '../sync/syncSlice';
import { deleteStoredMessages, postChatMessage } from './conciergeApi';
import { outboxAttemptEnded, outboxChanged, selectNextMessage, selectOutbox } from './outboxSlice';

const OUTBOX_KEY: StoredValueKey<QueuedMessage[]> = { scope: 'draft', name: 'chatOutbox' };

/** A change in any of these starts an attempt. */
const TRIGGER_SELECTORS = [selectOutbox, selectIsOffline, selectIsInForeground];

/** Loads the stored outbox and sends its messages in order until the session ends. */
export function startChatOutbox(store: MemberStore, sessionSignal: AbortSignal): Promise<void> {
  const task = new RetryingTask(() => store.dispatch(runOutboxAttempt()), sessionSignal);
  subscribeToChanges(store, sessionSignal, TRIGGER_SELECTORS, () => void task.requestRun());
  return store.dispatch(publishOutbox());
}

/** Resolves once the message is on disk. Its id makes every later attempt idempotent. */
export const enqueueChatMessage = (input: ChatMessageInput) =>
  updateOutbox((messages) => [
    ...messages.filter(({ id }) => id !== input.id),
    { id: input.id, text: input.text, createdAt: new Date().toISOString() },
  ]);

export const removeQueuedMessage = (messageId: string) =>
  updateOutbox((messages) => messages.filter(({ id }) => id !== messageId));

/** Deletes the thread and the unsent messages. It deletes nothing when the request fails. */
export const clearChatHistory = (): AppThunk => async (dispatch) => {
  await dispatch(deleteStoredMessages());
  await dispatch(updateOutbox(() => []));
};

/** Sends one message. Settling it changes the outbox, which starts the next attempt. */
const runOutboxAttempt = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  const message = selectNextMessage(getState());
  let isComplete = true;
  if (message) {
    await dispatch(settleMessage(message)).catch(() => (isComplete = false));
  }
  dispatch(outboxAttemptEnded({ isComplete }));
  return isComplete;
};

/** Removes or rejects `message`, and throws when it has to be retried. */
const settleMessage =
  (message: QueuedMessage): AppThunk =>
  async (dispatch) => {
    try {
      await dispatch(postChatMessage(message));
      await dispatch(removeQueuedMessage(message.id));
    } catch (error) {
      // Retrying a rate-limited message would hold back an emergency, which has its own limit.
      const problem = getProblem(error);
      const rejection = problem?.code === 'rateLimited' ? problem : getRejection(error);
      if (!rejection) {
        throw error;
      }
      await dispatch(
        updateOutbox((messages) =>
          messages.map((queued) => (queued.id === message.id ? { ...queued, rejection } : queued)),
        ),
      );
    }
  };

const updateOutbox =
  (update: (messages: QueuedMessage[]) => QueuedMessage[]): AppThunk =>
  async (dispatch, _getState, { database }) => {
    await database.runTransaction(async (sql) => {
      const messages = update((await readStoredValue(sql, OUTBOX_KEY)) ?? []);
      await writeStoredValue(sql, OUTBOX_KEY, messages.length > 0 ? messages : null);
    });
    await dispatch(publishOutbox());
  };

const publishOutbox =
  (): AppThunk =>
  (dispatch, _getState, { database }) =>
    database.runQuery(async (sql) => {
      dispatch(outboxChanged((await readStoredValue(sql, OUTBOX_KEY)) ?? []));
    });
