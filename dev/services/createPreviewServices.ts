import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { SqlJsStatic } from 'sql.js';

import { createDeviceAppState } from '@/shared/services/device/appState';
import { deviceClock } from '@/shared/services/device/clock';
import { deviceImageLoader } from '@/shared/services/device/imageLoader';
import type { Services } from '@/shared/services/Services';

import { previewSettings } from '../previewSettings';
import { createPreviewAccessibility } from './accessibility';
import { previewActivityHost } from './activityHost';
import { previewAudioOutput } from './audioOutput';
import { createPreviewBackupFiles } from './backupFiles';
import { createPreviewDatabaseFile } from './databaseFile';
import { previewLinkSource } from './linkSource';
import { previewNotifier } from './notifier';
import { createPreviewPosture } from './posture';
import { previewSystemUi } from './systemUi';
import { previewWidgetHost } from './widgetHost';

/** Uses a device adapter where its library also runs in a browser, and a stand-in elsewhere. */
export async function createPreviewServices(sqlJs: SqlJsStatic): Promise<Services> {
  return {
    accessibility: createPreviewAccessibility(),
    activityHost: previewActivityHost,
    appState: createDeviceAppState(),
    audioOutput: previewAudioOutput,
    backupFiles: createPreviewBackupFiles(),
    clock: {
      ...deviceClock,
      getTimeMs: () => Date.now() + previewSettings.getState().clockOffsetMs,
    },
    databaseFile: await createPreviewDatabaseFile(sqlJs),
    haptics: { playHaptic: async (kind) => console.debug('playHaptic', kind) },
    imageLoader: deviceImageLoader,
    keyValueStore: AsyncStorage,
    linkSource: previewLinkSource,
    notifier: previewNotifier,
    posture: createPreviewPosture(),
    systemUi: previewSystemUi,
    widgetHost: previewWidgetHost,
    createUuid: randomUUID,
    logError: console.error,
  };
}
