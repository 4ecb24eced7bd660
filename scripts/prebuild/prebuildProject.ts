import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { AppVariantName } from '@/shared/constants/appVariants';

import { runOfflineScript } from '../bundles/runOfflineScript';

/** Everything that app.config.ts and its plugins read. */
const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'shared',
  'targets',
];

interface LayoutRegistry {
  widgets: Record<string, { layout: string; initialProps: object }>;
}

/** Prebuild can edit package.json, so it runs on a copy. Returns the copy's directory. */
export function copyProject(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'stillpond-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(input, path.join(directory, input), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'), 'junction');
  return directory;
}

/** Generates ios/ and android/ in `directory`, replacing those of an earlier call. */
export function runPrebuild(directory: string, variantName: AppVariantName): void {
  const template = require.resolve('expo/template.tgz');
  const prebuildArguments = ['prebuild', '--clean', '--no-install', '--template', template];
  runOfflineScript('expo/bin/cli', prebuildArguments, {
    cwd: directory,
    env: { CI: '1', APP_VARIANT: variantName },
  });
}

/** The JSON from which Gradle learns the modules and their classes. */
export function resolveAndroidModules(): string {
  const autolinkingArguments = ['resolve', '--platform', 'android', '--json'];
  return runOfflineScript('expo/bin/autolinking', autolinkingArguments);
}

/** Runs the step of the native build that embeds the layouts shown before the first launch. */
export function buildLayoutRegistry(platform: string, configPath: string): LayoutRegistry {
  const outputPath = `${configPath}.registry.json`;
  runOfflineScript('expo-widgets/scripts/build-layout-registry.mjs', [
    process.cwd(),
    platform,
    outputPath,
    configPath,
  ]);
  return JSON.parse(fs.readFileSync(outputPath, 'utf8')) as LayoutRegistry;
}
