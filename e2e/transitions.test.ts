import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Page } from 'playwright-core';

import { PREVIEW_DEVICES } from '@/scripts/preview/devices';
import { clickControls } from '@/scripts/preview/pageActions';

import { LAYOUT_DELAY_MS, openTestPage } from './openTestPage';

/** The ring is the screen's widest SVG. */
async function measureRing(page: Page) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const rects = await page
    .locator('svg')
    .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().toJSON()));
  return rects.toSorted((first, second) => second.width - first.width)[0];
}

for (const deviceName of ['phone', 'smallPhone', 'landscape', 'wideTablet'] as const) {
  for (const kind of ['focus', 'breathe']) {
    test(`the ${kind} ring stays in position at Start on ${deviceName}`, async (context) => {
      const device = PREVIEW_DEVICES[deviceName];
      const { page } = await openTestPage(context, { device, path: `/${kind}` });
      const setupRect = await measureRing(page);

      await clickControls(page, 'Start');
      await page.getByRole('button', { name: 'Pause' }).waitFor();

      assert.deepEqual(await measureRing(page), setupRect);
    });
  }
}

test('the Sleep countdown stays in position when the sound pauses', async (context) => {
  const { page } = await openTestPage(context, { path: '/session/sleep' });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const playingBox = await page.getByRole('timer').boundingBox();

  await clickControls(page, 'Pause sound');
  await page.getByText('Sound paused.').waitFor();

  assert.equal((await page.getByRole('timer').boundingBox())!.y, playingBox!.y);
});
