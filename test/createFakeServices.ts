import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand';

import type { AppStatus } from '@/shared/services/AppStatus';
import { FLAT_POSTURE } from '@/shared/services/Posture';
import type { Services } from '@/shared/services/Services';

import { createFakeActivityHost } from './fakes/fakeActivityHost';
import { createFakeAudioOutput } from './fakes/fakeAudioOutput';
import { createFakeBackupFiles } from './fakes/fakeBackupFiles';
import { createFakeClock } from './fakes/fakeClock';
import { createFakeDatabaseFile } from './fakes/fakeDatabaseFile';
import { createFakeKeyValueStore } from './fakes/fakeKeyValueStore';
import { createFakeLinkSource } from './fakes/fakeLinkSource';
import { createFakeNotifier } from './fakes/fakeNotifier';
import { createFakeSystemUi } from './fakes/fakeSystemUi';
import { createFakeWidgetHost } from './fakes/fakeWidgetHost';
import { fileImageLoader } from './fileImageLoader';

/** A Wednesday. */
export const TEST_START_TIME_MS = Date.parse('2027-01-13T10:00:00Z');

/** One simulated phone. Pass the same object to a second launch to keep its stored data. */
export async function createFakeServices() {
  const databaseFile = await createFakeDatabaseFile();
  jest.useFakeTimers({ now: TEST_START_TIME_MS, doNotFake: ['nextTick', 'queueMicrotask'] });
  const appState = createStore<AppStatus>(() => 'active');
  return {
    accessibility: {
      settings: createStore(() => ({
        fontScale: 1,
        isMotionReduced: false,
        isScreenReaderEnabled: false,
        isTransparencyReduced: false,
      })),
      announceMessage: jest.fn(),
      moveFocus: jest.fn(),
    },
    activityHost: createFakeActivityHost(),
    appState,
    audioOutput: createFakeAudioOutput(appState),
    backupFiles: createFakeBackupFiles(),
    clock: createFakeClock(),
    databaseFile,
    haptics: { playHaptic: jest.fn(async () => {}) },
    imageLoader: fileImageLoader,
    keyValueStore: createFakeKeyValueStore(),
    linkSource: createFakeLinkSource(),
    notifier: createFakeNotifier(),
    posture: createStore(() => FLAT_POSTURE),
    systemUi: createFakeSystemUi(),
    widgetHost: createFakeWidgetHost(),
    createUuid: () => randomUUID(),
    logError: jest.fn(),
  } satisfies Services;
}

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;
