'worklet';

import type { SceneLight, SceneMode, SceneSettings } from '../types';
import { createColorMatrix, IDENTITY_MATRIX } from './colorMatrix';
import { lerp, mixValues } from './math';

/** How one light colors the pond. Matrices are Skia's 4x5 color matrices. */
export interface Lighting {
  waterMatrix: number[];
  landMatrix: number[];
  koiMatrix: number[];
  /** How much a caustic brightens the bed's red, green and blue, before `waterMatrix`. */
  causticGain: number[];
  /** The RGB color of the low sun's reflection. Black when there is none. */
  sunColor: number[];
  glintOpacity: number;
  moonOpacity: number;
  fireflyOpacity: number;
  /** Scales the color of fireflies and of the lily's glow, which no matrix darkens. */
  nightLightBrightness: number;
}

/** A session mode replaces the light of the hour. */
export type LightingName = SceneLight | Exclude<SceneMode, 'pond'>;

/** The grade of land and plants in each light of the day. */
const LAND_MATRICES: Record<SceneLight, number[]> = {
  morning: createColorMatrix([0.98, 0.03, 0, 0.035], [0.02, 0.95, 0, 0.035], [0, 0.02, 0.9, 0.04]),
  day: IDENTITY_MATRIX,
  dusk: createColorMatrix([0.96, 0.04, 0, 0], [0.06, 0.76, 0, -0.02], [0.03, 0, 0.66, 0.02]),
  night: createColorMatrix(
    [0.52, 0.02, 0, -0.01],
    [0.06, 0.5, 0.04, 0.01],
    [0.1, 0.14, 0.48, 0.06],
  ),
};

const NO_LIGHT_SOURCES = {
  sunColor: [0, 0, 0],
  glintOpacity: 0,
  moonOpacity: 0,
  fireflyOpacity: 0,
  nightLightBrightness: 1,
};

