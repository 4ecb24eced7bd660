import {
  createNoise,
  type ImageJob,
  lerp,
  type NoiseField,
  paintPixels,
  type Random,
  smoothstep,
} from '../toolkit';

const TILE_PIXELS = 512;
const NOISE_PERIOD = 4;
const LINE_BRIGHTNESS = 0.58;
const GLOW_BRIGHTNESS = 0.38;
const GLOW_WIDTH_RATIO = 5;
/** The position of each Voronoi site on both axes, as a fraction of its grid cell. */
const SITE_RANGE = [0.18, 0.82] as const;
/** Lines brighten from MIN_STRENGTH to 1 over STRENGTH_NOISE_RANGE, and widen with it. */
const MIN_STRENGTH = 0.2;
const STRENGTH_NOISE_RANGE = [-0.5, 0.45] as const;
const BASE_WIDTH_RATIO = 0.5;
/** Higher values give cells sharper corners. */
const CORNER_SHARPNESS = 15;
/** Cell counts are per side of the tile. Line widths and warps are fractions of a cell. */
const LAYERS = [
  { cellCount: 6, lineWidth: 0.028, warp: 0.36, brightness: 1 },
  { cellCount: 9, lineWidth: 0.035, warp: 0.5, brightness: 0.24 },
];

/** Returns the distance to the edge of a rounded Voronoi cell, with a period of `cellCount`. */
function createCellEdgeField(random: Random, cellCount: number): NoiseField {
  const sites = Array.from({ length: cellCount ** 2 }, () => [
    random.between(...SITE_RANGE),
    random.between(...SITE_RANGE),
  ]);
  const wrapIndex = (index: number): number => (index + 2 * cellCount) % cellCount;
  return (x, y) => {
    let [sum, maxWeight] = [0, 0];
    for (let row = Math.floor(y) - 2; row <= Math.floor(y) + 2; row++) {
      for (let column = Math.floor(x) - 2; column <= Math.floor(x) + 2; column++) {
        const [siteX, siteY] = sites[wrapIndex(row) * cellCount + wrapIndex(column)];
        const distance = Math.sqrt((column + siteX - x) ** 2 + (row + siteY - y) ** 2);
        const weight = Math.exp(-CORNER_SHARPNESS * distance);
        sum += weight;
        maxWeight = Math.max(maxWeight, weight);
      }
    }
    return Math.max(0, Math.log(maxWeight / (sum - maxWeight)) / CORNER_SHARPNESS);
  };
}

/** Returns the brightness of one layer at a position in [0, 1] of the tile. */
function createLayerBrightness(random: Random, layer: (typeof LAYERS)[number]): NoiseField {
  const getEdgeDistance = createCellEdgeField(random, layer.cellCount);
  const [warpX, warpY, strengthNoise] = [2, 2, 1].map((octaveCount) =>
    createNoise(random, octaveCount, NOISE_PERIOD),
  );
  return (x, y) => {
    const [noiseX, noiseY] = [x * NOISE_PERIOD, y * NOISE_PERIOD];
    const distance = getEdgeDistance(
      x * layer.cellCount + layer.warp * warpX(noiseX, noiseY),
      y * layer.cellCount + layer.warp * warpY(noiseX, noiseY),
    );
    const strength = lerp(
      MIN_STRENGTH,
      1,
      smoothstep(...STRENGTH_NOISE_RANGE, strengthNoise(noiseX, noiseY)),
    );
    const line = Math.exp(-((distance / (layer.lineWidth * (BASE_WIDTH_RATIO + strength))) ** 2));
    const glow = Math.exp(-distance / (layer.lineWidth * GLOW_WIDTH_RATIO));
    return layer.brightness * strength * (LINE_BRIGHTNESS * line + GLOW_BRIGHTNESS * glow);
  };
}

export const CAUSTICS_IMAGE: ImageJob = {
  outputPath: 'assets/art/caustics.webp',
  width: TILE_PIXELS,
  height: TILE_PIXELS,
  pixelsPerPoint: 1,
  grain: 0,
  paint({ canvas, random }) {
    const layers = LAYERS.map((layer) => createLayerBrightness(random, layer));
    paintPixels(canvas, [0, 0, TILE_PIXELS, TILE_PIXELS], [TILE_PIXELS, TILE_PIXELS], (x, y) => {
      const level = layers.reduce(
        (sum, getBrightness) => sum + getBrightness(x / TILE_PIXELS, y / TILE_PIXELS),
        0,
      );
      return [level, level, level, 1];
    });
  },
};
