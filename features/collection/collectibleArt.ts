import type { CollectibleId } from '@/features/pond';

export const COLLECTIBLE_ART: Record<CollectibleId, number> = {
  pinkLotus: require('@/assets/art/collection/pinkLotus.webp'),
  goldenKoi: require('@/assets/art/collection/goldenKoi.webp'),
  waterIris: require('@/assets/art/collection/waterIris.webp'),
  duckFamily: require('@/assets/art/collection/duckFamily.webp'),
  cattails: require('@/assets/art/collection/cattails.webp'),
  pondTurtle: require('@/assets/art/collection/pondTurtle.webp'),
  whiteWaterLily: require('@/assets/art/collection/whiteWaterLily.webp'),
  dragonflies: require('@/assets/art/collection/dragonflies.webp'),
  cherryBlossom: require('@/assets/art/collection/cherryBlossom.webp'),
  mandarinDuck: require('@/assets/art/collection/mandarinDuck.webp'),
  wisteria: require('@/assets/art/collection/wisteria.webp'),
  butterflyKoi: require('@/assets/art/collection/butterflyKoi.webp'),
};
