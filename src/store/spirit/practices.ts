import { listPractices, summarizePractices, sumPlayedSec } from '@/database/spirit/spiritPractices';
import { computeContinuedDurationSec, MIN_RECORDED_SEC } from '@/rules/spirit/practice';

import type { SpiritPracticeInput } from '../api/generated';
import { createLocalQuery, localApi } from '../api/localApi';
import { markPillarDone } from '../days/pillarDays';
import type { AppThunk } from '../store';
import { writeLocally } from '../sync/localWrite';
import { isPlaybackComplete, selectPlayback, type Playback } from './playbackSlice';

export const { useListPracticesQuery, useSummarizePracticesQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listPractices: build.query({
      queryFn: createLocalQuery(listPractices),
      providesTags: ['spiritPractices'],
    }),
    summarizePractices: build.query({
      queryFn: createLocalQuery(summarizePractices),
      providesTags: ['spiritPractices'],
    }),
  }),
});

/** Saves the time played so far. Saving again updates the same practice. */
export const saveCurrentPractice = (): AppThunk => async (dispatch, getState) => {
  const playback = selectPlayback(getState());
  if (playback && playback.playedSec >= MIN_RECORDED_SEC) {
    await dispatch(savePractice(playback));
  }
};

/** Leaves out the time that is already saved under `earlierPracticeIds`. */
const savePractice = (playback: Playback) =>
  writeLocally(async (write) => {
    const { practiceId, earlierPracticeIds = [], track, startedAt } = playback;
    const earlierSec = await sumPlayedSec(write.sql, earlierPracticeIds);
    const playedSec = Math.max(Math.floor(playback.playedSec) - earlierSec, 0);
    const isComplete = isPlaybackComplete(playback);
    if (playedSec < MIN_RECORDED_SEC && !isComplete) {
      return;
    }
    const { instant, timeZone, localDate } = startedAt;
    const body: SpiritPracticeInput = {
      id: practiceId,
      audioSessionId: track.kind === 'timer' ? undefined : track.id,
      startedAt: instant,
      timeZone,
      durationSec: computeContinuedDurationSec(track.durationSec, earlierSec),
      playedSec,
    };
    const practice = { ...body, localDate, revision: 0 };
    await write.saveRecord('spiritPractices', practice, {
      method: 'POST',
      url: '/spirit-practices',
      body,
    });
    if (isComplete) {
      await markPillarDone(write, 'spirit', localDate);
    }
  });
