import type { Canvas } from 'canvaskit-wasm';

import {
  createNoise,
  createRandom,
  createRange,
  createSpline,
  createTaperedOutline,
  defineAnchoredSprite,
  fillCircle,
  fillShape,
  getCanvasKit,
  lerp,
  movePoint,
  type PaintContext,
  paintPixels,
  parseTuples,
  renderImage,
  smoothstep,
  withTransform,
} from '../toolkit';

export const MOON_RADIUS = 37;
const FRAME_SIZE = 90;
const PIXELS_PER_POINT = 4;
/** The near side's maria as `x,y,radius`. */
const MARIA = parseTuples(
  '-12,-16,9 -25,-3,9 -20,7,6 -9,16,6 -20,18,4 -3,-5,4 7,-15,7 14,-4,7.5 27,-11,4 24,7,5 14,11,3.5 -3,-29,3',
);
const MARE = { color: [0.66, 0.69, 0.76], opacity: 0.5, warp: 4.5, featureSize: 11, mottleSize: 5 };
/** Coverage rises from 0 to 1 between these signed distances from the edge of a mare. */
const MARE_EDGE_DISTANCES = [2.5, -1] as const;
const MARE_DENSITY = { mean: 0.85, variation: 0.3 };
const HIGHLAND_DENSITY = { mean: 0.1, variation: 0.14 };
const CRATER_COUNT = 30;
const DISPLACEMENT = { topAmplitude: 0.1, bottomAmplitude: 3, frequency: 0.62 };
const RIPPLE_AMPLITUDE = 0.8;
/** Ripple lines as `fromX,toX,y,width`. */
const RIPPLE_LINES = parseTuples(
  '12,52,-8,1.1 -54,-4,4,1.5 -8,54,13.5,1.9 -52,16,21.5,2.2 -16,46,28,2.2 -40,22,33.2,1.9',
);

function paintMaria(canvas: Canvas): void {
  const noise = createNoise(createRandom('maria'));
  const diameter = 2 * MOON_RADIUS;
  const size = diameter * PIXELS_PER_POINT;
  paintPixels(
    canvas,
    [-MOON_RADIUS, -MOON_RADIUS, diameter, diameter],
    [size, size],
    (column, row) => {
      const [x, y] = [column, row].map((pixel) => pixel / PIXELS_PER_POINT - MOON_RADIUS);
      const distance = Math.min(
        ...MARIA.map(([centerX, centerY, radius]) => Math.hypot(x - centerX, y - centerY) - radius),
      );
      const coverage = smoothstep(
        ...MARE_EDGE_DISTANCES,
        distance + MARE.warp * noise(x / MARE.featureSize, y / MARE.featureSize),
      );
      const mottle = noise(y / MARE.mottleSize, x / MARE.mottleSize);
      const insideLimb = smoothstep(MOON_RADIUS, MOON_RADIUS - 2, Math.hypot(x, y));
      const density = lerp(
        HIGHLAND_DENSITY.mean + HIGHLAND_DENSITY.variation * mottle,
        MARE_DENSITY.mean + MARE_DENSITY.variation * mottle,
        coverage,
      );
      return [...MARE.color, MARE.opacity * insideLimb * density];
    },
  );
}

/** Paints the full moon around the origin. */
export function paintMoonDisk(canvas: Canvas): void {
  const random = createRandom('craters');
  fillCircle(canvas, [0, 0], MOON_RADIUS, {
    center: [0, 0],
    radius: MOON_RADIUS,
    colors: ['#FFFDF2', '#FFFAE8', '#FBF2D6'],
  });
  paintMaria(canvas);
  for (let index = 0; index < CRATER_COUNT; index++) {
    const radius = random.between(0.5, 1.6);
    const center = movePoint([0, 0], random.jitter(Math.PI), random.between(6, MOON_RADIUS - 3));
    fillCircle(canvas, center, radius, '#A8AAB4', { opacity: 0.22, blur: 0.3 });
    fillCircle(canvas, movePoint(center, Math.PI / 4, radius / 2), radius * 0.7, '#FFFFFF', {
      opacity: 0.6,
      blur: 0.3,
    });
  }
}

/** Shifts each row of the disk sideways, more toward the bottom, then cuts ripple lines into it. */
function paintReflection({ canvas }: PaintContext): void {
  const { FilterMode, MipmapMode, XYWHRect } = getCanvasKit();
  const size = FRAME_SIZE * PIXELS_PER_POINT;
  const disk = renderImage(size, size, (diskCanvas) =>
    withTransform(diskCanvas, { position: [size / 2, size / 2], scale: PIXELS_PER_POINT }, () =>
      paintMoonDisk(diskCanvas),
    ),
  );
  createRange(size).forEach((fraction, row) => {
    const y = row / PIXELS_PER_POINT - FRAME_SIZE / 2;
    const shift =
      lerp(DISPLACEMENT.topAmplitude, DISPLACEMENT.bottomAmplitude, fraction ** 3) *
      Math.sin(y * DISPLACEMENT.frequency * (1 + fraction / 3));
    const target = XYWHRect(shift - FRAME_SIZE / 2, y, FRAME_SIZE, 1 / PIXELS_PER_POINT);
    canvas.drawImageRectOptions(
      disk,
      XYWHRect(0, row, size, 1),
      target,
      FilterMode.Linear,
      MipmapMode.None,
      null,
    );
  });
  disk.delete();
  for (const [fromX, toX, y, width] of RIPPLE_LINES) {
    const line = createSpline(
      createRange(4, fromX, toX).map((x, index) => [x, y + (index % 2) * RIPPLE_AMPLITUDE]),
    );
    fillShape(canvas, createTaperedOutline(line, [0, width, width, 0]), '#000000', {
      blendMode: 'DstOut',
      opacity: 0.8,
      blur: 0.25,
    });
  }
}

export const MOON = defineAnchoredSprite({
  name: 'moon',
  width: FRAME_SIZE,
  height: FRAME_SIZE,
  paint: paintReflection,
});
