export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
} as const;

export const RADIUS = {
  bar: 4,
  chip: 8,
  control: 12,
  card: 16,
  panel: 22,
  sheet: 28,
  pill: 999,
} as const;

export const ICON_SIZE = { small: 16, medium: 20, large: 24, hero: 32 } as const;

export const CONTROL_SIZE = { minimum: 44, primary: 56, hero: 72 } as const;

export const MAX_WIDTH = {
  dialog: 320,
  sheet: 420,
  content: 600,
  wideContent: 760,
  grid: 1120,
} as const;

export const DURATION_MS = { fast: 180, normal: 280, slow: 420, scene: 700 } as const;

export const SPRING = { mass: 1, stiffness: 140, damping: 18 } as const;

export const PRESSED_SCALE = 0.96;

export const FLOATING_SHADOW = '0 4px 16px rgba(6, 32, 34, 0.22)';

/** From this system font scale, rows of labels stack vertically. */
export const LARGE_FONT_SCALE = 1.35;
