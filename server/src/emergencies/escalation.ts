import type { Alert, AlertKind } from '@safety/core/alerts/records';
import {
  getLadderAlertKind,
  REMINDER_TIMEOUT_MS,
  REPEAT_INTERVAL_MS,
  type LadderStep,
} from '@safety/core/emergencies/ladder';
import type { Emergency, Recipient } from '@safety/core/emergencies/records';
import { toTimestamp } from '@safety/core/time';
import { compact } from 'es-toolkit';
import { raiseAlert } from '../alerts/raise-alert';
import { handleDeadlines } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { planEscalation, preloadRouting } from './routing';
import { addTimelineEntry } from './timeline';

export function raiseEmergencyAlert(
  tx: Transaction,
  emergency: Emergency,
  recipientId: string,
  kind: AlertKind,
): Alert {
  const { id, refId, subjectName, task, drill } = emergency;
  const details = { personName: subjectName, drill, ...(task === null ? {} : { subject: task }) };
  return raiseAlert(tx, { recipientId, kind, refId, emergencyId: id, details });
}

const listAlertIds = (emergency: Emergency): string[] =>
  compact(emergency.recipients.map(({ alertId }) => alertId));

/** The steps of the ladder, reduced to the people who have no alert yet. */
async function planRemainingSteps(tx: Transaction, emergency: Emergency): Promise<LadderStep[]> {
  const alertedIds = new Set(
    emergency.recipients.filter(({ alertId }) => alertId).map(({ userId }) => userId),
  );
  const steps = await planEscalation(tx, emergency);
  return steps
    .map((step) => ({ ...step, users: step.users.filter(({ id }) => !alertedIds.has(id)) }))
    .filter(({ users }) => users.length > 0);
}

function alertStep(tx: Transaction, emergency: Emergency, { group, users }: LadderStep): Emergency {
  const added = users.map((user): Recipient => {
    const alert = raiseEmergencyAlert(tx, emergency, user.id, getLadderAlertKind(emergency.kind, group));
    return { userId: user.id, name: user.displayName, group, alertId: alert.id, alertedAt: tx.timestamp };
  });
  const others = emergency.recipients.filter(({ userId }) => !users.some(({ id }) => id === userId));
  return addTimelineEntry(tx, { ...emergency, recipients: [...others, ...added] }, 'alerted', added);
}

/** Repeats the alerts raised so far, raises every step that is due, and sets the next deadline. */
export async function advanceLadder(tx: Transaction, emergency: Emergency): Promise<Emergency> {
  for (const alert of await tx.getMany('alert', listAlertIds(emergency))) {
    tx.save('alert', { ...alert, notifiedAt: tx.timestamp, ackAt: null });
  }
  let advanced = emergency;
  let deadlineTime = tx.now + REPEAT_INTERVAL_MS;
  for (const step of await planRemainingSteps(tx, emergency)) {
    const stepTime = Date.parse(emergency.ladderStartedAt) + step.offsetMs;
    if (stepTime <= tx.now) advanced = alertStep(tx, advanced, step);
    else deadlineTime = Math.min(deadlineTime, stepTime);
  }
  return tx.save('emergency', { ...advanced, deadlineAt: toTimestamp(deadlineTime) });
}

/** Drops any acknowledgement and alerts the next step at once. */
export async function resumeLadder(tx: Transaction, emergency: Emergency): Promise<Emergency> {
  const [nextStep] = await planRemainingSteps(tx, emergency);
  const ladderStartedAt = nextStep ? toTimestamp(tx.now - nextStep.offsetMs) : emergency.ladderStartedAt;
  return advanceLadder(tx, { ...emergency, state: 'open', acknowledgement: null, ladderStartedAt });
}

async function handleDeadline(tx: Transaction, emergency: Emergency): Promise<Emergency> {
  const { acknowledgement } = emergency;
  if (!acknowledgement) return advanceLadder(tx, emergency);
  if (acknowledgement.remindedAt) return resumeLadder(tx, addTimelineEntry(tx, emergency, 'resumed', []));
  raiseEmergencyAlert(tx, emergency, acknowledgement.userId, 'emergency_reminder');
  return tx.save('emergency', {
    ...addTimelineEntry(tx, emergency, 'reminded', [acknowledgement]),
    acknowledgement: { ...acknowledgement, remindedAt: tx.timestamp },
    deadlineAt: toTimestamp(tx.now + REMINDER_TIMEOUT_MS),
  });
}

export const emergencyDeadlines = handleDeadlines('emergency', async (tx, emergencies) => {
  await Promise.all([
    preloadRouting(
      tx,
      emergencies.map(({ subjectId }) => subjectId),
    ),
    tx.getMany('alert', emergencies.flatMap(listAlertIds)),
  ]);
  for (const emergency of emergencies) await handleDeadline(tx, emergency);
});
