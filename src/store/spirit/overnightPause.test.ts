import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { closePlayback, pausePlayback, resumePlayback } from './playback';
import { selectPlayback } from './playbackSlice';
import { playTitle } from './testing/playTitle';

const DAY_MS = 86_400_000;

let member;
let phone;
let player;
let session;

async function closeAndPlayAgain() {
  await phone.store.dispatch(closePlayback());
  await playTitle(phone, session.id);
}

function pauseOvernight() {
  phone.store.dispatch(pausePlayback());
  jest.setSystemTime(Date.now() + DAY_MS);
  phone.store.dispatch(resumePlayback());
}

async function listPlayedSecByDay() {
  const practices = await phone.listRecords('spiritPractices');
  return practices
    .sort((first, second) => first.localDate.localeCompare(second.localDate))
    .map(({ playedSec }) => playedSec);
}

async function listServerPillarDays() {
  await phone.runSync();
  const otherPhone = await TestDevice.createSignedIn(member);
  return otherPhone.listRecords('pillarDays');
}

beforeEach(async () => {
  member = await createTestMember({ ageDays: 7 });
  phone = await TestDevice.createSignedIn(member);
  // Starts in the past, because the server rejects a practice with a future date.
  jest.useFakeTimers({
    now: Date.now() - 2 * DAY_MS,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'],
  });
  player = phone.services.audioPlayer;
  session = await playTitle(phone, 'evening-stillness');
  player.advanceBy(90);
  await closeAndPlayAgain();
  pauseOvernight();
});

afterEach(() => jest.useRealTimers());

test('a title continued overnight counts each second once', async () => {
  player.advanceBy(session.durationSec - 90);
  player.reportState('ended');

  expect(await listPlayedSecByDay()).toEqual([90, session.durationSec - 90]);
});

test('a title continued overnight counts each second once over three days', async () => {
  player.advanceBy(70);
  await closeAndPlayAgain();
  pauseOvernight();

  player.advanceBy(80);
  await phone.store.dispatch(closePlayback());

  expect(await listPlayedSecByDay()).toEqual([90, 70, 80]);
});

test('a title continued overnight counts each second once after a restart', async () => {
  await phone.restartApp();
  phone.store.dispatch(resumePlayback());
  await player.waitForNextLoad();

  player.advanceBy(70);
  await phone.store.dispatch(closePlayback());

  expect(await listPlayedSecByDay()).toEqual([90, 70]);
});

test('less than a minute on the second day adds no practice', async () => {
  player.advanceBy(30);
  await phone.store.dispatch(closePlayback());

  expect(await listPlayedSecByDay()).toEqual([90]);
});

test('the server completes the second day at 80% of the whole track', async () => {
  player.advanceBy(session.durationSec * 0.8 - 90);

  const { localDate } = selectPlayback(phone.store.getState()).startedAt;
  expect(await listServerPillarDays()).toMatchObject([{ localDate, spiritDone: true }]);
});

test('the server completes no day below 80% of the whole track', async () => {
  player.advanceBy(session.durationSec * 0.8 - 92);
  await phone.store.dispatch(closePlayback());

  expect(await listServerPillarDays()).toEqual([]);
});
