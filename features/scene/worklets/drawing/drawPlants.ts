'worklet';

import type { CollectibleId } from '../../types';
import type { AnchorName } from '../layout/pondLayout';
import { lerp, smoothstep } from '../math';
import { getPresence } from '../simulation/presence';
import type { FloatingPlant, PondScene } from '../simulation/types';
import { SPRITE_FRAMES, type SpriteName } from '../sprites';
import { addShadow, SHADOW_STYLES, type ShadowStyle } from './shadows';
import { addSprite, type SpritePose } from './spriteBatch';
import type { SpriteBatch } from './types';
import { listFloatingPlants } from '../simulation/floatingPlants';

interface RootedPlant {
  anchorName: AnchorName;
  collectibleId: CollectibleId | null;
  sprite: SpriteName;
  shadowSprite: SpriteName;
  shadowStyle: ShadowStyle;
  swayAngle: number;
}

/** From the lowest to the highest. */
// prettier-ignore
const ROOTED_PLANTS: RootedPlant[] = [
  { anchorName: 'waterIris', collectibleId: 'waterIris', sprite: 'waterIris', shadowSprite: 'waterIrisShadow', shadowStyle: SHADOW_STYLES.stems, swayAngle: 0.03 },
  { anchorName: 'cattails', collectibleId: 'cattails', sprite: 'cattails', shadowSprite: 'cattailsShadow', shadowStyle: SHADOW_STYLES.stems, swayAngle: 0.075 },
  { anchorName: 'cherryBlossom', collectibleId: 'cherryBlossom', sprite: 'cherryBough', shadowSprite: 'cherryBoughShadow', shadowStyle: SHADOW_STYLES.canopy, swayAngle: 0.022 },
  { anchorName: 'maple', collectibleId: null, sprite: 'mapleBough', shadowSprite: 'mapleBoughShadow', shadowStyle: SHADOW_STYLES.canopy, swayAngle: 0.02 },
  { anchorName: 'wisteria', collectibleId: 'wisteria', sprite: 'wisteria', shadowSprite: 'wisteriaShadow', shadowStyle: SHADOW_STYLES.canopy, swayAngle: 0.014 },
];

const FLOWER_SHADOWS: Partial<Record<SpriteName, SpriteName>> = {
  pinkLotus: 'pinkLotusShadow',
  whiteWaterLily: 'whiteWaterLilyShadow',
};
const FLOWER_SHADOW_STYLE = { height: 0.3, opacity: 0.55 };
/** The diameter of the leaf that the `leafShadow` sprite was painted for. */
const LEAF_SHADOW_DIAMETER = 116;
/** A newly placed plant grows from this fraction of its size. */
const SPROUT_SCALE = 0.6;
const BREEZE = { slowRate: 0.55, fastRate: 1.37, fastShare: 0.35, phasePerUnit: 0.006 };
/** Hides the filtered edge of a bank sprite outside the window. */
const BANK_OVERSCAN = 1.5;

/** Under Reduce Motion a plant only fades in. */
function getGrowth(scene: PondScene, presence: number): number {
  if (presence === 1 || scene.settings.isMotionReduced) return 1;
  return lerp(SPROUT_SCALE, 1, smoothstep(0, 1, presence));
}

function poseFloatingPlant(scene: PondScene, plant: FloatingPlant): SpritePose {
  const opacity = getPresence(scene, plant.collectibleId);
  const { x, y, rotation } = plant;
  return { x, y, rotation, scale: plant.scale * getGrowth(scene, opacity), opacity };
}

export function addLeafShadows(batch: SpriteBatch, scene: PondScene): void {
  for (const { x, y, radius } of scene.leaves) {
    const scale = (2 * radius) / LEAF_SHADOW_DIAMETER;
    // A smaller leaf casts a fainter shadow.
    const pose = { x, y, rotation: 0, scale, opacity: Math.sqrt(scale) };
    addShadow(batch, SPRITE_FRAMES.leafShadow, pose, SHADOW_STYLES.bed);
  }
}

export function addFloatingPlants(batch: SpriteBatch, scene: PondScene): void {
  for (const plant of listFloatingPlants(scene)) {
    const pose = poseFloatingPlant(scene, plant);
    const shadowSprite = FLOWER_SHADOWS[plant.sprite];
    if (shadowSprite) addShadow(batch, SPRITE_FRAMES[shadowSprite], pose, FLOWER_SHADOW_STYLE);
    addSprite(batch, SPRITE_FRAMES[plant.sprite], pose);
  }
}

export function addBaskingStone(batch: SpriteBatch, scene: PondScene): void {
  addSprite(batch, SPRITE_FRAMES.baskingStone, { ...scene.anchors.baskingStone, opacity: 1 });
}

export function addBanks(batch: SpriteBatch, scene: PondScene): void {
  const { width, height, bankScale } = scene.layout;
  const addBank = (sprite: SpriteName, x: number, y: number): void =>
    addSprite(batch, SPRITE_FRAMES[sprite], { x, y, rotation: 0, scale: bankScale, opacity: 1 });
  addBank('bankTopLeft', -BANK_OVERSCAN, -BANK_OVERSCAN);
  addBank('bankBottomLeft', -BANK_OVERSCAN, height + BANK_OVERSCAN);
  addBank('bankBottomRight', width + BANK_OVERSCAN, height + BANK_OVERSCAN);
}

/** From -1 to 1. A gust crosses the pond, so neighbors lean one after the other. */
function getBreeze(timeSeconds: number, x: number): number {
  const phase = x * BREEZE.phasePerUnit;
  const slow = Math.sin(timeSeconds * BREEZE.slowRate - phase);
  return lerp(slow, Math.sin(timeSeconds * BREEZE.fastRate - 2 * phase), BREEZE.fastShare);
}

function poseRootedPlant(scene: PondScene, plant: RootedPlant): SpritePose {
  const { x, y, rotation, scale } = scene.anchors[plant.anchorName];
  const opacity = getPresence(scene, plant.collectibleId);
  const sway = getBreeze(scene.timeSeconds, x + y) * plant.swayAngle;
  return { x, y, rotation: rotation + sway, scale: scale * getGrowth(scene, opacity), opacity };
}

export function addRootedPlantShadows(batch: SpriteBatch, scene: PondScene): void {
  for (const plant of ROOTED_PLANTS) {
    addShadow(
      batch,
      SPRITE_FRAMES[plant.shadowSprite],
      poseRootedPlant(scene, plant),
      plant.shadowStyle,
    );
  }
}

export function addRootedPlants(batch: SpriteBatch, scene: PondScene): void {
  for (const plant of ROOTED_PLANTS) {
    addSprite(batch, SPRITE_FRAMES[plant.sprite], poseRootedPlant(scene, plant));
  }
}
