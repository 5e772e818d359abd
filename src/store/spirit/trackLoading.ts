import { createLocalTimestamp } from '@/rules/timeZone';
import type { PlayerStatus } from '@/services/audioPlayer';

import type { Voice } from '../api/generated';
import { describeError } from '../api/problems';
import { selectUser } from '../member/selectors';
import type { AppThunk } from '../store';
import { resolveAudioSource } from './audioSources';
import { storeOpenPlayback } from './checkpoints';
import {
  isPlaybackComplete,
  playbackChanged,
  sampleReceived,
  selectPlayback,
  type Playback,
  type PlaybackStart,
} from './playbackSlice';
import { saveCurrentPractice } from './practices';

/** A track that fails again before playing this long is not reloaded automatically. */
const MIN_RELOAD_INTERVAL_SEC = 5;

/** An incomplete practice that resumes after a longer pause belongs to the day it resumes on. */
const MAX_PAUSE_MS = 60 * 60_000;

/** Termination loses at most this much of a practice. */
const CHECKPOINT_INTERVAL_SEC = 5;

const getCheckpointIndex = ({ playedSec }: Playback) =>
  Math.floor(playedSec / CHECKPOINT_INTERVAL_SEC);

/**
 * Loads the track in `voice` at the current position. When it cannot get a source, it rejects and
 * leaves the player as it was. A load that a later one has superseded does nothing.
 */
export const loadVoice =
  ({ practiceId, track }: PlaybackStart, voice: Voice): AppThunk =>
  async (dispatch, getState, { services, sessionSignal }) => {
    function findPendingPlayback(): Playback | null {
      const playback = selectPlayback(getState());
      const isPending = playback?.practiceId === practiceId && playback.voice === voice;
      return isPending && playback.state !== 'ended' && !sessionSignal.aborted ? playback : null;
    }

    try {
      const { source, timeline } = await dispatch(resolveAudioSource(track, voice));
      const playback = findPendingPlayback();
      if (playback) {
        const shouldPlay = playback.state !== 'paused';
        dispatch(
          playbackChanged({ timeline, isLoaded: true, state: shouldPlay ? 'loading' : 'paused' }),
        );
        services.audioPlayer.loadTrack({
          source,
          title: track.title,
          startSec: playback.positionSec,
          shouldPlay,
          onStatus: (status) => dispatch(handleStatus(status)),
        });
      }
    } catch (error) {
      if (findPendingPlayback()) {
        throw error;
      }
    }
  };

/** Loads the track of `playback`. A failure shows in the player. */
export const loadTrack =
  (playback: PlaybackStart): AppThunk =>
  (dispatch) =>
    dispatch(loadVoice(playback, playback.voice)).catch((error: unknown) => {
      dispatch(playbackChanged({ state: 'failed', failureMessage: describeError(error) }));
    });

const handleStatus =
  (status: PlayerStatus): AppThunk<void> =>
  (dispatch, getState, { services }) => {
    const now = new Date();
    const previous = selectPlayback(getState());
    if (previous && isPauseExpired(previous, now) && !isPlaybackComplete(previous)) {
      dispatch(movePracticeToToday(previous, now));
    }
    dispatch(sampleReceived({ ...status, receivedAtMs: now.getTime() }));
    const playback = selectPlayback(getState());
    if (!previous || !playback) {
      return;
    }
    if (
      status.state !== previous.lastSample?.state ||
      getCheckpointIndex(playback) !== getCheckpointIndex(previous)
    ) {
      dispatch(storeOpenPlayback(playback)).catch((error: unknown) =>
        console.error('storeOpenPlayback failed', error),
      );
    }
    if (
      status.state === 'ended' ||
      (isPlaybackComplete(playback) && !isPlaybackComplete(previous))
    ) {
      // Closing the player saves again, and tells the member if that fails too.
      dispatch(saveCurrentPractice()).catch((error: unknown) =>
        console.error('saveCurrentPractice failed', error),
      );
    }
    if (status.state === 'ended') {
      services.audioPlayer.unloadTrack();
    } else if (status.state === 'failed') {
      dispatch(recoverPlayback(playback));
    }
  };

function isPauseExpired({ lastSample }: Playback, now: Date): boolean {
  return (
    lastSample !== undefined &&
    lastSample.state !== 'playing' &&
    now.getTime() - lastSample.receivedAtMs > MAX_PAUSE_MS
  );
}

/** The practice may be saved already, and a saved practice keeps its date, so it gets a new id. */
const movePracticeToToday =
  (playback: Playback, now: Date): AppThunk<void> =>
  (dispatch, getState, { services }) => {
    const startedAt = createLocalTimestamp(selectUser(getState()), now);
    if (startedAt.localDate !== playback.startedAt.localDate) {
      const earlierPracticeIds = [...(playback.earlierPracticeIds ?? []), playback.practiceId];
      dispatch(
        playbackChanged({ startedAt, practiceId: services.createUuid(), earlierPracticeIds }),
      );
    }
  };

/** The usual cause of a failure is an expired URL, which a reload replaces. */
const recoverPlayback =
  (playback: Playback): AppThunk<void> =>
  (dispatch) => {
    const { playedSec, playedSecAtReload = -Infinity } = playback;
    if (playedSec - playedSecAtReload < MIN_RELOAD_INTERVAL_SEC) {
      const failureMessage = 'The audio couldn’t be played. Try again in a moment.';
      dispatch(playbackChanged({ state: 'failed', failureMessage }));
    } else {
      dispatch(playbackChanged({ playedSecAtReload: playedSec }));
      void dispatch(loadTrack(playback));
    }
  };
