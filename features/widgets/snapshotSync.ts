import {
  COLLECTIBLE_IDS,
  writeSnapshotPath,
  type PondRecord,
  type PondStore,
} from '@/features/pond';
import { loadPondImages, renderPondSnapshot } from '@/features/scene';
import type { StoreDependencies } from '@/shared/store/StoreDependencies';

/** Longer than a pellet stays in the water, so that a run of feedings renders once, afterwards. */
export const SNAPSHOT_DEBOUNCE_MS = 3000;

/**
 * The name encodes the pond's state, so an outdated image is recognized after a kill too.
 * Null for a pond that was never fed, which the bundled default image shows.
 */
function getSnapshotFileName({ totalFed, placedItemIds }: PondRecord): string | null {
  if (totalFed === 0) return null;
  const placedFlags = COLLECTIBLE_IDS.map((id) => Number(placedItemIds.includes(id))).join('');
  return `pond-${totalFed}-${placedFlags}.jpg`;
}

/** Keeps the widgets' image in sync with the pond. After a failure, the previous image stays. */
export function startSnapshotSync(
  { services, database }: StoreDependencies,
  pondStore: PondStore,
): () => void {
  const { appState, clock, imageLoader, widgetHost, logError } = services;
  let debounceTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let shownFileName: string | null = null;

  /** Shows the stored snapshot if its file exists, and only then deletes the other files. */
  function publishSnapshot(): void {
    try {
      const fileNames = widgetHost.listSnapshots();
      const fileName = fileNames.find((name) => name === pondStore.getState().snapshotPath) ?? null;
      widgetHost.showSnapshot(fileName);
      shownFileName = fileName;
      fileNames.filter((name) => name !== fileName).forEach(widgetHost.deleteSnapshot);
    } catch (error) {
      logError(error);
    }
  }

  function getMissingFileName(): string | null {
    const fileName = getSnapshotFileName(pondStore.getState());
    return fileName === shownFileName ? null : fileName;
  }

  async function saveSnapshot(): Promise<void> {
    if (!getMissingFileName()) return;
    const images = await loadPondImages(imageLoader);
    // The pond can change, or be erased, while the images load.
    const fileName = getMissingFileName();
    if (!fileName) return;
    const { placedItemIds, reloadPond } = pondStore.getState();
    widgetHost.writeSnapshot(fileName, renderPondSnapshot(images, placedItemIds));
    writeSnapshotPath(database, fileName, new Date(clock.getTimeMs()).toISOString());
    reloadPond();
  }

  function flushSnapshot(): void {
    clearTimeout(debounceTimeoutId);
    saveSnapshot().catch(logError);
  }

  function scheduleSnapshot(): void {
    clearTimeout(debounceTimeoutId);
    if (getMissingFileName()) debounceTimeoutId = setTimeout(flushSnapshot, SNAPSHOT_DEBOUNCE_MS);
  }

  const unsubscribeFromPond = pondStore.subscribe((pond, previousPond) => {
    const hasSnapshotChanged =
      pond.snapshotPath !== previousPond.snapshotPath ||
      pond.snapshotAt !== previousPond.snapshotAt;
    const hasPondChanged = getSnapshotFileName(pond) !== getSnapshotFileName(previousPond);
    if (hasSnapshotChanged) publishSnapshot();
    if (hasSnapshotChanged || hasPondChanged) scheduleSnapshot();
  });
  // iOS is `inactive` first, which leaves time to finish before the app is suspended.
  const unsubscribeFromAppState = appState.subscribe((status) => {
    if (status !== 'active') flushSnapshot();
  });
  publishSnapshot();
  scheduleSnapshot();

  return () => {
    unsubscribeFromPond();
    unsubscribeFromAppState();
    clearTimeout(debounceTimeoutId);
  };
}
