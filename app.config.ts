// Lets this file import the TypeScript plugins and constants.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { APP_VARIANTS } from './shared/constants/appVariants';
import { PALETTES } from './shared/constants/palettes';

const variantName = process.env.APP_VARIANT === 'development' ? 'development' : 'release';
const { name, applicationId, schemes } = APP_VARIANTS[variantName];
const isRelease = variantName === 'release';

/** Both stores require a higher number for each upload. */
const buildNumber = Number(process.env.BUILD_NUMBER ?? 1);

const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** The required-reason APIs that React Native and the Expo modules call, with Apple's codes. */
const PRIVACY_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
};

const config: ExpoConfig = {
  name,
  slug: 'stillpond',
  version,
  scheme: schemes,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: PALETTES.light.water,
  icon: './assets/icons/icon-light.png',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(buildNumber),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    icon: {
      light: './assets/icons/icon-light.png',
      dark: './assets/icons/icon-dark.png',
      tinted: './assets/icons/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: applicationId,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    // A development build loads its JavaScript from Metro over the network.
    blockedPermissions: isRelease
      ? [...UNUSED_PERMISSIONS, 'android.permission.INTERNET']
      : UNUSED_PERMISSIONS,
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    // Otherwise Android draws a near-white scrim behind three-button navigation, also in Sleep.
    ['expo-navigation-bar', { enforceContrast: false }],
    // The text is English, and Android would mirror the layout on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    ['expo-dev-client', { addGeneratedScheme: !isRelease }],
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: PALETTES.light.accent,
        sounds: ['./assets/sounds/focus_complete.wav'],
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 200,
        backgroundColor: PALETTES.light.water,
        dark: { image: './assets/icons/splash.png', backgroundColor: PALETTES.dark.water },
      },
    ],
    ['./plugins/withSessionWidgets.ts', variantName],
    ['./plugins/withQuickActions.ts', variantName],
    './plugins/withExactAlarms.ts',
    './plugins/withLaunchIntentReset.ts',
  ],
};

export default config;
