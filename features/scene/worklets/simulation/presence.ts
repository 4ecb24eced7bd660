'worklet';

import type { CollectibleId } from '@/features/pond';

import { moveToward } from '../math';
import type { PondScene } from './types';

const FADE_SECONDS = 2.2;

/** From 0 (absent) to 1 (placed). A null `collectibleId` means that the pond always has it. */
export function getPresence(scene: PondScene, collectibleId: CollectibleId | null): number {
  return collectibleId === null ? 1 : (scene.presence[collectibleId] ?? 0);
}

export function stepPresence(scene: PondScene, stepSeconds: number): void {
  const { presence, settings } = scene;
  for (const id of settings.placedItemIds) presence[id] = getPresence(scene, id);
  for (const id of Object.keys(presence) as CollectibleId[]) {
    const current = getPresence(scene, id);
    const target = settings.placedItemIds.includes(id) ? 1 : 0;
    if (current === target) continue;
    presence[id] = moveToward(current, target, stepSeconds / FADE_SECONDS);
    scene.needsRedraw = true;
  }
}
