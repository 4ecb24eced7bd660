import type { Page } from 'playwright-core';

import type { SampleData } from '@/dev/sampleData/loadSampleData';
import { MINUTE_MS } from '@/shared/constants/time';

import { clickControl, clickControls, skipTime } from './pageActions';

export interface ScreenStep {
  name: string;
  /** Reaches this step's screen from the previous step's. */
  run: (page: Page) => Promise<unknown>;
}

export const SCREEN_SAMPLE_DATA: SampleData = { totalFed: 75, food: 7 };

async function finishSession(page: Page): Promise<void> {
  await skipTime(page, 60 * MINUTE_MS);
  await page.getByRole('dialog').waitFor();
}

/** Every screen, sheet and dialog in one pass. The layout tests and the screenshots share it. */
export const SCREEN_SEQUENCE: ScreenStep[] = [
  { name: 'pond', run: (page) => page.getByRole('button', { name: 'Feed' }).waitFor() },
  { name: 'stats-7', run: (page) => clickControls(page, 'Stats') },
  { name: 'stats-30', run: (page) => clickControl(page, '30 days', 'radio') },
  { name: 'collection', run: (page) => clickControls(page, 'Back', 'Collection') },
  { name: 'settings', run: (page) => clickControls(page, 'Back', 'Settings') },
  { name: 'settings-focus', run: (page) => clickControls(page, /^Default focus/) },
  { name: 'settings-pattern', run: (page) => clickControls(page, 'Close', /^Breathing pattern/) },
  { name: 'settings-erase', run: (page) => clickControls(page, 'Close', 'Erase all data') },
  { name: 'about', run: (page) => clickControls(page, 'Cancel', 'About') },
  { name: 'focus-setup', run: (page) => clickControls(page, 'Back', 'Back', /^Focus, /) },
  {
    name: 'focus-running',
    run: (page) => clickControls(page, 'Start').then(() => skipTime(page, 7.5 * MINUTE_MS)),
  },
  { name: 'focus-sound', run: (page) => clickControls(page, /^Sound, /) },
  { name: 'focus-paused', run: (page) => clickControls(page, 'Close', 'Pause') },
  { name: 'focus-end', run: (page) => clickControls(page, 'Resume', 'End') },
  { name: 'pond-session', run: (page) => clickControls(page, 'Keep going', 'Show the pond') },
  {
    name: 'focus-result',
    run: (page) => clickControls(page, /^Return to Focus/).then(() => finishSession(page)),
  },
  { name: 'breathe-setup', run: (page) => clickControls(page, 'Back to the pond', /^Breathe, /) },
  {
    name: 'breathe-running',
    run: (page) =>
      clickControls(page, 'Start').then(() =>
        page.getByRole('img', { name: 'In', exact: true }).waitFor(),
      ),
  },
  { name: 'breathe-end', run: (page) => clickControls(page, 'End') },
  { name: 'breathe-paused', run: (page) => clickControls(page, 'Keep going', 'Pause') },
  {
    name: 'breathe-result',
    run: (page) => clickControls(page, 'Resume').then(() => finishSession(page)),
  },
  { name: 'sleep-setup', run: (page) => clickControls(page, 'Back to the pond', /^Sleep, /) },
  { name: 'sleep-running', run: (page) => clickControls(page, 'Start') },
  { name: 'sleep-sound', run: (page) => clickControls(page, /change sound/) },
  { name: 'sleep-paused', run: (page) => clickControls(page, 'Close', 'Pause sound') },
  { name: 'sleep-end', run: (page) => clickControls(page, 'End') },
  {
    name: 'sleep-result',
    run: (page) => clickControls(page, 'Keep going').then(() => finishSession(page)),
  },
];
