import { createSpline, type SpriteDefinition, toRadians } from '../toolkit';
import { paintFern } from './fern';
import { paintTuft } from './foliage';
import { paintFlowerPatch } from './groundCover';
import { paintHosta } from './hosta';
import { paintFallenMapleLeaf } from './maple';
import { paintShore } from './shore';
import { STONE_COLORS, type StoneOptions } from './stone';

const { sandstone, slate } = STONE_COLORS;
const FRESH_FERN = ['#2F7A48', '#5FA44E', '#9CC95C'];
const DEEP_FERN = ['#256B4C', '#479558', '#82BD68'];
const FORGET_ME_NOTS = ['#A9C8F5', '#C9DCFA', '#8FB0EE'];
const WHITE_FLOWERS = ['#FFFDF2', '#FBEFEA'];
const BLUE_HOSTA = { color: '#4E957F', marginColor: '#EAF0C2' };
const GOLD_HOSTA = { color: '#4C9152', marginColor: '#D8E387' };
const FOREST_GRASS = {
  spread: 0.75,
  bladeWidth: 3,
  bladeCount: 26,
  colors: ['#3F8143', '#9CC254', '#E3E689'],
  shadow: { elevation: 2.5, opacity: 0.3 },
};

const TOP_LEFT_STONES: StoneOptions[] = [
  { center: [128, 36], radius: [17, 13], rotation: -0.6, colors: slate, moss: 0.4 },
  { center: [154, 8], radius: [28, 22], rotation: 0.3, moss: 0.55 },
  { center: [154, 44], radius: [8, 6], rotation: 0.5, colors: sandstone },
  { center: [68, 116], radius: [16, 13], rotation: 0.9, colors: slate, moss: 0.6 },
  { center: [99, 76], radius: [35, 26], rotation: -0.8, colors: sandstone, moss: 0.5 },
  { center: [93, 115], radius: [8, 6.5] },
  { center: [8, 186], radius: [21, 16], rotation: -0.4, colors: sandstone, moss: 0.4 },
  { center: [37, 149], radius: [27, 22], rotation: -0.9, moss: 0.6 },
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

const bankTopLeft: SpriteDefinition = {
  name: 'bankTopLeft',
  width: 200,
  height: 230,
  anchor: [0, 0],
  paint(context) {
    paintShore(context, TOP_LEFT_STONES, [[-5, -5], ...TOP_LEFT_LAND]);
    paintFlowerPatch(context, { center: [112, 14], radius: 15, count: 14, colors: WHITE_FLOWERS });
    paintTuft(context, {
      ...FOREST_GRASS,
      root: [-2, 140],
      angle: toRadians(35),
      length: 62,
      sweep: 0.6,
    });
    paintFern(context, {
      root: [2, 72],
      angle: toRadians(20),
      spread: 1.35,
      length: 84,
      frondCount: 9,
      colors: FRESH_FERN,
    });
    paintHosta(context, { ...BLUE_HOSTA, root: [62, 14], radius: 42 });
    paintFlowerPatch(context, { center: [12, 12], radius: 15, count: 12, colors: FORGET_ME_NOTS });
    paintFallenMapleLeaf(context, [108, 84], 6.5);
  },
};

const BOTTOM_RIGHT_STONES: StoneOptions[] = [
  { center: [216, 44], radius: [19, 15], rotation: 0.4, colors: slate, moss: 0.3 },
  { center: [186, 60], radius: [7, 5.5], colors: sandstone },
  { center: [194, 88], radius: [26, 21], rotation: -0.7, colors: sandstone, moss: 0.42 },
  { center: [170, 120], radius: [14, 11], rotation: 0.3, colors: slate, moss: 0.3 },
  { center: [146, 112], radius: [6.5, 5], rotation: 1 },
  { center: [114, 204], radius: [18, 14], rotation: 0.2, colors: sandstone, moss: 0.4 },
  { center: [146, 162], radius: [37, 28], rotation: -0.9, moss: 0.52 },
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

const bankBottomRight: SpriteDefinition = {
  name: 'bankBottomRight',
  width: 220,
  height: 300,
  anchor: [220, 300],
  paint(context) {
    paintShore(context, BOTTOM_RIGHT_STONES, [...BOTTOM_RIGHT_LAND, [225, 305]]);
    paintFlowerPatch(context, {
      center: [140, 218],
      radius: 15,
      count: 16,
      colors: FORGET_ME_NOTS,
    });
    paintTuft(context, {
      ...FOREST_GRASS,
      root: [222, 128],
      angle: toRadians(225),
      length: 62,
      sweep: -0.7,
    });
    paintFern(context, {
      root: [218, 200],
      angle: toRadians(190),
      spread: 1.3,
      length: 88,
      frondCount: 9,
      colors: DEEP_FERN,
    });
    paintFern(context, {
      root: [214, 300],
      angle: toRadians(225),
      spread: 0.8,
      length: 70,
      frondCount: 5,
      colors: FRESH_FERN,
    });
    paintHosta(context, { ...GOLD_HOSTA, root: [140, 274], radius: 44 });
    paintFlowerPatch(context, { center: [94, 290], radius: 11, count: 9, colors: WHITE_FLOWERS });
    paintFallenMapleLeaf(context, [136, 160], 7);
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

const bankBottomLeft: SpriteDefinition = {
  name: 'bankBottomLeft',
  width: 130,
  height: 110,
  anchor: [0, 110],
  paint(context) {
    paintShore(context, BOTTOM_LEFT_STONES, [...BOTTOM_LEFT_LAND, [-5, 115]]);
    paintFern(context, {
      root: [0, 108],
      angle: toRadians(-48),
      spread: 0.75,
      length: 58,
      frondCount: 5,
      colors: FRESH_FERN,
    });
    paintFlowerPatch(context, { center: [54, 103], radius: 10, count: 9, colors: WHITE_FLOWERS });
  },
};

const baskingStone: SpriteDefinition = {
  name: 'baskingStone',
  width: 74,
  height: 62,
  paint: (context) =>
    paintShore(context, [{ center: [35, 28], radius: [27, 20], colors: sandstone, moss: 0.3 }]),
};

export const BANK_SPRITES = [bankTopLeft, bankBottomRight, bankBottomLeft, baskingStone];
