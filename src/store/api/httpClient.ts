import {
  fetchBaseQuery,
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
  type FetchBaseQueryMeta,
} from '@reduxjs/toolkit/query';

import type { StoredCredentials } from '@/services/credentialStore';
import type { Services } from '@/services/services';

import type { AuthSession, Problem } from './generated';
import { getProblem } from './problems';

const REQUEST_TIMEOUT_MS = 20_000;

export type HttpQuery = BaseQueryFn<
  FetchArgs,
  unknown,
  FetchBaseQueryError,
  object,
  FetchBaseQueryMeta
>;

/** Returns a query that sends `accessToken`, if there is one, as the bearer token. */
export function createHttpQuery(services: Services, accessToken?: string): HttpQuery {
  return fetchBaseQuery({
    baseUrl: services.apiUrl,
    fetchFn: services.fetch,
    timeout: REQUEST_TIMEOUT_MS,
    prepareHeaders(headers) {
      if (accessToken) {
        headers.set('Authorization', `Bearer ${accessToken}`);
      }
    },
  });
}

export function toCredentials({ user, accessToken, refreshToken }: AuthSession): StoredCredentials {
  return { userId: user.id, accessToken, refreshToken };
}

interface SessionCallbacks {
  onRefreshed(credentials: StoredCredentials): Promise<void>;
  onRefreshRejected(problem: Problem): void;
}

/** Sends one member's requests, and answers a 401 with one refresh that all requests share. */
export class HttpClient {
  private pendingRefresh: Promise<FetchBaseQueryError | undefined> | null = null;

  constructor(
    private readonly services: Services,
    public credentials: StoredCredentials,
    private readonly callbacks: SessionCallbacks,
  ) {}

  readonly sendRequest: HttpQuery = async (request, api) => {
    const sendAttempt = () =>
      createHttpQuery(this.services, this.credentials.accessToken)(request, api, {});
    const credentialsAtStart = this.credentials;
    const result = await sendAttempt();
    if (getProblem(result.error)?.code !== 'unauthenticated') {
      return result;
    }
    const error =
      this.credentials === credentialsAtStart ? await this.refreshCredentials(api) : undefined;
    return error ? { error } : sendAttempt();
  };

  private refreshCredentials(api: BaseQueryApi): Promise<FetchBaseQueryError | undefined> {
    this.pendingRefresh ??= this.sendRefreshRequest(api).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async sendRefreshRequest(api: BaseQueryApi): Promise<FetchBaseQueryError | undefined> {
    const { refreshToken } = this.credentials;
    const { data, error } = await createHttpQuery(this.services)(
      { method: 'POST', url: '/auth/refresh', body: { refreshToken } },
      // Other requests wait for this refresh, so aborting the first of them must not abort it.
      { ...api, signal: new AbortController().signal },
      {},
    );
    const problem = getProblem(error);
    if (!error) {
      this.credentials = toCredentials(data as AuthSession);
      await this.callbacks.onRefreshed(this.credentials);
    } else if (problem?.code === 'unauthenticated' || problem?.code === 'accountDeleted') {
      this.callbacks.onRefreshRejected(problem);
    }
    return error;
  }
}
