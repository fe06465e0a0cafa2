import { test } from 'vitest';
import { addVerifiedIncident, GOMA, submitReport } from '../incidents/fixtures';
import { startStandardScenario } from '../support/scenario';
import { openFeed } from './incident-steps';
import { moveMap, queryPins } from './map-queries';
import { expect } from './support/expect';
import { getButton, getVisibleText } from './support/locators';

async function openReviewQueue(context, options = {}) {
  const phone = await openFeed(context, context.manager, options);
  await getButton(phone.page, 'to review').click();
  return phone;
}

async function answerPrompt(page, action, text) {
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(text);
  await getButton(dialog, action).click();
}

test('acceptance 4: involved parties shown', async () => {
  const context = await startStandardScenario();
  const parties = ['security_forces', 'criminal_group'];
  const { title } = await submitReport(context, { ...GOMA, parties });
  const phone = await openReviewQueue(context, { drawsMaps: true });
  const { page } = phone;
  await getButton(page, title).click();
  await getButton(page, 'Verify').click();

  await expect(getVisibleText(page, /^Verified$/)).toBeVisible();
  await expect(getVisibleText(page, 'Security forces')).toBeVisible();
  await expect(getVisibleText(page, 'Criminal group')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, title)).toContainText(/Security forces.*Criminal group/);

  await page.getByRole('tab', { name: 'Map' }).click();
  await moveMap(phone, GOMA, 10);
  await expect.poll(() => queryPins(phone)).toMatchObject([{ parties }]);
});

test('the review queue points out a likely duplicate, which a manager rejects with a reason', async () => {
  const context = await startStandardScenario();
  await addVerifiedIncident(context, { title: 'First account' });
  const { id } = await submitReport(context, { title: 'Second account' });
  const { page } = await openReviewQueue(context);
  await getButton(page, /Second account.*Likely duplicate/).click();
  await expect(getButton(page, 'First account')).toBeVisible();
  await getButton(page, 'Reject').click();
  await answerPrompt(page, 'Reject report', 'Already reported');
  await expect
    .poll(() => context.worker.get(`/incidents/${id}`))
    .toMatchObject({ status: 'rejected', reason: 'Already reported' });
  await expect(getVisibleText(page, 'Already reported')).toBeVisible();
  await context.scenario.expectAlerts([context.worker, 'report_rejected']);
});

test('an admin who manages a team keeps a half-typed reason when another manager rejects first', async () => {
  const context = await startStandardScenario();
  await context.org.addTeam('Drivers', { managers: [context.admin] });
  const { id, title } = await submitReport(context);
  const { page } = await openReviewQueue({ ...context, manager: context.admin });
  await getButton(page, title).click();
  await getButton(page, 'Reject').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Wrong road');

  await context.manager.patch(`/incidents/${id}`, { status: 'rejected', reason: 'A duplicate' });
  await expect(page.getByText('A duplicate · Mia Manager')).toBeAttached();
  await getButton(page.getByRole('dialog'), 'Reject report').click();

  await expect(getVisibleText(page, 'Wrong road · Ada Admin')).toBeVisible();
  await context.scenario.expectAlerts([context.worker, 'report_rejected']);
});

test('a manager corrects the title and country, and still sees the original', async () => {
  const context = await startStandardScenario();
  const incident = await addVerifiedIncident(context, GOMA);
  const { page } = await openFeed(context, context.manager);
  await getButton(page, incident.title).click();
  await getButton(page, 'Correct details').click();
  await page.getByLabel('Title').fill('Border post closed');
  await getButton(page, 'Country').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('ugan');
  await page.getByRole('radio', { name: 'Uganda' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Border post closed' })).toBeVisible();
  await expect
    .poll(() => context.manager.get(`/incidents/${incident.id}`))
    .toEqual({ ...incident, title: 'Border post closed', countryCode: 'UG', versions: expect.any(Array) });
  await expect(page.getByRole('group', { name: 'Versions' })).toContainText(
    /Original.*Checkpoint on the ring road.*Corrected by Mia Manager.*Border post closed.*Uganda/,
  );
});

test('a manager adds a dated update', async () => {
  const context = await startStandardScenario();
  const { id, title } = await addVerifiedIncident(context);
  const { page } = await openFeed(context, context.manager);
  await getButton(page, title).click();
  await getButton(page, 'Add update').click();
  await answerPrompt(page, 'Add update', 'The road is open again');
  await expect(getVisibleText(page, /4 Mar, 0?8:00The road is open again/)).toBeVisible();
  await expect.poll(async () => (await context.responder.get(`/incidents/${id}`)).updates).toHaveLength(1);
});

test('a manager retracts an incident with a reason', async () => {
  const context = await startStandardScenario();
  const { id, title } = await addVerifiedIncident(context);
  const { page } = await openFeed(context, context.manager);

  await getButton(page, title).click();
  await getButton(page, 'Retract incident').click();
  await answerPrompt(page, 'Retract incident', 'A rumour');

  await expect
    .poll(() => context.manager.get(`/incidents/${id}`))
    .toMatchObject({ status: 'retracted', reason: 'A rumour' });
});
