import { getReviewTime, type Acknowledgement } from '@safety/core/emergencies/acknowledgement';
import { listOpenCauses } from '@safety/core/emergencies/causes';
import { REMINDER_TIMEOUT_MS, REPEAT_INTERVAL_MS } from '@safety/core/emergencies/ladder';
import { isUnderDuress, listCurrentRecipients, type Emergency } from '@safety/core/emergencies/records';
import { toTimestamp } from '@safety/core/time';
import { compact, pick, uniqBy } from 'es-toolkit';
import { raiseAlert } from '../alerts/raise-alert';
import { enqueueMessages, type NewMessage } from '../channels/personal-channel';
import { handleDeadlines } from '../engine/writes/handlers';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { getAlarmDetails } from './alerts';
import { REPEAT_KIND } from './compose-messages';
import { describeEmergency } from './describe-emergency';
import { isFrozen, protectSubject } from './duress';
import { closeAfterLastCause } from './end-causes';
import { raiseDueSteps, resumeEscalation } from './escalation';
import { dropImpossibleHandover } from './handover';
import { addLastKnownState, readLastKnownStates } from './positions';
import { Routing } from './routing';
import { addTimelineEntry } from './timeline';

/** Takes the emergency from whoever may no longer handle it. If that is its holder, it passes on. */
async function withdrawRecipients(
  tx: Transaction,
  routing: Routing,
  emergency: Emergency,
): Promise<Emergency> {
  if (emergency.recipients.length === 0) return emergency;
  const eligibleIds = routing.listEligibleIds(emergency);
  const removed = listCurrentRecipients(emergency).filter(({ userId }) => !eligibleIds.has(userId));
  const lostHolder = compact([
    emergency.acknowledgement,
    ...listOpenCauses(emergency).map(({ acknowledgedBy }) => acknowledgedBy),
  ]).find(({ userId }) => !eligibleIds.has(userId) || routing.isUnderDuress(userId));
  const people = uniqBy(compact([...removed, lostHolder]), ({ userId }) => userId);
  if (people.length === 0) return emergency;

  const recipients = emergency.recipients.map((recipient) =>
    removed.includes(recipient) ? { ...recipient, removedAt: tx.timestamp } : recipient,
  );
  const withdrawn = addTimelineEntry(tx, { ...emergency, recipients }, { event: 'withdrawn', people });
  if (!lostHolder) return withdrawn;
  const mayBeCoerced =
    emergency.travellerIds.includes(lostHolder.userId) || (await isFrozen(tx, lostHolder.userId));
  if (!mayBeCoerced && (await tx.require('user', lostHolder.userId)).active)
    raiseAlert(tx, {
      recipientId: lostHolder.userId,
      kind: 'emergency_reassigned',
      refId: emergency.id,
      details: pick(getAlarmDetails(emergency), ['personName', 'drill']),
    });
  return resumeEscalation(tx, routing, addTimelineEntry(tx, withdrawn, { event: 'resumed' }));
}

function getAcknowledgementDeadline(acknowledgement: Acknowledgement): number {
  const { remindedAt } = acknowledgement;
  return remindedAt ? Date.parse(remindedAt) + REMINDER_TIMEOUT_MS : getReviewTime(acknowledgement);
}

/** Reminds the holder, and resumes the escalation if that goes unanswered. */
async function reviewAcknowledgement(
  tx: Transaction,
  routing: Routing,
  emergency: Emergency,
): Promise<Emergency> {
  const { id: emergencyId, refId, acknowledgement } = emergency;
  if (!acknowledgement || getAcknowledgementDeadline(acknowledgement) > tx.now) return emergency;
  if (acknowledgement.remindedAt)
    return resumeEscalation(tx, routing, addTimelineEntry(tx, emergency, { event: 'resumed' }));

  raiseAlert(tx, {
    recipientId: acknowledgement.userId,
    kind: 'emergency_reminder',
    refId,
    emergencyId,
    details: getAlarmDetails(emergency),
  });
  return {
    ...addTimelineEntry(tx, emergency, { event: 'reminded', people: [acknowledgement] }),
    acknowledgement: { ...acknowledgement, remindedAt: tx.timestamp },
  };
}

function listRepeatMessages(tx: ReadTransaction, routing: Routing, emergency: Emergency): NewMessage[] {
  if (emergency.acknowledgement || !emergency.repeatAt || emergency.repeatAt > tx.timestamp) return [];
  return routing.listAlertableRecipients(emergency).map(({ userId }) => ({
    channel: 'push',
    urgency: 'emergency',
    isRateLimited: true,
    kind: REPEAT_KIND,
    recipientId: userId,
    id: emergency.id,
  }));
}

function scheduleEmergency(tx: ReadTransaction, emergency: Emergency, nextStepTime: number): Emergency {
  const { acknowledgement, repeatAt } = emergency;
  if (acknowledgement)
    return {
      ...emergency,
      repeatAt: null,
      deadlineAt: toTimestamp(getAcknowledgementDeadline(acknowledgement)),
    };
  const repeatTime = repeatAt && repeatAt > tx.timestamp ? Date.parse(repeatAt) : tx.now + REPEAT_INTERVAL_MS;
  return {
    ...emergency,
    repeatAt: toTimestamp(repeatTime),
    deadlineAt: toTimestamp(Math.min(repeatTime, nextStepTime)),
  };
}

/**
 * Does everything that is due for an open emergency, and writes it with its next deadline. Calling it
 * early changes nothing. The caller enqueues the returned pushes, so that thousands are grouped.
 */
export async function advanceEmergency(
  tx: Transaction,
  routing: Routing,
  current: Emergency,
): Promise<NewMessage[]> {
  if (listOpenCauses(current).length === 0) {
    await closeAfterLastCause(tx, current);
    return [];
  }

  const described = describeEmergency(current, routing);
  const staffed = dropImpossibleHandover(tx, routing, await withdrawRecipients(tx, routing, described));
  const reviewed = await reviewAcknowledgement(tx, routing, staffed);
  const { emergency, nextStepTime } = raiseDueSteps(tx, routing, reviewed);
  tx.update('emergency', scheduleEmergency(tx, emergency, nextStepTime));
  if (isUnderDuress(emergency)) await protectSubject(tx, routing, emergency);
  return listRepeatMessages(tx, routing, reviewed);
}

export const emergencyDeadlines = handleDeadlines('emergency', {
  // A repeat is one write however many recipients it has, and the next record may alert every responder.
  maxRecordsPerJob: 50,
  async run(tx, emergencies) {
    const subjectIds = emergencies.map(({ subjectId }) => subjectId);
    const [routing, lastKnownStates] = await Promise.all([
      Routing.load(
        tx,
        emergencies,
        emergencies.flatMap(({ causes }) => causes),
      ),
      // A position that was stored at the moment of opening has reached only presence.
      readLastKnownStates(tx, subjectIds),
    ]);
    const repeats = await tx.stageEach(emergencies, ({ id, subjectId }) =>
      tx
        .require('emergency', id)
        .then((emergency) =>
          advanceEmergency(tx, routing, addLastKnownState(tx, emergency, lastKnownStates.get(subjectId))),
        ),
    );
    await enqueueMessages(tx, repeats.flat());
  },
});
