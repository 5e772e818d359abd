import { EventEmitter, once } from 'node:events';

import { STATUS_INTERVAL_MS } from '@/rules/spirit/practice';
import type { AudioPlayer, PlayerState, TrackOptions } from '@/services/audioPlayer';

/** A player whose position moves only when a test calls `advanceBy`. */
export class FakeAudioPlayer implements AudioPlayer {
  track: TrackOptions | null = null;
  positionSec = 0;
  private state: PlayerState = 'paused';
  private readonly events = new EventEmitter();

  loadTrack(track: TrackOptions) {
    this.track = track;
    this.positionSec = track.startSec;
    this.reportState(track.shouldPlay ? 'playing' : 'paused');
    this.events.emit('load');
  }

  play() {
    this.reportState('playing');
  }

  pause() {
    this.reportState('paused');
  }

  seekTo(positionSec: number) {
    this.positionSec = positionSec;
    this.reportState(this.state);
  }

  unloadTrack() {
    this.track = null;
  }

  async waitForNextLoad(): Promise<void> {
    await once(this.events, 'load');
  }

  advanceBy(durationSec: number): void {
    const endSec = this.positionSec + durationSec;
    while (this.positionSec < endSec) {
      this.positionSec += STATUS_INTERVAL_MS / 1000;
      this.reportState('playing');
    }
  }

  reportState(state: PlayerState): void {
    this.state = state;
    this.track?.onStatus({ state, positionSec: this.positionSec, playbackRate: 1 });
  }
}
