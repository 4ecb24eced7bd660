export interface SessionActivity {
  kind: 'focus' | 'sleep';
  title: string;
  /** The end time, or that the session is paused. */
  status: string;
  /** Replaces `title` and `status` after the end time, when the app can be suspended. */
  finishedTitle: string;
  finishedStatus: string;
  plannedMs: number;
  timer:
    | { isPaused: false; endTimeMs: number }
    | { isPaused: true; remainingMs: number; remainingText: string };
}

/** Shows a session outside the app: a Live Activity on iOS, an ongoing notification on Android. */
export interface ActivityHost {
  /** Updates the existing activity, or starts one. Rejects when the system refuses it. */
  showActivity(activity: SessionActivity): Promise<void>;
  /** Removes every activity at once, including those of an earlier process. */
  endActivities(): Promise<void>;
}
