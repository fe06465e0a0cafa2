import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { test } from 'vitest';
import { startArchivedMusterScenario } from '../archive/archive-scenario';
import { DURESS_PIN, raiseSos, SAFE_PIN, setPins } from '../emergencies/support';
import { startMusterScenario } from '../musters/muster-scenario';
import { startStandardScenario } from '../support/scenario';
import { openTab, typePin } from './alarm-steps';
import { expect } from './support/expect';
import { getButton, getVisibleText } from './support/locators';
import { openPhone } from './support/open-phone';

test('acceptance 10: muster headcount', async () => {
  const { scenario, org, team, manager, worker } = await startStandardScenario();
  const [ana, ben, cy] = await Promise.all(
    ['Ana Achieng', 'Ben Barasa', 'Cy Chebet'].map((name) =>
      org.addUser(name, 'worker', { teamIds: [team.id] }),
    ),
  );
  await manager.put(`/assembly-points/${randomUUID()}`, { name: 'North gate', lat: 0.009, lng: 30 });
  const { page } = await openPhone(scenario, manager);
  const workerPhone = await openPhone(scenario, worker, { position: { lat: 0, lng: 30, accuracyM: 10 } });

  await page.getByRole('tab', { name: 'Team' }).click();
  await page.getByRole('button', { name: 'Start muster' }).click();
  await page.getByLabel('Message').fill('Fire in the warehouse');
  await page.getByRole('checkbox', { name: 'North gate' }).click();
  await page.getByRole('button', { name: 'Start muster' }).click();

  await workerPhone.page.getByRole('tab', { name: 'Safety' }).click();
  await workerPhone.page.getByRole('button', { name: 'Fire in the warehouse' }).click();
  await expect(workerPhone.page.getByText('1 km away')).toBeVisible();
  await workerPhone.page.getByRole('button', { name: "I'm OK" }).click();
  await expect(workerPhone.page.getByText('You are counted as safe')).toBeVisible();
  await workerPhone.page.getByRole('button', { name: 'Check in here' }).click();
  const [{ refId }] = await scenario.expectAlerts(
    ...[worker, ana, ben, cy].map((actor) => [actor, 'request']),
  );
  for (const member of [ana, ben])
    await member.put(`/requests/${refId}/responses/${member.id}`, { answer: 'ok' });

  await expect(page.getByText(/^Accounted for\s*3\/4/)).toBeVisible();
  await expect(page.getByText(/^North gate\s*1$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'No response' })).toHaveText(/^Cy Chebet/);
});

async function openBoard({ scenario, manager }) {
  const phone = await openPhone(scenario, manager);
  await phone.page.getByRole('tab', { name: 'Team' }).click();
  await phone.page.getByRole('button', { name: /^Fire alarm/ }).click();
  return phone;
}

test('a manager marks a caller safe offline, with a reason', async () => {
  const context = await startMusterScenario();
  const { scenario, manager, responder, worker, sendAnswer, readGroupNames } = context;
  const phone = await openBoard(context);
  await sendAnswer(worker, 'help');
  await scenario.expectAlerts([manager, 'help'], [responder, 'help']);
  const workerRow = getButton(phone.page, /^Wes Worker\s*(Need help|Marked safe)/);
  await expect(workerRow).toContainText('Need help');
  await phone.goOffline();

  await workerRow.click();
  const sheet = phone.page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Mark safe' }).click();
  await expect(sheet.getByRole('alert')).toContainText('Say how you know');
  await sheet.getByLabel('Reason').fill('He is with me');
  await sheet.getByRole('button', { name: 'Mark safe' }).click();
  await expect(workerRow).toContainText('Not sent yet');

  await phone.goOnline();
  await expect.poll(readGroupNames).toMatchObject({ safe: ['Wes Worker'] });
  await scenario.expectAlerts([responder, 'all_clear']);
});

