import { test } from 'vitest';
import { NAIROBI, startSosScenario, startTimer } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';
import { openTab } from './alarm-steps';
import { expect } from './support/expect';
import { expectText, getButton, getVisibleText } from './support/locators';

test('a responder opens an emergency for someone, reads their profile and sets the next review', async () => {
  const { scenario, admin, team, worker, manager, responder } = await startStandardScenario();
  await admin.patch(`/users/${manager.id}`, { phone: '+254700000009' });
  await admin.put(`/procedures/${team.id}/staff`, {
    steps: [{ text: 'Ring the clinic', phone: '+254 20 000 0003' }, { text: 'Send the driver' }],
  });
  await worker.put('/me/location', { ...NAIROBI, accuracyM: 10 });
  const [workerPhone, responderPhone] = await Promise.all([
    openTab(scenario, worker, 'Settings', { width: 320, height: 1100 }),
    openTab(scenario, responder, 'Alerts', { width: 320, height: 2000 }),
  ]);
  const { page: workerPage } = workerPhone;
  const { page } = responderPhone;
  await getButton(workerPage, 'Emergency profile').click();
  await workerPage.getByLabel('Medical notes').fill('Allergic to penicillin');
  await getButton(workerPage, 'Add next of kin').click();
  await workerPage.getByLabel('Name', { exact: true }).fill('Joy Worker');
  await getButton(workerPage, 'Save').click();
  await expectText(workerPage, 'Enter a phone number.');
  await workerPhone.expectAccessible();
  await workerPage.getByLabel('Phone number').fill('+254 711 000002');
  await getButton(workerPage, 'Save').click();
  await expectText(workerPage, 'Emergency profile saved');

  await getButton(page, 'Open an emergency').click();
  await page.getByRole('searchbox').fill('wes');
  await getButton(page, 'Wes Worker').click();
  await page.getByLabel('What happened').fill('Phoned from a crash');
  await getButton(page, 'Open an emergency').click();
  await getButton(page, 'Acknowledge: Wes Worker').click();
  await scenario.expectAlerts([responder, 'staff_opened']);
  await expectText(page, 'It is 11:00 there (Africa/Nairobi)');
  await expect(getButton(page, 'Call Mia Manager')).toBeVisible();
  await getButton(page, 'Show emergency profile').click();
  await expectText(page, 'Allergic to penicillin');
  await responderPhone.expectAccessible();
  await getButton(page, 'Set next review').click();
  await getButton(page, /^4 h/).click();
  await expectText(page, 'Next review: 12:00 (15:00 there)');

  await getButton(workerPage, 'What is shared').click();
  await expectText(workerPage, 'Who read your emergency profile');
  await expect(workerPage.getByText('Ray Responder', { exact: true }).last()).toBeVisible();
});

test('a responder reads the texts before Call, ticks a step offline and hands over', async () => {
  const { scenario, admin, worker, manager, responder, emergencyPath } = await startSosScenario();
  const { path: inboundPath } = await admin.post('/channels/inbound-sms');
  await scenario.request('POST', inboundPath, { from: worker.user.phone, text: 'Hiding, stay silent' });
  await responder.patch(emergencyPath, { action: 'acknowledge' });
  const [phone, { page: managerPage }] = await Promise.all([
    openTab(scenario, responder, 'Alerts'),
    openTab(scenario, manager, 'Alerts'),
  ]);
  const { page } = phone;
  await getButton(page, 'SOS from Wes Worker').last().click();
  const textBox = await getVisibleText(page, 'Hiding, stay silent').first().boundingBox();
  expect(textBox.y).toBeLessThan((await getButton(page, /^Call$/).boundingBox()).y);

  await phone.goOffline();
  await page.getByRole('checkbox', { name: /^Call them/ }).click();
  await expect(page.getByRole('checkbox', { name: /^Call them.*Not sent yet/ })).toBeChecked();
  await phone.goOnline();
  await expectText(page, /^Ticked by Ray Responder: Call them/);

  await getButton(page, 'Hand over').click();
  await page.getByRole('radio', { name: manager.name }).click();
  await getButton(page, 'Ask to take over').click();
  await getButton(managerPage, 'Take over: Wes Worker').click();
  await expectText(page, 'Acknowledged by Mia Manager');
  await scenario.expectAlerts([manager, 'handover'], [responder, 'handover_answered']);
});

test('a shortened interval claims nothing until the server has it', async () => {
  const { scenario, worker } = await startStandardScenario();
  await startTimer(worker, { minutes: 120, repeats: true });
  const phone = await openTab(scenario, worker, 'Safety', { width: 320, height: 700 });
  const { page } = phone;
  await getButton(page, /^Inspect the pump/).click();
  await phone.goOffline();

  await getButton(page, 'Shorten for a risky task').click();
  await page.getByLabel('Task (optional)').fill('Climb the mast');
  await getButton(page, 'Shorten this interval').click();
  await expectText(page, 'Unless it gets through, nobody is alerted before 10:02.');

  await phone.goOnline();
  await expectText(page, 'The server is watching this timer');
  await expectText(page, 'Due at 8:15');
});
