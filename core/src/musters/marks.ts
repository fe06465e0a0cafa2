import { findEffectiveAnswer } from './answers';
import type { Answer, TeamRequest, TeamResponse } from './records';
import { wasOpenAt } from './requests';

export interface MarkUndo {
  request: TeamRequest;
  managerId: string;
  at: string;
}

/** Whether `answer` is a manager's "safe" that has not been undone. */
export function isSafeMark({ answer, markedBy, undoneAt }: Answer): boolean {
  return answer === 'ok' && markedBy !== null && !undoneAt;
}

/** A closed board is frozen, so only a mark that arrived after closing can still be undone. */
export function canUndoMark({ closedAt }: TeamRequest, answer: Answer): boolean {
  return isSafeMark(answer) && (!closedAt || answer.late);
}

/**
 * Returns `response` without the marks that `undo` applies to, or undefined if no answer remains.
 * Another manager's later mark stays. A call for help that an undone mark had ended is open again.
 */
export function undoMarks(
  response: TeamResponse,
  { request, managerId, at }: MarkUndo,
): TeamResponse | undefined {
  const isUndone = (answer: Answer): boolean =>
    isSafeMark(answer) &&
    (answer.late || wasOpenAt(request, at)) &&
    (answer.markedBy === managerId || answer.at <= at);
  const history = response.history.map((answer) => (isUndone(answer) ? { ...answer, undoneAt: at } : answer));
  const effective = findEffectiveAnswer(history);
  if (!effective) return undefined;
  const reopensHelpCall = response.answer === 'ok' && effective.answer === 'help';
  return { ...response, ...effective, history, progress: reopensHelpCall ? null : response.progress };
}
