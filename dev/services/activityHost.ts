import type { ActivityHost } from '@/shared/services/ActivityHost';

/** Logs what a phone would show on its Lock Screen. */
export const previewActivityHost: ActivityHost = {
  showActivity: async (activity) => console.info('showActivity', activity),
  endActivities: async () => console.info('endActivities'),
};
