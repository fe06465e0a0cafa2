import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { startArchivedMusterScenario } from '../archive/archive-scenario';
import { CURFEW, FAR_AWAY, IN_CITY, readNotice } from '../musters/notice-scenario';
import { startStandardScenario } from '../support/scenario';
import { clickButton, fillFields, pickOption, submitDialog } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole } from './support/open-console';

const getHeadcount = (page) => page.getByRole('group', { name: 'Accounted for' });

async function openBoard() {
  const context = await startStandardScenario();
  const { scenario, team, manager, worker } = context;
  const { id } = await manager.put(`/requests/${randomUUID()}`, {
    teamId: team.id,
    kind: 'muster',
    message: 'Fire',
  });
  await scenario.expectAlerts([worker, 'request']);
  const page = await openConsole(scenario, manager, { path: `/musters/${id}` });
  const sendAnswer = (answer) => worker.put(`/requests/${id}/responses/${worker.id}`, { answer });
  return { ...context, page, sendAnswer };
}

test('a manager starts a drill muster and watches its headcount', async () => {
  const { scenario, manager, worker } = await startStandardScenario();
  const point = await manager.put(`/assembly-points/${randomUUID()}`, {
    name: 'North gate',
    lat: 1,
    lng: 30,
  });
  const page = await openConsole(scenario, manager, { path: '/musters' });
  await clickButton(page, 'Start muster');
  await page.getByLabel('This is a drill').check();
  await pickOption(page, 'Assembly points', 'North gate');
  await submitDialog(page, 'Start muster');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Drill: Muster · Field team');
  await expect(getHeadcount(page)).toContainText('0/1');
  await expectAccessible(page);

  const [{ refId }] = await scenario.expectAlerts([worker, 'request']);
  await worker.put(`/requests/${refId}/responses/${worker.id}`, { answer: 'ok', assemblyPointId: point.id });
  await clickButton(page, 'Add visitor');
  await fillFields(page, { Name: 'Vic Visitor' });
  await page.getByLabel('Assembly point', { exact: true }).selectOption('North gate');
  await submitDialog(page, 'Add visitor');
  await expect(page.getByRole('region', { name: 'Assembly points' })).toContainText(
    'North gatePlus 1 visitor1',
  );
  await expect(getHeadcount(page)).toContainText('1/1');
});

test('marking someone safe over their call for help takes a reason', async () => {
  const { scenario, page, sendAnswer } = await openBoard();
  await sendAnswer('help');
  await page.getByRole('link', { name: 'Open emergency' }).waitFor();
  await clickButton(page, 'Mark safe: Wes Worker');
  await clickButton(page, 'Mark safe');
  await expect(page.getByText('Enter a reason')).toBeVisible();
  await fillFields(page, { Reason: 'He is next to me' });
  await submitDialog(page, 'Mark safe');
  await expect(page.getByRole('table')).toContainText('Marked safe by Mia Manager · He is next to me');
  await scenario.expectAlertCounts({ help: 2, all_clear: 1 });
});

