export const COLLECTIBLES = [
  { id: 'pinkLotus', type: 'plant', name: 'Pink lotus', unlockFed: 3 },
  { id: 'goldenKoi', type: 'resident', name: 'Golden koi', unlockFed: 6 },
  { id: 'waterIris', type: 'plant', name: 'Water iris', unlockFed: 10 },
  { id: 'duckFamily', type: 'resident', name: 'Duck family', unlockFed: 16 },
  { id: 'cattails', type: 'plant', name: 'Cattails', unlockFed: 24 },
  { id: 'pondTurtle', type: 'resident', name: 'Pond turtle', unlockFed: 34 },
  { id: 'whiteWaterLily', type: 'plant', name: 'White water lily', unlockFed: 46 },
  { id: 'dragonflies', type: 'resident', name: 'Dragonflies', unlockFed: 60 },
  { id: 'cherryBlossom', type: 'plant', name: 'Cherry blossom', unlockFed: 78 },
  { id: 'mandarinDuck', type: 'resident', name: 'Mandarin duck', unlockFed: 98 },
  { id: 'wisteria', type: 'plant', name: 'Wisteria', unlockFed: 122 },
  { id: 'butterflyKoi', type: 'resident', name: 'Butterfly koi', unlockFed: 150 },
] as const;

export type Collectible = (typeof COLLECTIBLES)[number];

/** Stored in the database and in backups, and also the key of the collectible's art. */
export type CollectibleId = Collectible['id'];

export const COLLECTIBLE_IDS = COLLECTIBLES.map((collectible) => collectible.id);

export function listUnlockedCollectibles(totalFed: number): Collectible[] {
  return COLLECTIBLES.filter((collectible) => collectible.unlockFed <= totalFed);
}

export function findNextCollectible(totalFed: number): Collectible | undefined {
  return COLLECTIBLES.find((collectible) => collectible.unlockFed > totalFed);
}
