import { randomUUID } from 'node:crypto';
import { POLICY_KINDS } from '@safety/core/accounts/records';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { saveRota } from '../../rotas/support';

const ROTA_ID = randomUUID();
const POLICY_ID = randomUUID();

const isAdmin = (person, { admin }) => person === admin;
const listStaff = ({ responder, deputy, manager }, stored) =>
  [responder, deputy, manager].filter(({ id }) => stored.users[id].role !== 'worker');

/** The first hand-off is 10 minutes ahead, so that a history can reach it. */
function saveRotation(world, members) {
  const startsAtLocal = toTimestamp(world.scenario.clock.getTime() - 50 * MINUTE_MS).slice(0, 16);
  return saveRota(world.admin, members, { id: ROTA_ID, shiftUnit: 'hour', startsAtLocal });
}

function savePolicy({ admin }, steps) {
  return admin.put(`/escalation-policies/${POLICY_ID}`, { name: 'Duty first', steps });
}

const ROTA_STEP = { scheduleIds: [ROTA_ID], timeoutMinutes: 3 };

async function* checkStep({ world, before, after }) {
  const [{ on_duty: onDuty }] = await world.scenario.querySql('SELECT on_duty FROM schedules');
  after.onDutyId = onDuty?.userId ?? null;
  if (onDuty && after.users[onDuty.userId].role === 'worker') yield '1 Cover: a worker is on duty';
  if (before.onDutyId === undefined || before.onDutyId === after.onDutyId) return;

  for (const [userId, kind] of [
    [before.onDutyId, 'duty_ended'],
    [after.onDutyId, 'duty_started'],
  ]) {
    if (userId && !after.alerts.some((alert) => alert.recipient_id === userId && alert.kind === kind))
      yield `1 Cover: ${after.users[userId].display_name} got no ${kind} alert`;
  }
}

export const FEATURE = {
  async setUp(world) {
    await saveRotation(world, [world.deputy, world.responder]);
    await savePolicy(world, [ROTA_STEP]);
  },
  checkStep,
  actions: {
    changeRota: {
      weight: 1,
      isPossible: isAdmin,
      run({ world, random, stored }) {
        const staff = listStaff(world, stored);
        return saveRotation(world, [random.pick(staff), random.pick(staff)]);
      },
    },
    addOverride: {
      weight: 1,
      isPossible: isAdmin,
      run({ world, random, stored }) {
        const now = world.scenario.clock.getTime();
        return world.admin.put(`/schedules/${ROTA_ID}/overrides/${randomUUID()}`, {
          userId: random.pick(listStaff(world, stored)).id,
          startsAt: toTimestamp(now),
          endsAt: toTimestamp(now + random.pick([1, 10]) * MINUTE_MS),
        });
      },
    },
    changePolicy: {
      weight: 1,
      isPossible: isAdmin,
      async run({ world, random, stored }) {
        const namedStep = { userIds: [random.pick(listStaff(world, stored)).id], timeoutMinutes: 2 };
        await savePolicy(world, random.pick([[ROTA_STEP], [ROTA_STEP, namedStep], [namedStep]]));
        const policyIds = POLICY_KINDS.map((kind) => [kind, random.pick([POLICY_ID, POLICY_ID, null])]);
        await world.admin.patch(`/teams/${world.team.id}`, { policyIds: Object.fromEntries(policyIds) });
      },
    },
    toggleOversight: {
      weight: 1,
      isPossible: isAdmin,
      run: ({ person, stored }) =>
        person.patch(`/users/${person.id}`, {
          oversees: stored.users[person.id].oversees === 'all' ? [] : 'all',
        }),
    },
  },
};
