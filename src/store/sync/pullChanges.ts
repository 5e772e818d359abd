import { COLLECTION_NAMES } from '@/database/records';
import { applyChangePage, isServerRestored, readSyncCursor } from '@/database/sync/changePages';
import { applyRestoredHistory } from '@/database/sync/serverRestore';

import type { ChangePage } from '../api/generated';
import { sendRequest } from '../api/sendRequest';
import type { AppThunk } from '../store';
import { publishChanges } from './publishChanges';

const fetchChangePage = (cursor: number) =>
  sendRequest<ChangePage>({ url: '/sync', params: { cursor } });

/** Stores the changes after the cursor, one page per transaction. */
export const pullChanges =
  (): AppThunk =>
  async (dispatch, _getState, { database }) => {
    let hasMore = true;
    while (hasMore) {
      const cursor = await database.runQuery(readSyncCursor);
      const { body: page } = await dispatch(fetchChangePage(cursor));
      if (await database.runQuery((sql) => isServerRestored(sql, page))) {
        return dispatch(recoverFromServerRestore());
      }
      const collections = await database.runTransaction((sql) => applyChangePage(sql, page));
      await dispatch(publishChanges(collections));
      hasMore = page.hasMore;
    }
  };

/** Uses one transaction for the whole history, so that an interrupted recovery starts again. */
const recoverFromServerRestore =
  (): AppThunk =>
  async (dispatch, _getState, { database }) => {
    const pages: ChangePage[] = [];
    let page: ChangePage | undefined;
    do {
      page = (await dispatch(fetchChangePage(page?.cursor ?? 0))).body;
      pages.push(page);
    } while (page.hasMore);
    await database.runTransaction((sql) => applyRestoredHistory(sql, pages));
    await dispatch(publishChanges(COLLECTION_NAMES));
  };
