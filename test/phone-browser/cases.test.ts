import { MINUTE_MS } from '@safety/core/time';
import { test } from 'vitest';
import { addEntry, nameHandlers, REPORT_TEXT, startReportScenario } from '../cases/support';
import { raiseSos, startSosScenario } from '../emergencies/support';
import { addVerifiedIncident } from '../incidents/fixtures';
import { startStandardScenario } from '../support/scenario';
import { openTab } from './alarm-steps';
import { addPhotos, openFeed, relaunchOnFeed } from './incident-steps';
import { expect } from './support/expect';
import { expectText, getButton } from './support/locators';

async function openConfidentialForm(context, options = {}) {
  const phone = await openFeed(context, context.worker, options);
  await getButton(phone.page, 'Report incident').click();
  await getButton(phone.page, 'Report confidentially instead').click();
  return phone;
}

test('with no handler the confidential form says so, and cannot be sent', async () => {
  const { page } = await openConfidentialForm(await startStandardScenario());

  await expectText(page, 'Nobody can receive a confidential report from you');
  await expect(getButton(page, 'Send confidentially')).toBeHidden();
});

test('a worker reports their manager offline and without a location, and gets a reply', async () => {
  const context = await startStandardScenario();
  const { scenario, worker, manager, responder } = context;
  await nameHandlers(context, manager, responder);
  const phone = await openConfidentialForm(context, { isLocationEnabled: false });
  const { page } = phone;
  await phone.goOffline();

  await page.getByRole('checkbox', { name: manager.name }).click();
  await page.getByLabel('What happened').fill(REPORT_TEXT);
  await phone.expectAccessible();
  await getButton(page, 'Send confidentially').click();
  await expectText(page, 'Nobody has it yet');
  await phone.goOnline();

  await expectText(page, 'Who can read it: Ray Responder');
  const [{ refId }] = await scenario.expectAlerts([responder, 'confidential_report']);
  await addEntry(responder, `/cases/${refId}`, 'Are you safe at work today?', 'message');
  await expectText(page, 'Are you safe at work today?');
  await scenario.expectAlerts([worker, 'case_reply']);
});

test('text moved from the ordinary form is sent confidentially, and leaves no draft', async () => {
  const context = await startStandardScenario();
  const { scenario, worker, responder } = context;
  await nameHandlers(context, responder);
  const phone = await openFeed(context, worker);
  const { page } = phone;
  await getButton(page, 'Report incident').click();
  await page.getByLabel('Title').fill(REPORT_TEXT);

  await getButton(page, 'Report confidentially instead').click();
  await getButton(page, 'Move its text here').click();
  await getButton(page, 'Send confidentially').click();

  await expectText(page, 'Who can read it: Ray Responder');
  await expectText(page, REPORT_TEXT);
  await expect(page.getByText('Submit report')).toHaveCount(0);
  await relaunchOnFeed(phone);
  await expectText(page, 'Last synced');
  await expect(page.getByText(REPORT_TEXT)).toHaveCount(0);
  await scenario.expectAlerts([responder, 'confidential_report']);
});

test('a held report goes to a new handler only once its reporter ticks them', async () => {
  const context = await startReportScenario();
  const { scenario, worker, handler, admin } = context;
  await admin.delete(`/report-handlers/${handler.id}`);
  await nameHandlers(context, admin);
  const { page } = await openTab(scenario, worker, 'Alerts');
  await getButton(page, /^Your report is held/).click();
  const checkbox = page.getByRole('checkbox', { name: admin.name });
  await expect(checkbox).not.toBeChecked();

  await checkbox.click();
  await getButton(page, 'Send confidentially').click();

  await expectText(page, 'Who can read it: Ada Admin');
  await scenario.expectAlerts([worker, 'case_reply'], [admin, 'confidential_report']);
});

test('a case opened from an outcome stops showing someone as safe when they raise a new SOS', async () => {
  const { scenario, worker, responder, emergencyPath } = await startSosScenario();
  await responder.patch(emergencyPath, { action: 'close', outcome: 'injured' });
  const { page } = await openTab(scenario, responder, 'Alerts');
  await getButton(page, /^SOS from Wes Worker/).click();
  await expectText(page, 'This outcome needs follow-up');
  await getButton(page, 'Open a case').click();
  await expectText(page, 'Status of Wes Worker: Injured');
  const [{ id }] = (await responder.get('/cases')).items;
  await responder.put(`/cases/${id}/people/${worker.id}`, { status: 'safe' });
  await expectText(page, 'Status of Wes Worker: Safe');

  await raiseSos(worker);

  await expectText(page, 'Alarm still open');
  await scenario.expectAlerts([responder, 'sos']);
});

test('a manager opens a case from an incident, and their status, note and photo wait for a connection', async () => {
  const context = await startStandardScenario();
  const { scenario, worker, manager } = context;
  const { title } = await addVerifiedIncident(context);
  const phone = await openFeed(context, manager, { position: null });
  const { page } = phone;
  await getButton(page, title).click();
  await getButton(page, 'Open a case').click();
  await getButton(page, 'Add a person').click();
  await getButton(page, worker.name).click();
  await expectText(page, 'Listed Wes Worker as affected');
  await phone.goOffline();

  await getButton(page, worker.name).click();
  await page.getByRole('radio', { name: 'Detained' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Add a note').click();
  await page.getByLabel('Note', { exact: true }).fill('He is at the central police station');
  await getButton(page.getByRole('dialog'), 'Add a note').click();
  await getButton(page, 'Add photos').click();
  await addPhotos(phone, 1);
  await getButton(page, 'Add to the log').click();
  await expect(page.getByText('Not sent yet')).toHaveCount(3);
  await scenario.advance(MINUTE_MS);
  await phone.goOnline();

  await expectText(page, 'Status of Wes Worker: Detained');
  await expect(getButton(page, /^Photo$/)).toBeVisible();
  await expectText(page, 'He is at the central police station');
  await expect(page.getByText('Not sent yet')).toHaveCount(0);
  await phone.expectAccessible();
});
