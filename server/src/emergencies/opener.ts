import { listOpenCauses, type Cause, type Person } from '@safety/core/emergencies/causes';
import { emergencySchema, type Emergency } from '@safety/core/emergencies/records';
import { invariant, pick } from 'es-toolkit';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { saveFrozenCopy } from './coerced-actions';
import { getHeadline } from './describe-emergency';
import { includeRecipient } from './handling';
import { createEmergency } from './open-causes';
import { addTimelineEntry, createTimelineEntry } from './timeline';

/** The emergency as it would be with `cause` alone, and without the position that a captor must not get. */
function createOpenerCopy(tx: ReadTransaction, emergency: Emergency, cause: Cause): Emergency {
  const { kind, refId, openedAt } = cause;
  const recipients = emergency.recipients.filter(({ userId }) => cause.alertedUserIds.includes(userId));
  return {
    ...createEmergency(tx, { id: emergency.id, subjectId: emergency.subjectId, kind, refId, openedAt }),
    ...pick(emergency, ['subjectName', 'subjectPhone', 'isSubjectPhoneLost', 'canEscalate']),
    ...getHeadline([cause]),
    causes: [cause],
    recipients,
    timeline: [
      createTimelineEntry(tx, { event: 'opened', causeKind: kind, at: openedAt }),
      createTimelineEntry(tx, { event: 'alerted', people: recipients }),
    ],
  };
}

function addCauseToCopy(copy: Emergency, cause: Cause): Emergency {
  const causes = [...copy.causes, cause];
  return {
    ...copy,
    ...getHeadline(listOpenCauses({ causes })),
    causes,
    state: 'open',
    acknowledgement: null,
  };
}

/**
 * Whoever took the call knows the most, and a team's own policy may reach them only much later.
 * If they are under duress, it must appear on their phone all the same, and the timeline warns the others.
 */
export async function includeOpener(
  tx: Transaction,
  emergency: Emergency,
  opener: Person,
  causeId: string,
): Promise<void> {
  if (emergency.travellerIds.includes(opener.userId)) return;
  const included = includeRecipient(tx, emergency, opener, ({ id }) => id === causeId);
  const frozenView = await tx.get('frozenView', opener.userId);
  if (!frozenView?.frozenAt) {
    // Advancing it gives the new recipient any duress warning.
    if (included !== emergency) tx.update('emergency', { ...included, deadlineAt: tx.timestamp });
    return;
  }

  tx.update('emergency', addTimelineEntry(tx, included, { event: 'coerced_opening', people: [opener] }));
  const cause = included.causes.find(({ id }) => id === causeId);
  invariant(cause, `Emergency ${emergency.id} has no cause ${causeId}`);
  const previous = emergencySchema.optional().parse(frozenView.records[emergency.id]);
  const copy =
    previous && !previous.closedAt ? addCauseToCopy(previous, cause) : createOpenerCopy(tx, included, cause);
  await saveFrozenCopy(tx, opener.userId, 'emergency', copy);
}
