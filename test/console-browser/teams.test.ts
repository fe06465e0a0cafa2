import { test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { clickButton, fillFields, submitDialog } from './support/actions';
import { expect } from './support/expect';
import { openConsole } from './support/open-console';

test('an open team dialog keeps a responder who was assigned meanwhile', async () => {
  const { scenario, admin, responder, team } = await startStandardScenario();
  const page = await openConsole(scenario, admin, { path: '/teams' });
  await clickButton(page, 'Edit Field team');
  await fillFields(page, { Name: 'Day shift' });
  await admin.put(`/teams/${team.id}`, { ...team, responderIds: [responder.id, admin.id] });
  await submitDialog(page, 'Save');
  expect((await admin.sync()).list('team')).toMatchObject([
    { name: 'Day shift', responderIds: [responder.id, admin.id] },
  ]);
});

test('the team dialog warns of a name that is taken', async () => {
  const { scenario, admin } = await startStandardScenario();
  const page = await openConsole(scenario, admin, { path: '/teams' });
  await clickButton(page, 'Add team');
  await fillFields(page, { Name: 'field TEAM ' });
  await expect(page.getByRole('dialog')).toContainText('There is already a team called Field team.');
});
