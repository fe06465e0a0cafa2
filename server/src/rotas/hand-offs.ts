import { dutyAlertKinds } from '@safety/core/rotas/alert-kinds';
import { listScheduleMemberIds, type Schedule } from '@safety/core/rotas/records';
import { DAY_MS, toTimestamp } from '@safety/core/time';
import { compact, isEqual, pick } from 'es-toolkit';
import { sql } from 'kysely';
import { raiseAlert } from '../alerts/raise-alert';
import { handleDeadlines, observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { loadEligibleIds } from './on-duty';
import { planOutlook } from './outlook';

/** Shifts beyond the outlook's horizon come into view with each renewal. */
const RENEWAL_INTERVAL_MS = DAY_MS;
const OVERRIDE_RETENTION_MS = 35 * DAY_MS;
const DUTY_FIELDS = ['active', 'role', 'displayName'] as const;

const toEndTimestamp = (time: number): string | null => (Number.isFinite(time) ? toTimestamp(time) : null);

/** Writes `schedule` with who is on duty now, the next shifts and the next hand-off. */
export async function saveSchedule(tx: Transaction, schedule: Schedule): Promise<void> {
  const { current, next } = planOutlook(schedule, tx.now, await loadEligibleIds(tx, [schedule]));
  const onDuty = current && {
    userId: current.userId,
    name: (await tx.require('user', current.userId)).displayName,
    endsAt: toEndTimestamp(current.end),
  };
  const handOffTimes = [current?.end ?? Infinity, ...next.map(({ start }) => start)];
  tx.upsert('schedule', {
    ...schedule,
    overrides: schedule.overrides.filter(({ endsAt }) => Date.parse(endsAt) > tx.now - OVERRIDE_RETENTION_MS),
    onDuty: onDuty ?? null,
    nextShifts: next.map(({ userId, start, end }) => ({
      userId,
      startsAt: toTimestamp(start),
      endsAt: toEndTimestamp(end),
    })),
    deadlineAt: toTimestamp(Math.min(tx.now + RENEWAL_INTERVAL_MS, ...handOffTimes)),
  });
}

export const handOffDeadlines = handleDeadlines('schedule', {
  async run(tx, schedules) {
    for (const schedule of schedules) await saveSchedule(tx, schedule);
  },
});

export const followMemberAccounts = observeRecords('user', async (tx, changes) => {
  const changedIds = changes
    .filter(
      ({ previous, current }) =>
        previous && current && !isEqual(pick(previous, DUTY_FIELDS), pick(current, DUTY_FIELDS)),
    )
    .map(({ id }) => id);
  if (changedIds.length === 0) return;
  for (const schedule of await tx.find('schedule')) {
    if (listScheduleMemberIds(schedule).some((id) => changedIds.includes(id)))
      await saveSchedule(tx, schedule);
  }
});

/** "Your shift has started" must not stay unread once that shift is over. */
async function acknowledgeDutyAlerts(
  tx: Transaction,
  scheduleId: string,
  recipientIds: string[],
): Promise<void> {
  const alerts = await tx.find('alert', (query) =>
    query
      .where('refId', '=', scheduleId)
      .where('ackAt', 'is', null)
      .where(
        sql<boolean>`kind = ANY(${Object.keys(dutyAlertKinds)}) AND recipient_id = ANY(${recipientIds})`,
      ),
  );
  for (const alert of alerts) tx.update('alert', { ...alert, ackAt: tx.timestamp });
}

/** Tells both people whenever duty changes hands, whether by the clock, an override or an edit. */
export const announceHandOffs = observeRecords('schedule', async (tx, changes) => {
  for (const { id: refId, previous, current } of changes) {
    const outgoingId = previous?.onDuty?.userId;
    const incomingId = current?.onDuty?.userId;
    const rotaName = (current ?? previous)?.name;
    if (outgoingId === incomingId || !rotaName) continue;

    const recipientIds = compact([outgoingId, incomingId]);
    await acknowledgeDutyAlerts(tx, refId, recipientIds);
    for (const { id: recipientId, active, email } of await tx.getMany('user', recipientIds)) {
      const details = { rotaName, isTexted: email === null };
      const isRelieved = incomingId !== undefined;
      if (recipientId === incomingId) raiseAlert(tx, { recipientId, kind: 'duty_started', refId, details });
      else if (active)
        raiseAlert(tx, { recipientId, kind: 'duty_ended', refId, details: { isRelieved, ...details } });
    }
  }
});
