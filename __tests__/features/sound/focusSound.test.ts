import { runAudioAction, startSoundSession } from '@/test/soundSession';

const startFocusSession = (soundId: string | null = 'garden-stream') =>
  startSoundSession({ kind: 'focus', minutes: 2, soundId });

test("Focus without a sound does not interrupt the user's own music", async () => {
  const { audio } = await startFocusSession(null);
  expect(audio.players).toEqual([]);
  expect(audio.modeChanges).toEqual([]);
});

test('the sound pauses and resumes with the timer', async () => {
  const { audio, sessionStore } = await startFocusSession();
  await runAudioAction(sessionStore.getState().pauseSession);
  expect(audio.getAudibleVolumes()).toEqual({});
  await runAudioAction(sessionStore.getState().resumeSession);
  expect(audio.getAudibleVolumes()).toEqual({ 'garden-stream': 1 });
});

test('the sound keeps its volume through the last minute', async () => {
  const { audio, advanceToRemaining } = await startFocusSession();
  await advanceToRemaining(5000);
  expect(audio.getAudibleVolumes()).toEqual({ 'garden-stream': 1 });
});

test('the sound stops at the end on a locked phone', async () => {
  const { audio, lockPhone, advanceToRemaining } = await startFocusSession();
  lockPhone();
  await advanceToRemaining(0);
  expect(audio.getLivePlayers()).toEqual([]);
});

test('an end on a locked phone leaves the notification to fire', async () => {
  const { services, lockPhone, advanceToRemaining } = await startFocusSession();
  const cancelNotification = jest.spyOn(services.notifier, 'cancelNotification');
  lockPhone();
  await advanceToRemaining(-1000);
  expect(cancelNotification).not.toHaveBeenCalled();
});

test("the lock screen's Pause silences only the sound", async () => {
  const { audio, sessionStore } = await startFocusSession();
  await runAudioAction(audio.pressLockScreenPause);
  expect(audio.getAudibleVolumes()).toEqual({});
  expect(sessionStore.getState().activeSession?.state).toBe('running');
});

test("the lock screen's Play does nothing while the timer is paused", async () => {
  const { audio, sessionStore } = await startFocusSession();
  await runAudioAction(sessionStore.getState().pauseSession);
  await runAudioAction(audio.pressLockScreenPlay);
  expect(audio.players).toMatchObject([{ isRunning: false, volume: 0 }]);
  expect(sessionStore.getState().activeSession?.state).toBe('paused');
});

test('choosing no sound during the session stops it', async () => {
  const { audio, sessionStore } = await startFocusSession();
  await runAudioAction(() => sessionStore.getState().updateSessionSound({ soundId: null }));
  expect(audio.getLivePlayers()).toEqual([]);
});

test('the next-sound action has no effect on a Focus session', async () => {
  const { audio, soundController } = await startFocusSession();
  await runAudioAction(soundController.selectNextSleepSound);
  expect(audio.getAudibleVolumes()).toEqual({ 'garden-stream': 1 });
});

test('the completion cue follows the loop, in the mixed mode', async () => {
  const { audio, advanceToRemaining } = await startFocusSession();
  await advanceToRemaining(500);
  await jest.advanceTimersByTimeAsync(1000);
  expect(audio.getAudibleVolumes()).toEqual({ sessionComplete: 1 });
  expect(audio.modeChanges).toEqual(['exclusive', 'mixed']);
});
