import assert from 'node:assert/strict';

import { BYTECODE_BUDGET_MB, exportBundle, PHONE_PLATFORMS } from './exportBundle';

const NON_SHIPPED_PATTERN = /^\/(dev|test|__tests__|e2e|scripts)\//;

for (const platform of PHONE_PLATFORMS) {
  const { bytecodeMb, sourcePaths } = exportBundle(platform);
  console.log(`${platform}: ${bytecodeMb.toFixed(2)} MB, ${sourcePaths.length} modules`);

  assert.ok(
    sourcePaths.includes('/App.tsx'),
    'The source map lacks /App.tsx, so NON_SHIPPED_PATTERN cannot match its path format.',
  );
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => NON_SHIPPED_PATTERN.test(sourcePath)),
    [],
  );
  assert.ok(
    bytecodeMb <= BYTECODE_BUDGET_MB,
    `The ${platform} bytecode exceeds BYTECODE_BUDGET_MB (${BYTECODE_BUDGET_MB}).`,
  );
}
