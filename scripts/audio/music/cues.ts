import { renderBowl } from './bowl';
import { parsePitch } from './notation';
import { createFadeEnvelope } from '../dsp/envelope';
import type { Random } from '../dsp/random';
import type { Reverb } from '../dsp/reverb';
import { applyReverb } from '../dsp/reverb';
import type { StereoSignal } from '../dsp/signal';
import {
  addEvent,
  convertToSamples,
  createSignal,
  mapChannels,
  SAMPLE_RATE_HZ,
} from '../dsp/signal';

interface Cue {
  fileName: string;
  loudnessLufs: number;
  /** Bowls struck in order. All lie above 500 Hz, where a phone's speaker is efficient. */
  pitches: readonly string[];
  intervalSeconds: number;
  durationSeconds: number;
}

/** A breathing cue ends before the shortest phase, 4 s, does. */
const BREATHING_CUE = { loudnessLufs: -23, intervalSeconds: 0.34, durationSeconds: 3.5 };
const COMPLETION_CUE = { intervalSeconds: 0.42, durationSeconds: 6.5 };

export const CUES: readonly Cue[] = [
  { ...BREATHING_CUE, fileName: 'breathe-in.m4a', pitches: ['D5', 'A5'] },
  { ...BREATHING_CUE, fileName: 'breathe-hold.m4a', pitches: ['F#5'], loudnessLufs: -26 },
  { ...BREATHING_CUE, fileName: 'breathe-out.m4a', pitches: ['A5', 'D5'] },
  {
    ...COMPLETION_CUE,
    fileName: 'session-complete.m4a',
    pitches: ['D5', 'F#5', 'A5', 'D6'],
    loudnessLufs: -21,
  },
  {
    ...COMPLETION_CUE,
    fileName: 'focus_complete.wav',
    pitches: ['D5', 'F#5', 'A5', 'D6'],
    loudnessLufs: -17,
  },
];

const REVERB: Reverb = { decaySeconds: 2.4, cutoffHz: [5000, 1200], wetDb: -12 };

/** A power of two long enough that the circular reverb of a cue does not wrap. */
const RENDER_SAMPLE_COUNT = 2 ** 19;
const FADE_IN_SECONDS = 0.002;
const FADE_OUT_SECONDS = 0.8;

/** Earlier strikes are softer and shorter, so that the last pitch is the one that remains. */
const LEADING_STRIKE = { gain: 0.75, durationRatio: 0.6 };

export function renderCue(random: Random, cue: Cue): StereoSignal {
  const dry = createSignal(RENDER_SAMPLE_COUNT);
  cue.pitches.forEach((pitch, index) => {
    const isLast = index === cue.pitches.length - 1;
    const { gain, durationRatio } = isLast ? { gain: 1, durationRatio: 1 } : LEADING_STRIKE;
    const bowl = renderBowl(random, parsePitch(pitch), cue.durationSeconds * durationRatio);
    addEvent(dry, bowl, { startSeconds: index * cue.intervalSeconds, gain, pan: 0 });
  });
  const getFade = createFadeEnvelope(FADE_IN_SECONDS, FADE_OUT_SECONDS, cue.durationSeconds);
  return mapChannels(applyReverb(random, dry, REVERB), (channel) =>
    channel
      .subarray(0, convertToSamples(cue.durationSeconds))
      .map((sample, index) => sample * getFade(index / SAMPLE_RATE_HZ)),
  );
}
