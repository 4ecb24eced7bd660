import {
  createArc,
  createClosedSpline,
  createRange,
  createSpline,
  fillCircle,
  fillShape,
  fillWatercolor,
  type HexColor,
  lerp,
  mixColors,
  movePoint,
  type PaintContext,
  type Point,
  sampleColors,
  samplePolyline,
  sampleProfile,
  type SpriteDefinition,
  strokeLine,
  transformPoints,
} from '../toolkit';
import { type Bark, paintBranches } from './branch';
import { paintBlade, paintShadow } from './foliage';

/** The vines extend above the anchor, so that swaying shows no cut end. */
const TOP_OVERRUN = 20;
const DOWNWARD = Math.PI / 2;
const VINE_BARK: Bark = { color: '#6E5A48', shadeColor: '#352A26', lightColor: '#C0AC8E' };
/** Florets open from the top of a raceme, so the pale ones are there and the buds at its tip. */
const FLORET_COLORS = ['#F5EEFE', '#DDCCF8', '#BDA4EE', '#9676DA'];
const FLORET_SHADE = '#3B2580';
const RACEME_HALF_WIDTHS = [4, 9.5, 9, 7.5, 4.8, 0.8];
const FLORETS_PER_POINT = 0.56;
/** Successive florets' offsets from the stalk, as fractions of the raceme's half width. */
const FLORET_OFFSETS = [-1, 0.35, 1, -0.35];
const BANNER_OUTLINE = createClosedSpline([
  [0.5, 0],
  [0.3, 0.75],
  [-0.3, 1],
  [-0.85, 0.55],
  [-0.8, 0],
  [-0.85, -0.55],
  [-0.3, -1],
  [0.3, -0.75],
]);
const KEEL_OUTLINE = createClosedSpline([
  [0, 0],
  [0.5, 0.42],
  [1.1, 0.3],
  [1.35, 0],
  [1.1, -0.3],
  [0.5, -0.42],
]);
const LEAFLET_PAIR_COUNT = 5;

const VINES: Point[][] = [
  [
    [140, -20],
    [132, -6],
    [116, 6],
    [90, 8],
    [66, 20],
    [42, 18],
    [22, 28],
  ],
  [
    [52, -20],
    [62, -6],
    [80, 4],
    [102, 16],
    [126, 12],
    [148, 18],
    [168, 12],
  ],
];
/** From the back to the front. */
const RACEMES: { top: Point; length: number; shade: number }[] = [
  { top: [47, 18], length: 50, shade: 0.22 },
  { top: [92, 10], length: 72, shade: 0.22 },
  { top: [141, 14], length: 92, shade: 0.22 },
  { top: [28, 26], length: 62, shade: 0 },
  { top: [68, 22], length: 96, shade: 0 },
  { top: [115, 16], length: 126, shade: 0 },
  { top: [163, 14], length: 64, shade: 0 },
];

function paintFloret(
  context: PaintContext,
  position: Point,
  rotation: number,
  size: number,
  color: HexColor,
): void {
  const { canvas } = context;
  const transform = { position, rotation, scale: size };
  const banner = transformPoints(BANNER_OUTLINE, transform);
  const keelColor = mixColors(color, '#6444BE', 0.66);
  paintShadow(canvas, banner, {
    elevation: 1.2,
    color: FLORET_SHADE,
    opacity: 0.3,
    isInternal: true,
  });
  fillWatercolor(context, banner, {
    fill: { center: position, radius: size, colors: [mixColors(color, '#FFFFFF', 0.55), color] },
    edgeColor: keelColor,
    edgeWidth: 0,
    outlineWidth: 0.2,
    texture: 0.2,
  });
  fillShape(canvas, transformPoints(KEEL_OUTLINE, transform), {
    center: position,
    radius: size * 1.3,
    colors: [color, keelColor],
  });
  fillCircle(canvas, movePoint(position, rotation, -size * 0.15), size * 0.17, '#F3E27A', {
    opacity: 0.85,
  });
}

function paintRaceme(
  context: PaintContext,
  { top, length, shade }: (typeof RACEMES)[number],
): void {
  const { canvas, random } = context;
  const stalk = createArc(top, DOWNWARD + random.jitter(0.06), length, random.between(0, 0.3));
  strokeLine(canvas, stalk, 0.6, '#7C8F58');
  createRange(Math.round(length * FLORETS_PER_POINT), 1, 0.05).forEach((fraction, index) => {
    const side = FLORET_OFFSETS[index % FLORET_OFFSETS.length] * random.between(0.6, 1.1);
    const { point } = samplePolyline(stalk, fraction);
    const position: Point = [
      point[0] + side * sampleProfile(RACEME_HALF_WIDTHS, fraction),
      point[1] + random.jitter(1.5),
    ];
    const color = mixColors(
      sampleColors(FLORET_COLORS, fraction + random.jitter(0.2)),
      '#6247B0',
      shade,
    );
    paintFloret(
      context,
      position,
      DOWNWARD - side * 0.7 + random.jitter(0.3),
      lerp(5, 1.9, fraction ** 1.8) * random.between(0.85, 1.1),
      color,
    );
  });
}

function paintCompoundLeaf(
  context: PaintContext,
  base: Point,
  angle: number,
  lightness: number,
): void {
  const { canvas, random } = context;
  const stalk = createArc(base, angle, random.between(22, 30), Math.cos(angle) * 0.7);
  const color = sampleColors(['#2F7548', '#6BA854', '#B2CF68'], lightness + random.jitter(0.15));
  strokeLine(canvas, stalk, 0.5, '#6F8F48');
  const leaflets = createRange(LEAFLET_PAIR_COUNT, 0.2, 0.95).flatMap((fraction) =>
    [-1, 1].map((side) => ({ fraction, side })),
  );
  for (const { fraction, side } of [...leaflets, { fraction: 1, side: 0 }]) {
    const node = samplePolyline(stalk, fraction);
    paintBlade(context, {
      spine: createArc(node.point, node.angle + side * 1.05, random.between(8.5, 11), -side * 0.4),
      widths: [0.4, 3.3, 3.7, 2.2, 0],
      colors: [color, mixColors(color, '#E6EC9C', 0.35)],
      shadow: { elevation: 1.3, opacity: 0.3, isInternal: true },
    });
  }
}

export const WISTERIA: SpriteDefinition = {
  name: 'wisteria',
  width: 190,
  height: 150 + TOP_OVERRUN,
  anchor: [95, TOP_OVERRUN],
  shadow: { blur: 4 },
  paint(context) {
    const { random } = context;
    context.canvas.translate(0, TOP_OVERRUN);
    const vines = VINES.map((points) => ({ spine: createSpline(points), baseWidth: 5 }));
    function paintLeaves(fractions: number[], lightness: number): void {
      for (const { spine } of vines) {
        fractions.forEach((fraction, index) => {
          const { point, angle } = samplePolyline(spine, fraction);
          const droop = Math.sign(Math.cos(angle)) * (index % 2 === 0 ? 0.6 : -0.45);
          paintCompoundLeaf(context, point, angle + droop + random.jitter(0.35), lightness);
        });
      }
    }
    paintLeaves([0.2, 0.25, 0.37, 0.46, 0.58, 0.65, 0.75, 0.8, 0.86], 0.2);
    RACEMES.forEach((raceme) => paintRaceme(context, raceme));
    paintBranches(context, vines, VINE_BARK);
    paintLeaves([0.27, 0.5, 0.7], 0.75);
  },
};
