import * as fc from 'fast-check';

import { createBackup } from '@/features/backup/createBackup';
import { parseBackupText } from '@/features/backup/parseBackupText';
import { replaceRuntime } from '@/test/launchRuntime';
import { commandArbitrary } from '@/test/model/modelCommands';
import { createModelHarness } from '@/test/model/modelHarness';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const MAX_COMMAND_COUNT = 60;
const TIMEOUT_PER_SEQUENCE_MS = 2000;

const sequenceArbitrary = fc.array(commandArbitrary, { maxLength: MAX_COMMAND_COUNT, size: 'max' });

test(
  'the app follows its model and keeps its invariants under any sequence of commands',
  () =>
    fc.assert(
      fc.asyncProperty(sequenceArbitrary, async (commands) => {
        const harness = await createModelHarness();
        try {
          for (const command of commands) {
            await command.run(harness);
            harness.checkInvariants();
          }
          const { backup } = createBackup(harness.app.database, null, Date.now());
          expect(parseBackupText(JSON.stringify(backup))).toEqual({ backup });
        } finally {
          replaceRuntime();
          harness.services.databaseFile.closeConnection();
        }
      }),
      { numRuns: SEQUENCE_COUNT, seed: SEED },
    ),
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
