import { MINUTE_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { registerPushToken } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';
import { clickButton, fillFields, submitDialog } from './support/actions';
import { spyOnAlarm } from './support/alarm';
import { expect, expectAccessible } from './support/expect';
import { openConsole, openIsolatedConsole } from './support/open-console';

const GOMA = { lat: -1.6792, lng: 29.2228 };

const raiseSos = (actor, body = {}) => actor.put(`/sos/${randomUUID()}`, body);
const startTimer = (actor, minutes) => actor.put(`/timers/${randomUUID()}`, { task: 'Pump repair', minutes });
const getPanel = (page, name) => page.getByRole('region', { name, exact: true });

async function openSosPage({ sosBody, openPage = openConsole } = {}) {
  const context = await startStandardScenario();
  const { scenario, worker, responder } = context;
  const { emergencyId } = (await raiseSos(worker, sosBody)).progress;
  await scenario.expectAlerts([responder, 'sos']);
  const page = await openPage(scenario, responder, { path: `/operations/emergencies/${emergencyId}` });
  return { ...context, page, emergencyId };
}

test('an SOS sounds, notifies and marks the tab on any page until it is acknowledged', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  const page = await openConsole(scenario, responder, { path: '/account' });
  const readAlarm = await spyOnAlarm(page);
  await raiseSos(worker);
  await scenario.expectAlerts([responder, 'sos']);
  await expect(page).toHaveTitle(/^\(1\) 🚨 SOS from Wes Worker/);
  await expect.poll(readAlarm).toEqual({ isSounding: true, notifications: ['SOS from Wes Worker'] });

  await page.getByRole('link', { name: 'SOS from Wes Worker' }).click();
  await clickButton(page, 'Acknowledge: Wes Worker');
  await expect.poll(readAlarm).toEqual({ isSounding: false, notifications: [] });
});

test('the alarm sounds again when an acknowledgement is due for renewal', async () => {
  const { scenario, page, responder } = await openSosPage();
  const readAlarm = await spyOnAlarm(page);
  await clickButton(page, 'Acknowledge: Wes Worker');
  await page.getByText('Has taken it').waitFor();
  await scenario.advance(15 * MINUTE_MS);
  await scenario.expectAlerts([responder, 'emergency_reminder']);
  await expect
    .poll(readAlarm)
    .toEqual({ isSounding: true, notifications: ['Are you still helping Wes Worker?'] });
});

test('a browser that withholds sound or notifications is reported', async () => {
  const { scenario, responder } = await startStandardScenario();
  const page = await openIsolatedConsole(scenario, responder, { path: '/account' });
  await page.addInitScript(() => {
    window.AudioContext = class extends AudioContext {
      constructor() {
        super();
        void this.suspend();
      }
    };
  });
  await page.reload();
  await expect(page.getByText('Sound is off.')).toBeVisible();
  await clickButton(page, 'Turn on sound');
  await expect(page.getByText('Notifications are off.')).toBeVisible();
});

test("an open console confirms arrival, and follows the subject's position", async () => {
  const { scenario, page, worker, emergencyId } = await openSosPage({
    sosBody: { ...GOMA, accuracyM: 80 },
    openPage: openIsolatedConsole,
  });
  await expect(getPanel(page, 'Timeline')).toContainText('Reached the device of Ray Responder');
  await scenario.advance(20_000);
  await worker.put(`/emergencies/${emergencyId}/position`, {
    lat: -1.675,
    lng: 29.225,
    accuracyM: 12,
    batteryLevel: 0.4,
  });
  await expect(getPanel(page, 'Position')).toContainText(/Goma.*-1\.67500, 29\.22500.*± 12.m.*40%/);
  await expectAccessible(page);
});

test('a responder adds a note, escalates and closes with an outcome', async () => {
  const { scenario, page, manager } = await openSosPage();
  await clickButton(page, 'Add note');
  await fillFields(page, { Note: 'Driver is on the way' });
  await submitDialog(page, 'Add note');
  await clickButton(page, 'Escalate now');
  await submitDialog(page, 'Escalate now');
  await scenario.expectAlerts([manager, 'sos']);
  await clickButton(page, 'Close emergency');
  await page.getByLabel('Assisted').check();
  await submitDialog(page, 'Close and send all-clear');
  await expect(getPanel(page, 'Timeline')).toContainText(
    /Closed by Ray.*Escalated by Ray.*Driver is on the way/,
  );
  await scenario.expectAlerts([manager, 'all_clear']);
});

