import type { LockScreenMetadata, SoundPlayer } from '@/shared/services/AudioOutput';
import type { Services } from '@/shared/services/Services';

import type { Sound } from '../catalogue';
import { soundStrings } from '../strings';
import {
  calculateFadeGain,
  calculateRampGain,
  isRampFinished,
  type EndFade,
  type GainRamp,
} from './gain';

/** The length of a crossfade, and of the rise after each start or resume. */
export const CROSSFADE_MS = 2000;

/** A player that has not started this long after `play` was refused audio focus. */
const START_TIMEOUT_MS = 3000;

function createMetadata({ title }: Sound): LockScreenMetadata {
  return { title, artist: soundStrings.lockScreenArtist };
}

/** One looping player and its volume: fade gain times ramp gain while it plays, otherwise 0. */
export class LoopTrack {
  fade: EndFade | null = null;
  /** The native state at the last `readPlayerState`. */
  isPlaying = false;
  /** Paused by the app, as opposed to the system. */
  isPaused = true;
  hasFailed = false;

  private readonly player: SoundPlayer;
  private ramp: GainRamp | null = null;
  private volume = 0;
  private hasLockScreenControls = false;
  private startTimeoutId: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly services: Services,
    public sound: Sound,
    private readonly onStatus: (error: string | null) => void,
  ) {
    this.player = services.audioOutput.createPlayer(sound, ({ error }) => onStatus(error));
    this.player.setVolume(0);
  }

  /** True when the system paused the player, or refused to start it. */
  isInterrupted(): boolean {
    return !this.isPaused && !this.isPlaying && this.startTimeoutId === null;
  }

  isRamping(): boolean {
    return this.ramp !== null && !isRampFinished(this.ramp, this.services.clock.getTimeMs());
  }

  isAudible(): boolean {
    return this.volume > 0;
  }

  play(): void {
    this.isPaused = false;
    this.clearStartTimeout();
    this.startTimeoutId = setTimeout(() => {
      this.startTimeoutId = null;
      this.onStatus(null);
    }, START_TIMEOUT_MS);
    this.player.play();
  }

  pause(): void {
    this.isPaused = true;
    this.clearStartTimeout();
    this.updateVolume();
    this.player.pause();
    this.readPlayerState();
  }

  /** Starts the rise from silence when the player has started, whoever started it. */
  readPlayerState(): 'started' | 'stopped' | 'unchanged' {
    const wasPlaying = this.isPlaying;
    this.isPlaying = this.player.isPlaying();
    if (this.isPlaying) this.clearStartTimeout();
    if (this.isPlaying === wasPlaying) return 'unchanged';

    const startTimeMs = this.services.clock.getTimeMs();
    this.ramp = this.isPlaying
      ? { direction: 'in', peakGain: 1, startTimeMs, durationMs: CROSSFADE_MS }
      : null;
    return this.isPlaying ? 'started' : 'stopped';
  }

  startRampOut(durationMs: number): void {
    if (!this.ramp) return;
    const startTimeMs = this.services.clock.getTimeMs();
    const peakGain = calculateRampGain(this.ramp, startTimeMs);
    this.ramp = { direction: 'out', peakGain, startTimeMs, durationMs };
  }

  updateVolume(): void {
    const nowMs = this.services.clock.getTimeMs();
    const rampGain = this.ramp && !this.isPaused ? calculateRampGain(this.ramp, nowMs) : 0;
    const volume = rampGain * calculateFadeGain(this.fade, nowMs);
    if (volume !== this.volume) this.player.setVolume(volume);
    this.volume = volume;
  }

  /** Changes the sound with no crossfade, and leaves the track paused. */
  replaceSound(sound: Sound): void {
    this.pause();
    this.sound = sound;
    this.hasFailed = false;
    this.player.replaceSource(sound);
    this.player.setVolume(0);
    if (this.hasLockScreenControls) this.player.updateLockScreenMetadata(createMetadata(sound));
  }

  showLockScreenControls(): void {
    if (!this.hasLockScreenControls) this.player.showLockScreenControls(createMetadata(this.sound));
    this.hasLockScreenControls = true;
  }

  release(): void {
    this.clearStartTimeout();
    this.player.setVolume(0);
    this.player.release();
  }

  private clearStartTimeout(): void {
    if (this.startTimeoutId !== null) clearTimeout(this.startTimeoutId);
    this.startTimeoutId = null;
  }
}
