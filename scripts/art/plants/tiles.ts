import {
  createCollectionTile,
  type ImageJob,
  paintSprite,
  type SpriteDefinition,
  type Transform,
  withLayer,
} from '../toolkit';
import { CHERRY_BOUGH, CHERRY_PETAL } from './cherry';
import { LEAF_LARGE, LEAF_MEDIUM, LEAF_SMALL, LEAF_YOUNG } from './lotusLeaves';
import { CATTAILS, WATER_IRIS } from './reeds';
import { LOTUS_BUD, PINK_LOTUS, WHITE_WATER_LILY } from './waterFlowers';
import { WISTERIA } from './wisteria';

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
    [LEAF_YOUNG, { position: [152, 106], rotation: 0.2 }],
    [LEAF_LARGE, { position: [74, 84], rotation: 2.2, scale: 1.05 }],
    [LOTUS_BUD, { position: [158, 52], scale: 1.5 }],
    [PINK_LOTUS, { position: [100, 74], scale: 1.65 }],
  ]),
  createTile('whiteWaterLily', [
    [LEAF_SMALL, { position: [34, 44], rotation: 3 }],
    [LEAF_YOUNG, { position: [52, 108], rotation: 1.8 }],
    [LEAF_MEDIUM, { position: [126, 82], rotation: -0.2, scale: 1.35 }],
    [WHITE_WATER_LILY, { position: [98, 74], scale: 1.9 }],
  ]),
  createTile('waterIris', [
    [LEAF_YOUNG, { position: [128, 128], scale: [0.9, 0.6] }],
    [LEAF_SMALL, { position: [68, 134], scale: [-1.1, 0.75] }],
    [WATER_IRIS, { position: [98, 149], scale: 1.2 }],
  ]),
  createTile('cattails', [
    [CATTAILS, { position: [88, 148], rotation: -0.34, scale: [-0.8, 0.8] }],
    [CATTAILS, { position: [112, 148], rotation: 0.36, scale: 0.76 }],
    [CATTAILS, { position: [100, 150], scale: 1.03 }],
  ]),
  createTile('cherryBlossom', [
    [CHERRY_PETAL, { position: [172, 128], rotation: 1, scale: 1.2 }],
    [CHERRY_PETAL, { position: [40, 136], rotation: 2.4, scale: 1.1 }],
    [CHERRY_BOUGH, { position: [8, 82], rotation: -0.06, scale: 1.08 }],
  ]),
  createTile('wisteria', [[WISTERIA, { position: [99, 0], scale: 1.02 }]]),
];
