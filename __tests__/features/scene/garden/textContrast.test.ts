import { wcagContrast } from 'culori';

import { PALETTES } from '@/shared/constants/palettes';
import { GARDEN_SIZES, renderGardenFrame } from '@/test/scene/renderGardenFrame';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_AREA = { width: 220, height: 120 };
/** Stars and falling leaves are too small to hide a glyph. */
const MAX_LOW_CONTRAST_FRACTION = 0.005;

describe.each(['focus', 'breathe', 'sleep'] as const)('%s', (mode) => {
  it.each(GARDEN_SIZES)('keeps text legible over the center at $width x $height', (size) => {
    const region = {
      ...TEXT_AREA,
      x: (size.width - TEXT_AREA.width) / 2,
      y: (size.height - TEXT_AREA.height) / 2,
    };
    const pixels = renderGardenFrame({ ...size, mode, region });

    const lowContrastPixels = pixels.filter(([red, green, blue]) => {
      const background = { mode: 'rgb', r: red / 255, g: green / 255, b: blue / 255 } as const;
      return wcagContrast(PALETTES[mode].secondaryText, background) < MIN_TEXT_CONTRAST;
    });

    expect(lowContrastPixels.length / pixels.length).toBeLessThan(MAX_LOW_CONTRAST_FRACTION);
  });
});
