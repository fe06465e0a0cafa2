import { countBy, groupBy, mapValues, sortBy, uniqBy } from 'es-toolkit';
import type { Person } from '../emergencies/causes';
import { compareNames, createNameMatcher, toSearchKey } from '../names';
import type { Tone } from '../palette';
import { findOutrankingAlarm, type PersonAlarm } from './alarms';
import { findEffectiveAnswer } from './answers';
import type { Answer, MusterPoint, Roster, TeamRequest, TeamResponse, Visitor } from './records';

/** In the order in which a board shows them. */
export const BOARD_GROUPS = ['needsHelp', 'noResponse', 'safe'] as const;
export type BoardGroup = (typeof BOARD_GROUPS)[number];

export const GROUP_TONES: Record<BoardGroup, Tone> = {
  needsHelp: 'danger',
  noResponse: 'caution',
  safe: 'safe',
};

export interface BoardMember extends Person {
  searchKey: string;
}

export interface BoardEntry {
  member: BoardMember;
  response: TeamResponse | undefined;
  /** The answer that the board shows. */
  answer: Answer | undefined;
  /** Why they need help although `answer` does not say so. */
  alarm: PersonAlarm | undefined;
}

export interface Board {
  /** Each in name order. */
  groups: Record<BoardGroup, BoardEntry[]>;
  accountedCount: number;
  totalCount: number;
  /** Members who are safe at each assembly point, and the visitors there. */
  pointCounts: { point: MusterPoint; memberCount: number; visitorCount: number }[];
  /** The answers that arrived after closing. Their members are also in `groups`, as they were at closing. */
  lateEntries: BoardEntry[];
  visitors: Visitor[];
  lateVisitors: Visitor[];
}

/** Separate from `buildBoard`, so that a large roster is sorted once and not after every answer. */
export function listBoardMembers(rosters: readonly Pick<Roster, 'members'>[]): BoardMember[] {
  const members = rosters.flatMap((roster) => roster.members);
  return uniqBy(members, ({ userId }) => userId)
    .map((member) => ({ searchKey: toSearchKey(member.name), ...member }))
    .sort((first, second) => compareNames(first.name, second.name));
}

/** The effective answer among those that arrived before closing. */
function getBoardAnswer(response: TeamResponse | undefined): Answer | undefined {
  if (!response || !getLateAnswer(response)) return response;
  return findEffectiveAnswer(response.history.filter(({ late }) => !late));
}

function getLateAnswer(response: TeamResponse | undefined): Answer | undefined {
  if (!response?.history.at(-1)?.late) return undefined;
  return findEffectiveAnswer(response.history.filter(({ late }) => late));
}

export function getBoardGroup(answer: Answer | undefined, alarm?: PersonAlarm): BoardGroup {
  if (alarm || answer?.answer === 'help') return 'needsHelp';
  return answer ? 'safe' : 'noResponse';
}

function createEntry(
  request: TeamRequest,
  { member, response, answer }: Omit<BoardEntry, 'alarm'>,
  ownAlarms: readonly PersonAlarm[],
): BoardEntry {
  const alarm = answer?.answer === 'help' ? undefined : findOutrankingAlarm(ownAlarms, request, answer);
  return { member, response, answer, alarm };
}

/** `responses` and `visitors` may include those of other requests. */
export function buildBoard(
  request: TeamRequest,
  members: readonly BoardMember[],
  responses: readonly TeamResponse[],
  visitors: readonly Visitor[],
  alarms: readonly PersonAlarm[] = [],
): Board {
  const isOfRequest = ({ requestId }: { requestId: string }): boolean => requestId === request.id;
  const responsesByUserId = new Map(
    responses.filter(isOfRequest).map((response) => [response.userId, response]),
  );
  const alarmsByUserId = new Map(Object.entries(groupBy(alarms, ({ userId }) => userId)));
  const groups: Board['groups'] = { needsHelp: [], noResponse: [], safe: [] };
  const lateEntries: BoardEntry[] = [];
  for (const member of members) {
    const response = responsesByUserId.get(member.userId);
    const ownAlarms = alarmsByUserId.get(member.userId) ?? [];
    const entry = createEntry(request, { member, response, answer: getBoardAnswer(response) }, ownAlarms);
    groups[getBoardGroup(entry.answer, entry.alarm)].push(entry);

    // A late answer is not part of the frozen board, so an alarm that opened after closing outranks it too.
    const answer = getLateAnswer(response);
    if (answer)
      lateEntries.push(createEntry({ ...request, closedAt: null }, { member, response, answer }, ownAlarms));
  }

  const allVisitors = sortBy(visitors.filter(isOfRequest), ['at', 'name']);
  const countedVisitors = allVisitors.filter(({ late }) => !late);
  const memberCounts = countBy(groups.safe, ({ answer }) => answer?.assemblyPointId ?? '');
  const visitorCounts = countBy(countedVisitors, ({ assemblyPointId }) => assemblyPointId ?? '');
  return {
    groups,
    accountedCount: groups.safe.length,
    totalCount: members.length,
    pointCounts: request.assemblyPoints.map((point) => ({
      point,
      memberCount: memberCounts[point.id] ?? 0,
      visitorCount: visitorCounts[point.id] ?? 0,
    })),
    lateEntries,
    visitors: countedVisitors,
    lateVisitors: allVisitors.filter(({ late }) => late),
  };
}

/** The tone of the most urgent entry. Undefined for an empty board. */
export function getBoardTone({ groups }: Board): Tone | undefined {
  const group = BOARD_GROUPS.find((candidate) => groups[candidate].length > 0);
  return group && GROUP_TONES[group];
}

/** Narrows the lists to the names that match `query`. The counts stay those of the whole board. */
export function searchBoard(board: Board, query: string): Board {
  if (query.trim() === '') return board;
  const isMatch = createNameMatcher(query);
  const filterEntries = (entries: BoardEntry[]): BoardEntry[] =>
    entries.filter(({ member }) => isMatch(member.searchKey));
  const filterVisitors = (visitors: Visitor[]): Visitor[] =>
    visitors.filter(({ name }) => isMatch(toSearchKey(name)));
  return {
    ...board,
    groups: mapValues(board.groups, filterEntries),
    lateEntries: filterEntries(board.lateEntries),
    visitors: filterVisitors(board.visitors),
    lateVisitors: filterVisitors(board.lateVisitors),
  };
}

/** Everyone who is not safe, calls for help first. */
export function listMissingMembers({ groups }: Board): BoardMember[] {
  return [...groups.needsHelp, ...groups.noResponse].map(({ member }) => member);
}
