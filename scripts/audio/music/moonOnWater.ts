import { renderBowl } from './bowl';
import type { MusicProfile } from './masterMusic';
import { masterMusic } from './masterMusic';
import type { PerformedNote, PlayingStyle, Score } from './performance';
import { performPart } from './performance';
import type { Instrument } from './sampler';
import { renderSampledPart } from './sampler';
import { drawSigned } from '../dsp/random';
import type { Random } from '../dsp/random';
import { addEvent, createSignal, mixLayers } from '../dsp/signal';
import type { StereoSignal } from '../dsp/signal';

/** Sixteen chords in D-flat major with pentatonic bowls above them, at 40 beats a minute. */
const SCORE: Score<'chords' | 'bowls'> = {
  beatsPerBar: 8,
  barsPerPhrase: 4,
  phrases: [
    {
      // I, IV, vi, V with a suspended fourth.
      velocityOffset: 0,
      chords: 'Db3+Ab3+Eb4+F4:8 | Gb2+Bb3+Db4+F4:8 | Bb2+Ab3+Db4+F4:8 | Ab2+Ab3+Db4+Eb4:8',
      bowls: '-:2 Ab4:3 Db5:3 | -:2 Bb4:6 | -:2 F4:2 Ab4:4 | -:3 Eb4:5',
    },
    {
      // The bass falls by step under a rising top voice.
      velocityOffset: 1,
      chords: 'Gb2+Bb3+Db4+F4:8 | F2+Ab3+Db4+Ab4:8 | Eb3+Bb3+Db4+Gb4:8 | Ab2+Bb3+Eb4+Ab4:8',
      bowls: '-:2 Ab4:3 Db5:3 | -:2 Eb5:2 Db5:4 | -:3 Bb4:5 | -:2 Ab4:6',
    },
    {
      // The high point, from the relative minor.
      velocityOffset: 2,
      chords: 'Bb2+Db4+F4+Ab4:8 | Gb2+Db4+F4+Bb4:8 | Db3+Db4+F4+Ab4:8 | Ab2+C4+Eb4+Ab4:8',
      bowls: '-:2 Db5:3 F5:3 | -:3 Eb5:1.5 Db5:3.5 | -:2 Ab4:6 | -:2 Bb4:2 Eb5:4',
    },
    {
      // Descent to a plagal cadence.
      velocityOffset: -1,
      chords: 'Gb2+Bb3+Db4+Ab4:8 | F2+Ab3+Db4+F4:8 | Eb3+Bb3+Db4+Gb4:8 | Gb2+Bb3+Db4+Eb4:8',
      bowls: '-:2 Db5:3 Bb4:3 | -:3 Ab4:5 | -:2 Eb4:3 Bb4:3 | -:2 Db4:6',
    },
  ],
};

const WARM_PAD: Instrument = {
  bank: 0,
  program: 89,
  attackSeconds: 2.5,
  releaseSeconds: 5.5,
  pan: 0,
};
const STRINGS: Instrument = { bank: 0, program: 49, attackSeconds: 5, releaseSeconds: 5, pan: 0 };
const CHORD_STYLE: PlayingStyle = { velocity: 52, rollSeconds: 0.25, isPedaled: false };
const BOWL_STYLE: PlayingStyle = { velocity: 40, rollSeconds: 0, isPedaled: false };
const BOWL_SECONDS = 15;
const BOWL_MAXIMUM_PAN = 0.55;
const LEVELS_DB = { pad: 0, strings: -5, bowls: -3 };

const PROFILE: MusicProfile = {
  reverb: { decaySeconds: 8, cutoffHz: [4000, 700], wetDb: -2 },
  equalizer: [
    [30, -30],
    [90, -5],
    [400, 0],
    [1200, 0],
    [3000, -6],
    [8000, -20],
  ],
};

function renderBowls(random: Random, notes: readonly PerformedNote[]): StereoSignal {
  const signal = createSignal();
  for (const { key, velocity, startSeconds } of notes) {
    const pan = drawSigned(random, BOWL_MAXIMUM_PAN);
    addEvent(signal, renderBowl(random, key, BOWL_SECONDS), { startSeconds, gain: velocity, pan });
  }
  return signal;
}

export async function renderMoonOnWater(random: Random): Promise<StereoSignal> {
  const chords = performPart(random, SCORE, 'chords', CHORD_STYLE);
  const bowls = performPart(random, SCORE, 'bowls', BOWL_STYLE);
  const mix = mixLayers([
    { signal: await renderSampledPart(WARM_PAD, chords), levelDb: LEVELS_DB.pad },
    { signal: await renderSampledPart(STRINGS, chords), levelDb: LEVELS_DB.strings },
    { signal: renderBowls(random, bowls), levelDb: LEVELS_DB.bowls },
  ]);
  return masterMusic(random, mix, PROFILE);
}
