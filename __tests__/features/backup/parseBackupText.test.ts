import { parseBackupText } from '@/features/backup/parseBackupText';
import { readFixture } from '@/test/userData';

const TEXT = readFixture('version1.json').toString();
const BACKUP = JSON.parse(TEXT);

function parseEditedBackup(edit: (backup: typeof BACKUP) => unknown) {
  const backup = JSON.parse(TEXT);
  edit(backup);
  return parseBackupText(JSON.stringify(backup));
}

function reverseKeys(_key: string, value: unknown) {
  const isRecord = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['CRLF line endings', JSON.stringify(BACKUP, null, 2).replaceAll('\n', '\r\n')],
  ['tab indentation and blank lines', `\n${JSON.stringify(BACKUP, null, '\t')}\n\n`],
  ['reordered keys', JSON.stringify(BACKUP, reverseKeys)],
  [
    'a time at another offset',
    JSON.stringify({ ...BACKUP, exportedAt: '2027-01-07T15:03:01.045+05:30' }),
  ],
  ['an unknown key', JSON.stringify({ ...BACKUP, comment: 'old phone' })],
])('a file with %s parses to the same backup', (_name, text) => {
  expect(parseBackupText(text)).toEqual({ backup: BACKUP });
});

test('a file truncated at any length is refused as invalid JSON', () => {
  const text = JSON.stringify(BACKUP);
  const results = Array.from(text, (_, length) => parseBackupText(text.slice(0, length)));
  expect(results).toEqual(Array(text.length).fill({ refusal: { cause: 'invalidJson' } }));
});

test('a backup with added text around it is refused as invalid JSON', () => {
  expect(parseBackupText(`// old phone\n${TEXT}`)).toEqual({ refusal: { cause: 'invalidJson' } });
});

test.each([
  ['plain text', 'Shopping list'],
  ['an image', '\uFFFDPNG\r\n\u001A\n'],
  ["another app's JSON", '{"version":2,"tasks":[]}'],
  ['a JSON array', '[]'],
  ['JSON null', 'null'],
])('%s is refused as foreign', (_name, text) => {
  expect(parseBackupText(text)).toEqual({ refusal: { cause: 'foreign' } });
});

test('a newer version is refused as such, whatever its other fields are', () => {
  expect(parseBackupText('{"format":"stillpond-backup","version":2}')).toEqual({
    refusal: { cause: 'newerVersion' },
  });
});

test.each<[string, (backup: typeof BACKUP) => unknown]>([
  ['version', (backup) => (backup.version = '1')],
  ['unlocks', (backup) => delete backup.unlocks],
  ['pond.food', (backup) => (backup.pond.food = -1)],
  ['pond.totalFed', (backup) => (backup.pond.totalFed = 1.5)],
  ['preferences.defaultFocusMin', (backup) => (backup.preferences.defaultFocusMin = 61)],
  ['sessions.0.state', (backup) => (backup.sessions[0].state = 'running')],
  ['sessions.0.kind', (backup) => (backup.sessions[0].kind = 'walk')],
  ['sessions.0.plannedSeconds', (backup) => (backup.sessions[0].plannedSeconds = 3601)],
  ['sessions.0.endedAt', (backup) => (backup.sessions[0].endedAt = '13/01/2027 10:00')],
  ['sessions.0.endedLocalDate', (backup) => (backup.sessions[0].endedLocalDate = '2027-02-31')],
])('an invalid %s is refused with its path', (fieldPath, edit) => {
  expect(parseEditedBackup(edit)).toEqual({ refusal: { cause: 'invalidField', fieldPath } });
});

test.each<[string, string, (backup: typeof BACKUP) => unknown]>([
  ['a repeated session', 'duplicateSession', ({ sessions }) => sessions.push(sessions[0])],
  ['a deleted session', 'foodMismatch', ({ sessions }) => sessions.shift()],
  ['food that no session earned', 'foodMismatch', ({ pond }) => pond.food++],
  ['a missing unlock', 'unlockMismatch', ({ unlocks }) => unlocks.pop()],
  [
    'a placed item that is locked',
    'unlockMismatch',
    ({ pond }) => pond.placedItemIds.push('wisteria'),
  ],
  [
    'an unlock above totalFed',
    'unlockMismatch',
    ({ unlocks }) => unlocks.push({ ...unlocks[0], collectibleId: 'wisteria' }),
  ],
])('%s is refused as %s', (_name, cause, edit) => {
  expect(parseEditedBackup(edit)).toEqual({ refusal: { cause } });
});

test('unknown sound and collectible ids are accepted', () => {
  const result = parseEditedBackup(({ preferences, pond, unlocks }) => {
    preferences.lastSoundId = 'thunder';
    pond.placedItemIds.push('heron');
    unlocks.push({ ...unlocks[0], collectibleId: 'heron' });
  });
  expect(result).toHaveProperty('backup');
});
