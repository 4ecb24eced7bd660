import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, before, describe, test } from 'node:test';

import { checkAndroidProject } from './checkAndroidProject';
import { checkIosProject } from './checkIosProject';
import { copyProject, resolveAndroidModules, runPrebuild } from './prebuildProject';

const QUICK_ACTION_PATHS = ['session/focus', 'session/breathe?min=1', 'session/sleep'];

const EXPECTATIONS = {
  release: {
    applicationId: 'app.stillpond',
    schemes: ['stillpond', 'app'],
    quickActionUrls: QUICK_ACTION_PATHS.map((path) => `stillpond://${path}`),
    isInternetBlocked: true,
  },
  development: {
    applicationId: 'app.stillpond.dev',
    // expo-dev-client opens the app with the second scheme.
    schemes: ['stillpond-dev', 'exp+stillpond'],
    quickActionUrls: QUICK_ACTION_PATHS.map((path) => `stillpond-dev://${path}`),
    isInternetBlocked: false,
  },
};

// The variants share one copy, and with it prebuild's cache of resized icons.
const directory = copyProject();
after(() => fs.rmSync(directory, { recursive: true }));

for (const variantName of ['release', 'development'] as const) {
  describe(`the ${variantName} variant`, () => {
    before(() => runPrebuild(directory, variantName));
    checkIosProject(directory, EXPECTATIONS[variantName]);
    checkAndroidProject(directory, EXPECTATIONS[variantName]);
  });
}

test('Android autolinks both local modules', () => {
  assert.deepEqual(
    new Set(resolveAndroidModules().match(/app\.stillpond\.\w+\.\w+Module/g)),
    new Set([
      'app.stillpond.countdown.CountdownNotificationModule',
      'app.stillpond.folding.FoldingFeatureModule',
    ]),
  );
});
