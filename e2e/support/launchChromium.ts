import {existsSync} from 'node:fs';
import path from 'node:path';
import {type Browser, chromium} from 'playwright-core';

const ALLOWED_HOST = '127.0.0.1';
const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `Chromium not found: set CHROMIUM_PATH, or put one of ${EXECUTABLE_NAMES.join(', ')} on PATH`,
    );
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-gpu',
      // No other host resolves, and no proxy resolves one instead.
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${ALLOWED_HOST}`,
      '--no-proxy-server',
    ],
  });
}
