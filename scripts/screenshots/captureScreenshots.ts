import path from 'node:path';

import { EDGE_CASE_SEQUENCES } from './edgeCaseSequences';
import { PREVIEW_DEVICES } from '../preview/devices';
import { openPreview } from '../preview/openPreview';
import { waitUntilStable } from '../preview/pageActions';
import { SCREEN_SEQUENCE, SCREEN_SAMPLE_DATA } from '../preview/screenSequence';
import { startBrowser } from '../preview/startBrowser';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
const DEVICE_SCALE_FACTOR = 2;

/** Long enough for the countdown to tick and the pond to ease to a new light. */
const TRANSITION_MS = 1600;

const MAIN_SEQUENCE = { options: { sampleData: SCREEN_SAMPLE_DATA }, steps: SCREEN_SEQUENCE };

/** Each set is one output directory, such as `phone-light` or `states-dark`. */
const SCREENSHOT_SETS = COLOR_SCHEMES.flatMap((colorScheme) => [
  ...Object.entries(PREVIEW_DEVICES).map(([name, device]) => ({
    name: `${name}-${colorScheme}`,
    colorScheme,
    device,
    sequences: [MAIN_SEQUENCE],
  })),
  {
    name: `states-${colorScheme}`,
    colorScheme,
    device: PREVIEW_DEVICES.phone,
    sequences: EDGE_CASE_SEQUENCES,
  },
]);

/** Captures the sets whose name contains one of `nameFilters`, or every set. */
async function captureScreenshots(nameFilters: string[]): Promise<void> {
  const preview = await startBrowser();
  try {
    for (const { name, colorScheme, device, sequences } of SCREENSHOT_SETS) {
      if (nameFilters.length > 0 && !nameFilters.some((filter) => name.includes(filter))) continue;
      for (const { options, steps } of sequences) {
        // The still pond keeps software rendering from delaying the timed states.
        const context = {
          colorScheme,
          deviceScaleFactor: DEVICE_SCALE_FACTOR,
          reducedMotion: 'reduce' as const,
        };
        const { page } = await openPreview(preview, { ...options, device, context });
        for (const step of steps) {
          await step.run(page);
          await page.waitForTimeout(TRANSITION_MS);
          await waitUntilStable(page);
          await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${step.name}.png`) });
        }
        await page.close();
      }
      console.log(`Captured screenshots/${name}`);
    }
  } finally {
    await preview.stopBrowser();
  }
}

void captureScreenshots(process.argv.slice(2));
