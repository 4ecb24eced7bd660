import {
  createArc,
  createTaperedOutline,
  fillShape,
  type HexColor,
  type PaintContext,
  type Point,
  type Transform,
  withTransform,
  createRange,
  samplePolyline,
  paintSprite,
  type SpriteDefinition,
} from '../toolkit';
import {
  type BodyPartStyle,
  createEllipse,
  defineAnchoredSprite,
  paintBodyPart,
  paintBothSides,
  paintEye,
  paintGlaze,
  parseOutline,
  parseSymmetricOutline,
} from './anatomy';
import { type FeatherRow, paintFeatherRow, type Plumage, POINTED_FEATHER } from './feathers';

export const DUCK_BODY_FRAME = { width: 72, height: 44, shadow: { blur: 3 } };
export const DUCK_HEAD_FRAME = { width: 38, height: 22, anchor: [8, 11] as Point };
const NECK_POSITION: Point = [16, 0];

const WHITE_PLUMAGE: Plumage = {
  colors: ['#F8F2E4', '#FFFDF7', '#FFFFFF'],
  edgeColor: '#B5A895',
  shadowColor: '#8C8A9A4D',
};
const WHITE_DOWN: BodyPartStyle = {
  fill: '#FFFCF3',
  edgeColor: '#ABA39C',
  edgeWidth: 4.5,
  edgeOpacity: 0.6,
};

export const DUCK_BODY_OUTLINE = parseSymmetricOutline(
  '28,0 26,7.5 19,14 6,17.6 -8,16.6 -19,11.5 -27,5.5 -30,0',
);
export const TAIL_FEATHERS: FeatherRow = {
  roots: '-20,5.5 -22,0',
  count: 4,
  degrees: [160, 180],
  lengths: [10, 13],
  width: 4.2,
  profile: POINTED_FEATHER,
};
export const PRIMARY_FEATHERS: FeatherRow = {
  roots: '-5,12 -8,6.5',
  count: 4,
  degrees: [184, 182],
  lengths: [17, 21],
  width: 4,
  bend: 0.36,
  profile: POINTED_FEATHER,
};
const WING_ROWS: readonly FeatherRow[] = [
  PRIMARY_FEATHERS,
  {
    roots: '3,13.5 2,9 0,4',
    count: 4,
    degrees: [176, 176],
    lengths: [15, 18],
    width: 5,
    bend: 0.3,
    profile: POINTED_FEATHER,
  },
  {
    roots: '9,13.2 8,8.5 6,3.5',
    count: 4,
    degrees: [168, 176],
    lengths: [11, 12],
    width: 4.8,
    bend: 0.25,
  },
  {
    roots: '14,11.5 13,7.5 11,2.5',
    count: 4,
    degrees: [158, 177],
    lengths: [8, 8],
    width: 4.4,
    bend: 0.2,
  },
];

function paintDuckBody(context: PaintContext): void {
  const { canvas } = context;
  paintBothSides(canvas, () => paintFeatherRow(context, TAIL_FEATHERS, WHITE_PLUMAGE));
  paintBodyPart(
    context,
    DUCK_BODY_OUTLINE.filter(([x]) => x > -27),
    WHITE_DOWN,
  );
  paintGlaze(canvas, [-10, 0], [16, 4], '#C9C0B8A0');
  WING_ROWS.forEach((row) =>
    paintBothSides(canvas, () => paintFeatherRow(context, row, WHITE_PLUMAGE)),
  );
  paintGlaze(canvas, [15, 0], [6, 11], '#FFFDF6');
  paintGlaze(canvas, [20, 0], [7, 7], '#9C96A070');
}

