import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { alignLoopPoint } from './alignLoopPoint';
import { createRandom } from './dsp/random';
import type { StereoSignal } from './dsp/signal';
import { convertDbToGain, scaleSignal } from './dsp/signal';
import { encodeFile, encodeLoopFile, measureLoudness } from './ffmpeg';
import { formatMeasurement } from './measurement/formatMeasurement';
import { measureLevelDb } from './measurement/levels';
import { measureFile } from './measurement/measureFile';
import { findMissedTargets } from './measurement/targets';
import type { SoundDefinition } from './soundDefinitions';
import { selectSounds } from './soundDefinitions';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');

function normalizeLoudness(signal: StereoSignal, loudnessLufs: number): StereoSignal {
  // ffmpeg's meter saturates at +10 LUFS, so the RMS level is brought into its range first.
  const scaled = scaleSignal(signal, convertDbToGain(loudnessLufs - measureLevelDb(signal, 0)));
  return scaleSignal(
    scaled,
    convertDbToGain(loudnessLufs - measureLoudness(scaled).integratedLufs),
  );
}

async function generateFile(sound: SoundDefinition, filePath: string): Promise<void> {
  const signal = normalizeLoudness(
    await sound.render(createRandom(sound.seed)),
    sound.loudnessLufs,
  );
  if (sound.category === 'cue') encodeFile(signal, filePath, sound.encoding);
  else encodeLoopFile(alignLoopPoint(signal, sound.category), filePath, sound.encoding);
}

async function generateAudio(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'measure-only': { type: 'boolean' } },
  });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const sound of selectSounds(positionals)) {
    const filePath = path.join(OUTPUT_DIRECTORY, sound.fileName);
    if (!values['measure-only']) await generateFile(sound, filePath);
    const measurement = measureFile(filePath);
    console.log(`${sound.fileName}\n${formatMeasurement(measurement, sound.category !== 'cue')}`);
    for (const message of findMissedTargets(sound, measurement)) {
      console.error(`  Missed target: ${message}`);
      process.exitCode = 1;
    }
  }
}

generateAudio().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
