import {
  PLAYER_STATUS_INTERVAL_MS,
  type LockScreenMetadata,
  type SoundPlayer,
  type SoundPlayerStatus,
  type SoundSource,
} from '@/shared/services/AudioOutput';

const CUE_DURATION_MS = 2000;

/** The state that the players of one phone share. */
export interface FakeAudioSystem {
  failingSoundIds: Set<string>;
  isInCall: boolean;
  lockScreen: { owner: FakeSoundPlayer; title: string } | null;
  isAppVisible: () => boolean;
}

/** Like a native player, it starts at full volume, reports late, and throws once released. */
export class FakeSoundPlayer implements SoundPlayer {
  volume = 1;
  readonly volumeChanges: { timeMs: number; volume: number }[] = [];
  isRunning = false;
  isReleased = false;
  /** As on iOS, `pause` does not cancel the resume that follows a call. */
  resumesAfterCall = false;

  private startTimeMs = 0;
  private intervalId: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly system: FakeAudioSystem,
    public source: SoundSource,
    private readonly onStatus: (status: SoundPlayerStatus) => void,
  ) {
    this.emitLoadStatus();
  }

  play() {
    this.assertUsable();
    if (!this.system.isInCall && !this.hasLoadError()) this.setRunning(true);
  }

  pause() {
    this.assertUsable();
    this.setRunning(false);
  }

  isPlaying() {
    this.assertUsable();
    return this.isRunning;
  }

  setVolume(volume: number) {
    this.assertUsable();
    if (!(volume >= 0 && volume <= 1)) throw new RangeError(`volume ${volume} is outside 0 to 1`);
    this.volume = volume;
    this.volumeChanges.push({ timeMs: Date.now(), volume });
  }

  replaceSource(source: SoundSource) {
    this.assertUsable();
    this.source = source;
    if (this.hasLoadError()) this.setRunning(false);
    this.emitLoadStatus();
  }

  showLockScreenControls({ title }: LockScreenMetadata) {
    this.assertUsable();
    if (!this.system.isAppVisible()) throw new Error('Foreground service start is not allowed');
    this.system.lockScreen = { owner: this, title };
  }

  updateLockScreenMetadata({ title }: LockScreenMetadata) {
    this.assertUsable();
    if (this.system.lockScreen?.owner === this) this.system.lockScreen.title = title;
  }

  release() {
    this.pause();
    if (this.system.lockScreen?.owner === this) this.system.lockScreen = null;
    this.isReleased = true;
  }

  /** The periodic event, which a paused player does not send. */
  emitProgress() {
    if (!this.isRunning) return;
    const hasFinished = !this.source.loop && Date.now() - this.startTimeMs >= CUE_DURATION_MS;
    if (hasFinished) this.setRunning(false);
    this.emitStatus({ hasFinished });
  }

  private setRunning(isRunning: boolean) {
    if (isRunning === this.isRunning) return;
    this.isRunning = isRunning;
    this.startTimeMs = Date.now();
    clearInterval(this.intervalId);
    if (isRunning) {
      this.intervalId = setInterval(() => this.emitProgress(), PLAYER_STATUS_INTERVAL_MS);
    }
    this.emitStatus();
  }

  private hasLoadError() {
    return this.system.failingSoundIds.has(this.source.id);
  }

  private emitLoadStatus() {
    this.emitStatus({ error: this.hasLoadError() ? 'Source error' : null });
  }

  private emitStatus(changes: Partial<SoundPlayerStatus> = {}) {
    void Promise.resolve().then(() => {
      if (!this.isReleased) this.onStatus({ hasFinished: false, error: null, ...changes });
    });
  }

  private assertUsable() {
    if (this.isReleased) throw new Error(`The player of ${this.source.id} was already released`);
  }
}
