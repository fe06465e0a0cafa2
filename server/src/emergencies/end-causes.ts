import {
  getOutcomeRank,
  isSafeOutcome,
  listOpenCauses,
  type Cause,
  type EmergencyOutcome,
  type Person,
} from '@safety/core/emergencies/causes';
import { listCurrentRecipients, type Emergency } from '@safety/core/emergencies/records';
import { listSubjectUserIds } from '@safety/core/emergencies/subjects';
import { compact, maxBy, sortBy, without } from 'es-toolkit';
import { raiseAlert } from '../alerts/raise-alert';
import type { Transaction } from '../engine/writes/transaction';
import { getAlarmDetails } from './alerts';
import { getHeadline } from './describe-emergency';
import { isFrozen, releaseSubject } from './duress';
import { updateOpenCauses } from './escalation';
import { addTimelineEntry } from './timeline';

export interface Ending {
  by: Person;
  at: string;
  outcome: EmergencyOutcome;
  note?: string;
  endsTimer?: boolean;
}

export function markCausesEnded(
  emergency: Emergency,
  causeIds: string[],
  { by, at, endsTimer, outcome }: Ending,
): Emergency {
  const ended = updateOpenCauses(
    emergency,
    ({ id }) => causeIds.includes(id) && { endedAt: at, endedBy: by },
  );
  return { ...ended, endsTimer: outcome === 'died' ? true : (endsTimer ?? null) };
}

export function markClosed(emergency: Emergency, { by, at, outcome }: Ending): Emergency {
  return {
    ...emergency,
    ...getHeadline(emergency.causes),
    state: 'closed',
    closedBy: by,
    closedAt: at,
    outcome,
    subjectPhone: null,
    canEscalate: false,
    repeatAt: null,
    deadlineAt: null,
  };
}

function addFinding(emergency: Emergency, causeIds: string[], { outcome, by }: Ending): Emergency {
  const isGraver = ({ id, finding }: Cause): boolean =>
    causeIds.includes(id) && getOutcomeRank(outcome) > getOutcomeRank(finding?.outcome);
  return {
    ...emergency,
    causes: emergency.causes.map((cause) =>
      isGraver(cause) ? { ...cause, finding: { outcome, by } } : cause,
    ),
  };
}

/** Also corrects the outcome of an emergency that is already closed. */
async function closeEmergency(tx: Transaction, emergency: Emergency, ending: Ending): Promise<void> {
  const { at, note } = ending;
  const findings = compact(emergency.causes.map(({ finding }) => finding));
  const { by, outcome } = maxBy(findings, (finding) => getOutcomeRank(finding.outcome)) ?? ending;
  const recorded = addTimelineEntry(tx, emergency, { event: 'closed', people: [ending.by], at, note });
  const closed = tx.update('emergency', markClosed(recorded, { by, outcome, at: emergency.closedAt ?? at }));

  const recipientIds = listCurrentRecipients(closed).map(({ userId }) => userId);
  await tx.getMany('frozenView', recipientIds);
  const details = { ...getAlarmDetails(closed), outcome, closedByName: by.name };
  for (const recipientId of without(recipientIds, ending.by.userId)) {
    if (!(await isFrozen(tx, recipientId)))
      raiseAlert(tx, {
        recipientId,
        kind: isSafeOutcome(outcome) ? 'all_clear' : 'emergency_closed',
        refId: closed.refId,
        emergencyId: closed.id,
        occurredAt: at,
        details,
      });
  }
}

const isDuress = ({ kind }: Cause): boolean => kind === 'duress';

/** Ends those of `causeIds` that are open. The emergency closes with its last cause. */
export async function endCauses(
  tx: Transaction,
  emergency: Emergency,
  causeIds: string[],
  ending: Ending,
): Promise<void> {
  const { by, at, note } = ending;
  const endingCauses = listOpenCauses(emergency).filter(({ id }) => causeIds.includes(id));
  let updated = addFinding(emergency, causeIds, ending);
  if (emergency.closedAt && getOutcomeRank(ending.outcome) > getOutcomeRank(emergency.outcome))
    return closeEmergency(tx, updated, ending);
  if (endingCauses.length > 0) updated = markCausesEnded(updated, causeIds, ending);
  if (endingCauses.some(isDuress) && !listOpenCauses(updated).some(isDuress))
    await releaseSubject(tx, emergency);
  const isBySubject = listSubjectUserIds(emergency).includes(by.userId);
  if (endingCauses.length > 0 && listOpenCauses(updated).length === 0 && !isBySubject)
    return closeEmergency(tx, updated, ending);

  // The deadline runs after the rest of this job, so an SOS that follows in the same request prevents the all-clear.
  for (const { kind } of endingCauses)
    updated = {
      ...addTimelineEntry(tx, updated, { event: 'cause_ended', causeKind: kind, people: [by], at }),
      deadlineAt: tx.timestamp,
    };
  // The note is kept even if someone else ended the causes first.
  tx.update(
    'emergency',
    note ? addTimelineEntry(tx, updated, { event: 'note', people: [by], at, note }) : updated,
  );
}

/** For an emergency whose subject has ended its last cause. */
export function closeAfterLastCause(tx: Transaction, emergency: Emergency): Promise<void> {
  const { subjectId: userId, subjectName: name, causes, drill } = emergency;
  const last = sortBy(causes, ['endedAt']).at(-1);
  const traveller = emergency.subjectType === 'journey' ? last?.endedBy : null;
  return closeEmergency(tx, emergency, {
    by: traveller ?? { userId, name },
    at: last?.endedAt ?? tx.timestamp,
    outcome: drill ? 'drill' : 'safe',
  });
}
