import { listOpenCauses, type Cause } from '@safety/core/emergencies/causes';
import type { LadderStep } from '@safety/core/emergencies/ladder';
import { listCurrentRecipients, type Emergency, type Recipient } from '@safety/core/emergencies/records';
import { toTimestamp } from '@safety/core/time';
import { differenceBy, union } from 'es-toolkit';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { findEmergencyAlerts, raiseAlarm } from './alerts';
import type { Routing } from './routing';
import { addTimelineEntry } from './timeline';

export function updateOpenCauses(
  emergency: Emergency,
  getChanges: (cause: Cause) => Partial<Cause> | false,
): Emergency {
  return {
    ...emergency,
    causes: emergency.causes.map((cause) => (cause.endedAt ? cause : { ...cause, ...getChanges(cause) })),
  };
}

function listUnalertedMembers(emergency: Emergency, { members }: LadderStep): LadderStep['members'] {
  const alertedIds = new Set(
    listCurrentRecipients(emergency)
      .filter(({ stepIndex }) => stepIndex !== null)
      .map(({ userId }) => userId),
  );
  return members.filter(({ user }) => !alertedIds.has(user.id));
}

export function addRecipients(emergency: Emergency, added: Recipient[]): Emergency {
  return {
    ...emergency,
    recipients: [...differenceBy(emergency.recipients, added, ({ userId }) => userId), ...added],
  };
}

/** Someone whom another cause has already alerted counts toward this one, but gets no second alert. */
function raiseStep(tx: Transaction, emergency: Emergency, cause: Cause, step: LadderStep): Emergency {
  const added = listUnalertedMembers(emergency, step).map(({ user, group, assignment }) => ({
    userId: user.id,
    name: user.displayName,
    group,
    ...(assignment && { assignment }),
    stepIndex: step.index,
    alertedAt: tx.timestamp,
    removedAt: null,
  }));
  for (const recipient of added) raiseAlarm(tx, emergency, cause, recipient);
  const updated = updateOpenCauses(
    emergency,
    ({ id, stepIndex, alertedUserIds }) =>
      id === cause.id && {
        stepIndex: Math.max(stepIndex, step.index),
        alertedUserIds: union(
          alertedUserIds,
          step.members.map(({ user }) => user.id),
        ),
      },
  );
  return added.length > 0
    ? addTimelineEntry(tx, addRecipients(updated, added), { event: 'alerted', people: added })
    : updated;
}

/** Raises every step that is due, unless the emergency is acknowledged, and finds the time of the next. */
export function raiseDueSteps(
  tx: Transaction,
  routing: Routing,
  emergency: Emergency,
): { emergency: Emergency; nextStepTime: number } {
  const plan = listOpenCauses(emergency).flatMap((cause) =>
    routing.planSteps(emergency, cause).map((step) => ({ cause, step })),
  );
  let raised = emergency;
  let nextStepTime = Infinity;
  for (const { cause, step } of plan) {
    if (emergency.acknowledgement || cause.acknowledgedBy) continue;
    const stepTime = Date.parse(cause.ladderStartedAt) + step.offsetMs;
    if (stepTime <= tx.now || step.index <= cause.stepIndex) raised = raiseStep(tx, raised, cause, step);
    else nextStepTime = Math.min(nextStepTime, stepTime);
  }
  return {
    emergency: {
      ...raised,
      canEscalate: plan.some(({ step }) => listUnalertedMembers(raised, step).length > 0),
    },
    nextStepTime,
  };
}

/** Drops the acknowledgement, and moves each ladder so that the step which `findStep` picks is due now. */
export function restartLadders(
  tx: ReadTransaction,
  routing: Routing,
  emergency: Emergency,
  findStep: (steps: LadderStep[], cause: Cause) => LadderStep | undefined,
): Emergency {
  return updateOpenCauses({ ...emergency, state: 'open', acknowledgement: null }, (cause) => {
    const step = findStep(routing.planSteps(emergency, cause), cause);
    return {
      acknowledgedBy: null,
      ...(cause.acknowledgedBy && { hasLostAcknowledgement: true }),
      ladderStartedAt: step ? toTimestamp(tx.now - step.offsetMs) : cause.ladderStartedAt,
    };
  });
}

/** Drops any acknowledgement, makes the next step due, and sounds again for everyone alerted so far. */
export async function resumeEscalation(
  tx: Transaction,
  routing: Routing,
  emergency: Emergency,
): Promise<Emergency> {
  for (const alert of await findEmergencyAlerts(tx, emergency)) {
    if (!routing.isUnderDuress(alert.recipientId)) tx.update('alert', { ...alert, ackAt: null });
  }
  // A newcomer to a step that was already alerted must not stand in for the next step.
  const resumed = restartLadders(tx, routing, emergency, (steps, { stepIndex }) =>
    steps.find((step) => step.index > stepIndex && listUnalertedMembers(emergency, step).length > 0),
  );
  return { ...resumed, repeatAt: tx.timestamp };
}
