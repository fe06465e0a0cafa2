import { MAX_TEAMS_PER_POINT } from '@safety/core/places/commands';
import { useManagedTeams } from '../team/hooks';

/** The teams to which a new site, office or assembly point is limited, unless its author chooses otherwise. */
export function useDefaultPointTeamIds(): string[] {
  const teams = useManagedTeams();
  return teams.length <= MAX_TEAMS_PER_POINT ? teams.map(({ id }) => id) : [];
}
