import { listOwnActions } from '@safety/core/cases/actions';
import { isHeld, type Case, type CaseAction, type CaseEntry } from '@safety/core/cases/records';
import { compact, difference, isEqual, uniq, xor } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { isFrozen } from '../emergencies/duress';
import type { Transaction } from '../engine/writes/transaction';
import { isMember, isReporter } from './access';
import { sendCaseAlert, withdrawCaseAlert } from './alerts';

export interface CaseChange {
  previous: Case;
  current: Case;
  /** The entries that lead from `previous` to `current`. */
  entries: CaseEntry[];
}

/** Makes the user's clients fetch again. */
async function renewSignal(tx: Transaction, userId: string, isParticipant: boolean): Promise<void> {
  const signal = await tx.get('caseSignal', userId);
  tx.upsert('caseSignal', {
    id: userId,
    orgId: tx.orgId,
    revision: randomUUID(),
    isParticipant: isParticipant || signal?.isParticipant === true,
  });
}

function listEntriesOfOthers({ entries }: CaseChange, userId: string): CaseEntry[] {
  return entries.filter(({ authorId, isCoerced }) => authorId !== userId && !isCoerced);
}

const isMessage = ({ event }: CaseEntry): boolean => event.type === 'message';

async function notifyMember(tx: Transaction, change: CaseChange, userId: string): Promise<void> {
  const { previous, current } = change;
  const entries = listEntriesOfOthers(change, userId);
  const alert = {
    kind: 'case_update',
    recipientId: userId,
    refId: current.id,
    occurredAt: entries.at(-1)?.at,
  } as const;
  await renewSignal(tx, userId, true);
  const reportAlert = { ...alert, kind: 'confidential_report', details: {} } as const;
  if (!isMember(current, userId)) {
    await withdrawCaseAlert(tx, alert);
    await withdrawCaseAlert(tx, reportAlert);
  } else if (!isMember(previous, userId) && entries.length > 0) {
    if (current.kind === 'confidential') await sendCaseAlert(tx, reportAlert);
    else await sendCaseAlert(tx, { ...alert, details: { reason: 'invited' } });
  } else if (entries.some(isMessage)) await sendCaseAlert(tx, { ...alert, details: { reason: 'message' } });
}

/** The reporter learns nothing of the handlers' own work, not even when it happens. */
async function notifyReporter(tx: Transaction, change: CaseChange, userId: string): Promise<void> {
  const { previous, current } = change;
  const entries = listEntriesOfOthers(change, userId);
  const alert = {
    kind: 'case_reply',
    recipientId: userId,
    refId: current.id,
    occurredAt: entries.at(-1)?.at,
  } as const;
  const hasNews = entries.some(isMessage) || Boolean(previous.closure) !== Boolean(current.closure);
  const hasNewHandlers = previous.entryCount === 0 || !isEqual(previous.memberIds, current.memberIds);
  if (!hasNews && !hasNewHandlers) return;

  await renewSignal(tx, userId, false);
  if (isHeld(current)) await sendCaseAlert(tx, { ...alert, details: { reason: 'held' } });
  else if (hasNews) await sendCaseAlert(tx, { ...alert, details: { reason: 'updated' } });
  else if (isHeld(previous)) await withdrawCaseAlert(tx, alert);
}

async function notifyOwner(tx: Transaction, change: CaseChange, userId: string): Promise<void> {
  const previousActions = listOwnActions(change.previous, userId);
  const currentActions = listOwnActions(change.current, userId);
  if (isEqual(previousActions, currentActions)) return;

  await renewSignal(tx, userId, true);
  const previousIds = listOpenActionIds(previousActions);
  const currentIds = listOpenActionIds(currentActions);
  const alert = { kind: 'case_action', recipientId: userId } as const;
  for (const refId of difference(previousIds, currentIds)) await withdrawCaseAlert(tx, { ...alert, refId });
  if (listEntriesOfOthers(change, userId).length === 0) return;
  for (const refId of difference(currentIds, previousIds))
    await sendCaseAlert(tx, { ...alert, refId, details: { reason: 'assigned' } });
}

function listOpenActionIds(actions: CaseAction[]): string[] {
  return actions.filter(({ doneAt }) => !doneAt).map(({ id }) => id);
}

/** Tells one user about as much of `change` as concerns them. */
export async function notifyUser(tx: Transaction, change: CaseChange, userId: string): Promise<void> {
  const { previous, current } = change;
  if (isMember(previous, userId) || isMember(current, userId)) await notifyMember(tx, change, userId);
  if (isReporter(current, userId)) await notifyReporter(tx, change, userId);
  await notifyOwner(tx, change, userId);
}

/** Someone under duress is told only about their own entries; `catchUpAfterDuress` tells them the rest. */
export async function notifyParticipants(
  tx: Transaction,
  change: CaseChange,
  authorId: string | null,
): Promise<void> {
  const { previous, current } = change;
  const ownerIds = xor(previous.actions, current.actions).map(({ ownerId }) => ownerId);
  const userIds = uniq(
    compact([...previous.memberIds, ...current.memberIds, current.reporterId, ...ownerIds]),
  );
  await Promise.all([tx.getMany('frozenView', userIds), tx.getMany('caseSignal', userIds)]);

  if (authorId) await renewSignal(tx, authorId, false);
  for (const userId of userIds) {
    if (userId === authorId || !(await isFrozen(tx, userId))) await notifyUser(tx, change, userId);
  }
}
