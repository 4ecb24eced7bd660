import {
  createEllipse,
  createTaperedOutline,
  defineAnchoredSprite,
  type Fill,
  fillShape,
  type HexColor,
  mirrorAcrossXAxis,
  type PaintContext,
  paintSprite,
  parseCurve,
  parseOutline,
  parseSymmetricOutline,
  type Point,
  replaceAlpha,
  type SpriteDefinition,
  strokeLine,
  type Transform,
  withClip,
  withTransform,
} from '../toolkit';
import { type BodyPartStyle, paintBodyPart, paintBothSides, paintEye, paintGlaze } from './anatomy';
import { type FeatherRow, paintFeatherRow, type Plumage, POINTED_FEATHER } from './feathers';

export const DUCK_BODY_FRAME = { width: 72, height: 44, shadow: { blur: 3 } };
export const DUCK_HEAD_FRAME = { width: 44, height: 22, anchor: [8, 11] as Point };
const NECK_POSITION: Point = [16, 0];

export const DUCK_BODY_OUTLINE = parseSymmetricOutline(
  '25,0 23.2,7 16.5,13.2 5,16.4 -8,15.2 -18,10.4 -25,5.4 -29,0',
);
export const TAIL_FEATHERS: FeatherRow = {
  roots: '-20,4.6 -23,0',
  count: 4,
  degrees: [161, 180],
  lengths: [10, 11.6],
  width: 4.4,
  profile: POINTED_FEATHER,
};
export const PRIMARY_FEATHERS: FeatherRow = {
  roots: '-4,12.4 -8,7.5',
  count: 4,
  degrees: [182, 181],
  lengths: [14, 20],
  width: 4.2,
  bend: 0.42,
  profile: POINTED_FEATHER,
};

const SHADE_COLOR = '#C4A98C';
const WHITE_PLUMAGE: Plumage = {
  colors: ['#FCF3E0', '#FFFDF6', '#FFFFFF'],
  edgeColor: '#C9B08E',
  shadowColor: '#B8987059',
};
const WHITE_DOWN: BodyPartStyle = {
  fill: '#FFFBF0',
  edgeColor: SHADE_COLOR,
  edgeWidth: 3.4,
  edgeOpacity: 0.55,
  texture: 0.2,
};
const SECONDARY_FEATHERS: FeatherRow = {
  roots: '4,12.6 2.5,8.6 1,4.4',
  count: 4,
  degrees: [174, 176],
  lengths: [13, 18],
  width: 5,
  bend: 0.34,
  profile: POINTED_FEATHER,
};
const WING_OUTLINE = parseOutline('14,8 10,13 1,14.8 -10,12.6 -20,5.6 -10,3.4 0,2.4 10,3.6');
const COVERT_FEATHERS: FeatherRow = {
  roots: '10,11.4 9.5,8 8,4.4',
  count: 3,
  degrees: [166, 177],
  lengths: [11, 13],
  width: 5.4,
  bend: 0.28,
};
const BACK_MARKS = ['-2,-1.6 -4,0 -2,1.6', '4,-1.6 2.2,0 4,1.6', '-8,-1.6 -10,0 -8,1.6'].map(
  parseCurve,
);

function paintWing(context: PaintContext): void {
  fillShape(context.canvas, WING_OUTLINE, '#A888689E', { blur: 1.3, blendMode: 'SrcATop' });
  fillShape(context.canvas, WING_OUTLINE, '#FFFBF0');
  [PRIMARY_FEATHERS, SECONDARY_FEATHERS, COVERT_FEATHERS].forEach((row) =>
    paintFeatherRow(context, row, WHITE_PLUMAGE),
  );
  paintGlaze(context.canvas, [10, 7.5], [6.5, 4.6], '#FFFEF8');
}

