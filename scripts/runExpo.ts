import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** Runs the Expo CLI offline in the project root, and returns its standard output. Throws if it fails. */
export function runExpo(cliArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: join(__dirname, '..'),
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
