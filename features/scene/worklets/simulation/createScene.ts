'worklet';

import type { SceneSettings } from '../../types';
import { createPondLayout } from '../layout/pondLayout';
import { selectLighting } from '../light';
import { composeScene } from './composeScene';
import { createFloatingPlant, FLOWER_SPECS, LEAF_SPECS } from './floatingPlants';
import { createFrog } from './frog';
import { createKoiSchool } from './koi';
import { createObstacles } from './obstacles';
import { createTurtle } from './turtle';
import type { PondScene } from './types';

/** The same `settings` and `seed` always give the same pond. */
export function createScene(settings: SceneSettings, seed: number): PondScene {
  const layout = createPondLayout(settings);
  const random = { seed };
  const leaves = LEAF_SPECS.map(createFloatingPlant);
  const flowers = FLOWER_SPECS.map(createFloatingPlant);
  const scene: PondScene = {
    settings,
    layout,
    anchors: layout.anchors,
    anchorSeconds: 0,
    random,
    timeSeconds: 0,
    lighting: selectLighting(settings),
    lightTransition: null,
    presence: Object.fromEntries(settings.placedItemIds.map((id) => [id, 1])),
    visitorPresence: settings.mode === 'pond' ? 1 : 0,
    breathLevel: 0,
    laggedBreathLevel: 0,
    needsRedraw: true,
    koi: createKoiSchool(random),
    ducks: [],
    ducklings: [],
    turtle: createTurtle(layout.anchors.baskingStone),
    frog: createFrog(),
    dragonflies: [],
    leaves,
    flowers,
    fallenLeaves: [],
    pellets: [],
    ripples: [],
    finger: null,
    obstacles: createObstacles(layout, leaves.concat(flowers), settings.placedItemIds),
  };
  composeScene(scene);
  return scene;
}
