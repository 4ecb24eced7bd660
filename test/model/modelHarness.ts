// `expect` records a stack trace on every call, which would be most of this test's run time.
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { listUnlockedCollectibles, readPond, readUnlocks } from '@/features/pond';
import { readActiveSession, readFinishedSessions, type Session } from '@/features/session';
import { SECOND_MS } from '@/shared/constants/time';
import type { Database } from '@/shared/services/Database';

import { createFakeServices } from '../createFakeServices';
import { launchRuntime } from '../launchRuntime';
import { EMPTY_MODEL, type AppModel, type Transition } from './appModel';

function convertSession(session: Session | null): AppModel['session'] {
  if (!session) return null;
  const common = { kind: session.kind, plannedMs: session.plannedSeconds * SECOND_MS };
  return session.state === 'running'
    ? { ...common, endsAtMs: Date.parse(session.endsAt!) }
    : { ...common, remainingMs: common.plannedMs - session.elapsedSeconds * SECOND_MS };
}

function readStoredModel(database: Database): AppModel {
  const { food, totalFed, placedItemIds } = readPond(database);
  return {
    session: convertSession(readActiveSession(database)),
    completedCount: database.selectRows("SELECT 1 FROM sessions WHERE state = 'completed'").length,
    food,
    totalFed,
    placedItemIds: placedItemIds.sort(),
  };
}

/** The app and its model, side by side. */
export async function createModelHarness() {
  const services = await createFakeServices();
  // A widget snapshot takes longer than a whole sequence, so its images never finish loading.
  services.imageLoader = { loadImage: () => new Promise(() => {}) };

  const harness = {
    services,
    app: await launchRuntime(services),
    model: EMPTY_MODEL,

    /**
     * Runs `action`, which the model describes as a list of atomic `transitions`. The database must
     * then show all of them or, if a write failed, any prefix of them.
     */
    async runStep(action: () => unknown, transitions: Transition[]) {
      const { failedWriteCount } = services.databaseFile;
      await action();
      await jest.advanceTimersByTimeAsync(0);

      const models = [harness.model];
      for (const transition of transitions) models.push(transition(models.at(-1)!, Date.now()));
      const hasWriteFailed = services.databaseFile.failedWriteCount > failedWriteCount;
      harness.model = readStoredModel(harness.app.database);
      if (hasWriteFailed && models.some((model) => isDeepStrictEqual(model, harness.model))) return;
      assert.deepEqual(harness.model, models.at(-1));
    },

    checkInvariants() {
      const { database, pondStore, sessionStore } = harness.app;
      const pond = readPond(database);
      const activeRows = database.selectRows(
        "SELECT id FROM sessions NOT INDEXED WHERE state IN ('running', 'paused')",
      );
      const awards = readFinishedSessions(database).map(({ foodAwarded }) => foodAwarded);
      const unlockedIds = readUnlocks(database).map(({ collectibleId }) => collectibleId);
      const expectedIds = listUnlockedCollectibles(pond.totalFed).map(({ id }) => id);
      const notifications = services.notifier.listPendingNotifications();

      assert.ok(activeRows.length <= 1, 'More than one session is active.');
      // Each session row holds one award, so a second payment would break this sum.
      assert.equal(
        pond.food + pond.totalFed,
        awards.reduce((sum, food) => sum + food, 0),
      );
      assert.deepEqual(unlockedIds.sort(), expectedIds.sort());
      assert.ok(notifications.length <= 1, 'More than one notification is pending.');
      assert.deepEqual(pondStore.getState(), { ...pondStore.getState(), ...pond });
      assert.deepEqual(sessionStore.getState().activeSession, readActiveSession(database));
    },
  };
  return harness;
}

export type ModelHarness = Awaited<ReturnType<typeof createModelHarness>>;
