export const notificationStrings = {
  titles: { focus: 'Focus complete', sleep: 'Sleep timer finished' },
  formatBody: (food: number): string => `You earned ${food} food for the koi.`,
} as const;
