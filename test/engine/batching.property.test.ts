import fc from 'fast-check';
import { v5 as createUuidV5 } from 'uuid';
import { expect, test } from 'vitest';
import { startScenario } from '../support/scenario';
import { sortKeys } from '../support/sort-keys';

const stepArbitrary = fc.record({
  actorName: fc.constantFrom('worker', 'manager', 'responder'),
  recordIndex: fc.nat(1),
  isRepeat: fc.boolean(),
  action: fc.constantFrom(
    'start',
    'extend',
    'check_in',
    'report',
    'verified',
    'rejected',
    'delete',
    'raise',
    'acknowledge',
    'resolve',
    'demote',
  ),
});

function describeCommand({ action, recordIndex, actorName }, people) {
  const id = createUuidV5(`record ${recordIndex}`, createUuidV5.URL);
  const actor = people[actorName];
  if (action === 'start') return [actor, 'timers.start', id, { task: 'Task', minutes: 30 }];
  if (action === 'extend' || action === 'check_in') return [actor, 'timers.update', id, { action }];
  if (action === 'report') return [actor, 'incidents.report', id, people.org.buildReport()];
  if (action === 'verified' || action === 'rejected')
    return [actor, 'incidents.review', id, { status: action }];
  if (action === 'delete') return [actor, 'incidents.delete', id, undefined];
  if (action === 'raise') return [actor, 'sos.raise', id, {}];
  if (action === 'demote') return [people.admin, 'users.update', people.manager.id, { role: 'worker' }];
  return [actor, 'sos.update', id, { action }];
}

/** Runs `steps` in a new organization, and returns the outcomes and final state without generated ids. */
async function runSteps(scenario, orgName, steps, isBatched) {
  const { engine } = scenario;
  const people = await scenario.createStandardOrg(orgName);
  const handlers = engine.features.flatMap((feature) => feature.commands ?? []);
  const requests = [];
  for (const [index, step] of steps.entries()) {
    const [actor, name, id, body] = describeCommand(step, people);
    const handler = handlers.find(({ command }) => command.name === name);
    const claims = await engine.tokens.verify(actor.token);
    const input = { params: { id }, body: handler.command.body.parse(body) };
    const prepared = await handler.prepare?.({ ...input, viewer: await engine.authenticate(claims) });
    const request = {
      ...input,
      handler,
      claims,
      prepared,
      idempotencyKey: createUuidV5(`key ${index}`, id),
      queuedForMs: 0,
    };
    requests.push(...(step.isRepeat ? [request, request] : [request]));
  }

  const submit = (request) => engine.writer.runCommands(people.org.id, 'routine', [request]);
  const results = [];
  if (isBatched) results.push(...(await Promise.all(requests.map(submit))));
  else for (const request of requests) results.push(await submit(request));

  const removeIds = (value) =>
    JSON.stringify(value, (_key, field) => sortKeys(field)).replace(
      /[0-9a-f-]{36}|(batched|sequential)[ -]\d+/gi,
      '',
    );
  const state = [];
  for (const actor of [people.worker, people.manager, people.responder]) {
    state.push([...(await actor.sync()).records.values()].map(removeIds).sort());
  }
  return {
    state,
    outcomes: results.map(({ outcomes: [outcome] }) => outcome.problem?.code ?? removeIds(outcome.record)),
  };
}

test('a batch equals running its commands one by one', async () => {
  const scenario = await startScenario();
  let runCount = 0;
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }),
    async (steps) => {
      runCount += 1;
      const [batched, sequential] = await Promise.all([
        runSteps(scenario, `Batched ${runCount}`, steps, true),
        runSteps(scenario, `Sequential ${runCount}`, steps, false),
      ]);
      expect(batched).toEqual(sequential);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 12, endOnFailure: true });
  await scenario.expectAlertKindsAmong('all_clear', 'report_rejected', 'sos');
});
