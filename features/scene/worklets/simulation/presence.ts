'worklet';

import type { CollectibleId } from '../../types';
import { moveTowardTarget } from '../math';
import type { PondScene } from './types';

const FADE_SECONDS = 2.2;
const VISITOR_FADE_SECONDS = 0.9;

/** From 0 (absent) to 1 (placed). A null `collectibleId` means that the pond always has it. */
export function getPresence(scene: PondScene, collectibleId: CollectibleId | null): number {
  return collectibleId === null ? 1 : (scene.presence[collectibleId] ?? 0);
}

/** The presence of a duck or a dragonfly. It is 0 during a session. */
export function getVisitorPresence(scene: PondScene, collectibleId: CollectibleId | null): number {
  return scene.visitorPresence * getPresence(scene, collectibleId);
}

function stepVisitorPresence(scene: PondScene, stepSeconds: number): void {
  const target = scene.settings.mode === 'pond' ? 1 : 0;
  if (scene.visitorPresence === target) return;
  const maxChange = stepSeconds / VISITOR_FADE_SECONDS;
  scene.visitorPresence = moveTowardTarget(scene.visitorPresence, target, maxChange);
  scene.needsRedraw = true;
}

export function stepPresence(scene: PondScene, stepSeconds: number): void {
  stepVisitorPresence(scene, stepSeconds);
  const { presence, settings } = scene;
  for (const id of settings.placedItemIds) presence[id] = presence[id] ?? 0;
  for (const id of Object.keys(presence) as CollectibleId[]) {
    const current = presence[id] ?? 0;
    const target = settings.placedItemIds.includes(id) ? 1 : 0;
    if (current === target) continue;
    presence[id] = moveTowardTarget(current, target, stepSeconds / FADE_SECONDS);
    scene.needsRedraw = true;
  }
}
