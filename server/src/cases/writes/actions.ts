import { listOwnActions } from '@safety/core/cases/actions';
import { caseCommands } from '@safety/core/cases/commands';
import type { Case, CaseAction } from '@safety/core/cases/records';
import { Problem } from '@safety/core/problem';
import { pickBy } from 'es-toolkit';
import { handleCommand } from '../../engine/writes/handlers';
import type { ReadTransaction } from '../../engine/writes/transaction';
import { isMember, requireCase, requireCaseForQueuedWrite, type AccessRule } from '../access';
import { appendEvents, assertBelowLimit } from './log';
import { assertCanParticipate } from './members';

async function assertEligibleOwner(tx: ReadTransaction, record: Case, ownerId: string): Promise<void> {
  if (record.kind === 'confidential' && !isMember(record, ownerId))
    throw new Problem('conflict', 'Only a handler of this confidential report can own one of its actions.');
  await assertCanParticipate(tx, record, ownerId);
}

function requireAction({ actions }: Case, actionId: string): CaseAction {
  const action = actions.find(({ id }) => id === actionId);
  if (!action) throw new Problem('not_found', 'This action does not exist.');
  return action;
}

export const addAction = handleCommand(caseCommands.addAction, {
  async run(tx, call) {
    const record = await requireCase(tx, call);
    const { actionId } = call.params;
    if (record.actions.some(({ id }) => id === actionId)) return;
    assertBelowLimit('actions', record.actions.length);
    await assertEligibleOwner(tx, record, call.body.ownerId);
    await appendEvents(tx, call, [{ type: 'action_added', actionId, ...call.body }]);
  },
});

export const changeAction = handleCommand(caseCommands.changeAction, {
  async run(tx, call) {
    const record = await requireCase(tx, call);
    const action = requireAction(record, call.params.actionId);
    const changes = pickBy(call.body, (value, field) => value !== action[field]);
    if (Object.keys(changes).length === 0) return;
    if (changes.ownerId) await assertEligibleOwner(tx, record, changes.ownerId);
    await appendEvents(tx, call, [{ type: 'action_changed', actionId: action.id, ...changes }]);
  },
});

export const setCompletion = handleCommand(caseCommands.setCompletion, {
  async run(tx, call) {
    const { actionId } = call.params;
    const { isDone } = call.body;
    const isMemberOrOwner: AccessRule = (record, userId) =>
      isMember(record, userId) || listOwnActions(record, userId).some(({ id }) => id === actionId);
    const { doneAt } = requireAction(await requireCaseForQueuedWrite(tx, call, isMemberOrOwner), actionId);
    if (isDone === (doneAt !== null)) return;
    await appendEvents(tx, call, [{ type: isDone ? 'action_completed' : 'action_reopened', actionId }]);
  },
});
