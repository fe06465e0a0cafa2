import { randomUUID } from 'node:crypto';
import sirv from 'sirv';
import { onTestFinished } from 'vitest';
import { startGateway } from '../../../dev/gateway';
import { applyHandsetChanges, DEFAULT_HANDSET_STATE, getHandsetKey } from '../../../dev/phone/handset-state';
import { getBrowser } from '../../support/chromium';
import { ACTION_TIMEOUT_MS, expect } from './expect';
import { EXPORT_DIRECTORY } from './export-app';
import { Phone } from './phone';

async function buildVaultValue(scenario, actor, serverUrl) {
  const grant = await actor.get('/auth/session');
  return JSON.stringify({ ...grant, serverUrl, issueTime: scenario.clock.getTime(), clockOffsetMs: 0 });
}

/**
 * Launches the app in Chromium with `actor` signed in, or signed out if `actor` is null.
 * Options are `width`, `height`, `colorScheme`, `timezoneId` and any field of `HandsetState`.
 * An uncaught or reported error in the page fails the test.
 */
export async function openPhone(scenario, actor, options = {}) {
  const { width = 390, height = 844, colorScheme = 'light', timezoneId = 'UTC', ...handsetChanges } = options;
  const gateway = await startGateway({
    host: '127.0.0.1',
    port: 0,
    getTarget: async () => scenario.url,
    intercept: sirv(EXPORT_DIRECTORY, { dotfiles: true, maxAge: 3600 }),
  });
  const origin = `http://127.0.0.1:${gateway.port}`;
  const name = randomUUID();
  const state = applyHandsetChanges(DEFAULT_HANDSET_STATE, {
    frozenTime: scenario.clock.getTime(),
    vault: actor ? await buildVaultValue(scenario, actor, origin) : null,
    showsOverlays: false,
    ...handsetChanges,
  });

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
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const phone = new Phone(await context.newPage(), origin, name);

  onTestFinished(async () => {
    scenario.devices.delete(phone);
    await context.close();
    gateway.stop();
    expect(phone.takePageErrors()).toEqual([]);
  });
  await phone.launch();
  scenario.devices.add(phone);
  return phone;
}
