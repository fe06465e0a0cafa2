import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@safety/core/time';
import { createTimer } from '@safety/core/timers/machine';
import { buildUser } from '@safety/server/accounts/users';
import { scheduleTimer } from '@safety/server/timers/save-timer';
import { range } from 'es-toolkit';
import { listEmergencies, raiseSos } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';

/** Adds `count` workers to `team`, each with a timer that is missed at once. */
export async function missTimers({ scenario, org, team }, count) {
  await scenario.engine.writer.runTask(org.id, 'bulk', {
    run(tx) {
      const startedAt = new Date(tx.now - 7 * MINUTE_MS).toISOString();
      for (const index of range(count)) {
        const id = randomUUID();
        const names = { email: `${id}@relief.example`, displayName: `Worker ${index}` };
        const user = tx.insert(
          'user',
          buildUser({ id, orgId: org.id, role: 'worker', teamIds: [team.id], ...names }),
        );
        const timer = createTimer(randomUUID(), user, { task: 'Inspect the pump', minutes: 5 }, startedAt);
        tx.insert('safetyTimer', scheduleTimer(timer, tx.now));
      }
    },
  });
  await scenario.settle();
}

/** The responder holds 22 missed timers of the team "Drivers", and a later SOS. */
export async function startGroupScenario() {
  const context = await startStandardScenario();
  const team = await context.org.addTeam('Drivers', { responders: [context.responder] });
  await missTimers({ ...context, team }, 22);
  await raiseSos(context.worker);
  await context.scenario.expectAlertCounts({ escalation: 22, sos: 1 });
  return context;
}

export async function listUnansweredKinds(actor) {
  return (await listEmergencies(actor)).flatMap(({ kind, state }) => (state === 'open' ? kind : []));
}
