import { registerRootComponent } from 'expo';
import type { SqlJsStatic } from 'sql.js';

import { createApp } from '@/App';

import { createPreviewServices } from './services/createPreviewServices';

export async function mountPreview(sqlJs: SqlJsStatic): Promise<void> {
  const services = await createPreviewServices(sqlJs);
  registerRootComponent(createApp(services));
}
