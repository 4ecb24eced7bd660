import type { SceneLight } from '@/features/scene/types';
import { createScene } from '@/features/scene/worklets/simulation/createScene';
import { stepFloatingPlants } from '@/features/scene/worklets/simulation/floatingPlants';
import { stepFrog } from '@/features/scene/worklets/simulation/frog';
import {
  addRipple,
  RIPPLE_STRENGTHS,
  stepRipples,
} from '@/features/scene/worklets/simulation/ripples';
import { stageKoi, type KoiStaging } from '@/features/scene/worklets/simulation/stageKoi';
import type { PondScene } from '@/features/scene/worklets/simulation/types';
import type { SpriteName } from '@/features/scene/worklets/sprites';

/** The part of the scene that the result card shows, in scene units. */
export const RESULT_CROP = { x: 0, y: 240, width: 390, height: 215.5 };

const SEED = 1;
const PELLET = { x: 208, y: 336, ageSeconds: 1 };
const RIPPLE_AGE_SECONDS = 0.6;
const KOI: (KoiStaging & { sprite: SpriteName })[] = [
  { sprite: 'koiKohaku', x: 186, y: 342, heading: -0.3, bend: -0.45, depth: 0, wavePhase: 1 },
  { sprite: 'koiGolden', x: 236, y: 356, heading: -2.45, bend: 0.6, depth: 0, wavePhase: 4 },
  { sprite: 'koiTancho', x: 190, y: 294, heading: 0.75, bend: 0.8, depth: 0.3, wavePhase: 2 },
  { sprite: 'koiAsagi', x: 208, y: 402, heading: -0.9, bend: -0.8, depth: 0.45, wavePhase: 0 },
];
const ANCHOR_POSITIONS = {
  maple: { x: 398, y: 200 },
  lotusCluster: { x: 14, y: 452 },
  lilyCluster: { x: 400, y: 470 },
  moon: { x: 62, y: 292 },
};

/** Koi coming to a pellet, with plants moved to the corners of `RESULT_CROP`. */
export function createResultScene(light: SceneLight): PondScene {
  const scene = createScene(
    {
      width: 390,
      height: 844,
      mode: 'pond',
      light,
      placedItemIds: ['pinkLotus'],
      panelRect: null,
      ring: null,
      isMotionReduced: false,
    },
    SEED,
  );
  scene.visitorPresence = 0;
  KOI.forEach((staging, index) => {
    scene.koi[index].sprite = staging.sprite;
    stageKoi(scene.koi[index], staging);
  });
  for (const name of Object.keys(ANCHOR_POSITIONS) as (keyof typeof ANCHOR_POSITIONS)[]) {
    Object.assign(scene.anchors[name], ANCHOR_POSITIONS[name]);
  }
  stepFloatingPlants(scene, 0);
  stepFrog(scene, 0);
  scene.pellets = [PELLET];
  addRipple(scene, PELLET, RIPPLE_STRENGTHS.pellet);
  stepRipples(scene, RIPPLE_AGE_SECONDS);
  return scene;
}
