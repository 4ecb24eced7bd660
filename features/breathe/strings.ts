export const breatheStrings = {
  patterns: { even: 'Even 4-4', '478': 'Relax 4-7-8' },
  patternDescriptions: {
    even: 'In for 4, out for 4',
    '478': 'In for 4, hold for 7, out for 8',
  },
  cues: { settle: 'Settle in', in: 'In', hold: 'Hold', out: 'Out' },
  length: 'Length',
  pattern: 'Breathing pattern',
  formatPreviewLabel: (description: string): string => `Pattern preview: ${description}`,
  chime: 'Chime',
  formatPausedMessage: (timeLeft: string): string =>
    `${timeLeft} left.\nEnding early earns no food.`,
} as const;
