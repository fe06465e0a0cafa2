import { DAY_MS, MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { NAIROBI, raiseSos, startSosScenario } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';

/** Raises an SOS, which the responder acknowledges after `delayMs` and then closes. Returns its emergency. */
async function handleSos(
  { scenario, worker, responder },
  { delayMs = SECOND_MS, outcome = 'assisted', drill = false } = {},
) {
  const { emergencyPath } = await raiseSos(worker, { ...NAIROBI, drill });
  await scenario.advance(delayMs);
  await responder.patch(emergencyPath, { action: 'acknowledge' });
  const emergency = await responder.patch(emergencyPath, { action: 'close', outcome });
  await scenario.expectAlertCounts({ sos: 1 });
  return emergency;
}

async function listIds(actor, query = '') {
  return (await actor.get(`/history/emergencies?${query}`)).items.map(({ id }) => id);
}

test('the figures give the time to acknowledge and the false alarms', async () => {
  const context = await startStandardScenario();
  await handleSos(context, { delayMs: 10 * SECOND_MS, outcome: 'false_alarm' });
  await handleSos(context, { delayMs: 30 * SECOND_MS });
  await handleSos(context, { delayMs: 100 * SECOND_MS });
  await raiseSos(context.worker);
  await context.scenario.expectAlertCounts({ sos: 1 });
  const statistics = {
    count: 4,
    timedCount: 3,
    medianMs: 30_000,
    percentile90Ms: 100_000,
    outcomeCount: 3,
    falseAlarmCount: 1,
  };
  expect((await context.admin.get('/history/figures/emergencies')).real).toEqual({
    total: statistics,
    periods: [{ period: '2030-03-01T00:00:00.000Z', statistics }],
  });
});

test('an emergency raised or closed as a drill is counted apart', async () => {
  const context = await startStandardScenario();
  await handleSos(context, { drill: true, outcome: 'false_alarm' });
  await handleSos(context, { outcome: 'drill' });
  expect(await context.responder.get('/history/figures/emergencies')).toMatchObject({
    real: { total: { count: 0, medianMs: null, falseAlarmCount: 0 } },
    drills: { total: { count: 2 } },
  });
});

test('the first acknowledgement counts after an escalation has dropped it', async () => {
  const { scenario, responder, emergencyPath } = await startSosScenario();
  await scenario.advance(MINUTE_MS);
  await responder.patch(emergencyPath, { action: 'acknowledge' });
  await responder.patch(emergencyPath, { action: 'escalate' });
  await scenario.expectAlertCounts({ sos: 1 });
  expect((await responder.get('/history/emergencies')).items).toMatchObject([
    { state: 'open', acknowledgedByName: responder.name, timeToAcknowledgeMs: MINUTE_MS },
  ]);
});

test('the list pages newest first', async () => {
  const context = await startStandardScenario();
  const [first, second, third] = [
    await handleSos(context),
    await handleSos(context),
    await handleSos(context),
  ];
  const page = await context.manager.get('/history/emergencies?limit=2');
  expect(page.items).toMatchObject([{ id: third.id }, { id: second.id }]);
  expect(await context.manager.get(`/history/emergencies?limit=2&cursor=${page.cursor}`)).toMatchObject({
    items: [{ id: first.id }],
    cursor: null,
  });
});

test('the list filters by name, kind, outcome, drill and time', async () => {
  const context = await startStandardScenario();
  const real = await handleSos(context, { outcome: 'false_alarm' });
  await context.scenario.advance(DAY_MS);
  const drill = await handleSos(context, { drill: true });
  for (const [query, expected] of Object.entries({
    'text=WÉS': [drill.id, real.id],
    'text=nobody': [],
    'kind=timer': [],
    'outcome=false_alarm': [real.id],
    'drill=true': [drill.id],
    [`until=${drill.openedAt}`]: [real.id],
  }))
    expect(await listIds(context.responder, query), query).toEqual(expected);
});

test('the report lists who was told what', async () => {
  const context = await startStandardScenario();
  const { id } = await handleSos(context);
  expect((await context.manager.get(`/history/emergencies/${id}`)).alerts).toMatchObject([
    { recipientId: context.responder.id, kind: 'sos' },
  ]);
});

test("only the subject's managers get the position of a closed emergency", async () => {
  const context = await startStandardScenario();
  const path = `/history/emergencies/${(await handleSos(context)).id}`;
  expect((await context.manager.get(path)).emergency.position).toMatchObject(NAIROBI);
  expect(JSON.stringify(await context.responder.get(path))).not.toMatch(/36\.8172|Nairobi/);
});

test.for(['admin', 'manager', 'responder'])(
  'an uninvolved %s can neither list nor open an emergency',
  async (role) => {
    const context = await startStandardScenario();
    const { id } = await handleSos(context);
    const outsider = await context.org.addUser('Olga Outsider', role);
    expect(await listIds(outsider)).toEqual([]);
    expect((await outsider.request('GET', `/history/emergencies/${id}`)).status).toBe(404);
  },
);
