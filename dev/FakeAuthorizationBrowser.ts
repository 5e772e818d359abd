import type { AuthorizationBrowser } from '@/services/authorizationBrowser';
import type { Services } from '@/services/services';
import type { WearableAuthorization } from '@/store/api/generated';

/** Answers the consent page of the dev server's fake provider without showing it. */
export class FakeAuthorizationBrowser implements AuthorizationBrowser {
  behavior: 'approve' | 'deny' | 'cancel' = 'approve';

  constructor(private readonly server: Pick<Services, 'apiUrl' | 'fetch'>) {}

  async openConsentPage({ authorizationUrl, redirectUrl }: WearableAuthorization) {
    if (this.behavior === 'cancel') {
      return undefined;
    }
    if (this.behavior === 'deny') {
      return `${redirectUrl}?error=access_denied`;
    }
    const response = await this.server.fetch(`${this.server.apiUrl}/dev/wearable/approvals`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ authorizationUrl }),
    });
    return ((await response.json()) as { redirectUrl: string }).redirectUrl;
  }
}
