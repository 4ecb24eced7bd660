import { flushAudioEvents } from '@/test/fakes/fakeAudioOutput';
import { launchRuntime } from '@/test/launchRuntime';
import { runAudioAction, startSoundSession } from '@/test/soundSession';

async function launchAndPlayCue() {
  const { soundController, services } = await launchRuntime();
  soundController.playCue('breatheIn');
  await flushAudioEvents();
  return { soundController, audio: services.audioOutput };
}

test("a cue mixes with the user's music", async () => {
  const { audio } = await launchAndPlayCue();
  expect(audio.getAudibleVolumes()).toEqual({ breatheIn: 1 });
  expect(audio.modeChanges).toEqual(['mixed']);
});

test('a finished cue releases its player', async () => {
  const { audio } = await launchAndPlayCue();
  await audio.advanceWithoutTimers(3000);
  expect(audio.getLivePlayers()).toEqual([]);
});

test('a new cue replaces the previous one', async () => {
  const { audio, soundController } = await launchAndPlayCue();
  soundController.playCue('breatheOut');
  await flushAudioEvents();
  expect(audio.getLivePlayers()).toMatchObject([{ source: { id: 'breatheOut' } }]);
});

test('a cue that a call interrupts does not resume', async () => {
  const { audio } = await launchAndPlayCue();
  await runAudioAction(audio.startCall);
  audio.endCall();
  expect(audio.getAudibleVolumes()).toEqual({});
});

test('a cue does not change the audio mode while a loop fades out', async () => {
  const { audio, services, sessionStore, soundController } = await startSoundSession();
  sessionStore.getState().abandonSession();
  await runAudioAction(() => soundController.playCue('breatheIn'));
  expect(audio.players.at(-1)?.source.id).toBe('breatheIn');
  expect(services.logError).not.toHaveBeenCalled();
});
