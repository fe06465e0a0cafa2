import { listSupervisorIds } from '@safety/core/accounts/oversight';
import { isSafeOutcome, listOpenCauses, type EmergencyKind } from '@safety/core/emergencies/causes';
import type { Emergency } from '@safety/core/emergencies/records';
import { listInvolvedUserIds } from '@safety/core/emergencies/subjects';
import type { WelfareFlag } from '@safety/core/emergencies/welfare-flags';
import { difference, uniq } from 'es-toolkit';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

/** The causes that have neither a source record nor a `duressWarning`. */
const FLAGGED_KINDS: EmergencyKind[] = ['wrong_pins', 'staff'];

function describeFlag(
  emergency: Emergency | undefined,
): Pick<WelfareFlag, 'kind' | 'outcome' | 'at'> | undefined {
  if (emergency?.subjectType !== 'user' || emergency.drill) return undefined;
  const { kind, outcome, closedAt } = emergency;
  if (closedAt) return outcome && !isSafeOutcome(outcome) ? { kind, outcome, at: closedAt } : undefined;
  const cause = listOpenCauses(emergency).find((openCause) => FLAGGED_KINDS.includes(openCause.kind));
  return cause && { kind: cause.kind, outcome: null, at: cause.receivedAt };
}

export const updateWelfareFlags = observeRecords('emergency', async (tx, changes) => {
  for (const { previous, current } of changes) {
    const description = describeFlag(current);
    if (!current || !(description ?? describeFlag(previous))) continue;
    const { subjectId: id, orgId } = current;
    const [stored, { teamIds }] = await Promise.all([tx.get('welfareFlag', id), tx.require('user', id)]);
    const supervisorIds = (await tx.getMany('team', teamIds)).flatMap(listSupervisorIds);
    const viewerIds = difference(uniq(supervisorIds), listInvolvedUserIds(current));
    if (description) tx.upsert('welfareFlag', { id, orgId, viewerIds, ...description });
    else if (stored) tx.remove('welfareFlag', stored);
  }
});

export async function removeWelfareFlag(tx: Transaction, userId: string): Promise<void> {
  const flag = await tx.get('welfareFlag', userId);
  if (flag) tx.remove('welfareFlag', flag);
}
