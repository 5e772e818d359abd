import { openAuthSessionAsync } from 'expo-web-browser';

import type { WearableAuthorization } from '@/store/api/generated';

export interface AuthorizationBrowser {
  /** Resolves to the address at which the consent page ended, or undefined if it was closed. */
  openConsentPage(authorization: WearableAuthorization): Promise<string | undefined>;
}

export const deviceAuthorizationBrowser: AuthorizationBrowser = {
  async openConsentPage({ authorizationUrl, redirectUrl }) {
    const result = await openAuthSessionAsync(authorizationUrl, redirectUrl);
    return result.type === 'success' ? result.url : undefined;
  },
};
