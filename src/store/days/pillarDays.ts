import { listPillarDays } from '@/database/days/pillarDays';
import { listStreaks } from '@/database/days/streaks';
import { readRecord } from '@/database/records';
import { computeScore, createEmptyPillarDay, listDonePillars } from '@/rules/pillarDay';

import type { LocalDate, Pillar, PillarDayFlags, Streak } from '../api/generated';
import { createLocalQuery, localApi } from '../api/localApi';
import { writeLocally, type LocalWrite } from '../sync/localWrite';

export const { useListPillarDaysQuery, useListStreaksQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listPillarDays: build.query({
      queryFn: createLocalQuery(listPillarDays),
      providesTags: ['pillarDays'],
    }),
    listStreaks: build.query<Streak[], void>({
      queryFn: createLocalQuery(listStreaks),
      providesTags: ['pillarDays'],
    }),
  }),
});

/** Completes `pillar` on `localDate`, within the write that saves the activity. */
export function markPillarDone(write: LocalWrite, pillar: Pillar, localDate: LocalDate) {
  return setDayFlag(write, localDate, `${pillar}Done`);
}

export const markDayCelebrated = (localDate: LocalDate) =>
  writeLocally((write) => setDayFlag(write, localDate, 'celebrated'));

async function setDayFlag(
  write: LocalWrite,
  localDate: LocalDate,
  flag: keyof PillarDayFlags,
): Promise<void> {
  const storedDay = await readRecord(write.sql, 'pillarDays', localDate);
  if (storedDay?.[flag]) {
    return;
  }
  const day = { ...(storedDay ?? createEmptyPillarDay(localDate)), [flag]: true };
  day.score = computeScore(listDonePillars(day).length, day.recoveryPct);
  await write.saveRecord('pillarDays', day, {
    method: 'PUT',
    url: `/pillar-days/${localDate}`,
    body: day satisfies PillarDayFlags,
  });
}
