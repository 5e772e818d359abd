import * as Audio from 'expo-audio';

import { STATUS_INTERVAL_MS } from '@/rules/spirit/practice';
import type { TimerMinutes } from '@/rules/spirit/tracks';

import { TIMER_ASSETS } from './timerAssets';

export type AudioSource = { uri: string } | { timerMinutes: TimerMinutes };

/** A track reports nothing after `ended` or `failed`. */
export type PlayerState = 'loading' | 'playing' | 'paused' | 'ended' | 'failed';

export interface PlayerStatus {
  state: PlayerState;
  positionSec: number;
  playbackRate: number;
}

export interface TrackOptions {
  source: AudioSource;
  /** Shown on the lock screen. */
  title: string;
  startSec: number;
  shouldPlay: boolean;
  /** Also reports what a phone call or the lock screen does to playback. */
  onStatus(status: PlayerStatus): void;
}

/** Plays one track at a time, in the background and regardless of the silent switch. */
export interface AudioPlayer {
  /** Starts a track, or replaces the source of the loaded one. Unload before another title. */
  loadTrack(options: TrackOptions): void;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  unloadTrack(): void;
}

const AUDIO_MODE: Partial<Audio.AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // In the other modes, a phone call does not pause playback on Android.
  interruptionMode: 'doNotMix',
};

type Command = 'play' | 'pause';

interface LoadedTrack extends TrackOptions {
  player: Audio.AudioPlayer;
  /** Until `ready`, native statuses carry a stale position and are not reported. */
  stage: 'loading' | 'seeking' | 'ready' | 'finished';
  /** Runs when the track becomes ready. */
  pendingCommand: Command | null;
}

export class DeviceAudioPlayer implements AudioPlayer {
  private track: LoadedTrack | null = null;

  loadTrack(options: TrackOptions): void {
    const source =
      'uri' in options.source ? options.source : TIMER_ASSETS[options.source.timerMinutes];
    // Android cannot restart the media service from the background, so the player is reused.
    const loadedPlayer = this.track?.player;
    loadedPlayer?.pause();
    loadedPlayer?.replace(source);
    const player = loadedPlayer ?? this.createPlayer(source, options.title);
    this.track = {
      ...options,
      player,
      stage: 'loading',
      pendingCommand: options.shouldPlay ? 'play' : null,
    };
  }

  play(): void {
    this.sendCommand('play');
  }

  pause(): void {
    this.sendCommand('pause');
  }

  seekTo(positionSec: number): void {
    if (this.track) {
      this.track.startSec = positionSec;
      if (this.track.stage === 'ready' || this.track.stage === 'seeking') {
        void this.seekToStart(this.track);
      }
    }
  }

  unloadTrack(): void {
    const player = this.track?.player;
    this.track = null;
    if (player) {
      player.removeAllListeners('playbackStatusUpdate');
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    }
  }

  private createPlayer(source: Audio.AudioSource, title: string): Audio.AudioPlayer {
    const player = Audio.createAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS });
    player.addListener('playbackStatusUpdate', (status) => this.handleStatus(status));
    // Without lock-screen controls, Android stops background playback after about 3 minutes.
    player.setActiveForLockScreen(true, { title, artist: 'Tercet' });
    return player;
  }

  private handleStatus(status: Audio.AudioStatus): void {
    const { track } = this;
    if (!track || track.stage === 'finished') {
      return;
    }
    if (track.stage === 'ready') {
      reportStatus(track, toPlayerState(status), status.currentTime, status.playbackRate);
    } else if (status.error) {
      reportStatus(track, 'failed', track.startSec);
    } else if (track.stage === 'loading' && track.player.isLoaded) {
      void this.seekToStart(track, Audio.setAudioModeAsync(AUDIO_MODE));
    }
  }

  /** The track is ready once its latest seek and `preparation` have finished. */
  private async seekToStart(track: LoadedTrack, preparation?: Promise<void>): Promise<void> {
    const { player, startSec } = track;
    track.stage = 'seeking';
    const results = await Promise.allSettled([player.seekTo(startSec, 0, 0), preparation]);
    if (this.track !== track || track.stage !== 'seeking' || track.startSec !== startSec) {
      return;
    }
    track.stage = 'ready';
    if (results.some((result) => result.status === 'rejected')) {
      reportStatus(track, 'failed', startSec);
    } else if (track.pendingCommand) {
      this.sendCommand(track.pendingCommand);
    }
  }

  private sendCommand(command: Command): void {
    const { track } = this;
    if (track?.stage === 'ready') {
      track.pendingCommand = null;
      try {
        track.player[command]();
      } catch {
        // iOS refuses to activate the audio session during a phone call.
        reportStatus(track, 'failed', track.player.currentTime);
      }
    } else if (track) {
      track.pendingCommand = command;
    }
  }
}

function reportStatus(
  track: LoadedTrack,
  state: PlayerState,
  positionSec: number,
  playbackRate = 1,
): void {
  if (state === 'ended' || state === 'failed') {
    track.stage = 'finished';
  }
  track.onStatus({ state, positionSec, playbackRate });
}

function toPlayerState(status: Audio.AudioStatus): PlayerState {
  if (status.error) {
    return 'failed';
  }
  if (status.didJustFinish) {
    return 'ended';
  }
  if (status.isBuffering && status.timeControlStatus !== 'paused') {
    return 'loading';
  }
  return status.playing ? 'playing' : 'paused';
}
