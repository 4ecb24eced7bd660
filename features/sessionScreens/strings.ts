import type { SessionKind } from '@/shared/constants/sessionKinds';
import { sharedStrings } from '@/shared/strings';

const RESULT_MESSAGES: Record<SessionKind, (minutes: number) => string> = {
  focus: (minutes) => `${minutes} quiet ${sharedStrings.minuteUnit(minutes)}. The koi noticed.`,
  breathe: (minutes) => `${sharedStrings.minutes(minutes)} of slow breathing. Carry it with you.`,
  sleep: () => 'Your sleep timer faded out. The koi kept you company.',
};

export const sessionScreenStrings = {
  conflict: 'Finish or end the current session first.',
  start: 'Start',
  pause: 'Pause',
  resume: 'Resume',
  paused: 'Paused',
  end: 'End',
  showPond: 'Show the pond',
  endsAt: (time: string): string => `Ends at ${time}`,
  startSummary: (endText: string, food: number): string => `${endText} · earns ${food} food`,
  minutesLeft: (minutes: number): string => `${sharedStrings.minutes(minutes)} left`,
  endTitle: 'End this session?',
  endMessages: {
    focus: "It will earn no food and won't count in your stats.",
    breathe: 'Ending early earns no food.',
    sleep: 'The sound will stop. Ending early earns no food.',
  },
  endConfirm: 'End session',
  endCancel: 'Keep going',
  resultTitle: (food: number): string => `+${food} food`,
  resultMessages: RESULT_MESSAGES,
  backToPond: 'Back to the pond',
  showResult: 'Sleep timer finished. Show the result',
} as const;
