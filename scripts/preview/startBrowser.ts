import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

export interface PreviewBrowser {
  browser: Browser;
  baseUrl: string;
  stopBrowser: () => Promise<void>;
}

/**
 * Serves the output of `npm run build:preview` on loopback and launches Chromium.
 * `PREVIEW_URL` selects a running `npm run dev` instead, and `CHROMIUM_PATH` another executable.
 */
export async function startBrowser(): Promise<PreviewBrowser> {
  const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium'));
  const browser = await chromium.launch({ executablePath });
  const baseUrl = process.env.PREVIEW_URL;
  if (baseUrl) return { browser, baseUrl, stopBrowser: () => browser.close() };

  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true, dev: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    browser,
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopBrowser: async () => {
      await browser.close();
      server.close();
    },
  };
}