test('a duress PIN replaces the call button with a warning', async () => {
  const { scenario, page, worker } = await openSosPage();
  const callButton = page.getByRole('link', { name: 'Call +254 700 000001' });
  await expect(callButton).toHaveAttribute('href', 'tel:+254700000001');
  await worker.put('/me/pins', { newPins: { safePin: '1357', duressPin: '2468' } });
  const [sos] = (await worker.sync()).list('sos');
  await worker.patch(`/sos/${sos.id}`, { action: 'resolve', pin: '2468' });
  await expect(page.getByRole('main')).toContainText('Duress: do not call');
  await expect(callButton).toBeHidden();
  await scenario.expectAlertCounts({ duress: 2 });
});

test("a manager's room lists the worst emergency first, with timers, concerns and reports", async () => {
  const { scenario, org, team, worker, manager } = await startStandardScenario();
  const [amy, zed] = await Promise.all(
    ['Amy', 'Zed'].map((name) => org.addUser(name, 'worker', { teamIds: [team.id] })),
  );
  const [category] = (await amy.sync()).list('category');
  await amy.put(`/incidents/${randomUUID()}`, {
    ...GOMA,
    categoryId: category.id,
    severity: 2,
    title: 'Roadblock',
  });
  await Promise.all([startTimer(worker, 5), startTimer(amy, 60)]);
  await scenario.advance(7 * MINUTE_MS);
  await raiseSos(zed, GOMA);
  await scenario.advance(2 * MINUTE_MS);
  await scenario.expectAlertCounts({ timer_missed: 1, sos: 2 });

  const page = await openIsolatedConsole(scenario, manager, {
    viewport: { width: 768, height: 1024 },
    hasTouch: true,
  });
  const listRows = (panelName) => getPanel(page, panelName).getByRole('listitem');
  await expect(listRows('Emergencies')).toHaveText([/SOS.*Zed/, /Missed check-in.*Wes Worker/]);
  await expect(listRows('Team')).toHaveText([/Zed.*SOS/, /Wes Worker.*Timer missed/, /Amy/]);
  await expect(listRows('Running timers')).toHaveText([/Amy.*Due 0?9:00/]);
  await expect(listRows('Review queue')).toHaveText([/Roadblock/]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(768);
  await expectAccessible(page);
});

test("a manager can take a member's SOS before it escalates to them", async () => {
  const { scenario, worker, manager, responder } = await startStandardScenario();
  await raiseSos(worker);
  const page = await openConsole(scenario, manager);
  await clickButton(page, 'Take it now: Wes Worker');
  await expect(getPanel(page, 'Emergencies').getByRole('listitem')).toHaveText([
    /Acknowledged by Mia Manager/,
  ]);
  await scenario.expectAlerts([responder, 'sos']);
});

test("a member's new SOS sounds once for their manager, but its acknowledgement does not", async () => {
  const { scenario, org, team, worker, manager, responder } = await startStandardScenario();
  const colleague = await org.addUser('Amy', 'worker', { teamIds: [team.id] });
  // An unreachable responder's step would pass to the manager at once.
  await registerPushToken(responder);
  const page = await openConsole(scenario, manager);
  await spyOnAlarm(page);
  const countSounds = () => page.evaluate(() => window.singleCycleCount);
  const { emergencyId } = (await raiseSos(worker)).progress;
  await expect.poll(countSounds).toBe(1);
  await raiseSos(colleague);
  await expect.poll(countSounds).toBe(2);
  await scenario.expectAlertCounts({ sos: 2 });

  await responder.patch(`/emergencies/${emergencyId}`, { action: 'acknowledge' });

  await expect(getPanel(page, 'Emergencies')).toContainText('Ray Responder is responding');
  expect(await countSounds()).toBe(2);
});

test('an emergency can be acknowledged when the map fails to load', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  await raiseSos(worker, GOMA);
  const page = await openIsolatedConsole(scenario, responder, { path: '/account' });
  await page.route('**/assets/safety-map-*.js', (route) => route.abort());
  await page.getByRole('link', { name: 'Operations' }).click();
  await page.getByText('The map could not be loaded').waitFor();
  await clickButton(page, 'Acknowledge: Wes Worker');
  await expect(getPanel(page, 'Emergencies')).toContainText('Acknowledged by Ray Responder');
  await scenario.expectAlerts([responder, 'sos']);
});

test('a disconnected room warns instead of claiming that there is no emergency', async () => {
  const { scenario, responder } = await startStandardScenario();
  const page = await openIsolatedConsole(scenario, responder);
  const readAlarm = await spyOnAlarm(page);
  await page.getByText('No open emergencies').waitFor();
  await page.context().setOffline(true);
  await expect.poll(readAlarm).toMatchObject({ notifications: ['Connection lost'] });
  await expect(getPanel(page, 'Emergencies')).toContainText('Unknown while the connection is lost');
});
