import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import plist from '@expo/plist';
import { IOSConfig, type InfoPlist } from 'expo/config-plugins';

import { checkInitialLayouts } from './checkInitialLayouts';
import type { VariantExpectations } from './VariantExpectations';

const EXTENSION_NAME = 'ExpoWidgetsTarget';

function readPlist(...pathSegments: string[]): InfoPlist {
  return { ...plist.parse(fs.readFileSync(path.join(...pathSegments), 'utf8')) };
}

export function checkIosProject(directory: string, expected: VariantExpectations): void {
  const appGroups = {
    'com.apple.security.application-groups': [`group.${expected.applicationId}`],
  };
  const extensionDirectory = path.join(directory, 'ios', EXTENSION_NAME);
  const readAppPlist = (fileName: string): InfoPlist =>
    readPlist(IOSConfig.Paths.getSourceRoot(directory), fileName);

  test('iOS has the app group and time-sensitive entitlements, and none for push', () => {
    const projectName = IOSConfig.XcodeUtils.getProjectName(directory);
    assert.deepEqual(readAppPlist(`${projectName}.entitlements`), {
      ...appGroups,
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test("the widget extension shares the app's group", () => {
    assert.deepEqual(readPlist(extensionDirectory, `${EXTENSION_NAME}.entitlements`), appGroups);
  });

  test("iOS opens the variant's schemes", () => {
    const schemes = IOSConfig.Scheme.getSchemesFromPlist(readAppPlist('Info.plist'));
    assert.deepEqual(new Set(schemes), new Set([...expected.schemes, expected.applicationId]));
  });

  test('iOS runs in the background for audio and the recovery task only', () => {
    const modes = readAppPlist('Info.plist').UIBackgroundModes as string[];
    assert.deepEqual(new Set(modes), new Set(['audio', 'fetch', 'processing']));
  });

  // expo-dev-client adds the local network key, and a build phase that strips it from a release.
  test('iOS asks for no microphone, camera or photo access', () => {
    const keys = Object.keys(readAppPlist('Info.plist')).filter((key) =>
      /UsageDescription/.test(key),
    );
    assert.deepEqual(keys, ['NSLocalNetworkUsageDescription']);
  });

  test('iOS supports Live Activities', () => {
    assert.equal(readAppPlist('Info.plist').NSSupportsLiveActivities, true);
  });

  test('iOS has a quick action for each session link', () => {
    const items = readAppPlist('Info.plist').UIApplicationShortcutItems as Record<string, string>[];
    assert.deepEqual(
      items.map((item) => item.UIApplicationShortcutItemType),
      expected.quickActionUrls,
    );
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    const manifest = readAppPlist('PrivacyInfo.xcprivacy');
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  });

  test('the widget extension builds the four widgets and the Live Activity', () => {
    const source = fs.readFileSync(path.join(extensionDirectory, 'index.swift'), 'utf8');
    assert.deepEqual(source.match(/\w+(?=\(\))/g), [
      'BreatheWidget',
      'PondWidget',
      'BreatheLockScreenWidget',
      'FocusLockScreenWidget',
      'WidgetLiveActivity',
    ]);
  });

  test('the widget extension copies its asset catalog and privacy manifest', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(directory);
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, EXTENSION_NAME);
    const files: { comment: string }[] = project.pbxResourcesBuildPhaseObj(targetUuid).files;
    assert.deepEqual(
      files.map(({ comment }) => comment),
      ['PrivacyInfo.xcprivacy in Resources', 'WidgetAssets.xcassets in Resources'],
    );
  });

  test("the widget extension's asset catalog holds the default pond", () => {
    const imagePath = 'WidgetAssets.xcassets/widget_default_pond.imageset/widget_default_pond.jpg';
    const imageBytes = fs.readFileSync(path.join(extensionDirectory, imagePath));
    assert.ok(imageBytes.equals(fs.readFileSync('assets/art/widget-default.jpg')));
  });

  test('iOS embeds a layout for each widget', () => {
    const configPath = path.join(extensionDirectory, 'ExpoWidgetsLayoutRegistry.config.json');
    checkInitialLayouts('ios', configPath, expected);
  });
}
