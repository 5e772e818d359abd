import { openDatabase } from '@/database/database';
import { deleteAllDownloads } from '@/database/spirit/audioDownloads';
import { deleteSyncedData } from '@/database/sync/changePages';
import type { StoredCredentials } from '@/services/credentialStore';
import type { Services } from '@/services/services';

import { getExportDirectory } from '../account/recordExport';
import { generatedApi, type Problem } from '../api/generated';
import { HttpClient } from '../api/httpClient';
import { startChatOutbox } from '../concierge/outbox';
import { watchLiveEvents } from '../live/liveConnection';
import { UploadQueue } from '../media/uploadQueue';
import { loadCachedResponses } from '../member/cache';
import { checkDeviceTimeZone } from '../member/profile';
import { watchPush } from '../notifications/watchPush';
import { restoreOpenPlayback } from '../spirit/checkpoints';
import { getDownloadsDirectory } from '../spirit/downloads';
import { createMemberStore, type MemberStore } from '../store';
import { publishChanges } from '../sync/publishChanges';
import { RetryingTask } from '../sync/retryingTask';
import { runSyncAttempt } from '../sync/synchronize';
import { watchWearables } from '../wearables/watchWearables';
import { watchDevice } from './watchDevice';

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
  store.dispatch(watchDevice());
  watchWearables(store, sessionSignal);
  watchLiveEvents(store, sessionSignal);
  watchPush(store, sessionSignal);
  await new UploadQueue(store, sessionSignal).start();
  await startChatOutbox(store, sessionSignal);
  sessionSignal.addEventListener('abort', () => services.audioPlayer.unloadTrack());
  await store.dispatch(checkDeviceTimeZone());
  // After a new sign-in, the profile to compare with arrives with the first sync.
  void syncTask
    .requestRun()
    .then(() => (sessionSignal.aborted ? undefined : store.dispatch(checkDeviceTimeZone())));

  return {
    userId: credentials.userId,
    store,
    close() {
      controller.abort();
      return database.close();
    },
    async signOut({ keepsSyncedData }) {
      controller.abort();
      const { refreshToken } = httpClient.credentials;
      void store.dispatch(
        generatedApi.endpoints.revokeAuthSession.initiate({
          refreshTokenRequest: { refreshToken },
        }),
      );
      // Revoking the session deletes its device token, but that request fails while offline.
      services.push
        .unregister()
        .catch((error: unknown) => console.error('push.unregister failed', error));
      const results = await Promise.allSettled([
        services.credentialStore.deleteCredentials(),
        services.localNotifications.cancelAllNotifications(),
        services.files.deleteDirectory(getExportDirectory(credentials.userId)),
        services.files.deletePickedFiles(),
        services.imageCache.clearImages(),
        ...(keepsSyncedData
          ? []
          : [
              services.files.deleteDirectory(getDownloadsDirectory(credentials.userId)),
              database.runTransaction(deleteAllDownloads),
              database.runTransaction(deleteSyncedData),
            ]),
        // Queued directly behind the deletion, so that no late response is stored after it.
        database.close(),
      ]);
      // A failed step must not stop an account deletion, which removes the closed database next.
      for (const result of results.filter((settled) => settled.status === 'rejected')) {
        console.error('sign-out cleanup failed', result.reason);
      }
    },
  };
}
