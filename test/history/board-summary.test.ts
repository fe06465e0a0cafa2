import { SECOND_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addVerifiedIncident, GOMA, submitReport } from '../incidents/fixtures';
import { startStandardScenario } from '../support/scenario';

test('a quarter counts what affected us by country and severity, beside the quarter before', async () => {
  const context = await startStandardScenario();
  await addVerifiedIncident(context, { ...GOMA, severity: 3, impact: 'affected', injuredCount: 2 });
  await addVerifiedIncident(context, { impact: 'near_miss', occurredAt: '2030-01-01T00:00:00Z' });
  await addVerifiedIncident(context, { impact: 'affected', occurredAt: '2029-12-31T23:59:59Z' });
  await addVerifiedIncident(context, { impact: 'none' });
  await addVerifiedIncident(context);
  await submitReport(context, { impact: 'affected' });

  const { current, previous } = await context.manager.get('/history/figures/board?period=2030-Q1');

  expect(current.incidents).toMatchObject({
    total: { incidentCount: 4, affectedCount: 1, injuredCount: 2, nearMissCount: 1, unstatedCount: 1 },
    byCountry: { CD: { injuredCount: 2 }, KE: { affectedCount: 0, nearMissCount: 1 } },
    bySeverity: { 2: { affectedCount: 0 }, 3: { affectedCount: 1 } },
  });
  expect(previous).toMatchObject({
    period: '2029-Q4',
    incidents: { total: { incidentCount: 1, affectedCount: 1 } },
  });
});

test('a month has its emergencies and their time to acknowledge', async () => {
  const { scenario, worker, responder, admin } = await startStandardScenario();
  const { id } = await worker.put(`/sos/${randomUUID()}`, {});
  await scenario.advance(30 * SECOND_MS);
  await responder.patch(`/sos/${id}`, { action: 'acknowledge' });
  await scenario.expectAlerts([responder, 'sos']);

  expect(await admin.get('/history/figures/board?period=2030-03')).toMatchObject({
    current: { emergencies: { count: 1, medianMs: 30 * SECOND_MS }, emergencyDrills: { count: 0 } },
    previous: { period: '2030-02', emergencies: { count: 0 } },
  });
});
