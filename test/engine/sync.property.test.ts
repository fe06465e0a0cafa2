import { MINUTE_MS } from '@safety/core/time';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { Replica } from '../support/actor';
import { startScenario } from '../support/scenario';

const ACTIONS = {
  report: ({ actor, org, id }) => actor.request('PUT', `/incidents/${id}`, org.buildReport()),
  verify: ({ manager, id }) => manager.request('PATCH', `/incidents/${id}`, { status: 'verified' }),
  deleteReport: ({ actor, id }) => actor.request('DELETE', `/incidents/${id}`),
  startTimer: ({ actor, id }) => actor.request('PUT', `/timers/${id}`, { task: 'Task', minutes: 5 }),
  extendTimer: ({ actor, id }) => actor.request('PATCH', `/timers/${id}`, { action: 'extend' }),
  raiseSos: ({ actor, id }) => actor.request('PUT', `/sos/${id}`, { lat: 1, lng: 2 }),
  resolveSos: ({ actor, id }) => actor.request('PATCH', `/sos/${id}`, { action: 'resolve' }),
  leaveTeam: ({ admin, actor }) => admin.patch(`/users/${actor.id}`, { teamIds: [] }),
  joinTeam: ({ admin, actor, team }) => admin.patch(`/users/${actor.id}`, { teamIds: [team.id] }),
  demote: ({ admin, actor }) => admin.patch(`/users/${actor.id}`, { role: 'worker' }),
  promote: ({ admin, actor }) => admin.patch(`/users/${actor.id}`, { role: 'manager' }),
  advanceClock: ({ scenario }) => scenario.advance(8 * MINUTE_MS),
  pullOnePage: async ({ actor, replica }) =>
    replica.applyPage(await actor.get(`/sync?limit=9&cursor=${replica.cursor ?? ''}`)),
  pullAll: ({ actor, replica }) => actor.sync(replica),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  actorIndex: fc.nat(2),
  idIndex: fc.nat(1),
  serverIndex: fc.nat(1),
});

test('after any history, incremental sync and the socket both equal a fresh sync', async () => {
  const scenario = await startScenario();
  await scenario.startServer();
  let runCount = 0;
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }),
    async (steps) => {
      const people = await scenario.createStandardOrg(`Org ${(runCount += 1)}`);
      const actors = [people.worker, people.manager, people.responder];
      const ids = [randomUUID(), randomUUID()];
      const replicas = actors.map(() => new Replica());
      const sockets = await Promise.all(actors.map((actor) => actor.openLive()));
      for (const { action, actorIndex, idIndex, serverIndex } of steps) {
        const actor = actors[actorIndex].withServer(scenario.servers[serverIndex]);
        await ACTIONS[action]({
          ...people,
          scenario,
          actor,
          id: ids[idIndex],
          replica: replicas[actorIndex],
        });
      }
      for (const [index, actor] of actors.entries()) {
        const expected = (await actor.sync()).records;
        expect((await actor.sync(replicas[index], 4)).records).toEqual(expected);
        await expect.poll(() => sockets[index].records).toEqual(expected);
        sockets[index].socket.close();
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 10, endOnFailure: true });
  await scenario.expectAlertKindsAmong('all_clear', 'escalation', 'sos', 'timer_missed');
});
