import { sharedStrings } from '../shared/strings';

export const targetStrings = {
  sessionKinds: sharedStrings.sessionKinds,
  shortcutTitles: { ...sharedStrings.sessionKinds, breathe: 'Breathe 1 min' },
  shortcutCaptions: { focus: 'Start a session', breathe: '1 minute', sleep: 'Wind down' },
  startLabels: {
    focus: 'Start a Focus session',
    breathe: 'Start a 1-minute breathing session',
    sleep: 'Start a Sleep session',
  },
  pondWidgetName: 'Pond',
  pondWidgetDescription: 'See your pond, and start Focus, Breathe or Sleep.',
  breatheWidgetDescription: 'Take one minute to breathe with the koi.',
  focusWidgetDescription: 'Start a Focus session with one tap.',
  openApp: 'Open Stillpond',
  toggleSound: 'Play or pause the sound',
  nextSound: 'Next sound',
  countdownChannelName: 'Focus countdown',
} as const;
