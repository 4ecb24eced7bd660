import {
  clamp,
  computeImage,
  createColorRamp,
  createNoise,
  drawImage,
  type ImageJob,
  lerp,
  type NoiseField,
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
const WATER_COLORS = ['#9CCBA8', '#6DB89F', '#45A195', '#2A8887', '#1B7079', '#155D6C'];
const DEEP_BLUR_PIXELS = 5;
const WASH_SIZES = [260, 170, 110];

/** Returns depth in [0, 1]: a basin that is taller than wide, with an uneven shelf. */
function createDepthField(random: Random): NoiseField {
  const shelf = createNoise(random, 3);
  return (x, y) => {
    const [offsetX, offsetY] = [(x / SIZE_POINTS) * 2 - 1, (y / SIZE_POINTS) * 2 - 1];
    const distance = Math.hypot(offsetX * 1.08, offsetY) + 0.13 * shelf(x / 210, y / 210);
    return 1 - clamp(distance / 1.22) ** 1.25;
  };
}

/** Returns the extra pigment of overlapping washes, each with the darker rim that drying leaves. */
function createWashField(random: Random): NoiseField {
  const washes = WASH_SIZES.map((size) => ({ size, noise: createNoise(random, 5) }));
  return (x, y) =>
    washes.reduce((pigment, { size, noise }) => {
      const level = noise(x / size, y / (size * 0.8));
      const rim = smoothstep(0, 0.025, level) * (0.6 + 0.4 * smoothstep(0.16, 0, level));
      return pigment + 0.036 * (rim - 0.3) + 0.03 * level;
    }, 0);
}

export const BED_IMAGE: ImageJob = {
  outputPath: 'assets/art/bed.webp',
  width: SIZE_POINTS,
  height: SIZE_POINTS,
  pixelsPerPoint: PIXELS_PER_POINT,
  grain: 0.16,
  quality: 90,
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
    const image = computeImage(SIZE_PIXELS, SIZE_PIXELS, (column, row) => {
      const [x, y] = [column / PIXELS_PER_POINT, row / PIXELS_PER_POINT];
      const depth = getDepth(x, y);
      const water = sampleWater(depth + getWash(x, y));
      const visibility = 0.03 + 0.62 * smoothstep(0.98, 0.05, depth) ** 1.3;
      const blur = smoothstep(0.2, 0.85, depth);
      const offset = (row * SIZE_PIXELS + column) * 4;
      return water.map((level, channel) => {
        const floorLevel =
          lerp(sharpPixels[offset + channel], blurredPixels[offset + channel], blur) / 255;
        return level + (floorLevel - sand[channel]) * visibility;
      });
    });
    drawImage(canvas, image, [0, 0, SIZE_POINTS, SIZE_POINTS]);
    [floor, blurredFloor, image].forEach((resource) => resource.delete());
  },
};
