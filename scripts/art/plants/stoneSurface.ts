import {
  clamp,
  createColorRamp,
  createNoise,
  lerp,
  lerpChannels,
  movePoint,
  type PaintContext,
  paintPixels,
  type Random,
  smoothstep,
  strokeLine,
  withClip,
} from '../toolkit';
import type { Stone } from './stoneShape';

/** From shade to full light. */
export const STONE_COLORS = {
  granite: ['#39555E', '#68807F', '#A3ADA2', '#D6D4C0', '#F7F1DC'],
  sandstone: ['#45535A', '#7C7B74', '#B3A892', '#DCCDAF', '#F7ECD0'],
  slate: ['#2B4853', '#527077', '#84999A', '#B2C0B8', '#E0E5D4'],
} as const;
const MOSS_COLORS = ['#1D4A33', '#3D7236', '#6F9E3E', '#A9C653', '#D9E27E'];

const LIGHT_DIRECTION = { x: -0.46, y: -0.6, z: 0.65 };
const SLOPE_STEP = 0.25;
/** Feature sizes in points. */
const NOISE_SIZE = { stain: 15, grain: 1.3, lichen: 9, moss: 24 };
/** Offsets select unrelated regions of the noise that also makes the stains. */
const NOISE_OFFSET = { lichenX: 5, mossX: 9, mossY: 3 };
/** How far the stain noise moves the edge of the wet band, as a fraction of the stone's size. */
const WET_EDGE_ROUGHNESS = 0.06;
/** How far each term moves a pixel along the color ramp. */
const ROCK_WEIGHT = {
  base: 0.35,
  light: 0.54,
  stain: 0.13,
  fleck: 0.13,
  lichen: 0.1,
  wetness: -0.2,
};
const MOSS_WEIGHT = { base: 0.26, light: 0.42, grain: 0.17, stain: 0.16, thickness: 0.08 };
/** Moss grows where the sum of these terms is positive. */
const GROWTH_WEIGHT = { base: -0.66, cover: 1.2, patch: 0.4, side: 0.385, grain: 0.1 };
/** The inputs between which each mask rises from 0 to 1. */
const MASK_RANGE = {
  wetness: [0.24, 0.14],
  lichen: [0.38, 0.44],
  fleck: [0.5, 0.8],
  cushion: [-0.02, 0.04],
  fringe: [-0.25, 0],
} as const;
const FULL_THICKNESS_GROWTH = 0.2;
const FRINGE_WEIGHT = 0.25;
/** The drawn square's half side, as a multiple of the longer radius. */
const EXTENT_RATIO = 1.3;

/** Returns the cosine between the surface normal and the light. */
function computeLight(stone: Stone, x: number, y: number, height: number): number {
  const slopeX = (stone.getHeight(x + SLOPE_STEP, y) - height) / SLOPE_STEP;
  const slopeY = (stone.getHeight(x, y + SLOPE_STEP) - height) / SLOPE_STEP;
  const projection = LIGHT_DIRECTION.z - slopeX * LIGHT_DIRECTION.x - slopeY * LIGHT_DIRECTION.y;
  return projection / Math.hypot(slopeX, slopeY, 1);
}

function createStoneShading(random: Random, stone: Stone): (x: number, y: number) => number[] {
  const { center, colors = STONE_COLORS.granite, moss = 0, mossAngle = 0 } = stone;
  const size = Math.min(...stone.radius);
  const [sampleRock, sampleMoss] = [createColorRamp(colors), createColorRamp(MOSS_COLORS)];
  const [coarseNoise, fineNoise] = [createNoise(random, 5, 16), createNoise(random, 2)];
  const [mossX, mossY] = movePoint([0, 0], mossAngle, 1 / size);
  return (x, y) => {
    const height = stone.getHeight(x, y);
    const light = computeLight(stone, x, y, height);
    const stain = coarseNoise(x / NOISE_SIZE.stain, y / NOISE_SIZE.stain);
    const grain = fineNoise(x / NOISE_SIZE.grain, y / NOISE_SIZE.grain);
    const wetness = smoothstep(...MASK_RANGE.wetness, height / size + WET_EDGE_ROUGHNESS * stain);
    const lichen = smoothstep(
      ...MASK_RANGE.lichen,
      coarseNoise(x / NOISE_SIZE.lichen + NOISE_OFFSET.lichenX, y / NOISE_SIZE.lichen),
    );
    const fleck = smoothstep(...MASK_RANGE.fleck, Math.abs(grain)) * Math.sign(grain);
    const rockColor = sampleRock(
      ROCK_WEIGHT.base +
        ROCK_WEIGHT.light * light +
        ROCK_WEIGHT.stain * stain +
        ROCK_WEIGHT.fleck * fleck +
        ROCK_WEIGHT.lichen * lichen +
        ROCK_WEIGHT.wetness * wetness,
    );
    if (moss === 0) return rockColor;

    const patch = coarseNoise(
      x / NOISE_SIZE.moss + NOISE_OFFSET.mossX,
      y / NOISE_SIZE.moss + NOISE_OFFSET.mossY,
    );
    const side = (x - center[0]) * mossX + (y - center[1]) * mossY;
    const growth =
      GROWTH_WEIGHT.base +
      GROWTH_WEIGHT.cover * moss +
      GROWTH_WEIGHT.patch * patch +
      GROWTH_WEIGHT.side * side +
      GROWTH_WEIGHT.grain * grain;
    const thickness = clamp(growth / FULL_THICKNESS_GROWTH);
    const mossColor = sampleMoss(
      MOSS_WEIGHT.base +
        MOSS_WEIGHT.light * light +
        MOSS_WEIGHT.grain * grain +
        MOSS_WEIGHT.stain * stain +
        MOSS_WEIGHT.thickness * thickness,
    );
    const cushion = smoothstep(...MASK_RANGE.cushion, growth);
    const greenFringe = smoothstep(...MASK_RANGE.fringe, growth);
    const cover = lerp(cushion, greenFringe, FRINGE_WEIGHT);
    return lerpChannels(rockColor, mossColor, cover);
  };
}

/** Shades the stone pixel by pixel at the canvas's current scale. */
export function paintStone({ canvas, random }: PaintContext, stone: Stone): void {
  const { center, outline, colors = STONE_COLORS.granite } = stone;
  const [scaleX, skewX] = canvas.getTotalMatrix();
  const pixelsPerPoint = Math.hypot(scaleX, skewX);
  const extent = Math.max(...stone.radius) * EXTENT_RATIO;
  const [left, top] = [center[0] - extent, center[1] - extent];
  const pixelCount = Math.ceil(2 * extent * pixelsPerPoint);
  const computeColor = createStoneShading(random, stone);
  withClip(canvas, outline, () =>
    paintPixels(
      canvas,
      [left, top, 2 * extent, 2 * extent],
      [pixelCount, pixelCount],
      (column, row) => computeColor(left + column / pixelsPerPoint, top + row / pixelsPerPoint),
    ),
  );
  strokeLine(canvas, outline, 0.45, colors[0], { opacity: 0.35 });
}
