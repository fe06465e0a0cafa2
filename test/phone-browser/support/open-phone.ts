import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { buildHandsetState } from '../../../dev/browser/phone-page';
import { getHandsetKey } from '../../../dev/phone/handset-state';
import { expect } from './expect';
import { acquirePage, releasePage } from './page-pool';
import { Phone } from './phone';

/**
 * Launches the app in Chromium with `actor` signed in, or signed out if `actor` is null.
 * Options are `width`, `height`, `colorScheme` and any field of `HandsetState`.
 * Maps stay blank unless `drawsMaps` is set. An uncaught or reported error in the page fails the test.
 */
export async function openPhone(scenario, actor, options = {}) {
  const { width = 390, height = 844, colorScheme = 'light', ...handsetChanges } = options;
  const grant = actor ? await actor.get('/auth/session') : null;
  const pooledPage = await acquirePage(scenario.url);
  const { page, origin } = pooledPage;
  const phone = new Phone(page, origin, randomUUID());
  onTestFinished(async ({ task }) => {
    scenario.devices.delete(phone);
    await (task.result?.state === 'fail' ? pooledPage.close() : releasePage(pooledPage));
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
