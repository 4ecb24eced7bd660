import { createSpline, type SpriteDefinition, toRadians } from '../toolkit';
import { paintFern } from './fern';
import { paintTuft } from './foliage';
import { paintFlowerPatch } from './groundCover';
import { paintHosta } from './hosta';
import { paintFallenMapleLeaf } from './maple';
import { paintShore } from './shore';
import type { StoneOptions } from './stoneShape';
import { STONE_COLORS } from './stoneSurface';

const { sandstone, slate } = STONE_COLORS;
const FRESH_FERN = ['#3F8C50', '#7DBA58', '#B4D86C'];
const DEEP_FERN = ['#35825A', '#68B062', '#A2D174'];
const FORGET_ME_NOTS = ['#A9C8F5', '#C9DCFA', '#8FB0EE'];
const WHITE_FLOWERS = ['#FFFDF2', '#FBEFEA'];
const BLUE_HOSTA = { color: '#6DB39A', marginColor: '#EAF0C2' };
const GOLD_HOSTA = { color: '#63A85C', marginColor: '#E6EB9C' };
const FOREST_GRASS = {
  spread: 0.75,
  bladeWidth: 3,
  bladeCount: 26,
  colors: ['#3F8143', '#9CC254', '#E3E689'],
  shadow: { elevation: 2.5, opacity: 0.3 },
};

const TOP_LEFT_STONES: StoneOptions[] = [
  { center: [128, 36], radius: [17, 13], rotation: -0.6, colors: slate, moss: 0.28 },
  { center: [154, 8], radius: [28, 22], rotation: 0.3, moss: 0.3 },
  { center: [154, 44], radius: [8, 6], rotation: 0.5, colors: sandstone },
  { center: [68, 116], radius: [16, 13], rotation: 0.9, colors: slate, moss: 0.25 },
  { center: [99, 76], radius: [35, 26], rotation: -0.8, colors: sandstone, moss: 0.37 },
  { center: [93, 115], radius: [8, 6.5] },
  { center: [8, 186], radius: [21, 16], rotation: -0.4, colors: sandstone, moss: 0.4 },
  { center: [37, 149], radius: [27, 22], rotation: -0.9, moss: 0.42 },
  { center: [38, 184], radius: [8, 6], rotation: 1, colors: slate },
];
const TOP_LEFT_LAND = createSpline([
  [160, -5],
  [128, 32],
  [98, 72],
  [68, 112],
  [36, 150],
  [-5, 192],
]);

const BANK_TOP_LEFT: SpriteDefinition = {
  name: 'bankTopLeft',
  width: 200,
  height: 230,
  anchor: [0, 0],
  paint(context) {
    paintShore(context, TOP_LEFT_STONES, [[-5, -5], ...TOP_LEFT_LAND]);
    paintFlowerPatch(context, { center: [113, 12], radius: 14, count: 18, colors: WHITE_FLOWERS });
    paintTuft(context, {
      ...FOREST_GRASS,
      root: [-4, 150],
      angle: toRadians(25),
      length: 68,
      sweep: 0.6,
    });
    paintFern(context, {
      root: [-8, 56],
      angle: toRadians(28),
      spread: 1.05,
      sweep: 0.55,
      length: 108,
      frondCount: 8,
      colors: FRESH_FERN,
    });
    paintHosta(context, { ...BLUE_HOSTA, root: [60, 8], radius: 42 });
    paintFlowerPatch(context, { center: [10, 12], radius: 16, count: 22, colors: FORGET_ME_NOTS });
    paintFallenMapleLeaf(context, [112, 72], 8);
  },
};

