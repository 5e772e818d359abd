import { readStoredValue, writeStoredValue, type StoredValueKey } from '@/database/storedValues';

import type { LocalDate } from '../api/generated';
import type { AppThunk } from '../store';
import {
  isPlaybackComplete,
  playbackRestored,
  type Playback,
  type PlaybackCheckpoint,
} from './playbackSlice';

const OPEN_PLAYBACK_KEY: StoredValueKey<PlaybackCheckpoint> = {
  scope: 'draft',
  name: 'openPlayback',
};

const getClosedPlaybackKey = (trackId: string): StoredValueKey<PlaybackCheckpoint> => ({
  scope: 'cache',
  name: `closedPlayback/${trackId}`,
});

function createCheckpoint(playback: Playback): PlaybackCheckpoint | null {
  const { practiceId, earlierPracticeIds, startedAt, track, voice, positionSec, playedSec } =
    playback;
  const lastSample = playback.lastSample && { ...playback.lastSample, state: 'paused' as const };
  return playback.state === 'ended'
    ? null
    : {
        practiceId,
        earlierPracticeIds,
        startedAt,
        track,
        voice,
        positionSec,
        playedSec,
        lastSample,
      };
}

export const storeOpenPlayback =
  (playback: Playback): AppThunk =>
  (_dispatch, _getState, { database }) =>
    database.runTransaction(async (sql) => {
      await writeStoredValue(sql, OPEN_PLAYBACK_KEY, createCheckpoint(playback));
      // Closing replaces the track's closed checkpoint, but an ended playback may never be closed.
      if (playback.state === 'ended') {
        await writeStoredValue(sql, getClosedPlaybackKey(playback.track.id), null);
      }
    });

/** Brings back, paused, the playback that was open when the app was terminated. */
export const restoreOpenPlayback =
  (): AppThunk =>
  async (dispatch, _getState, { database }) => {
    const checkpoint = await database.runQuery((sql) => readStoredValue(sql, OPEN_PLAYBACK_KEY));
    if (checkpoint) {
      dispatch(playbackRestored(checkpoint));
    }
  };

/** Only an incomplete guided title continues later. A timer has no scrubber to go back with. */
export const storeClosedPlayback =
  (playback: Playback): AppThunk =>
  (_dispatch, _getState, { database }) =>
    database.runTransaction(async (sql) => {
      const { track } = playback;
      const isResumable = track.kind !== 'timer' && !isPlaybackComplete(playback);
      const checkpoint = isResumable ? createCheckpoint(playback) : null;
      await writeStoredValue(sql, getClosedPlaybackKey(track.id), checkpoint);
      await writeStoredValue(sql, OPEN_PLAYBACK_KEY, null);
    });

/** Resolves to the checkpoint of `trackId`, if it was started on `localDate` and left incomplete. */
export const findClosedPlayback =
  (trackId: string, localDate: LocalDate): AppThunk<Promise<PlaybackCheckpoint | null>> =>
  async (_dispatch, _getState, { database }) => {
    const key = getClosedPlaybackKey(trackId);
    const checkpoint = await database.runQuery((sql) => readStoredValue(sql, key));
    return checkpoint?.startedAt.localDate === localDate ? checkpoint : null;
  };
