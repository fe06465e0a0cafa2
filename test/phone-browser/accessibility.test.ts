import { test } from 'vitest';
import { NAIROBI, startSosScenario } from '../emergencies/support';
import { addVerifiedIncident, createJpeg, submitReport, uploadPhoto } from '../incidents/fixtures';
import { startMusterScenario } from '../musters/muster-scenario';
import { createGeofence } from '../places/fixtures';
import { expect } from './support/expect';
import { expectText, getButton } from './support/locators';
import { openPhone } from './support/open-phone';

/** Each `audit` function presses a control, waits for the heading of what it opens, and runs axe there. */
async function startWalk(scenario, actor, options) {
  const phone = await openPhone(scenario, actor, { width: 320, height: 640, ...options });
  const { page } = phone;
  const clickButton = (name) => getButton(page, name).last().click();

  async function auditScreen(heading) {
    await expect(page.getByRole('heading', { name: heading, exact: true }).first()).toBeVisible();
    await phone.expectAccessible();
  }

  async function auditTab(name) {
    await page.getByRole('tab', { name }).click();
    await auditScreen(name);
  }

  async function auditButton(name, heading = name) {
    await clickButton(name);
    await auditScreen(heading);
  }

  async function auditAndClose(name, heading = name) {
    await auditButton(name, heading);
    await clickButton((await page.getByRole('dialog').count()) > 0 ? /^Close$/ : /^Back$/);
  }

  return { phone, clickButton, auditTab, auditButton, auditAndClose };
}

/** A muster in progress, a geofence, two verified incidents, and a report with a photo that awaits review. */
async function startBusyScenario() {
  const context = await startMusterScenario();
  const { scenario, worker, manager, colleague, sendAnswer } = context;
  await worker.put('/me/location', { ...NAIROBI, accuracyM: 10, batteryLevel: 0.6 });
  await createGeofence(manager, [worker]);
  await sendAnswer(colleague, 'ok');
  await addVerifiedIncident(context, { title: 'Road blocked', severity: 3, parties: ['protesters'] });
  await addVerifiedIncident(context, { title: 'Bridge flooded', lat: 0, lng: 35 });
  const report = await submitReport(context, { title: 'Vehicle stolen', parties: ['criminal_group'] });
  await uploadPhoto(worker, report.id, await createJpeg());
  await scenario.expectAlertCounts({ nearby_incident: 2 });
  return context;
}

test("axe finds nothing serious on a worker's screens", async () => {
  const { scenario, worker, responder } = await startBusyScenario();
  const { phone, clickButton, auditTab, auditButton, auditAndClose } = await startWalk(scenario, worker);

  await auditTab('Map');
  await auditAndClose('Layers and legend');
  await auditTab('Feed');
  await auditAndClose('Filters');
  await auditButton('See all', 'My reports');
  await auditButton('Vehicle stolen', 'Incident');
  await auditButton('Photo 1 of 1');
  for (let count = 0; count < 3; count += 1) await clickButton(/^Back$/);
  await auditButton('Report incident');
  await auditAndClose('Category');
  await clickButton(/^Back$/);
  await auditTab('Alerts');

  await auditTab('Settings');
  await auditAndClose('PINs');
  await auditAndClose('What is shared', 'Privacy');
  await auditAndClose('Change password');

  await auditTab('Safety');
  await auditButton('Fire alarm', 'Muster');
  await auditAndClose("I'm OK", 'Muster');
  await auditButton('Start safety timer', 'Safety timer');
  await phone.page.getByLabel('Task').fill('Inspect the pump');
  await auditAndClose('Start timer', 'Inspect the pump');
  await auditTab('Safety');
  await auditButton(/^SOS Tap once/, 'SOS');
  await auditAndClose('Send now', 'SOS');
  await expectText(phone.page, 'Responders notified');
  await scenario.expectAlerts([responder, 'sos']);

  await phone.goOffline();
  await clickButton('I’m safe');
  await auditTab('Settings');
  await auditAndClose('Waiting to send');
  await auditButton('Sign out', 'Sign out of this phone?');
});

test("axe finds nothing serious on a manager's screens, in the dark theme", async () => {
  const { scenario, manager } = await startBusyScenario();
  const { clickButton, auditTab, auditButton, auditAndClose } = await startWalk(scenario, manager, {
    colorScheme: 'dark',
  });

  await auditTab('Feed');
  await auditButton('to review', 'Reports to review');
  await auditButton('Vehicle stolen', 'Incident');
  await auditAndClose('Reject', 'Reject report');
  await auditButton('Correct details');
  for (let count = 0; count < 3; count += 1) await clickButton(/^Back$/);
  await auditTab('Alerts');
  await auditAndClose('Wes Worker', 'People nearby');

  await auditTab('Team');
  await auditAndClose('Send check-in');
  await auditAndClose('Start muster');
  await auditButton('Send notice');
  await auditAndClose(/^Teams/, 'Teams');
  await clickButton(/^Back$/);
  await auditAndClose('Notices, check-ins and musters');
  await auditButton('Fire alarm', 'Muster board');
  await auditAndClose('Add visitor');
  await auditAndClose('Wes Worker');
  await clickButton(/^Back$/);

  await auditButton('Places');
  await auditAndClose('North gate', 'Assembly point');
  await auditButton('Add a place');
  await auditAndClose('Point of interest');
  await auditButton('Compound', 'Geofence');
  await auditButton('Choose members', 'Watched members');
});

test("axe finds nothing serious on a responder's screens", async () => {
  const { scenario, responder } = await startSosScenario();
  const { auditTab, auditButton } = await startWalk(scenario, responder);

  await auditTab('Alerts');
  await auditButton('SOS from Wes Worker', 'Emergency');
  await auditButton('Close emergency');
});
