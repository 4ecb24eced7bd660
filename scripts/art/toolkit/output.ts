import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Image } from 'canvaskit-wasm';

import { getCanvasKit } from './canvasKit';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
const DEFAULT_WEBP_QUALITY = 92;

/** Writes through a rename, so that a running bundler never reads a partial file. */
export function writeOutputFile(outputPath: string, contents: Uint8Array | string): void {
  const filePath = path.resolve(PROJECT_DIRECTORY, outputPath);
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, contents);
  renameSync(temporaryPath, filePath);
}

/** Encodes as PNG or WebP by the extension of `outputPath`. WebP `quality` 100 is lossless. */
export function writeImage(outputPath: string, image: Image, quality = DEFAULT_WEBP_QUALITY): void {
  const { ImageFormat } = getCanvasKit();
  const format = outputPath.endsWith('.png') ? ImageFormat.PNG : ImageFormat.WEBP;
  const bytes = image.encodeToBytes(format, quality);
  if (!bytes) throw new Error(`Could not encode ${outputPath}.`);
  writeOutputFile(outputPath, bytes);
}
