import type { SessionActivity } from '@/shared/services/ActivityHost';

/** Like the system's activity, `activity` outlives the process. */
export function createFakeActivityHost() {
  const activityHost = {
    activity: null as SessionActivity | null,
    showActivity: jest.fn(async (activity: SessionActivity): Promise<void> => {
      activityHost.activity = activity;
    }),
    endActivities: jest.fn(async (): Promise<void> => {
      activityHost.activity = null;
    }),
  };
  return activityHost;
}
