import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../Services';
import { createDeviceAccessibility } from './accessibility';
import { createDeviceActivityHost } from './activityHost';
import { createDeviceAppState } from './appState';
import { deviceAudioOutput } from './audioOutput';
import { deviceBackupFiles } from './backupFiles';
import { deviceClock } from './clock';
import { createDeviceDatabaseFile } from './databaseFile';
import { deviceHaptics } from './haptics';
import { deviceImageLoader } from './imageLoader';
import { deviceLinkSource } from './linkSource';
import { createDeviceNotifier } from './notifier';
import { createDevicePosture } from './posture';
import { createDeviceSystemUi } from './systemUi';
import { createDeviceWidgetHost } from './widgetHost';

export function createDeviceServices(): Services {
  return {
    accessibility: createDeviceAccessibility(),
    activityHost: createDeviceActivityHost(),
    appState: createDeviceAppState(),
    audioOutput: deviceAudioOutput,
    backupFiles: deviceBackupFiles,
    clock: deviceClock,
    databaseFile: createDeviceDatabaseFile(),
    haptics: deviceHaptics,
    imageLoader: deviceImageLoader,
    keyValueStore: AsyncStorage,
    linkSource: deviceLinkSource,
    notifier: createDeviceNotifier(),
    posture: createDevicePosture(),
    systemUi: createDeviceSystemUi(),
    widgetHost: createDeviceWidgetHost(),
    createUuid: randomUUID,
    logError: console.error,
  };
}
