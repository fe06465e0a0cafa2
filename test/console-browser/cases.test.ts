import { MINUTE_MS } from '@safety/core/time';
import { test } from 'vitest';
import { readOwnReport, REPORT_TEXT, startReportScenario } from '../cases/support';
import { raiseSos } from '../emergencies/support';
import { createJpeg, submitReport } from '../incidents/fixtures';
import { startStandardScenario } from '../support/scenario';
import { clickButton, fillFields, openRailEntry, pickOption, submitDialog } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole } from './support/open-console';

const getPanel = (page, name) => page.getByRole('region', { name, exact: true });
const getRow = (page, panelName, text) =>
  getPanel(page, panelName).getByRole('listitem').filter({ hasText: text });

async function setStatus(page, { name }, status) {
  await clickButton(page, `Set the status of ${name}`);
  await page.getByRole('radio', { name: status }).check();
  await submitDialog(page, 'Save');
}

async function closeEmergency(page, outcome) {
  await clickButton(page, 'Close emergency');
  await page.getByRole('radio', { name: outcome, exact: true }).check();
  await page.getByRole('dialog').locator('[type=submit]').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('an attack on three staff, one of whom raised no alarm, runs from the first SOS to a closed case', async () => {
  const context = await startStandardScenario();
  const { scenario, org, team, worker: wes, manager, responder, admin } = context;
  const ines = await org.addUser('Ines Nurse', 'worker', { teamIds: [team.id] });
  const dan = await org.addUser('Dan Driver', 'worker', { teamIds: [team.id] });
  const wesSos = await raiseSos(wes);
  const inesSos = await raiseSos(ines);
  await scenario.expectAlerts([responder, 'sos'], [responder, 'sos']);
  const page = await openConsole(scenario, responder, { path: `/operations${wesSos.emergencyPath}` });
  const openPath = (path) => page.goto(`/console${path}`);

  // The first SOS ends with an injury, which offers a case.
  await page.getByRole('main').getByRole('button', { name: 'Acknowledge' }).click();
  await closeEmergency(page, 'Injured');
  await clickButton(getPanel(page, 'This outcome needs follow-up'), 'Open a case');
  await expect(getRow(page, 'People affected', wes.name)).toContainText('Injured');
  const casePath = new URL(page.url()).pathname.replace('/console', '');

  // The second SOS joins it.
  await openPath(`/operations${inesSos.emergencyPath}`);
  await clickButton(page, 'Add to a case');
  await page.getByRole('menuitem', { name: 'Emergency: Wes Worker' }).click();
  await closeEmergency(page, 'Safe');
  await page.getByRole('link', { name: 'Case: Emergency: Wes Worker' }).click();
  await setStatus(page, ines, 'Safe');

  // The third person raised no alarm.
  await clickButton(page, 'Add a person');
  await page.getByRole('dialog').getByLabel('Person', { exact: true }).fill('dan');
  await expect(page.getByRole('option')).toHaveText(['Dan Driver · Field team']);
  await page.getByRole('option').click();
  await page.getByRole('radio', { name: 'Missing' }).check();
  await submitDialog(page, 'Save');
  await clickButton(page, 'Close the case');
  await expect(page.getByRole('dialog')).toContainText('Not accounted for: Dan Driver');
  await submitDialog(page, 'Cancel');

  // The manager is invited, links the report of the attack and finds him. The page follows by itself.
  await clickButton(page, 'Invite');
  await pickOption(page, 'Person', manager.name);
  await submitDialog(page, 'Invite');
  await expect(getRow(page, 'Members', manager.name)).toContainText('Has not read it');
  await scenario.advance(40 * MINUTE_MS);
  await manager.get(casePath);
  const incident = await submitReport(context, { title: 'Ambush on the north road' }, ines);
  await manager.put(`${casePath}/links/${incident.id}`, { type: 'incident' });
  await manager.put(`${casePath}/people/${dan.id}`, { status: 'safe' });
  await expect(getRow(page, 'People affected', dan.name)).toContainText('Safe');
  await expect(getRow(page, 'Members', manager.name)).toContainText('Last read');

  await clickButton(page, 'Add a note');
  await fillFields(page, { Note: 'Wes has a blood disorder' });
  await submitDialog(page, 'Add');
  await clickButton(page.getByRole('row', { name: 'blood disorder' }), 'Redact');
  await submitDialog(page, 'Redact');
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'vehicle.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() });
  await expect(getPanel(page, 'Log').getByRole('img', { name: 'Photo' })).toBeVisible();

  await clickButton(page, 'Add an action');
  await fillFields(page, { 'What must be done': 'Survey the south road', Due: '2030-03-11T12:00' });
  await pickOption(page, 'Owner', dan.name);
  await submitDialog(page, 'Save');

  await clickButton(page, 'Close the case');
  await fillFields(page, { Cause: 'The same route every day', Lessons: 'Vary routes and times' });
  await submitDialog(page, 'Close the case');
  await expect(getPanel(page, 'Emergency: Wes Worker')).toContainText(/Closed.*same route.*Vary routes/);
  await expectAccessible(page);

  await page.emulateMedia({ media: 'print' });
  await expect(getPanel(page, 'People affected').getByRole('listitem')).toHaveText([
    /Wes.*Injured/,
    /Ines.*Safe/,
    /Dan.*Safe/,
  ]);
  await expect(getPanel(page, 'Incidents and emergencies').getByRole('link')).toHaveText([
    wes.name,
    ines.name,
    incident.title,
  ]);
  await expect(getPanel(page, 'Log')).toContainText('Redacted by Ray Responder');
  await expect(page.getByRole('main')).not.toContainText('blood disorder');
  await expect(page.getByRole('button', { name: /^(?!Enlarge)/ })).toHaveCount(0);
  expect((await dan.get('/me/actions')).items).toMatchObject([{ dueAt: '2030-03-11T12:00:00.000Z' }]);
  expect((await admin.request('GET', casePath)).status).toBe(404);
  await scenario.expectAlerts([manager, 'case_update'], [dan, 'case_action']);
});

test('a worker who is a handler answers a report, and is warned before leaving it as its last handler', async () => {
  const { scenario, worker, handler } = await startReportScenario();
  const page = await openConsole(scenario, handler);
  await openRailEntry(page, 'Cases');
  await page.getByRole('link', { name: 'Confidential report' }).click();
  await expect(getPanel(page, 'Confidential report')).toContainText(REPORT_TEXT);

  await clickButton(page, 'Message the reporter');
  await fillFields(page, { Message: 'I know him too well to handle this' });
  await submitDialog(page, 'Send');
  await clickButton(page, `Remove ${handler.name} from the case`);
  await expect(page.getByRole('dialog')).toContainText('You are the last handler');
  await submitDialog(page, 'Hand it back');

  await expect(page.getByRole('main')).not.toContainText(REPORT_TEXT);
  expect(await readOwnReport(worker)).toMatchObject({ state: 'held', messages: { length: 2 } });
  await scenario.expectAlerts([worker, 'case_reply']);
});

test('an admin names a handler, and is warned before removing them', async () => {
  const { scenario, admin, responder } = await startStandardScenario();
  const page = await openConsole(scenario, admin, { path: '/report-handlers' });

  await clickButton(page, 'Name a handler');
  await pickOption(page, 'Person', responder.name);
  await submitDialog(page, 'Add');
  await clickButton(page, `Remove ${responder.name}`);

  await expect(page.getByRole('dialog')).toContainText('A report that has no other handler is held');
});
