import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { readVariable } from '../../dev/scripts/environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium(): string {
  const configuredPath = readVariable('CHROMIUM_PATH');
  if (configuredPath && !existsSync(configuredPath)) {
    throw new Error(`CHROMIUM_PATH is "${configuredPath}", which does not exist`);
  }
  const directories = readVariable('PATH')?.split(delimiter) ?? [];
  const candidates = EXECUTABLE_NAMES.flatMap(name => directories.map(path => join(path, name)));
  const executablePath = configuredPath ?? candidates.find(path => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return executablePath;
}

export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-domain-reliability',
      '--disable-sync',
      '--no-pings',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
