import { sendRequest } from '../api/sendRequest';
import type { AppThunk } from '../store';

/**
 * Returns the headers for a transfer by the `files` service, where a 401 can look like a broken
 * connection. A small request goes first, so that the HTTP client refreshes an expired token.
 */
export const getAuthorizationHeaders =
  (): AppThunk<Promise<Record<string, string>>> =>
  async (dispatch, _getState, { httpClient }) => {
    await dispatch(sendRequest({ url: '/me' }));
    return { Authorization: `Bearer ${httpClient.credentials.accessToken}` };
  };
