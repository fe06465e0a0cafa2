import { listSupervisorIds } from '@safety/core/accounts/oversight';
import { isSafeOutcome, listOpenCauses, type EmergencyKind } from '@safety/core/emergencies/causes';
import type { Emergency } from '@safety/core/emergencies/records';
import { listInvolvedUserIds, listSubjectUserIds } from '@safety/core/emergencies/subjects';
import { getFlagKind, isFlagCurrent, type WelfareFlag } from '@safety/core/emergencies/welfare-flags';
import { difference, uniq } from 'es-toolkit';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

/** The causes that have neither a source record nor a `duressWarning`. */
const FLAGGED_KINDS: EmergencyKind[] = ['wrong_pins', 'staff'];

type FlagDescription = Pick<WelfareFlag, 'kind' | 'outcome' | 'at'>;

function describeFlag(emergency: Emergency | undefined): FlagDescription | undefined {
  if (!emergency || emergency.drill) return undefined;
  const { outcome, closedAt } = emergency;
  if (closedAt)
    return outcome && !isSafeOutcome(outcome)
      ? { kind: getFlagKind(emergency), outcome, at: closedAt }
      : undefined;
  const cause = listOpenCauses(emergency).find((openCause) => FLAGGED_KINDS.includes(openCause.kind));
  return cause && { kind: cause.kind, outcome: null, at: cause.receivedAt };
}

async function updateFlag(
  tx: Transaction,
  id: string,
  emergency: Emergency,
  description: FlagDescription | undefined,
): Promise<void> {
  const [stored, { teamIds }] = await Promise.all([tx.get('welfareFlag', id), tx.require('user', id)]);
  // A traveller's own flag says more than their journey's outcome.
  const hasOwnFlag = stored && stored.kind !== 'journey' && isFlagCurrent(stored, emergency.openedAt);
  if (emergency.subjectType === 'journey' && hasOwnFlag) return;
  const supervisorIds = (await tx.getMany('team', teamIds)).flatMap(listSupervisorIds);
  const viewerIds = difference(uniq(supervisorIds), listInvolvedUserIds(emergency));
  if (description) tx.upsert('welfareFlag', { id, orgId: tx.orgId, viewerIds, ...description });
  else if (stored) tx.remove('welfareFlag', stored);
}

export const updateWelfareFlags = observeRecords('emergency', async (tx, changes) => {
  for (const { previous, current } of changes) {
    const description = describeFlag(current);
    if (!current || !(description ?? describeFlag(previous))) continue;
    // A later write to a closed emergency, such as the purge of its position, must not replace a newer flag.
    if (previous?.closedAt && previous.outcome === current.outcome) continue;
    for (const id of listSubjectUserIds(current)) await updateFlag(tx, id, current, description);
  }
});

export async function removeWelfareFlag(tx: Transaction, userId: string): Promise<void> {
  const flag = await tx.get('welfareFlag', userId);
  if (flag) tx.remove('welfareFlag', flag);
}
