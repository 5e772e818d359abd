import type { FetchArgs } from '@reduxjs/toolkit/query';

import type { AppThunk } from '../store';

interface HttpResponse<Body> {
  body: Body;
  etag: string | null;
}

/**
 * Sends a background request and throws its `FetchBaseQueryError`. It bypasses RTK Query's cache,
 * which would otherwise hold every response.
 */
export const sendRequest =
  <Body>(request: FetchArgs): AppThunk<Promise<HttpResponse<Body>>> =>
  async (dispatch, getState, context) => {
    const controller = new AbortController();
    const { data, error, meta } = await context.httpClient.sendRequest(
      request,
      {
        signal: controller.signal,
        abort: () => controller.abort(),
        dispatch,
        getState,
        extra: context,
        endpoint: request.url,
        type: 'mutation',
      },
      {},
    );
    if (error) {
      throw error;
    }
    return { body: data as Body, etag: meta?.response?.headers.get('ETag') ?? null };
  };
