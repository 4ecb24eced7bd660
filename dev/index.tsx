import '@expo/metro-runtime';
import './services/linkSource';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';

async function startPreview(): Promise<void> {
  const [sqlJs] = await Promise.all([
    initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasm).uri }),
    LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri }),
  ]);
  // Skia reads the CanvasKit global when its module is evaluated, so the app loads afterwards.
  const { createPreviewApp } = await import('./createPreviewApp');
  registerRootComponent(await createPreviewApp(sqlJs));
}

void startPreview();
