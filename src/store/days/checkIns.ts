import { findCheckIn } from '@/database/days/checkIns';
import { writeStoredValue, type StoredValueKey } from '@/database/storedValues';
import { getCheckInPeriod, type WeeklyAnswers } from '@/rules/checkIn';

import type { CheckIn, CheckInInput } from '../api/generated';
import { createLocalQuery, localApi } from '../api/localApi';
import type { AppThunk } from '../store';
import { invalidateStoredValue } from '../storedValues';
import { writeLocally, type LocalWrite } from '../sync/localWrite';

export type CheckInAnswers = Omit<CheckInInput, 'id' | 'loggedAt' | 'timeZone'>;

/** The key names no week, so an unfinished draft carries over to the next Sunday. */
export const WEEKLY_DRAFT_KEY: StoredValueKey<Partial<WeeklyAnswers>> = {
  scope: 'draft',
  name: 'weeklyCheckIn',
};

export const { useFindCheckInQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    findCheckIn: build.query({
      queryFn: createLocalQuery(findCheckIn),
      providesTags: ['checkIns'],
    }),
  }),
});

/** Saves today's or this week's check-in. Saving again edits it. */
export const saveCheckIn = (answers: CheckInAnswers) =>
  writeLocally((write) => upsertCheckIn(write, answers));

/** Saves this week's check-in and deletes its draft, in one transaction. */
export const saveWeeklyCheckIn =
  (answers: WeeklyAnswers): AppThunk =>
  async (dispatch) => {
    await dispatch(
      writeLocally(async (write) => {
        await upsertCheckIn(write, { kind: 'weekly', ...answers });
        await writeStoredValue(write.sql, WEEKLY_DRAFT_KEY, null);
      }),
    );
    dispatch(invalidateStoredValue(WEEKLY_DRAFT_KEY));
  };

async function upsertCheckIn(write: LocalWrite, answers: CheckInAnswers): Promise<void> {
  const { instant, timeZone, localDate } = write.timestamp;
  const period = getCheckInPeriod(answers.kind, localDate);
  const stored = await findCheckIn(write.sql, period);
  const checkIn: CheckIn = {
    ...(stored ?? {
      ...period,
      id: write.createUuid(),
      loggedAt: instant,
      timeZone,
      revision: 0,
    }),
    ...answers,
  };
  await write.saveRecord('checkIns', checkIn, {
    method: 'POST',
    url: '/checkins',
    body: checkIn satisfies CheckInInput,
  });
}
