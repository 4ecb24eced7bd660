import { LINK_PATHS } from '@/shared/constants/links';
import { HOUR_MINUTES, MINUTE_MS } from '@/shared/constants/time';

import type { PreviewControls } from './previewControls';
import { previewSettings } from './previewSettings';
import { openPreviewLink } from './services/linkSource';

const PANEL_STYLE = `position: fixed; left: 0; top: 40%; z-index: 1; padding: 4px 6px;
  border-radius: 0 6px 6px 0; background: #000b; color: #fff; font: 12px system-ui`;

function listActions(controls: PreviewControls): Record<string, () => unknown> {
  const { getState } = previewSettings;
  return {
    'Skip 1 minute': () => controls.skipTime(MINUTE_MS),
    'Skip 10 minutes': () => controls.skipTime(10 * MINUTE_MS),
    'Skip 6 hours': () => controls.skipTime(6 * HOUR_MINUTES * MINUTE_MS),
    'Reset the clock': () => controls.updateSettings({ clockOffsetMs: 0 }),
    'Load sample data': () =>
      controls.storeSampleData({ sessionCount: 140, food: 12 }).then(() => location.reload()),
    'Open the Breathe link': () => openPreviewLink(LINK_PATHS.breathe),
    'Fold or unfold': () => controls.updateSettings({ isFolded: !getState().isFolded }),
    'Toggle 200% text': () =>
      controls.updateSettings({ fontScale: getState().fontScale > 1 ? 1 : 2 }),
    'Deny notifications': () => controls.updateSettings({ notificationPermission: 'denied' }),
  };
}

/** A collapsed panel outside the app's React tree. */
export function mountDevPanel(controls: PreviewControls): void {
  const panel = document.body.appendChild(document.createElement('details'));
  panel.style.cssText = PANEL_STYLE;
  panel.appendChild(document.createElement('summary')).textContent = 'Dev';
  for (const [label, runAction] of Object.entries(listActions(controls))) {
    const button = panel.appendChild(document.createElement('button'));
    button.textContent = label;
    button.style.cssText = 'display: block; width: 100%; margin-top: 4px';
    button.onclick = runAction;
  }
}
