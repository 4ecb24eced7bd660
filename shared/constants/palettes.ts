const light = {
  background: '#F6F3EA',
  surface: '#FFFDF7',
  track: '#E8E5D9',
  selectedSegment: '#FFFDF7',
  text: '#16302F',
  secondaryText: '#526764',
  accent: '#17696A',
  onAccent: '#FFFFFF',
  accentSurface: '#D8EEE6',
  button: '#17696A',
  onButton: '#FFFFFF',
  chartBar: '#8CC3B6',
  switchTrack: '#B9BDB2',
  switchThumb: '#FFFFFF',
  food: '#E8853A',
  error: '#B3261E',
  onError: '#FFFFFF',
  toast: '#16302F',
  onToast: '#F7F5EC',
  toastAction: '#A9E3D6',
  scrim: '#04161A',
  water: '#2B8583',
  focusTile: '#FCE6D4',
  focusIcon: '#9A4312',
  breatheTile: '#D8EEE6',
  breatheIcon: '#17696A',
  sleepTile: '#E2E3F6',
  sleepIcon: '#464A9C',
};

export type Palette = typeof light;

export type ColorName = keyof Palette;

const dark: Palette = {
  background: '#0B1719',
  surface: '#14262A',
  track: '#1F3539',
  selectedSegment: '#3C5A5F',
  text: '#F1F3EC',
  secondaryText: '#A5BAB6',
  accent: '#7FCDBE',
  onAccent: '#0B1719',
  accentSurface: '#173733',
  button: '#7FCDBE',
  onButton: '#0B1719',
  chartBar: '#35706B',
  switchTrack: '#3C5458',
  switchThumb: '#FFFFFF',
  food: '#F0A05C',
  error: '#FF9C8F',
  onError: '#0B1719',
  toast: '#274146',
  onToast: '#F7F5EC',
  toastAction: '#A9E3D6',
  scrim: '#020B0D',
  water: '#0B1719',
  focusTile: '#3A2A1E',
  focusIcon: '#FFC98A',
  breatheTile: '#173733',
  breatheIcon: '#7FCDBE',
  sleepTile: '#232748',
  sleepIcon: '#C3C8F5',
};

const focus: Palette = {
  ...dark,
  surface: '#173C41',
  track: '#2B5358',
  text: '#F7F5EC',
  secondaryText: '#E4EDE8',
  accent: '#FFC98A',
  onAccent: '#16302F',
  accentSurface: '#3A2A1E',
  button: '#F7F5EC',
  onButton: '#16302F',
  scrim: '#04161A',
};

const breathe: Palette = { ...focus, accent: '#BDF0E2', accentSurface: '#173733' };

const sleep: Palette = {
  ...dark,
  background: '#060A16',
  surface: '#15213B',
  track: '#27334F',
  text: '#D5D9F5',
  secondaryText: '#B9C0E4',
  accent: '#C3C8F5',
  onAccent: '#111C33',
  accentSurface: '#232748',
  button: '#A3A9E0',
  onButton: '#111C33',
  error: '#D9918F',
  toast: '#232E4A',
  onToast: '#D5D9F5',
  toastAction: '#C3C8F5',
  scrim: '#040C1E',
  water: '#060A16',
};

/** The two appearances, and one palette per session kind. Session screens are always dark. */
export const PALETTES = { light, dark, focus, breathe, sleep };

/** The water behind Collection art, in both appearances. */
export const WATER_GRADIENT = 'radial-gradient(circle farthest-corner, #6DB8A4, #2B8583)';

export type PaletteName = keyof typeof PALETTES;
