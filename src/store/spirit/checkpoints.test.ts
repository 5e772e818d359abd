import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { closePlayback, pausePlayback, resumePlayback } from './playback';
import { selectPlayback } from './playbackSlice';
import { playTitle } from './testing/playTitle';

let phone;
let player;
let session;

const getPlayback = () => selectPlayback(phone.store.getState());

async function closeAndPlayAgain() {
  await phone.store.dispatch(closePlayback());
  await playTitle(phone, session.id);
}

beforeEach(async () => {
  phone = await TestDevice.createSignedIn(await createTestMember());
  // Stops the date, so that no test crosses midnight.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'],
  });
  player = phone.services.audioPlayer;
  session = await playTitle(phone, 'evening-stillness');
  player.advanceBy(90);
});

afterEach(() => jest.useRealTimers());

test('a restart restores the playback paused, with its time played', async () => {
  await phone.restartApp();

  expect(getPlayback()).toMatchObject({ state: 'paused', playedSec: 90 });
});

test('a restored playback resumes at its position', async () => {
  await phone.restartApp();

  phone.store.dispatch(resumePlayback());
  await player.waitForNextLoad();

  expect(player.track).toMatchObject({ startSec: 90, shouldPlay: true });
});

test('a closed playback stays closed after a restart', async () => {
  await phone.store.dispatch(closePlayback());

  await phone.restartApp();

  expect(getPlayback()).toBeNull();
});

test('a title closed early continues as one practice on the same day', async () => {
  await closeAndPlayAgain();
  player.advanceBy(30);
  await phone.store.dispatch(closePlayback());

  expect(player.positionSec).toBe(120);
  expect(await phone.listRecords('spiritPractices')).toMatchObject([{ playedSec: 120 }]);
});

test('a title closed early starts from the beginning on the next day', async () => {
  jest.setSystemTime(Date.now() + 86_400_000);

  await closeAndPlayAgain();

  expect(player.track.startSec).toBe(0);
});

test('a completed title starts from the beginning', async () => {
  player.advanceBy(session.durationSec * 0.8 - 90);

  await closeAndPlayAgain();

  expect(player.track.startSec).toBe(0);
});

test('a title left paused after 80% starts a new practice on the next day', async () => {
  player.advanceBy(session.durationSec * 0.8 - 90);
  phone.store.dispatch(pausePlayback());
  jest.setSystemTime(Date.now() + 86_400_000);

  await playTitle(phone, session.id);

  expect(getPlayback()).toMatchObject({ playedSec: 0, positionSec: 0 });
});

test('a continued title that ended before a restart starts from the beginning', async () => {
  await closeAndPlayAgain();
  player.advanceBy(session.durationSec - 90);
  player.reportState('ended');
  await phone.listRecords('spiritPractices');
  await phone.restartApp();

  await playTitle(phone, session.id);

  expect(player.track.startSec).toBe(0);
});
