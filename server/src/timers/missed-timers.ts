import { hasCauseEnded, type Cause } from '@safety/core/emergencies/causes';
import type { Emergency } from '@safety/core/emergencies/records';
import { getCauseProgress } from '@safety/core/emergencies/sources';
import { toTimestamp } from '@safety/core/time';
import { applyTimerEvent, type TimerEvent } from '@safety/core/timers/machine';
import { formatTimerTask, type SafetyTimer } from '@safety/core/timers/records';
import { getTimerSchedule } from '@safety/core/timers/schedule';
import { compact } from 'es-toolkit';
import { raiseAlert } from '../alerts/raise-alert';
import { followCauses } from '../emergencies/follow-causes';
import { openCauses } from '../emergencies/open-causes';
import { observeRecords } from '../engine/writes/handlers';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { findOpenTimer } from './commands';
import { saveTimer, scheduleTimer } from './save-timer';

export function isExpired(tx: ReadTransaction, timer: SafetyTimer): boolean {
  return getTimerSchedule(timer).missedTime <= tx.now;
}

/** Opens a cause for each timer. `missedTimerObservers` then mark the timers as missed, in the same transaction. */
export async function raiseMissedTimers(tx: Transaction, timers: SafetyTimer[]): Promise<void> {
  await openCauses(
    tx,
    timers.map((timer) => ({
      kind: 'timer',
      refId: timer.id,
      subjectId: timer.userId,
      task: formatTimerTask(timer),
      openedAt: toTimestamp(getTimerSchedule(timer).missedTime),
    })),
  );
}

function listTimerEvents(
  timer: SafetyTimer,
  { openedAt, endedAt, stepIndex }: Cause,
  { endsTimer }: Emergency,
  now: string,
): TimerEvent[] {
  // The owner's own check-in has already changed the timer, so an open one was closed by staff.
  if (endedAt)
    return (endsTimer ?? !timer.repeats) ? [{ type: 'cancel', at: endedAt }] : [{ type: 'resume', at: now }];
  return compact<TimerEvent | false>([
    timer.state === 'running' && { type: 'miss', at: openedAt },
    stepIndex > 0 && { type: 'escalate', at: now },
  ]);
}

function applyCause(timer: SafetyTimer, cause: Cause, emergency: Emergency, now: string): SafetyTimer {
  let updated: SafetyTimer = {
    ...timer,
    teamAlertedAt: timer.teamAlertedAt ?? (cause.alertedUserIds.length > 0 ? now : null),
    acknowledgedBy: cause.acknowledgedBy?.userId ?? null,
  };
  for (const event of listTimerEvents(timer, cause, emergency, now))
    updated = applyTimerEvent(updated, event) ?? updated;
  return scheduleTimer(updated, Date.parse(now));
}

/** After an unconfirmed check-in the timer no longer follows its cause, but the closer may still end it. */
const followUnconfirmedAlarms = observeRecords('emergency', async (tx, changes) => {
  for (const { previous, current: emergency } of changes) {
    if (!previous || !emergency) continue;
    const endedCauses = emergency.causes.filter(
      ({ id, kind, endedAt }) => kind === 'timer' && endedAt && !hasCauseEnded(previous, id),
    );
    for (const cause of endedCauses) {
      const timer = await tx.get('safetyTimer', cause.refId);
      if (!timer?.hasUnconfirmedAlarm) continue;
      const cancelled =
        emergency.endsTimer &&
        applyTimerEvent(
          { ...timer, progress: getCauseProgress(emergency, cause) },
          { type: 'cancel', at: tx.timestamp },
        );
      saveTimer(tx, { ...timer, ...cancelled, hasUnconfirmedAlarm: false });
    }
  }
});

/** Nobody stops being watched without being told. */
function alertOwner(tx: Transaction, { id, userId }: SafetyTimer, closedByName: string): void {
  raiseAlert(tx, { recipientId: userId, kind: 'timer_ended', refId: id, details: { closedByName } });
}

const alertOwnersOfEndedTimers = observeRecords('safetyTimer', (tx, changes) => {
  for (const { previous, current: timer } of changes) {
    const closedByName = timer?.progress?.closedByName;
    if (closedByName && timer.endedAt && !previous?.endedAt) alertOwner(tx, timer, closedByName);
  }
});

/** A running timer would otherwise raise an alarm for someone who has died. */
const endTimersAfterDeath = observeRecords('emergency', async (tx, changes) => {
  for (const { previous, current } of changes) {
    if (current?.outcome !== 'died' || previous?.outcome === 'died' || current.drill) continue;
    const timer = await findOpenTimer(tx, current.subjectId);
    if (timer?.state !== 'running') continue;
    saveTimer(tx, applyTimerEvent(timer, { type: 'cancel', at: tx.timestamp }) ?? timer);
    // The outcome may be a mistake.
    alertOwner(tx, timer, current.closedBy?.name ?? '');
  }
});

export const missedTimerObservers = [
  ...followCauses({ kind: 'timer', type: 'safetyTimer', applyCause }),
  followUnconfirmedAlarms,
  alertOwnersOfEndedTimers,
  endTimersAfterDeath,
];
