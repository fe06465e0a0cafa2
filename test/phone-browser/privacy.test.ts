import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { createGeofence, INSIDE } from '../places/fixtures';
import { readLocation, readPresence } from '../presence/read-presence';
import { startStandardScenario } from '../support/scenario';
import { expect } from './support/expect';
import { openPhone } from './support/open-phone';

test('the Privacy screen shows the position, the managers, the geofences and each new disclosure', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  await createGeofence(manager, [worker]);
  const phone = await openPhone(scenario, worker, { position: INSIDE });
  const { page } = phone;
  await expect.poll(() => readLocation(manager, worker)).toMatchObject(INSIDE);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'What is shared' }).click();

  await expect(page.getByText('No emergency has sent your position to anyone.')).toBeVisible();
  const sos = await worker.put(`/sos/${randomUUID()}`, INSIDE);
  await worker.patch(`/sos/${sos.id}`, { action: 'resolve' });
  await scenario.expectAlertCounts({ sos: 1, all_clear: 1 });

  await expect(page.getByText(INSIDE.lng.toFixed(4))).toBeVisible();
  for (const text of ['Mia Manager', 'Compound', 'Inside', 'Sent to Ray Responder'])
    await expect(page.getByText(text, { exact: true })).toBeVisible();
});

test('"Off duty" stops tracking while offline, and erases the position once online', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  await createGeofence(manager, [worker]);
  const phone = await openPhone(scenario, worker, { position: INSIDE });
  const getTracking = async () => (await phone.getState()).backgroundTracking;
  await expect.poll(getTracking).toMatchObject({ mode: 'standard' });
  await expect.poll(() => readLocation(manager, worker)).toMatchObject(INSIDE);
  await phone.goOffline();

  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await phone.page.getByRole('switch', { name: 'Off duty' }).click();

  await expect.poll(getTracking).toBeNull();
  await expect(phone.page.getByText('Your managers will see it once you are online.')).toBeVisible();
  await phone.goOnline();
  await expect.poll(() => readLocation(manager, worker)).toBeNull();
});

test('a geofence that starts watching asks for "Always" location with the reason', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  const phone = await openPhone(scenario, worker, { permissions: { backgroundLocation: 'undetermined' } });
  await expect.poll(() => readPresence(manager, worker)).toMatchObject({ hasBackgroundLocation: false });

  await createGeofence(manager, [worker]);

  const dialog = phone.page.getByRole('dialog');
  await expect(dialog.getByText('The geofence “Compound” tells your managers')).toBeVisible();
  await dialog.getByRole('button', { name: 'Continue' }).click();
  await phone.answerPermissionPrompt('Allow');
  await expect.poll(() => readPresence(manager, worker)).toMatchObject({ hasBackgroundLocation: true });
  await expect(phone.page.getByText('Geofence off')).toBeHidden();
});
