import type { Page } from 'playwright-core';

type ControlRole = 'button' | 'radio' | 'switch';

export async function clickControl(
  page: Page,
  name: string | RegExp,
  role: ControlRole = 'button',
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).click();
}

/** Clicks each named button in turn. */
export async function clickControls(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await clickControl(page, name);
}

export async function skipTime(page: Page, durationMs: number): Promise<void> {
  await page.evaluate((skippedMs) => previewControls.skipTime(skippedMs), durationMs);
}

/** Waits until images have loaded and the entering and exiting animations have finished. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      [...document.images].every((image) => image.complete) &&
      document.getAnimations().every((animation) => animation.playState !== 'running'),
  );
}
