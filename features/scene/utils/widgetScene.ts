import type { CollectibleId } from '../types';
import { createScene } from '../worklets/simulation/createScene';
import { createDuck, createDucklings } from '../worklets/simulation/ducks';
import { stageKoi, type KoiStaging } from '../worklets/simulation/stageKoi';
import type { PondScene } from '../worklets/simulation/types';

const WIDTH_POINTS = 504;
const HEIGHT_POINTS = 238;
/** The widget's buttons cover the rest. */
const UNCOVERED_FRACTION = 0.64;
const SEED = 1;

/** Gives an image of 720 x 340 pixels. */
export const WIDGET_PIXELS_PER_POINT = 720 / WIDTH_POINTS;

// The scene is 813 units wide, and the buttons begin at y = 245. Residents are staged rather than
// simulated, so that each placed one shows, and the small widget's central square has a koi.
const KOI_STAGINGS: KoiStaging[] = [
  { x: 452, y: 128, heading: -0.25, bend: 0.5, depth: 0, wavePhase: 1 },
  { x: 488, y: 160, heading: -2.1, bend: 0.7, depth: 0.1, wavePhase: 4 },
  { x: 330, y: 300, heading: 3.3, bend: 0.6, depth: 0.4, wavePhase: 2 },
  { x: 600, y: 310, heading: -0.2, bend: -0.5, depth: 0.4, wavePhase: 0 },
  { x: 452, y: 200, heading: -0.3, bend: -0.6, depth: 0, wavePhase: 3 },
  { x: 452, y: 66, heading: 0.35, bend: 0.5, depth: 0, wavePhase: 5 },
];
const DUCK_POSE = { x: 286, y: 136, heading: -0.2 };
const MANDARIN_DUCK_POSE = { x: 560, y: 138, heading: 3.3 };
const DRAGONFLY_POSITIONS = [
  { x: 272, y: 62 },
  { x: 640, y: 96 },
];

function stageResidents(scene: PondScene): void {
  scene.koi.forEach((koi, index) => stageKoi(koi, KOI_STAGINGS[index]));
  scene.ducks = [
    createDuck('duck', DUCK_POSE, DUCK_POSE.heading),
    createDuck('mandarinDuck', MANDARIN_DUCK_POSE, MANDARIN_DUCK_POSE.heading),
  ];
  scene.ducklings = createDucklings(scene.ducks[0]);
  scene.dragonflies.forEach((dragonfly, index) => {
    Object.assign(dragonfly, DRAGONFLY_POSITIONS[index]);
  });
}

export function createWidgetScene(placedItemIds: readonly CollectibleId[]): PondScene {
  const panelY = HEIGHT_POINTS * UNCOVERED_FRACTION;
  const scene = createScene(
    {
      width: WIDTH_POINTS,
      height: HEIGHT_POINTS,
      mode: 'pond',
      light: 'day',
      placedItemIds,
      panelRect: { x: 0, y: panelY, width: WIDTH_POINTS, height: HEIGHT_POINTS - panelY },
      ring: null,
      isMotionReduced: false,
    },
    SEED,
  );
  stageResidents(scene);
  return scene;
}
