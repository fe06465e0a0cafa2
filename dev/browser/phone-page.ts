import type { SessionGrant } from '@safety/core/accounts/endpoints';
import { randomUUID } from 'node:crypto';
import type { BrowserContextOptions, Page } from 'playwright-core';
import sirv from 'sirv';
import { startGateway } from '../gateway';
import {
  applyHandsetChanges,
  DEFAULT_HANDSET_STATE,
  getHandsetKey,
  type HandsetChanges,
  type HandsetState,
} from '../phone/handset-state';
import { getBrowser } from './chromium';
import { EXPORT_DIRECTORY } from './phone-export';

type PhonePageOptions = HandsetChanges &
  Pick<BrowserContextOptions, 'colorScheme' | 'timezoneId'> & { width?: number; height?: number };

export interface PhonePage {
  /** Blank until it is sent to `appUrl`. */
  page: Page;
  appUrl: string;
  origin: string;
  name: string;
  close: () => Promise<void>;
}

export function buildHandsetState(
  origin: string,
  grant: SessionGrant | null,
  changes: HandsetChanges,
): HandsetState {
  const issueTime = changes.frozenTime ?? Date.now();
  return applyHandsetChanges(DEFAULT_HANDSET_STATE, {
    vault: grant && JSON.stringify({ ...grant, serverUrl: origin, issueTime, clockOffsetMs: 0 }),
    showsOverlays: false,
    ...changes,
  });
}

/** Serves the exported app in front of a server, and opens a page for it. A null `grant` starts signed out. */
export async function createPhonePage(
  getServerUrl: () => string,
  grant: SessionGrant | null,
  options: PhonePageOptions = {},
): Promise<PhonePage> {
  const { width = 390, height = 844, colorScheme = 'light', timezoneId = 'UTC', ...handsetChanges } = options;
  const gateway = await startGateway({
    host: '127.0.0.1',
    port: 0,
    getTarget: () => Promise.resolve(getServerUrl()),
    intercept: sirv(EXPORT_DIRECTORY, { dotfiles: true, maxAge: 3600 }),
  });
  const origin = `http://127.0.0.1:${gateway.port}`;
  const name = randomUUID();
  const state = buildHandsetState(origin, grant, handsetChanges);

  const browser = await getBrowser();
  const localStorage = [{ name: getHandsetKey(name), value: JSON.stringify(state) }];
  const context = await browser.newContext({
    viewport: { width, height },
    colorScheme,
    timezoneId,
    locale: state.languageTag,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  return {
    page: await context.newPage(),
    appUrl: `${origin}/?phone=${name}`,
    origin,
    name,
    async close() {
      await context.close();
      gateway.stop();
    },
  };
}
