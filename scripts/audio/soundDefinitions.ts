import path from 'node:path';

import type { Random } from './dsp/random';
import type { StereoSignal } from './dsp/signal';
import type { Encoding } from './ffmpeg';
import { CUES, renderCue } from './music/cues';
import { renderKotoGarden } from './music/kotoGarden';
import { renderMoonOnWater } from './music/moonOnWater';
import { renderPaperLantern } from './music/paperLantern';
import { renderNight } from './nature/night';
import { renderRain } from './nature/rain';
import { renderStream } from './nature/stream';
import { renderWaves } from './nature/waves';
import { renderWind } from './nature/wind';

export interface SoundDefinition {
  fileName: string;
  seed: number;
  category: 'nature' | 'music' | 'cue';
  encoding: Encoding;
  loudnessLufs: number;
  render: (random: Random) => StereoSignal | Promise<StereoSignal>;
}

const LOOP_LOUDNESS_LUFS = -23;
const NATURE = {
  category: 'nature',
  encoding: 'aacNoise',
  loudnessLufs: LOOP_LOUDNESS_LUFS,
} as const;
const MUSIC = {
  category: 'music',
  encoding: 'aacTonal',
  loudnessLufs: LOOP_LOUDNESS_LUFS,
} as const;

const SOUNDS: readonly SoundDefinition[] = [
  { ...NATURE, fileName: 'rain-on-leaves.m4a', seed: 1, render: renderRain },
  { ...NATURE, fileName: 'slow-waves.m4a', seed: 2, render: renderWaves },
  { ...NATURE, fileName: 'garden-stream.m4a', seed: 3, render: renderStream },
  { ...NATURE, fileName: 'summer-night.m4a', seed: 4, render: renderNight },
  { ...NATURE, fileName: 'wind-in-the-pines.m4a', seed: 5, render: renderWind },
  { ...MUSIC, fileName: 'paper-lantern.m4a', seed: 6, render: renderPaperLantern },
  { ...MUSIC, fileName: 'moon-on-water.m4a', seed: 7, render: renderMoonOnWater },
  { ...MUSIC, fileName: 'koto-garden.m4a', seed: 8, render: renderKotoGarden },
  ...CUES.map<SoundDefinition>((cue) => ({
    fileName: cue.fileName,
    // One seed gives every cue the same reverb.
    seed: 9,
    category: 'cue',
    encoding: cue.fileName.endsWith('.wav') ? 'pcm' : 'aacTonal',
    loudnessLufs: cue.loudnessLufs,
    render: (random) => renderCue(random, cue),
  })),
];

function getSoundName(sound: SoundDefinition): string {
  return path.parse(sound.fileName).name;
}

/** Returns the sounds with the given file names, without extension; all if `names` is empty. */
export function selectSounds(names: readonly string[]): readonly SoundDefinition[] {
  if (names.length === 0) return SOUNDS;
  return names.map((name) => {
    const sound = SOUNDS.find((candidate) => getSoundName(candidate) === name);
    if (sound) return sound;
    const expectedNames = SOUNDS.map(getSoundName).join(', ');
    throw new Error(`Unknown sound name "${name}". Expected one of: ${expectedNames}.`);
  });
}
