import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { uniq, without } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatQueuedHeader } from '../support/queued-header';
import { startScenario } from '../support/scenario';
import { registerPushToken } from './support';

const LADDER_ALERT_KINDS = ['sos', 'timer_missed', 'escalation', 'help'];

/** The documented ladders as `[group, minutes until the next step]`, stated independently of the server's. */
const EXPECTED_LADDERS = {
  timer: [
    ['teamManagers', 10],
    ['teamResponders', 2],
    ['allResponders', 3],
    ['admins', 0],
  ],
  sos: [
    ['allResponders', 2],
    ['teamManagers', 3],
    ['admins', 0],
  ],
  help: [
    ['teamResponders', 2],
    ['allResponders', 3],
    ['admins', 0],
  ],
};

const updateSource =
  (action) =>
  ({ send, latestPaths }) =>
    send('PATCH', latestPaths[action === 'resolve' ? 'sos' : 'timer'], { action });
const updateEmergency =
  (body) =>
  ({ send, emergencyId }) =>
    send('PATCH', `/emergencies/${emergencyId}`, body);

async function createSource({ send, latestPaths }, kind, path, body) {
  if ((await send('PUT', path, body)).status === 200) latestPaths[kind] = path;
}

/** Only workers raise alarms here, because staff in an emergency of their own do not hold up a ladder. */
const SUBJECTS = [[0], [0, 1], []].map((memberOf) => ({ role: 'worker', memberOf, staffOf: [] }));

const HANDLING_ACTIONS = {
  acknowledge: updateEmergency({ action: 'acknowledge' }),
  escalate: updateEmergency({ action: 'escalate' }),
  close: updateEmergency({ action: 'close', outcome: 'assisted' }),
};

const ACTIONS = {
  startTimer: (context) =>
    createSource(context, 'timer', `/timers/${randomUUID()}`, {
      task: 'Task',
      minutes: 5,
      repeats: context.variant % 2 === 0,
    }),
  raiseSos: (context) => createSource(context, 'sos', `/sos/${randomUUID()}`, {}),
  callForHelp: ({ send, actor, requestId }) =>
    send('PUT', `/requests/${requestId}/responses/${actor.id}`, { answer: 'help' }),
  checkIn: updateSource('check_in'),
  extend: updateSource('extend'),
  resolve: updateSource('resolve'),
  acknowledgeOwnSos: ({ send, latestPaths }) => send('PATCH', latestPaths.sos, { action: 'acknowledge' }),
  ...HANDLING_ACTIONS,
};

const teamIndexesArbitrary = fc.subarray([0, 1]);
const personArbitrary = fc.record({
  role: fc.constantFrom('worker', 'manager', 'responder'),
  memberOf: teamIndexesArbitrary,
  staffOf: teamIndexesArbitrary,
});
const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  actorIndex: fc.nat(59),
  variant: fc.nat(59),
  queuedForMs: fc.constantFrom(0, 0, 20 * SECOND_MS, 9 * MINUTE_MS),
  delayMs: fc.constantFrom(0, 0, 0, MINUTE_MS - 1, 2 * MINUTE_MS, 7 * MINUTE_MS, 16 * MINUTE_MS),
});

async function createOrg(scenario, people) {
  const org = await scenario.createOrg(`Org ${randomUUID()}`);
  const staff = await Promise.all(people.map(({ role }, index) => org.addUser(`Person ${index}`, role)));
  await Promise.all([...staff, org.admin].map(registerPushToken));
  const model = [
    ...people.map((person, index) => ({ ...person, id: staff[index].id })),
    { id: org.admin.id, role: 'admin', memberOf: [], staffOf: [] },
  ];
  const listStaff = (role, teamIndex) =>
    staff.filter((_actor, index) => people[index].role === role && people[index].staffOf.includes(teamIndex));
  const teams = await Promise.all(
    [0, 1].map((index) =>
      org.addTeam(`Team ${index}`, {
        managers: listStaff('manager', index),
        responders: listStaff('responder', index),
      }),
    ),
  );
  await Promise.all(
    model.map(({ id, memberOf }) =>
      org.admin.patch(`/users/${id}`, { teamIds: memberOf.map((index) => teams[index].id) }),
    ),
  );
  const requestIds = teams.map(() => randomUUID());
  for (const [index, team] of teams.entries()) {
    await listStaff('manager', index)[0]?.request('PUT', `/requests/${requestIds[index]}`, {
      teamId: team.id,
      kind: 'checkin',
      message: 'All well?',
    });
  }
  await scenario.expectAlertsAmong(...staff.map((actor) => [actor, 'request']));
  return { orgId: org.id, actors: [...staff, org.admin], model, requestIds };
}

