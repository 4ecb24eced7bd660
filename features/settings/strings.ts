export const settingsStrings = {
  title: 'Settings',
  sessions: 'Sessions',
  defaultFocus: 'Default focus',
  keepAwake: 'Keep screen on during Focus',
  haptics: 'Haptics',
  notifyOnEnd: 'Notify when a timer ends',
  notificationsOff: 'Notifications are off in system settings.',
  openSystemSettings: 'Open system settings',
  app: 'App',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  about: 'About',
  sleepNote:
    'Sleep helps you wind down. It is not a medical treatment and does not track your sleep.',
} as const;

export const aboutStrings = {
  appName: 'Stillpond',
  formatVersion: (version: string): string => `Version ${version}`,
  privacy: 'Privacy',
  privacyParagraphs: [
    'Stillpond has no account, no ads and no tracking, and it never uses the network.',
    'Your history, pond and settings stay on this device. They leave it only in a backup that you export or, on iPhone and iPad, in your own device backup.',
  ],
  licenses: 'Licenses',
  licenseEntries: [
    { name: 'Plus Jakarta Sans', license: 'SIL Open Font License 1.1 · Tokotype' },
    { name: 'Lucide icons', license: 'ISC License · Lucide contributors' },
    {
      name: 'MuseScore General instruments',
      license: 'MIT License · S. Christian Collins, Michael Cowgill, Frank Wen and others',
    },
    { name: 'Skia', license: 'BSD 3-Clause License · Google' },
    { name: 'SQLite', license: 'Public domain' },
    {
      name: 'React Native, Expo and libraries',
      license:
        'MIT License · Meta, 650 Industries, Shopify, Software Mansion and the authors of zustand, Valibot and date-fns',
    },
  ],
} as const;
