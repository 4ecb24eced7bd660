import type { SpriteDefinition } from '../toolkit';
import { BANK_SPRITES } from './banks';
import { cherryBough, cherryPetal } from './cherry';
import { leafLarge, leafMedium, leafSmall, leafYoung } from './lotusLeaves';
import { MAPLE_SPRITES } from './maple';
import { cattails, waterIris } from './reeds';
import { lotusBud, pinkLotus, whiteWaterLily } from './waterFlowers';
import { wisteria } from './wisteria';

export { PLANT_TILES } from './tiles';

export const PLANT_SPRITES: SpriteDefinition[] = [
  ...BANK_SPRITES,
  ...MAPLE_SPRITES,
  leafLarge,
  leafMedium,
  leafYoung,
  leafSmall,
  pinkLotus,
  lotusBud,
  whiteWaterLily,
  waterIris,
  cattails,
  cherryBough,
  cherryPetal,
  wisteria,
];
