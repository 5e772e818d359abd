import { openDatabase } from '@/database/database';
import type { StoredCredentials } from '@/services/credentialStore';
import type { Services } from '@/services/services';

import { getExportDirectory } from '../account/recordExport';
import { type Problem } from '../api/generated';
import { HttpClient } from '../api/httpClient';
import { loadCachedResponses } from '../member/cache';
import { restoreOpenPlayback } from '../spirit/checkpoints';
import { createMemberStore, type MemberStore } from '../store';
import { publishChanges } from '../sync/publishChanges';
import { RetryingTask } from '../sync/retryingTask';
import { runSyncAttempt } from '../sync/synchronize';
import { startBackgroundWork } from './backgroundWork';
import { clearLocalData, revokeSession } from './signOut';

/** One member's store, database and background work. */
export interface MemberSession {
  userId: string;
  store: MemberStore;
  /** Stops the background work and closes the database, as ending the process would. */
  close(): Promise<void>;
  /**
   * Closes the session, revokes it and clears the caches that members share. Unless `keepsSyncedData`,
   * it also removes the member's synced data and downloads.
   */
  signOut(options: { keepsSyncedData: boolean }): Promise<void>;
}

export async function openMemberSession(
  services: Services,
  credentials: StoredCredentials,
  onExpired: (problem: Problem) => void,
): Promise<MemberSession> {
  const controller = new AbortController();
  const sessionSignal = controller.signal;
  const database = await openDatabase(services.sqlite, credentials.userId);
  // A refresh can finish after sign-out, when another member may have signed in.
  const httpClient = new HttpClient(services, credentials, {
    async onRefreshed(refreshedCredentials) {
      if (!sessionSignal.aborted) {
        await services.credentialStore.saveCredentials(refreshedCredentials);
      }
    },
    onRefreshRejected(problem) {
      if (!sessionSignal.aborted) {
        onExpired(problem);
      }
    },
  });
  const syncTask = new RetryingTask(() => store.dispatch(runSyncAttempt()), sessionSignal);
  const store: MemberStore = createMemberStore({
    services,
    database,
    httpClient,
    syncTask,
    sessionSignal,
  });

  await services.files.deleteDirectory(getExportDirectory(credentials.userId));
  await store.dispatch(loadCachedResponses());
  await store.dispatch(publishChanges(['users']));
  await store.dispatch(restoreOpenPlayback());
  await startBackgroundWork(store, { services, syncTask, sessionSignal });

  return {
    userId: credentials.userId,
    store,
    close() {
      controller.abort();
      return database.close();
    },
    async signOut(options) {
      controller.abort();
      store.dispatch(revokeSession());
      await store.dispatch(clearLocalData(credentials.userId, options));
    },
  };
}
