import type { AlertDetails } from '@safety/core/alert-kinds';
import type { Alert } from '@safety/core/alerts/records';
import type { emergencyAlertKinds } from '@safety/core/emergencies/alert-kinds';
import {
  getLadderAlertKind,
  REMINDER_TIMEOUT_MS,
  REPEAT_INTERVAL_MS,
  type LadderStep,
} from '@safety/core/emergencies/ladder';
import type { Emergency, Person, Recipient } from '@safety/core/emergencies/records';
import { toTimestamp } from '@safety/core/time';
import { raiseAlert } from '../alerts/raise-alert';
import { enqueueMessages } from '../channels/personal-channel';
import { handleDeadlines } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { REPEAT_KIND } from './compose-messages';
import { planEscalation, preloadRouting } from './routing';
import { addTimelineEntry } from './timeline';

export function raiseEmergencyAlert(
  tx: Transaction,
  emergency: Emergency,
  recipientId: string,
  kind: keyof typeof emergencyAlertKinds,
  extraDetails: Partial<AlertDetails<'all_clear'>> = {},
): Alert {
  const { id, refId, subjectName, task, drill } = emergency;
  const details = {
    personName: subjectName,
    drill,
    ...(task === null ? {} : { subject: task }),
    ...extraDetails,
  };
  return raiseAlert(tx, { recipientId, kind, refId, emergencyId: id, details });
}

const listAlerted = (emergency: Emergency): Recipient[] =>
  emergency.recipients.filter(({ alertId }) => alertId);

const getUserIds = (people: Person[]): Set<string> => new Set(people.map(({ userId }) => userId));

/** The steps of the ladder, reduced to the people who have no alert yet. */
async function planRemainingSteps(tx: Transaction, emergency: Emergency): Promise<LadderStep[]> {
  const steps = await planEscalation(tx, emergency);
  if (emergency.recipients.length === 0) return steps;
  const alertedIds = getUserIds(listAlerted(emergency));
  return steps
    .map((step) => ({ ...step, users: step.users.filter(({ id }) => !alertedIds.has(id)) }))
    .filter(({ users }) => users.length > 0);
}

/** Alerts those of `people` who have no alert for this emergency yet. */
export function alertRecipients(
  tx: Transaction,
  emergency: Emergency,
  people: Pick<Recipient, 'userId' | 'name' | 'group'>[],
): Emergency {
  const alertedIds = getUserIds(listAlerted(emergency));
  const added = people
    .filter(({ userId }) => !alertedIds.has(userId))
    .map(({ userId, name, group }): Recipient => {
      const alert = raiseEmergencyAlert(tx, emergency, userId, getLadderAlertKind(emergency.kind, group));
      return { userId, name, group, alertId: alert.id, alertedAt: tx.timestamp, reachedAt: null };
    });
  if (added.length === 0) return emergency;
  const addedIds = getUserIds(added);
  const recipients = [...emergency.recipients.filter(({ userId }) => !addedIds.has(userId)), ...added];
  return addTimelineEntry(tx, { ...emergency, recipients }, { event: 'alerted', people: added });
}

function alertStep(tx: Transaction, emergency: Emergency, { group, users }: LadderStep): Emergency {
  const people = users.map(({ id, displayName }) => ({ userId: id, name: displayName, group }));
  return alertRecipients(tx, emergency, people);
}

/** Repeats the alerts raised so far, raises every step that is due, and sets the next deadline. */
export async function advanceLadder(tx: Transaction, emergency: Emergency): Promise<Emergency> {
  await enqueueMessages(
    tx,
    listAlerted(emergency).map(({ userId }) => ({
      channel: 'push',
      urgency: 'emergency',
      kind: REPEAT_KIND,
      recipientId: userId,
      id: emergency.id,
    })),
  );
  let advanced = emergency;
  let deadlineTime = tx.now + REPEAT_INTERVAL_MS;
  for (const step of await planRemainingSteps(tx, emergency)) {
    const stepTime = Date.parse(emergency.ladderStartedAt) + step.offsetMs;
    if (stepTime <= tx.now) advanced = alertStep(tx, advanced, step);
    else deadlineTime = Math.min(deadlineTime, stepTime);
  }
  return tx.update('emergency', { ...advanced, deadlineAt: toTimestamp(deadlineTime) });
}

/** Drops any acknowledgement and alerts the next step at once. */
export async function resumeLadder(tx: Transaction, emergency: Emergency): Promise<Emergency> {
  const steps = await planRemainingSteps(tx, emergency);
  const alertedGroups = new Set(listAlerted(emergency).map(({ group }) => group));
  // A newcomer to a group that was already alerted must not stand in for the next step.
  const nextStep = steps.find(({ group }) => !alertedGroups.has(group)) ?? steps.at(-1);
  const ladderStartedAt = nextStep ? toTimestamp(tx.now - nextStep.offsetMs) : emergency.ladderStartedAt;
  return advanceLadder(tx, { ...emergency, state: 'open', acknowledgement: null, ladderStartedAt });
}

async function handleDeadline(tx: Transaction, emergency: Emergency): Promise<Emergency> {
  const { acknowledgement } = emergency;
  if (!acknowledgement) return advanceLadder(tx, emergency);
  if (acknowledgement.remindedAt)
    return resumeLadder(tx, addTimelineEntry(tx, emergency, { event: 'resumed' }));
  raiseEmergencyAlert(tx, emergency, acknowledgement.userId, 'emergency_reminder');
  return tx.update('emergency', {
    ...addTimelineEntry(tx, emergency, { event: 'reminded', people: [acknowledgement] }),
    acknowledgement: { ...acknowledgement, remindedAt: tx.timestamp },
    deadlineAt: toTimestamp(tx.now + REMINDER_TIMEOUT_MS),
  });
}

export const emergencyDeadlines = handleDeadlines('emergency', {
  async run(tx, emergencies) {
    await Promise.all([
      preloadRouting(
        tx,
        emergencies.map(({ subjectId }) => subjectId),
      ),
    ]);
    await tx.stageEach(emergencies, (emergency) => handleDeadline(tx, emergency));
  },
});
