import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';

import { ApiServer, RESTART_PORTS } from '@testing/apiServer';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { downloadAudioSession } from './downloads';
import { playTitle } from './testing/playTitle';

const TITLE_ID = 'steady-breath';
const EXPECTED_TRACK = readFileSync(`server/content/audio/${TITLE_ID}/coach.m4a`);

/** Simulates a service that is down: it closes every connection. */
const failedService = createServer((socket) => socket.destroy());
let server;
let member;
let phone;

beforeAll(async () => {
  await once(failedService.listen(0, '127.0.0.1'), 'listening');
  server = await ApiServer.create(RESTART_PORTS.outages);
});

afterAll(async () => {
  await server.close();
  failedService.close();
});

beforeEach(async () => {
  await restartServer({});
  member = await createTestMember({ profile: { voice: 'coach' } });
  phone = await TestDevice.createSignedIn(member);
});

async function restartServer(settings) {
  await server.killProcess();
  // The outage's errors are expected, and this level is above theirs.
  await server.startProcess({ ...settings, LOG_LEVEL: 'error+1' });
}

const stopRedis = () =>
  restartServer({ REDIS_URL: `redis://127.0.0.1:${failedService.address().port}` });

const stopObjectStore = () =>
  restartServer({
    S3_ENDPOINT: `http://127.0.0.1:${failedService.address().port}`,
    S3_BUCKET: 'tercet',
    S3_ACCESS_KEY_ID: 'tercet-test',
    S3_SECRET_ACCESS_KEY: 'tercet-test-secret',
  });

const downloadTitle = () => phone.store.dispatch(downloadAudioSession(TITLE_ID));

function isPlayingWholeTrack() {
  const { files, audioPlayer } = phone.services;
  return files.readFile(audioPlayer.track.source.uri).equals(EXPECTED_TRACK);
}

test('a new download fails with 503 while the object store is down', async () => {
  await stopObjectStore();

  await expect(downloadTitle()).rejects.toThrow('503');
});

test('a downloaded title plays after a restart while the object store is down', async () => {
  await downloadTitle();
  await stopObjectStore();
  await phone.restartApp();

  await playTitle(phone, TITLE_ID);

  expect(isPlayingWholeTrack()).toBe(true);
});

test('a downloaded title completes the pillar while the object store is down', async () => {
  await downloadTitle();
  await stopObjectStore();

  const { durationSec } = await playTitle(phone, TITLE_ID);
  phone.services.audioPlayer.advanceBy(durationSec);
  await phone.runSync();

  expect(await member.sendRequest('GET', '/today')).toMatchObject({
    pillarDay: { spiritDone: true },
  });
});

test('a title downloads and plays while Redis is down', async () => {
  await stopRedis();

  await downloadTitle();
  await playTitle(phone, TITLE_ID);

  expect(isPlayingWholeTrack()).toBe(true);
});
