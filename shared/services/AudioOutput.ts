/** How often a playing `SoundPlayer` reports its status. */
export const PLAYER_STATUS_INTERVAL_MS = 250;

/** `exclusive` stops other apps' audio and does not restart it. `mixed` plays over it. */
export type AudioOutputMode = 'exclusive' | 'mixed';

export interface SoundSource {
  id: string;
  /** The bundler's asset id. */
  file: number;
  loop: boolean;
}

export interface SoundPlayerStatus {
  /** True once, when a source that does not loop reaches its end. */
  hasFinished: boolean;
  /** Why the source failed to load. */
  error: string | null;
}

export interface LockScreenMetadata {
  title: string;
  artist: string;
}

/** The system also pauses and resumes a player: for calls, headphones and lock screen controls. */
export interface SoundPlayer {
  /** Does nothing when the system refuses audio focus. */
  play(): void;
  pause(): void;
  /** The native state now, which a queued status event can lag behind. */
  isPlaying(): boolean;
  setVolume(volume: number): void;
  replaceSource(source: SoundSource): void;
  /** Takes the controls from any other player. Android allows it only while the app is visible. */
  showLockScreenControls(metadata: LockScreenMetadata): void;
  updateLockScreenMetadata(metadata: LockScreenMetadata): void;
  /** Stops the player, clears its lock screen controls and frees it. No status follows. */
  release(): void;
}

export interface AudioOutput {
  setAudioMode(mode: AudioOutputMode): Promise<void>;
  /**
   * Native code calls `onStatus` on each state change, and periodically while playing. Unlike
   * JavaScript timers, these calls continue on a locked Android phone.
   */
  createPlayer(source: SoundSource, onStatus: (status: SoundPlayerStatus) => void): SoundPlayer;
}
