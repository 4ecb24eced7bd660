import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { checkInitialLayouts } from './checkInitialLayouts';
import type { VariantExpectations } from './VariantExpectations';

export function checkAndroidProject(directory: string, expected: VariantExpectations): void {
  const mainDirectory = path.join(directory, 'android/app/src/main');
  const readText = (filePath: string): string =>
    fs.readFileSync(path.join(mainDirectory, filePath), 'utf8');
  const readManifest = (): Promise<AndroidConfig.Manifest.AndroidManifest> =>
    AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(mainDirectory, 'AndroidManifest.xml'),
    );
  const readApplication = async (): Promise<AndroidConfig.Manifest.ManifestApplication> =>
    AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());

  async function listPermissions({ isRemoved }: { isRemoved: boolean }): Promise<string[]> {
    return ((await readManifest()).manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  test('Android requests audio, vibration and exact alarms, and internet only for Metro', async () => {
    const permissions = [
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      ...(expected.isInternetBlocked ? [] : ['INTERNET']),
    ];
    assert.deepEqual(new Set(await listPermissions({ isRemoved: false })), new Set(permissions));
  });

  test('Android removes the unused permissions that libraries declare', async () => {
    const permissions = [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      ...(expected.isInternetBlocked ? ['INTERNET'] : []),
    ];
    assert.deepEqual(new Set(await listPermissions({ isRemoved: true })), new Set(permissions));
  });

  test('Android limits SCHEDULE_EXACT_ALARM to API 32', () => {
    assert.match(
      readText('AndroidManifest.xml'),
      /SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"/,
    );
  });

  test('Android keeps the data out of cloud backups', async () => {
    assert.equal((await readApplication()).$['android:allowBackup'], 'false');
  });

  test('Android does not mirror the layout in a right-to-left locale', async () => {
    assert.equal((await readApplication()).$['android:supportsRtl'], 'false');
  });

  test('Android declares the media playback service', () => {
    assert.match(readText('AndroidManifest.xml'), /foregroundServiceType="mediaPlayback"/);
  });

  test("Android opens the variant's schemes", async () => {
    const schemes = AndroidConfig.Scheme.getSchemesFromManifest(await readManifest());
    assert.deepEqual(schemes, expected.schemes);
  });

  test('Android declares the small and the medium widget', async () => {
    const receiverNames = (await readApplication()).receiver?.map(({ $ }) => $['android:name']);
    assert.deepEqual(receiverNames, ['.BreatheWidgetProvider', '.PondWidgetProvider']);
  });

  test('Android bundles the resources that are looked up by name', () => {
    const missingPaths = [
      'drawable-nodpi/widget_default_pond.jpg',
      'drawable/session_focus.xml',
      'drawable-xxhdpi/notification_icon.png',
      'raw/focus_complete.wav',
    ].filter((resourcePath) => !fs.existsSync(path.join(mainDirectory, 'res', resourcePath)));
    assert.deepEqual(missingPaths, []);
  });

  test('Android has a shortcut for each session link', () => {
    assert.match(readText('AndroidManifest.xml'), /android:resource="@xml\/shortcuts"/);
    assert.deepEqual(
      readText('res/xml/shortcuts.xml').match(/(?<=android:data=")[^"]+/g),
      expected.quickActionUrls,
    );
  });

  test('Android clears a replayed launch link before the activity is created', () => {
    const packagePath = expected.applicationId.replaceAll('.', '/');
    assert.match(
      readText(`java/${packagePath}/MainActivity.kt`),
      /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*intent\.data = null.*super\.onCreate/s,
    );
  });

  test('Android embeds a layout for each widget', () => {
    const configPath = path.join(mainDirectory, 'expo-widgets-layout-registry.config.json');
    checkInitialLayouts('android', configPath, expected);
  });
}
