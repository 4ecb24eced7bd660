import assert from 'node:assert/strict';

import { listLinks, loadWidgetRuntime } from '@/test/widgetRuntime';

import { buildLayoutRegistry } from './prebuildProject';
import type { VariantExpectations } from './VariantExpectations';

const WIDGET_COUNTS = { ios: 4, android: 2 };

/** Asserts that each widget renders before the first launch, with the variant's own links. */
export function checkInitialLayouts(
  platform: 'ios' | 'android',
  configPath: string,
  { schemes }: VariantExpectations,
): void {
  const renderLayout = loadWidgetRuntime(platform);
  const widgets = Object.values(buildLayoutRegistry(platform, configPath).widgets);
  assert.equal(widgets.length, WIDGET_COUNTS[platform]);
  for (const { layout, initialProps } of widgets) {
    const links = listLinks(renderLayout({ layout, props: initialProps }, {}));
    assert.deepEqual(new Set(links.map(({ url }) => url.split(':')[0])), new Set([schemes[0]]));
  }
}
