import {
  clamp,
  computeImage,
  createColorRamp,
  createNoise,
  createRange,
  drawImage,
  FULL_TURN,
  type HexColor,
  lerp,
  movePoint,
  type PaintContext,
  type Point,
  type Random,
  smoothstep,
  strokeLine,
  transformPoints,
  withClip,
} from '../toolkit';

/** From shade to full light. */
export const STONE_COLORS = {
  granite: ['#3E5259', '#6F7F80', '#A5ABA0', '#D3D0BD', '#F3EDD8'],
  sandstone: ['#4D4B50', '#80756E', '#B3A28D', '#D9C8AB', '#F4E8CC'],
  slate: ['#2B414C', '#4F666E', '#7C9092', '#A9B7B0', '#D8DECE'],
} as const;
const MOSS_COLORS = ['#1D4A33', '#3D7236', '#6F9E3E', '#A9C653', '#D9E27E'];

export interface StoneOptions {
  center: Point;
  radius: Point;
  rotation?: number;
  colors?: readonly HexColor[];
  /** Moss cover in [0, 1]. */
  moss?: number;
}

export interface Stone extends StoneOptions {
  outline: Point[];
  /** Height in points above the ground or the waterline; negative outside the outline. */
  getHeight(x: number, y: number): number;
}

const SIDE_COUNT = 7;
const SHOULDER_COUNT = 6;
/** Higher values give crisper edges between facets. */
const FACET_SHARPNESS = 15;
const OUTLINE_POINT_COUNT = 90;
const LIGHT_DIRECTION = [-0.46, -0.6, 0.65];

interface Facet {
  slope: Point;
  height: number;
}

function createFacets(random: Random): Facet[] {
  const createRing = (count: number, createFacet: (angle: number) => Facet): Facet[] =>
    Array.from({ length: count }, (_, index) =>
      createFacet(((index + random.jitter(0.3)) / count) * FULL_TURN),
    );
  const sides = createRing(SIDE_COUNT, (angle) => {
    const steepness = random.between(1.5, 2.6);
    return {
      slope: movePoint([0, 0], angle, steepness),
      height: steepness * random.between(0.86, 1.04),
    };
  });
  const shoulders = createRing(SHOULDER_COUNT, (angle) => {
    const steepness = random.between(0.45, 0.95);
    return {
      slope: movePoint([0, 0], angle, steepness),
      height: 0.62 + steepness * random.between(0.25, 0.55),
    };
  });
  return [
    ...sides,
    ...shoulders,
    { slope: [random.jitter(0.16), random.jitter(0.16)], height: 0.6 },
  ];
}

/** Models a stone as the smooth minimum of tilted planes, which gives worn facets. */
export function createStone(random: Random, options: StoneOptions): Stone {
  const { center, radius, rotation = 0 } = options;
  const facets = createFacets(random);
  const warp = createNoise(random, 3, 16);
  const [cosine, sine] = [Math.cos(rotation), Math.sin(rotation)];

  function getUnitHeight([x, y]: Point): number {
    let sum = 0;
    for (const { slope, height } of facets) {
      sum += Math.exp(FACET_SHARPNESS * (slope[0] * x + slope[1] * y - height));
    }
    return -Math.log(sum) / FACET_SHARPNESS + 0.04 * warp(x * 1.6, y * 1.6);
  }

  const unitOutline = createRange(OUTLINE_POINT_COUNT, 0, FULL_TURN).map((angle) => {
    let distance = 0.5;
    while (getUnitHeight(movePoint([0, 0], angle, distance)) > 0) distance += 0.004;
    return movePoint([0, 0], angle, distance);
  });
  return {
    ...options,
    outline: transformPoints(unitOutline, { position: center, rotation, scale: radius }),
    getHeight(x, y) {
      const [offsetX, offsetY] = [x - center[0], y - center[1]];
      const unitX = (offsetX * cosine + offsetY * sine) / radius[0];
      const unitY = (offsetY * cosine - offsetX * sine) / radius[1];
      return getUnitHeight([unitX, unitY]) * Math.min(...radius);
    },
  };
}

function createStoneShading(random: Random, stone: Stone): (x: number, y: number) => number[] {
  const { center, colors = STONE_COLORS.granite, moss = 0 } = stone;
  const size = Math.min(...stone.radius);
  const [sampleRock, sampleMoss] = [createColorRamp(colors), createColorRamp(MOSS_COLORS)];
  const [wash, speckle] = [createNoise(random, 5, 16), createNoise(random, 2)];
  const step = 0.25;
  return (x, y) => {
    const height = stone.getHeight(x, y);
    const slopeX = (stone.getHeight(x + step, y) - height) / step;
    const slopeY = (stone.getHeight(x, y + step) - height) / step;
    const light =
      (LIGHT_DIRECTION[2] - slopeX * LIGHT_DIRECTION[0] - slopeY * LIGHT_DIRECTION[1]) /
      Math.hypot(slopeX, slopeY, 1);
    const stain = wash(x / 15, y / 15);
    const grain = speckle(x / 1.3, y / 1.3);
    const wetness = smoothstep(0.24, 0.14, height / size + 0.06 * stain);
    const lichen = smoothstep(0.38, 0.44, wash(x / 9 + 5, y / 9));
    const fleck = smoothstep(0.5, 0.8, Math.abs(grain)) * Math.sign(grain);
    const rock = sampleRock(
      0.33 + 0.52 * light + 0.13 * stain + 0.13 * fleck + 0.1 * lichen - 0.2 * wetness,
    );
    const shoreBias = (center[0] - x + center[1] - y) / (size * 5);
    const growth =
      wash(x / 22 + 9, y / 22 + 3) * 0.7 + shoreBias + 0.16 * grain + moss * 1.2 - 0.72;
    const cover = moss === 0 ? 0 : smoothstep(-0.04, 0.06, growth);
    const mossColor = sampleMoss(0.16 + 0.42 * light + 0.26 * grain + 0.5 * clamp(growth, 0, 0.3));
    return rock.map((channel, index) => lerp(channel, mossColor[index], cover));
  };
}

export function paintStone({ canvas, random }: PaintContext, stone: Stone): void {
  const { center, outline, colors = STONE_COLORS.granite } = stone;
  const [scaleX, skewX] = canvas.getTotalMatrix();
  const pixelsPerPoint = Math.hypot(scaleX, skewX);
  const extent = Math.max(...stone.radius) * 1.3;
  const [left, top] = [center[0] - extent, center[1] - extent];
  const pixelCount = Math.ceil(2 * extent * pixelsPerPoint);
  const shade = createStoneShading(random, stone);
  const image = computeImage(pixelCount, pixelCount, (x, y) =>
    shade(left + x / pixelsPerPoint, top + y / pixelsPerPoint),
  );
  withClip(canvas, outline, () => drawImage(canvas, image, [left, top, 2 * extent, 2 * extent]));
  strokeLine(canvas, outline, 0.45, colors[0], { opacity: 0.55 });
  image.delete();
}
