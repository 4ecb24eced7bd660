import {
  createBlob,
  createRange,
  fillShape,
  FULL_TURN,
  type HexColor,
  movePoint,
  type PaintContext,
  type Point,
  sampleColors,
  transformPoints,
} from '../toolkit';

/** A rounded mass of leaves. `colors` run from shade to sunlight. */
interface Clump {
  center: Point;
  radius: Point;
  colors: readonly HexColor[];
  leafSize: number;
  /** Leaves per leaf-sized area. A clump with a density has no opaque core. */
  density?: number;
}

const LEAF_OUTLINE: Point[] = [
  [-1, 0],
  [-0.5, -0.52],
  [0.3, -0.55],
  [1.1, 0],
  [0.3, 0.55],
  [-0.5, 0.52],
];
const DEFAULT_DENSITY = 2.6;
const SUNLIGHT = { center: 0.5, slopeX: -0.16, slopeY: -0.42 };
const LIGHT_JITTER = 0.15;

/** Returns 0 in shade to 1 in sunlight for a point of the unit disc, lit from the upper left. */
export function getSunlight([x, y]: Point): number {
  return SUNLIGHT.center + SUNLIGHT.slopeX * x + SUNLIGHT.slopeY * y;
}

export function paintClump({ canvas, random }: PaintContext, clump: Clump): void {
  const { center, radius, colors, leafSize, density = DEFAULT_DENSITY } = clump;
  if (clump.density === undefined) {
    const core = createBlob(random, { center, radius: [radius[0] * 0.88, radius[1] * 0.88] });
    fillShape(canvas, core, sampleColors(colors, 0.2));
  }
  const leafCount = Math.round((density * radius[0] * radius[1]) / leafSize ** 2);
  const leaves = createRange(leafCount).map(() => {
    const offset = movePoint([0, 0], random.between(0, FULL_TURN), Math.sqrt(random.between(0, 1)));
    return { offset, sunlight: getSunlight(offset) + random.jitter(LIGHT_JITTER) };
  });
  for (const { offset, sunlight } of leaves.sort((a, b) => a.sunlight - b.sunlight)) {
    const [position] = transformPoints([offset], { position: center, scale: radius });
    const rotation = offset[0] * 0.7 + random.jitter(0.9);
    const scale = leafSize * random.between(0.7, 1.3);
    const outline = transformPoints(LEAF_OUTLINE, { position, rotation, scale });
    fillShape(canvas, outline, sampleColors(colors, sunlight), { opacity: 0.9 });
  }
}

/** A dome of overlapping clumps that stands on `base`. */
export interface Mound {
  base: Point;
  width: number;
  height: number;
  colors: readonly HexColor[];
  leafSize: number;
  blossomColors?: readonly HexColor[];
}

/** The elevation of each row of clumps, as a fraction of the mound's height. */
const MOUND_ROWS = [0.8, 0.6, 0.4, 0.2];
const CLUMP_HEIGHT_RATIO = 0.23;
const CLUMP_ASPECT_RATIO = 1.45;
const CLUMPS_PER_DIAMETER = 1.7;
const SHOULDER_DROOP = 0.5;
const CORE_RADIUS_RATIO = 0.42;
const TONE_SPREAD = 0.34;

/** Narrows `colors` to the part that a clump at the given exposure shows. */
function selectTones(colors: readonly HexColor[], sunlight: number): HexColor[] {
  return [-TONE_SPREAD, 0, TONE_SPREAD].map((offset) => sampleColors(colors, sunlight + offset));
}

export function paintMound(context: PaintContext, mound: Mound): void {
  const { canvas, random } = context;
  const { base, width, height, colors, leafSize, blossomColors } = mound;
  const radiusY = height * CLUMP_HEIGHT_RATIO;
  const radiusX = radiusY * CLUMP_ASPECT_RATIO;
  const core = createBlob(random, {
    center: [base[0], base[1] - height * CORE_RADIUS_RATIO],
    radius: [width * CORE_RADIUS_RATIO, height * CORE_RADIUS_RATIO],
    irregularity: 0.04,
  });
  fillShape(canvas, core, colors[0]);

  for (const elevation of MOUND_ROWS) {
    const maxOffsetX = Math.max(0, (width / 2) * Math.sqrt(1 - elevation ** 2) - radiusX * 0.8);
    const clumpCount = Math.ceil((CLUMPS_PER_DIAMETER * maxOffsetX) / radiusX) + 1;
    for (const offsetX of createRange(clumpCount, maxOffsetX, -maxOffsetX)) {
      const side = (2 * offsetX) / width;
      const droop = SHOULDER_DROOP * side ** 2 * elevation;
      const center: Point = [
        base[0] + offsetX + random.jitter(radiusX * 0.25),
        base[1] - height * elevation * (1 - droop) + random.jitter(radiusY * 0.3),
      ];
      const size = random.between(0.85, 1.15);
      const radius: Point = [radiusX * size, radiusY * size];
      const sunlight = getSunlight([side, 0.9 - 2 * elevation]);
      paintClump(context, { center, radius, leafSize, colors: selectTones(colors, sunlight) });
      if (!blossomColors) continue;
      paintClump(context, {
        center: [center[0], center[1] - radiusY * 0.25],
        radius: [radius[0], radius[1] * 0.8],
        leafSize: leafSize * 1.05,
        colors: selectTones(blossomColors, sunlight),
        density: sunlight * random.between(2.2, 5),
      });
    }
  }
}
