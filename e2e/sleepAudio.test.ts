import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';

import type { Page } from 'playwright-core';

import { openPreview } from '@/scripts/preview/openPreview';
import { clickControl, skipTime } from '@/scripts/preview/pageActions';
import { startBrowser, type PreviewBrowser } from '@/scripts/preview/startBrowser';

declare global {
  /** Every element that was played, in order. expo-audio does not attach them to the document. */
  var playedElements: HTMLMediaElement[];
  /** The volume of each played element, at each volume change. */
  var volumeSamples: number[][];
  var outputAnalyser: AnalyserNode;
}

let preview: PreviewBrowser;
let page: Page;

function recordPlayedElements() {
  globalThis.playedElements = [];
  globalThis.volumeSamples = [];
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    playedElements.push(this);
    this.onvolumechange = () => volumeSamples.push(playedElements.map(({ volume }) => volume));
    return play.call(this);
  };
}

async function waitUntilFullVolume(elementIndex: number) {
  await page.waitForFunction((index) => {
    const element = playedElements[index];
    return element?.volume === 1 && element.currentTime > 1;
  }, elementIndex);
}

before(async () => {
  preview = await startBrowser();
});

after(() => preview.stopBrowser());

beforeEach(async () => {
  ({ page } = await openPreview(preview, { path: '/sleep', context: { reducedMotion: 'reduce' } }));
  await page.evaluate(recordPlayedElements);
  await clickControl(page, 'Start');
  await waitUntilFullVolume(0);
});

afterEach(() => page.close());

test('a Sleep session plays a loop that is not silent', async () => {
  const { src, loop, paused, muted } = await page.evaluate(() => {
    const [element] = playedElements;
    return { src: element.src, loop: element.loop, paused: element.paused, muted: element.muted };
  });
  assert.match(src, /rain-on-leaves/);
  assert.deepEqual({ loop, paused, muted }, { loop: true, paused: false, muted: false });

  await page.evaluate(() => {
    const context = new AudioContext();
    const analyser = new AnalyserNode(context);
    context.createMediaElementSource(playedElements[0]).connect(analyser);
    globalThis.outputAnalyser = analyser;
  });
  await page.waitForFunction(() => {
    const samples = new Float32Array(outputAnalyser.fftSize);
    outputAnalyser.getFloatTimeDomainData(samples);
    return samples.some((sample) => Math.abs(sample) > 0.01);
  });
});

test('changing the sound crossfades, then stops the old element', async () => {
  await clickControl(page, 'Rain on leaves, change sound');
  await clickControl(page, 'Slow waves, Nature', 'radio');
  await waitUntilFullVolume(1);

  const samples = await page.evaluate(() => volumeSamples);
  const overlaps = samples.filter(([outgoing, incoming]) => outgoing > 0.1 && incoming > 0.1);
  assert.ok(overlaps.length > 0, 'both sounds were never audible together');
  assert.deepEqual(await page.evaluate(() => playedElements.map(({ paused }) => paused)), [
    true,
    false,
  ]);
});

test('the last minute fades to silence and stops', async () => {
  await page.evaluate(() => volumeSamples.splice(0));
  await skipTime(page, 29 * 60_000 + 25_000);
  await page.waitForFunction(() => playedElements[0].paused);

  const volumes = await page.evaluate(() => volumeSamples.map(([volume]) => volume));
  assert.deepEqual(
    volumes,
    volumes.toSorted((first, second) => second - first),
  );
  assert.ok(new Set(volumes).size >= 10, `the fade had only these volumes: ${volumes}`);
  assert.equal(await page.evaluate(() => playedElements[0].volume), 0);
});
