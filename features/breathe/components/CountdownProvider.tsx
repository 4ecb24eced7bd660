import { createContext, type ReactElement, type ReactNode } from 'react';

import type { Session } from '@/features/session';
import { useRemainingSeconds } from '@/features/sessionScreens';

export const RemainingSecondsContext = createContext(0);

/** Gives the title and the ring one tick, so that they change in the same commit. */
export function CountdownProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactElement {
  return (
    <RemainingSecondsContext value={useRemainingSeconds(session)}>
      {children}
    </RemainingSecondsContext>
  );
}
