import { LANDSCAPE_WIDTH } from '@/features/scene/worklets/garden/gardenLayout';

import {
  type HexColor,
  lerp,
  lerpChannels,
  type NoiseField,
  parseColor,
  sampleProfile,
  smoothstep,
} from '../toolkit';

export interface Ridge {
  /** Evenly spaced y values of the crest across the landscape. */
  crest: number[];
  roughness: number;
  /** Strength of the sunlit faces between gullies, in [0, 1]. */
  relief: number;
  color: HexColor;
  /** Distance below the crest at which the slope has faded into mist. */
  mistDepth: number;
  cedarCount: number;
}

const MIST_COLOR = parseColor('#EAF0E2');
const SHADED_SNOW_COLOR = parseColor('#CBDDE8');
const SUNLIT_SNOW_COLOR = parseColor('#FFFDF6');
const CRAG_WIDTH = 48;
/** The crest's slope is measured over this distance, which ignores the crags. */
const SLOPE_SPAN = 60;
/** `width` and `height` size the noise features. `noiseOffset` selects an unrelated region. */
const GULLY = { width: 26, height: 64, noiseOffset: 9, lean: 1.6, sunwardBias: 0.35 };
const SNOW = { width: 9, height: 50, noiseOffset: 4, lean: 2, lineY: 43, raggedness: 24 };
/** Snow cover rises from 0 to 1 as `y - depthWeight * depth` crosses `fadeRange`. */
const SNOW_PEAK = { depthWeight: 1.5, fadeRange: [SNOW.lineY + 2, SNOW.lineY - 6] } as const;
/** The inputs between which sunlight rises from 0 to 1. */
const SUNLIGHT_RANGE = { exposure: [-0.06, 0.1], depth: [-1, 5] } as const;
const MIST = { width: 130, height: 22, noiseOffset: 20, unevenness: 0.7 };

function getSmoothCrestY(ridge: Ridge, x: number): number {
  return sampleProfile(ridge.crest, x / LANDSCAPE_WIDTH);
}

export function createCrestFunction(ridge: Ridge, noise: NoiseField): (x: number) => number {
  return (x) => getSmoothCrestY(ridge, x) + ridge.roughness * noise(x / CRAG_WIDTH, 0.5);
}

/** Returns the RGB color of the point that lies `depth` below the crest. */
export function createSlopeShading(
  ridge: Ridge,
  noise: NoiseField,
): (x: number, y: number, depth: number) => number[] {
  const rockColor = parseColor(ridge.color);
  return (x, y, depth) => {
    const slope =
      (getSmoothCrestY(ridge, x + SLOPE_SPAN / 2) - getSmoothCrestY(ridge, x - SLOPE_SPAN / 2)) /
      SLOPE_SPAN;
    // Streaks lean with the crest above them, so they fan out from each peak.
    const sampleStreaks = ({
      width,
      height,
      noiseOffset,
      lean,
    }: typeof GULLY | typeof SNOW): number =>
      noise((x - slope * depth * lean) / width, y / height + noiseOffset);

    const exposure = sampleStreaks(GULLY) - slope * GULLY.sunwardBias;
    const sunlight =
      smoothstep(...SUNLIGHT_RANGE.exposure, exposure) * smoothstep(...SUNLIGHT_RANGE.depth, depth);
    const snowLineY = SNOW.lineY + SNOW.raggedness * sampleStreaks(SNOW);
    const peakWeight = smoothstep(...SNOW_PEAK.fadeRange, y - SNOW_PEAK.depthWeight * depth);
    const snowCover = smoothstep(1, -1, y - snowLineY) * peakWeight;
    const mistNoise = noise(x / MIST.width + MIST.noiseOffset, y / MIST.height);
    const haze = smoothstep(0, ridge.mistDepth, depth * (1 + MIST.unevenness * mistNoise));
    const mistRatio = lerp(sunlight * ridge.relief, 1, haze);
    const rock = lerpChannels(rockColor, MIST_COLOR, mistRatio);
    const snow = lerpChannels(SHADED_SNOW_COLOR, SUNLIT_SNOW_COLOR, sunlight);
    return lerpChannels(rock, snow, snowCover).slice(0, 3);
  };
}
