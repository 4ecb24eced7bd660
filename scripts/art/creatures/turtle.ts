import {
  createArc,
  createRange,
  createTaperedOutline,
  defineAnchoredSprite,
  fillCircle,
  fillShape,
  lerpPoint,
  mirrorAcrossXAxis,
  type PaintContext,
  parseCurve,
  parsePoints,
  parseSymmetricOutline,
  type Point,
  type Polyline,
  samplePolyline,
  strokeLine,
  transformPoints,
  withClip,
} from '../toolkit';
import {
  type BodyPartStyle,
  paintBodyPart,
  paintBothSides,
  paintEye,
  paintGlaze,
  paintStripe,
} from './anatomy';

const SKIN_EDGE_COLOR = '#2F4724';
const SHELL_EDGE_COLOR = '#2C3618';
const GROOVE_COLOR = '#33391A';
const SKIN: BodyPartStyle = {
  fill: '#93AE56',
  edgeColor: SKIN_EDGE_COLOR,
  edgeWidth: 2,
  edgeOpacity: 0.6,
  texture: 0.6,
  textureSize: 4,
};
const STRIPE_COLOR = '#F0E08A';
const SEAM_COLOR = '#E6CF86';
const SCUTE_COLORS = ['#DEB052', '#A3923E', '#5E6C30'];
const SHELL_OUTLINE = parseSymmetricOutline('21,0 19.6,7.6 13,15 1,18.4 -11,17.4 -20,10.6 -23.4,0');
const DOME_OUTLINE = transformPoints(SHELL_OUTLINE, { scale: [0.84, 0.8] });
const MARGINAL_COUNT = 24;
const GROWTH_RINGS = createRange(4, 0.16, 0.7);

const VERTEBRAL_SCUTES = [
  '19,5.5 12.5,3.6 12.5,-3.6 19,-5.5',
  '12.5,3.6 8.5,6.2 4,4 4,-4 8.5,-6.2 12.5,-3.6',
  '4,4 -0.5,6.6 -5,4 -5,-4 -0.5,-6.6 4,-4',
  '-5,4 -9,6 -13,3.2 -13,-3.2 -9,-6 -5,-4',
  '-13,3.2 -20.5,6 -20.5,-6 -13,-3.2',
].map(parsePoints);
const COSTAL_SCUTES = [
  '19,5.5 11.5,14 8.5,6.2 12.5,3.6',
  '8.5,6.2 11.5,14 0,16 -0.5,6.6 4,4',
  '-0.5,6.6 0,16 -11.5,15 -9,6 -5,4',
  '-9,6 -11.5,15 -20.5,6 -13,3.2',
].map(parsePoints);

function getCentroid(points: Polyline): Point {
  return points.reduce<Point>(
    ([x, y], point) => [x + point[0] / points.length, y + point[1] / points.length],
    [0, 0],
  );
}

function paintScute(context: PaintContext, corners: Polyline): void {
  const center = getCentroid(corners);
  const border = [...corners, corners[0]];
  paintBodyPart(context, corners, {
    fill: { center, radius: 6.5, colors: SCUTE_COLORS },
    edgeColor: SHELL_EDGE_COLOR,
    edgeWidth: 1.4,
    texture: 0.7,
    textureSize: 4,
  });
  for (const fraction of GROWTH_RINGS) {
    strokeLine(
      context.canvas,
      border.map((point) => lerpPoint(point, center, fraction)),
      0.2,
      GROOVE_COLOR,
      { opacity: 0.3 },
    );
  }
  strokeLine(context.canvas, border, 0.5, SEAM_COLOR, { opacity: 0.7 });
}