test('closing a muster names the missing and asks first', async () => {
  const { page } = await openBoard(await startMusterScenario());
  await page.getByRole('button', { name: 'Close muster' }).click();
  await expect(page.getByRole('dialog')).toContainText('Ana Colleague and Wes Worker');
  await page.getByRole('dialog').getByRole('button', { name: 'Close muster' }).click();
  await expect(page.getByText('Frozen at closing')).toBeVisible();
});

test('"Need help" says that responders are notified only once the server has alerted them', async () => {
  const { scenario, worker, manager, responder } = await startMusterScenario();
  const phone = await openPhone(scenario, worker);

  await phone.page.getByRole('button', { name: 'needs your answer' }).click();
  await phone.goOffline();
  await phone.page.getByRole('button', { name: 'Need help' }).click();
  await expect(getVisibleText(phone.page, 'Not sent yet')).toBeVisible();
  await expect(getVisibleText(phone.page, 'Responders notified')).toBeHidden();

  await phone.goOnline();
  await expect(getVisibleText(phone.page, 'Responders notified')).toBeVisible();
  await scenario.expectAlerts([manager, 'help'], [responder, 'help']);
});

test('a muster started offline, at a new assembly point, goes out when the connection returns', async () => {
  const { scenario, manager, worker } = await startStandardScenario();
  const phone = await openPhone(scenario, manager);
  const { page } = phone;
  await page.getByRole('tab', { name: 'Team' }).click();
  await page.getByRole('button', { name: 'Start muster' }).click();
  await phone.goOffline();
  await page.getByRole('button', { name: 'New assembly point' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Car park');
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('-1.28, 36.82');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('checkbox', { name: 'Car park' })).toBeChecked();
  await page.getByRole('button', { name: 'Start muster' }).click();
  await expect(page.getByText('Nobody has been asked yet')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Wes Worker/ })).toContainText('No response');

  await phone.goOnline();
  await expect(page.getByText('Nobody has been asked yet')).toBeHidden();
  await scenario.expectAlerts([worker, 'request']);
});

test('"Check in here" asks before it ends a call for help', async () => {
  const { scenario, worker, manager, responder, sendAnswer, readGroupNames } = await startMusterScenario();
  await sendAnswer(worker, 'help');
  const { page } = await openPhone(scenario, worker);
  await getButton(page, 'You asked for help').click();

  await getButton(page, 'Check in here').click();
  await getButton(page, 'I still need help').click();
  await getButton(page, 'Check in here').click();
  await scenario.expectAlerts([manager, 'help'], [responder, 'help']);

  await getButton(page, 'I am safe now').click();
  await expect.poll(readGroupNames).toMatchObject({ safe: ['Wes Worker'] });
  await scenario.expectAlerts([manager, 'all_clear'], [responder, 'all_clear']);
});

test('a manager undoes a wrong mark', async () => {
  const context = await startMusterScenario();
  const { manager, worker, getResponsePath, readGroupNames } = context;
  await manager.put(getResponsePath(worker), { answer: 'ok' });
  const { page } = await openBoard(context);

  await getButton(page, /^Wes Worker\s*Marked safe/).click();
  await getButton(page, 'Undo').click();
  await getButton(page.getByRole('dialog', { name: 'Undo' }), 'Undo').click();

  await expect.poll(readGroupNames).toMatchObject({ safe: [] });
});

test('a manager who has PINs marks themselves safe with their PIN', async () => {
  const context = await startStandardScenario();
  const { scenario, admin, manager, team } = context;
  await admin.patch(`/users/${manager.id}`, { teamIds: [team.id] });
  await setPins(manager);
  const { id } = await manager.put(`/requests/${randomUUID()}`, {
    teamId: team.id,
    kind: 'muster',
    message: 'Fire alarm',
  });
  await manager.put(`/requests/${id}/responses/${manager.id}`, { answer: 'help' });
  const { page } = await openBoard(context);

  await getButton(page, /^Mia Manager\s*Need help/).click();
  await getButton(page, 'Mark safe').click();
  await typePin(page, SAFE_PIN);

  await expect.poll(async () => (await manager.sync()).list('response')).toMatchObject([{ answer: 'ok' }]);
  await scenario.expectAlertCounts({ request: 2, help: 1, all_clear: 1 });
});

