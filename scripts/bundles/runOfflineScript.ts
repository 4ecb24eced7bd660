import { execFileSync } from 'node:child_process';

interface ScriptOptions {
  cwd?: string;
  env?: Record<string, string>;
}

/**
 * Runs a package's Node script with Expo's network access off, and returns its standard output.
 * After a failure, the message of the thrown error contains its standard error.
 */
export function runOfflineScript(
  modulePath: string,
  scriptArguments: string[],
  { cwd, env }: ScriptOptions = {},
): string {
  return execFileSync(process.execPath, [require.resolve(modulePath), ...scriptArguments], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'pipe',
  });
}
