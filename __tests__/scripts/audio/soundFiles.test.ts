import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sum } from 'd3-array';

const SOUNDS_DIRECTORY = path.join(__dirname, '../../../assets/sounds');
const WAV_FORMAT_OFFSET = 20;
const WAV_BYTE_RATE_OFFSET = 28;
const WAV_FORMAT_PCM = 1;

function readNotificationSound(): Buffer {
  return readFileSync(path.join(SOUNDS_DIRECTORY, 'focus_complete.wav'));
}

test('all sound files together are at most 24 MB', () => {
  const byteCount = sum(
    readdirSync(SOUNDS_DIRECTORY),
    (fileName) => statSync(path.join(SOUNDS_DIRECTORY, fileName)).size,
  );

  expect(byteCount).toBeLessThanOrEqual(24_000_000);
});

test('the notification sound is linear PCM', () => {
  expect(readNotificationSound().readUInt16LE(WAV_FORMAT_OFFSET)).toBe(WAV_FORMAT_PCM);
});

test('the notification sound is shorter than the 30 s that iOS allows', () => {
  const file = readNotificationSound();

  expect(file.length / file.readUInt32LE(WAV_BYTE_RATE_OFFSET)).toBeLessThan(30);
});
