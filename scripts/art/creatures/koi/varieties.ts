import type { FinColors } from './fins';
import { type FinSet, LONG_FINS, STANDARD_FINS } from './finShapes';
import type { HexColor } from '../../toolkit';

export interface Pigment {
  /** Along the spine. */
  light: HexColor;
  /** On the flanks. */
  deep: HexColor;
  /** The free edges of the scales. Its alpha sets how much they show. */
  net: HexColor;
  /** Where the body turns away from the light. */
  shade: HexColor;
}

export interface Marking {
  pigment: Pigment;
  /** Ellipses as `x,y,radiusX,radiusY`, separated by spaces. */
  patches: string;
  /** Multiplies the warp of the edges. */
  roughness?: number;
  /** Half the width of the edge, in koi units. */
  softness?: number;
}

export interface KoiVariety {
  name: string;
  ground: Pigment;
  markings: readonly Marking[];
  /** Strength of the highlight along the back, in [0, 1]. */
  luster: number;
  fins: FinSet;
  finColors: FinColors;
}

const WHITE: Pigment = { light: '#FFFDF6', deep: '#FBEFDF', net: '#D9BFA859', shade: '#C3B7B2' };
const RED: Pigment = { light: '#F4542A', deep: '#E0341C', net: '#FF9B6266', shade: '#A82018' };
const BLACK: Pigment = { light: '#262A38', deep: '#171A26', net: '#5A658070', shade: '#10141E' };
const INDIGO: Pigment = { light: '#3F6496', deep: '#7C9FC4', net: '#E4EFF5D9', shade: '#6F8CAE' };
const ICE: Pigment = { light: '#EEF3F4', deep: '#D3E0E8', net: '#FFFFFF80', shade: '#9FB2C4' };
const TANGERINE: Pigment = {
  light: '#FF8A26',
  deep: '#F2621A',
  net: '#FFC47080',
  shade: '#BB3C14',
};
const GOLD: Pigment = { light: '#FFD246', deep: '#F6AE20', net: '#D07F1299', shade: '#BD7414' };
const PLATINUM: Pigment = { light: '#FFFFFF', deep: '#EEEDF6', net: '#A9ABD073', shade: '#AEB0D0' };

const WHITE_FINS: FinColors = {
  root: '#FAEEE0',
  membrane: '#FFF9EE',
  ray: '#FFFFFF',
  shade: '#B9A9A6',
};

export const KOHAKU: KoiVariety = {
  name: 'koiKohaku',
  ground: WHITE,
  markings: [
    {
      pigment: RED,
      patches:
        '29,0,13,10 42,-6,8,8 70,-9,16,15 84,7,17,15 62,8,7,6 122,-3,13,12 133,4,8,7 153,-1,6,5',
    },
  ],
  luster: 0.2,
  fins: STANDARD_FINS,
  finColors: WHITE_FINS,
};

const SANKE: KoiVariety = {
  name: 'koiSanke',
  ground: WHITE,
  markings: [
    {
      pigment: RED,
      patches: '27,-2,12,9 38,5,9,9 78,6,17,16 94,-5,10,10 135,2,12,9',
    },
    {
      pigment: BLACK,
      roughness: 0.8,
      patches: '56,-9,7,6 62,-3,3,3 87,13,5,4 112,5,7,5 120,-9,4,4 153,-2,5,3.5',
    },
  ],
  luster: 0.2,
  fins: STANDARD_FINS,
  finColors: { ...WHITE_FINS, streak: { color: '#2A2E3C', probability: 0.14, lengthRatio: 0.7 } },
};

const SHOWA: KoiVariety = {
  name: 'koiShowa',
  ground: WHITE,
  markings: [
    {
      pigment: RED,
      patches: '22,-4,15,11 40,4,10,11 82,-5,19,15 136,2,13,11',
    },
    {
      pigment: BLACK,
      roughness: 1.25,
      patches:
        '14,6,7,4 26,4,8,2.5 53,-12,10,13 62,4,6,9 72,18,15,7 108,9,9,12 115,-9,10,9 161,0,11,9',
    },
  ],
  luster: 0.16,
  fins: STANDARD_FINS,
  finColors: { ...WHITE_FINS, streak: { color: '#1C202C', probability: 1, lengthRatio: 0.55 } },
};

const TANCHO: KoiVariety = {
  name: 'koiTancho',
  ground: { ...WHITE, net: '#CDB8AE80' },
  markings: [{ pigment: { ...RED, light: '#EE3A22' }, roughness: 0.15, patches: '29,0,10.5,9.5' }],
  luster: 0.12,
  fins: STANDARD_FINS,
  finColors: WHITE_FINS,
};

const ASAGI: KoiVariety = {
  name: 'koiAsagi',
  ground: ICE,
  markings: [
    {
      pigment: INDIGO,
      roughness: 0.3,
      softness: 3,
      patches: '105,0,66,19 62,0,22,16',
    },
    {
      pigment: TANGERINE,
      roughness: 0.6,
      softness: 1.2,
      patches: '30,18,15,6 30,-18,15,6 78,23,40,6 78,-23,40,6 128,15,22,4 128,-15,22,4',
    },
  ],
  luster: 0.14,
  fins: STANDARD_FINS,
  finColors: { ...WHITE_FINS, streak: { color: '#F26A24', probability: 1, lengthRatio: 0.6 } },
};

const ORANGE: KoiVariety = {
  name: 'koiOrange',
  ground: TANGERINE,
  markings: [
    {
      pigment: { ...RED, light: '#F55A1E', net: '#FFB060A6' },
      softness: 7,
      patches: '92,0,54,10',
    },
  ],
  luster: 0.22,
  fins: STANDARD_FINS,
  finColors: {
    root: '#F7761F',
    membrane: '#FFC391',
    ray: '#FFE2BC',
    shade: '#E0561A',
    streak: { color: '#F7701C', probability: 1, lengthRatio: 0.75 },
  },
};

export const GOLDEN: KoiVariety = {
  name: 'koiGolden',
  ground: GOLD,
  markings: [],
  luster: 0.66,
  fins: STANDARD_FINS,
  finColors: {
    root: '#FAC037',
    membrane: '#FFE08A',
    ray: '#FFF8D6',
    shade: '#DE9218',
    streak: { color: '#FCC337', probability: 1, lengthRatio: 0.75 },
  },
};

export const BUTTERFLY: KoiVariety = {
  name: 'koiButterfly',
  ground: PLATINUM,
  markings: [
    {
      pigment: { ...TANGERINE, light: '#FF9A38' },
      patches: '25,2,13,9 62,-11,14,11 76,12,17,9 112,-4,14,10 146,3,10,6',
    },
    {
      pigment: { ...INDIGO, light: '#39437E', deep: '#5A62A4' },
      roughness: 0.7,
      patches: '52,2,6,4 92,-3,9,6 128,4,7,4',
    },
  ],
  luster: 0.3,
  fins: LONG_FINS,
  finColors: {
    root: '#FFF1E6',
    membrane: '#FBF3FF',
    ray: '#FFFFFF',
    shade: '#A9A2E0',
    streak: { color: '#FF9E52', probability: 0.9, lengthRatio: 0.6 },
  },
};

export const STANDARD_VARIETIES = [KOHAKU, SANKE, SHOWA, TANCHO, ASAGI, ORANGE, GOLDEN];
