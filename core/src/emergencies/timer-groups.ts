import { compact, groupBy, uniqBy, windowed } from 'es-toolkit';
import type { Team } from '../accounts/records';
import type { Translate } from '../i18n';
import { MINUTE_MS } from '../time';
import { needsAcknowledgement } from './acknowledgement';
import type { Emergency } from './records';
import { timerGroupMessages as messages } from './timer-group-messages';
import { formatNames } from './wording';

const MIN_GROUP_SIZE = 3;
const MAX_NAMED_HOLDERS = 3;
/** Timers that are missed within this time of each other suggest a common cause. */
const COMMON_CAUSE_SPAN_MS = 10 * MINUTE_MS;

/** The people of one team whose only cause for alarm is a missed timer. */
export interface TimerGroup {
  id: string;
  teamName: string | undefined;
  needsAcknowledgement: boolean;
  suggestsNetworkFailure: boolean;
  /** Oldest first. */
  emergencies: Emergency[];
}

function suggestsNetworkFailure(emergencies: Emergency[]): boolean {
  const times = emergencies.map(({ openedAt }) => Date.parse(openedAt));
  return windowed(times, MIN_GROUP_SIZE).some(
    (run) => Math.max(...run) - Math.min(...run) <= COMMON_CAUSE_SPAN_MS,
  );
}

/** Takes the result of `listOpenEmergencies`, and puts each group where its first member was. */
export function groupMissedTimers(
  emergencies: Emergency[],
  findTeam: (emergency: Emergency) => Pick<Team, 'id' | 'name'> | undefined,
): (Emergency | TimerGroup)[] {
  const getGroupId = (emergency: Emergency): string =>
    emergency.kind === 'timer' && !emergency.drill
      ? `${findTeam(emergency)?.id ?? ''}-${String(needsAcknowledgement(emergency))}`
      : emergency.id;
  return Object.entries(groupBy(emergencies, getGroupId)).flatMap<Emergency | TimerGroup>(([id, members]) => {
    const [first] = members;
    if (!first || members.length < MIN_GROUP_SIZE) return members;
    return {
      id,
      teamName: findTeam(first)?.name,
      needsAcknowledgement: needsAcknowledgement(first),
      suggestsNetworkFailure: suggestsNetworkFailure(members),
      emergencies: members,
    };
  });
}

export function formatTimerGroupTitle({ teamName, emergencies }: TimerGroup, t: Translate): string {
  const count = emergencies.length;
  return teamName ? t(messages.teamTitle, { count, teamName }) : t(messages.title, { count });
}

/** For a group that needs no acknowledgement. */
export function formatTimerGroupHolders({ emergencies }: TimerGroup, t: Translate): string {
  const holders = uniqBy(
    compact(emergencies.map(({ acknowledgement }) => acknowledgement)),
    ({ userId }) => userId,
  );
  const names = holders.slice(0, MAX_NAMED_HOLDERS).map(({ name }) => name);
  return t(messages.acknowledged, { names: formatNames(names, t, holders.length) });
}
