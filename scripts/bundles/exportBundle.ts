import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { runOfflineScript } from './runOfflineScript';

const BYTES_PER_MEGABYTE = 1_000_000;

export const BYTECODE_BUDGET_MB = 6.5;

export const PHONE_PLATFORMS = ['ios', 'android'] as const;

type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

interface ExportedBundle {
  bytecodeMb: number;
  /** The path of every bundled module, with a leading slash, relative to the project root. */
  sourcePaths: string[];
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(fs.readFileSync(filePath, 'utf8')) as Value;
}

/** Exports the release bundle as Hermes bytecode into a temporary directory, and describes it. */
export function exportBundle(platform: PhonePlatform): ExportedBundle {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'stillpond-export-'));
  const exportArguments = [
    '--platform',
    platform,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  try {
    runOfflineScript('expo/bin/cli', ['export', ...exportArguments]);
    const { fileMetadata } = readJson<{ fileMetadata: Record<PhonePlatform, { bundle: string }> }>(
      path.join(outputDirectory, 'metadata.json'),
    );
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    return {
      bytecodeMb: fs.statSync(bundlePath).size / BYTES_PER_MEGABYTE,
      sourcePaths: readJson<{ sources: string[] }>(`${bundlePath}.map`).sources,
    };
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}
