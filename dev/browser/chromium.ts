import { chromium, type Browser } from 'playwright-core';
import which from 'which';

/** The headless shell comes first: it draws no browser window, which makes each context cheaper. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

function findExecutable(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

let browserLaunch: Promise<Browser> | undefined;

/** This process's headless Chromium. It exits with the process, so tests close only their own contexts. */
export function getBrowser(): Promise<Browser> {
  browserLaunch ??= chromium.launch({ executablePath: findExecutable(), args: ['--disable-quic'] });
  return browserLaunch;
}

export async function closeBrowser(): Promise<void> {
  await (await browserLaunch)?.close();
  browserLaunch = undefined;
}
