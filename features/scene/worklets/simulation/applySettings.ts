'worklet';

import type { SceneSettings } from '../../types';
import { createPondLayout, type PondLayout } from '../layout/pondLayout';
import { confineToWater } from '../layout/shoreline';
import { selectLighting } from '../light';
import type { Point } from '../math';
import { composeScene } from './composeScene';
import { listFloatingPlants, stepFloatingPlants } from './floatingPlants';
import { stepFrog } from './frog';
import { createObstacles } from './obstacles';
import type { PondScene, Swimmer } from './types';

const ANCHOR_TRANSITION_SECONDS = 5;
const RESIZE_SHORE_MARGIN = 50;

function listSwimmers(scene: PondScene): Swimmer[] {
  return [...scene.koi, ...scene.ducks, scene.turtle];
}

/** Keeps everything at the same fraction of the window, and in the water. */
function rescalePositions(scene: PondScene, previous: PondLayout): void {
  const { layout, turtle } = scene;
  const positions: Point[] = [
    ...listSwimmers(scene),
    ...scene.ducklings,
    ...scene.dragonflies,
    ...scene.fallenLeaves,
    ...scene.pellets,
  ];
  for (const position of positions) {
    position.x *= layout.width / previous.width;
    position.y *= layout.height / previous.height;
    confineToWater(layout.shoreline, position, RESIZE_SHORE_MARGIN);
  }
  for (const dragonfly of scene.dragonflies) dragonfly.waitSeconds = 0;
  scene.anchors = createPondLayout(scene.settings).anchors;
  if (turtle.activity === 'basking') {
    turtle.x = scene.anchors.baskingStone.x;
    turtle.y = scene.anchors.baskingStone.y;
  }
  scene.ripples = [];
  scene.finger = null;
  stepFloatingPlants(scene, 0);
  stepFrog(scene, 0);
}

function applyLayout(scene: PondScene, layout: PondLayout): void {
  const previous = scene.layout;
  scene.layout = layout;
  scene.anchorSeconds = ANCHOR_TRANSITION_SECONDS;
  for (const swimmer of listSwimmers(scene)) swimmer.waypointSeconds = 0;
  if (layout.width !== previous.width || layout.height !== previous.height) {
    rescalePositions(scene, previous);
  }
}

/** Omits the light and the panel's exact size, which do not require a new composition. */
function getCompositionKey(settings: SceneSettings): string {
  const { width, height, mode, ring, placedItemIds, panelRect, isMotionReduced } = settings;
  return JSON.stringify([width, height, mode, ring, placedItemIds, !panelRect, isMotionReduced]);
}

/** Applies `settings` to an existing `scene`. Lights, plants and collectibles then ease to them. */
export function applySettings(scene: PondScene, settings: SceneSettings): void {
  const previous = scene.settings;
  if (selectLighting(settings) !== selectLighting(previous)) {
    scene.lightTransition = { from: scene.lighting, progress: 0 };
  }
  scene.settings = settings;
  scene.needsRedraw = true;
  const layout = createPondLayout(settings);
  const plants = listFloatingPlants(scene);
  scene.obstacles = createObstacles(layout, plants, settings.placedItemIds);
  if (JSON.stringify(layout) !== JSON.stringify(scene.layout)) applyLayout(scene, layout);

  // Under Reduce Motion no swimmer steers around new obstacles, so the scene is composed again.
  if (settings.isMotionReduced && getCompositionKey(settings) !== getCompositionKey(previous)) {
    composeScene(scene);
  }
}
