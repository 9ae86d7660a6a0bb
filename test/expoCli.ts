import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..');

/** The JSON that one of Expo's commands prints for this project. */
export function expoJson(command: 'expo' | 'expo-modules-autolinking', ...args: string[]) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const bin = join(ROOT, 'node_modules/.bin', command);
  return JSON.parse(execFileSync(bin, [...args, '--json'], { cwd: ROOT, env, encoding: 'utf8' }));
}
