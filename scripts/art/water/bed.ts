import {
  clamp,
  createColorRamp,
  createNoise,
  type ImageJob,
  lerp,
  type NoiseField,
  paintPixels,
  parseColor,
  type Random,
  readPixels,
  renderImage,
  smoothstep,
  withLayer,
} from '../toolkit';
import { paintFloor, SAND_COLOR } from './floor';

const SIZE_POINTS = 875;
const PIXELS_PER_POINT = 1.6;
const SIZE_PIXELS = SIZE_POINTS * PIXELS_PER_POINT;
/** From the shallows to the deepest water. */
const WATER_COLORS = ['#A6D2AC', '#78C2A6', '#4CAC9D', '#2D9490', '#1D7C83', '#166676'];
/** Depth beside the channel, as a fraction of the depth in it. */
const SHELF_DEPTH = 0.76;
const DEEP_BLUR_PIXELS = 4;
const BASIN = { radius: 1.25, exponent: 1.3 };
/** Distances are fractions of half the bed's side. */
const CHANNEL = { outerHalfWidth: 0.62, innerHalfWidth: 0.1, meander: 0.12, meanderFrequency: 3 };
const UNEVENNESS = { amount: 0.12, size: 190 };
const WASH_SIZES = [260, 170, 110];
/** Coverage is 1 at the rim of a wash. Depth is unchanged where it equals `neutralCoverage`. */
const WASH = {
  heightRatio: 0.8,
  edgeSoftness: 0.025,
  rimWidth: 0.16,
  innerCoverage: 0.6,
  neutralCoverage: 0.3,
  edgePigment: 0.045,
  bodyPigment: 0.03,
};
/** How much of the floor's contrast shows, and the depths between which it fades and blurs. */
const FLOOR = {
  minVisibility: 0.06,
  maxVisibility: 0.6,
  clearDepth: 0.18,
  hiddenDepth: 1.05,
  sharpDepth: 0.3,
  blurredDepth: 0.95,
};

/** Returns the depth in [0, 1] of a round basin with a winding channel. */
function createDepthField(random: Random): NoiseField {
  const noise = createNoise(random, 3);
  return (x, y) => {
    const [offsetX, offsetY] = [(x / SIZE_POINTS) * 2 - 1, (y / SIZE_POINTS) * 2 - 1];
    const unevenness = UNEVENNESS.amount * noise(x / UNEVENNESS.size, y / UNEVENNESS.size);
    const basin =
      1 - clamp((Math.hypot(offsetX, offsetY) + unevenness) / BASIN.radius) ** BASIN.exponent;
    const meander = CHANNEL.meander * Math.sin(offsetY * CHANNEL.meanderFrequency);
    const channel = smoothstep(
      CHANNEL.outerHalfWidth,
      CHANNEL.innerHalfWidth,
      Math.abs(offsetX + meander) + unevenness,
    );
    return basin * lerp(SHELF_DEPTH, 1, channel);
  };
}

/** Returns the extra pigment of overlapping washes, each with the darker rim that drying leaves. */
function createWashField(random: Random): NoiseField {
  const washes = WASH_SIZES.map((size) => ({ size, noise: createNoise(random, 5) }));
  return (x, y) =>
    washes.reduce((pigment, { size, noise }) => {
      const level = noise(x / size, y / (size * WASH.heightRatio));
      const coverage =
        smoothstep(0, WASH.edgeSoftness, level) *
        lerp(WASH.innerCoverage, 1, smoothstep(WASH.rimWidth, 0, level));
      return (
        pigment + WASH.edgePigment * (coverage - WASH.neutralCoverage) + WASH.bodyPigment * level
      );
    }, 0);
}

export const BED_IMAGE: ImageJob = {
  outputPath: 'assets/art/bed.webp',
  width: SIZE_POINTS,
  height: SIZE_POINTS,
  pixelsPerPoint: PIXELS_PER_POINT,
  grain: 0.2,
  quality: 94,
  paint({ canvas, random }) {
    const getDepth = createDepthField(random);
    const getWash = createWashField(random);
    const sampleWater = createColorRamp(WATER_COLORS);
    const sand = parseColor(SAND_COLOR);
    const floor = renderImage(SIZE_PIXELS, SIZE_PIXELS, (floorCanvas) => {
      floorCanvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
      paintFloor({ canvas: floorCanvas, random }, SIZE_POINTS, getDepth);
    });
    const blurredFloor = renderImage(SIZE_PIXELS, SIZE_PIXELS, (floorCanvas) => {
      floorCanvas.drawImage(floor, 0, 0);
      withLayer(floorCanvas, { blur: DEEP_BLUR_PIXELS }, () => floorCanvas.drawImage(floor, 0, 0));
    });
    const [sharpPixels, blurredPixels] = [floor, blurredFloor].map(readPixels);
    paintPixels(
      canvas,
      [0, 0, SIZE_POINTS, SIZE_POINTS],
      [SIZE_PIXELS, SIZE_PIXELS],
      (column, row) => {
        const [x, y] = [column / PIXELS_PER_POINT, row / PIXELS_PER_POINT];
        const depth = getDepth(x, y);
        const water = sampleWater(depth + getWash(x, y));
        const visibility = lerp(
          FLOOR.minVisibility,
          FLOOR.maxVisibility,
          smoothstep(FLOOR.hiddenDepth, FLOOR.clearDepth, depth),
        );
        const blur = smoothstep(FLOOR.sharpDepth, FLOOR.blurredDepth, depth);
        const offset = (row * SIZE_PIXELS + column) * 4;
        return water.map((level, channel) => {
          const floorLevel =
            lerp(sharpPixels[offset + channel], blurredPixels[offset + channel], blur) / 255;
          return level + (floorLevel - sand[channel]) * visibility;
        });
      },
    );
    [floor, blurredFloor].forEach((resource) => resource.delete());
  },
};
