import { z } from 'zod';
import { createIdListSchema } from '../fields';

const MAX_OVERSEEN_TEAMS = 500;

/** The teams in which a user has a manager's view and powers, but gets none of a manager's alerts. */
export const oversightSchema = z.union([z.literal('all'), createIdListSchema(MAX_OVERSEEN_TEAMS)]);
export type Oversight = z.infer<typeof oversightSchema>;

interface TeamSupervisors {
  managerIds: string[];
  overseerIds: string[];
}

export function overseesTeam(oversight: Oversight, teamId: string): boolean {
  return oversight === 'all' || oversight.includes(teamId);
}

/** Everyone with a manager's view and powers in `team`. Alerts go to its `managerIds` only. */
export function listSupervisorIds({ managerIds, overseerIds }: TeamSupervisors): string[] {
  return [...new Set([...managerIds, ...overseerIds])];
}

export function supervisesTeam(userId: string, team: TeamSupervisors | undefined): boolean {
  return team !== undefined && listSupervisorIds(team).includes(userId);
}
