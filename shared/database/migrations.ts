/**
 * Entry N upgrades schema version N to N + 1. A released entry never changes; append a new one.
 * Column names are the field names of the records. Times are ISO 8601 in UTC, booleans 0 or 1.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('focus', 'breathe', 'sleep')),
    state TEXT NOT NULL CHECK (state IN ('running', 'paused', 'completed', 'abandoned')),
    source TEXT NOT NULL CHECK (source IN ('app', 'widget', 'liveActivity')),
    plannedSeconds INTEGER NOT NULL,
    elapsedSeconds REAL NOT NULL,
    startedAt TEXT NOT NULL,
    endsAt TEXT,
    endedAt TEXT,
    endedLocalDate TEXT,
    foodAwarded INTEGER NOT NULL,
    soundId TEXT,
    breathPattern TEXT,
    isSoundPaused INTEGER NOT NULL,
    isResultPending INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  -- The indexed expression is 1 for every included row, so at most one session is active.
  CREATE UNIQUE INDEX activeSession ON sessions (state IN ('running', 'paused'))
    WHERE state IN ('running', 'paused');
  CREATE INDEX pendingResults ON sessions (isResultPending) WHERE isResultPending = 1;
  CREATE INDEX completedFocusByDate ON sessions (endedLocalDate, plannedSeconds)
    WHERE kind = 'focus' AND state = 'completed';

  CREATE TABLE pond (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    food INTEGER NOT NULL DEFAULT 0,
    totalFed INTEGER NOT NULL DEFAULT 0,
    placedItemIds TEXT NOT NULL DEFAULT '[]',
    snapshotPath TEXT,
    snapshotAt TEXT
  ) STRICT;
  INSERT INTO pond (id) VALUES (1);

  CREATE TABLE unlocks (
    collectibleId TEXT PRIMARY KEY NOT NULL,
    unlockedAt TEXT NOT NULL
  ) STRICT;

  -- A null column, or a missing row, reads as the default.
  CREATE TABLE preferences (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    defaultFocusMin INTEGER,
    lastBreatheMin INTEGER,
    lastSleepMin INTEGER,
    breathPattern TEXT,
    focusSoundId TEXT,
    appearance TEXT,
    haptics INTEGER,
    notifyOnEnd INTEGER,
    breatheChime INTEGER,
    keepAwakeDuringFocus INTEGER,
    showWholeMinutes INTEGER
  ) STRICT;
  `,
];
