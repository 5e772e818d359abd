import { listPractices, summarizePractices } from '@/database/spirit/spiritPractices';
import { isPracticeComplete, MIN_RECORDED_SEC } from '@/rules/spirit/practice';

import type { SpiritPracticeInput } from '../api/generated';
import { createLocalQuery, localApi } from '../api/localApi';
import { markPillarDone } from '../days/pillarDays';
import type { AppThunk } from '../store';
import { writeLocally } from '../sync/localWrite';
import { selectPlayback, type Playback } from './playbackSlice';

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

const savePractice = ({ practiceId, track, startedAt, playedSec }: Playback) =>
  writeLocally(async (write) => {
    const { instant, timeZone, localDate } = startedAt;
    const body: SpiritPracticeInput = {
      id: practiceId,
      audioSessionId: track.kind === 'timer' ? undefined : track.id,
      startedAt: instant,
      timeZone,
      durationSec: track.durationSec,
      playedSec: Math.floor(playedSec),
    };
    const practice = { ...body, localDate, revision: 0 };
    await write.saveRecord('spiritPractices', practice, {
      method: 'POST',
      url: '/spirit-practices',
      body,
    });
    if (isPracticeComplete(playedSec, track.durationSec)) {
      await markPillarDone(write, 'spirit', localDate);
    }
  });
