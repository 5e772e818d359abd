import { readStoredValue, writeStoredValue, type StoredValueKey } from '@/database/storedValues';

import { getProblem, getRejection } from '../api/problems';
import { selectIsInForeground } from '../member/deviceSlice';
import type { RootState } from '../rootReducer';
import type { AppThunk, MemberStore } from '../store';
import { invalidateStoredValue } from '../storedValues';
import { subscribeToChanges } from '../subscribeToChanges';
import { RetryingTask } from '../sync/retryingTask';
import { selectIsOffline } from '../sync/syncSlice';
import { attemptEnded, outboxChanged, selectOutboxes, type OutboxItem } from './outboxesSlice';

const NO_ITEMS: OutboxItem[] = [];

export type DeliveryStatus = 'sending' | 'offline' | 'delayed' | 'rejected';

/** A stored queue of what the member sent to others. It sends its items in order, until each is accepted or rejected. */
export class Outbox<Item extends OutboxItem> {
  readonly key: StoredValueKey<Item[]>;

  /** `sendItem` must be idempotent for an item's `id`, and throw on failure. */
  constructor(
    private readonly name: string,
    private readonly sendItem: (item: Item) => AppThunk<Promise<unknown>>,
  ) {
    this.key = { scope: 'draft', name };
  }

  readonly selectItems = (state: RootState) =>
    (selectOutboxes(state).itemsByName[this.name] ?? NO_ITEMS) as Item[];

  /** The item to send now, if any can be sent. */
  readonly selectNextItem = (state: RootState) =>
    selectIsOffline(state)
      ? undefined
      : this.selectItems(state).find(({ rejection }) => !rejection);

  /** False while the outbox waits for a connection or for a retry. */
  readonly selectIsSending = (state: RootState) =>
    this.selectNextItem(state) !== undefined && !selectOutboxes(state).isDelayedByName[this.name];

  selectStatus(state: RootState, { rejection }: Item): DeliveryStatus {
    if (rejection) {
      return 'rejected';
    }
    if (selectIsOffline(state)) {
      return 'offline';
    }
    return this.selectIsSending(state) ? 'sending' : 'delayed';
  }

  /** Loads the stored items and sends them until the session ends. */
  start(store: MemberStore, sessionSignal: AbortSignal): Promise<void> {
    const task = new RetryingTask(() => store.dispatch(this.runAttempt()), sessionSignal);
    const triggerSelectors = [this.selectItems, selectIsOffline, selectIsInForeground];
    subscribeToChanges(store, sessionSignal, triggerSelectors, () => void task.requestRun());
    return store.dispatch(this.publishItems());
  }

  /**
   * Resolves once `item` is on disk. The same transaction deletes `draftKeys`, so that termination
   * leaves either the draft or the item.
   */
  enqueueItem(item: Item, draftKeys: StoredValueKey[] = []): AppThunk {
    return async (dispatch) => {
      const appendItem = (items: Item[]) => [...items.filter(({ id }) => id !== item.id), item];
      await dispatch(this.updateItems(appendItem, draftKeys));
      draftKeys.forEach((key) => dispatch(invalidateStoredValue(key)));
    };
  }

  updateItem(itemId: string, changes: Partial<Item> | Pick<OutboxItem, 'rejection'>): AppThunk {
    return this.updateItems((items) =>
      items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
    );
  }

  removeItem(itemId: string): AppThunk {
    return this.updateItems((items) => items.filter(({ id }) => id !== itemId));
  }

  removeAllItems(): AppThunk {
    return this.updateItems(() => []);
  }

  /** Copies the items from SQLite to the store. Call it after writing `key` in another transaction. */
  publishItems(): AppThunk {
    return (dispatch, _getState, { database }) =>
      database.runQuery(async (sql) => {
        const items = (await readStoredValue(sql, this.key)) ?? [];
        dispatch(outboxChanged({ name: this.name, items }));
      });
  }

  private updateItems(
    update: (items: Item[]) => Item[],
    deletedKeys: StoredValueKey[] = [],
  ): AppThunk {
    return async (dispatch, _getState, { database }) => {
      await database.runTransaction(async (sql) => {
        const items = update((await readStoredValue(sql, this.key)) ?? []);
        await writeStoredValue(sql, this.key, items.length > 0 ? items : null);
        for (const key of deletedKeys) {
          await writeStoredValue(sql, key, null);
        }
      });
      await dispatch(this.publishItems());
    };
  }

  /** Sends one item. Settling it changes the outbox, which starts the next attempt. */
  private runAttempt(): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
      const item = this.selectNextItem(getState());
      let isComplete = true;
      if (item) {
        await dispatch(this.settleItem(item)).catch(() => (isComplete = false));
      }
      dispatch(attemptEnded({ name: this.name, isComplete }));
      return isComplete;
    };
  }

  /** Removes or rejects `item`, and throws when it has to be retried. */
  private settleItem(item: Item): AppThunk {
    return async (dispatch) => {
      try {
        await dispatch(this.sendItem(item));
        await dispatch(this.removeItem(item.id));
      } catch (error) {
        // Retrying a rate-limited item would block an emergency message, which has its own limit.
        const problem = getProblem(error);
        const rejection = problem?.code === 'rateLimited' ? problem : getRejection(error);
        if (!rejection) {
          throw error;
        }
        await dispatch(this.updateItem(item.id, { rejection }));
      }
    };
  }
}
