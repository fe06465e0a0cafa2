import { musterCommands } from '@safety/core/musters/commands';
import { isSafeMark, undoMarks } from '@safety/core/musters/marks';
import { getResponseId, type TeamResponse } from '@safety/core/musters/records';
import { musterRefusals } from '@safety/core/musters/refusals';
import { managesRoster, wasOpenAt } from '@safety/core/musters/requests';
import { Problem } from '@safety/core/problem';
import { saveFrozenCopy } from '../emergencies/coerced-actions';
import { handleCommand } from '../engine/writes/handlers';
import { openHelpCall } from './help-calls';
import { requireRequest } from './load-request';
import { remindMember } from './member-alerts';
import { getMembership } from './rosters';

/** It takes no PIN and also applies under duress, because it can only raise concern for someone. */
export const undoMark = handleCommand(musterCommands.undoMark, {
  async run(tx, { viewer, params: { id, userId }, issuedAt }) {
    const request = await requireRequest(tx, id);
    const recordId = getResponseId(request.id, userId);
    const { rosterTeamIds } = await getMembership(tx, { requestId: request.id, userId });
    if (!managesRoster(viewer, request, rosterTeamIds))
      throw new Problem('forbidden', musterRefusals.notOnRoster);
    const current = await tx.get('response', recordId);
    if (!current) return;
    if (isSafeMark(current) && !current.late && !wasOpenAt(request, issuedAt))
      throw new Problem('conflict', musterRefusals.boardFrozen);

    const undo = { request, managerId: viewer.userId, at: issuedAt };
    // A mark made under duress exists only in its author's frozen view.
    const frozenView = await tx.get('frozenView', viewer.userId);
    const frozenCopy = frozenView?.records[recordId] as TeamResponse | undefined;
    const undoneCopy = frozenCopy && undoMarks(frozenCopy, undo);
    if (undoneCopy) await saveFrozenCopy(tx, viewer.userId, 'response', undoneCopy);

    const response = undoMarks(current, undo);
    if (response) {
      tx.update('response', response);
      if (response.answer !== current.answer) await openHelpCall(tx, request, userId, issuedAt);
    } else {
      tx.remove('response', current);
      if (!request.closedAt) await remindMember(tx, request, userId);
    }
  },
});
