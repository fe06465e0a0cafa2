import { caseCommands, type CaseUpdate } from '@safety/core/cases/commands';
import type { CaseEvent } from '@safety/core/cases/events';
import type { Case } from '@safety/core/cases/records';
import { Problem } from '@safety/core/problem';
import { handleCommand } from '../../engine/writes/handlers';
import { requireCase } from '../access';
import { planLink } from './links';
import { appendEvents, insertCase } from './log';

export const openCase = handleCommand(caseCommands.openCase, {
  async run(tx, call) {
    const { viewer, params, body } = call;
    if (await tx.get('case', params.id)) {
      await requireCase(tx, call);
      return;
    }
    const linkEvents = body.link
      ? await planLink(tx, viewer, { memberIds: [viewer.userId], people: [] }, body.link)
      : [];
    await insertCase(tx, call, { kind: body.kind, reporterId: null }, [
      { type: 'opened', title: body.title },
      { type: 'member_added', userId: viewer.userId },
      ...linkEvents,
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
