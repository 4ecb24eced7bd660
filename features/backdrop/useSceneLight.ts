import { selectSceneLight, type SceneLight } from '@/features/scene';
import { useClockValue } from '@/shared/hooks/useClockValue';
import { getLocalHour } from '@/shared/utils/localTime';

export function useSceneLight(): SceneLight {
  return useClockValue((clock) =>
    selectSceneLight(getLocalHour(clock.getTimeMs(), clock.getLocaleSettings())),
  );
}
