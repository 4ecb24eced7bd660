'worklet';

import { MAX_STEP_SECONDS } from '../frameRate';
import type { AnchorName } from '../layout/pondLayout';
import { mixLighting, selectLighting } from '../light';
import { approachTarget, clamp, smoothstep } from '../math';
import { stepDragonflies } from './dragonflies';
import { stepDucks } from './ducks';
import { stepFallenLeaves } from './fallenLeaves';
import { stepFloatingPlants } from './floatingPlants';
import { stepFrog } from './frog';
import { stepKoi } from './koi';
import { stepPellets, stepStillPellets } from './pellets';
import { stepPresence } from './presence';
import { stepRipples } from './ripples';
import { stepTurtle } from './turtle';
import type { PondScene } from './types';

const LIGHT_TRANSITION_SECONDS = 0.9;
const ANCHOR_RESPONSE_RATE = 1.6;
const BREATH_LAG_RATE = 2;

function stepLighting(scene: PondScene, stepSeconds: number): void {
  const transition = scene.lightTransition;
  if (!transition) return;
  transition.progress += stepSeconds / LIGHT_TRANSITION_SECONDS;
  const target = selectLighting(scene.settings);
  const isFinished = transition.progress >= 1;
  scene.lighting = isFinished
    ? target
    : mixLighting(transition.from, target, smoothstep(0, 1, transition.progress));
  if (isFinished) scene.lightTransition = null;
  scene.needsRedraw = true;
}

function stepAnchors(scene: PondScene, stepSeconds: number): void {
  if (scene.anchorSeconds <= 0) return;
  scene.anchorSeconds -= stepSeconds;
  for (const name of Object.keys(scene.anchors) as AnchorName[]) {
    const anchor = scene.anchors[name];
    const target = scene.layout.anchors[name];
    for (const key of ['x', 'y', 'rotation', 'scale'] as const) {
      anchor[key] = approachTarget(anchor[key], target[key], ANCHOR_RESPONSE_RATE, stepSeconds);
    }
  }
}

function stepMotion(scene: PondScene, stepSeconds: number): void {
  scene.timeSeconds += stepSeconds;
  if (scene.finger) scene.finger.restSeconds += stepSeconds;
  scene.laggedBreathLevel = approachTarget(
    scene.laggedBreathLevel,
    scene.breathLevel,
    BREATH_LAG_RATE,
    stepSeconds,
  );
  stepAnchors(scene, stepSeconds);
  stepRipples(scene, stepSeconds);
  stepFloatingPlants(scene, stepSeconds);
  stepKoi(scene, stepSeconds);
  stepPellets(scene, stepSeconds);
  stepDucks(scene, stepSeconds);
  stepTurtle(scene, stepSeconds);
  stepFrog(scene, stepSeconds);
  stepDragonflies(scene, stepSeconds);
  stepFallenLeaves(scene, stepSeconds);
}

/** Advances the pond by `elapsedSeconds` and returns whether it has to be drawn again. */
export function stepScene(scene: PondScene, elapsedSeconds: number): boolean {
  const stepSeconds = clamp(elapsedSeconds, 0, MAX_STEP_SECONDS);
  const { isMotionReduced } = scene.settings;
  stepLighting(scene, stepSeconds);
  stepPresence(scene, stepSeconds);
  if (isMotionReduced) stepStillPellets(scene, stepSeconds);
  else stepMotion(scene, stepSeconds);

  const shouldDraw = scene.needsRedraw || !isMotionReduced;
  scene.needsRedraw = false;
  return shouldDraw;
}
