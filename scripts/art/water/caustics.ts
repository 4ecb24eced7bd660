import {
  computeImage,
  createNoise,
  drawImage,
  type ImageJob,
  type NoiseField,
  type Random,
  smoothstep,
} from '../toolkit';

const TILE_PIXELS = 512;
const NOISE_PERIOD = 4;
const LINE_BRIGHTNESS = 0.58;
const GLOW_BRIGHTNESS = 0.38;
const GLOW_WIDTH_RATIO = 5;
/** Higher values give cells sharper corners. */
const CORNER_SHARPNESS = 15;
/** Cell counts are per side of the tile. Line widths and warps are fractions of a cell. */
const NETS = [
  { cellCount: 6, lineWidth: 0.028, warp: 0.36, brightness: 1 },
  { cellCount: 9, lineWidth: 0.035, warp: 0.5, brightness: 0.24 },
];

/** Returns how far a position is from the edge of a rounded Voronoi cell. It tiles every `cellCount`. */
function createCellEdgeField(random: Random, cellCount: number): NoiseField {
  const sites = Array.from({ length: cellCount ** 2 }, () => [
    random.between(0.18, 0.82),
    random.between(0.18, 0.82),
  ]);
  const wrapIndex = (index: number): number => (index + 2 * cellCount) % cellCount;
  return (x, y) => {
    let [sum, largest] = [0, 0];
    for (let row = Math.floor(y) - 2; row <= Math.floor(y) + 2; row++) {
      for (let column = Math.floor(x) - 2; column <= Math.floor(x) + 2; column++) {
        const [siteX, siteY] = sites[wrapIndex(row) * cellCount + wrapIndex(column)];
        const distance = Math.sqrt((column + siteX - x) ** 2 + (row + siteY - y) ** 2);
        const weight = Math.exp(-CORNER_SHARPNESS * distance);
        sum += weight;
        largest = Math.max(largest, weight);
      }
    }
    return Math.max(0, Math.log(largest / (sum - largest)) / CORNER_SHARPNESS);
  };
}

/** Returns the brightness of one net of light at a position in [0, 1] of the tile. */
function createLightNet(random: Random, net: (typeof NETS)[number]): NoiseField {
  const getEdgeDistance = createCellEdgeField(random, net.cellCount);
  const [warpX, warpY, focus] = [2, 2, 1].map((octaveCount) =>
    createNoise(random, octaveCount, NOISE_PERIOD),
  );
  return (x, y) => {
    const [noiseX, noiseY] = [x * NOISE_PERIOD, y * NOISE_PERIOD];
    const distance = getEdgeDistance(
      x * net.cellCount + net.warp * warpX(noiseX, noiseY),
      y * net.cellCount + net.warp * warpY(noiseX, noiseY),
    );
    const strength = 0.2 + 0.8 * smoothstep(-0.5, 0.45, focus(noiseX, noiseY));
    const line = Math.exp(-((distance / (net.lineWidth * (0.5 + strength))) ** 2));
    const glow = Math.exp(-distance / (net.lineWidth * GLOW_WIDTH_RATIO));
    return net.brightness * strength * (LINE_BRIGHTNESS * line + GLOW_BRIGHTNESS * glow);
  };
}

export const CAUSTICS_IMAGE: ImageJob = {
  outputPath: 'assets/art/caustics.webp',
  width: TILE_PIXELS,
  height: TILE_PIXELS,
  pixelsPerPoint: 1,
  grain: 0,
  paint({ canvas, random }) {
    const nets = NETS.map((net) => createLightNet(random, net));
    const image = computeImage(TILE_PIXELS, TILE_PIXELS, (x, y) => {
      const level = nets.reduce(
        (sum, getLight) => sum + getLight(x / TILE_PIXELS, y / TILE_PIXELS),
        0,
      );
      return [level, level, level, 1];
    });
    drawImage(canvas, image, [0, 0, TILE_PIXELS, TILE_PIXELS]);
    image.delete();
  },
};