function paintDuckBody(context: PaintContext): void {
  const { canvas } = context;
  paintBodyPart(context, DUCK_BODY_OUTLINE, WHITE_DOWN);
  paintBothSides(canvas, () => paintFeatherRow(context, TAIL_FEATHERS, WHITE_PLUMAGE));
  paintGlaze(canvas, [-20, 0], [6, 5], '#FBF2E0');
  BACK_MARKS.forEach((mark) =>
    fillShape(canvas, createTaperedOutline(mark, [0, 0.5, 0]), SHADE_COLOR),
  );
  paintBothSides(canvas, () => paintWing(context));
  paintGlaze(canvas, [13, 0], [6, 9], '#FFFDF6');
  paintGlaze(canvas, [21, 0], [5, 6.5], '#B4967899');
}

/** Paints a bill that starts at the origin and is 12 points long before `transform`. */
export function paintBill(
  context: PaintContext,
  transform: Transform,
  [baseColor, tipColor, edgeColor]: readonly [HexColor, HexColor, HexColor],
): void {
  const { canvas } = context;
  withTransform(canvas, transform, () => {
    paintBodyPart(
      context,
      parseSymmetricOutline('12,0 11.2,2.2 8.5,3.2 4,2.9 0.5,3.3 -0.4,1.8 -1.4,0'),
      {
        fill: { from: [0, 0], to: [12, 0], colors: [baseColor, tipColor] },
        edgeColor,
        edgeWidth: 1.2,
      },
    );
    paintGlaze(canvas, [6, -0.3], [4, 0.8], '#FFF3D099');
    paintBothSides(canvas, () =>
      fillShape(canvas, createEllipse([3, 1.2], [0.8, 0.35]), edgeColor),
    );
    fillShape(canvas, createEllipse([11, 0], [0.8, 0.9]), edgeColor, { opacity: 0.45 });
  });
}

function paintDuckHead(context: PaintContext): void {
  const { canvas } = context;
  const createNeckGradient = (color: HexColor): Fill => ({
    from: [-4, 0],
    to: [4, 0],
    colors: [replaceAlpha(color, 0), color],
  });
  const neckSide = parseCurve('-5,6.4 0,4.8 6,3.9 13,4.2');
  const neck = [...neckSide, ...mirrorAcrossXAxis(neckSide).reverse()];
  fillShape(canvas, neck, createNeckGradient('#FFFCF2'));
  paintBothSides(canvas, () => {
    withClip(canvas, neck, () =>
      strokeLine(canvas, neckSide, 2, createNeckGradient(SHADE_COLOR), { blur: 1, opacity: 0.6 }),
    );
    strokeLine(canvas, neckSide, 0.25, createNeckGradient(SHADE_COLOR), { opacity: 0.7 });
  });
  paintBodyPart(context, parseSymmetricOutline('25.4,0 24.2,3.1 20.8,5.7 15.6,6.7 11,4.8 9,0'), {
    ...WHITE_DOWN,
    edgeWidth: 2,
    outlineOpacity: 0.6,
    shadow: { color: '#A8886880', blur: 1.6 },
  });
  paintGlaze(canvas, [14.5, 0], [7, 3], '#FFFFFC');
  paintBill(context, { position: [24, 0], scale: 0.9 }, ['#F58A24', '#FFB13D', '#C25A14']);
  paintBothSides(canvas, () => {
    paintGlaze(canvas, [17, 5.3], [2.2, 1.3], '#FFBE9C99');
    paintEye(canvas, {
      center: [20.2, 4.6],
      radius: [1.25, 0.9],
      rotation: -0.45,
      irisColor: '#E2D2BC',
    });
  });
}

export const DUCK = defineAnchoredSprite({
  name: 'duck',
  ...DUCK_BODY_FRAME,
  paint: paintDuckBody,
});
export const DUCK_HEAD = defineAnchoredSprite({
  name: 'duckHead',
  ...DUCK_HEAD_FRAME,
  paint: paintDuckHead,
});

/** Paints a body at the origin with its head attached and turned by `headRotation`. */
export function paintWholeDuck(
  context: PaintContext,
  body: SpriteDefinition,
  head: SpriteDefinition,
  headRotation: number,
): void {
  paintSprite(context, body, {});
  paintSprite(context, head, { position: NECK_POSITION, rotation: headRotation });
}
