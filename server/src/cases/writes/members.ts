import { caseCommands } from '@safety/core/cases/commands';
import type { CaseEvent } from '@safety/core/cases/events';
import type { Case } from '@safety/core/cases/records';
import { Problem } from '@safety/core/problem';
import { handleCommand } from '../../engine/writes/handlers';
import type { ReadTransaction } from '../../engine/writes/transaction';
import { canSignIn } from '../../accounts/report-handlers';
import { isMember, isReporter, requireCase } from '../access';
import { assertNotInDanger } from './links';
import { appendEvents, assertBelowLimit } from './log';

/** The conditions for becoming a member, or the owner of an action. */
export async function assertCanParticipate(
  tx: ReadTransaction,
  { links }: Case,
  userId: string,
): Promise<void> {
  if (!canSignIn(await tx.get('user', userId)))
    throw new Problem('conflict', 'This person cannot sign in, and so would never see it.');
  const emergencyIds = links.filter(({ type }) => type === 'emergency').map(({ id }) => id);
  assertNotInDanger(await tx.getMany('emergency', emergencyIds), [userId]);
}

async function assertEligibleHandler(tx: ReadTransaction, record: Case, userId: string): Promise<void> {
  if (isReporter(record, userId)) throw new Problem('conflict', 'Nobody can handle their own report.');
  if (record.excludedIds.includes(userId))
    throw new Problem('conflict', 'The reporter has excluded this person.');
  if (!(await tx.get('reportHandler', userId)))
    throw new Problem('conflict', 'Only a named handler can join a confidential report.');
}

/** No events if the user is a member already. */
export async function planInvitation(
  tx: ReadTransaction,
  record: Case,
  userId: string,
): Promise<CaseEvent[]> {
  if (isMember(record, userId)) return [];
  assertBelowLimit('members', record.memberIds.length);
  await assertCanParticipate(tx, record, userId);
  if (record.kind === 'confidential') await assertEligibleHandler(tx, record, userId);
  return [{ type: 'member_added', userId }];
}

export const addMember = handleCommand(caseCommands.addMember, {
  async run(tx, call) {
    await appendEvents(tx, call, await planInvitation(tx, await requireCase(tx, call), call.params.memberId));
  },
});

export const removeMember = handleCommand(caseCommands.removeMember, {
  async run(tx, call) {
    const record = await requireCase(tx, call);
    const userId = call.params.memberId;
    if (!isMember(record, userId)) return;
    const members = await tx.getMany('user', record.memberIds);
    if (!members.some((member) => member.id !== userId && canSignIn(member))) {
      throw new Problem(
        'conflict',
        record.kind === 'confidential'
          ? 'You are the last handler of this report. Add another one, or hand the report back to its reporter.'
          : 'You are the last member, and nobody could open this case again. Invite someone first.',
      );
    }
    await appendEvents(tx, call, [{ type: 'member_removed', userId }]);
  },
});
