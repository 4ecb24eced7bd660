export const SESSION_KINDS = ['focus', 'breathe', 'sleep'] as const;

export type SessionKind = (typeof SESSION_KINDS)[number];

export const SESSION_MINUTE_LIMITS: Record<SessionKind, { min: number; max: number }> = {
  focus: { min: 1, max: 60 },
  breathe: { min: 1, max: 10 },
  sleep: { min: 15, max: 60 },
};
