import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs the project's Expo CLI offline and returns its standard output. Throws if it fails. */
export function runExpoCli(args: readonly string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.resolve(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}
