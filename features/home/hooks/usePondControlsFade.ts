import { useSegments } from 'expo-router';
import { useAnimatedStyle, withTiming, type AnimatedStyle } from 'react-native-reanimated';

import { SESSION_KINDS } from '@/shared/constants/sessionKinds';
import { DURATION_MS } from '@/shared/constants/tokens';

const SESSION_ROUTE_NAMES: string[] = [...SESSION_KINDS, 'running'];

/** iOS fades only the incoming screen, and a transparent one would show these controls through it. */
export function usePondControlsFade(): AnimatedStyle<{ opacity: number }> {
  const [routeName] = useSegments() as string[];
  const opacity = SESSION_ROUTE_NAMES.includes(routeName) ? 0 : 1;
  return useAnimatedStyle(() => ({ opacity: withTiming(opacity, { duration: DURATION_MS.fast }) }));
}
