import type { CollectionName, RecordOf } from '@/database/records';
import { claimNextOperation, type Operation } from '@/database/sync/operations';
import { completeOperation, rejectOperation } from '@/database/sync/responses';

import { getRejection } from '../api/problems';
import { sendRequest } from '../api/sendRequest';
import type { AppThunk } from '../store';
import { publishChanges } from './publishChanges';
import { selectIsOffline } from './syncSlice';

const NO_CONTENT = 204;

/**
 * Tries each queued operation once. One that fails blocks only the later operations of its own
 * record. Resolves to false when any has to be retried.
 */
export const pushOperations =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { database }) => {
    let isComplete = true;
    let lastOperationId = 0;
    while (!selectIsOffline(getState())) {
      const operation = await database.runTransaction((sql) =>
        claimNextOperation(sql, lastOperationId),
      );
      if (operation === null) {
        return isComplete;
      }
      lastOperationId = operation.id;
      if (await dispatch(pushOperation(operation))) {
        await dispatch(publishChanges([operation.collection]));
      } else {
        isComplete = false;
      }
    }
    return false;
  };

/** Resolves to true when the server accepted or rejected `operation`, so that it left the queue. */
const pushOperation =
  (operation: Operation): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { database }) => {
    const { method, url, body, idempotencyKey } = operation;
    try {
      const response = await dispatch(
        sendRequest<RecordOf<CollectionName> | null>({
          method,
          url,
          body,
          headers: { 'Idempotency-Key': idempotencyKey },
          // A captive portal's empty 200 must not count as a deletion.
          validateStatus: ({ ok, status }) => (method === 'DELETE' ? status === NO_CONTENT : ok),
        }),
      );
      await database.runTransaction((sql) => completeOperation(sql, operation, response.body));
      return true;
    } catch (error) {
      const problem = getRejection(error);
      if (!problem) {
        return false;
      }
      // A record that was deleted before its first sync never reached the server.
      const isAlreadyDeleted = method === 'DELETE' && problem.code === 'notFound';
      await database.runTransaction((sql) =>
        isAlreadyDeleted
          ? completeOperation(sql, operation, null)
          : rejectOperation(sql, operation, problem),
      );
      return true;
    }
  };
