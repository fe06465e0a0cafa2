import { listOpenCauses } from '@safety/core/emergencies/causes';
import { Problem } from '@safety/core/problem';
import { applyTimerUpdate, type TimerInput, type TimerUpdate } from '@safety/core/timers/commands';
import { createTimer } from '@safety/core/timers/machine';
import { formatTimerTask, type SafetyTimer } from '@safety/core/timers/records';
import { timerRefusals } from '@safety/core/timers/refusals';
import { MAX_EXTENSIONS } from '@safety/core/timers/schedule';
import type { Viewer } from '@safety/core/viewer';
import { endCause } from '../emergencies/handling';
import { findOpenEmergencies } from '../emergencies/open-emergencies';
import { recordPinEntry, requirePin, type PinEntry } from '../emergencies/pins/verification';
import { toPerson } from '../emergencies/timeline';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { saveTimer } from './save-timer';

interface TimerCall<Body> {
  viewer: Viewer;
  params: { id: string };
  body: Body;
  issuedAt: string;
  /** It came in an unsigned text, whose sender can be forged. */
  isTexted?: boolean;
}

export async function findOpenTimer(tx: ReadTransaction, userId: string): Promise<SafetyTimer | undefined> {
  const [timer] = await tx.find('safetyTimer', (query) =>
    query.where('userId', '=', userId).where('endedAt', 'is', null),
  );
  return timer;
}

export async function startTimer(
  tx: Transaction,
  { viewer, params, body, issuedAt, isTexted = false }: TimerCall<TimerInput>,
): Promise<void> {
  const existing = await tx.get('safetyTimer', params.id);
  if (existing?.userId === viewer.userId) return;
  if (existing) throw new Problem('forbidden', 'This timer belongs to someone else.');
  if (await findOpenTimer(tx, viewer.userId)) throw new Problem('conflict', timerRefusals.alreadyRunning);
  saveTimer(tx, {
    ...createTimer(params.id, await tx.require('user', viewer.userId), body, issuedAt),
    isTexted,
  });
}

export async function updateTimer(
  tx: Transaction,
  {
    viewer,
    params,
    body,
    prepared: pinEntry,
    issuedAt: at,
    isTexted = false,
  }: TimerCall<TimerUpdate> & { prepared: PinEntry },
): Promise<void> {
  // The duress PIN raises its alarm even if the write is about to be refused.
  if ((await tx.get('safetyTimer', params.id))?.userId !== viewer.userId)
    await recordPinEntry(tx, viewer, pinEntry, { at });
  const timer = await tx.requireVisible(viewer, 'safetyTimer', params.id);
  if (timer.userId !== viewer.userId) throw new Problem('forbidden', 'This timer belongs to someone else.');
  const occasion = { at, refId: timer.id, task: formatTimerTask(timer) };
  // Like a start, a shortening can only bring an alarm forward, so it takes no PIN and ends no alarm.
  if (body.action === 'shorten') await recordPinEntry(tx, viewer, pinEntry, occasion);
  else if (!(await isExtensionFromBeforePins(tx, timer, body, at)))
    await requirePin(tx, viewer, pinEntry, occasion);

  const updated = applyTimerUpdate(timer, body, at, tx.timestamp);
  // A write that was queued while staff ended the timer is no fault of its author, whom an alert has told.
  if (!updated && timer.progress?.closedByName && (body.intervalNumber !== undefined || at < tx.timestamp))
    return;
  if (!updated) throw createUpdateConflict(timer);
  if (body.action === 'shorten') {
    saveTimer(tx, { ...updated, isTexted: timer.isTexted || isTexted });
    return;
  }

  const hasAlarm = timer.progress?.isOpen === true || timer.hasUnconfirmedAlarm;
  const endsAlarm = hasAlarm && !isTexted && (updated.state === 'running' || updated.endedAt !== null);
  saveTimer(tx, {
    ...updated,
    isTexted: timer.isTexted || isTexted,
    hasUnconfirmedAlarm: isTexted ? hasAlarm : timer.hasUnconfirmedAlarm && !endsAlarm,
  });
  if (endsAlarm) await endTimerCauses(tx, viewer, timer.id, at);
}

/** There are several if the owner missed again after an unconfirmed check-in. */
async function endTimerCauses(tx: Transaction, viewer: Viewer, timerId: string, at: string): Promise<void> {
  for (const emergency of await findOpenEmergencies(tx, [viewer.userId])) {
    for (const cause of listOpenCauses(emergency).filter(
      ({ kind, refId }) => kind === 'timer' && refId === timerId,
    ))
      await endCause(tx, await tx.require('emergency', emergency.id), cause.id, {
        by: toPerson(viewer),
        at,
        outcome: 'safe',
      });
  }
}

/** An extension that was queued before a PIN was required cannot carry one. */
async function isExtensionFromBeforePins(
  tx: ReadTransaction,
  timer: SafetyTimer,
  update: TimerUpdate,
  at: string,
): Promise<boolean> {
  if (update.action !== 'extend' || update.pin || update.sealedPin) return false;
  const requiredSince = (await tx.get('pinSet', timer.userId))?.secret?.requiredSince ?? '';
  // The caller chooses `at`, but not when the interval began.
  return at < requiredSince && (timer.lastCheckInAt ?? timer.startedAt) < requiredSince;
}

function createUpdateConflict({ endedAt }: SafetyTimer): Problem {
  return new Problem(
    'conflict',
    endedAt ? 'This timer has ended.' : `A timer can be extended ${MAX_EXTENSIONS} times at most.`,
  );
}