/** By user id, the time at which each person is due to be alerted if nobody intervenes. */
function getExpectedAlertTimes(model, emergency) {
  const subject = model.find(({ id }) => id === emergency.subject_id);
  const isTeamStaff = (person, role) =>
    person.role === role && person.staffOf.some((index) => subject.memberOf.includes(index));
  const isInGroup = {
    teamManagers: (person) => isTeamStaff(person, 'manager'),
    teamResponders: (person) =>
      isTeamStaff(person, 'responder') || person.id === emergency.causes[0].requesterId,
    allResponders: ({ role }) => role === 'responder',
    admins: ({ role }) => role === 'admin',
  };
  const times = new Map();
  let time = new Date(emergency.opened_at).getTime();
  for (const [group, minutes] of EXPECTED_LADDERS[emergency.kind]) {
    const added = model.filter(
      (person) => person !== subject && !times.has(person.id) && isInGroup[group](person),
    );
    for (const { id } of added) times.set(id, time);
    if (added.length > 0) time += minutes * MINUTE_MS;
  }
  return times;
}

function assertInvariants(model, emergency, now) {
  const { state, entries, causes, recipients, subject_id: subjectId } = emergency;
  const listAlertedIds = (kinds) =>
    emergency.alerts
      .filter(({ kind }) => kinds.includes(kind))
      .map((alert) => alert.recipient_id)
      .sort();
  const interventions = entries.filter(({ event }) => ['acknowledged', 'escalated'].includes(event));
  const alertedIds = uniq(listAlertedIds(LADDER_ALERT_KINDS));
  const alarmKeys = emergency.alerts
    .filter(({ kind }) => LADDER_ALERT_KINDS.includes(kind))
    .map((alert) => alert.recipient_id + alert.details.causeId);
  expect(alarmKeys, 'no alert is doubled').toEqual(uniq(alarmKeys));
  const handlers = [...recipients, ...interventions.flatMap(({ people }) => people)];
  expect(
    [...alertedIds, ...handlers.map(({ userId }) => userId)],
    'nobody handles their own case',
  ).not.toContain(subjectId);
  expect(listAlertedIds(['all_clear']), 'everyone else alerted gets one all-clear').toEqual(
    state === 'closed' ? without(alertedIds, emergency.closed_by.userId) : [],
  );
  expect(new Date(emergency.opened_at).getTime(), 'no emergency opens early').toBeLessThanOrEqual(now);
  if (state === 'closed') return;

  expect(new Date(emergency.deadline_at).getTime(), 'an open emergency has a next deadline').toBeGreaterThan(
    now,
  );
  if (interventions.length > 0 || causes.length > 1) return;
  const dueIds = [...getExpectedAlertTimes(model, emergency)]
    .filter(([, time]) => time <= now)
    .map(([id]) => id);
  expect(alertedIds, 'no alert is early or late').toEqual(dueIds.sort());
}

test('in any organization and history, every emergency keeps its invariants', async () => {
  const scenario = await startScenario();
  await scenario.startServer();
  const exercised = new Set();
  const property = fc.asyncProperty(
    fc.array(personArbitrary, { minLength: 2, maxLength: 6 }),
    fc.array(stepArbitrary, { minLength: 20, maxLength: 30 }),
    async (people, steps) => {
      const { orgId, actors, model, requestIds } = await createOrg(scenario, [...SUBJECTS, ...people]);
      const pathsByActor = new Map(
        actors.map((actor) => [actor, { sos: `/sos/${randomUUID()}`, timer: `/timers/${randomUUID()}` }]),
      );
      let emergencies = [];
      for (const { action, actorIndex, variant, queuedForMs, delayMs } of steps) {
        const actor = actors[actorIndex % (action in HANDLING_ACTIONS ? actors.length : SUBJECTS.length)];
        await ACTIONS[action]({
          actor,
          variant,
          latestPaths: pathsByActor.get(actor),
          requestId: requestIds[variant % 2],
          emergencyId: emergencies[variant % emergencies.length]?.id ?? randomUUID(),
          send: (method, path, body) =>
            actor
              .withServer(scenario.servers[actorIndex % 2])
              .request(method, path, body, formatQueuedHeader(queuedForMs)),
        });
        if (delayMs > 0) await scenario.advance(delayMs);
        emergencies = await scenario.querySql(
          `SELECT *, (SELECT coalesce(json_agg(alerts), '[]') FROM alerts WHERE emergency_id = emergencies.id) AS alerts,
             (SELECT json_agg(entries) FROM timeline_entries AS entries WHERE emergency_id = emergencies.id) AS entries
           FROM emergencies WHERE org_id = $1 ORDER BY opened_at, subject_name, kind`,
          [orgId],
        );
        for (const emergency of emergencies) {
          assertInvariants(model, emergency, scenario.clock.getTime());
          exercised.add(emergency.kind).add(emergency.state);
        }
      }
      await scenario.expectAlertsAmong(
        ...actors.slice(0, SUBJECTS.length).map((actor) => [actor, 'timer_ended']),
        ...actors
          .slice(SUBJECTS.length)
          .map((actor) => [actor, ...LADDER_ALERT_KINDS, 'all_clear', 'emergency_reminder']),
      );
      // Otherwise this organization would go on alerting during the next run.
      await scenario.querySql('DELETE FROM emergencies; DELETE FROM safety_timers');
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 6, endOnFailure: true });
  expect([...exercised].sort()).toEqual(['acknowledged', 'closed', 'help', 'open', 'sos', 'timer']);
}, 120_000);
