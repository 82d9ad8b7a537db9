import { existsSync } from 'node:fs';
import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const MISSING_CHROMIUM_MESSAGE =
  'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const INSTALL_PATHS = [
  '/usr/bin/chromium',
  '/snap/bin/chromium',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  `${process.env.LOCALAPPDATA}\\Chromium\\Application\\chrome.exe`,
  `${process.env.PROGRAMFILES}\\Google\\Chrome\\Application\\chrome.exe`,
];

export function findChromium(): string | undefined {
  const pathMatches = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true }));
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : [...pathMatches, ...INSTALL_PATHS];
  return candidatePaths.filter((path) => path !== null).find((path) => existsSync(path));
}

export function getLaunchOptions(): LaunchOptions {
  const executablePath = findChromium();
  if (!executablePath) throw new Error(MISSING_CHROMIUM_MESSAGE);
  // The resolver rule keeps Chromium's own background requests off the network.
  return {
    executablePath,
    args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
  };
}
