import { findCheckIn } from '@/database/days/checkIns';
import { createTimerTrack } from '@/rules/spirit/tracks';
import { createLocalTimestamp } from '@/rules/timeZone';
import { deleteBodyMetric, saveBodyMetric } from '@/store/body/metrics';
import { saveCheckIn } from '@/store/days/checkIns';
import { deleteJournalEntry } from '@/store/journal/entries';
import { updateProfile } from '@/store/member/profile';
import { selectUser } from '@/store/member/selectors';
import { playbackChanged, playbackStarted } from '@/store/spirit/playbackSlice';
import { saveCurrentPractice } from '@/store/spirit/practices';
import type { AppDispatch } from '@/store/store';
import { requestSync } from '@/store/sync/synchronize';

import { createJournalEntry, editJournalEntry } from '../journalEntries';
import type { Action } from './action';

const createTimestamp = (dispatch: AppDispatch) =>
  dispatch((_dispatch, getState) => createLocalTimestamp(selectUser(getState()), new Date()));

const createEntry: Action = ({ dispatch, declareWrite, predictId, uniqueText }) => {
  declareWrite({ key: `journal/${predictId(0)}`, value: uniqueText });
  return dispatch(createJournalEntry({ kind: 'journal', body: uniqueText }));
};

const changeEntry: Action = async (context) => {
  const entry = await context.drawRecord('journalEntries');
  if (!entry) {
    return createEntry(context);
  }
  const body = context.random.drawBoolean(15) ? null : context.uniqueText;
  if (body !== null && context.random.drawBoolean(20)) {
    // A sync runs while the editor is open.
    await context.dispatch(requestSync());
  }
  context.declareWrite({ key: `journal/${entry.id}`, value: body, replacedValue: entry.body });
  return body === null
    ? context.dispatch(deleteJournalEntry(entry.id))
    : context.dispatch(editJournalEntry(entry, { body }));
};

const saveDailyCheckIn: Action = async ({ dispatch, declareWrite, uniqueText }) => {
  const { localDate } = createTimestamp(dispatch);
  const checkIn = await dispatch((_dispatch, _getState, { database }) =>
    database.runQuery((sql) => findCheckIn(sql, { kind: 'daily', localDate })),
  );
  declareWrite({ key: 'checkIn', value: uniqueText, replacedValue: checkIn?.note });
  await dispatch(saveCheckIn({ kind: 'daily', mood: 3, energy: 3, soreness: 3, note: uniqueText }));
};

const createMetric: Action = ({ dispatch, declareWrite, predictId, uniqueWeightKg: weightKg }) => {
  declareWrite({ key: `metric/${predictId(0)}`, value: String(weightKg) });
  return dispatch(saveBodyMetric({ date: createTimestamp(dispatch).localDate, weightKg }));
};

const changeMetric: Action = async (context) => {
  const metric = await context.drawRecord('bodyMetrics');
  if (!metric) {
    return createMetric(context);
  }
  const isDeletion = context.random.drawBoolean(25);
  const weightKg = context.uniqueWeightKg;
  context.declareWrite({
    key: `metric/${metric.id}`,
    value: isDeletion ? null : String(weightKg),
    replacedValue: String(metric.weightKg),
  });
  return context.dispatch(
    isDeletion ? deleteBodyMetric(metric.id) : saveBodyMetric({ ...metric, weightKg }),
  );
};

const savePractice: Action = ({ dispatch, declareWrite }) => {
  const practiceId = dispatch((_dispatch, _getState, { services }) => services.createUuid());
  const track = createTimerTrack(5);
  const startedAt = createTimestamp(dispatch);
  dispatch(playbackStarted({ practiceId, startedAt, track, voice: 'guide' }));
  dispatch(playbackChanged({ playedSec: track.durationSec }));
  declareWrite({ key: `practice/${practiceId}`, value: String(track.durationSec) });
  return dispatch(saveCurrentPractice());
};

const changeDisplayName: Action = async ({ dispatch, declareWrite, drawRecord, uniqueText }) => {
  const user = await drawRecord('users');
  declareWrite({ key: 'profile', value: uniqueText, replacedValue: user?.displayName });
  await dispatch(updateProfile({ displayName: uniqueText }));
};

/** An action is listed more than once to make it more frequent. */
export const RECORD_ACTIONS = [
  createEntry,
  createEntry,
  changeEntry,
  changeEntry,
  changeEntry,
  saveDailyCheckIn,
  createMetric,
  changeMetric,
  savePractice,
  changeDisplayName,
];
