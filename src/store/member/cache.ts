import { readStoredValue, writeStoredValue, type StoredValueKey } from '@/database/storedValues';

import type { Catalog, Today } from '../api/generated';
import { sendRequest } from '../api/sendRequest';
import type { AppThunk } from '../store';
import { memberDataLoaded } from './memberSlice';

const NOT_MODIFIED = 304;

const TODAY_KEY: StoredValueKey<Today> = { scope: 'cache', name: 'today' };
const CATALOG_KEY: StoredValueKey<Catalog> = { scope: 'cache', name: 'catalog' };
const CATALOG_ETAG_KEY: StoredValueKey<string> = { scope: 'cache', name: 'catalogEtag' };

/** Loads the last responses, so that the app starts without a request. */
export const loadCachedResponses =
  (): AppThunk =>
  async (dispatch, _getState, { database }) => {
    const cached = await database.runQuery(async (sql) => ({
      serverToday: await readStoredValue(sql, TODAY_KEY),
      catalog: await readStoredValue(sql, CATALOG_KEY),
    }));
    dispatch(memberDataLoaded(cached));
  };

export const refreshToday =
  (): AppThunk =>
  async (dispatch, _getState, { database }) => {
    const { body: serverToday } = await dispatch(sendRequest<Today>({ url: '/today' }));
    await database.runTransaction((sql) => writeStoredValue(sql, TODAY_KEY, serverToday));
    dispatch(memberDataLoaded({ serverToday }));
  };

export const refreshCatalog =
  (): AppThunk =>
  async (dispatch, _getState, { database }) => {
    const storedEtag = await database.runQuery((sql) => readStoredValue(sql, CATALOG_ETAG_KEY));
    const { body: catalog, etag } = await dispatch(
      sendRequest<Catalog | null>({
        url: '/catalog',
        headers: { 'If-None-Match': storedEtag ?? undefined },
        validateStatus: (response) => response.ok || response.status === NOT_MODIFIED,
      }),
    );
    if (catalog !== null) {
      await database.runTransaction(async (sql) => {
        await writeStoredValue(sql, CATALOG_KEY, catalog);
        await writeStoredValue(sql, CATALOG_ETAG_KEY, etag);
      });
      dispatch(memberDataLoaded({ catalog }));
    }
  };
