import { compact } from 'es-toolkit';
import type { EmergencyProgress } from '../emergencies/sources';
import type { Formatter } from '../formatting';
import type { Translate } from '../i18n';
import type { Board, BoardMember } from './board';
import { answerLabels, boardMessages } from './messages';
import type { Answer, TeamRequest } from './records';

const MAX_LISTED_NAMES = 20;

export function getAssemblyPointName(request: TeamRequest, pointId: string | null): string | undefined {
  return request.assemblyPoints.find(({ id }) => id === pointId)?.name;
}

/** "I'm OK · North gate" or "Marked safe by Mia · I saw him leave". */
export function formatAnswer(request: TeamRequest, answer: Answer, t: Translate): string {
  const label = answer.markedByName
    ? t(boardMessages.markedBy, { answer: answer.answer, name: answer.markedByName })
    : t(answerLabels[answer.answer]);
  return compact([label, getAssemblyPointName(request, answer.assemblyPointId), answer.reason]).join(' · ');
}

/** "Ana, Wes and 12 others". */
export function formatMemberNames(members: BoardMember[], t: Translate, { formatList }: Formatter): string {
  const names = members.slice(0, MAX_LISTED_NAMES).map(({ name }) => name);
  const count = members.length - names.length;
  return formatList(count > 0 ? [...names, t(boardMessages.otherPeople, { count })] : names);
}

/** "3/4". */
export function formatHeadcount({ accountedCount, totalCount }: Board): string {
  return `${accountedCount}/${totalCount}`;
}

export function formatHelpProgress(
  { isOpen, acknowledgedByName: name }: EmergencyProgress,
  t: Translate,
): string {
  if (!isOpen) return t(boardMessages.helpClosed);
  return name ? t(boardMessages.helpAcknowledged, { name }) : t(boardMessages.helpUnacknowledged);
}
