import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';

const CANVASKIT_URI = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm')).uri;
const SQLITE_URI = Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm')).uri;

async function startPreview(): Promise<void> {
  const [sqlJs] = await Promise.all([
    initSqlJs({ locateFile: () => SQLITE_URI }),
    LoadSkiaWeb({ locateFile: () => CANVASKIT_URI }),
  ]);
  // Skia reads the CanvasKit global when its module is evaluated, so the app loads afterwards.
  const { mountPreview } = await import('./mountPreview');
  await mountPreview(sqlJs);
}

void startPreview();
