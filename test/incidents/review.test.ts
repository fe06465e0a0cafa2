import { listDecisionLines } from '@safety/core/incidents/review';
import { HOUR_MS, toTimestamp } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { formatQueuedHeader } from '../support/queued-header';
import { START_TIME, startScenario, startStandardScenario } from '../support/scenario';
import { addVerifiedIncident, GOMA, submitReport } from './fixtures';

test('managers are alerted to a report of severity 4, and not of severity 3', async () => {
  const context = await startStandardScenario();
  await submitReport(context, { severity: 3 });
  const { id } = await submitReport(context, { severity: 4, title: 'Convoy ambushed' });
  const [alert] = await context.scenario.expectAlerts([context.manager, 'report_review']);
  expect(alert).toMatchObject({ refId: id, details: { subject: 'Convoy ambushed', severity: 4 } });
});

test('a manager is not alerted to their own report', async () => {
  const context = await startStandardScenario();
  const otherManager = await context.org.addUser('Max Manager', 'manager');
  await submitReport(context, { severity: 5 }, context.manager);
  await context.scenario.expectAlerts([otherManager, 'report_review']);
});

test('a decision acknowledges the alert that asked for it', async () => {
  const context = await startStandardScenario();
  await addVerifiedIncident(context, { severity: 5 });
  const [{ id }] = await context.scenario.expectAlerts([context.manager, 'report_review']);
  expect((await context.manager.sync()).get('alert', id).ackAt).toBe(toTimestamp(START_TIME));
});

test('the reporter is told of a rejection, and sees its reason', async () => {
  const context = await startStandardScenario();
  const { id } = await submitReport(context);
  const decision = { status: 'rejected', reason: 'Already reported' };
  await context.manager.patch(`/incidents/${id}`, decision);
  expect((await context.worker.sync()).get('incident', id)).toMatchObject(decision);
  await context.scenario.expectAlerts([context.worker, 'report_rejected']);
});

test("a second manager's rejection keeps both reasons, and a repeat adds none", async () => {
  const context = await startStandardScenario();
  const otherManager = await context.org.addUser('Max Manager', 'manager');
  const path = `/incidents/${(await submitReport(context)).id}`;
  await context.manager.patch(path, { status: 'rejected', reason: 'A duplicate' });
  await otherManager.patch(path, { status: 'rejected', reason: 'Wrong road' });
  await otherManager.patch(path, { status: 'rejected', reason: 'Wrong road' });
  expect(listDecisionLines(await context.worker.get(path))).toEqual([
    'A duplicate · Mia Manager',
    'Wrong road · Max Manager',
  ]);
  await context.scenario.expectAlerts([context.worker, 'report_rejected']);
});

test('a review alert follows a correction', async () => {
  const context = await startStandardScenario();
  const { id } = await submitReport(context, { severity: 4 });
  await context.manager.patch(`/incidents/${id}/details`, { title: 'Ambush', severity: 5 });
  const [alert] = await context.scenario.expectAlerts([context.manager, 'report_review']);
  expect(alert.details).toEqual({ subject: 'Ambush', severity: 5 });
});

test('an admin who manages a team is alerted to a report, receives it and can verify it', async () => {
  const context = await startStandardScenario();
  const { scenario, org, admin, manager } = context;
  await org.addTeam('Drivers', { managers: [admin] });
  const { id } = await submitReport(context, { severity: 4 });
  await scenario.expectAlerts([manager, 'report_review'], [admin, 'report_review']);
  expect((await admin.sync()).get('incident', id)).toMatchObject({ status: 'submitted' });
  expect((await admin.get('/incidents')).items).toMatchObject([{ id }]);
  expect(await admin.patch(`/incidents/${id}`, { status: 'verified' })).toMatchObject({ status: 'verified' });
});

test('readiness lists an organization until someone can review its reports', async () => {
  const org = await (await startScenario()).createOrg();
  const listGapKinds = async () => (await org.admin.get('/readiness')).gaps.map(({ kind }) => kind);
  expect(await listGapKinds()).toContain('no_reviewer');
  await org.addTeam('Drivers', { managers: [org.admin] });
  expect(await listGapKinds()).not.toContain('no_reviewer');
});

test('of two simultaneous decisions the first wins', async () => {
  const context = await startStandardScenario();
  const otherManager = await context.org.addUser('Max Manager', 'manager');
  const path = `/incidents/${(await submitReport(context)).id}`;
  const responses = await Promise.all([
    context.manager.request('PATCH', path, { status: 'verified' }),
    otherManager.request('PATCH', path, { status: 'rejected' }),
  ]);
  const [winner, loser] = responses.sort((first, second) => first.status - second.status);
  expect(loser).toMatchObject({
    status: 409,
    body: { detail: `This report has already been ${winner.body.status}.` },
  });
  expect(await context.manager.get(path)).toEqual(winner.body);
});

test('updates name their author, and are ordered by when they were written', async () => {
  const context = await startStandardScenario();
  const { id } = await addVerifiedIncident(context);
  const addUpdate = (text, headers) =>
    context.manager.put(`/incidents/${id}/updates/${randomUUID()}`, { text }, headers);
  await addUpdate('Road open');
  await addUpdate('Road closed', formatQueuedHeader(HOUR_MS));
  expect((await context.responder.get(`/incidents/${id}`)).updates).toMatchObject([
    { text: 'Road closed', at: toTimestamp(START_TIME - HOUR_MS) },
    { text: 'Road open', at: toTimestamp(START_TIME), author: { name: 'Mia Manager' } },
  ]);
});

test('a retraction removes the incident from other phones', async () => {
  const context = await startStandardScenario();
  const { id } = await addVerifiedIncident(context);
  const replica = await context.responder.sync();
  await context.manager.patch(`/incidents/${id}`, { status: 'retracted', reason: 'A rumour' });
  await context.responder.sync(replica);
  expect(replica.pages.at(-1).changes).toEqual([{ type: 'incident', id, record: null }]);
});

test('a retraction tells exactly those who were alerted', async () => {
  const context = await startStandardScenario();
  const { scenario, worker, manager } = context;
  await worker.put('/me/location', { ...GOMA, accuracyM: 10 });
  const { id } = await addVerifiedIncident(context, GOMA);
  await scenario.expectAlerts([worker, 'nearby_incident'], [manager, 'nearby_incident']);
  await manager.patch(`/incidents/${id}`, { status: 'retracted' });
  await scenario.expectAlerts([worker, 'incident_retracted'], [manager, 'incident_retracted']);
});

test('a report that was never verified cannot be retracted', async () => {
  const context = await startStandardScenario();
  const { id } = await submitReport(context);
  expect((await context.manager.request('PATCH', `/incidents/${id}`, { status: 'retracted' })).status).toBe(
    409,
  );
});

test("a vanishingly small coordinate in someone's position does not block verification", async () => {
  const context = await startStandardScenario();
  const { scenario, worker, manager } = context;
  await worker.put('/me/location', { lat: 1e-200, lng: 30, accuracyM: 5 });
  await addVerifiedIncident(context, { lat: 0, lng: 30 });
  await scenario.expectAlerts([worker, 'nearby_incident'], [manager, 'nearby_incident']);
});
