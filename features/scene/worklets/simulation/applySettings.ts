'worklet';

import type { SceneSettings } from '../../types';
import { createPondLayout, type PondLayout } from '../layout/pondLayout';
import { confineToWater } from '../layout/shoreline';
import { selectLighting } from '../light';
import type { Point } from '../math';
import { stepFloatingPlants } from './floatingPlants';
import { stepFrog } from './frog';
import { createObstacles } from './obstacles';
import { settleScene } from './stepScene';
import type { PondScene, Swimmer } from './types';

const ANCHOR_TRANSITION_SECONDS = 5;
const RESIZE_SHORE_MARGIN = 50;
/** Long enough for the slowest swimmer to leave the ring. */
const STILL_REARRANGEMENT_SECONDS = 12;

function listSwimmers(scene: PondScene): Swimmer[] {
  return [...scene.koi, ...scene.ducks, scene.turtle];
}

/** Keeps everything at the same fraction of the window, and in the water. */
function fitToWindow(scene: PondScene, previous: PondLayout): void {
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
  const isResized = layout.width !== previous.width || layout.height !== previous.height;
  if (isResized) fitToWindow(scene, previous);

  // A still pond cannot swim clear of a ring, so it cuts to the result.
  const hasNewRing = JSON.stringify(layout.ring) !== JSON.stringify(previous.ring);
  if (scene.settings.isMotionReduced && (isResized || hasNewRing)) {
    settleScene(scene, STILL_REARRANGEMENT_SECONDS);
  }
}

/** Hands new settings to a living pond. Lights, plants and collectibles then ease to them. */
export function applySettings(scene: PondScene, settings: SceneSettings): void {
  if (selectLighting(settings) !== selectLighting(scene.settings)) {
    scene.lightTransition = { from: scene.lighting, progress: 0 };
  }
  scene.settings = settings;
  scene.needsRedraw = true;
  if (settings.isMotionReduced) scene.ripples = [];
  const layout = createPondLayout(settings);
  const plants = scene.leaves.concat(scene.flowers);
  scene.obstacles = createObstacles(layout, plants, settings.placedItemIds);
  if (JSON.stringify(layout) !== JSON.stringify(scene.layout)) applyLayout(scene, layout);
}
