import { SECOND_MS } from '@/shared/constants/time';

import type { FakeServices } from './createFakeServices';
import { advanceTime, pressControl, renderApp } from './renderApp';

export async function openSleepSetup(services?: FakeServices) {
  const app = await renderApp(services);
  await pressControl(/^Sleep/);
  return app;
}

export async function pressControlRepeatedly(name: string, pressCount: number) {
  for (let index = 0; index < pressCount; index++) await pressControl(name);
}

/** Starts 15 minutes of the first sound from the Pond of a fresh install. */
export async function startShortestSleepSession(services?: FakeServices) {
  const app = await openSleepSetup(services);
  await pressControlRepeatedly('5 minutes shorter', 3);
  await pressControl('Start');
  return app;
}

/** Moves the clock, and runs timers only for the last second. */
export async function skipSleepTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs - SECOND_MS);
  await advanceTime(SECOND_MS);
}
