import { readStoredValue } from '@/database/storedValues';

import {
  JOURNAL_LOCK_KEY,
  selectIsJournalUnlocked,
  unlockJournal,
  type AuthenticationResult,
} from '../journal/lock';
import { getAuthorizationHeaders } from '../media/authorization';
import { getMemberDirectory } from '../member/directories';
import { selectLocalDate } from '../member/selectors';
import type { AppThunk } from '../store';
import { requestSync } from '../sync/synchronize';

export const getExportDirectory = (userId: string) => `${getMemberDirectory(userId)}/export`;

/**
 * Downloads all records and opens the share sheet. The file holds the journal, so a locked journal
 * is unlocked first. On Android the receiving app can read the file after the sheet has closed, so
 * it stays until the next export, app start or sign-out.
 */
export const exportRecords =
  (): AppThunk<Promise<AuthenticationResult>> =>
  async (dispatch, getState, { database, services }) => {
    const isLockEnabled = await database.runQuery((sql) => readStoredValue(sql, JOURNAL_LOCK_KEY));
    const isLocked = isLockEnabled && !selectIsJournalUnlocked(getState());
    const result = isLocked ? await dispatch(unlockJournal()) : 'confirmed';
    if (result === 'confirmed') {
      await dispatch(requestSync());
      const uri = await dispatch(downloadExport());
      await services.sharing.shareFile({ uri, mimeType: 'application/json' });
    }
    return result;
  };

/** Resolves to the file's URI. */
const downloadExport =
  (): AppThunk<Promise<string>> =>
  async (dispatch, getState, { httpClient, services: { apiUrl, files }, sessionSignal }) => {
    const directory = getExportDirectory(httpClient.credentials.userId);
    const path = `${directory}/tercet-${selectLocalDate(getState())}.json`;
    const headers = await dispatch(getAuthorizationHeaders());
    await files.deleteDirectory(directory);
    try {
      await files.downloadFile(`${apiUrl}/export`, path, sessionSignal, headers);
    } catch (error) {
      await files.deleteDirectory(directory);
      throw error;
    }
    const uri = await files.findFileUri(path);
    if (uri === null) {
      throw new Error(`${path} is missing after its download`);
    }
    return uri;
  };
