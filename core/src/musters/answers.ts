import { sortBy } from 'es-toolkit';
import type { User } from '../accounts/records';
import type { Person } from '../emergencies/causes';
import {
  hasOpenHelpCall,
  isStandingNotice,
  type Answer,
  type TeamRequest,
  type TeamResponse,
} from './records';

export interface AnswerInput {
  answer: Answer['answer'];
  assemblyPointId?: string | null;
  reason?: string;
  seenHelpAt?: string;
  followsOwnAnswer?: boolean;
}

export interface AnswerSubmission {
  responseId: string;
  request: TeamRequest;
  subject: Pick<User, 'id' | 'displayName' | 'teamIds'>;
  rosterTeamIds: string[];
  locatedAt?: string | null;
  author: Person;
  input: AnswerInput;
  issuedAt: string;
}

/** True if `mark` is a manager's "safe" that follows the call for help `help` without a reason for it. */
export function wouldHideHelpCall(mark: Answer, help: Answer): boolean {
  if (help.answer !== 'help' || mark.answer !== 'ok' || !mark.markedBy || mark.at < help.at) return false;
  return mark.seenHelpAt === null || mark.seenHelpAt < help.at;
}

/** A "safe" that names no assembly point keeps the one at which someone else had placed the person. */
function inheritAssemblyPoint(answer: Answer, previous: Answer): Answer {
  const isConfirmation =
    answer.answer === 'ok' && previous.answer === 'ok' && answer.markedBy !== previous.markedBy;
  return isConfirmation && !answer.assemblyPointId && previous.assemblyPointId
    ? { ...answer, assemblyPointId: previous.assemblyPointId }
    : answer;
}

/** The answer that counts. It depends on when answers were given; the order of arrival only breaks ties. */
export function findEffectiveAnswer(history: readonly Answer[]): Answer | undefined {
  let effective: Answer | undefined;
  for (const answer of sortBy(history, ['at'])) {
    if (answer.undoneAt || (effective && wouldHideHelpCall(answer, effective))) continue;
    effective = effective ? inheritAssemblyPoint(answer, effective) : answer;
  }
  return effective;
}

/** The last answer that the person gave themselves. */
export function findOwnAnswer(response: TeamResponse | undefined): Answer | undefined {
  if (!response?.markedBy) return response;
  return findEffectiveAnswer(response.history.filter(({ markedBy }) => !markedBy));
}

/** A manager's "safe" may be wrong, so the person is still asked until they answer themselves. */
export function needsOwnAnswer(response: TeamResponse | undefined): boolean {
  return response?.answer !== 'help' && findOwnAnswer(response) === undefined;
}

/** `issuedAt` includes the time in transit, so a slow answer can be dated after the one that replaces it. */
function getAnswerTimestamp(
  current: TeamResponse | undefined,
  { input, issuedAt }: AnswerSubmission,
): string {
  const previous = findOwnAnswer(current);
  const replacesPrevious = input.answer === 'help' && input.followsOwnAnswer;
  return replacesPrevious && previous && previous.at > issuedAt ? previous.at : issuedAt;
}

function createAnswer(current: TeamResponse | undefined, submission: AnswerSubmission): Answer {
  const { request, subject, author, input } = submission;
  const isMark = author.userId !== subject.id;
  const reason = isMark && input.reason ? input.reason : null;
  const currentHelpAt = current?.answer === 'help' ? current.at : null;
  return {
    answer: input.answer,
    assemblyPointId: request.assemblyPointIds.find((id) => id === input.assemblyPointId) ?? null,
    at: getAnswerTimestamp(current, submission),
    markedBy: isMark ? author.userId : null,
    markedByName: isMark ? author.name : null,
    reason,
    seenHelpAt: reason ? (input.seenHelpAt ?? currentHelpAt) : null,
    late: request.closedAt !== null,
  };
}

/** Returns the submitted answer, and the response with that answer in its history. */
export function addAnswer(
  current: TeamResponse | undefined,
  submission: AnswerSubmission,
): { answer: Answer; opensHelpCall: boolean; response: TeamResponse } {
  const { responseId, request, subject, rosterTeamIds, locatedAt = null } = submission;
  const answer = createAnswer(current, submission);
  const history = [...(current?.history ?? []), answer];
  const effective = findEffectiveAnswer(history) ?? answer;
  const isHelpCallOpen = current !== undefined && hasOpenHelpCall(current);
  const opensHelpCall = effective === answer && answer.answer === 'help' && !isHelpCallOpen;
  const response = {
    id: responseId,
    orgId: request.orgId,
    requestId: request.id,
    userId: subject.id,
    userName: subject.displayName,
    teamIds: subject.teamIds,
    rosterTeamIds,
    fallbackManagerId: request.fallbackManagerId,
    isStanding: isStandingNotice(request),
    locatedAt,
    ...current,
    ...effective,
    history,
    isArchived: false,
    progress: opensHelpCall ? null : (current?.progress ?? null),
  };
  return { answer, opensHelpCall, response };
}
