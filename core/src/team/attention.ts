import { countBy, groupBy, sortBy } from 'es-toolkit';
import type { Team } from '../accounts/records';
import { CONCERNS, type Concern, type MemberStatus } from './member-status';

type AttentionMember = Pick<MemberStatus, 'user' | 'concerns'>;

export interface TeamAttention {
  team: Team;
  names: string[];
  /** Each member counts once, under their most urgent concern. Most urgent first. */
  concernCounts: { concern: Concern; count: number }[];
}

export interface CountryAttention {
  countryCode: string | null;
  teams: TeamAttention[];
}

function summarizeTeam(team: Team, members: AttentionMember[]): TeamAttention {
  const counts: Partial<Record<string, number>> = countBy(members, ({ concerns }) => concerns[0] ?? '');
  return {
    team,
    names: members.map(({ user }) => user.displayName),
    concernCounts: CONCERNS.map((concern) => ({ concern, count: counts[concern] ?? 0 })).filter(
      ({ count }) => count > 0,
    ),
  };
}

function getUrgencyRank({ concernCounts }: TeamAttention): number {
  return Math.min(...concernCounts.map(({ concern }) => CONCERNS.indexOf(concern)));
}

/** The teams in which someone needs attention, by country, with the most urgent first at both levels. */
export function groupAttentionByCountry(
  teams: Team[],
  statuses: AttentionMember[],
  defaultCountryCode: string | null,
): CountryAttention[] {
  const members = statuses.filter(({ concerns }) => concerns.length > 0);
  const summaries = teams
    .map((team) =>
      summarizeTeam(
        team,
        members.filter(({ user }) => user.teamIds.includes(team.id)),
      ),
    )
    .filter(({ names }) => names.length > 0);
  const summariesByCountry = groupBy(
    sortBy(summaries, [getUrgencyRank]),
    ({ team }) => team.phoneCountry ?? defaultCountryCode ?? '',
  );
  return Object.entries(summariesByCountry).map(([code, countryTeams]) => ({
    countryCode: code || null,
    teams: countryTeams,
  }));
}
