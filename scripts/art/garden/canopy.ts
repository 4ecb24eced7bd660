import type { Limb } from '../plants/branch';
import { defineMapleLeaf, paintMapleBough } from '../plants/maple';
import { defineAnchoredSprite, type Point, type SpriteDefinition } from '../toolkit';

const PIXELS_PER_POINT = 2.2;
/** Each bough extends past its corner by this much, so that swaying never shows a cut edge. */
const OVERRUN = 12;

/** Relative to the top-left corner of the window. */
const LEFT_LIMBS: Limb[] = [
  {
    points: [
      [-16, 22],
      [24, 30],
      [58, 24],
      [98, 38],
      [140, 36],
      [182, 52],
      [222, 50],
      [262, 64],
    ],
    baseWidth: 12,
    twigCount: 10,
  },
  {
    points: [
      [-16, 50],
      [12, 66],
      [30, 92],
      [58, 104],
      [78, 122],
      [106, 130],
    ],
    baseWidth: 7,
    twigCount: 6,
  },
  {
    points: [
      [56, 25],
      [80, 10],
      [116, 8],
      [150, -2],
      [196, 6],
      [232, 2],
    ],
    baseWidth: 5,
    twigCount: 7,
  },
  {
    points: [
      [92, 36],
      [108, 62],
      [134, 74],
      [150, 96],
      [176, 102],
    ],
    baseWidth: 4.4,
    twigCount: 5,
  },
  {
    points: [
      [14, 68],
      [8, 92],
      [18, 114],
      [14, 134],
    ],
    baseWidth: 3.2,
    twigCount: 4,
  },
  {
    points: [
      [22, 30],
      [44, 52],
      [70, 66],
    ],
    baseWidth: 3,
    twigCount: 3,
  },
  {
    points: [
      [-14, 8],
      [14, 0],
      [48, 2],
    ],
    baseWidth: 3,
    twigCount: 4,
  },
];

/** Relative to the top-right corner of the window. */
const RIGHT_LIMBS: Limb[] = [
  {
    points: [
      [16, 12],
      [-22, 22],
      [-54, 16],
      [-92, 28],
      [-130, 22],
      [-172, 32],
    ],
    baseWidth: 9,
    twigCount: 8,
  },
  {
    points: [
      [-18, 21],
      [-34, 46],
      [-58, 58],
      [-72, 80],
      [-94, 88],
    ],
    baseWidth: 4.2,
    twigCount: 5,
  },
  {
    points: [
      [16, 36],
      [-4, 56],
      [-10, 82],
      [-22, 104],
    ],
    baseWidth: 4,
    twigCount: 4,
  },
  {
    points: [
      [14, 0],
      [-30, -2],
      [-74, 0],
      [-118, -6],
    ],
    baseWidth: 3.4,
    twigCount: 6,
  },
];

function defineBough(
  name: string,
  [width, height]: Point,
  side: 'left' | 'right',
  limbs: Limb[],
): SpriteDefinition {
  return defineAnchoredSprite({
    name,
    width,
    height,
    anchor: [side === 'left' ? OVERRUN : width - OVERRUN, OVERRUN],
    pixelsPerPoint: PIXELS_PER_POINT,
    paint: (context) => paintMapleBough(context, limbs),
  });
}

export const LEFT_BOUGH = defineBough('leftBough', [300, 174], 'left', LEFT_LIMBS);
export const RIGHT_BOUGH = defineBough('rightBough', [210, 142], 'right', RIGHT_LIMBS);
export const FALLING_LEAVES = [
  defineMapleLeaf('redLeaf', '#D23A28'),
  defineMapleLeaf('orangeLeaf', '#F28A32'),
];
