import type { SessionActivity } from '@/shared/services/ActivityHost';

export const ACTIVITY_END_TIME_MS = Date.parse('2027-01-13T10:25:00Z');

export const RUNNING_FOCUS: SessionActivity = {
  kind: 'focus',
  title: 'Focus',
  status: 'Ends at 10:25',
  finishedTitle: 'Focus complete',
  finishedStatus: 'You earned 5 food for the koi.',
  plannedMs: 1_500_000,
  timer: { isPaused: false, endTimeMs: ACTIVITY_END_TIME_MS },
};

export const PAUSED_FOCUS: SessionActivity = {
  ...RUNNING_FOCUS,
  status: 'Paused',
  timer: { isPaused: true, remainingMs: 600_000, remainingText: '10:00' },
};

export const RUNNING_SLEEP: SessionActivity = {
  ...RUNNING_FOCUS,
  kind: 'sleep',
  title: 'Sleep',
  finishedTitle: 'Sleep timer finished',
};
