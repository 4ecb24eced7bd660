import { EFFECT_SPRITES } from '../creatures/effects';
import { CATTAILS, WATER_IRIS } from '../plants/reeds';
import { type SpriteDefinition, writeAtlas } from '../toolkit';
import { FALLING_LEAVES, LEFT_BOUGH, RIGHT_BOUGH } from './canopy';
import { LANDSCAPE } from './landscape';
import { MOUNTAINS } from './mountains';
import { CLOUD, GLINT, SKY_MOON, SUN } from './sky';

const WEBP_QUALITY = 90;

/** The garden draws these pond sprites smaller than the pond does, and without shadows. */
const REUSED_SPRITES: SpriteDefinition[] = [
  ...[CATTAILS, WATER_IRIS].map((sprite) => ({
    ...sprite,
    pixelsPerPoint: 1.85,
    shadow: undefined,
  })),
  ...EFFECT_SPRITES.filter(({ name }) => ['glow', 'rippleRing'].includes(name)).map((sprite) => ({
    ...sprite,
    pixelsPerPoint: 1,
  })),
];

export async function generateGarden(): Promise<void> {
  const sprites = [LANDSCAPE, MOUNTAINS, LEFT_BOUGH, RIGHT_BOUGH, CLOUD, SKY_MOON, SUN, GLINT];
  writeAtlas('assets/art/garden', [...sprites, ...FALLING_LEAVES, ...REUSED_SPRITES], WEBP_QUALITY);
  // The drawing code imports garden.json, so it is loaded only after that file has been written.
  const { writeGardenBanner } = await import('./banner');
  await writeGardenBanner();
}
