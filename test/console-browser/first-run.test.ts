import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { createTestDatabase } from '../support/database';
import { runAdminCommand, startServerProcess } from '../support/server-process';
import { TEST_PASSWORD } from '../support/test-org';
import { clickButton, fillFields, openRailEntry, signIn, submitDialog } from './support/actions';
import { expect } from './support/expect';
import { openIsolatedConsole } from './support/open-console';

/** Returns the link with which the new person sets their password. */
async function addPerson(adminPage, { name, email, role }) {
  await clickButton(adminPage, 'Add person');
  const dialog = adminPage.getByRole('dialog');
  await fillFields(dialog, { Name: name, Email: email });
  await dialog.getByLabel('Role').selectOption(role);
  await submitDialog(adminPage, 'Add person');
  const link = await dialog.getByLabel('One-time link').inputValue();
  await clickButton(dialog, 'Close');
  return link;
}

async function setPassword(page, link) {
  await page.goto(link);
  await fillFields(page, { 'New password': TEST_PASSWORD, 'Type it again': TEST_PASSWORD });
  await clickButton(page, 'Set password');
  await page.getByRole('link', { name: 'Sign in to the console' }).click();
}

test("an empty production server goes from create-org to a new worker's SOS, acknowledged", async () => {
  const environment = { DATABASE_URL: await createTestDatabase() };
  const server = await startServerProcess(environment);
  const createOrgArguments = ['create-org', '--name', 'Relief Works', '--admin-email', 'ada@example.org'];
  expect(await runAdminCommand(createOrgArguments, environment, `${TEST_PASSWORD}\n`)).toMatchObject({
    exitCode: 0,
  });

  const adminPage = await openIsolatedConsole(server, null);
  await signIn(adminPage, 'ada@example.org', TEST_PASSWORD);
  await openRailEntry(adminPage, 'People');
  const workerLink = await addPerson(adminPage, { name: 'Wes', email: 'wes@example.org', role: 'worker' });
  const responderLink = await addPerson(adminPage, {
    name: 'Ray',
    email: 'ray@example.org',
    role: 'responder',
  });

  const page = await openIsolatedConsole(server, null);
  await setPassword(page, workerLink);
  await setPassword(page, responderLink);
  await signIn(page, 'ray@example.org', TEST_PASSWORD);
  await page.getByText('No open emergencies').waitFor();

  // The two requests that the worker's phone makes.
  const worker = await server.signIn('wes@example.org');
  const sos = await worker.put(`/sos/${randomUUID()}`, { lat: -1.6792, lng: 29.2228, accuracyM: 10 });

  await clickButton(page, 'Acknowledge: Wes');
  await expect(page.getByRole('main')).toContainText('Acknowledged by Ray');
  expect((await worker.sync()).get('sos', sos.id).progress.acknowledgedByName).toBe('Ray');
});
