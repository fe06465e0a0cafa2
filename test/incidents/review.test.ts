import { HOUR_MS, toTimestamp } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { formatQueuedHeader } from '../support/queued-header';
import { START_TIME, startStandardScenario } from '../support/scenario';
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

test('the reporter sees the reason for a rejection', async () => {
  const context = await startStandardScenario();
  const { id } = await submitReport(context);
  const decision = { status: 'rejected', reason: 'Already reported' };
  await context.manager.patch(`/incidents/${id}`, decision);
  expect((await context.worker.sync()).get('incident', id)).toMatchObject(decision);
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

test('a correction changes only the given fields', async () => {
  const context = await startStandardScenario();
  const report = await submitReport(context, { notes: 'Two vehicles', parties: ['armed_group'] });
  const correction = { severity: 5, countryCode: 'UG' };
  expect(await context.manager.patch(`/incidents/${report.id}/details`, correction)).toEqual({
    ...report,
    ...correction,
  });
});

test('a corrected position gets its own country and town', async () => {
  const context = await startStandardScenario();
  const { id } = await submitReport(context);
  expect(await context.manager.patch(`/incidents/${id}/details`, GOMA)).toMatchObject({
    countryCode: 'CD',
    locality: { town: 'Goma' },
  });
});

test('updates are dated and ordered by when they were written', async () => {
  const context = await startStandardScenario();
  const { id } = await addVerifiedIncident(context);
  const addUpdate = (text, headers) =>
    context.manager.put(`/incidents/${id}/updates/${randomUUID()}`, { text }, headers);
  await addUpdate('Road open');
  await addUpdate('Road closed', formatQueuedHeader(HOUR_MS));
  expect((await context.responder.get(`/incidents/${id}`)).updates).toMatchObject([
    { text: 'Road closed', at: toTimestamp(START_TIME - HOUR_MS) },
    { text: 'Road open', at: toTimestamp(START_TIME) },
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
