import { teamSchema, type Team } from '@safety/core/accounts/records';
import { idSchema } from '@safety/core/fields';
import { chunk, invariant, isEqual } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { saveTeam } from '../../accounts/teams';
import { deleteTeam } from '../../administration/delete-team';
import type { Engine } from '../../engine/engine';
import type { Transaction } from '../../engine/writes/transaction';
import { runDirectoryTask } from '../directory-task';
import { ScimProblem } from '../protocol/errors';
import type { Operation } from '../protocol/patch';
import type { ResourceService } from '../protocol/resources';
import { saveMemberships } from './members';
import { parseGroup, planGroup, type GroupAttributes } from './plan-group';
import { listGroups, presentGroups, requireGroup, selectGroups, selectMembers } from './read-groups';

/** Bounds how long an SOS can wait behind one transaction of a large group. */
const MEMBERS_PER_JOB = 20;

async function saveGroup(tx: Transaction, team: Team, attributes: GroupAttributes): Promise<void> {
  const { orgId } = tx;
  const { displayName, externalId = null } = attributes;
  const groups = await tx.readSql((connection) => selectGroups(connection, orgId));
  const namesakes = groups.filter((group) => group.displayName.toLowerCase() === displayName.toLowerCase());
  if (namesakes.length > 0 && !namesakes.some(({ id }) => id === team.id))
    throw new ScimProblem('uniqueness', 'Another group already has this displayName.');

  await saveTeam(tx, { ...team, name: displayName });
  await tx.writeSql(({ db }) =>
    db
      .insertInto('scimGroups')
      .values({ orgId, teamId: team.id, externalId })
      .onConflict((conflict) => conflict.columns(['orgId', 'teamId']).doUpdateSet({ externalId }))
      .execute(),
  );
}

async function changeMembers(
  engine: Engine,
  orgId: string,
  teamId: string,
  memberChanges: Map<string, boolean>,
): Promise<void> {
  const task = { orgId, command: 'scim.updateMembers', recordType: 'team', recordId: teamId } as const;
  const changes = [...memberChanges].filter(([id]) => idSchema.safeParse(id).success);
  for (const jobChanges of chunk(changes, MEMBERS_PER_JOB))
    await runDirectoryTask(engine, task, (tx) => saveMemberships(tx, teamId, new Map(jobChanges)));
}

async function createGroup(engine: Engine, orgId: string, body: unknown): Promise<string> {
  const { displayName, operations } = parseGroup(body);
  const { attributes, memberChanges } = planGroup({ displayName }, [], operations);
  const id = randomUUID();
  const team = teamSchema.parse({
    id,
    orgId,
    name: displayName,
    managerIds: [],
    responderIds: [],
    emergencyNumber: null,
  });
  await runDirectoryTask(
    engine,
    { orgId, command: 'scim.createTeam', recordType: 'team', recordId: id },
    (tx) => saveGroup(tx, team, attributes),
  );
  await changeMembers(engine, orgId, id, memberChanges);
  return id;
}

async function patchGroup(engine: Engine, orgId: string, id: string, operations: Operation[]): Promise<void> {
  const [{ displayName, externalId }, members] = await engine.database.runInOrgScope(orgId, (connection) =>
    Promise.all([requireGroup(connection, orgId, id), selectMembers(connection, orgId, [id])]),
  );
  const previous = { displayName, externalId };
  const memberIds = members.map(({ value }) => value);
  const { attributes, memberChanges } = planGroup(previous, memberIds, operations);
  if (!isEqual(attributes, previous)) {
    const task = { orgId, command: 'scim.updateTeam', recordType: 'team', recordId: id } as const;
    await runDirectoryTask(engine, task, async (tx) =>
      saveGroup(tx, await tx.require('team', id), attributes),
    );
  }
  // Okta sends the whole list for each change.
  for (const memberId of memberIds) if (memberChanges.get(memberId)) memberChanges.delete(memberId);
  await changeMembers(engine, orgId, id, memberChanges);
}

/** A group is a team. Its managers, responders and settings are never the directory's to change. */
export function createGroupService(engine: Engine): ResourceService {
  const { database } = engine;
  return {
    list: (orgId, query) =>
      database.runInOrgScope(orgId, (connection) => listGroups(connection, orgId, query)),
    get: (orgId, id, { isRequested }) =>
      database.runInOrgScope(orgId, async (connection) => {
        const group = await requireGroup(connection, orgId, id);
        const [resource] = await presentGroups(connection, orgId, [group], isRequested('members'));
        invariant(resource, 'presentGroups must return one resource per group');
        return resource;
      }),
    create: (orgId, body) => createGroup(engine, orgId, body),
    replace: (orgId, id, body) => patchGroup(engine, orgId, id, parseGroup(body).operations),
    patch: (orgId, id, operations) => patchGroup(engine, orgId, id, operations),
    remove: (orgId, id) =>
      runDirectoryTask(
        engine,
        { orgId, command: 'scim.deleteTeam', recordType: 'team', recordId: id },
        (tx) => deleteTeam(engine, tx, id),
      ),
  };
}
