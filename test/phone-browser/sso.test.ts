import { test } from 'vitest';
import { setUpSso, submitLogin } from '../sso/support';
import { ALLOW_LOOPBACK } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';
import { expect } from './support/expect';
import { getButton } from './support/locators';
import { openPhone } from './support/open-phone';

const BUTTON_NAME = 'Use company sign-in';

async function openSignInScreen() {
  const { scenario, admin, worker } = await startStandardScenario({ environment: ALLOW_LOOPBACK });
  const phone = await openPhone(scenario, null, { width: 320 });
  await phone.page.getByLabel('Email').fill(worker.email);
  await expect(getButton(phone.page, BUTTON_NAME)).toHaveCount(0);
  // Through the phone's gateway, which stands in for the system when the provider redirects to the app.
  const { provider } = await setUpSso(admin.withServer({ url: phone.origin }));
  await phone.relaunch();
  await phone.page.getByLabel('Email').fill(worker.email);
  return { phone, page: phone.page, provider, worker };
}

async function openProvider(page) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), getButton(page, BUTTON_NAME).click()]);
  return popup;
}

test('a worker signs in through the provider, after closing its page once', async () => {
  const { page, worker } = await openSignInScreen();
  await (await openProvider(page)).close();
  await submitLogin(await openProvider(page), worker.email);
  await expect(page.getByRole('tab', { name: 'Safety' })).toBeVisible();
});

test("a provider's refusal and its failure are told apart", async () => {
  const { phone, page, provider } = await openSignInScreen();
  await (await openProvider(page)).getByRole('button', { name: 'Deny' }).click();
  await expect(page.getByRole('alert')).toContainText('did not let you in');

  provider.intercept = (_request, response) => response.writeHead(500).end();
  await getButton(page, BUTTON_NAME).click();
  await expect(page.getByRole('alert')).toContainText('sign-in service is not working');
  await phone.expectAccessible();
});
