import { buildUser } from '@safety/server/accounts/users';
import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { startSmtpReceiver } from '../support/smtp-receiver';
import { clickButton, fillFields, pickOption, signIn, submitDialog } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole } from './support/open-console';

async function openAddPersonDialog(fields) {
  const context = await startStandardScenario();
  const page = await openConsole(context.scenario, context.admin, { path: '/people' });
  await clickButton(page, 'Add person');
  await fillFields(page, fields);
  return { ...context, page, dialog: page.getByRole('dialog') };
}

async function openWorkerPage() {
  const context = await startStandardScenario();
  const page = await openConsole(context.scenario, context.admin, { path: `/people/${context.worker.id}` });
  return { ...context, page };
}

test('a new person sets their password through the link, and signs in', async () => {
  const { scenario, page } = await openAddPersonDialog({ Name: 'Nia New', Email: 'nia@example.org' });
  await pickOption(page, 'Teams', 'Field team');
  await expectAccessible(page);
  await submitDialog(page, 'Add person');
  const link = await page.getByLabel('One-time link').inputValue();

  const newcomerPage = await openConsole(scenario, null, { path: link.split('/console')[1] });
  await fillFields(newcomerPage, {
    'New password': 'three plain words',
    'Type it again': 'three plain words',
  });
  await expectAccessible(newcomerPage);
  await clickButton(newcomerPage, 'Set password');
  await newcomerPage.getByRole('link', { name: 'Sign in to the console' }).click();
  await signIn(newcomerPage, 'nia@example.org', 'three plain words');
  await expect(newcomerPage.getByRole('region', { name: 'Details' })).toContainText('Field team');
});

test('an invalid field gets its error and the focus', async () => {
  const { dialog } = await openAddPersonDialog({ Name: 'Nia New', Email: 'nia' });
  await clickButton(dialog, 'Add person');
  await expect(dialog.getByLabel('Email')).toHaveAccessibleDescription('Enter an email address');
  await expect(dialog.getByLabel('Email')).toBeFocused();
});

test("the server's refusal is shown, and the form keeps its text", async () => {
  const { dialog, worker } = await openAddPersonDialog({ Name: 'Nia New' });
  await fillFields(dialog, { Email: worker.email });
  await clickButton(dialog, 'Add person');
  await expect(dialog.getByRole('alert')).toHaveText('Another account already uses this email address.');
  await expect(dialog.getByLabel('Name')).toHaveValue('Nia New');
});

test('closing a form with typed text asks first', async () => {
  const { page, dialog } = await openAddPersonDialog({ Name: 'Nia New' });
  await page.keyboard.press('Escape');
  await clickButton(dialog, 'Keep editing');
  await expect(dialog.getByLabel('Name')).toHaveValue('Nia New');
});

test('an edit keeps a concurrent change to another field', async () => {
  const { page, admin, worker } = await openWorkerPage();
  await clickButton(page, 'Edit');
  await page.getByLabel('Role').selectOption('Responder');
  await admin.patch(`/users/${worker.id}`, { phone: '+254 711 111111' });
  await submitDialog(page, 'Save');
  expect((await worker.get('/auth/session')).user).toMatchObject({
    role: 'responder',
    phone: '+254711111111',
  });
});

test('adding a team keeps a team that was added meanwhile', async () => {
  const { page, org, admin, worker, team } = await openWorkerPage();
  const [drivers, medics] = await Promise.all([org.addTeam('Drivers', {}), org.addTeam('Medics', {})]);
  await clickButton(page, 'Edit');
  await pickOption(page, 'Teams', 'Drivers');
  await admin.patch(`/users/${worker.id}`, { teamIds: [team.id, medics.id] });
  await expect(page.getByRole('region', { name: 'Details' })).toContainText('Medics');
  await submitDialog(page, 'Save');
  const { user } = await worker.get('/auth/session');
  expect(new Set(user.teamIds)).toEqual(new Set([team.id, medics.id, drivers.id]));
});

test("an admin revokes a person's device", async () => {
  const { page, worker } = await openWorkerPage();
  await page.getByText('Unnamed device').waitFor();
  await expectAccessible(page);
  await clickButton(page, 'Revoke Unnamed device');
  await submitDialog(page, 'Revoke device');
  await expect(page.getByText('Not signed in anywhere')).toBeVisible();
  expect((await worker.request('GET', '/sync')).status).toBe(401);
});

test("erasing takes the person's name as confirmation", async () => {
  const { page } = await openWorkerPage();
  await clickButton(page, 'Erase');
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Erase' })).toBeDisabled();
  await page.getByLabel('to confirm').fill('Wes Worker');
  await submitDialog(page, 'Erase');
  await expect(page.getByText('This person’s data has been erased')).toBeVisible();
});

test('a long list is paged, and its search ignores accents and survives a reload', async () => {
  const { scenario, org, admin } = await startStandardScenario();
  const names = [...Array.from({ length: 300 }, (_, index) => `Person ${index + 1}`), 'Zoé Müller'];
  await scenario.engine.writer.runTask(org.id, 'bulk', {
    run(tx) {
      for (const displayName of names)
        tx.insert(
          'user',
          buildUser({ id: randomUUID(), orgId: org.id, email: '', displayName, role: 'worker' }),
        );
    },
  });
  const page = await openConsole(scenario, admin, { path: '/people' });
  const nameLinks = page.getByRole('table').getByRole('link');
  await page.getByText('1–25 of 305').waitFor();
  await clickButton(page, 'Page 2');
  await expect(nameLinks.first()).toHaveText('Person 24');
  await page.getByRole('searchbox').fill('muller zoe');
  await expect(nameLinks).toHaveText(['Zoé Müller']);
  await page.reload();
  await expect(nameLinks).toHaveText(['Zoé Müller']);
  await expectAccessible(page);
});

test('"Invite by email" reports how many invitations it queued', async () => {
  const { url } = await startSmtpReceiver();
  const { scenario, admin } = await startStandardScenario({ environment: { SMTP_URL: url } });
  const newcomer = { email: 'nia@example.org', displayName: 'Nia New', role: 'worker', teamIds: [] };
  await admin.put(`/users/${randomUUID()}`, newcomer);
  const page = await openConsole(scenario, admin, { path: '/people' });
  await clickButton(page, 'Invite by email');
  await submitDialog(page, 'Send invitations');
  await expect(page.getByText('1 invitation queued.')).toBeVisible();
});
