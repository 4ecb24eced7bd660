import * as v from 'valibot';

import { BREATHING_PATTERN_IDS, preferencesSchema } from '@/features/preferences';
import { SESSION_KINDS, SESSION_MINUTE_LIMITS } from '@/shared/constants/sessionKinds';
import { MINUTE_SECONDS } from '@/shared/constants/time';

export const BACKUP_FORMAT = 'stillpond-backup';
export const BACKUP_VERSION = 1;

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
// Any offset is accepted. The output is UTC, as in the database.
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.toDate(),
  v.transform((date) => date.toISOString()),
);
// `isoDate` accepts 31 February, which `Date` reads as a day in March or as invalid.
const localDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((date) => new Date(date).getUTCDate() === Number(date.slice(-2))),
);

const sessionEntries = {
  id: v.pipe(v.string(), v.nonEmpty()),
  kind: v.picklist(SESSION_KINDS),
  source: v.picklist(['app', 'widget', 'liveActivity']),
  plannedSeconds: countSchema,
  elapsedSeconds: v.pipe(v.number(), v.finite(), v.minValue(0)),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  soundId: v.nullable(v.string()),
  breathPattern: v.nullable(v.picklist(BREATHING_PATTERN_IDS)),
};

export const finishedSessionSchema = v.pipe(
  v.variant('state', [
    v.object({
      ...sessionEntries,
      state: v.literal('completed'),
      endedLocalDate: localDateSchema,
      foodAwarded: countSchema,
    }),
    v.object({
      ...sessionEntries,
      state: v.literal('abandoned'),
      endedLocalDate: v.null(),
      foodAwarded: v.literal(0),
    }),
  ]),
  v.forward(
    v.check(({ kind, plannedSeconds }) => {
      const { min, max } = SESSION_MINUTE_LIMITS[kind];
      return plannedSeconds >= min * MINUTE_SECONDS && plannedSeconds <= max * MINUTE_SECONDS;
    }),
    ['plannedSeconds'],
  ),
);

export const unlockSchema = v.object({ collectibleId: v.string(), unlockedAt: timestampSchema });

/** Sound and collectible ids are plain strings: a later catalogue can hold more of them. */
export const backupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  preferences: v.object({ ...preferencesSchema.entries, lastSoundId: v.nullable(v.string()) }),
  pond: v.object({ food: countSchema, totalFed: countSchema, placedItemIds: v.array(v.string()) }),
  unlocks: v.array(unlockSchema),
  sessions: v.array(finishedSessionSchema),
});

export type Backup = v.InferOutput<typeof backupSchema>;

/** What a restore writes: a backup without its header. */
export type UserData = Pick<Backup, 'preferences' | 'pond' | 'unlocks' | 'sessions'>;

export type FinishedSession = UserData['sessions'][number];
