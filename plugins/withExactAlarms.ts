import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** From API 33, USE_EXACT_ALARM replaces SCHEDULE_EXACT_ALARM and needs no user approval. */
const EXACT_ALARM_PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/** Without these permissions, Android delivers the end notification late. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => !$['android:name'].endsWith('_EXACT_ALARM'),
    );
    manifest['uses-permission'] = [
      ...otherPermissions,
      ...EXACT_ALARM_PERMISSIONS.map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });

export default withExactAlarms;
