import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@safety/core/time';
import { test } from 'vitest';
import { raiseSos, startTimer } from '../emergencies/support';
import { addVerifiedIncident, createJpeg, uploadPhoto } from '../incidents/fixtures';
import { planJourney, readJourney } from '../journeys/support';
import { ALLOW_LOOPBACK } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';
import { openTab, pressSos } from './alarm-steps';
import { expect } from './support/expect';
import { expectText, getButton } from './support/locators';
import { openPhone } from './support/open-phone';

async function unlock(page, answer = 'Right finger') {
  await getButton(page, /^Unlock$/).click();
  await getButton(page, answer).click();
}

test('a locked app shows no colleague until the system unlocks it, and locks again in the background', async () => {
  const { scenario, admin, manager, worker } = await startStandardScenario();
  await admin.patch('/org', { requiresAppLock: true });
  await raiseSos(worker);
  const phone = await openTab(scenario, manager, 'Team', { width: 320, height: 640 });
  const { page } = phone;
  const visibleNames = page.getByText(worker.name).filter({ visible: true });
  await expectText(page, 'Unlock to read an alert');
  await unlock(page, 'Wrong finger');
  await expect(visibleNames).toHaveCount(0);
  await phone.expectAccessible();

  await unlock(page);
  await expect(visibleNames).not.toHaveCount(0);

  await phone.sendToBackground();
  await scenario.advance(MINUTE_MS);
  await phone.bringToForeground();
  await expect(getButton(page, /^Unlock$/)).toBeVisible();
  await expect(visibleNames).toHaveCount(0);

  await phone.sendToBackground();
  await phone.update({ hasScreenLock: false });
  await phone.bringToForeground();
  await expectText(page, 'App lock is off');
  await scenario.expectAlertKindsAmong('sos');
});

test('a locked app hides the photo that was open', async () => {
  const context = await startStandardScenario();
  const { scenario, admin, worker } = context;
  await admin.patch('/org', { requiresAppLock: true });
  const { id, title } = await addVerifiedIncident(context);
  await uploadPhoto(worker, id, await createJpeg());
  const phone = await openTab(scenario, context.responder, 'Feed');
  const { page } = phone;
  await unlock(page);
  await getButton(page, title).click();
  await getButton(page, 'Photo 1 of 1').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await phone.sendToBackground();
  await scenario.advance(MINUTE_MS);
  await phone.bringToForeground();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await scenario.expectAlertKindsAmong('nearby_incident');
});

test('a traveller checks in on a locked app, which shows no colleague or notice', async () => {
  const { scenario, org, admin, manager, worker, team } = await startStandardScenario();
  await admin.patch('/org', { requiresAppLock: true });
  const teammate = await org.addUser('Tom Teammate', 'worker', { teamIds: [team.id] });
  const { path, journey } = await planJourney(scenario, worker, [worker, teammate]);
  await worker.patch(path, { action: 'depart' });
  await scenario.advance(MINUTE_MS);
  await manager.put(`/requests/${randomUUID()}`, {
    teamId: team.id,
    kind: 'notice',
    message: 'Meet at the villa',
  });
  const { page } = await openTab(scenario, worker, 'Safety', { width: 320, height: 640 });
  const findVisible = (text) => page.getByText(text).filter({ visible: true });
  await expect(getButton(page, /^Clinic run/)).toBeVisible();
  await expect(findVisible('Meet at the villa')).toHaveCount(0);

  await getButton(page, /^Clinic run/).click();
  await getButton(page, 'Check in at Naivasha').click();

  await expect
    .poll(async () => (await readJourney(manager, journey)).waypoints[1].checkedInAt)
    .not.toBeNull();
  await expect(findVisible(new RegExp(`${teammate.name}|${manager.name}`))).toHaveCount(0);
  await unlock(page);
  await expect(findVisible(teammate.name)).toHaveCount(1);
  await scenario.expectAlertKindsAmong('journey_started', 'request');
});

test('a check-in, "Need help" and SOS work on a locked app', async () => {
  const { scenario, admin, manager, worker, team } = await startStandardScenario();
  await admin.patch('/org', { requiresAppLock: true });
  await startTimer(worker);
  await manager.put(`/requests/${randomUUID()}`, {
    teamId: team.id,
    kind: 'checkin',
    message: 'Are you OK?',
  });
  const { page } = await openTab(scenario, worker, 'Safety');
  const listRecords = async (type) => (await manager.sync()).list(type);

  await getButton(page, 'I’m safe').first().click();
  await expect.poll(() => listRecords('safetyTimer')).toMatchObject([{ endedAt: expect.any(String) }]);

  await getButton(page, /^Are you OK/).click();
  await getButton(page, 'Need help').click();
  await expect.poll(() => listRecords('response')).toMatchObject([{ answer: 'help' }]);

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await pressSos(page);
  await scenario.advance(3000);
  await expect.poll(() => listRecords('sos')).toHaveLength(1);
  await scenario.expectAlertKindsAmong('request', 'help', 'sos');
});

test('a worker is told of new access, and is signed out when her manager marks her phone as lost', async () => {
  const { scenario, admin, manager, worker } = await startStandardScenario({ environment: ALLOW_LOOPBACK });
  const lostPhone = await openPhone(scenario, worker, { width: 320, height: 1500 });
  const webhook = { name: 'Alarm centre', url: 'http://127.0.0.1:9/hook', events: ['emergency.opened'] };
  await admin.put(`/channels/webhooks/${randomUUID()}`, webhook);
  await admin.patch(`/users/${admin.id}`, { oversees: 'all' });
  await getButton(lostPhone.page, 'Someone has gained access').click();
  for (const text of ['Access given to Ada Admin', 'Ada Admin, Mia Manager', 'Connected services'])
    await expectText(lostPhone.page, text);
  await getButton(lostPhone.page, 'Back').click();
  await expect(getButton(lostPhone.page, 'Someone has gained access')).toBeHidden();

  const { page } = await openTab(scenario, manager, 'Team', { width: 320 });
  await getButton(page, 'Where is Wes Worker?').click();
  await getButton(page, 'Phone lost or seized').click();
  await getButton(page, 'Mark as lost').click();

  await expectText(page, 'Phone marked as lost or seized');
  await expect(getButton(lostPhone.page, /^Sign in$/)).toBeVisible();
});
