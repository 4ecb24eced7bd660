'worklet';

import type { SceneCircle } from '../../types';
import { createPondLayout } from '../layout/pondLayout';
import { selectLighting } from '../light';
import { FULL_TURN, offsetPoint } from '../math';
import { claimClearPose, type FreeWater } from './claimClearPose';
import { createDragonflies } from './dragonflies';
import { createDuck, createDucklings } from './ducks';
import { createFallenLeaves } from './fallenLeaves';
import { stepFloatingPlants } from './floatingPlants';
import { createFrog, stepFrog } from './frog';
import { ORBIT_GAP } from './koiCourse';
import { locateOnBody, stageKoi } from './stageKoi';
import { createTurtle } from './turtle';
import type { Duck, Koi, PondScene } from './types';

const KOI_HALF_WIDTH_PER_LENGTH = 0.16;
const KOI_DEPTH_FRACTION = 0.25;
/** The phases at which the swimming wave bends the body into a clear S, to either side. */
const S_CURVE_WAVE_PHASES = [1.2, 1.2 + Math.PI];
const MOON_RADIUS = 30;
const DUCK_SIZE = { length: 66, halfWidth: 17 };
const DUCK_FAMILY_SIZE = { length: 130, halfWidth: 17 };
/** From the tip of the bill to the center of the body. */
const DUCK_CENTER_OFFSET = 36;
const DRAGONFLY_SIZE = { length: 1, halfWidth: 20 };

function getKoiAppearance(koi: Koi, index: number): { depth: number; wavePhase: number } {
  return { depth: koi.maxDepth * KOI_DEPTH_FRACTION, wavePhase: S_CURVE_WAVE_PHASES[index % 2] };
}

function stageKoiAroundRing(school: Koi[], ring: SceneCircle): void {
  const radius = ring.radius + ORBIT_GAP;
  school.forEach((koi, index) => {
    const angle = (FULL_TURN * (index + 0.5)) / school.length;
    const pose = { heading: angle + Math.PI / 2, bend: koi.length / radius };
    stageKoi(koi, {
      ...offsetPoint(ring, angle, radius),
      ...pose,
      ...getKoiAppearance(koi, index),
    });
  });
}

function stageKoiInOpenWater(school: Koi[], water: FreeWater): void {
  // The longest koi are positioned first, while the largest gaps are free.
  const longestFirst = [...school].sort((first, second) => second.length - first.length);
  longestFirst.forEach((koi, index) => {
    const size = { length: koi.length, halfWidth: koi.length * KOI_HALF_WIDTH_PER_LENGTH };
    stageKoi(koi, { ...claimClearPose(water, size), ...getKoiAppearance(koi, index) });
  });
}

function stageDuck(species: Duck['species'], water: FreeWater, size: typeof DUCK_SIZE): Duck {
  const pose = claimClearPose(water, size);
  const center = locateOnBody(pose, size.length, DUCK_CENTER_OFFSET / size.length);
  return createDuck(species, center, pose.heading - pose.bend / 2);
}

/**
 * Arranges every creature into a picture in which none hides another. It is the first frame of a
 * pond, and the only one under Reduce Motion.
 */
export function composeScene(scene: PondScene): void {
  const { settings, layout } = scene;
  // The scene eases its anchors in place, so it needs its own copy of them.
  const { anchors } = createPondLayout(settings);
  const water = {
    // The water under a session's controls is kept free, like the water under the panel.
    layout: { ...layout, panel: layout.controls },
    random: scene.random,
    obstacles: [...scene.obstacles.overhead],
  };
  if (selectLighting(settings).moonOpacity > 0) {
    water.obstacles.push({ ...anchors.moon, radius: MOON_RADIUS });
  }
  scene.anchors = anchors;
  scene.ripples = [];
  scene.turtle = createTurtle(scene.anchors.baskingStone);
  scene.frog = createFrog();
  scene.fallenLeaves = createFallenLeaves(scene);
  stepFloatingPlants(scene, 0);
  stepFrog(scene, 0);

  const { placedItemIds } = settings;
  const school = scene.koi.filter(
    (koi) => !koi.collectibleId || placedItemIds.includes(koi.collectibleId),
  );
  if (settings.mode === 'breathe' && layout.ring) stageKoiAroundRing(school, layout.ring);
  else stageKoiInOpenWater(school, water);
  const motherSize = placedItemIds.includes('duckFamily') ? DUCK_FAMILY_SIZE : DUCK_SIZE;
  scene.ducks = [stageDuck('duck', water, motherSize), stageDuck('mandarinDuck', water, DUCK_SIZE)];
  scene.ducklings = createDucklings(scene.ducks[0]);
  scene.dragonflies = createDragonflies(() => claimClearPose(water, DRAGONFLY_SIZE));
  // Koi that are not placed yet come last, and take the water that is left.
  stageKoiInOpenWater(
    scene.koi.filter((koi) => !school.includes(koi)),
    water,
  );
}
