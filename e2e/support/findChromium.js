import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Returns CHROMIUM_PATH, or else the first Chromium on PATH. */
export function findChromium({ CHROMIUM_PATH, PATH = '' }) {
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(`CHROMIUM_PATH names a file that does not exist: ${CHROMIUM_PATH}`);
  }
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  ).find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(
    `Chromium is required: put one of ${EXECUTABLE_NAMES.join(', ')} on PATH, or set CHROMIUM_PATH.`,
  );
}
