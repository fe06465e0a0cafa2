import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Connection } from '../../database/connection';
import { createNotFoundProblem } from '../../engine/writes/transaction';
import { createMatcher, findEqualValue } from '../protocol/filters';
import { GROUP_SCHEMA } from '../protocol/names';
import type { Resource, ResourcePage, ResourceQuery } from '../protocol/resources';

export interface DirectoryGroup {
  id: string;
  displayName: string;
  externalId: string | null;
}

interface Member {
  teamId: string;
  value: string;
  display: string;
}

export function selectGroups({ db }: Connection, orgId: string, id?: string): Promise<DirectoryGroup[]> {
  const query = db
    .selectFrom('teams')
    .leftJoin('scimGroups', (join) =>
      join.onRef('scimGroups.orgId', '=', 'teams.orgId').onRef('teamId', '=', 'id'),
    )
    .select(['id', 'name as displayName', 'externalId'])
    .where('teams.orgId', '=', orgId)
    .orderBy('id');
  return (id ? query.where('id', '=', id) : query).execute();
}

export async function requireGroup(
  connection: Connection,
  orgId: string,
  id: string,
): Promise<DirectoryGroup> {
  const [group] = await selectGroups(connection, orgId, id);
  if (!group) throw createNotFoundProblem('team');
  return group;
}

/** Leaves out the members added by hand, whom a directory would take for its own mistake and remove. */
export function selectMembers({ db }: Connection, orgId: string, teamIds: string[]): Promise<Member[]> {
  return db
    .selectFrom('scimMembers')
    .innerJoin('users', (join) =>
      join.onRef('users.orgId', '=', 'scimMembers.orgId').onRef('id', '=', 'userId'),
    )
    .select(['teamId', 'id as value', 'displayName as display'])
    .where('scimMembers.orgId', '=', orgId)
    .where(sql<boolean>`team_id = ANY (${teamIds}::uuid[]) AND team_id = ANY (team_ids)`)
    .orderBy('id')
    .execute();
}

export async function presentGroups(
  connection: Connection,
  orgId: string,
  groups: DirectoryGroup[],
  needsMembers: boolean,
): Promise<Resource[]> {
  const teamIds = groups.map(({ id }) => id);
  const members = needsMembers ? await selectMembers(connection, orgId, teamIds) : [];
  const membersByTeamId = groupBy(members, ({ teamId }) => teamId);
  return groups.map(({ id, displayName, externalId }) => ({
    schemas: [GROUP_SCHEMA],
    id,
    displayName,
    ...(externalId !== null && { externalId }),
    members: (membersByTeamId[id] ?? []).map(({ value, display }) => ({ value, display })),
    meta: { resourceType: 'Group' },
  }));
}

export async function listGroups(
  connection: Connection,
  orgId: string,
  { filter, offset, limit, isRequested }: ResourceQuery,
): Promise<ResourcePage> {
  let groups = await selectGroups(connection, orgId);
  if (filter) {
    const isLookup = ['displayName', 'externalId'].some((name) => findEqualValue(filter, name) !== undefined);
    const isMatch = createMatcher(filter);
    const resources = await presentGroups(connection, orgId, groups, !isLookup);
    groups = groups.filter((_group, index) => isMatch(resources[index]));
  }
  const page = groups.slice(offset, offset + limit);
  return {
    totalCount: groups.length,
    resources: await presentGroups(connection, orgId, page, isRequested('members')),
  };
}
