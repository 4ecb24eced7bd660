import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { AppVariantName } from '@/shared/constants/appVariants';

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

/** Runs a Node script offline, and returns its standard output. */
function runScript(script: string, scriptArguments: string[], cwd: string, env = {}): string {
  return execFileSync(process.execPath, [require.resolve(script), ...scriptArguments], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'pipe',
  });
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
  runScript('expo/bin/cli', prebuildArguments, directory, { APP_VARIANT: variantName });
}

/** The JSON from which Gradle learns the modules and their classes. */
export function resolveAndroidModules(): string {
  const autolinkingArguments = ['resolve', '--platform', 'android', '--json'];
  return runScript('expo/bin/autolinking', autolinkingArguments, process.cwd());
}

/** Runs the step of the native build that embeds the layouts shown before the first launch. */
export function buildLayoutRegistry(platform: string, configPath: string): LayoutRegistry {
  const outputPath = `${configPath}.registry.json`;
  runScript(
    'expo-widgets/scripts/build-layout-registry.mjs',
    [process.cwd(), platform, outputPath, configPath],
    process.cwd(),
  );
  return JSON.parse(fs.readFileSync(outputPath, 'utf8')) as LayoutRegistry;
}
