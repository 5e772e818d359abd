import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import { isPracticeComplete, measurePlayedSec, type PlayerSample } from '@/rules/spirit/practice';
import type { Track } from '@/rules/spirit/tracks';
import type { LocalTimestamp } from '@/rules/timeZone';
import type { PlayerState } from '@/services/audioPlayer';

import type { AudioTimeline, Voice } from '../api/generated';
import { rootReducer, type RootState } from '../rootReducer';

export interface Playback {
  practiceId: string;
  /** The ids that the practice had on earlier days. Time saved under them is part of `playedSec`. */
  earlierPracticeIds?: string[];
  startedAt: LocalTimestamp;
  track: Track;
  voice: Voice;
  state: PlayerState;
  positionSec: number;
  playedSec: number;
  /** False until the audio player has the track, as after a restart. */
  isLoaded: boolean;
  timeline?: AudioTimeline;
  lastSample?: PlayerSample;
  /** `playedSec` at the last automatic reload after a failure. */
  playedSecAtReload?: number;
  /** Why `state` is `failed`, in the member's words. */
  failureMessage?: string;
}

export type PlaybackStart = Pick<Playback, 'practiceId' | 'startedAt' | 'track' | 'voice'>;

/** The state needed to resume a playback later. */
export type PlaybackCheckpoint = PlaybackStart &
  Pick<Playback, 'earlierPracticeIds' | 'positionSec' | 'playedSec' | 'lastSample'>;

export const isPlaybackComplete = ({ playedSec, track }: Playback) =>
  isPracticeComplete(playedSec, track.durationSec);

const initialState: { current: Playback | null } = { current: null };

const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    playbackStarted(state, action: PayloadAction<PlaybackStart | PlaybackCheckpoint>) {
      state.current = {
        positionSec: 0,
        playedSec: 0,
        ...action.payload,
        state: 'loading',
        isLoaded: false,
      };
    },
    playbackRestored(state, action: PayloadAction<PlaybackCheckpoint>) {
      state.current = { ...action.payload, state: 'paused', isLoaded: false };
    },
    playbackChanged({ current }, action: PayloadAction<Partial<Playback>>) {
      if (current) {
        Object.assign(current, action.payload);
      }
    },
    sampleReceived({ current }, { payload: sample }: PayloadAction<PlayerSample>) {
      if (current) {
        current.playedSec += current.lastSample ? measurePlayedSec(current.lastSample, sample) : 0;
        current.lastSample = sample;
        // A failed player has no reliable position, and a reload may still recover it.
        if (sample.state !== 'failed') {
          current.state = sample.state;
          current.positionSec = sample.positionSec;
        }
      }
    },
    playbackClosed: () => initialState,
  },
}).injectInto(rootReducer);

export const {
  playbackStarted,
  playbackRestored,
  playbackChanged,
  sampleReceived,
  playbackClosed,
} = playbackSlice.actions;

export const selectPlayback = (state: RootState & Partial<WithSlice<typeof playbackSlice>>) =>
  playbackSlice.selectSlice(state).current;
