import { CREATURE_SPRITES, CREATURE_TILES } from './creatures';
import { generateGarden } from './garden';
import { IDENTITY_IMAGES } from './identity';
import { PLANT_SPRITES, PLANT_TILES } from './plants';
import { loadCanvasKit, writeAtlas, writeImageJob } from './toolkit';
import { WATER_IMAGES } from './water';

/** Groups run in this order, so a group may read the output of an earlier one. */
const GROUPS: Record<string, () => void | Promise<void>> = {
  water: () => WATER_IMAGES.forEach(writeImageJob),
  atlas: () => writeAtlas('assets/art/atlas', [...PLANT_SPRITES, ...CREATURE_SPRITES]),
  tiles: () => [...PLANT_TILES, ...CREATURE_TILES].forEach(writeImageJob),
  garden: generateGarden,
  identity: () => IDENTITY_IMAGES.forEach(writeImageJob),
  // The renderer imports atlas.json, so it is loaded only after the atlas has been written.
  stills: async () => (await import('./stills/renderStills')).renderStills(),
};

/** Runs the groups named in `requestedNames`, or all of them if it is empty. */
async function generateArt(requestedNames: string[]): Promise<void> {
  const groupNames = Object.keys(GROUPS);
  const unknownName = requestedNames.find((name) => !groupNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`Unknown group "${unknownName}". Expected any of: ${groupNames.join(', ')}.`);
  }
  await loadCanvasKit();
  for (const [name, generateGroup] of Object.entries(GROUPS)) {
    if (requestedNames.length > 0 && !requestedNames.includes(name)) continue;
    console.time(name);
    await generateGroup();
    console.timeEnd(name);
  }
}

generateArt(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
