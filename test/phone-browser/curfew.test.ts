import { DAY_MS } from '@safety/core/time';
import { test } from 'vitest';
import { CURFEW, FAR_AWAY, IN_CITY } from '../musters/notice-scenario';
import { startStandardScenario } from '../support/scenario';
import { expect } from './support/expect';
import { getButton, getVisibleText } from './support/locators';
import { openPhone } from './support/open-phone';

const FRENCH_CURFEW = 'Couvre-feu dès 19 h. Restez chez vous.';

test('a country manager announces a curfew in one city', async () => {
  const { scenario, org, team, admin, worker } = await startStandardScenario();
  const drivers = await org.addTeam('Drivers');
  const [overseer, driver, farWorker] = await Promise.all([
    org.addUser('Cora Country', 'manager'),
    org.addUser('Dee Driver', 'worker', { teamIds: [drivers.id] }),
    org.addUser('Fay Faraway', 'worker', { teamIds: [team.id] }),
  ]);
  await admin.patch(`/users/${overseer.id}`, { oversees: 'all' });
  await driver.patch('/me', { offDuty: true });
  await farWorker.put('/me/location', FAR_AWAY);
  const workerPhone = await openPhone(scenario, worker, { position: IN_CITY, languageTag: 'fr' });
  const phone = await openPhone(scenario, overseer, { width: 320 });
  const { page } = phone;

  await page.getByRole('tab', { name: 'Team' }).click();
  await getButton(page, 'Send notice').click();
  await page.getByRole('radio', { name: 'An area' }).click();
  await page.getByLabel('Coordinates').fill('-1.68, 29.23');
  await page.getByLabel('Message').fill(CURFEW);
  await getButton(page, 'Add other languages').click();
  await page.getByLabel('French').fill(FRENCH_CURFEW);
  await page.getByRole('switch', { name: 'Urgent' }).click();
  await page.getByRole('switch', { name: 'Ends at a set time' }).click();
  await expect(page.getByText('2 people · 1 cannot be reached · no texts')).toBeVisible();
  await phone.expectAccessible();
  await getButton(page, 'Send notice').click();

  await getButton(workerPhone.page, 'Avis urgent').click();
  await scenario.expectAlerts([worker, 'request'], [driver, 'request']);
  await getButton(workerPhone.page, 'J’ai lu cet avis').click();
  await expect(page.getByText(/^Read\s*1\/2/)).toBeVisible();
  await phone.expectAccessible();

  await workerPhone.goOffline();
  await workerPhone.relaunch();
  await workerPhone.page.getByRole('tab', { name: 'Sécurité' }).click();
  await expect(getVisibleText(workerPhone.page, FRENCH_CURFEW)).toBeVisible();
  await scenario.advance(DAY_MS);
  await expect(getVisibleText(workerPhone.page, FRENCH_CURFEW)).toHaveCount(0);
});
