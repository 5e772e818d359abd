import { deleteAllDownloads } from '@/database/spirit/audioDownloads';
import { deleteSyncedData } from '@/database/sync/changePages';

import { getExportDirectory } from '../account/recordExport';
import { generatedApi } from '../api/generated';
import { getDownloadsDirectory } from '../spirit/downloads';
import type { AppThunk } from '../store';

/** Revokes the refresh token and the push token, without waiting for either request. */
export const revokeSession =
  (): AppThunk<void> =>
  (dispatch, _getState, { services, httpClient }) => {
    const { refreshToken } = httpClient.credentials;
    void dispatch(
      generatedApi.endpoints.revokeAuthSession.initiate({
        refreshTokenRequest: { refreshToken },
      }),
    );
    // Revoking the session deletes its device token, but that request fails while offline.
    services.push
      .unregister()
      .catch((error: unknown) => console.error('push.unregister failed', error));
  };

/** Removes what a signed-out member must not leave on the phone, and closes their database. */
export const clearLocalData =
  (userId: string, { keepsSyncedData }: { keepsSyncedData: boolean }): AppThunk =>
  async (_dispatch, _getState, { services, database }) => {
    const results = await Promise.allSettled([
      services.credentialStore.deleteCredentials(),
      services.localNotifications.cancelAllNotifications(),
      services.files.deleteDirectory(getExportDirectory(userId)),
      services.files.deletePickedFiles(),
      services.imageCache.clearImages(),
      ...(keepsSyncedData
        ? []
        : [
            services.files.deleteDirectory(getDownloadsDirectory(userId)),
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
  };
