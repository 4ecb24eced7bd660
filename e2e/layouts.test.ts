import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PREVIEW_DEVICES, type PreviewDevice } from '@/scripts/preview/devices';
import { clickControls, waitUntilStable } from '@/scripts/preview/pageActions';
import { SCREEN_SEQUENCE, SCREEN_SAMPLE_DATA } from '@/scripts/preview/screenSequence';

import { findLayoutFaults } from './findLayoutFaults';
import { LAYOUT_DELAY_MS, openTestPage } from './openTestPage';

function calculateUsableArea({ width, height, insets, isFolded }: PreviewDevice) {
  const { top = 0, bottom = 0, left = 0, right = 0 } = insets;
  return { top: isFolded ? height / 2 : top, bottom: height - bottom, left, right: width - right };
}

for (const [deviceName, device] of Object.entries(PREVIEW_DEVICES)) {
  test(`no screen has an overflowing, overlapping or unreachable control on ${deviceName}`, async (context) => {
    const { page, errorMessages } = await openTestPage(context, {
      device,
      sampleData: SCREEN_SAMPLE_DATA,
    });

    for (const step of SCREEN_SEQUENCE) {
      await step.run(page);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await waitUntilStable(page);
      const faults = await page.evaluate(findLayoutFaults, calculateUsableArea(device));
      errorMessages.push(...faults.map((fault) => `${step.name}: ${fault}`));
    }

    assert.deepEqual(errorMessages, []);
  });
}

for (const deviceName of ['flipLaptop', 'bookLaptop'] as const) {
  test(`check 11: on ${deviceName} the garden is the top half and Start works from the bottom half`, async (context) => {
    const device = PREVIEW_DEVICES[deviceName];
    const { page } = await openTestPage(context, { device });
    await clickControls(page, /^Focus, /);

    const garden = await page.getByTestId('garden').locator('canvas').boundingBox();
    const startButton = await page.getByRole('button', { name: 'Start' }).boundingBox();
    assert.deepEqual([garden!.y, garden!.width], [0, device.width]);
    assert.ok(
      Math.abs(garden!.height - device.height / 2) < 5,
      `Garden height is ${garden!.height}.`,
    );
    assert.ok(startButton!.y > device.height / 2, `Start is at y = ${startButton!.y}.`);

    await clickControls(page, 'Start');
    await page.getByRole('button', { name: 'Pause' }).waitFor();
  });
}