test("a refusal shows on its own muster's board only", async () => {
  const context = await startMusterScenario();
  const { scenario, manager, worker, body, sendAnswer } = context;
  await manager.put(`/requests/${randomUUID()}`, { ...body, message: 'Gas leak' });
  const phone = await openBoard(context);
  const { page } = phone;
  await getButton(page, /^Wes Worker\s*No response/).click();
  await phone.goOffline();
  await sendAnswer(worker, 'help');
  await getButton(page, 'Mark safe').click();
  await phone.goOnline();
  const refusal = getVisibleText(page, 'Refused: Mark safe · Wes Worker');
  await expect(refusal).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, /^Gas leak/).click();
  await expect(getButton(page, 'Close muster')).toBeVisible();
  await expect(refusal).toBeHidden();
  await scenario.expectAlertCounts({ request: 2, help: 2 });
});

test('"Start muster" lists the nearest point first, and says in view that none is chosen', async () => {
  const { scenario, manager } = await startStandardScenario();
  for (const index of range(7))
    await manager.put(`/assembly-points/${randomUUID()}`, { name: `Gate ${index}`, lat: index, lng: 30 });
  const { page } = await openTab(scenario, manager, 'Team', { position: { lat: 7, lng: 30, accuracyM: 10 } });

  await getButton(page, 'Start muster').click();
  await expect(page.getByRole('checkbox').first()).toContainText('Gate 6');
  await getButton(page, 'Start muster').click();

  await expect(page.getByText('Choose 1 to 20 assembly points.').last()).toBeInViewport();
});

test('English text keeps its word order on an Arabic phone', async () => {
  const message = '3 men stopped us. Call +254 700 123456!';
  const { scenario, worker } = await startMusterScenario({ message });
  const { page } = await openPhone(scenario, worker, { languageTag: 'ar' });
  await page.getByRole('tab').nth(2).click();

  const [firstWordLeft, secondWordLeft] = await page.getByText(message).evaluate(({ firstChild: text }) =>
    ['3', 'men'].map((word) => {
      const wordRange = document.createRange();
      wordRange.setStart(text, text.data.indexOf(word));
      wordRange.setEnd(text, text.data.indexOf(word) + word.length);
      return wordRange.getBoundingClientRect().left;
    }),
  );

  expect(firstWordLeft).toBeLessThan(secondWordLeft);
});

test('a worker is told that they count as safe only once their SOS has ended, even under duress', async () => {
  const { scenario, worker } = await startMusterScenario();
  await setPins(worker);
  const { page } = await openPhone(scenario, worker);
  await getButton(page, 'needs your answer').click();
  const sos = await raiseSos(worker);

  await getButton(page, "I'm OK").click();
  await expect(getVisibleText(page, 'your alarm is still open')).toBeVisible();

  await worker.patch(sos.path, { action: 'resolve', pin: DURESS_PIN });
  await expect(getVisibleText(page, 'You are counted as safe')).toBeVisible();
  await scenario.expectAlertKindsAmong('sos', 'duress');
});

test('a board that has left sync is read from the server', async () => {
  const { scenario, manager } = await startArchivedMusterScenario();
  const { page } = await openTab(scenario, manager, 'Team');
  await getButton(page, 'Notices, check-ins and musters').click();
  await getButton(page, /^Fire alarm.*1\/2/).click();

  await expect(page.getByText(/^Accounted for\s*1\/2/)).toBeVisible();
  await getButton(page, /^Wes Worker/).click();
  await expect(page.getByRole('dialog')).toContainText('Answers');
});
