import type { SoundSource } from '@/shared/services/AudioOutput';

import { soundStrings } from './strings';

export interface Sound extends SoundSource {
  id: keyof typeof soundStrings.titles;
  title: string;
  category: keyof typeof soundStrings.categories;
}

function defineLoop(id: Sound['id'], category: Sound['category'], file: number): Sound {
  return { id, title: soundStrings.titles[id], category, file, loop: true };
}

export const SOUND_CATALOGUE: readonly Sound[] = [
  defineLoop('rain-on-leaves', 'nature', require('@/assets/sounds/rain-on-leaves.m4a')),
  defineLoop('slow-waves', 'nature', require('@/assets/sounds/slow-waves.m4a')),
  defineLoop('garden-stream', 'nature', require('@/assets/sounds/garden-stream.m4a')),
  defineLoop('summer-night', 'nature', require('@/assets/sounds/summer-night.m4a')),
  defineLoop('wind-in-the-pines', 'nature', require('@/assets/sounds/wind-in-the-pines.m4a')),
  defineLoop('paper-lantern', 'music', require('@/assets/sounds/paper-lantern.m4a')),
  defineLoop('moon-on-water', 'music', require('@/assets/sounds/moon-on-water.m4a')),
  defineLoop('koto-garden', 'music', require('@/assets/sounds/koto-garden.m4a')),
];

/** A null or unknown `soundId` selects the first sound. */
export function getSound(soundId: string | null): Sound {
  return SOUND_CATALOGUE.find(({ id }) => id === soundId) ?? SOUND_CATALOGUE[0];
}

/** The other sounds, in catalogue order from the one after `soundId`, wrapping around. */
export function listFollowingSounds(soundId: string | null): Sound[] {
  const index = SOUND_CATALOGUE.indexOf(getSound(soundId));
  return [...SOUND_CATALOGUE.slice(index + 1), ...SOUND_CATALOGUE.slice(0, index)];
}
