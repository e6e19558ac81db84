import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Returns the system's browser. Unlike some of Playwright's own builds, it plays H.264. */
export function findChromium(): string {
  const searchDirectories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    searchDirectories
      .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}
