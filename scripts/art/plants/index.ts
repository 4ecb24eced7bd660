import type { SpriteDefinition } from '../toolkit';
import { BANK_SPRITES } from './banks';
import { CHERRY_BOUGH, CHERRY_PETAL } from './cherry';
import { LEAF_LARGE, LEAF_MEDIUM, LEAF_SMALL, LEAF_YOUNG } from './lotusLeaves';
import { MAPLE_SPRITES } from './maple';
import { CATTAILS, WATER_IRIS } from './reeds';
import { LOTUS_BUD, PINK_LOTUS, WHITE_WATER_LILY } from './waterFlowers';
import { WISTERIA } from './wisteria';

export { PLANT_TILES } from './tiles';

export const PLANT_SPRITES: SpriteDefinition[] = [
  ...BANK_SPRITES,
  ...MAPLE_SPRITES,
  LEAF_LARGE,
  LEAF_MEDIUM,
  LEAF_YOUNG,
  LEAF_SMALL,
  PINK_LOTUS,
  LOTUS_BUD,
  WHITE_WATER_LILY,
  WATER_IRIS,
  CATTAILS,
  CHERRY_BOUGH,
  CHERRY_PETAL,
  WISTERIA,
];
