import type { MusicProfile } from './masterMusic';
import { masterMusic } from './masterMusic';
import type { PlayingStyle, Score } from './performance';
import { performPart } from './performance';
import type { Instrument } from './sampler';
import { renderSampledPart } from './sampler';
import type { Random } from '../dsp/random';
import { mixLayers } from '../dsp/signal';
import type { StereoSignal } from '../dsp/signal';

/** The koto keeps to the yo scale (D, E, G, A, B); the harp answers it. 50 beats a minute. */
const SCORE: Score<'koto' | 'harp' | 'drone'> = {
  beatsPerBar: 4,
  barsPerPhrase: 8,
  phrases: [
    {
      // Theme.
      velocityOffset: 0,
      koto: `- D4 E4 G4 | ^A4:3 G4:.5 E4:.5 | D4:4 | -:4 |
        - G4 A4 B4 | D5:2 B4:.5 A4:.5 G4 | ^A4:4 | -:4`,
      harp: `G2+D3+B3:4 | C3+G3:2 E4:2 | G2+D3:1.5 A3:.5 B3:2 | E3 B3 D4:.5 G4:1.5 |
        C3+G3+E4:4 | B2+G3:1.5 D4:2.5 | D3+A3:2 E4:2 | D3 A3:.5 D4:.5 E4:2`,
      drone: 'G3+D4:4 | G3+E4:4 | G3+D4:4 | G3+B3:4 | G3+E4:4 | G3+D4:4 | A3+D4:4 | A3+D4:4',
    },
    {
      // Answer, falling to the tonic.
      velocityOffset: 1,
      koto: `- D4 E4 G4 | ^B4:2 A4 G4 | E4:1.5 G4:.5 E4 D4 | B3:4 |
        - A3:.5 B3:.5 D4 E4 | G4:2 ^A4:2 | G3+G4:4 | -:4`,
      harp: `G2+D3+B3:4 | E3+B3:1.5 D4:2.5 | C3+G3:4 | G2+D3:2 G4 D4 |
        A2+E3:4 | D3+A3 D4:3 | G2+D3:2 B3:2 | G3 D4 A4:.5 B4:1.5`,
      drone: 'G3+D4:4 | G3+B3:4 | G3+E4:4 | G3+D4:4 | A3+E4:4 | A3+D4:4 | G3+D4:4 | B3+D4:4',
    },
    {
      // Middle section on E, in the upper register.
      velocityOffset: 0,
      koto: `E4+B4:2 D5 B4 | ^E5:3 D5 | B4:.75 A4:.25 B4 G4:2 | -:3 A4:.5 B4:.5 |
        D5:1.5 B4:.5 A4 G4 | E4:2 G4 ^A4 | D4+A4:4 | -:4`,
      harp: `E2+B2+G3:4 | C3+G3:1.5 E4:2.5 | G2+D3:3 B3 | E3 B3:.5 E4:.5 G4:2 |
        B2+G3+D4:4 | C3+G3:4 | D3+A3:2.5 E4:1.5 | D3 B4:.5 A4:.5 E4 D4`,
      drone: 'G3+B3:4 | G3+E4:4 | G3+D4:4 | B3+E4:4 | B3+D4:4 | G3+E4:4 | A3+D4:4 | A3+E4:4',
    },
    {
      // Interlude: the harp leads and the koto echoes.
      velocityOffset: -3,
      koto: `-:4 | -:2 G4 E4 | -:4 | -:2 E4 D4 | -:4 | - A3:.5 D4:.5 ^E4:2 | -:2 G4:2 | A4:4`,
      harp: `C3+G3 E4 G4 B4 | C3+A4:4 | B2+G3 D4 G4 A4 | B2+G4:4 |
        A2+E3 C4 E4 G4 | A2+E3:4 | C3+G3 E4:3 | D3+A3:2 D4 E4`,
      drone: 'G3+E4:4 | G3+E4:4 | G3+D4:4 | G3+D4:4 | A3+E4:4 | A3+E4:4 | G3+E4:4 | A3+D4:4',
    },
    {
      // Reprise and close.
      velocityOffset: -1,
      koto: `- D4 E4 G4 | ^A4:2 B4:.5 A4:.5 G4 | E4:4 | -:2 D4 B3 |
        A3:2 D4 E4 | ^A4:3 E4 | G3+D4+G4:4 | -:4`,
      harp: `G2+D3+B3:4 | C3+G3:1.5 E4:2.5 | E3+B3:2 G4 B4 | G2+D3+B3:4 |
        A2+E3:1.5 C4:2.5 | D3+A3:2 D4:2 | G2+D3:2.5 B3:1.5 | C3+G3 D4 E4:2`,
      drone: 'G3+D4:4 | G3+E4:4 | G3+B3:4 | G3+D4:4 | A3+E4:4 | A3+D4:4 | G3+D4:4 | G3+E4:4',
    },
  ],
};

const KOTO: Instrument = {
  bank: 0,
  program: 107,
  attackSeconds: 0.012,
  releaseSeconds: 1.2,
  pan: 0.2,
};
const HARP: Instrument = {
  bank: 0,
  program: 46,
  attackSeconds: 0.012,
  releaseSeconds: 1.5,
  pan: -0.25,
};
const STRINGS: Instrument = {
  bank: 0,
  program: 49,
  attackSeconds: 2.2,
  releaseSeconds: 2.2,
  pan: 0,
};

const KOTO_STYLE: PlayingStyle = { velocity: 52, rollSeconds: 0.09, isPedaled: true };
const HARP_STYLE: PlayingStyle = { velocity: 50, rollSeconds: 0.17, isPedaled: true };
const DRONE_STYLE: PlayingStyle = { velocity: 40, rollSeconds: 0, isPedaled: false };
const LEVELS_DB = { koto: 0, harp: 0, drone: -8 };

const PROFILE: MusicProfile = {
  reverb: { decaySeconds: 5.5, cutoffHz: [4000, 700], wetDb: -1 },
  equalizer: [
    [30, -30],
    [90, -3],
    [250, 0],
    [900, 0],
    [2500, -7],
    [8000, -20],
  ],
};

export async function renderKotoGarden(random: Random): Promise<StereoSignal> {
  const koto = performPart(random, SCORE, 'koto', KOTO_STYLE);
  const harp = performPart(random, SCORE, 'harp', HARP_STYLE);
  const drone = performPart(random, SCORE, 'drone', DRONE_STYLE);
  const mix = mixLayers([
    { signal: await renderSampledPart(KOTO, koto), levelDb: LEVELS_DB.koto },
    { signal: await renderSampledPart(HARP, harp), levelDb: LEVELS_DB.harp },
    { signal: await renderSampledPart(STRINGS, drone), levelDb: LEVELS_DB.drone },
  ]);
  return masterMusic(random, mix, PROFILE);
}