/** Paints a bill that starts at the origin and is 12 points long before `transform`. */
export function paintBill(
  context: PaintContext,
  transform: Transform,
  colors: readonly [HexColor, HexColor, HexColor],
): void {
  const { canvas } = context;
  const [baseColor, tipColor, edgeColor] = colors;
  withTransform(canvas, transform, () => {
    paintBodyPart(
      context,
      parseSymmetricOutline('12,0 11.2,2.3 8.5,3.3 4,3 0.5,3.3 -0.6,1.8 -1.6,0'),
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
  const neck = parseSymmetricOutline('10,0 9,4.2 4,4.6 -1,5.8 -5,4.5 -7,0');
  fillShape(canvas, neck, {
    from: [-5, 0],
    to: [7, 0],
    colors: ['#FFFCF300', '#FBF6EB', '#DDD5CB'],
  });
  paintBodyPart(context, parseSymmetricOutline('19.5,0 18.3,3.2 15,5.8 10,6.8 5.5,5 3.4,0'), {
    ...WHITE_DOWN,
    edgeWidth: 2.2,
    outlineOpacity: 0.6,
    shadow: { color: '#7C788A99', blur: 1.6 },
  });
  paintGlaze(canvas, [11, -0.4], [5, 3], '#FFFFFF');
  paintBill(context, { position: [18, 0], scale: 0.92 }, ['#F58A24', '#FFB13D', '#C25A14']);
  paintBothSides(canvas, () => {
    paintGlaze(canvas, [11.5, 5.4], [2.2, 1.3], '#FFC9A880');
    paintEye(canvas, {
      center: [14.4, 4.6],
      radius: [1.3, 0.95],
      rotation: -0.45,
      irisColor: '#D8CBB8',
    });
  });
}

const DUCKLING_DOWN: BodyPartStyle = {
  fill: '#FFDF5E',
  edgeColor: '#E29E26',
  edgeWidth: 2.6,
  edgeOpacity: 0.6,
  outlineWidth: 0,
};
const FLUFF = { count: 70, length: 1.5, widths: [0.9, 0.6, 0], color: '#F8CE52', sweep: 0.5 };

function paintFluffyPart(context: PaintContext, notation: string, style: BodyPartStyle): void {
  const { canvas, random } = context;
  const outline = parseSymmetricOutline(notation);
  for (const fraction of createRange(FLUFF.count)) {
    const { point, angle } = samplePolyline(outline, fraction);
    const direction =
      angle - Math.PI / 2 + Math.sign(point[1]) * FLUFF.sweep + random.jitter(FLUFF.sweep);
    const strand = createArc(point, direction, FLUFF.length * random.between(0.4, 1));
    fillShape(canvas, createTaperedOutline(strand, FLUFF.widths), FLUFF.color, { opacity: 0.8 });
  }
  paintBodyPart(context, outline, style);
}

function paintDuckling(context: PaintContext): void {
  const { canvas } = context;
  paintFluffyPart(context, '6,0 4,5 -2,7.4 -8,5.8 -11.5,2.2 -13.2,0', DUCKLING_DOWN);
  paintGlaze(canvas, [-6, 0], [5, 1.8], '#C8902E99');
  paintBothSides(canvas, () =>
    paintBodyPart(context, parseOutline('0.5,4.6 -2,7.2 -6,7.4 -8.8,6.2 -6,3.8 -2.5,3'), {
      ...DUCKLING_DOWN,
      fill: '#FFE985',
      edgeWidth: 1,
      shadow: { color: '#B9781C99', blur: 0.8 },
    }),
  );
  paintFluffyPart(context, '10.6,0 9.4,3.3 5.6,5 2,3.6 0.6,0', {
    ...DUCKLING_DOWN,
    fill: '#FFE878',
    edgeWidth: 1.6,
    shadow: { color: '#A86A18CC', blur: 1.5 },
  });
  paintGlaze(canvas, [5.5, -0.3], [2.8, 2.2], '#FFF8C4');
  paintBill(context, { position: [10.2, 0], scale: [0.36, 0.55] }, [
    '#F58A3A',
    '#FFA850',
    '#C85E20',
  ]);
  paintBothSides(canvas, () =>
    paintEye(canvas, {
      center: [7.7, 3],
      radius: [0.95, 0.8],
      rotation: -0.6,
      irisColor: '#E8B440',
    }),
  );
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
export const DUCKLING = defineAnchoredSprite({
  name: 'duckling',
  width: 30,
  height: 20,
  shadow: { blur: 2 },
  paint: paintDuckling,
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
