import type { Page } from 'playwright-core';

import { MINUTE_MS } from '@/shared/constants/time';

import { waitUntilReady, type PreviewOptions } from '../preview/openPreview';
import { clickControl, clickControls, skipTime } from '../preview/pageActions';
import type { ScreenStep } from '../preview/screenSequence';

/** Steps that need their own stored data or a fault, each list on a fresh install. */
interface ScreenshotSequence {
  options: PreviewOptions;
  steps: ScreenStep[];
}

/** From 07:00, the hours to skip to reach each light. */
const LIGHT_SKIP_HOURS = { morning: 0, day: 5, dusk: 7, night: 4 };
const MORNING_TIME = '2027-01-13T07:00:00Z';

async function reloadApp(page: Page): Promise<void> {
  await page.reload();
  await waitUntilReady(page);
}

function listLightSteps(prefix: string): ScreenStep[] {
  return Object.entries(LIGHT_SKIP_HOURS).map(([light, hourCount]) => ({
    name: `${prefix}-${light}`,
    run: (page) => skipTime(page, hourCount * 60 * MINUTE_MS).then(() => reloadApp(page)),
  }));
}

async function pickBackupFile(page: Page, file: string | Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickControl(page, 'Restore a backup'),
  ]);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: 'backup.json', mimeType: 'application/json', buffer: file },
  );
  await page.getByRole('dialog').waitFor();
}

async function exportAndPickBackup(page: Page): Promise<void> {
  await clickControl(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickControl(page, 'Export a backup'),
  ]);
  await pickBackupFile(page, await download.path());
}

async function failSoundFiles(page: Page): Promise<void> {
  await page.route(/\.m4a/, (route) => route.abort());
  await clickControls(page, /^Sleep, /, 'Start');
  await page.getByRole('status').waitFor();
}

/** The backdrop formats the hour while it renders, so an invalid clock makes it throw. */
async function causeRenderError(page: Page): Promise<void> {
  await page.evaluate(() => previewControls.updateSettings({ clockOffsetMs: Number.MAX_VALUE }));
  await page.getByRole('button', { name: 'Try again' }).waitFor();
}

async function corruptDatabase(page: Page): Promise<void> {
  await page.evaluate(() => previewControls.updateSettings({ clockOffsetMs: 0 }));
  await page.evaluate(() => previewControls.corruptDatabase());
  await reloadApp(page);
}

export const EDGE_CASE_SEQUENCES: ScreenshotSequence[] = [
  { options: { startTime: MORNING_TIME }, steps: listLightSteps('pond-new') },
  {
    options: { startTime: MORNING_TIME, sampleData: { sessionCount: 140, food: 12 } },
    steps: [
      ...listLightSteps('pond-full'),
      {
        name: 'stats-full-30',
        run: (page) =>
          clickControls(page, 'Stats').then(() => clickControl(page, '30 days', 'radio')),
      },
    ],
  },
  {
    options: { settings: { notificationPermission: 'denied' } },
    steps: [
      { name: 'stats-empty-7', run: (page) => clickControls(page, 'Stats') },
      { name: 'stats-empty-30', run: (page) => clickControl(page, '30 days', 'radio') },
      { name: 'collection-locked', run: (page) => clickControls(page, 'Back', 'Collection') },
      { name: 'settings-denied', run: (page) => clickControls(page, 'Back', 'Settings') },
      {
        name: 'sleep-load-failure',
        run: (page) => clickControls(page, 'Back').then(() => failSoundFiles(page)),
      },
    ],
  },
  {
    options: { sampleData: { totalFed: 2, food: 4 } },
    steps: [
      { name: 'pond-unlock', run: (page) => clickControls(page, 'Feed') },
      {
        name: 'backup-restore',
        run: (page) => reloadApp(page).then(() => exportAndPickBackup(page)),
      },
      {
        name: 'backup-invalid',
        run: (page) =>
          clickControls(page, 'Cancel').then(() => pickBackupFile(page, Buffer.from('{"format":'))),
      },
    ],
  },
  {
    options: { path: '/session/sleep?min=15' },
    steps: [
      { name: 'sleep-conflict', run: (page) => clickControls(page, 'Show the pond', /^Focus, /) },
      { name: 'sleep-fading', run: (page) => skipTime(page, 14.5 * MINUTE_MS) },
      { name: 'sleep-finished', run: (page) => page.getByRole('dialog').waitFor() },
    ],
  },
  {
    options: {},
    steps: [
      { name: 'error-render', run: causeRenderError },
      { name: 'error-database', run: corruptDatabase },
    ],
  },
];
