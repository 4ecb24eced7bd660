import { readActiveSession } from '@/features/session';
import { MINUTE_MS } from '@/shared/constants/time';
import { runAudioAction, startSoundSession } from '@/test/soundSession';

describe('a 60-minute session on a locked phone, with timers frozen', () => {
  async function runLockedSession() {
    const app = await startSoundSession({ minutes: 60 });
    app.lockPhone();
    // The offset keeps status events from falling exactly on the end time.
    await app.audio.advanceWithoutTimers(70);
    await app.advanceToRemaining(-MINUTE_MS);
    const fadeChanges = app.audio.players[0].volumeChanges
      .map(({ timeMs, volume }) => ({ remainingMs: app.endTimeMs - timeMs, volume }))
      .filter(({ remainingMs }) => remainingMs < 59 * MINUTE_MS);
    return { ...app, fadeChanges };
  }

  test('the volume falls linearly over the last minute', async () => {
    const { fadeChanges } = await runLockedSession();
    const errors = fadeChanges.map(({ remainingMs, volume }) => volume - remainingMs / MINUTE_MS);
    expect(fadeChanges.length).toBeGreaterThanOrEqual(240);
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.005);
  });

  test('no volume step exceeds 1%', async () => {
    const volumes = (await runLockedSession()).fadeChanges.map(({ volume }) => volume);
    const steps = volumes.map((volume, index) => Math.abs((volumes[index - 1] ?? 1) - volume));
    expect(Math.max(...steps)).toBeLessThanOrEqual(0.01);
  });

  test('the volume reaches 0 by the end time', async () => {
    const { fadeChanges } = await runLockedSession();
    const silence = fadeChanges.find(({ volume }) => volume === 0);
    expect(silence?.remainingMs).toBeGreaterThanOrEqual(0);
    expect(silence?.remainingMs).toBeLessThanOrEqual(250);
  });

  test('the session is saved as completed before the phone is unlocked', async () => {
    const { database } = await runLockedSession();
    expect(database.selectRows('SELECT state, foodAwarded FROM sessions')).toEqual([
      { state: 'completed', foodAwarded: 12 },
    ]);
  });
});

test('the session is saved before the player is released, as iOS may then suspend the app', async () => {
  const { audio, database, lockPhone, advanceToRemaining } = await startSoundSession();
  const sessionsAtRelease: unknown[] = [];
  jest.spyOn(audio.players[0], 'release').mockImplementation(() => {
    sessionsAtRelease.push(readActiveSession(database));
  });
  lockPhone();
  await advanceToRemaining(0);
  expect(sessionsAtRelease).toEqual([null]);
});

test('the end clears the lock screen controls', async () => {
  const { audio, lockPhone, advanceToRemaining } = await startSoundSession();
  lockPhone();
  await advanceToRemaining(-1000);
  expect(audio.getLockScreenTitle()).toBeNull();
});

test('the end plays no cue or haptic', async () => {
  const { audio, services, advanceToRemaining } = await startSoundSession();
  await advanceToRemaining(1000);
  await jest.advanceTimersByTimeAsync(5000);
  expect(audio.players.map(({ source }) => source.id)).toEqual(['rain-on-leaves']);
  expect(services.haptics.playHaptic).not.toHaveBeenCalled();
});

test('the end does not change the audio mode', async () => {
  const { audio, advanceToRemaining } = await startSoundSession();
  await advanceToRemaining(1000);
  await jest.advanceTimersByTimeAsync(5000);
  expect(audio.modeChanges).toEqual(['exclusive']);
});

test('a failed completion write stops the audio and leaves the session recoverable', async () => {
  const { audio, services, database, lockPhone, advanceToRemaining } = await startSoundSession();
  lockPhone();
  services.databaseFile.failWritesAfter(0);
  await advanceToRemaining(-1000);
  expect(audio.getLivePlayers()).toEqual([]);
  expect(readActiveSession(database)).not.toBeNull();
});

test('a clock set back on a locked phone delays the end by at most the planned length', async () => {
  const { audio, lockPhone } = await startSoundSession();
  lockPhone();
  jest.setSystemTime(Date.now() - 300 * MINUTE_MS);
  await audio.advanceWithoutTimers(15 * MINUTE_MS + 1000);
  expect(audio.getLivePlayers()).toEqual([]);
});

test('ending early fades out over 1.5 s', async () => {
  const { audio, sessionStore } = await startSoundSession();
  sessionStore.getState().abandonSession();
  await jest.advanceTimersByTimeAsync(750);
  expect(audio.getAudibleVolumes()['rain-on-leaves']).toBeCloseTo(Math.SQRT1_2);
  await jest.advanceTimersByTimeAsync(750);
  expect(audio.getLivePlayers()).toEqual([]);
});

test('the early fade finishes when the phone is locked during it', async () => {
  const { audio, sessionStore, lockPhone } = await startSoundSession();
  sessionStore.getState().abandonSession();
  lockPhone();
  await audio.advanceWithoutTimers(1500);
  expect(audio.getLivePlayers()).toEqual([]);
});

test('ending early while paused releases the player at once', async () => {
  const { audio, sessionStore, soundController } = await startSoundSession();
  await runAudioAction(soundController.toggleSoundPause);
  sessionStore.getState().abandonSession();
  expect(audio.getLivePlayers()).toEqual([]);
});

test('reloading after the sessions are deleted silences everything', async () => {
  const { audio, database, sessionStore } = await startSoundSession();
  database.runStatement('DELETE FROM sessions');
  await runAudioAction(sessionStore.getState().refreshSession);
  expect(audio.getLivePlayers()).toEqual([]);
});
