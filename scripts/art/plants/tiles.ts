import {
  createCollectionTile,
  type ImageJob,
  paintSprite,
  type SpriteDefinition,
  type Transform,
  withLayer,
} from '../toolkit';
import { cherryBough, cherryPetal } from './cherry';
import { leafLarge, leafMedium, leafSmall, leafYoung } from './lotusLeaves';
import { cattails, waterIris } from './reeds';
import { lotusBud, pinkLotus, whiteWaterLily } from './waterFlowers';
import { wisteria } from './wisteria';

const LAYER_SHADOW = { offset: [1.5, 2.5], blur: 2, color: '#0A3A3460' } as const;

/** Stacks sprites from the bottom up, each with a shadow on those below. */
function createTile(collectibleId: string, layers: [SpriteDefinition, Transform][]): ImageJob {
  return createCollectionTile(collectibleId, (context) => {
    for (const [sprite, transform] of layers) {
      withLayer(context.canvas, { shadow: LAYER_SHADOW }, () =>
        paintSprite(context, sprite, transform),
      );
    }
  });
}

export const PLANT_TILES: ImageJob[] = [
  createTile('pinkLotus', [
    [leafYoung, { position: [152, 106], rotation: 0.2 }],
    [leafLarge, { position: [74, 84], rotation: 2.2, scale: 1.05 }],
    [lotusBud, { position: [158, 52], scale: 1.5 }],
    [pinkLotus, { position: [100, 74], scale: 1.65 }],
  ]),
  createTile('whiteWaterLily', [
    [leafSmall, { position: [34, 44], rotation: 3 }],
    [leafYoung, { position: [52, 108], rotation: 1.8 }],
    [leafMedium, { position: [126, 82], rotation: -0.2, scale: 1.35 }],
    [whiteWaterLily, { position: [98, 74], scale: 1.9 }],
  ]),
  createTile('waterIris', [
    [leafYoung, { position: [128, 128], scale: [0.9, 0.6] }],
    [leafSmall, { position: [68, 134], scale: [-1.1, 0.75] }],
    [waterIris, { position: [98, 149], scale: 1.2 }],
  ]),
  createTile('cattails', [
    [cattails, { position: [88, 148], rotation: -0.34, scale: [-0.8, 0.8] }],
    [cattails, { position: [112, 148], rotation: 0.36, scale: 0.76 }],
    [cattails, { position: [100, 150], scale: 1.03 }],
  ]),
  createTile('cherryBlossom', [
    [cherryPetal, { position: [172, 128], rotation: 1, scale: 1.2 }],
    [cherryPetal, { position: [40, 136], rotation: 2.4, scale: 1.1 }],
    [cherryBough, { position: [8, 82], rotation: -0.06, scale: 1.08 }],
  ]),
  createTile('wisteria', [[wisteria, { position: [99, 0], scale: 1.02 }]]),
];
