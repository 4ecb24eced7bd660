import type { Mound } from './foliage';
import type { Rock } from './rocks';

const BOXWOOD = ['#1E5443', '#3F8250', '#7DB25C', '#CFE08A'];
const HOLLY = ['#173F3B', '#27634B', '#4F9160', '#9CC47C'];
const PINK_AZALEA = ['#B8467C', '#E877A4', '#F9B3CB', '#FFE6EE'];
const MAGENTA_AZALEA = ['#93285F', '#D04584', '#F07CAB', '#FDC3D8'];
const WHITE_AZALEA = ['#B7B9C6', '#EBDDE4', '#FFF6F4', '#FFFFFF'];

export const SHRUBS: Mound[] = [
  { base: [18, 226], width: 96, height: 52, colors: HOLLY, leafSize: 1.7 },
  { base: [176, 212], width: 78, height: 36, colors: HOLLY, leafSize: 1.6 },
  { base: [96, 204], width: 70, height: 22, colors: BOXWOOD, leafSize: 1.2 },
  { base: [676, 204], width: 62, height: 21, colors: HOLLY, leafSize: 1.2 },
  { base: [806, 200], width: 60, height: 18, colors: HOLLY, leafSize: 1.2 },
  { base: [290, 208], width: 84, height: 38, colors: HOLLY, leafSize: 1.4 },
  { base: [248, 212], width: 50, height: 24, colors: BOXWOOD, leafSize: 1.3 },
  {
    base: [222, 229],
    width: 70,
    height: 30,
    colors: BOXWOOD,
    leafSize: 1.4,
    blossomColors: PINK_AZALEA,
  },
  { base: [140, 234], width: 52, height: 22, colors: BOXWOOD, leafSize: 1.4 },
  {
    base: [44, 247],
    width: 74,
    height: 30,
    colors: HOLLY,
    leafSize: 1.5,
    blossomColors: WHITE_AZALEA,
  },
  { base: [340, 211], width: 34, height: 14, colors: BOXWOOD, leafSize: 1.1 },
  { base: [592, 208], width: 44, height: 17, colors: BOXWOOD, leafSize: 1.2 },
  { base: [742, 218], width: 88, height: 42, colors: BOXWOOD, leafSize: 1.6 },
  { base: [872, 228], width: 100, height: 54, colors: HOLLY, leafSize: 1.7 },
  {
    base: [692, 233],
    width: 60,
    height: 26,
    colors: BOXWOOD,
    leafSize: 1.4,
    blossomColors: MAGENTA_AZALEA,
  },
  {
    base: [624, 229],
    width: 38,
    height: 16,
    colors: HOLLY,
    leafSize: 1.3,
    blossomColors: PINK_AZALEA,
  },
  {
    base: [818, 241],
    width: 72,
    height: 28,
    colors: HOLLY,
    leafSize: 1.5,
    blossomColors: PINK_AZALEA,
  },
];

/** Uneven groups of one tall stone and several low ones, with open shore between the groups. */
export const ROCKS: Rock[] = [
  [86, 259, 34, 34],
  [110, 262, 36, 15],
  [66, 266, 24, 11],
  [132, 268, 13, 6],
  [186, 248, 30, 13],
  [206, 251, 16, 7],
  [296, 239, 62, 8],
  [256, 241, 22, 15],
  [333, 241, 13, 6],
  [366, 231, 28, 13],
  [386, 232, 16, 7],
  [546, 232, 30, 14],
  [526, 232, 14, 6],
  [567, 236, 16, 8],
  [596, 263, 26, 17],
  [613, 266, 19, 7],
  [654, 243, 32, 13],
  [674, 246, 15, 6],
  [752, 250, 30, 36],
  [730, 254, 28, 14],
  [776, 256, 34, 13],
  [868, 267, 42, 20],
  [840, 268, 18, 8],
];
