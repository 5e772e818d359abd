import * as Audio from 'expo-audio';

import { DeviceAudioPlayer } from './audioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function loadTrack(overrides = {}) {
  const nativePlayer = {
    isLoaded: true,
    addListener: jest.fn(),
    removeAllListeners: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    replace: jest.fn(),
    seekTo: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  } satisfies Partial<Audio.AudioPlayer>;
  jest.mocked(Audio.createAudioPlayer).mockReturnValue(nativePlayer);
  const onStatus = jest.fn();
  const options = {
    source: { uri: 'file:///guide.m4a' },
    title: 'Evening stillness',
    startSec: 0,
    shouldPlay: true,
    onStatus,
    ...overrides,
  };
  const player = new DeviceAudioPlayer();
  player.loadTrack(options);

  function emitStatus(status: Partial<Audio.AudioStatus> = {}) {
    const [, listener] = nativePlayer.addListener.mock.lastCall;
    listener({ currentTime: 0, playbackRate: 1, error: null, ...status });
    return flushPromises();
  }
  const listStates = () => onStatus.mock.calls.map(([status]) => status.state);
  return { player, nativePlayer, options, emitStatus, listStates };
}

test('acceptance 8: a track plays in the background, on silent and with lock-screen controls', async () => {
  const { nativePlayer, emitStatus } = loadTrack();

  await emitStatus();

  expect(Audio.setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(true, {
    title: 'Evening stillness',
    artist: 'Tercet',
  });
  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test('another source reuses the player and seeks exactly to its start', async () => {
  const { player, nativePlayer, options, emitStatus } = loadTrack();
  await emitStatus();

  player.loadTrack({ ...options, source: { uri: 'file:///coach.m4a' }, startSec: 42 });
  await emitStatus();

  expect(nativePlayer.replace).toHaveBeenCalledWith({ uri: 'file:///coach.m4a' });
  expect(nativePlayer.seekTo).toHaveBeenLastCalledWith(42, 0, 0);
});

test('a track that is paused while loading does not start', async () => {
  const { player, nativePlayer, emitStatus } = loadTrack();

  player.pause();
  await emitStatus();

  expect(nativePlayer.play).not.toHaveBeenCalled();
});

test('play during a seek takes effect after it', async () => {
  const { player, nativePlayer, emitStatus } = loadTrack({ shouldPlay: false });
  await emitStatus();

  player.seekTo(30);
  player.play();
  await flushPromises();

  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test('an interruption by the system is reported as a pause and a resume', async () => {
  const { emitStatus, listStates } = loadTrack();
  await emitStatus();

  await emitStatus({ playing: false });
  await emitStatus({ playing: true });

  expect(listStates()).toEqual(['paused', 'playing']);
});

test('nothing is reported after a failure', async () => {
  const { emitStatus, listStates } = loadTrack();

  await emitStatus({ error: 'Source error' });
  await emitStatus({ playing: false });

  expect(listStates()).toEqual(['failed']);
});

test('a rejected audio session is reported as a failure', async () => {
  const { nativePlayer, emitStatus, listStates } = loadTrack();
  nativePlayer.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  await emitStatus();

  expect(listStates()).toEqual(['failed']);
});

test('unloading clears the lock screen and releases the player', () => {
  const { player, nativePlayer } = loadTrack();

  player.unloadTrack();

  expect(nativePlayer.clearLockScreenControls).toHaveBeenCalled();
  expect(nativePlayer.release).toHaveBeenCalled();
});
