import { useEffect, type ReactElement } from 'react';

import { useSession } from '@/features/session';
import { useToasts } from '@/shared/store/toastStore';

import { sessionScreenStrings } from '../strings';
import { ResultDialog } from './ResultDialog';

/** Shows the unseen result. When a link has already started the next session, a toast gives it. */
export function PendingResult(): ReactElement | null {
  const result = useSession((state) => state.pendingResult);
  const hasActiveSession = useSession((state) => state.activeSession !== null);
  const dismissResult = useSession((state) => state.dismissResult);
  const enqueueToast = useToasts((state) => state.enqueueToast);

  useEffect(() => {
    if (!result || !hasActiveSession) return;
    enqueueToast({ text: sessionScreenStrings.formatEarlierResult(result.foodAwarded) });
    dismissResult();
  }, [dismissResult, enqueueToast, hasActiveSession, result]);

  return result && !hasActiveSession ? <ResultDialog key={result.id} result={result} /> : null;
}
