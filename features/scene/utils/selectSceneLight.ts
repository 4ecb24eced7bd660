import type { SceneLight } from '../types';

const START_HOURS = { morning: 5, day: 10, dusk: 17, night: 20 };

/** `localHour` is from 0 to 23. */
export function selectSceneLight(localHour: number): SceneLight {
  if (localHour < START_HOURS.morning || localHour >= START_HOURS.night) return 'night';
  if (localHour < START_HOURS.day) return 'morning';
  return localHour < START_HOURS.dusk ? 'day' : 'dusk';
}
