import { formatRgbColor } from './formatRgbColor';
import type { SceneSettings } from '../types';
import { getWaterColor, selectLighting } from '../worklets/light';

/** The placeholder color of the pond in the light of `settings`. */
export function getWaterBackdropColor(settings: SceneSettings): string {
  return formatRgbColor(getWaterColor(selectLighting(settings)));
}
