import type { SessionKind } from '@/shared/constants/sessionKinds';
import { sharedStrings } from '@/shared/strings';
import { preventLineBreaks } from '@/shared/utils/preventLineBreaks';

const RESULT_MESSAGES: Record<SessionKind, (minutes: number) => string> = {
  focus: (minutes) =>
    `${minutes} quiet ${sharedStrings.formatMinuteUnit(minutes)}.\nThe koi noticed.`,
  breathe: (minutes) =>
    `${sharedStrings.formatMinutes(minutes)} of slow breathing.\nCarry it with you.`,
  sleep: () => 'Your sleep timer faded out.\nThe koi kept you company.',
};

export const sessionScreenStrings = {
  conflict: 'Finish or end the current session first.',
  start: 'Start',
  pause: 'Pause',
  resume: 'Resume',
  paused: 'Paused',
  end: 'End',
  showPond: 'Show the pond',
  formatEndTime: (time: string): string => `Ends at ${time}`,
  formatStartSummary: (endText: string, food: number): string =>
    `${endText} · ${preventLineBreaks(`earns ${food} food`)}`,
  formatMinutesLeft: (minutes: number): string => `${sharedStrings.formatMinutes(minutes)} left`,
  endTitle: 'End this session?',
  endMessages: {
    focus: 'It will earn no food and won’t count in your stats.',
    breathe: 'Ending early earns no food.',
    sleep: 'The sound will stop.\nEnding early earns no food.',
  },
  endConfirm: 'End session',
  endCancel: 'Keep going',
  formatResultTitle: (food: number): string => `+${food} food`,
  resultMessages: RESULT_MESSAGES,
  formatEarlierResult: (food: number): string => `Your last session earned ${food} food.`,
  backToPond: 'Back to the pond',
  showResult: 'Sleep timer finished. Show the result',
} as const;
