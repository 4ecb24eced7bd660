import { BREATHING_PATTERN_IDS } from '@/features/preferences';
import { SESSION_MINUTE_LIMITS } from '@/shared/constants/sessionKinds';
import { MINUTE_SECONDS } from '@/shared/constants/time';
import type { Database, SqlValue } from '@/shared/services/Database';
import { clampNumber } from '@/shared/utils/clampNumber';

import type { Session } from './sessionRules';

const COLUMNS = [
  'id',
  'kind',
  'state',
  'source',
  'plannedSeconds',
  'elapsedSeconds',
  'startedAt',
  'endsAt',
  'endedAt',
  'endedLocalDate',
  'foodAwarded',
  'soundId',
  'breathPattern',
  'isSoundPaused',
] as const satisfies (keyof Session)[];

const COLUMN_LIST = COLUMNS.join(', ');
const PLACEHOLDER_LIST = COLUMNS.map(() => '?').join(', ');

/** Bounds the size of the JSON parameter of a bulk insert. */
const INSERT_BATCH_SIZE = 1000;

const IS_FINISHED = "state IN ('completed', 'abandoned')";

type SessionRow = Omit<Session, 'isSoundPaused'> & { isSoundPaused: number };

function parseRow(row: SessionRow): Session {
  const { min, max } = SESSION_MINUTE_LIMITS[row.kind];
  const plannedSeconds = clampNumber(
    row.plannedSeconds,
    min * MINUTE_SECONDS,
    max * MINUTE_SECONDS,
  );
  return {
    ...row,
    plannedSeconds,
    elapsedSeconds: clampNumber(row.elapsedSeconds, 0, plannedSeconds),
    foodAwarded: Math.max(row.foodAwarded, 0),
    breathPattern: BREATHING_PATTERN_IDS.find((id) => id === row.breathPattern) ?? null,
    isSoundPaused: row.isSoundPaused === 1,
  };
}

function serializeSession(session: Session): SqlValue[] {
  const row: SessionRow = { ...session, isSoundPaused: Number(session.isSoundPaused) };
  return COLUMNS.map((column) => row[column]);
}

function selectSessions(database: Database, clause: string): Session[] {
  return database
    .selectRows<SessionRow>(`SELECT ${COLUMN_LIST} FROM sessions ${clause}`)
    .map(parseRow);
}

export function readActiveSession(database: Database): Session | null {
  return selectSessions(database, "WHERE state IN ('running', 'paused')")[0] ?? null;
}

/**
 * The latest completed session whose result the user has not dismissed. The order is by `rowid`,
 * because `endedAt` decreases when the clock is set back.
 */
export function readPendingResult(database: Database): Session | null {
  return (
    selectSessions(database, 'WHERE isResultPending = 1 ORDER BY rowid DESC LIMIT 1')[0] ?? null
  );
}

/** One JSON value is far cheaper to transfer than a value per column and row. */
export function readFinishedSessions(database: Database): Session[] {
  const entryList = COLUMNS.map((column) => `'${column}', ${column}`).join(', ');
  const [{ json }] = database.selectRows<{ json: string }>(
    `SELECT json_group_array(json_object(${entryList})) AS json
     FROM sessions WHERE ${IS_FINISHED}`,
  );
  return (JSON.parse(json) as SessionRow[]).map(parseRow);
}

export function countFinishedSessions(database: Database): number {
  return database.selectRows<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM sessions WHERE ${IS_FINISHED}`,
  )[0].rowCount;
}

/** Call inside a transaction. Each batch is one statement, because every native call has a cost. */
export function replaceSessions(database: Database, sessions: Session[]): void {
  const valueList = COLUMNS.map((_, index) => `value ->> ${index}`).join(', ');
  database.runStatement('DELETE FROM sessions');
  for (let start = 0; start < sessions.length; start += INSERT_BATCH_SIZE) {
    const rows = sessions.slice(start, start + INSERT_BATCH_SIZE).map(serializeSession);
    database.runStatement(
      `INSERT INTO sessions (${COLUMN_LIST}) SELECT ${valueList} FROM jsonb_each(?)`,
      [JSON.stringify(rows)],
    );
  }
}

export function insertSession(database: Database, session: Session): void {
  database.runStatement(
    `INSERT INTO sessions (${COLUMN_LIST}) VALUES (${PLACEHOLDER_LIST})`,
    serializeSession(session),
  );
}

export function updateSession(database: Database, session: Session): void {
  database.runStatement(
    `UPDATE sessions SET (${COLUMN_LIST}) = (${PLACEHOLDER_LIST}) WHERE id = ?`,
    [...serializeSession(session), session.id],
  );
}

export function writeResultPending(
  database: Database,
  sessionId: string,
  isPending: boolean,
): void {
  database.runStatement('UPDATE sessions SET isResultPending = ? WHERE id = ?', [
    Number(isPending),
    sessionId,
  ]);
}
