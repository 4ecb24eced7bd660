import { setImmediate } from 'node:timers/promises';

import type { AppStatus } from '@/shared/services/AppStatus';
import {
  PLAYER_STATUS_INTERVAL_MS,
  type AudioOutputMode,
  type SoundPlayerStatus,
  type SoundSource,
} from '@/shared/services/AudioOutput';
import type { ReadonlyStore } from '@/shared/store/ReadonlyStore';

import { FakeSoundPlayer, type FakeAudioSystem } from './fakeSoundPlayer';

/** Delivers every queued status event and promise callback, and runs no fake timer. */
export async function flushAudioEvents() {
  await setImmediate();
}

/** A phone's audio system, with the interruptions that a user or a call can cause. */
export function createFakeAudioOutput(appState: ReadonlyStore<AppStatus>) {
  const system: FakeAudioSystem = {
    failingSoundIds: new Set(),
    isInCall: false,
    lockScreen: null,
    isAppVisible: () => appState.getState() !== 'background',
  };
  /** Every player ever created, in order. */
  const players: FakeSoundPlayer[] = [];
  const modeChanges: AudioOutputMode[] = [];
  const getLivePlayers = () => players.filter(({ isReleased }) => !isReleased);
  const getRunningPlayers = () => players.filter(({ isRunning }) => isRunning);

  return {
    players,
    modeChanges,
    failingSoundIds: system.failingSoundIds,
    getLivePlayers,
    getLockScreenTitle: () => system.lockScreen?.title ?? null,
    /** The volume of each sound that can be heard now, by sound id. */
    getAudibleVolumes: (): Record<string, number> =>
      Object.fromEntries(
        getRunningPlayers()
          .filter(({ volume }) => volume > 0)
          .map(({ source, volume }) => [source.id, volume]),
      ),

    pressLockScreenPause: () => system.lockScreen?.owner.pause(),
    pressLockScreenPlay: () => system.lockScreen?.owner.play(),
    removeHeadphones: () => getRunningPlayers().forEach((player) => player.pause()),
    startCall() {
      system.isInCall = true;
      for (const player of getRunningPlayers()) {
        player.resumesAfterCall = true;
        player.pause();
      }
    },
    endCall() {
      system.isInCall = false;
      for (const player of getLivePlayers()) {
        if (player.resumesAfterCall) player.play();
        player.resumesAfterCall = false;
      }
    },
    /** Moves the clock as on a locked Android phone: status events arrive, and no timer runs. */
    async advanceWithoutTimers(durationMs: number) {
      await flushAudioEvents();
      const endTimeMs = Date.now() + durationMs;
      while (Date.now() < endTimeMs) {
        const runningPlayers = getRunningPlayers();
        const stepMs = runningPlayers.length > 0 ? PLAYER_STATUS_INTERVAL_MS : durationMs;
        jest.setSystemTime(Math.min(endTimeMs, Date.now() + stepMs));
        runningPlayers.forEach((player) => player.emitProgress());
        await flushAudioEvents();
      }
    },

    async setAudioMode(mode: AudioOutputMode) {
      if (getRunningPlayers().some(({ source }) => source.loop)) {
        throw new Error(`The audio mode changed to ${mode} while a loop was playing`);
      }
      modeChanges.push(mode);
    },
    createPlayer(source: SoundSource, onStatus: (status: SoundPlayerStatus) => void) {
      const player = new FakeSoundPlayer(system, source, onStatus);
      players.push(player);
      return player;
    },
  };
}