function paintShell(context: PaintContext): void {
  const { canvas } = context;
  paintBodyPart(context, SHELL_OUTLINE, {
    fill: '#9C9A44',
    edgeColor: SHELL_EDGE_COLOR,
    edgeWidth: 1.4,
    texture: 0.8,
    textureSize: 4,
    shadow: { color: '#14240ECC', blur: 1.8 },
  });
  for (const fraction of createRange(MARGINAL_COUNT + 1)) {
    const seam = [DOME_OUTLINE, SHELL_OUTLINE].map(
      (outline) => samplePolyline(outline, fraction).point,
    );
    const { point } = samplePolyline(SHELL_OUTLINE, fraction + 0.5 / MARGINAL_COUNT);
    fillCircle(canvas, lerpPoint(point, [0, 0], 0.08), 1, '#E8B24E', {
      opacity: 0.7,
      blur: 0.5,
      blendMode: 'SrcATop',
    });
    strokeLine(canvas, seam, 0.4, GROOVE_COLOR, { opacity: 0.6 });
  }
  fillShape(canvas, DOME_OUTLINE, '#4A5428');
  withClip(canvas, DOME_OUTLINE, () => {
    [...COSTAL_SCUTES, ...COSTAL_SCUTES.map(mirrorAcrossXAxis), ...VERTEBRAL_SCUTES].forEach(
      (scute) => paintScute(context, scute),
    );
    strokeLine(canvas, DOME_OUTLINE, 4, '#1E2C14', { opacity: 0.5, blur: 2.2 });
  });
  strokeLine(canvas, DOME_OUTLINE, 0.5, SEAM_COLOR, { opacity: 0.7 });
  paintGlaze(canvas, [2, -3], [10, 5], '#FFF8D044');
}

function paintTurtle(context: PaintContext): void {
  const { canvas } = context;
  paintBodyPart(context, createTaperedOutline(parseCurve('-20,0 -27,0.4 -33,2.6'), [5, 3, 0.2]), {
    ...SKIN,
    edgeWidth: 1,
  });
  paintBodyPart(
    context,
    parseSymmetricOutline('34.4,0 33.2,2.6 30,5.2 26,5.5 22.5,4.4 18,5.4 15,0'),
    SKIN,
  );
  paintGlaze(canvas, [29, 0], [3.6, 2], '#C4D47A99');
  paintBothSides(canvas, () => {
    paintStripe(canvas, '33,0.5 28,1.4 20,1.3', [0, 0.5, 0.6], STRIPE_COLOR, { opacity: 0.8 });
    paintStripe(canvas, '28,3.9 24.5,3.7 20,3.4', [0.5, 1.4, 0.5], '#F2B648');
    paintEye(canvas, {
      center: [30.2, 3.6],
      radius: [1.25, 1],
      rotation: -0.6,
      irisColor: STRIPE_COLOR,
    });
    fillCircle(canvas, [33.6, 0.6], 0.22, SKIN_EDGE_COLOR);
  });
  paintShell(context);
}

function paintFlipper(context: PaintContext): void {
  const { canvas } = context;
  const toes = createRange(5, -0.72, 0.72).map((angle) =>
    createArc([10, 0], angle, 9.4 - 3.6 * Math.abs(angle)),
  );
  toes.forEach((toe) =>
    fillShape(canvas, createTaperedOutline(toe, [1.6, 1.6, 1.2, 0]), '#F2E8C0'),
  );
  const outline = parseSymmetricOutline(
    '18,0 16.6,2.6 14,4.6 10.5,3.6 7,2.8 2,3.5 -0.6,2.4 -1.1,0',
  );
  paintBodyPart(context, outline, SKIN);
  withClip(canvas, outline, () => {
    toes.forEach((toe) =>
      strokeLine(canvas, toe.slice(7), 0.35, SKIN_EDGE_COLOR, { opacity: 0.4 }),
    );
    paintBothSides(canvas, () =>
      paintStripe(canvas, '0,1.4 7,1 13,1.4', [0.6, 0.6, 0], STRIPE_COLOR, { opacity: 0.7 }),
    );
  });
}

export const TURTLE = defineAnchoredSprite({
  name: 'turtle',
  width: 70,
  height: 46,
  shadow: { blur: 3 },
  paint: paintTurtle,
});
export const TURTLE_FLIPPER = defineAnchoredSprite({
  name: 'turtleFlipper',
  width: 22,
  height: 12,
  anchor: [2, 6],
  paint: paintFlipper,
});
