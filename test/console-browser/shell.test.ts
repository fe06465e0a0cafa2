import { TOKEN_LIFETIME_MS } from '@safety/server/engine/auth/tokens';
import { test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';
import { clickButton, openRailEntry, signIn } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole, openIsolatedConsole } from './support/open-console';

const getTitle = (page) => page.getByRole('heading', { level: 1 });
const waitUntilConnected = (page) => page.getByText('Connected', { exact: true }).waitFor();

test('a wrong password is refused in the words used for an unknown account', async () => {
  const { scenario, admin } = await startStandardScenario();
  const page = await openConsole(scenario, null);
  await signIn(page, admin.email, 'wrong password');
  await expect(page.getByRole('alert')).toHaveText(
    /^Check your .*Your organization has not set up this account\.$/,
  );
  await expectAccessible(page);
});

test('signing in opens the requested page, and the session survives a reload', async () => {
  const { scenario, admin } = await startStandardScenario();
  const page = await openConsole(scenario, null, { path: '/teams' });
  await signIn(page, admin.email, TEST_PASSWORD);
  await expect(getTitle(page)).toHaveText('Teams');
  await page.reload();
  await expect(getTitle(page)).toHaveText('Teams');
});

test('signing out leaves nothing in local storage', async () => {
  const { scenario, worker } = await startStandardScenario();
  const page = await openConsole(scenario, worker);
  await clickButton(page, 'Sign out');
  await expect(getTitle(page)).toHaveText('Sign in');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a worker has only their own account', async () => {
  const { scenario, worker } = await startStandardScenario();
  const page = await openConsole(scenario, worker, { path: '/people' });
  await expect(getTitle(page)).toHaveText('No access');
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([/My account/]);
});

test('an open console is signed out when its user is deactivated', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  const page = await openConsole(scenario, worker);
  await waitUntilConnected(page);
  await admin.patch(`/users/${worker.id}`, { active: false });
  await expect(page.getByText('This device has been signed out.')).toBeVisible();
});

test('an expired session asks for the password and returns to the page', async () => {
  const { scenario, admin } = await startStandardScenario();
  const page = await openConsole(scenario, admin, { path: '/teams' });
  await waitUntilConnected(page);
  await page.goto('about:blank');
  await scenario.advance(TOKEN_LIFETIME_MS);
  await page.goto('/console/teams');
  await expect(page.getByText('Your session has expired')).toBeVisible();
  await signIn(page, admin.email, TEST_PASSWORD);
  await expect(page.getByRole('cell', { name: 'Mia Manager' })).toBeVisible();
});

test('a lost connection shows in a bar and in the tab title until the server is back', async () => {
  const { scenario, worker } = await startStandardScenario();
  const page = await openConsole(scenario, worker);
  const bar = page.getByRole('banner').getByRole('alert');
  await waitUntilConnected(page);
  await scenario.stopServers();
  await expect(bar).toContainText('Connection lost');
  await expect(page).toHaveTitle(/Connection lost/);
  await expectAccessible(page);
  await scenario.startServer();
  await expect(bar).toBeHidden();
});

test('a page whose code fails to load offers a reload, and the rail keeps working', async () => {
  const { scenario, admin } = await startStandardScenario();
  const page = await openConsole(scenario, admin, { path: '/account' });
  await page.route('**/assets/organization-page-*', (route) => route.abort());
  await page.getByRole('link', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Reload' })).toBeVisible();
  await openRailEntry(page, 'Teams');
  await page.getByRole('link', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Reload' })).toBeVisible();
});

test('a team can be added with the keyboard alone', async () => {
  const { scenario, admin } = await startStandardScenario();
  const page = await openConsole(scenario, admin, { path: '/teams' });
  await waitUntilConnected(page);
  await page.keyboard.press('Tab');
  await expect(page.getByRole('link', { name: 'Skip to content' })).toBeFocused();
  for (const key of ['Enter', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByLabel('Name')).toBeFocused();
  await page.keyboard.type('Night');
  await page.keyboard.press('Tab');
  await page.keyboard.type('Mia');
  await expect(page.getByRole('listbox').getByRole('option')).toHaveText(['Mia Manager']);
  for (const key of ['Enter', 'Shift+Tab', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('row', { name: 'Night' })).toContainText('Mia Manager');
  await expect(page.getByRole('button', { name: 'Add team' })).toBeFocused();
});

test('on a tablet the rail is a menu, and a page fits the width', async () => {
  const { scenario, admin } = await startStandardScenario();
  const viewport = { width: 768, height: 1024 };
  const page = await openIsolatedConsole(scenario, admin, { path: '/account', viewport, hasTouch: true });
  await clickButton(page, 'Open menu');
  await openRailEntry(page, 'People');
  await expect(page.getByRole('navigation', { name: 'Main' })).toBeHidden();
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
});

test("an admin's rail fits 1280 by 800, with the settings pages behind one entry", async () => {
  const { scenario, admin } = await startStandardScenario();
  const page = await openIsolatedConsole(scenario, admin, {
    path: '/account',
    viewport: { width: 1280, height: 800 },
  });
  const settingsLink = page.getByRole('link', { name: 'Settings' });
  await expect(settingsLink).toBeInViewport({ ratio: 1 });
  await settingsLink.click();
  await page.getByRole('navigation', { name: 'Settings' }).getByRole('link', { name: 'Categories' }).click();
  await expect(getTitle(page)).toHaveText('Categories');
  await expect(settingsLink).toHaveAttribute('aria-current', 'page');
});
