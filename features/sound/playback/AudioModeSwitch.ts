import type { AudioOutputMode } from '@/shared/services/AudioOutput';
import type { Services } from '@/shared/services/Services';

/** Tracks the process-wide audio mode, so that it is set only when it changes. */
export class AudioModeSwitch {
  private requestedMode: AudioOutputMode | null = null;
  private pendingChange: Promise<void> | null = null;

  constructor(private readonly services: Services) {}

  isModeActive(mode: AudioOutputMode): boolean {
    return this.requestedMode === mode && !this.pendingChange;
  }

  /** Also resolves after a failure, because a sound in the wrong mode is better than none. */
  async requestMode(mode: AudioOutputMode): Promise<void> {
    if (this.requestedMode !== mode) {
      this.requestedMode = mode;
      this.pendingChange = this.services.audioOutput
        .setAudioMode(mode)
        .catch(this.services.logError);
    }
    const change = this.pendingChange;
    await change;
    if (this.pendingChange === change) this.pendingChange = null;
  }
}
