import { existsSync, readFileSync } from 'node:fs';

import { MIDIControllers, SoundBankLoader, SpessaSynthProcessor } from 'spessasynth_core';

import type { PerformedNote } from './performance';
import { applyEnvelope, createFadeEnvelope } from '../dsp/envelope';
import { calculateSmoothStep } from '../dsp/interpolation';
import type { StereoSignal } from '../dsp/signal';
import { addEvent, convertToSamples, createSignal, SAMPLE_RATE_HZ } from '../dsp/signal';

export interface Instrument {
  bank: number;
  program: number;
  /** Fades applied to each note: the first softens its attack, the second follows its end. */
  attackSeconds: number;
  releaseSeconds: number;
  pan: number;
}

const DEBIAN_SOUNDFONT_PATH = '/usr/share/sounds/sf3/MuseScore_General_Full.sf3';
const MIDI_CHANNEL = 0;
const BLOCK_SAMPLE_COUNT = 128;

/** The wheel's range is a whole tone: 0 is a tone flat and the center is in tune. */
const PITCH_WHEEL_CENTER = 8192;
const BEND = { delaySeconds: 0.14, durationSeconds: 0.24 };

async function createSynthesizer(): Promise<SpessaSynthProcessor> {
  const soundFontPath = process.env.SOUNDFONT_PATH ?? DEBIAN_SOUNDFONT_PATH;
  if (!existsSync(soundFontPath)) {
    throw new Error(`No SoundFont at ${soundFontPath}. Set SOUNDFONT_PATH to MuseScore General.`);
  }
  const synthesizer = new SpessaSynthProcessor(SAMPLE_RATE_HZ, { effectsEnabled: false });
  await synthesizer.ready;
  const soundBank = SoundBankLoader.fromArrayBuffer(
    new Uint8Array(readFileSync(soundFontPath)).buffer,
  );
  synthesizer.soundBankManager.addSoundBank(soundBank, 'main');
  return synthesizer;
}

function calculatePitchWheel(note: PerformedNote, seconds: number): number {
  if (!note.isBent) return PITCH_WHEEL_CENTER;
  const progress = calculateSmoothStep((seconds - BEND.delaySeconds) / BEND.durationSeconds);
  return Math.round(PITCH_WHEEL_CENTER * progress);
}

function renderNote(
  synthesizer: SpessaSynthProcessor,
  { attackSeconds, releaseSeconds }: Instrument,
  note: PerformedNote,
): StereoSignal {
  const durationSeconds = note.durationSeconds + releaseSeconds;
  const signal = createSignal(convertToSamples(durationSeconds));
  const [left, right] = signal;
  synthesizer.noteOn(MIDI_CHANNEL, note.key, note.velocity);
  for (let start = 0; start < left.length; start += BLOCK_SAMPLE_COUNT) {
    synthesizer.pitchWheel(MIDI_CHANNEL, calculatePitchWheel(note, start / SAMPLE_RATE_HZ));
    synthesizer.process(left, right, start, Math.min(BLOCK_SAMPLE_COUNT, left.length - start));
  }
  synthesizer.stopAll(true);
  const getFade = createFadeEnvelope(attackSeconds, releaseSeconds, durationSeconds);
  return applyEnvelope(signal, getFade);
}

/** Renders each note alone, so that it has its own bend and fades and can wrap around the loop. */
export async function renderSampledPart(
  instrument: Instrument,
  notes: readonly PerformedNote[],
): Promise<StereoSignal> {
  const synthesizer = await createSynthesizer();
  synthesizer.controllerChange(MIDI_CHANNEL, MIDIControllers.bankSelect, instrument.bank);
  synthesizer.programChange(MIDI_CHANNEL, instrument.program);
  const signal = createSignal();
  for (const note of notes) {
    const placement = { startSeconds: note.startSeconds, gain: 1, pan: instrument.pan };
    addEvent(signal, renderNote(synthesizer, instrument, note), placement);
  }
  return signal;
}
