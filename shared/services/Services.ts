import type { ReadonlyStore } from '@/shared/store/ReadonlyStore';

import type { Accessibility } from './Accessibility';
import type { AppStatus } from './AppStatus';
import type { Clock } from './Clock';
import type { DatabaseFile } from './Database';
import type { Haptics } from './Haptics';
import type { ImageLoader } from './ImageLoader';
import type { KeyValueStore } from './KeyValueStore';
import type { Notifier } from './Notifier';
import type { Posture } from './Posture';
import type { SystemUi } from './SystemUi';

/** Everything the app needs from its platform. Each entry point builds one. */
export interface Services {
  accessibility: Accessibility;
  appState: ReadonlyStore<AppStatus>;
  clock: Clock;
  databaseFile: DatabaseFile;
  haptics: Haptics;
  imageLoader: ImageLoader;
  keyValueStore: KeyValueStore;
  notifier: Notifier;
  posture: ReadonlyStore<Posture>;
  systemUi: SystemUi;
  createUuid: () => string;
  /** Records a handled error in the local log. Nothing leaves the device. */
  logError: (error: unknown) => void;
}
