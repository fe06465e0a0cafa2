import { TEAM_RESPONDER_ROLES } from '@safety/core/accounts/records';
import { caseCommands, type CaseInput, type CaseUpdate } from '@safety/core/cases/commands';
import type { CaseEvent } from '@safety/core/cases/events';
import { listInputLinks } from '@safety/core/cases/opening';
import type { Case } from '@safety/core/cases/records';
import { createEmptyCase, getChanges } from '@safety/core/cases/replay';
import { Problem } from '@safety/core/problem';
import { difference } from 'es-toolkit';
import { assertRole } from '../../engine/auth/viewers';
import { handleCommand, type CommandInput } from '../../engine/writes/handlers';
import type { ReadTransaction } from '../../engine/writes/transaction';
import { isMember, requireCase } from '../access';
import { planLink } from './links';
import { appendEvents, insertCase } from './log';
import { planInvitation } from './members';

/** The events that give `initial` the members and links of the request. Each is checked against those before it. */
async function planMembersAndLinks(
  tx: ReadTransaction,
  { viewer, body }: CommandInput<unknown, CaseInput>,
  initial: Case,
): Promise<CaseEvent[]> {
  const memberIds = [viewer.userId, ...(body.memberIds ?? initial.memberIds)];
  const events = difference(initial.memberIds, memberIds).map((userId): CaseEvent => ({
    type: 'member_removed',
    userId,
  }));
  const getPlannedCase = (): Case =>
    events.reduce(
      (record, event) => ({ ...record, ...getChanges(record, { event, at: tx.timestamp }) }),
      initial,
    );
  for (const userId of memberIds) events.push(...(await planInvitation(tx, getPlannedCase(), userId)));
  for (const link of listInputLinks(body))
    events.push(...(await planLink(tx, viewer, getPlannedCase(), link)));
  return events;
}

export const openCase = handleCommand(caseCommands.openCase, {
  async run(tx, call) {
    const { viewer, params, body, issuedAt } = call;
    const stored = await tx.get('case', params.id);
    // Before the 404 of a case that exists, so that a worker gets one answer for every id.
    if (!stored || !isMember(stored, viewer.userId)) assertRole(viewer, TEAM_RESPONDER_ROLES);
    if (stored) {
      const record = await requireCase(tx, call);
      const renaming = planUpdate(record, { action: 'rename', title: body.title }, viewer.userId);
      await appendEvents(tx, call, [...renaming, ...(await planMembersAndLinks(tx, call, record))]);
      return;
    }
    const origin = { kind: body.kind ?? (body.incidentId ? 'investigation' : 'crisis'), reporterId: null };
    const empty = createEmptyCase({ id: params.id, orgId: tx.orgId, openedAt: issuedAt, ...origin });
    await insertCase(tx, call, origin, [
      { type: 'opened', title: body.title },
      ...(await planMembersAndLinks(tx, call, empty)),
    ]);
  },
});

/** No events if the case is already as `update` asks. */
function planUpdate(record: Case, update: CaseUpdate, userId: string): CaseEvent[] {
  const { kind, title, closure, memberIds } = record;
  switch (update.action) {
    case 'rename':
      return update.title === title ? [] : [{ type: 'renamed', title: update.title }];
    case 'close': {
      const { cause, lessons } = update;
      return closure?.cause === cause && closure.lessons === lessons
        ? []
        : [{ type: 'closed', cause, lessons }];
    }
    case 'reopen':
      return closure ? [{ type: 'reopened' }] : [];
    case 'hand_back':
      if (kind !== 'confidential' || memberIds.length > 1)
        throw new Problem('conflict', 'Only the last handler of a confidential report can hand it back.');
      return [{ type: 'member_removed', userId }];
  }
}

export const updateCase = handleCommand(caseCommands.updateCase, {
  async run(tx, call) {
    const record = await requireCase(tx, call);
    await appendEvents(tx, call, planUpdate(record, call.body, call.viewer.userId));
  },
});
