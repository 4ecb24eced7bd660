import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Page } from 'playwright-core';

import { waitUntilReady } from '@/scripts/preview/openPreview';
import { clickControls } from '@/scripts/preview/pageActions';

import { openTestPage } from './openTestPage';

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
  const { page, problems } = await openTestPage(context, {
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
  assert.deepEqual(problems, []);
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
