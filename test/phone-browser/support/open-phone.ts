import { onTestFinished } from 'vitest';
import { createPhonePage } from '../../../dev/browser/phone-page';
import { ACTION_TIMEOUT_MS, expect } from './expect';
import { Phone } from './phone';

/**
 * Launches the app in Chromium with `actor` signed in, or signed out if `actor` is null.
 * Options are `width`, `height`, `colorScheme`, `timezoneId` and any field of `HandsetState`.
 * Maps stay blank unless `drawsMaps` is set.
 * An uncaught or reported error in the page fails the test.
 */
export async function openPhone(scenario, actor, options = {}) {
  const grant = actor ? await actor.get('/auth/session') : null;
  const { page, origin, name, close } = await createPhonePage(() => scenario.url, grant, {
    frozenTime: scenario.clock.getTime(),
    drawsMaps: false,
    ...options,
  });
  page.context().setDefaultTimeout(ACTION_TIMEOUT_MS);
  const phone = new Phone(page, origin, name);

  onTestFinished(async () => {
    scenario.devices.delete(phone);
    await close();
    expect(phone.takePageErrors()).toEqual([]);
  });
  await phone.launch();
  scenario.devices.add(phone);
  return phone;
}
