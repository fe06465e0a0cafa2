import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';

async function startWithCachedIncident(fields) {
  const context = await startStandardScenario();
  const { id } = await context.worker.put(`/incidents/${randomUUID()}`, context.org.buildReport(fields));
  await context.manager.patch(`/incidents/${id}`, { status: 'verified' });
  await context.manager.get('/incidents');
  return context;
}

test('the feed shows a change that this process did not make', async () => {
  const { scenario, responder } = await startWithCachedIncident();
  await scenario.querySql("UPDATE incidents SET title = 'Corrected'");
  expect((await responder.get('/incidents')).items).toMatchObject([{ title: 'Corrected' }]);
});

test('an incident cached for a manager is still redacted for others', async () => {
  const { responder } = await startWithCachedIncident({ hideReporter: true });
  expect((await responder.get('/incidents')).items).toMatchObject([{ reporterId: null, reporterName: null }]);
});
