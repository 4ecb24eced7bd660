import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Page } from 'playwright-core';

import { waitUntilReady } from '@/scripts/preview/openPreview';
import { clickControls } from '@/scripts/preview/pageActions';

import { openTestPage } from './openTestPage';

/** Longer than the pond's fade-in and its first composition. */
const POND_SETTLE_MS = 4000;

/** Drags the knob counterclockwise from 25 minutes to beyond 12 o'clock. */
async function dragDialToMinimum(page: Page) {
  const dial = page.getByRole('slider', { name: 'Focus length' });
  await dial.hover();
  const { x, y, width } = (await dial.boundingBox())!;
  const radius = width / 2 - 15;
  for (const minutes of [25, 20, 15, 10, 5, 0, -5]) {
    const angle = (minutes / 60) * 2 * Math.PI;
    await page.mouse.move(
      x + width / 2 + radius * Math.sin(angle),
      y + width / 2 - radius * Math.cos(angle),
    );
    if (minutes === 25) await page.mouse.down();
  }
  await page.mouse.up();
}

test('a real minute of Focus earns food that feeds the koi and survives a reload', async (context) => {
  const { page, errorMessages } = await openTestPage(context, {
    context: { reducedMotion: 'no-preference' },
  });

  await clickControls(page, /^Focus, /);
  await dragDialToMinimum(page);
  await clickControls(page, 'Start', 'Back to the pond');
  await page.getByRole('img', { name: '1 food' }).waitFor();
  await clickControls(page, 'Feed');
  await page.getByRole('img', { name: '0 food' }).waitFor();

  await page.reload();
  await waitUntilReady(page);
  await page.getByText('Pink lotus in 2 feeds').waitFor();
  await clickControls(page, 'Stats');

  assert.equal(await page.getByRole('slider').getAttribute('aria-valuetext'), 'Today, 1 minute');
  assert.deepEqual(errorMessages, []);
});

test('Feed drops a pellet into the pond', async (context) => {
  const { page } = await openTestPage(context, { sampleData: { totalFed: 0, food: 1 } });
  const captureWater = () => page.screenshot({ clip: { x: 0, y: 120, width: 390, height: 480 } });
  await page.waitForTimeout(POND_SETTLE_MS);
  const stillWater = await captureWater();
  assert.ok(stillWater.equals(await captureWater()), 'The pond changed before feeding.');

  await clickControls(page, 'Feed');

  assert.ok(!stillWater.equals(await captureWater()), 'The pond did not change after feeding.');
});

test('the breathing ring grows on In', async (context) => {
  const { page } = await openTestPage(context, {
    path: '/session/breathe',
    context: { reducedMotion: 'no-preference' },
  });
  const measureRing = async (cue: string) =>
    (await page.getByRole('img', { name: cue, exact: true }).locator('svg').boundingBox())!.width;

  const contractedWidth = await measureRing('In');
  const expandedWidth = await measureRing('Out');

  assert.ok(
    expandedWidth > contractedWidth,
    `Ring width went from ${contractedWidth} to ${expandedWidth}.`,
  );
});

test('a session link works as a URL', async (context) => {
  const { page } = await openTestPage(context, { path: '/session/breathe?min=5' });
  assert.equal(
    await page.getByRole('timer').getAttribute('aria-label'),
    'Even 4-4, 5 minutes left',
  );
});

test('hiding the tab pauses Breathe', async (context) => {
  const { page } = await openTestPage(context, { path: '/session/breathe' });
  await page.getByRole('button', { name: 'Pause' }).waitFor();

  for (const value of ['hidden', 'visible']) {
    await page.evaluate((visibilityState) => {
      Object.defineProperty(document, 'visibilityState', {
        value: visibilityState,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  }

  assert.equal(await page.getByRole('dialog').getAttribute('aria-label'), 'Paused');
});
