import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { addVerifiedIncident, GOMA } from '../incidents/fixtures';
import { startStandardScenario } from '../support/scenario';
import { expect } from './support/expect';
import { openPhone } from './support/open-phone';

test('acceptance 12: nearby incident', async () => {
  const { scenario, org, team, worker, manager } = await startStandardScenario();
  await org.addUser('Uma Unlocated', 'worker', { teamIds: [team.id] });
  await worker.put('/me/location', { lat: 0, lng: 30, accuracyM: 10 });
  await worker.put(
    `/incidents/${randomUUID()}`,
    org.buildReport({ title: 'Road blocked', lat: 0.09, lng: 30 }),
  );

  const { page } = await openPhone(scenario, manager);

  await page.getByRole('tab', { name: 'Feed' }).click();
  await page.getByRole('button', { name: 'review' }).click();
  await page.getByRole('button', { name: 'Road blocked' }).click();
  await page.getByRole('button', { name: 'Verify' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await page.getByRole('button', { name: /^Incident nearby: Road blocked/ }).click();
  await scenario.expectAlerts([manager, 'nearby_incident'], [worker, 'nearby_incident']);

  await expect(page.getByText('10 km away · Position just now')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Position unknown' })).toBeVisible();
  await page.getByRole('button', { name: 'Send check-in to 1 person' }).click();
  await expect.poll(() => scenario.takeAlerts()).toMatchObject([{ recipientId: worker.id, kind: 'request' }]);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Incident nearby: Road blocked/ }).click();
  await expect(page.getByRole('heading', { name: 'Check-in running' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Also ask those with no recent position' }).click();
  await page.getByRole('button', { name: 'Add 1 person to the check-in' }).click();
  await expect(page.getByText(/^Accounted for\s*0\/2/)).toBeVisible();
  await expect.poll(() => scenario.takeAlerts()).toMatchObject([{ recipientName: 'Uma Unlocated' }]);
});

test('after an offline relaunch the alert still shows who was near, until the incident is retracted', async () => {
  const context = await startStandardScenario();
  const { scenario, worker, manager } = context;
  await worker.put('/me/location', { ...GOMA, accuracyM: 10 });
  const { id } = await addVerifiedIncident(context, GOMA);
  const phone = await openPhone(scenario, manager);
  const { page } = phone;
  const alertRow = page.getByRole('button', { name: /^Incident nearby/ });
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await expect(alertRow).toBeVisible();

  await phone.goOffline();
  await phone.relaunch();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await alertRow.click();
  await expect(page.getByRole('heading', { name: 'Near the incident' })).toBeVisible();
  await expect(page.getByText('Positions could not be loaded').first()).toBeVisible();

  await manager.patch(`/incidents/${id}`, { status: 'retracted' });
  await phone.goOnline();
  await expect(page.getByText('This incident was retracted').first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send check-in' })).toHaveCount(0);
  await scenario.expectAlertCounts({ nearby_incident: 2, incident_retracted: 2 });
});
