import type { SoundPlayer } from '@/shared/services/AudioOutput';
import type { Services } from '@/shared/services/Services';

const CUE_FILES = {
  breatheIn: require('@/assets/sounds/breathe-in.m4a'),
  breatheHold: require('@/assets/sounds/breathe-hold.m4a'),
  breatheOut: require('@/assets/sounds/breathe-out.m4a'),
  sessionComplete: require('@/assets/sounds/session-complete.m4a'),
} satisfies Record<string, number>;

export type SoundCueName = keyof typeof CUE_FILES;

/** Plays one short cue at a time. */
export class CuePlayer {
  private player: SoundPlayer | null = null;

  constructor(private readonly services: Services) {}

  playCue(name: SoundCueName): void {
    const { audioOutput, logError } = this.services;
    this.stopCue();
    let hasStarted = false;
    const source = { id: name, file: CUE_FILES[name], loop: false };
    const player = audioOutput.createPlayer(source, ({ hasFinished, error }) => {
      const isPlaying = player.isPlaying();
      // An interrupted cue is released too: the system would play its tail after the call.
      const isInterrupted = hasStarted && !isPlaying;
      hasStarted ||= isPlaying;
      if (error) logError(new Error(`Cue ${name} failed to load: ${error}`));
      if (error || hasFinished || isInterrupted) this.stopCue();
    });
    this.player = player;
    player.play();
  }

  stopCue(): void {
    this.player?.release();
    this.player = null;
  }
}
