import { flushAudioEvents } from '@/test/fakes/fakeAudioOutput';
import { launchRuntime } from '@/test/launchRuntime';
import { runAudioAction, startSoundSession } from '@/test/soundSession';

describe('Pause', () => {
  test('silences the sound and keeps the timer running', async () => {
    const { audio, soundController, sessionStore, endTimeMs } = await startSoundSession();
    await runAudioAction(soundController.toggleSoundPause);
    expect(audio.getAudibleVolumes()).toEqual({});
    expect(sessionStore.getState().activeSession).toMatchObject({
      state: 'running',
      isSoundPaused: true,
      endsAt: new Date(endTimeMs).toISOString(),
    });
  });

  test('on a locked phone completes the session at the next foreground', async () => {
    const app = await startSoundSession();
    app.soundController.toggleSoundPause();
    app.lockPhone();
    await app.advanceToRemaining(-60_000);
    app.unlockPhone();
    expect(app.sessionStore.getState().pendingResult?.state).toBe('completed');
    expect(app.audio.getLivePlayers()).toEqual([]);
  });
});

describe('a call', () => {
  test('shows the sound as paused', async () => {
    const { audio, getStatus } = await startSoundSession();
    await runAudioAction(audio.startCall);
    expect(getStatus()).toBe('paused');
  });

  test('is followed by the same sound', async () => {
    const { audio, getStatus } = await startSoundSession();
    await runAudioAction(audio.startCall);
    await runAudioAction(audio.endCall);
    expect(audio.getAudibleVolumes()).toEqual({ 'rain-on-leaves': 1 });
    expect(getStatus()).toBe('playing');
  });

  test('that ends during the fade resumes at the fade gain', async () => {
    const { audio, lockPhone, advanceToRemaining } = await startSoundSession();
    lockPhone();
    audio.startCall();
    await advanceToRemaining(35_000);
    audio.endCall();
    await advanceToRemaining(30_000);
    expect(audio.getAudibleVolumes()).toEqual({ 'rain-on-leaves': 0.5 });
  });

  test('does not resume a sound that the user had paused', async () => {
    const { audio, soundController } = await startSoundSession();
    await runAudioAction(soundController.toggleSoundPause);
    await runAudioAction(audio.startCall);
    await runAudioAction(audio.endCall);
    expect(audio.getAudibleVolumes()).toEqual({});
  });

  test('does not resume a sound that the user paused during it', async () => {
    const { audio, sessionStore } = await startSoundSession();
    await runAudioAction(audio.startCall);
    sessionStore.getState().updateSessionSound({ isSoundPaused: true });
    await runAudioAction(audio.endCall);
    expect(audio.getAudibleVolumes()).toEqual({});
  });

  test('that refuses the start shows the sound as paused', async () => {
    const runtime = await launchRuntime();
    runtime.services.audioOutput.startCall();
    const { getStatus } = await startSoundSession({}, runtime);
    expect(getStatus()).toBe('paused');
  });
});

describe('the lock screen', () => {
  test('Pause shows the sound as paused', async () => {
    const { audio, getStatus } = await startSoundSession();
    await runAudioAction(audio.pressLockScreenPause);
    expect(getStatus()).toBe('paused');
  });

  test('Pause is undone by one tap in the app', async () => {
    const { audio, soundController } = await startSoundSession();
    await runAudioAction(audio.pressLockScreenPause);
    await runAudioAction(soundController.toggleSoundPause);
    expect(audio.getAudibleVolumes()).toEqual({ 'rain-on-leaves': 1 });
  });

  test('Pause during a crossfade silences both sounds', async () => {
    const { audio, soundController } = await startSoundSession();
    soundController.selectNextSleepSound();
    await jest.advanceTimersByTimeAsync(500);
    audio.pressLockScreenPause();
    await flushAudioEvents();
    expect(audio.getAudibleVolumes()).toEqual({});
  });

  test('Play resumes a sound that was paused in the app', async () => {
    const { audio, soundController, getStatus } = await startSoundSession();
    await runAudioAction(soundController.toggleSoundPause);
    await runAudioAction(audio.pressLockScreenPlay);
    expect(audio.getAudibleVolumes()).toEqual({ 'rain-on-leaves': 1 });
    expect(getStatus()).toBe('playing');
  });
});

test.each([
  ['a call ends', 'startCall', 'endCall'],
  ["the lock screen's Play is pressed", 'pressLockScreenPause', 'pressLockScreenPlay'],
] as const)('nothing sounds when %s after the end time', async (_, pauseAction, resumeAction) => {
  const { audio, lockPhone, advanceToRemaining } = await startSoundSession();
  lockPhone();
  audio[pauseAction]();
  await advanceToRemaining(-60_000);
  audio[resumeAction]();
  expect(audio.getAudibleVolumes()).toEqual({});
  await flushAudioEvents();
  expect(audio.getLivePlayers()).toEqual([]);
});

test('removing headphones pauses, and unlocking does not resume', async () => {
  const { audio, lockPhone, unlockPhone } = await startSoundSession();
  lockPhone();
  await runAudioAction(audio.removeHeadphones);
  await runAudioAction(unlockPhone);
  expect(audio.getAudibleVolumes()).toEqual({});
});

test('a pause whose status event was lost is noticed on foreground', async () => {
  const { audio, lockPhone, unlockPhone, getStatus } = await startSoundSession();
  lockPhone();
  audio.players[0].isRunning = false;
  unlockPhone();
  expect(getStatus()).toBe('paused');
});

describe('a relaunch', () => {
  test('ramps up to the current fade gain', async () => {
    const { audio, services, advanceToRemaining } = await startSoundSession();
    await advanceToRemaining(32_000);
    await launchRuntime(services);
    expect(audio.getAudibleVolumes()).toEqual({});
    await jest.advanceTimersByTimeAsync(2000);
    expect(audio.getAudibleVolumes()).toEqual({ 'rain-on-leaves': 0.5 });
  });

  test('stays silent when the user had paused the sound', async () => {
    const { audio, services, soundController } = await startSoundSession();
    soundController.toggleSoundPause();
    await launchRuntime(services);
    expect(audio.getLivePlayers()).toEqual([]);
  });

  test('in the background starts no audio until the foreground', async () => {
    const { audio, services, lockPhone, unlockPhone } = await startSoundSession();
    lockPhone();
    await launchRuntime(services);
    expect(audio.getLivePlayers()).toEqual([]);
    await runAudioAction(unlockPhone);
    expect(audio.getAudibleVolumes()).toEqual({ 'rain-on-leaves': 1 });
  });
});