test('a reminder cannot be repeated at once', async () => {
  const { page } = await openBoard();
  await clickButton(page, 'Remind');
  await expect(page.getByText('Last reminder')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remind' })).toBeDisabled();
});

test('closing names the missing and freezes the board', async () => {
  const { page, sendAnswer } = await openBoard();
  await clickButton(page, 'Close muster');
  await expect(page.getByRole('dialog')).toContainText(/1 person not accounted for.*Wes Worker/);
  await submitDialog(page, 'Close muster');
  await sendAnswer('ok');
  await expect(page.getByRole('region', { name: 'Late, after closing' })).toContainText('Wes Worker');
  await expect(getHeadcount(page)).toContainText('0/1');
});

test('a nearby alert starts a check-in of only the people near the incident', async () => {
  const { scenario, org, team, manager, worker } = await startStandardScenario();
  await org.addUser('Una Unlocated', 'worker', { teamIds: [team.id] });
  const point = { lat: 1, lng: 30 };
  await worker.put('/me/location', { ...point, accuracyM: 10 });
  const [category] = (await worker.sync()).list('category');
  const { id } = await worker.put(`/incidents/${randomUUID()}`, {
    ...point,
    categoryId: category.id,
    severity: 2,
    title: 'Riot',
  });
  await manager.patch(`/incidents/${id}`, { status: 'verified' });
  await scenario.expectAlertCounts({ nearby_incident: 2 });

  const page = await openConsole(scenario, manager);
  await clickButton(page, 'Check in people near Riot');
  await submitDialog(page, 'Send check-in to 1 person');
  await expect(getHeadcount(page)).toContainText('0/1');
  await scenario.expectAlerts([worker, 'request']);
});

test('a manager undoes a wrong mark', async () => {
  const { page } = await openBoard();
  await clickButton(page, 'Mark safe: Wes Worker');
  await submitDialog(page, 'Mark safe');
  await clickButton(page, 'Undo: Wes Worker');
  await submitDialog(page, 'Undo');
  await expect(getHeadcount(page)).toContainText('0/1');
});

test('the muster of an empty team is not reported as "All safe"', async () => {
  const { scenario, org, manager } = await startStandardScenario();
  const team = await org.addTeam('Empty', { managers: [manager] });
  const { id } = await manager.put(`/requests/${randomUUID()}`, {
    teamId: team.id,
    kind: 'muster',
    message: 'Fire',
  });
  await manager.patch(`/requests/${id}`, { action: 'close' });
  const page = await openConsole(scenario, manager, { path: '/reports/musters' });
  await expect(page.getByRole('row', { name: 'Empty' })).toContainText('Nobody was asked');
});

test('a new muster offers the assembly point nearest to the team first', async () => {
  const { scenario, manager, worker } = await startStandardScenario();
  await manager.put(`/assembly-points/${randomUUID()}`, { name: 'Airstrip', lat: 5, lng: 30 });
  await manager.put(`/assembly-points/${randomUUID()}`, { name: 'North gate', lat: 1, lng: 30 });
  await worker.put('/me/location', { lat: 1, lng: 30, accuracyM: 10 });
  const page = await openConsole(scenario, manager, { path: '/musters' });
  await clickButton(page, 'Start muster');
  await page.getByPlaceholder('Type to search').click();
  await expect(page.getByRole('listbox').getByRole('option')).toHaveText(['North gate', 'Airstrip']);
});

test('a manager saves a curfew as a template, sends it to an area and sees who has read it', async () => {
  const { scenario, org, team, manager, worker } = await startStandardScenario();
  const farWorker = await org.addUser('Fay Faraway', 'worker', { teamIds: [team.id] });
  await worker.put('/me/location', IN_CITY);
  await farWorker.put('/me/location', FAR_AWAY);
  const page = await openConsole(scenario, manager, { path: '/musters' });
  await clickButton(page, 'Send notice');
  await fillFields(page, { Message: CURFEW });
  await clickButton(page, 'Save as a template');
  await fillFields(page, { Message: '' });
  await pickOption(page, 'Template', `Notice: ${CURFEW}`);
  await page.getByText('An area').click();
  await fillFields(page, { Centre: '-1.68, 29.23' });
  await expect(page.getByText('1 person · all can be reached · no texts')).toBeVisible();
  await expectAccessible(page);
  await submitDialog(page, 'Send notice');

  const [{ refId, details }] = await scenario.expectAlerts([worker, 'request']);
  expect(details.subject).toBe(CURFEW);
  await readNotice(worker, { path: `/requests/${refId}` });
  await expect(page.getByRole('group', { name: 'Read', exact: true })).toContainText('1/1');
  await expectAccessible(page);
});

test('a board that has left sync is read from the server', async () => {
  const { scenario, manager } = await startArchivedMusterScenario();
  const page = await openConsole(scenario, manager, { path: '/musters' });
  await expect(page.getByRole('row', { name: /Fire alarm/ })).toContainText('1/2');

  await page.getByRole('link', { name: /^Muster · Field team/ }).click();
  await expect(getHeadcount(page)).toContainText('1/2');
});
