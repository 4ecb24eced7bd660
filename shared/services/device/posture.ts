import { addHingeListener, getHinge } from 'expo-hinge';
import { addOrientationChangeListener } from 'expo-screen-orientation';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { foldingFeatureModule } from '@/modules/folding-feature';
import type { ReadonlyStore } from '@/shared/store/ReadonlyStore';

import { FLAT_POSTURE, type Posture } from '../Posture';

function readPosture(): Posture {
  if (!foldingFeatureModule) {
    return { isHalfOpened: getHinge()?.status === 'partiallyOpen', fold: null };
  }
  const feature = foldingFeatureModule.getFoldingFeature();
  if (!feature) return FLAT_POSTURE;
  const { isHalfOpened, isHorizontal, top, bottom } = feature;
  const orientation = isHorizontal ? 'horizontal' : 'vertical';
  return { isHalfOpened, fold: { orientation, top, bottom } };
}

export function createDevicePosture(): ReadonlyStore<Posture> {
  const store = createStore(readPosture);

  // The hinge reports every change of angle, and most leave the posture as it was.
  function updatePosture(): void {
    const posture = readPosture();
    const { isHalfOpened, fold } = store.getState();
    if (posture.isHalfOpened !== isHalfOpened || !shallow(posture.fold, fold)) {
      store.setState(posture, true);
    }
  }

  if (foldingFeatureModule) foldingFeatureModule.addListener('onChange', updatePosture);
  else addHingeListener(updatePosture);
  addOrientationChangeListener(updatePosture);
  return store;
}
