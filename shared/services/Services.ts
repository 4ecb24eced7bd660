import type { ReadonlyStore } from '@/shared/store/ReadonlyStore';

import type { Accessibility } from './Accessibility';
import type { ActivityHost } from './ActivityHost';
import type { AppStatus } from './AppStatus';
import type { AudioOutput } from './AudioOutput';
import type { BackupFiles } from './BackupFiles';
import type { Clock } from './Clock';
import type { DatabaseFile } from './Database';
import type { Haptics } from './Haptics';
import type { ImageLoader } from './ImageLoader';
import type { KeyValueStore } from './KeyValueStore';
import type { LinkSource } from './LinkSource';
import type { Notifier } from './Notifier';
import type { Posture } from './Posture';
import type { SystemUi } from './SystemUi';
import type { WidgetHost } from './WidgetHost';

/** Everything the app needs from its platform. Each entry point builds one. */
export interface Services {
  accessibility: Accessibility;
  activityHost: ActivityHost;
  appState: ReadonlyStore<AppStatus>;
  audioOutput: AudioOutput;
  backupFiles: BackupFiles;
  clock: Clock;
  databaseFile: DatabaseFile;
  haptics: Haptics;
  imageLoader: ImageLoader;
  keyValueStore: KeyValueStore;
  linkSource: LinkSource;
  notifier: Notifier;
  posture: ReadonlyStore<Posture>;
  systemUi: SystemUi;
  widgetHost: WidgetHost;
  createUuid: () => string;
  /** Records a handled error in the local log. Nothing leaves the device. */
  logError: (error: unknown) => void;
}
