import type { BrowserContextOptions, Page } from 'playwright-core';

import type { PreviewSettings } from '@/dev/previewSettings';
import type { SampleData } from '@/dev/sampleData/loadSampleData';

import { PREVIEW_DEVICES, type PreviewDevice } from './devices';
import type { PreviewBrowser } from './startBrowser';

const ACTION_TIMEOUT_MS = 90_000;
const DEFAULT_START_TIME = '2027-01-13T10:41:00Z';

export interface PreviewOptions {
  device?: PreviewDevice;
  path?: string;
  /** ISO 8601. The page's time zone is UTC. */
  startTime?: string;
  settings?: Partial<PreviewSettings>;
  sampleData?: SampleData;
  context?: BrowserContextOptions;
}

interface PreviewPage {
  page: Page;
  /** Console errors, uncaught errors and requests to other hosts. */
  errorMessages: string[];
}

export async function waitUntilReady(page: Page): Promise<void> {
  await page.locator('body[data-ready]').waitFor({ state: 'attached' });
}

/** Opens the app in a new browser profile, as a fresh install on `device`. */
export async function openPreview(
  { browser, baseUrl }: PreviewBrowser,
  {
    device = PREVIEW_DEVICES.phone,
    path = '/',
    startTime = DEFAULT_START_TIME,
    ...options
  }: PreviewOptions = {},
): Promise<PreviewPage> {
  const { width, height, insets, isFolded = false, fontScale = 1 } = device;
  const state = {
    clockOffsetMs: Date.parse(startTime) - Date.now(),
    isFolded,
    fontScale,
    ...options.settings,
  };
  const localStorage = [{ name: 'previewSettings', value: JSON.stringify({ state, version: 0 }) }];
  const page = await browser.newPage({
    viewport: { width, height },
    locale: 'en-GB',
    timezoneId: 'UTC',
    storageState: { cookies: [], origins: [{ origin: baseUrl, localStorage }] },
    ...options.context,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });

  const errorMessages: string[] = [];
  page.on('pageerror', (error) =>
    errorMessages.push(`Uncaught error: ${error.stack ?? error.message}`),
  );
  page.on('console', (message) => {
    if (message.type() === 'error') errorMessages.push(`Console error: ${message.text()}`);
  });
  page.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol !== 'data:' && origin !== baseUrl)
      errorMessages.push(`Request to ${request.url()}`);
  });

  if (options.sampleData) {
    await page.goto(baseUrl);
    await waitUntilReady(page);
    await page.evaluate(
      (sampleData) => previewControls.storeSampleData(sampleData),
      options.sampleData,
    );
  }
  await page.goto(baseUrl + path);
  await waitUntilReady(page);
  return { page, errorMessages };
}
