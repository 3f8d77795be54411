import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const appFolder = path.resolve(import.meta.dirname, '..');

/** Runs Expo's command line without letting it call home. */
export function runExpo(args, { cwd = appFolder, env = {} } = {}) {
  execFileSync(process.execPath, [path.join(appFolder, 'node_modules/expo/bin/cli'), ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
  });
}