const LIGHTINGS: Record<LightingName, Lighting> = {
  morning: {
    ...NO_LIGHT_SOURCES,
    waterMatrix: createColorMatrix([0.96, 0.04, 0, 0.02], [0, 0.96, 0, 0.04], [0, 0, 0.92, 0.06]),
    landMatrix: LAND_MATRICES.morning,
    koiMatrix: LAND_MATRICES.morning,
    causticGain: [0.9, 0.32, 0.22],
    sunColor: [0.66, 0.62, 0.36],
    glintOpacity: 1,
  },
  day: {
    ...NO_LIGHT_SOURCES,
    waterMatrix: IDENTITY_MATRIX,
    landMatrix: IDENTITY_MATRIX,
    koiMatrix: IDENTITY_MATRIX,
    causticGain: [0.85, 0.34, 0.3],
    glintOpacity: 0.8,
  },
  dusk: {
    ...NO_LIGHT_SOURCES,
    waterMatrix: createColorMatrix(
      [0.96, 0, 0, -0.09],
      [0.2, 0.68, 0, -0.07],
      [0.04, 0, 0.62, 0.04],
    ),
    landMatrix: LAND_MATRICES.dusk,
    koiMatrix: createColorMatrix([1, 0.02, 0, 0], [0.04, 0.84, 0, 0], [0.02, 0, 0.76, 0.01]),
    causticGain: [1.9, 0.36, 0.05],
    sunColor: [0.62, 0.38, 0.02],
    glintOpacity: 0.4,
    fireflyOpacity: 0.5,
  },
  night: {
    ...NO_LIGHT_SOURCES,
    waterMatrix: createColorMatrix([0.3, 0, 0, 0], [0.14, 0.3, 0, 0.01], [0.16, 0.1, 0.3, 0.08]),
    landMatrix: LAND_MATRICES.night,
    koiMatrix: createColorMatrix([0.84, 0, 0, 0], [0.02, 0.82, 0, 0.02], [0.02, 0.02, 0.84, 0.07]),
    causticGain: [0.6, 0.4, 0.4],
    moonOpacity: 1,
    fireflyOpacity: 1,
  },
  focus: {
    ...NO_LIGHT_SOURCES,
    waterMatrix: createColorMatrix([0.46, 0, 0, -0.04], [0, 0.5, 0, 0.02], [0, 0, 0.46, 0.08]),
    landMatrix: createColorMatrix([0.56, 0, 0, 0], [0, 0.54, 0, 0.03], [0, 0, 0.52, 0.05]),
    koiMatrix: createColorMatrix([0.78, 0, 0, 0], [0, 0.78, 0, 0.01], [0, 0, 0.76, 0.02]),
    causticGain: [0.6, 0.26, 0.24],
  },
  breathe: {
    ...NO_LIGHT_SOURCES,
    waterMatrix: createColorMatrix([0.56, 0, 0, -0.05], [0, 0.62, 0, 0.02], [0, 0, 0.58, 0.05]),
    landMatrix: createColorMatrix([0.66, 0, 0, 0], [0, 0.66, 0, 0.02], [0, 0, 0.62, 0.03]),
    koiMatrix: createColorMatrix([0.94, 0, 0, 0], [0, 0.93, 0, 0], [0, 0, 0.9, 0]),
    causticGain: [0.7, 0.3, 0.26],
  },
  sleep: {
    ...NO_LIGHT_SOURCES,
    waterMatrix: createColorMatrix([0.16, 0, 0, 0], [0.1, 0.14, 0, 0.01], [0.14, 0.06, 0.16, 0.06]),
    landMatrix: createColorMatrix([0.24, 0, 0, 0], [0.06, 0.18, 0, 0.02], [0.1, 0.08, 0.18, 0.06]),
    koiMatrix: createColorMatrix([0.34, 0, 0, 0], [0.04, 0.32, 0, 0.02], [0.08, 0.06, 0.34, 0.07]),
    causticGain: [0.5, 0.35, 0.35],
    moonOpacity: 0.4,
    fireflyOpacity: 1,
    nightLightBrightness: 0.54,
  },
};

/** The average RGB color of the painted bed. */
const DAY_WATER_COLOR = [0.17, 0.52, 0.51];

export function selectLightingName(settings: Pick<SceneSettings, 'mode' | 'light'>): LightingName {
  return settings.mode === 'pond' ? settings.light : settings.mode;
}

export function selectLighting(settings: Pick<SceneSettings, 'mode' | 'light'>): Lighting {
  return LIGHTINGS[selectLightingName(settings)];
}

/** The average RGB color of the water in `lighting`, with channels from 0 to 1. */
export function getWaterColor(lighting: Lighting): number[] {
  const matrix = lighting.waterMatrix;
  return [0, 5, 10].map(
    (row) =>
      matrix[row] * DAY_WATER_COLOR[0] +
      matrix[row + 1] * DAY_WATER_COLOR[1] +
      matrix[row + 2] * DAY_WATER_COLOR[2] +
      matrix[row + 4],
  );
}

export function mixLighting(from: Lighting, to: Lighting, fraction: number): Lighting {
  return {
    waterMatrix: mixValues(from.waterMatrix, to.waterMatrix, fraction),
    landMatrix: mixValues(from.landMatrix, to.landMatrix, fraction),
    koiMatrix: mixValues(from.koiMatrix, to.koiMatrix, fraction),
    causticGain: mixValues(from.causticGain, to.causticGain, fraction),
    sunColor: mixValues(from.sunColor, to.sunColor, fraction),
    glintOpacity: lerp(from.glintOpacity, to.glintOpacity, fraction),
    moonOpacity: lerp(from.moonOpacity, to.moonOpacity, fraction),
    fireflyOpacity: lerp(from.fireflyOpacity, to.fireflyOpacity, fraction),
    nightLightBrightness: lerp(from.nightLightBrightness, to.nightLightBrightness, fraction),
  };
}
