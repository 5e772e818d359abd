import { createSelector } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';

import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { localApi } from './localApi';

/** Features inject their endpoints, so the type of `localApi` lists none. */
type InjectedEndpoints = Record<
  string,
  { initiate(argument: unknown, options: object): AppThunk<unknown> }
>;

const selectFailedReads = createSelector(
  [(state: RootState) => state.localApi.queries],
  (queries) => Object.values(queries).filter((query) => query?.status === QueryStatus.rejected),
);

export const selectHasFailedRead = (state: RootState) => selectFailedReads(state).length > 0;

/** Runs every failed SQLite query again. One fault usually fails several of a screen's queries. */
export const retryFailedReads = (): AppThunk<void> => (dispatch, getState) => {
  const endpoints: InjectedEndpoints = localApi.endpoints;
  for (const { endpointName, originalArgs } of selectFailedReads(getState())) {
    const endpoint = endpoints[endpointName];
    if (endpoint) {
      dispatch(endpoint.initiate(originalArgs, { subscribe: false, forceRefetch: true }));
    }
  }
};
