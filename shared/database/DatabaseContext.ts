import { createContext } from 'react';

import { useRequiredContext } from '@/shared/hooks/useRequiredContext';
import type { Database } from '@/shared/services/Database';

export const DatabaseContext = createContext<Database | null>(null);
DatabaseContext.displayName = 'DatabaseContext';

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext);
}
