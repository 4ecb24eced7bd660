'worklet';

import type { SceneSettings } from '../../types';
import { createColorMatrix, IDENTITY_MATRIX } from '../colorMatrix';
import { selectLighting, selectLightingName, type LightingName } from '../light';
import { approachTarget, lerp, mixValues } from '../math';

/** How one light colors the garden. Colors are RGB with channels from 0 to 1. */
interface SkyLighting {
  zenithColor: number[];
  midSkyColor: number[];
  horizonColor: number[];
  /** Colors the mountains and the clouds. */
  distanceMatrix: number[];
  sunColor: number[];
  sunOpacity: number;
  /** 0 in the valley between the mountains and 1 at noon. */
  sunElevation: number;
  moonColor: number[];
  moonOpacity: number;
  starOpacity: number;
  lanternOpacity: number;
}

export interface GardenLighting extends SkyLighting {
  landMatrix: number[];
}

const TRANSITION_RATE_PER_SECOND = 3.5;
/** The red channel of the painted mountains, from the nearest crest to the mist. */
const PAINTED_CREST_RED = 0.42;
const PAINTED_MIST_RED = 0.92;

function unpackColor(color: number): number[] {
  return [16, 8, 0].map((shift) => ((color >> shift) & 0xff) / 0xff);
}

/** Repaints the mountains with tones between `crestColor` and `mistColor`. */
function createDuotoneMatrix(crestColor: number, mistColor: number): number[] {
  const mist = unpackColor(mistColor);
  const [red, green, blue] = unpackColor(crestColor).map((crest, index): [number, 0, 0, number] => {
    const gain = (mist[index] - crest) / (PAINTED_MIST_RED - PAINTED_CREST_RED);
    return [gain, 0, 0, crest - gain * PAINTED_CREST_RED];
  });
  return createColorMatrix(red, green, blue);
}

const NO_LIGHT_SOURCES = {
  sunColor: unpackColor(0xffd9a0),
  sunOpacity: 0,
  sunElevation: -0.5,
  moonColor: unpackColor(0xffffff),
  moonOpacity: 0,
  starOpacity: 0,
  lanternOpacity: 0,
};

/** Session skies are dark and have no sun, because light text is shown over their center. */
const SKY_LIGHTINGS: Record<LightingName, SkyLighting> = {
  morning: {
    ...NO_LIGHT_SOURCES,
    zenithColor: unpackColor(0xb5d3e0),
    midSkyColor: unpackColor(0xf3dfd6),
    horizonColor: unpackColor(0xffe6bd),
    distanceMatrix: createDuotoneMatrix(0x83a6ae, 0xfdeedd),
    sunColor: unpackColor(0xfff3d0),
    sunOpacity: 1,
    sunElevation: 0.35,
  },
  day: {
    ...NO_LIGHT_SOURCES,
    zenithColor: unpackColor(0x9fd3dc),
    midSkyColor: unpackColor(0xd2e9e0),
    horizonColor: unpackColor(0xf7f2d9),
    distanceMatrix: IDENTITY_MATRIX,
    sunColor: unpackColor(0xfffbe3),
    sunOpacity: 1,
    sunElevation: 1,
  },
  dusk: {
    ...NO_LIGHT_SOURCES,
    zenithColor: unpackColor(0x575c97),
    midSkyColor: unpackColor(0xd98c94),
    horizonColor: unpackColor(0xffc27c),
    distanceMatrix: createDuotoneMatrix(0x575478, 0xe8a596),
    sunColor: unpackColor(0xffc884),
    sunOpacity: 1,
    sunElevation: 0,
    lanternOpacity: 0.75,
  },
  night: {
    ...NO_LIGHT_SOURCES,
    zenithColor: unpackColor(0x0c1533),
    midSkyColor: unpackColor(0x1a2c58),
    horizonColor: unpackColor(0x48689a),
    distanceMatrix: createDuotoneMatrix(0x142640, 0x3a577e),
    moonOpacity: 1,
    starOpacity: 1,
    lanternOpacity: 1,
  },
  focus: {
    ...NO_LIGHT_SOURCES,
    zenithColor: unpackColor(0x0d2833),
    midSkyColor: unpackColor(0x1c434b),
    horizonColor: unpackColor(0x6b5c46),
    distanceMatrix: createDuotoneMatrix(0x143439, 0x3f605e),
    starOpacity: 0.25,
    lanternOpacity: 0.85,
  },
  breathe: {
    ...NO_LIGHT_SOURCES,
    zenithColor: unpackColor(0x113840),
    midSkyColor: unpackColor(0x1d5458),
    horizonColor: unpackColor(0x3b6a62),
    distanceMatrix: createDuotoneMatrix(0x0e3236, 0x2c5756),
    lanternOpacity: 0.6,
  },
  sleep: {
    ...NO_LIGHT_SOURCES,
    zenithColor: unpackColor(0x060a1c),
    midSkyColor: unpackColor(0x0d1632),
    horizonColor: unpackColor(0x25365e),
    distanceMatrix: createDuotoneMatrix(0x0a1226, 0x1c2a4a),
    moonColor: unpackColor(0xd8dce6),
    moonOpacity: 1,
    starOpacity: 0.6,
    lanternOpacity: 0.5,
  },
};

/** The land takes the same grade as the pond's banks, so that both halves of the screen match. */
export function selectGardenLighting(
  settings: Pick<SceneSettings, 'mode' | 'light'>,
): GardenLighting {
  const sky = SKY_LIGHTINGS[selectLightingName(settings)];
  // The pond's Breathe grade leaves the pine too bright behind text.
  const mode = settings.mode === 'breathe' ? 'focus' : settings.mode;
  return { ...sky, landMatrix: selectLighting({ mode, light: settings.light }).landMatrix };
}

/** Moves `from` toward `to` by the part of a transition that `stepSeconds` covers. */
export function easeGardenLighting(
  from: GardenLighting,
  to: GardenLighting,
  stepSeconds: number,
): GardenLighting {
  const fraction = approachTarget(0, 1, TRANSITION_RATE_PER_SECOND, stepSeconds);
  return {
    zenithColor: mixValues(from.zenithColor, to.zenithColor, fraction),
    midSkyColor: mixValues(from.midSkyColor, to.midSkyColor, fraction),
    horizonColor: mixValues(from.horizonColor, to.horizonColor, fraction),
    distanceMatrix: mixValues(from.distanceMatrix, to.distanceMatrix, fraction),
    landMatrix: mixValues(from.landMatrix, to.landMatrix, fraction),
    sunColor: mixValues(from.sunColor, to.sunColor, fraction),
    sunOpacity: lerp(from.sunOpacity, to.sunOpacity, fraction),
    sunElevation: lerp(from.sunElevation, to.sunElevation, fraction),
    moonColor: mixValues(from.moonColor, to.moonColor, fraction),
    moonOpacity: lerp(from.moonOpacity, to.moonOpacity, fraction),
    starOpacity: lerp(from.starOpacity, to.starOpacity, fraction),
    lanternOpacity: lerp(from.lanternOpacity, to.lanternOpacity, fraction),
  };
}
