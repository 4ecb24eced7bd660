import { useRouter } from 'expo-router';

import { useSession, type SessionRequest } from '@/features/session';
import { useHaptic } from '@/shared/hooks/useHaptic';

/**
 * Returns a function for a setup screen's Start button, which reports whether a session started.
 * The second tap of a double tap meets the running session and does nothing.
 */
export function useStartSession(): (request: Omit<SessionRequest, 'source'>) => boolean {
  const router = useRouter();
  const playHaptic = useHaptic();
  const startSession = useSession((state) => state.startSession);
  return (request) => {
    if (startSession({ ...request, source: 'app' }) !== 'started') return false;
    playHaptic('press');
    router.replace('/running');
    return true;
  };
}
