import {
  createEllipse,
  createLimbOutline,
  createRange,
  createSpline,
  createTaperedOutline,
  defineAnchoredSprite,
  fillShape,
  type HexColor,
  lerpPoint,
  type PaintContext,
  parseCurve,
  type Point,
  samplePolyline,
  type SpriteDefinition,
  strokeLine,
  withClip,
} from '../toolkit';
import { paintBodyPart, paintBothSides, paintGlaze } from './anatomy';

interface DragonflyColors {
  light: HexColor;
  body: HexColor;
  dark: HexColor;
}

const BODY_FRAME = { width: 42, height: 8, anchor: [32, 4] as Point };
const ABDOMEN = {
  line: parseCurve('-2,0 -15,0 -28.5,0'),
  widths: [3.4, 2.5, 2, 1.8, 2.1, 1.4],
  segmentCount: 9,
};
/** The two edges of each wing, from root to tip. */
const WINGS = [
  {
    leading: '-0.8,1 -0.9,8 -2,16 -4.2,21.4 -6,22.2',
    trailing: '-2.6,1 -7,5 -8.6,12 -8,19.5 -6,22.2',
  },
  { leading: '2,1 4.2,8 6,16 6.2,22 4.6,23.4', trailing: '0.4,1 -0.2,7 0.4,14 2.2,21 4.6,23.4' },
];
const VEIN = { color: '#3C5866', width: 0.12, opacity: 0.5, longitudinalCount: 5, crossCount: 17 };
const MEMBRANE_COLORS = ['#FFE2A8D9', '#F2FBFFB3', '#DCD8FFA6', '#D8FFF4BF'];

function paintBody(context: PaintContext, { light, body, dark }: DragonflyColors): void {
  const { canvas } = context;
  const style = {
    fill: body,
    edgeColor: dark,
    edgeWidth: 0.8,
    edgeOpacity: 0.6,
    outlineWidth: 0.18,
  };
  const abdomen = createLimbOutline(ABDOMEN.line, ABDOMEN.widths);
  paintBothSides(canvas, () => {
    strokeLine(canvas, parseCurve('-28.5,0.4 -30,0.8 -31.4,0.5'), 0.4, dark);
    strokeLine(canvas, parseCurve('2.5,1.5 4.4,3.1 7.6,3.2'), 0.3, dark);
  });
  paintBodyPart(context, abdomen, style);
  withClip(canvas, abdomen, () => {
    strokeLine(canvas, ABDOMEN.line, 0.6, light, { blur: 0.25 });
    for (const x of createRange(ABDOMEN.segmentCount, -5.5, -28)) {
      fillShape(canvas, createEllipse([x, 0], [0.4, 2]), dark, { opacity: 0.8 });
    }
  });
  paintBodyPart(context, createEllipse([0.4, 0], [4.2, 2.6]), style);
  paintBothSides(canvas, () =>
    strokeLine(canvas, parseCurve('3.2,0.8 0.5,1.2 -2.4,0.8'), 0.55, light),
  );
  paintBodyPart(context, createEllipse([7, 0], [1.4, 1.4]), { ...style, fill: light });
  paintBothSides(canvas, () => {
    paintBodyPart(context, createEllipse([5.9, 1.35], [1.7, 1.6]), { ...style, edgeWidth: 1.3 });
    paintGlaze(canvas, [6.3, 1.2], [0.55, 0.5], '#FFFFFF');
  });
}

function paintWing({ canvas, random }: PaintContext, wing: (typeof WINGS)[number]): void {
  const [leading, trailing] = [wing.leading, wing.trailing].map(parseCurve);
  const outline = [...leading, ...[...trailing].reverse()];
  const getWingPoint = (lengthFraction: number, widthFraction: number): Point =>
    lerpPoint(
      samplePolyline(leading, lengthFraction).point,
      samplePolyline(trailing, lengthFraction).point,
      widthFraction,
    );
  fillShape(canvas, outline, {
    from: leading[0],
    to: leading[leading.length - 1],
    colors: MEMBRANE_COLORS,
  });
  const veinFractions = createRange(VEIN.longitudinalCount);
  veinFractions.forEach((widthFraction, index) => {
    strokeLine(
      canvas,
      createSpline(
        createRange(9).map((lengthFraction) => getWingPoint(lengthFraction, widthFraction)),
      ),
      VEIN.width,
      VEIN.color,
      VEIN,
    );
    if (index === 0) return;
    for (const position of createRange(VEIN.crossCount, 0.08, 0.8)) {
      const lengthFraction = position + random.jitter(0.02);
      strokeLine(
        canvas,
        [
          getWingPoint(lengthFraction, veinFractions[index - 1]),
          getWingPoint(lengthFraction, widthFraction),
        ],
        VEIN.width,
        VEIN.color,
        { opacity: VEIN.opacity / 2 },
      );
    }
  });
  strokeLine(canvas, outline, 0.25, '#FFFFFF', { opacity: 0.6 });
  fillShape(canvas, createTaperedOutline(leading, [0.45, 0.3, 0.1]), VEIN.color, { opacity: 0.8 });
  strokeLine(canvas, [getWingPoint(0.58, 0.1), getWingPoint(0.67, 0.11)], 0.8, '#6A3A24');
}

function defineDragonfly(name: string, colors: DragonflyColors): SpriteDefinition {
  return defineAnchoredSprite({
    name,
    ...BODY_FRAME,
    paint: (context) => paintBody(context, colors),
  });
}

export const DRAGONFLY_BLUE: SpriteDefinition = {
  ...defineDragonfly('dragonflyBlue', { light: '#B8F0FF', body: '#3AA4F4', dark: '#14306E' }),
  shadow: { blur: 1.5 },
};
export const DRAGONFLY_RED = defineDragonfly('dragonflyRed', {
  light: '#FFB27A',
  body: '#F2482A',
  dark: '#7A1616',
});
export const DRAGONFLY_WINGS = defineAnchoredSprite({
  name: 'dragonflyWings',
  width: 22,
  height: 48,
  grain: 0,
  paint: (context) =>
    paintBothSides(context.canvas, () => WINGS.forEach((wing) => paintWing(context, wing))),
});
