import type { Track } from '@/rules/spirit/tracks';
import { createLocalTimestamp } from '@/rules/timeZone';

import type { LocalDate, Voice } from '../api/generated';
import { updateProfile } from '../member/profile';
import { selectUser } from '../member/selectors';
import type { AppThunk } from '../store';
import { findClosedPlayback, storeClosedPlayback } from './checkpoints';
import {
  isPlaybackComplete,
  playbackChanged,
  playbackClosed,
  playbackStarted,
  selectPlayback,
  type Playback,
} from './playbackSlice';
import { saveCurrentPractice } from './practices';
import { loadTrack, loadVoice } from './trackLoading';

/** A seek stops this far before the end, so that the track still ends by playing. */
const SEEK_END_MARGIN_SEC = 1;

/** A practice that completed an earlier day keeps that date, so resuming it would not count for `today`. */
function canResumeOn(playback: Playback, today: LocalDate): boolean {
  const { state, startedAt } = playback;
  return state !== 'ended' && (!isPlaybackComplete(playback) || startedAt.localDate === today);
}

/** Plays `track`, from where it was left earlier today. Resolves before the audio has loaded. */
export const startPlayback =
  (track: Track): AppThunk =>
  async (dispatch, getState, { services }) => {
    const current = selectPlayback(getState());
    const user = selectUser(getState());
    const startedAt = createLocalTimestamp(user, new Date());
    if (current?.track.id === track.id && canResumeOn(current, startedAt.localDate)) {
      dispatch(resumePlayback());
      return;
    }
    await dispatch(closePlayback());
    const checkpoint = await dispatch(findClosedPlayback(track.id, startedAt.localDate));
    const start = {
      practiceId: services.createUuid(),
      startedAt,
      ...checkpoint,
      track,
      voice: user.voice,
    };
    dispatch(playbackStarted(start));
    void dispatch(loadTrack(start));
  };

export const resumePlayback =
  (): AppThunk<void> =>
  (dispatch, getState, { services }) => {
    const playback = selectPlayback(getState());
    if (playback?.state === 'failed' || (playback?.state === 'paused' && !playback.isLoaded)) {
      dispatch(playbackChanged({ state: 'loading' }));
      void dispatch(loadTrack(playback));
    } else if (playback?.state === 'paused') {
      dispatch(playbackChanged({ state: 'loading' }));
      services.audioPlayer.play();
    }
  };

export const pausePlayback =
  (): AppThunk<void> =>
  (dispatch, _getState, { services }) => {
    dispatch(playbackChanged({ state: 'paused' }));
    services.audioPlayer.pause();
  };

export const seekPlayback =
  (targetSec: number): AppThunk<void> =>
  (dispatch, getState, { services }) => {
    const playback = selectPlayback(getState());
    if (playback) {
      const maxSec = playback.track.durationSec - SEEK_END_MARGIN_SEC;
      const positionSec = Math.min(Math.max(targetSec, 0), maxSec);
      dispatch(playbackChanged({ positionSec }));
      services.audioPlayer.seekTo(positionSec);
    }
  };

/** Continues in `voice` and makes it the member's default. If it rejects, the old voice plays on. */
export const switchVoice =
  (voice: Voice): AppThunk =>
  async (dispatch, getState) => {
    const playback = selectPlayback(getState());
    if (!playback || playback.voice === voice) {
      return;
    }
    dispatch(playbackChanged({ voice }));
    try {
      await dispatch(loadVoice(playback, voice));
    } catch (error) {
      dispatch(playbackChanged({ voice: playback.voice }));
      throw error;
    }
    if (selectPlayback(getState())?.voice === voice) {
      await dispatch(updateProfile({ voice }));
    }
  };

/** Ends the track early. The player then shows its result. */
export const endPlayback =
  (): AppThunk =>
  (dispatch, _getState, { services }) => {
    services.audioPlayer.unloadTrack();
    dispatch(playbackChanged({ state: 'ended' }));
    return dispatch(saveCurrentPractice());
  };

/** Ends and dismisses the playback. If the save fails, it stays so that it can be saved again. */
export const closePlayback = (): AppThunk => async (dispatch, getState) => {
  const playback = selectPlayback(getState());
  await dispatch(endPlayback());
  if (playback) {
    await dispatch(storeClosedPlayback(playback));
  }
  dispatch(playbackClosed());
};
