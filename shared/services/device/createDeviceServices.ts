import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { FLAT_POSTURE } from '../Posture';
import type { Services } from '../Services';
import { createDeviceAccessibility } from './accessibility';
import { createDeviceAppState } from './appState';
import { deviceClock } from './clock';
import { createDeviceDatabaseFile } from './databaseFile';
import { deviceHaptics } from './haptics';
import { deviceImageLoader } from './imageLoader';
import { createDeviceNotifier } from './notifier';
import { createDeviceSystemUi } from './systemUi';

export function createDeviceServices(): Services {
  return {
    accessibility: createDeviceAccessibility(),
    appState: createDeviceAppState(),
    clock: deviceClock,
    databaseFile: createDeviceDatabaseFile(),
    haptics: deviceHaptics,
    imageLoader: deviceImageLoader,
    keyValueStore: AsyncStorage,
    notifier: createDeviceNotifier(),
    posture: createStore(() => FLAT_POSTURE),
    systemUi: createDeviceSystemUi(),
    createUuid: randomUUID,
    logError: console.error,
  };
}
