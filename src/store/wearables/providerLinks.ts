import type { StoredValueKey } from '@/database/storedValues';

import type { WearableAuthorization, WearableLink } from '../api/generated';
import { sendRequest } from '../api/sendRequest';
import type { AppThunk } from '../store';
import { saveStoredValue } from '../storedValues';

/** The last links that the server sent, so that their status shows offline too. */
export const PROVIDER_LINKS_KEY: StoredValueKey<WearableLink[]> = {
  scope: 'cache',
  name: 'providerLinks',
};

const getLinkUrl = (provider: string) => `/wearable-links/${encodeURIComponent(provider)}`;

export const refreshProviderLinks = (): AppThunk<Promise<WearableLink[]>> => async (dispatch) => {
  const { body: links } = await dispatch(sendRequest<WearableLink[]>({ url: '/wearable-links' }));
  await dispatch(saveStoredValue(PROVIDER_LINKS_KEY, links));
  return links;
};

/** Pulls what the server has just fetched from a provider, and the status that resulted. */
const pullProviderData =
  (): AppThunk =>
  async (dispatch, _getState, { syncTask }) => {
    await Promise.all([syncTask.requestRun(), dispatch(refreshProviderLinks())]);
  };

export const syncProviders = (): AppThunk => async (dispatch) => {
  for (const { provider, status } of await dispatch(refreshProviderLinks())) {
    if (status === 'connected') {
      await dispatch(sendRequest({ method: 'POST', url: `${getLinkUrl(provider)}/sync` }));
      await dispatch(pullProviderData());
    }
  }
};

/** Shows the provider's consent page. Closing or declining it changes nothing. */
export const connectProvider =
  (provider: string): AppThunk =>
  async (dispatch, _getState, { services }) => {
    const url = getLinkUrl(provider);
    const { body: authorization } = await dispatch(
      sendRequest<WearableAuthorization>({ method: 'POST', url: `${url}/authorization` }),
    );
    const redirectUrl = await services.authorizationBrowser.openConsentPage(authorization);
    const parameters = redirectUrl ? new URL(redirectUrl).searchParams : undefined;
    if (parameters?.has('code')) {
      const body = { code: parameters.get('code'), state: parameters.get('state') };
      await dispatch(sendRequest({ method: 'PUT', url, body }));
      await dispatch(pullProviderData());
    }
  };

export const revokeProvider =
  (provider: string): AppThunk =>
  async (dispatch) => {
    await dispatch(sendRequest({ method: 'DELETE', url: getLinkUrl(provider) }));
    await dispatch(refreshProviderLinks());
  };
