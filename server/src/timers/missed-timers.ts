import { getEmergencyProgress, type Emergency } from '@safety/core/emergencies/records';
import { applyTimerEvent } from '@safety/core/timers/machine';
import type { SafetyTimer } from '@safety/core/timers/records';
import { formatOpaqueArray, prepareStatement } from '../database/connection';
import { getSelectList } from '../database/record-store';
import { openEmergency } from '../emergencies/lifecycle';
import { readLastKnownStates } from '../emergencies/positions';
import { preloadTeamStaff } from '../emergencies/routing';
import type { Transaction } from '../engine/writes/transaction';
import { saveTimer } from './save-timer';

/** A timer that is stored as running although its grace period has ended. */
type ExpiredTimer = Pick<SafetyTimer, 'id' | 'userId' | 'task'> & { alertAt: string };

// OFFSET 0 keeps both joins as index look-ups. An emergency that the owner closed belongs to an earlier deadline.
const FROM_EXPIRED_TIMERS = `
  FROM unnest(${formatOpaqueArray('$2')}) AS requested(id)
    JOIN LATERAL (SELECT * FROM safety_timers WHERE org_id = $1 AND id = requested.id OFFSET 0) AS timers
      ON timers.state = 'running' AND timers.alert_at <= $3
    LEFT JOIN LATERAL (SELECT * FROM emergencies WHERE subject_id = timers.user_id OFFSET 0) AS emergencies
      ON (emergencies.org_id, kind, ref_id, opened_at) = ($1, 'timer', timers.id, timers.alert_at)
        AND closed_by ->> 'userId' IS DISTINCT FROM timers.user_id::text`;

const FIND_TIMERS_WITHOUT_EMERGENCY = prepareStatement<ExpiredTimer>(`
  SELECT timers.id, user_id AS "userId", timers.task, alert_at AS "alertAt"
  ${FROM_EXPIRED_TIMERS} WHERE emergencies.id IS NULL`);

const FIND_EMERGENCIES = prepareStatement<Emergency>(
  `SELECT ${getSelectList('emergency')} ${FROM_EXPIRED_TIMERS} WHERE emergencies.id IS NOT NULL`,
);

export function isExpired(tx: Transaction, timer: SafetyTimer): timer is SafetyTimer & ExpiredTimer {
  return timer.state === 'running' && timer.alertAt !== null && timer.alertAt <= tx.timestamp;
}

/** Returns the timer in the state that its emergency has reached. */
export function applyEmergency(timer: SafetyTimer, emergency: Emergency): SafetyTimer {
  const { openedAt, recipients, acknowledgement, closedAt } = emergency;
  let updated: SafetyTimer = {
    ...(applyTimerEvent(timer, { type: 'miss', at: openedAt }) ?? timer),
    progress: getEmergencyProgress(emergency),
    teamAlertedAt: recipients[0]?.alertedAt ?? null,
    acknowledgedBy: acknowledgement?.userId ?? null,
  };
  const escalatedAt = recipients.find(({ group }) => group !== 'teamManagers')?.alertedAt;
  if (escalatedAt) updated = applyTimerEvent(updated, { type: 'escalate', at: escalatedAt }) ?? updated;
  if (closedAt) updated = applyTimerEvent(updated, { type: 'cancel', at: closedAt }) ?? updated;
  return updated;
}

async function openEmergencies(tx: Transaction, timers: ExpiredTimer[]): Promise<Emergency[]> {
  if (timers.length === 0) return [];
  const subjectIds = timers.map(({ userId }) => userId);
  const [subjects, lastKnownStates] = await Promise.all([
    tx.getMany('user', subjectIds),
    readLastKnownStates(tx, subjectIds),
  ]);
  await preloadTeamStaff(tx, subjects);
  return tx.stageEach(timers, ({ id, userId, task, alertAt }) =>
    openEmergency(tx, {
      kind: 'timer',
      refId: id,
      subjectId: userId,
      openedAt: alertAt,
      task,
      position: null,
      ...lastKnownStates.get(userId),
    }),
  );
}

/** Finds the emergencies that `raiseTimerAlerts` has opened for these expired timers. */
function findEmergencies(tx: Transaction, timers: ExpiredTimer[]): Promise<Emergency[]> {
  return tx.findPrepared('emergency', FIND_EMERGENCIES, [timers.map(({ id }) => id), tx.timestamp]);
}

/** Opens the emergencies of those of `timerIds` that have expired, and leaves the timers unchanged. */
export async function raiseTimerAlerts(tx: Transaction, timerIds: string[]): Promise<void> {
  const timers = await tx.readSql((connection) =>
    connection.execute(FIND_TIMERS_WITHOUT_EMERGENCY, [tx.orgId, timerIds, tx.timestamp]),
  );
  await openEmergencies(tx, timers);
}

/** Links each timer to its emergency, which it opens unless `raiseTimerAlerts` has. */
export async function markMissed(tx: Transaction, timers: ExpiredTimer[]): Promise<void> {
  if (timers.length === 0) return;
  const existing = await findEmergencies(tx, timers);
  const alertedTimerIds = new Set(existing.map(({ refId }) => refId));
  const remainingTimers = timers.filter(({ id }) => !alertedTimerIds.has(id));
  await tx.stageEach([...existing, ...(await openEmergencies(tx, remainingTimers))], async (emergency) =>
    saveTimer(tx, applyEmergency(await tx.require('safetyTimer', emergency.refId), emergency)),
  );
}

/** Returns `timer` as missed if `raiseTimerAlerts` has handled it but `markMissed` has not yet. */
export async function reconcileTimer(tx: Transaction, timer: SafetyTimer): Promise<SafetyTimer> {
  const [emergency] = isExpired(tx, timer) ? await findEmergencies(tx, [timer]) : [];
  return emergency ? applyEmergency(timer, emergency) : timer;
}
