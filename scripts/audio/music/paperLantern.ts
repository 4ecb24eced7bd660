import type { MusicProfile } from './masterMusic';
import { masterMusic } from './masterMusic';
import type { PlayingStyle, Score } from './performance';
import { performPart } from './performance';
import type { Instrument } from './sampler';
import { renderSampledPart } from './sampler';
import type { Random } from '../dsp/random';
import { mixLayers } from '../dsp/signal';
import type { StereoSignal } from '../dsp/signal';

/** A lullaby in F major and 3/4 time, at 45 beats a minute. */
const SCORE: Score<'melody' | 'accompaniment'> = {
  beatsPerBar: 3,
  barsPerPhrase: 8,
  phrases: [
    {
      // Theme, ending on the dominant.
      velocityOffset: 0,
      melody: `- A4 C5 | G4:3 | - F4 A4:.5 C5:.5 | A4:3 |
        - A4 D5 | C5:2 A4 | G4:1.5 F4:.5 A4 | G4:3`,
      accompaniment: `F2:.5 C3:.5 A3:2 | A2:.5 E3:.5 C4 E4 | Bb2:.5 F3:.5 D4:2 | A2:.5 F3:.5 C4 F4 |
        G2:.5 D3:.5 Bb3:2 | D3:.5 A3:.5 F4:2 | Bb2:.5 F3:.5 D4:2 | C3:.5 G3:.5 D4 E4`,
    },
    {
      // Answer, closing on the tonic.
      velocityOffset: 1,
      melody: `- A4 C5 | E5:2 C5 | D5:1.5 C5:.5 A4 | C5:3 |
        - Bb4 A4 | F4:2 A4 | G4:2 F4:.5 G4:.5 | F4:3`,
      accompaniment: `F2:.5 C3:.5 A3:2 | A2:.5 E3:.5 C4:.5 G4:1.5 | Bb2:.5 F3:.5 D4:2 | A2:.5 F3:.5 C4 G4 |
        G2:.5 D3:.5 Bb3+D4:2 | Bb2:.5 F3:.5 D4:2 | C3:.5 G3:.5 Bb3+D4:2 | F2:.5 C3:.5 A3 C4`,
    },
    {
      // Middle section in the relative minor, a descending sequence.
      velocityOffset: 2,
      melody: `- A4:.5 D5:.5 E5 | F5:2 D5 | C5:2 A4:.5 C5:.5 | D5:3 |
        - G4:.5 Bb4:.5 D5 | E5:2 C5 | A4+D5:2 C5 | G4:3`,
      accompaniment: `D3:.5 A3:.5 F4:2 | Bb2:.5 F3:.5 D4:.5 A4:1.5 | F2:.5 C3:.5 A3+F4:2 | C3:.5 G3:.5 E4 G4 |
        G2:.5 D3:.5 Bb3:2 | A2:.5 E3:.5 C4:.5 G4:1.5 | Bb2:.5 F3:.5 D4:2 | C3:.5 G3:.5 D4 F4`,
    },
    {
      // Interlude of rolled chords with distant echoes of the theme.
      velocityOffset: -3,
      melody: `-:2 F5 | - C5:2 | -:2 D5 | - A4:2 | -:1.5 C5:.5 F5 | E5:3 | - D5 A4 | -:1.5 G4:1.5`,
      accompaniment: `Bb2+F3+D4 A4:2 | A2+F3+C4:2 G4 | G2+D3+Bb3 F4:2 | D3+A3+E4:2 F4 |
        Bb2+F3+D4 A4:2 | A2+E3+C4 G4 C5 | G2+D3+Bb3:1.5 F4:1.5 | C3+G3+D4:2 E4`,
    },
    {
      // Reprise, with the melody doubled in thirds and sixths.
      velocityOffset: 0,
      melody: `- A4 C5 | G4:2 E5 | F4+D5:1.5 C5:.5 A4 | F4+A4:3 |
        - A4 F4+D5 | A4+C5:2 A4 | G4:1.5 F4:.5 A4 | G4:3`,
      accompaniment: `F2:.5 C3:.5 A3:.5 G4:1.5 | A2:.5 E3:.5 C4:.5 E4:1.5 | Bb2:.5 F3:.5 D4:2 | A2:.5 F3:.5 C4 G4 |
        G2:.5 D3:.5 Bb3:2 | D3:.5 A3:.5 F4:2 | Bb2:.5 F3:.5 D4:2 | C3:.5 G3:.5 Bb3 E4`,
    },
    {
      // Coda, whose plagal close leads back to the theme.
      velocityOffset: -2,
      melody: `F4:2 A4 | - D5 C5 | A4:3 | -:2 F4:.5 G4:.5 | A4:2 C5 | G4:3 | - F4 G4 | F4:3`,
      accompaniment: `D3:.5 A3:.5 C4:2 | Bb2:.5 F3:.5 D4:2 | A2:.5 F3:.5 C4 F4 | G2:.5 D3:.5 Bb3+D4:2 |
        F2:.5 C3:.5 A3:2 | A2:.5 E3:.5 C4 E4 | Bb2:.5 F3:.5 D4:2 | Bb2+F3 C4 D4`,
    },
  ],
};

const MELLOW_PIANO: Instrument = {
  bank: 8,
  program: 0,
  attackSeconds: 0.012,
  releaseSeconds: 0.7,
  pan: 0,
};
const MELODY_STYLE: PlayingStyle = { velocity: 50, rollSeconds: 0.05, isPedaled: true };
const ACCOMPANIMENT_STYLE: PlayingStyle = { velocity: 40, rollSeconds: 0.11, isPedaled: true };
const ACCOMPANIMENT_LEVEL_DB = -1.5;

const PROFILE: MusicProfile = {
  reverb: { decaySeconds: 5.5, cutoffHz: [4500, 700], wetDb: -3 },
  equalizer: [
    [30, -30],
    [80, -4],
    [300, -1],
    [1000, 3],
    [3000, 3],
    [9000, -6],
  ],
};

export async function renderPaperLantern(random: Random): Promise<StereoSignal> {
  const melody = performPart(random, SCORE, 'melody', MELODY_STYLE);
  const accompaniment = performPart(random, SCORE, 'accompaniment', ACCOMPANIMENT_STYLE);
  const mix = mixLayers([
    { signal: await renderSampledPart(MELLOW_PIANO, melody), levelDb: 0 },
    {
      signal: await renderSampledPart(MELLOW_PIANO, accompaniment),
      levelDb: ACCOMPANIMENT_LEVEL_DB,
    },
  ]);
  return masterMusic(random, mix, PROFILE);
}
