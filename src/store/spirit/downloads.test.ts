import { createProblemResponse } from '@testing/responses';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { downloadAudioSession, removeDownload } from './downloads';
import { playTitle } from './testing/playTitle';

let member;
let phone;

const downloadTitle = () => phone.store.dispatch(downloadAudioSession('steady-breath'));

beforeEach(async () => {
  member = await createTestMember({ profile: { voice: 'coach' } });
  phone = await TestDevice.createSignedIn(member);
});

test('a download plays from the member’s directory after an offline restart', async () => {
  await downloadTitle();
  phone.services.connectivity.setOffline(true);
  await phone.restartApp();

  await playTitle(phone, 'steady-breath');

  expect(phone.services.audioPlayer.track.source).toEqual({
    uri: `file:///members/${member.user.id}/audio/steady-breath/coach.m4a`,
  });
});

test('a download whose file is missing is streamed', async () => {
  await downloadTitle();
  phone.services.files.paths.clear();

  await playTitle(phone, 'steady-breath');

  expect(phone.services.audioPlayer.track.source.uri).toContain(phone.services.apiUrl);
});

test('a download that fails halfway leaves no files', async () => {
  phone.services.connectivity.interceptor = (request, forwardRequest) =>
    request.url.endsWith('guide.m4a')
      ? createProblemResponse(503, 'unavailable')
      : forwardRequest();

  await expect(downloadTitle()).rejects.toThrow('503');

  expect(phone.services.files.paths.size).toBe(0);
});

test('removing a download deletes its files', async () => {
  await downloadTitle();

  await phone.store.dispatch(removeDownload('steady-breath'));

  expect(phone.services.files.paths.size).toBe(0);
});

test('signing out deletes the downloads', async () => {
  await downloadTitle();

  await phone.sessionManager.signOut();

  expect(phone.services.files.paths.size).toBe(0);
});
