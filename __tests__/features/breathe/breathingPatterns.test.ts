import { calculateLeadInSeconds, getBreathingPhase } from '@/features/breathe/breathingPatterns';

test.each([
  ['even', 60, 4],
  ['478', 60, 3],
  ['even', 600, 8],
] as const)(
  'pattern %s over %i s has a lead-in of %i s',
  (patternId, plannedSeconds, expectedSeconds) => {
    expect(calculateLeadInSeconds(patternId, plannedSeconds)).toBe(expectedSeconds);
  },
);

test.each(['even', '478'] as const)(
  'every length of pattern %s ends on a complete Out',
  (patternId) => {
    for (let plannedSeconds = 60; plannedSeconds <= 600; plannedSeconds += 60) {
      const lastSecond = plannedSeconds - calculateLeadInSeconds(patternId, plannedSeconds) - 1;
      expect(getBreathingPhase(patternId, lastSecond)).toEqual({ cue: 'out', seconds: 1 });
    }
  },
);

test.each([
  [-3, 'settle', 3],
  [0, 'in', 4],
  [3, 'in', 1],
  [4, 'hold', 7],
  [11, 'out', 8],
  [19, 'in', 4],
])('4-7-8 at %i s is "%s" with %i s left', (breathingSeconds, cue, seconds) => {
  expect(getBreathingPhase('478', breathingSeconds)).toEqual({ cue, seconds });
});
