import type { Services } from '@/shared/services/Services';

import type { Sound } from '../catalogue';
import { CROSSFADE_MS, LoopTrack } from './LoopTrack';
import type { PlaybackRequest } from './playbackRequest';

const STOP_RAMP_MS = 1500;

/** Status events are too coarse for a short ramp. This timer only smooths it, where timers run. */
const RAMP_STEP_MS = 25;

interface MixerListener {
  /** Called after the volumes are updated. `hasResumed`: the system started a paused track. */
  onStatus(hasResumed: boolean): void;
  onLoadError(sound: Sound, error: string): void;
}

/** Keeps one current track in sync with a `PlaybackRequest`, and ramps out the ones it replaced. */
export class LoopMixer {
  private currentTrack: LoopTrack | null = null;
  private readonly outgoingTracks = new Set<LoopTrack>();
  private rampTimeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Services,
    private readonly listener: MixerListener,
  ) {}

  hasCurrentTrack(): boolean {
    return this.currentTrack !== null;
  }

  hasTracks(): boolean {
    return this.hasCurrentTrack() || this.outgoingTracks.size > 0;
  }

  isInterrupted(): boolean {
    return this.currentTrack?.isInterrupted() ?? false;
  }

  /** Idempotent. It never restarts a track that the system paused: see `resumeInterruptedTrack`. */
  applyRequest(request: PlaybackRequest | null): void {
    if (request) {
      const track = this.loadTrack(request.sound);
      track.fade = request.fade;
      if (request.hasLockScreenControls) track.showLockScreenControls();
      if (request.isPaused) this.pauseTrack(track);
      else if (track.isPaused) track.play();
    } else {
      this.rampOutCurrentTrack(STOP_RAMP_MS);
    }
    this.updateVolumes();
  }

  resumeInterruptedTrack(): void {
    if (this.isInterrupted()) this.currentTrack?.play();
  }

  /** Reads the native state of every player, as each status event does. */
  readPlayerStates(): void {
    const change = this.currentTrack?.readPlayerState();
    // The lock screen's Pause reaches only the current track.
    if (change === 'stopped') this.releaseOutgoingTracks();
    this.outgoingTracks.forEach((track) => track.readPlayerState());
    this.updateVolumes();
    this.listener.onStatus(change === 'started' && this.currentTrack?.isPaused === true);
  }

  releaseTracks(): void {
    clearTimeout(this.rampTimeoutId);
    this.releaseOutgoingTracks();
    this.currentTrack?.release();
    this.currentTrack = null;
  }

  private loadTrack(sound: Sound): LoopTrack {
    const previousTrack = this.currentTrack;
    if (previousTrack?.sound === sound) return previousTrack;

    // In the background, Android cannot move the lock screen controls to a new player.
    const isVisible = this.services.appState.getState() !== 'background';
    const needsNewPlayer = isVisible && (previousTrack?.isAudible() || previousTrack?.hasFailed);
    if (previousTrack && !needsNewPlayer) {
      previousTrack.replaceSound(sound);
      return previousTrack;
    }

    this.rampOutCurrentTrack(CROSSFADE_MS);
    const track = new LoopTrack(this.services, sound, (error) => this.handleStatus(track, error));
    this.currentTrack = track;
    return track;
  }

  private pauseTrack(track: LoopTrack): void {
    if (track.isPaused && !track.isPlaying) return;
    // iOS resumes an interrupted player after the call even when it was paused in between.
    if (!track.isPlaying) return this.releaseTracks();
    this.releaseOutgoingTracks();
    track.pause();
  }

  private handleStatus(track: LoopTrack, error: string | null): void {
    if (error && track === this.currentTrack && !track.hasFailed) {
      track.hasFailed = true;
      this.listener.onLoadError(track.sound, error);
    }
    this.readPlayerStates();
  }

  private rampOutCurrentTrack(durationMs: number): void {
    if (!this.currentTrack) return;
    this.currentTrack.startRampOut(durationMs);
    this.outgoingTracks.add(this.currentTrack);
    this.currentTrack = null;
  }

  private releaseOutgoingTracks(): void {
    this.outgoingTracks.forEach((track) => track.release());
    this.outgoingTracks.clear();
  }

  private updateVolumes(): void {
    this.currentTrack?.updateVolume();
    for (const track of this.outgoingTracks) {
      track.updateVolume();
      if (track.isAudible()) continue;
      track.release();
      this.outgoingTracks.delete(track);
    }

    clearTimeout(this.rampTimeoutId);
    if (this.outgoingTracks.size > 0 || this.currentTrack?.isRamping()) {
      this.rampTimeoutId = setTimeout(() => this.updateVolumes(), RAMP_STEP_MS);
    }
  }
}
