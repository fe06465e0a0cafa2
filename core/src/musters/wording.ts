import { messages as emergencyMessages } from '../emergencies/messages';
import type { EmergencyProgress } from '../emergencies/sources';
import { joinParts, type Formatter } from '../formatting';
import type { Translate } from '../i18n';
import { findEffectiveAnswer } from './answers';
import type { Board, BoardMember } from './board';
import type { Reach } from './endpoints';
import { isSafeMark } from './marks';
import { answerLabels, boardMessages } from './messages';
import type { Answer, TeamRequest, TeamResponse } from './records';
import { noticeMessages, sendMessages } from './send-messages';

const MAX_LISTED_NAMES = 20;

export function getAssemblyPointName(request: TeamRequest, pointId: string | null): string | undefined {
  return request.assemblyPoints.find(({ id }) => id === pointId)?.name;
}

/** "I'm OK" or "Marked safe by Mia". */
export function formatAnswerLabel({ answer, markedByName: name }: Answer, t: Translate): string {
  return name ? t(boardMessages.markedBy, { answer, name }) : t(answerLabels[answer]);
}

/** "I'm OK · North gate" or "Marked safe by Mia · I saw him leave". */
export function formatAnswer(request: TeamRequest, answer: Answer, t: Translate): string {
  return joinParts([
    answer.undoneAt && t(boardMessages.markUndone),
    formatAnswerLabel(answer, t),
    getAssemblyPointName(request, answer.assemblyPointId),
    answer.reason,
  ]);
}

/** What undoing the marks on `response` leaves. `name` is its person's. */
export function formatUndoConsequence({ history }: TeamResponse, name: string, t: Translate): string {
  const answer = findEffectiveAnswer(history.filter((entry) => !isSafeMark(entry)))?.answer ?? 'none';
  return t(boardMessages.undoMarkConsequence, { answer, name });
}

/** "Ana, Wes and 12 others". */
export function formatMemberNames(members: BoardMember[], t: Translate, { formatList }: Formatter): string {
  const names = members.slice(0, MAX_LISTED_NAMES).map(({ name }) => name);
  const count = members.length - names.length;
  return formatList(count > 0 ? [...names, t(boardMessages.otherPeople, { count })] : names);
}

/** "12 people · 1 cannot be reached · up to 3 texts", as far as it is known. */
export function formatReach(
  { recipientCount, unreachableCount, textCount, teamlessCount = 0 }: Partial<Reach>,
  t: Translate,
): string {
  const people = recipientCount !== undefined && t(sendMessages.recipientCount, { count: recipientCount });
  const leftOut = teamlessCount > 0 && t(sendMessages.teamlessCount, { count: teamlessCount });
  if (recipientCount === 0) return joinParts([people, leftOut]);
  if (unreachableCount === undefined || textCount === undefined)
    return joinParts([people, t(sendMessages.reachUnknown)]);
  return joinParts([
    people,
    t(sendMessages.unreachableCount, { count: unreachableCount }),
    t(sendMessages.textCount, { count: textCount }),
    leftOut,
  ]);
}

export function formatClosedLabel({ kind }: TeamRequest, t: Translate): string {
  return t(kind === 'notice' ? noticeMessages.ended : boardMessages.closed);
}

/** "3/4". */
export function formatHeadcount({
  accountedCount,
  totalCount,
}: Pick<Board, 'accountedCount' | 'totalCount'>): string {
  return `${accountedCount}/${totalCount}`;
}

/** "2 not accounted for" or "Everyone is safe". */
export function formatBoardStatus({ accountedCount, totalCount }: Board, t: Translate): string {
  if (totalCount === 0) return t(boardMessages.nobodyAsked);
  return t(boardMessages.missingCount, { count: totalCount - accountedCount });
}

export function formatHelpProgress(
  {
    isOpen,
    acknowledgedByName: name,
    hasLostAcknowledgement,
  }: Pick<EmergencyProgress, 'isOpen' | 'acknowledgedByName' | 'hasLostAcknowledgement'>,
  t: Translate,
): string {
  if (!isOpen) return t(boardMessages.helpClosed);
  if (name) return t(boardMessages.helpAcknowledged, { name });
  return t(hasLostAcknowledgement ? emergencyMessages.acknowledgeAgain : boardMessages.helpUnacknowledged);
}
