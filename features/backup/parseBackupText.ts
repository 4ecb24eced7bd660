import * as v from 'valibot';

import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema, type Backup } from './backupSchema';
import { findInconsistency, type Inconsistency } from './findInconsistency';

export type Refusal =
  | { cause: 'sessionActive' | 'tooLarge' | 'unreadable' }
  | { cause: 'invalidJson' | 'foreign' | 'newerVersion' | Inconsistency }
  | { cause: 'invalidField'; fieldPath: string };

export type ParseResult = { backup: Backup } | { refusal: Refusal };

const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) });

export function parseBackupText(fileText: string): ParseResult {
  // `trim` also removes a byte order mark, which `JSON.parse` rejects.
  const text = fileText.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    const resemblesBackup = text === '' || text.startsWith('{') || text.includes(BACKUP_FORMAT);
    return { refusal: { cause: resemblesBackup ? 'invalidJson' : 'foreign' } };
  }
  if (!v.is(formatSchema, json)) return { refusal: { cause: 'foreign' } };
  if (v.is(newerVersionSchema, json)) return { refusal: { cause: 'newerVersion' } };

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) {
    return { refusal: { cause: 'invalidField', fieldPath: v.getDotPath(result.issues[0]) ?? '' } };
  }
  const inconsistency = findInconsistency(result.output);
  return inconsistency ? { refusal: { cause: inconsistency } } : { backup: result.output };
}
