import type { SpriteDefinition } from '../toolkit';
import { DRAGONFLY_BLUE, DRAGONFLY_RED, DRAGONFLY_WINGS } from './dragonfly';
import { DUCK, DUCK_HEAD } from './duck';
import { DUCKLING } from './duckling';
import { EFFECT_SPRITES } from './effects';
import { FROG_JUMPING, FROG_SITTING } from './frog';
import { KOI_SPRITES } from './koi/sprites';
import { MANDARIN_DUCK, MANDARIN_DUCK_HEAD } from './mandarinDuck';
import { MOON } from './moon';
import { TURTLE, TURTLE_FLIPPER } from './turtle';

export const CREATURE_SPRITES: SpriteDefinition[] = [
  ...KOI_SPRITES,
  DUCK,
  DUCK_HEAD,
  DUCKLING,
  MANDARIN_DUCK,
  MANDARIN_DUCK_HEAD,
  FROG_SITTING,
  FROG_JUMPING,
  TURTLE,
  TURTLE_FLIPPER,
  DRAGONFLY_BLUE,
  DRAGONFLY_RED,
  DRAGONFLY_WINGS,
  MOON,
  ...EFFECT_SPRITES,
];

export { CREATURE_TILES } from './tiles';
