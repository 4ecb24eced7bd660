import type { ComponentType } from 'react';
import type { SqlJsStatic } from 'sql.js';

import { createApp } from '@/App';

import { mountDevPanel } from './mountDevPanel';
import { createPreviewControls } from './previewControls';
import { createPreviewServices } from './services/createPreviewServices';

export async function createPreviewApp(sqlJs: SqlJsStatic): Promise<ComponentType> {
  const services = await createPreviewServices(sqlJs);
  globalThis.previewControls = createPreviewControls(services);
  // Browser tests and screenshots call the controls directly.
  if (!navigator.webdriver) mountDevPanel(previewControls);
  return createApp(services);
}
