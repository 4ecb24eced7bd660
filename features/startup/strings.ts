export const startupStrings = {
  unreadable: {
    title: 'Your pond couldn’t be opened',
    message:
      'Nothing has been deleted. Check that your device has free space, then try again. If that fails, start fresh and restore a backup.',
  },
  newerVersion: {
    title: 'Stillpond needs an update',
    message:
      'Your pond was saved by a newer version. Nothing has been deleted. Update the app to open it, or start fresh.',
  },
  startFresh: 'Start fresh',
  startFreshTitle: 'Start with a new pond?',
  startFreshMessage:
    'The old file is set aside and stays on this device until you erase all data. If you have a backup, restore it in Settings.',
  startFreshAction: 'Start a new pond',
  startFreshFailed: 'The old file couldn’t be set aside, so nothing has changed.',
  retryFailed: 'It still couldn’t be opened.',
} as const;