const BOTTOM_RIGHT_STONES: StoneOptions[] = [
  { center: [216, 44], radius: [19, 15], rotation: 0.4, colors: slate, moss: 0.3 },
  { center: [186, 60], radius: [7, 5.5], colors: sandstone },
  { center: [194, 88], radius: [26, 21], rotation: -0.7, colors: sandstone, moss: 0.42 },
  { center: [170, 120], radius: [14, 11], rotation: 0.3, colors: slate, moss: 0.3 },
  { center: [146, 112], radius: [6.5, 5], rotation: 1 },
  { center: [114, 204], radius: [18, 14], rotation: 0.2, colors: sandstone, moss: 0.4 },
  { center: [146, 162], radius: [37, 28], rotation: -0.9, moss: 0.42 },
  { center: [100, 180], radius: [8, 6], rotation: 0.6, colors: slate },
  { center: [88, 240], radius: [25, 20], rotation: -0.6, colors: slate, moss: 0.55 },
  { center: [56, 250], radius: [8, 6.5], colors: sandstone },
  { center: [54, 288], radius: [30, 24], rotation: -0.5, moss: 0.4 },
];
const BOTTOM_RIGHT_LAND = createSpline([
  [225, 40],
  [196, 90],
  [170, 124],
  [146, 166],
  [114, 208],
  [88, 246],
  [48, 305],
]);

const BANK_BOTTOM_RIGHT: SpriteDefinition = {
  name: 'bankBottomRight',
  width: 220,
  height: 300,
  anchor: [220, 300],
  paint(context) {
    paintShore(context, BOTTOM_RIGHT_STONES, [[225, 305], ...BOTTOM_RIGHT_LAND]);

    paintTuft(context, {
      ...FOREST_GRASS,
      root: [222, 128],
      angle: toRadians(225),
      length: 62,
      sweep: -0.7,
    });
    paintFern(context, {
      root: [228, 216],
      angle: toRadians(205),
      spread: 1,
      sweep: -0.55,
      length: 110,
      frondCount: 8,
      colors: DEEP_FERN,
    });
    paintFern(context, {
      root: [224, 306],
      angle: toRadians(225),
      spread: 0.7,
      sweep: 0.4,
      length: 76,
      frondCount: 5,
      colors: FRESH_FERN,
    });
    paintFlowerPatch(context, {
      center: [130, 220],
      radius: 13,
      count: 18,
      colors: FORGET_ME_NOTS,
    });
    paintHosta(context, { ...GOLD_HOSTA, root: [140, 274], radius: 44 });
    paintFlowerPatch(context, { center: [94, 290], radius: 11, count: 9, colors: WHITE_FLOWERS });
    paintFallenMapleLeaf(context, [136, 154], 8);
  },
};

const BOTTOM_LEFT_STONES: StoneOptions[] = [
  { center: [6, 36], radius: [19, 15], rotation: 0.5, colors: slate, moss: 0.4 },
  { center: [88, 104], radius: [19, 15], rotation: 0.2, colors: sandstone, moss: 0.3 },
  { center: [44, 68], radius: [29, 21], rotation: 0.7, moss: 0.5 },
  { center: [78, 77], radius: [7, 5.5], colors: slate },
];
const BOTTOM_LEFT_LAND = createSpline([
  [-5, 32],
  [42, 68],
  [92, 115],
]);

const BANK_BOTTOM_LEFT: SpriteDefinition = {
  name: 'bankBottomLeft',
  width: 130,
  height: 110,
  anchor: [0, 110],
  paint(context) {
    paintShore(context, BOTTOM_LEFT_STONES, [[-5, 115], ...BOTTOM_LEFT_LAND]);
    paintFern(context, {
      root: [-6, 112],
      angle: toRadians(-48),
      spread: 0.7,
      sweep: 0.5,
      length: 72,
      frondCount: 5,
      colors: FRESH_FERN,
    });
    paintFlowerPatch(context, { center: [54, 103], radius: 10, count: 9, colors: WHITE_FLOWERS });
  },
};

const BASKING_STONE: SpriteDefinition = {
  name: 'baskingStone',
  width: 100,
  height: 88,
  paint: (context) =>
    paintShore(context, [
      { center: [49, 43], radius: [29, 21], colors: sandstone, moss: 0.22, topHeight: 0.4 },
    ]),
};

export const BANK_SPRITES = [BANK_TOP_LEFT, BANK_BOTTOM_RIGHT, BANK_BOTTOM_LEFT, BASKING_STONE];
