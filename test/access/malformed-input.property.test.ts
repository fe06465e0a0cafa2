import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { renewSessions } from './callers';
import { startPopulatedScenario } from './fixture';
import { applyMutation, listFieldMutations, listRequestMutations } from './mutations';
import { buildRequest, formatRowName, RAISED_ALERT_KINDS, ROUTE_TABLE, sendRequest } from './route-table';
import { buildSosWrite } from './routes/alarms';

const SEED = 20_300_304;
const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 1);

async function checkRow(row, fixture, seed) {
  const caller = row.allowed === 'public' ? fixture.scenario : fixture[row.allowed[0]];
  let request = await buildRequest(row, fixture, caller);
  const onePerField = fc.tuple(...listRequestMutations(request));
  for (const mutation of fc.sample(onePerField, { seed, numRuns: RUNS_PER_FIELD, unbiased: true }).flat()) {
    const { status } = await sendRequest(caller, applyMutation(request, mutation));
    expect.soft(status, `${formatRowName(row)} with ${fc.stringify(mutation)}`).toBeLessThan(500);
    // An accepted request may have used up its target.
    if (status < 300) request = await buildRequest(row, fixture, caller);
  }
}

test(
  'no malformed request to any route gets a server error',
  async () => {
    let fixture = await startPopulatedScenario();
    for (const [index, row] of ROUTE_TABLE.entries()) {
      await checkRow(row, fixture, SEED + index);
      if (row.endsSessions) fixture = await renewSessions(fixture);
    }
    await fixture.scenario.settle();
    await fixture.scenario.expectAlertKindsAmong(...RAISED_ALERT_KINDS);
  },
  (1 + RUNS_PER_FIELD) * 60_000,
);

test('a malformed command never fails the other commands of its batch', async () => {
  const { scenario, org, worker } = await startStandardScenario();
  const buildReportWrite = () => ({
    ...buildSosWrite(),
    command: 'incidents.report',
    body: org.buildReport({ notes: 'Two cars', parties: ['unknown'], occurredAt: '2030-03-04T07:00:00Z' }),
  });
  await fc.assert(
    fc.asyncProperty(fc.oneof(...listFieldMutations(buildReportWrite())), async (mutation) => {
      const writes = [buildReportWrite(), applyMutation(buildReportWrite(), mutation), buildSosWrite()];
      const { results } = await worker.post('/writes', { writes });
      expect(results).toMatchObject([{ record: writes[0].params }, {}, { record: writes[2].params }]);
    }),
    { seed: SEED, numRuns: 20 * RUNS_PER_FIELD },
  );
  await scenario.expectAlertKindsAmong('duress', 'escalation', 'sos', 'timer_missed');
});
