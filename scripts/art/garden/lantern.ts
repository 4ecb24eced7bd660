import { LANTERN_FLAME_Y, LANTERN_X } from '@/features/scene/worklets/garden/gardenLayout';

import {
  createSpline,
  createSymmetricOutline,
  createTaperedOutline,
  fillShape,
  fillWatercolor,
  type HexColor,
  mirrorAcrossYAxis,
  type PaintContext,
  parseCurve,
  parsePoints,
  type Point,
  type Polyline,
  strokeLine,
  withClip,
  withTransform,
} from '../toolkit';
import { paintMossClump, paintSpeckles } from './rocks';

const GRANITE = ['#E9E4D4', '#C3C0B2', '#858B88'];
const SHADED_GRANITE = ['#A5A79C', '#858A84', '#5C6666'];
const EDGE_COLOR = '#465050';
const PAPER_COLORS = ['#FFF6D2', '#F4CD82'];

/** Right halves, from top to bottom, relative to the flame. */
const FINIAL: Point[] = [
  [0, -31.5],
  [1.2, -29.4],
  [3.5, -26.6],
  [2.4, -23.6],
  [4.4, -22.2],
  [4.4, -20],
];
const ROOF: Point[] = [
  [4, -21.5],
  [10, -18.2],
  [18, -14],
  [25, -12.4],
  [29, -13.4],
];
const EAVE: Point[] = [
  [29, -13.4],
  [28, -10.2],
  [20, -8.6],
  [10, -8.2],
];
const FIREBOX: Point[] = [
  [11, -9],
  [11.6, 8],
];
const PLATFORM: Point[] = [
  [16, 7.5],
  [16.5, 11],
  [12.5, 15],
];
const LEG: Point[] = [
  [8, 14],
  [14.5, 19],
  [18, 27],
  [19, 35],
];
const WINDOW: Point[] = [
  [4.6, -5],
  [4.6, 5],
];
const SIDE_WINDOW: Point[] = [
  [7.6, -5],
  [10, -4.5],
  [10.2, 4.5],
  [7.6, 5],
];

const WINDOW_BARS = ['0,-5 0,5', '-4.6,0 4.6,0'].map(parsePoints);
const EAVE_SHADOW = parsePoints('-12,-8 12,-8');
const ROOF_LOWER_EDGE = parseCurve('29,-13.4 22,-11 10,-10.6');
const ROOF_HIP = parseCurve('2,-21 6,-15.5 12,-10.8');
const REAR_LEG = parseCurve('1,14 1.5,22 2,31');
const LEG_WIDTHS = [7, 5.2, 4, 5];

function paintGranite(context: PaintContext, outline: Polyline, colors: HexColor[]): void {
  const halfWidth = Math.max(...outline.map(([x]) => Math.abs(x)));
  fillWatercolor(context, outline, {
    fill: { from: [-halfWidth, 0], to: [halfWidth, 0], colors },
    edgeColor: EDGE_COLOR,
    edgeWidth: 1,
    textureSize: 7,
    texture: 0.7,
  });
  withClip(context.canvas, outline, () => paintSpeckles(context, [0, 0], 34));
}

function paintFirebox(context: PaintContext): void {
  const { canvas } = context;
  const outline = createSymmetricOutline(FIREBOX);
  paintGranite(context, outline, GRANITE);
  for (const pane of [
    createSymmetricOutline(WINDOW),
    SIDE_WINDOW,
    mirrorAcrossYAxis(SIDE_WINDOW),
  ]) {
    fillShape(canvas, pane, { center: [0, 1], radius: 10, colors: PAPER_COLORS });
    strokeLine(canvas, [...pane, pane[0]], 0.6, EDGE_COLOR, { opacity: 0.8 });
  }
  WINDOW_BARS.forEach((bar) => strokeLine(canvas, bar, 0.5, EDGE_COLOR, { opacity: 0.7 }));
  withClip(canvas, outline, () =>
    strokeLine(canvas, EAVE_SHADOW, 4, EDGE_COLOR, { blur: 1.2, opacity: 0.6 }),
  );
}

function paintRoof(context: PaintContext): void {
  paintGranite(context, createSymmetricOutline(createSpline(EAVE)), SHADED_GRANITE);
  const outline = createSymmetricOutline([...createSpline(ROOF), ...ROOF_LOWER_EDGE]);
  paintGranite(context, outline, GRANITE);
  for (const line of [ROOF_HIP, mirrorAcrossYAxis(ROOF_HIP)]) {
    strokeLine(context.canvas, line, 0.5, EDGE_COLOR, { opacity: 0.4 });
  }
  withClip(context.canvas, outline, () => paintMossClump(context, [-9, -18], [11, 4]));
}

/** A snow-viewing lantern: a broad roof over a firebox, on arched legs. */
export function paintLantern(context: PaintContext): void {
  withTransform(context.canvas, { position: [LANTERN_X, LANTERN_FLAME_Y] }, () => {
    paintGranite(context, createTaperedOutline(REAR_LEG, LEG_WIDTHS), SHADED_GRANITE);
    for (const leg of [LEG, mirrorAcrossYAxis(LEG)]) {
      paintGranite(context, createTaperedOutline(createSpline(leg), LEG_WIDTHS), GRANITE);
    }
    paintFirebox(context);
    paintGranite(context, createSymmetricOutline(PLATFORM), GRANITE);
    paintGranite(context, createSymmetricOutline(createSpline(FINIAL)), GRANITE);
    paintRoof(context);
  });
}
