import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { addVerifiedIncident, GOMA, INDIAN_OCEAN, submitReport } from './fixtures';

test('a report is submitted with its country and nearest town', async () => {
  const context = await startStandardScenario();
  expect(await submitReport(context, GOMA)).toMatchObject({
    status: 'submitted',
    reporterName: 'Wes Worker',
    countryCode: 'CD',
    locality: { town: 'Goma' },
  });
  expect(await submitReport(context, INDIAN_OCEAN)).toMatchObject({ countryCode: null });
});

test('an invalid report is refused with the name of each invalid field', async () => {
  const { org, worker } = await startStandardScenario();
  const report = org.buildReport({ title: 'ab', severity: 6, lat: undefined });
  const { status, body } = await worker.request('PUT', `/incidents/${randomUUID()}`, report);
  expect(status).toBe(400);
  expect(body.errors.map(({ path }) => path)).toEqual(['severity', 'title', 'lat']);
});

test('only the reporter and managers see a submitted report', async () => {
  const context = await startStandardScenario();
  const { worker, manager, responder, admin } = context;
  const { id } = await submitReport(context);
  const responses = await Promise.all(
    [worker, manager, responder, admin].map((actor) => actor.request('GET', `/incidents/${id}`)),
  );
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 404]);
});

test('a report is accepted although its category was retired while it was queued', async () => {
  const context = await startStandardScenario();
  const { categoryId } = context.org.buildReport();
  await context.admin.put(`/categories/${categoryId}`, {
    name: 'Old',
    definition: 'Retired.',
    active: false,
  });
  expect(await submitReport(context)).toMatchObject({ categoryId, status: 'submitted' });
});

test('a repeated report does not undo its review', async () => {
  const context = await startStandardScenario();
  const incident = await addVerifiedIncident(context);
  expect(await context.worker.put(`/incidents/${incident.id}`, context.org.buildReport())).toEqual(incident);
});

test('a report can be deleted only by its reporter, and only until it is verified', async () => {
  const context = await startStandardScenario();
  const { worker, manager } = context;
  const submitted = await submitReport(context);
  const verified = await addVerifiedIncident(context);
  expect((await manager.request('DELETE', `/incidents/${submitted.id}`)).status).toBe(403);
  expect((await worker.request('DELETE', `/incidents/${verified.id}`)).status).toBe(403);
  expect((await worker.request('DELETE', `/incidents/${submitted.id}`)).status).toBe(204);
});

test("a report follows its reporter's new name", async () => {
  const context = await startStandardScenario();
  const { id } = await addVerifiedIncident(context);
  await context.admin.patch(`/users/${context.worker.id}`, { displayName: 'Wes Walker' });
  expect(await context.responder.get(`/incidents/${id}`)).toMatchObject({ reporterName: 'Wes Walker' });
});
