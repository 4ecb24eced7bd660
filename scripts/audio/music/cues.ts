import { renderBowl } from './bowl';
import { parsePitch } from './notation';
import { applyEnvelope, createFadeEnvelope } from '../dsp/envelope';
import type { Random } from '../dsp/random';
import type { Reverb } from '../dsp/reverb';
import { applyReverb } from '../dsp/reverb';
import type { StereoSignal } from '../dsp/signal';
import { addEvent, convertToSamples, createSignal, sliceCircular } from '../dsp/signal';

interface Cue {
  fileName: string;
  loudnessLufs: number;
  /** Bowls struck in order. All lie above 500 Hz, where a phone's speaker is efficient. */
  pitches: readonly string[];
  intervalSeconds: number;
  durationSeconds: number;
}

/** A breathing cue is shorter than the shortest phase, which lasts 4 s. */
const BREATHING_CUE = { loudnessLufs: -23, intervalSeconds: 0.34, durationSeconds: 3.5 };
const COMPLETION_CUE = {
  pitches: ['D5', 'F#5', 'A5', 'D6'],
  intervalSeconds: 0.42,
  durationSeconds: 6.5,
};

export const CUES: readonly Cue[] = [
  { ...BREATHING_CUE, fileName: 'breathe-in.m4a', pitches: ['D5', 'A5'] },
  { ...BREATHING_CUE, fileName: 'breathe-hold.m4a', pitches: ['F#5'], loudnessLufs: -26 },
  { ...BREATHING_CUE, fileName: 'breathe-out.m4a', pitches: ['A5', 'D5'] },
  {
    ...COMPLETION_CUE,
    fileName: 'session-complete.m4a',
    loudnessLufs: -21,
  },
  {
    ...COMPLETION_CUE,
    fileName: 'focus_complete.wav',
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
  const reverberant = applyReverb(random, dry, REVERB);
  return applyEnvelope(
    sliceCircular(reverberant, 0, convertToSamples(cue.durationSeconds)),
    getFade,
  );
}
