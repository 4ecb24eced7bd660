import { wcagContrast, interpolate, type Rgb } from 'culori';

import { PALETTES, type ColorName } from '@/shared/constants/palettes';
import { SCRIM_OPACITIES } from '@/shared/hooks/useScrimOpacity';
import { renderPondFrame } from '@/test/renderPondFrame';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_BACKGROUNDS: [ColorName, ColorName[]][] = [
  [
    'text',
    ['selectedSegment', 'background', 'surface', 'track', 'focusTile', 'breatheTile', 'sleepTile'],
  ],
  ['secondaryText', ['background', 'surface', 'track', 'focusTile', 'breatheTile', 'sleepTile']],
  ['accent', ['background', 'surface', 'accentSurface']],
  ['error', ['background', 'surface']],
  ['onAccent', ['accent']],
  ['onButton', ['button']],
  ['onError', ['error']],
  ['onToast', ['toast']],
  ['toastAction', ['toast']],
];

const COLOR_PAIRS = TEXT_BACKGROUNDS.flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background] as const),
);

function findBrightestPixel(pixels: Uint8Array) {
  let brightest = { color: { mode: 'rgb', r: 0, g: 0, b: 0 } as Rgb, contrast: 1 };
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const [r, g, b] = [0, 1, 2].map((channel) => pixels[offset + channel] / 255);
    const color: Rgb = { mode: 'rgb', r, g, b };
    const contrast = wcagContrast(color, { mode: 'rgb', r: 0, g: 0, b: 0 });
    if (contrast > brightest.contrast) brightest = { color, contrast };
  }
  return brightest.color;
}

test.each(Object.entries(PALETTES))(
  'every text color pair of the %s palette has 4.5:1 contrast',
  (_name, palette) => {
    const failingPairs = COLOR_PAIRS.filter(
      ([text, background]) => wcagContrast(palette[text], palette[background]) < MIN_TEXT_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
  },
);

// The Pond screen has text only on opaque surfaces. Session screens have it on a scrim.
describe.each(['focus', 'breathe', 'sleep'] as const)('text over the %s pond', (mode) => {
  test.each(['morning', 'day', 'dusk', 'night'] as const)(
    'has 4.5:1 contrast with every pixel at %s',
    async (light) => {
      const { pixels } = await renderPondFrame({
        width: 390,
        height: 844,
        mode,
        light,
        placedItemIds: ['whiteWaterLily', 'cherryBlossom', 'goldenKoi', 'butterflyKoi'],
        panelRect: null,
        ring: null,
        isMotionReduced: false,
      });
      const { scrim, text, secondaryText } = PALETTES[mode];
      const background = interpolate([findBrightestPixel(pixels), scrim])(SCRIM_OPACITIES[mode]);

      expect(wcagContrast(text, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      expect(wcagContrast(secondaryText, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
