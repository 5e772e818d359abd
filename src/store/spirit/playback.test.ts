import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import {
  closePlayback,
  pausePlayback,
  resumePlayback,
  seekPlayback,
  switchVoice,
} from './playback';
import { selectPlayback } from './playbackSlice';
import { playTitle } from './testing/playTitle';

let phone;
let player;
let session;

const getPlayback = () => selectPlayback(phone.store.getState());

function advanceClock(durationSec) {
  jest.useFakeTimers({
    now: Date.now() + durationSec * 1000,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'],
  });
}

beforeEach(async () => {
  phone = await TestDevice.createSignedIn(await createTestMember({ profile: { voice: 'guide' } }));
  player = phone.services.audioPlayer;
  session = await playTitle(phone, 'evening-stillness');
});

afterEach(() => jest.useRealTimers());

test('the practice reaches the server at 80%, while the track still plays', async () => {
  player.advanceBy(session.durationSec * 0.8);
  await phone.runSync();

  const [practice] = await phone.listRecords('spiritPractices');
  expect(practice.playedSec).toBe(session.durationSec * 0.8);
  expect(practice.revision).toBeGreaterThan(0);
});

test('a session that ends while locked and offline counts after a restart', async () => {
  phone.services.connectivity.setOffline(true);
  phone.services.operatingSystem.setAppState('background');

  advanceClock(session.durationSec);
  player.positionSec = session.durationSec;
  player.reportState('ended');
  await phone.listRecords('spiritPractices');
  await phone.restartApp();

  expect(await phone.listRecords('pillarDays')).toMatchObject([{ spiritDone: true }]);
});

test('scrubbing to the end records nothing', async () => {
  phone.store.dispatch(seekPlayback(session.durationSec));
  player.reportState('ended');

  expect(await phone.listRecords('spiritPractices')).toEqual([]);
});

test('starting another title keeps the minutes played without completing the pillar', async () => {
  player.advanceBy(90);

  await playTitle(phone, 'steady-breath');

  expect(await phone.listRecords('spiritPractices')).toMatchObject([{ playedSec: 90 }]);
  expect(await phone.listRecords('pillarDays')).toEqual([]);
});

test('a session left paused overnight counts for the day it resumes on', async () => {
  phone.services.connectivity.setOffline(true);
  phone.store.dispatch(pausePlayback());

  advanceClock(24 * 3600);
  phone.store.dispatch(resumePlayback());
  player.advanceBy(session.durationSec);

  const localDate = new Date().toISOString().slice(0, 10);
  expect(await phone.listRecords('pillarDays')).toMatchObject([{ localDate, spiritDone: true }]);
});

test('the other voice keeps the position and the pause', async () => {
  player.advanceBy(40);
  phone.store.dispatch(pausePlayback());

  await phone.store.dispatch(switchVoice('coach'));

  expect(player.track).toMatchObject({
    source: { uri: expect.stringMatching(/coach\.m4a$/) },
    startSec: 40,
    shouldPlay: false,
  });
});

test('the current voice plays on when the other cannot be loaded', async () => {
  phone.services.connectivity.setOffline(true);

  await expect(phone.store.dispatch(switchVoice('coach'))).rejects.toBeDefined();

  expect(getPlayback()).toMatchObject({ voice: 'guide', state: 'playing' });
});

test('a load that finishes after the player was closed stays silent', async () => {
  const pendingSwitch = phone.store.dispatch(switchVoice('coach'));

  await Promise.all([phone.store.dispatch(closePlayback()), pendingSwitch]);

  expect(player.track).toBeNull();
});

test('a failed track is reloaded at its position', async () => {
  player.advanceBy(40);

  player.reportState('failed');
  await player.waitForNextLoad();

  expect(getPlayback()).toMatchObject({ state: 'playing', positionSec: 40, playedSec: 40 });
});

test('a track that fails again right after its reload reports the failure', async () => {
  player.reportState('failed');
  await player.waitForNextLoad();

  player.reportState('failed');

  expect(getPlayback().state).toBe('failed');
});

test('signing out stops the audio', async () => {
  await phone.sessionManager.signOut();

  expect(player.track).toBeNull();
});
