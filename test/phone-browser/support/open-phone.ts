import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { buildHandsetState, createPhonePage } from '../../../dev/browser/phone-page';
import { getHandsetKey } from '../../../dev/phone/handset-state';
import { createPagePool } from '../../support/page-pool';
import { ACTION_TIMEOUT_MS, expect } from './expect';
import { Phone } from './phone';

// Databases need no clearing, since they are named after the phone and each phone has a new name.
const acquirePage = createPagePool((getServerUrl) => createPhonePage(getServerUrl, null), '/metadata.json');

/**
 * Launches the app in Chromium with `actor` signed in, or signed out if `actor` is null.
 * Options are `width`, `height`, `colorScheme` and any field of `HandsetState`.
 * Maps stay blank unless `drawsMaps` is set. An uncaught or reported error in the page fails the test.
 */
export async function openPhone(scenario, actor, options = {}) {
  const { width = 390, height = 844, colorScheme = 'light', ...handsetChanges } = options;
  const grant = actor ? await actor.get('/auth/session') : null;
  const { page, origin } = await acquirePage(scenario.url);
  page.context().setDefaultTimeout(ACTION_TIMEOUT_MS);
  const phone = new Phone(page, origin, randomUUID());
  onTestFinished(() => {
    scenario.devices.delete(phone);
    expect(phone.takePageErrors()).toEqual([]);
  });

  const state = buildHandsetState(origin, grant, {
    frozenTime: scenario.clock.getTime(),
    drawsMaps: false,
    ...handsetChanges,
  });
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [getHandsetKey(phone.name), JSON.stringify(state)],
  );
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await phone.launch();
  scenario.devices.add(phone);
  return phone;
}
