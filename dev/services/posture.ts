import { createStore } from 'zustand';

import { FLAT_POSTURE, type Posture } from '@/shared/services/Posture';
import type { ReadonlyStore } from '@/shared/store/ReadonlyStore';

import { previewSettings } from '../previewSettings';

const HINGE_HEIGHT = 8;

function readPosture(): Posture {
  if (!previewSettings.getState().isFolded) return FLAT_POSTURE;
  const top = (innerHeight - HINGE_HEIGHT) / 2;
  return {
    isHalfOpened: true,
    fold: { orientation: 'horizontal', top, bottom: top + HINGE_HEIGHT },
  };
}

export function createPreviewPosture(): ReadonlyStore<Posture> {
  const posture = createStore(readPosture);
  const updatePosture = (): void => posture.setState(readPosture(), true);
  previewSettings.subscribe(updatePosture);
  addEventListener('resize', updatePosture);
  return posture;
}
