import type { SpriteDefinition } from '../toolkit';
import { type LotusLeaf, paintLotusLeaf } from './lotusLeafPainting';

function createLeafSprite(leaf: LotusLeaf): SpriteDefinition {
  return {
    name: leaf.name,
    width: leaf.diameter,
    height: leaf.diameter,
    paint: (context) => paintLotusLeaf(context, leaf),
  };
}

export const LEAF_LARGE: SpriteDefinition = {
  ...createLeafSprite({
    name: 'leafLarge',
    diameter: 116,
    colors: ['#A9D68A', '#56A866', '#318A5E'],
    rimColor: '#B4C466',
    veinCount: 15,
    dropletCount: 4,
  }),
  shadow: { name: 'leafShadow', blur: 6 },
};
export const LEAF_MEDIUM = createLeafSprite({
  name: 'leafMedium',
  diameter: 86,
  colors: ['#C6E28A', '#7FBE5E', '#4FA156'],
  rimColor: '#CDBE62',
  veinCount: 13,
  dropletCount: 3,
});
export const LEAF_YOUNG = createLeafSprite({
  name: 'leafYoung',
  diameter: 62,
  colors: ['#DAE591', '#A9C964', '#7FAF54'],
  rimColor: '#CC8460',
  veinCount: 11,
  dropletCount: 1,
});
export const LEAF_SMALL = createLeafSprite({
  name: 'leafSmall',
  diameter: 36,
  colors: ['#D5E48F', '#9BC563', '#79A957'],
  rimColor: '#C9735F',
  veinCount: 8,
  dropletCount: 0,
});
