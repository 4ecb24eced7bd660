import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceBackupFiles } from '@/shared/services/device/backupFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(fileName: string) {
  await deviceBackupFiles.shareFile(fileName, '{"version":1}');
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

async function createPickerCopy() {
  const copy = new File(Paths.cache, 'picked.txt');
  await copy.write('12345');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'renamed.txt', lastModified: 0 }],
  });
  return copy;
}

test('the share sheet gets a file with the given name and text', async () => {
  const file = await shareFile('first.json');
  expect([file.name, await file.text()]).toEqual(['first.json', '{"version":1}']);
});

test('an export deletes the previous temporary file', async () => {
  const previousFile = await shareFile('first.json');
  await shareFile('second.json');
  expect(previousFile.exists).toBe(false);
});

test('a picked file reports its size and text', async () => {
  await createPickerCopy();
  const file = await deviceBackupFiles.pickFile();
  expect([file?.byteCount, await file?.readText()]).toEqual([5, '12345']);
});

test("deleteCopy deletes the picker's copy", async () => {
  const copy = await createPickerCopy();
  (await deviceBackupFiles.pickFile())?.deleteCopy();
  expect(copy.exists).toBe(false);
});

test('a cancelled picker resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceBackupFiles.pickFile()).toBeNull();
});
