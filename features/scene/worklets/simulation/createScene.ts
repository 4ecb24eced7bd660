'worklet';

import type { SceneSettings } from '../../types';
import { createPondLayout } from '../layout/pondLayout';
import { selectLighting } from '../light';
import { findNearest, getDistance, smoothstep, type Point } from '../math';
import { createDragonflies } from './dragonflies';
import { createDuck, createDucklings } from './ducks';
import { createFallenLeaves } from './fallenLeaves';
import { createFloatingPlant, FLOWER_SPECS, LEAF_SPECS } from './floatingPlants';
import { createFrog } from './frog';
import { createKoiSchool } from './koi';
import { createObstacles } from './obstacles';
import { findOpenWater } from './openWater';
import { settleScene } from './stepScene';
import { createTurtle } from './turtle';
import type { PondScene } from './types';

const PREFERRED_SPACING = 220;
/** Long enough for every koi to be under way and curved in the first frame. */
const WARM_UP_SECONDS = 4;

function populateScene(scene: PondScene): void {
  const takenPositions: Point[] = [];
  const findPosition = (): Point => {
    const position = findOpenWater(scene, scene.obstacles.overhead, (point) => {
      const neighbor = findNearest(takenPositions, point);
      return neighbor ? smoothstep(0, PREFERRED_SPACING, getDistance(neighbor, point)) : 1;
    });
    takenPositions.push(position);
    return position;
  };
  scene.koi = createKoiSchool(scene.random, findPosition);
  scene.ducks = [
    createDuck('duck', findPosition(), 0.4),
    createDuck('mandarinDuck', findPosition(), 3.4),
  ];
  scene.ducklings = createDucklings(scene.ducks[0]);
  scene.dragonflies = createDragonflies(findPosition);
  scene.fallenLeaves = createFallenLeaves(scene);
}

/** The same `settings` and `seed` always give the same pond. */
export function createScene(settings: SceneSettings, seed: number): PondScene {
  const layout = createPondLayout(settings);
  const leaves = LEAF_SPECS.map(createFloatingPlant);
  const flowers = FLOWER_SPECS.map(createFloatingPlant);
  const scene: PondScene = {
    settings,
    layout,
    anchors: createPondLayout(settings).anchors,
    anchorSeconds: 0,
    random: { seed },
    timeSeconds: 0,
    lighting: selectLighting(settings),
    lightTransition: null,
    presence: Object.fromEntries(settings.placedItemIds.map((id) => [id, 1])),
    visitorPresence: settings.mode === 'pond' ? 1 : 0,
    breathLevel: 0,
    laggedBreathLevel: 0,
    needsRedraw: true,
    koi: [],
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
  populateScene(scene);
  settleScene(scene, WARM_UP_SECONDS);
  return scene;
}
