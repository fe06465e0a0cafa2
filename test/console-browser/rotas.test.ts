import { test } from 'vitest';
import { raiseSos, registerPushToken } from '../emergencies/support';
import { startRotaScenario } from '../rotas/support';
import { startStandardScenario } from '../support/scenario';
import { clickButton, fillFields, openRailEntry, pickOption, submitDialog } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole } from './support/open-console';

const getPanel = (page, name) => page.getByRole('region', { name, exact: true });

test('an admin sets up a rota and a policy, and sees who would be woken tomorrow night', async () => {
  const { scenario, manager, responder, admin } = await startStandardScenario();
  await Promise.all([manager, responder].map(registerPushToken));
  const page = await openConsole(scenario, admin, { path: '/rotas' });
  await clickButton(page, 'Add rota');
  await fillFields(page, { Name: 'Duty officer', 'First shift starts, in that zone': '2030-03-04T08:00' });
  await page.getByLabel('Unit').selectOption('day');
  for (const { name } of [responder, manager]) await pickOption(page, 'Add a person', name);
  await clickButton(page, 'Limit the hours');
  await fillFields(page, { From: '07:00', To: '06:00' });
  await submitDialog(page, 'Save');
  await scenario.expectAlerts([responder, 'duty_started']);

  await page.getByRole('link', { name: 'Escalation policies' }).click();
  await clickButton(page, 'Add policy');
  await fillFields(page, { Name: 'Duty first' });
  await pickOption(page, 'Whoever is on duty on', 'Duty officer');
  await submitDialog(page, 'Save');
  await clickButton(page, 'Choose policies for Field team');
  await page.getByLabel('SOS', { exact: true }).selectOption('Duty first');
  await submitDialog(page, 'Save');

  await openRailEntry(page, 'Readiness');
  await fillFields(page, { 'At another time': '2030-03-06T02:00' });
  await expect(page.getByRole('table', { name: 'Teams' })).toContainText(/At once.*Mia Manager.*On duty/);
});

test('deactivating a person warns of their shift, and the calendar’s gap can be filled', async () => {
  const { scenario, second, responder, admin, rota } = await startRotaScenario();
  const page = await openConsole(scenario, admin, { path: `/people/${second.id}` });
  await page.getByText('Their next shift').waitFor();
  await clickButton(page, 'Deactivate');
  await expect(page.getByRole('dialog')).toContainText('“Duty officer” is Tue 5 Mar, 08:00');
  await submitDialog(page, 'Deactivate');

  await page.goto(`/console/rotas/${rota.id}`);
  const days = page.getByRole('list', { name: 'Days' }).getByRole('listitem');
  await expect(days.nth(1)).toContainText(/Tue 5 Mar.*Fay First.*Gap/);
  await getPanel(page, 'Gaps')
    .getByRole('button', { name: /^Fill 5 Mar/ })
    .click();
  await clickButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('Fill in this field');
  await pickOption(page, 'Who is on duty', responder.name);
  await submitDialog(page, 'Save');
  await expect(days.nth(1)).toContainText(/Fay First.*Ray Responder/);
  await expectAccessible(page);
});

test('an admin who starts to oversee all teams sees an SOS by country and team, and one outside any team', async () => {
  const { scenario, org, team, worker, responder, admin } = await startStandardScenario();
  await admin.patch(`/teams/${team.id}`, { phoneCountry: 'KE' });
  await registerPushToken(responder);
  await raiseSos(worker);
  await raiseSos(await org.addUser('Lou Loner', 'worker'));
  const page = await openConsole(scenario, admin, { path: '/operations' });
  await page.getByRole('link', { name: 'Oversee teams' }).click();
  await clickButton(page, 'Edit');
  await page.getByLabel('Oversees all teams').check();
  await submitDialog(page, 'Save');

  await openRailEntry(page, 'Operations');
  await expect(page.getByRole('group', { name: 'Kenya' })).toContainText(/Field team.*SOS.*1.*Wes Worker/);
  await expect(getPanel(page, 'Emergencies')).toContainText(/Lou Loner.*In no team.*Wes Worker/);
  await scenario.expectAlerts([responder, 'sos'], [responder, 'sos']);
});
