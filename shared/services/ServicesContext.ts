import { createContext } from 'react';

import { useRequiredContext } from '@/shared/hooks/useRequiredContext';

import type { Services } from './Services';

export const ServicesContext = createContext<Services | null>(null);
ServicesContext.displayName = 'ServicesContext';

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
