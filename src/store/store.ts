import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Database } from '@/database/database';
import type { Services } from '@/services/services';

import { baseApi, type HttpContext } from './api/baseApi';
import { createHttpQuery, type HttpClient } from './api/httpClient';
import { localApi } from './api/localApi';
import { rootReducer, type RootState } from './rootReducer';
import type { RetryingTask } from './sync/retryingTask';

/** The thunk context. Each member gets a store of their own, so nothing carries over to the next. */
export interface MemberContext {
  services: Services;
  database: Database;
  httpClient: HttpClient;
  syncTask: RetryingTask;
  /** Aborts at sign-out. Timers and subscriptions end with it. */
  sessionSignal: AbortSignal;
}

function createStore<Context extends HttpContext>(context: Context) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks walk the whole catalog on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, localApi.middleware),
    // Animation frames, the default, stop while the phone is locked.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

export function createMemberStore(context: MemberContext) {
  return createStore(context);
}

/** The store of the sign-in screens, which call public endpoints only. */
export function createGuestStore(services: Services) {
  return createStore({ httpClient: { sendRequest: createHttpQuery(services) } });
}

export type MemberStore = ReturnType<typeof createMemberStore>;
export type GuestStore = ReturnType<typeof createGuestStore>;
export type AppDispatch = MemberStore['dispatch'];
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  MemberContext,
  UnknownAction
>;
