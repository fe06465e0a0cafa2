import { randomUUID } from 'node:crypto';
import { registerPushToken } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';

/** By default, daily shifts in UTC, the first of which starts with the scenario. */
export function saveRota(admin, members, { id = randomUUID(), ...fields } = {}) {
  return admin.put(`/schedules/${id}`, {
    name: 'Duty officer',
    timeZone: 'UTC',
    startsAtLocal: '2030-03-04T08:00',
    shiftLength: 1,
    shiftUnit: 'day',
    userIds: members.map((member) => member.id),
    ...fields,
  });
}

/** Makes `steps` the team's policy for every kind of alarm. */
export async function assignPolicy(admin, team, steps, id = randomUUID()) {
  const policy = await admin.put(`/escalation-policies/${id}`, { name: 'Duty first', steps });
  await admin.patch(`/teams/${team.id}`, { policyIds: { sos: id, timer: id, help: id } });
  return policy;
}

/** The standard organization, whose alarms go for 5 minutes to a rota of two. `first` has just come on duty. */
export async function startRotaScenario(rotaFields = {}) {
  const context = await startStandardScenario();
  const { scenario, org, team, admin, responder } = context;
  // `second` is a manager of no team, so only the rota puts them on a ladder.
  const first = await org.addUser('Fay First', 'responder');
  const second = await org.addUser('Sam Second', 'manager');
  await Promise.all([first, second, responder].map(registerPushToken));
  const rota = await saveRota(admin, [first, second], rotaFields);
  const policy = await assignPolicy(admin, team, [{ scheduleIds: [rota.id], timeoutMinutes: 5 }]);
  await scenario.expectAlerts([first, 'duty_started']);
  return { ...context, first, second, rota, policy };
}
