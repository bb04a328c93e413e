import { spawn } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');

/** Runs the Expo CLI offline in a dev entry's directory. `entryName` is "browser" or "phone". */
export function spawnExpo({ entryName, args, env, stdio = 'inherit' }) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: path.join(ROOT_DIRECTORY, 'dev', entryName),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio,
  });
}
