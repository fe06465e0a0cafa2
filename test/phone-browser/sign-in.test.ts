import { DAY_MS } from '@safety/core/time';
import { test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';
import { expect } from './support/expect';
import { getButton } from './support/locators';
import { openPhone } from './support/open-phone';

async function submitPassword(page) {
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

async function signIn(page, email) {
  await page.getByLabel('Email').fill(email);
  await submitPassword(page);
}

test('acceptance 1: sign-in refusal', async () => {
  const { scenario, worker } = await startStandardScenario();
  await scenario.querySql('UPDATE credentials SET org_id = NULL, user_id = NULL WHERE user_id = $1', [
    worker.id,
  ]);
  const phone = await openPhone(scenario, null);
  await signIn(phone.page, worker.email);
  await expect(phone.page.getByRole('alert')).toContainText(
    'This account does not belong to an organization.',
  );
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
  await phone.expectAccessible();
});

test('an unknown account is told that it has not been set up', async () => {
  const { scenario } = await startStandardScenario();
  const { page } = await openPhone(scenario, null);
  await signIn(page, 'nobody@example.org');
  await expect(page.getByRole('alert')).toContainText('Your organization has not set up this account.');
  await expect(page.getByRole('alert')).toHaveText(/^Check your .* and password/);
});

test('an account that the phone knows is told that its password is wrong', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  const { page } = await openPhone(scenario, null);
  await signIn(page, worker.email);
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await admin.patch(`/users/${worker.id}`, { active: false });
  await admin.patch(`/users/${worker.id}`, { active: true, password: 'another long password' });

  await signIn(page, worker.email);
  await expect(page.getByRole('alert')).toHaveText(/^That password is wrong/);
});

test('sign-in without a network says that it cannot be reached', async () => {
  const { scenario, worker } = await startStandardScenario();
  const { page } = await openPhone(scenario, null, { isOnline: false });
  await signIn(page, worker.email);
  await expect(page.getByRole('alert')).toContainText("Can't reach sign-in");
});

test("sign-in opens the Map tab, among the tabs of the user's role", async () => {
  const { scenario, worker } = await startStandardScenario();
  const { page } = await openPhone(scenario, null);
  await signIn(page, worker.email);
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Map');
  await expect(page.getByRole('tab')).toHaveText([/Map/, /Feed/, /Safety/, /Alerts/, /Settings/]);
});

test('a build that names no server asks for its address, and remembers it after sign-out', async () => {
  const { scenario, worker } = await startStandardScenario();
  const { page, origin } = await openPhone(scenario, null, { hasServerUrl: false });
  await signIn(page, worker.email);
  await expect(page.getByRole('alert')).toContainText('Enter an address such as');

  await page.getByLabel('Server address').fill(` ${origin}/console/people `);
  await submitPassword(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(page.getByLabel('Server address')).toHaveValue(origin);
});

test('a deactivated user is signed out and told that SOS no longer works', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  const { page } = await openPhone(scenario, worker);
  await expect(page.getByRole('tablist')).toBeVisible();
  await admin.patch(`/users/${worker.id}`, { active: false });
  await expect(page.getByText('This phone can’t send an SOS or receive alerts')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('an expired session keeps its tabs until the password renews it', async () => {
  const { scenario, worker } = await startStandardScenario();
  const phone = await openPhone(scenario, worker, { isOnline: false });
  const { page } = phone;
  await scenario.advance(40 * DAY_MS);
  await phone.goOnline();
  const banner = page.getByRole('button', { name: 'Your session has expired' });
  await expect(banner).toBeVisible();
  await expect(page.getByRole('tablist')).toBeVisible();
  expect((await phone.waitForNotification('signed_out')).title).toContain('Your session has expired');
  await banner.click();
  await phone.expectAccessible();
  await submitPassword(page);
  await expect(page.getByRole('tablist')).toBeVisible();
  await expect(banner).toBeHidden();
});

test('a locked secure store does not sign the user out', async () => {
  const { scenario, worker } = await startStandardScenario();
  const phone = await openPhone(scenario, worker, { isVaultLocked: true, isForeground: false });
  await expect(phone.page.getByText('Can’t read your saved sign-in')).toBeVisible();
  await phone.update({ isVaultLocked: false, isForeground: true });
  await expect(phone.page.getByRole('tablist')).toBeVisible();
});
