import { randomExponential, randomLcg } from 'd3-random';

import type { FinishedSession } from '@/features/backup/backupSchema';
import { calculateFoodAward } from '@/features/session';
import type { SessionKind } from '@/shared/constants/sessionKinds';
import { HOUR_MINUTES, MINUTE_MS, MINUTE_SECONDS, SECOND_MS } from '@/shared/constants/time';
import type { LocaleSettings } from '@/shared/services/Clock';
import { getLocalDate } from '@/shared/utils/localTime';

const DAY_MS = 24 * HOUR_MINUTES * MINUTE_MS;
const ABANDONED_PROBABILITY = 0.08;
const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

interface SessionPlan {
  kind: SessionKind;
  minutes: number;
}

/** Each entry is equally likely, so repetition sets the mix. */
const SESSION_PLANS: SessionPlan[] = [
  { kind: 'focus', minutes: 15 },
  { kind: 'focus', minutes: 20 },
  { kind: 'focus', minutes: 25 },
  { kind: 'focus', minutes: 25 },
  { kind: 'focus', minutes: 25 },
  { kind: 'focus', minutes: 30 },
  { kind: 'focus', minutes: 45 },
  { kind: 'breathe', minutes: 1 },
  { kind: 'breathe', minutes: 3 },
  { kind: 'sleep', minutes: 30 },
];
const ONE_FOOD_PLAN: SessionPlan = { kind: 'focus', minutes: 5 };

interface HistoryOptions {
  /** The newest session ends at this time. */
  nowMs: number;
  locale: LocaleSettings;
  seed: number;
  sessionsPerDay: number;
  /** The history ends when it reaches either limit. */
  maxSessionCount: number;
  maxFoodEarned: number;
}

/** Generates finished sessions, oldest first. Equal options give an equal history. */
export function generateSessions(options: HistoryOptions): FinishedSession[] {
  const random = randomLcg(options.seed);
  const createIntervalMs = randomExponential.source(random)(options.sessionsPerDay / DAY_MS);
  const sessions: FinishedSession[] = [];
  let remainingFood = options.maxFoodEarned;
  let endTimeMs = options.nowMs;

  while (sessions.length < options.maxSessionCount && remainingFood > 0) {
    const plan = SESSION_PLANS[Math.floor(random() * SESSION_PLANS.length)];
    const isWithinFoodLimit = calculateFoodAward(plan.minutes * MINUTE_SECONDS) <= remainingFood;
    const { kind, minutes } = isWithinFoodLimit ? plan : ONE_FOOD_PLAN;
    const plannedSeconds = minutes * MINUTE_SECONDS;
    const isAbandoned = random() < ABANDONED_PROBABILITY;
    const elapsedSeconds = isAbandoned ? Math.floor(random() * plannedSeconds) : plannedSeconds;
    const session: FinishedSession = {
      id: UUID_TEMPLATE.replace(/x/g, () => Math.floor(random() * 16).toString(16)),
      kind,
      source: 'app',
      plannedSeconds,
      elapsedSeconds,
      startedAt: new Date(endTimeMs - elapsedSeconds * SECOND_MS).toISOString(),
      endedAt: new Date(endTimeMs).toISOString(),
      soundId: null,
      breathPattern: kind === 'breathe' ? 'even' : null,
      ...(isAbandoned
        ? { state: 'abandoned', endedLocalDate: null, foodAwarded: 0 }
        : {
            state: 'completed',
            endedLocalDate: getLocalDate(endTimeMs, options.locale),
            foodAwarded: calculateFoodAward(plannedSeconds),
          }),
    };
    sessions.push(session);
    remainingFood -= session.foodAwarded;
    endTimeMs -= Math.ceil(createIntervalMs());
  }
  return sessions.reverse();
}
