import { findCheckIn } from '@/database/days/checkIns';

import type { CheckIn, CheckInInput } from '../api/generated';
import { createLocalQuery, localApi } from '../api/localApi';
import { writeLocally } from '../sync/localWrite';
import { getCheckInPeriod } from '@/rules/checkIn';

export type CheckInAnswers = Omit<CheckInInput, 'id' | 'loggedAt' | 'timeZone'>;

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
  writeLocally(async (write) => {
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
  });
