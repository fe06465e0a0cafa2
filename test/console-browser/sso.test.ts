import { test } from 'vitest';
import { createDirectory } from '../scim/support';
import { CLIENT, startProvider } from '../sso/provider';
import { startSsoScenario, submitLogin } from '../sso/support';
import { ALLOW_LOOPBACK } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';
import { clickButton, fillFields, submitDialog } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openIsolatedConsole } from './support/open-console';

test('an admin connects a provider: sets it up, tries it, requires it and issues its token', async () => {
  const { scenario, admin } = await startStandardScenario({ environment: ALLOW_LOOPBACK });
  const page = await openIsolatedConsole(scenario, admin, { path: '/identity-provider' });
  const panel = page.getByRole('region', { name: 'Company sign-in' });
  await clickButton(panel, 'Set up');
  const { issuer } = await startProvider(await page.getByLabel('redirect address').inputValue());
  await fillFields(page, {
    Issuer: issuer,
    'Client ID': CLIENT.clientId,
    'Client secret': CLIENT.clientSecret,
  });
  await submitDialog(page, 'Save');
  await expect(panel.getByRole('button', { name: 'Require it' })).toBeDisabled();

  await clickButton(panel, 'Sign in with it now');
  await submitLogin(page, admin.email);
  await clickButton(panel, 'Require it');
  await submitDialog(page, 'Require it');
  await expect(panel).toContainText('Required');

  await clickButton(page, 'Create token');
  const token = await page.getByLabel('Secret token').inputValue();
  expect((await createDirectory(scenario, token).get('/Users')).totalResults).toBe(4);
  await submitDialog(page, 'Done');
  await expectAccessible(page);
});

test("after a colleague's account and a refusal by the provider, a third sign-in opens the requested page", async () => {
  const { scenario, manager, responder } = await startSsoScenario();
  const page = await openIsolatedConsole(scenario, null, { path: '/account' });
  async function openProvider() {
    await fillFields(page, { Email: responder.email });
    await clickButton(page, 'Use company sign-in');
  }
  await openProvider();
  await submitLogin(page, manager.email);
  await expect(page.getByRole('alert')).toContainText('another email address');
  await page.getByRole('link', { name: 'Go back' }).click();

  await openProvider();
  await clickButton(page, 'Deny');
  await expect(page.getByRole('alert')).toContainText('did not let you in');

  await page.getByRole('link', { name: 'Go back' }).click();
  await expect(page.getByRole('button', { name: 'Use company sign-in' })).toBeVisible();
  await openProvider();
  await submitLogin(page, responder.email);
  await expect(page.getByRole('heading', { level: 1, name: 'My account' })).toBeVisible();
  expect(page.url()).toBe(`${scenario.url}/console/account`);
});
