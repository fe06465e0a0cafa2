import type { User } from '@safety/core/accounts/records';
import { parseInput } from '@safety/core/problem';
import { DIRECTORY_ACTOR } from '@safety/core/scim/task-labels';
import { isEqual } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { buildUser, saveUser } from '../../accounts/users';
import { removeUser } from '../../administration/remove-user';
import type { Engine } from '../../engine/engine';
import type { Transaction } from '../../engine/writes/transaction';
import { runDirectoryTask } from '../directory-task';
import { ScimProblem } from '../protocol/errors';
import type { ResourceService } from '../protocol/resources';
import { applyChangedAttributes, findEmail, getNewAccountFields } from './account-fields';
import {
  activeSchema,
  findPatchedActive,
  patchAttributes,
  userAttributesSchema,
  type UserAttributes,
} from './attributes';
import { choosePhoneNumber } from './phone-number';
import {
  getAttributes,
  listUsers,
  matchEmail,
  matchUserName,
  presentUser,
  requireUser,
  selectUsers,
  type DirectoryUser,
} from './read-users';

type EditAttributes = (previous: UserAttributes) => UserAttributes;

function readUser({ database }: Engine, orgId: string, id: string): Promise<DirectoryUser> {
  return database.runInOrgScope(orgId, (connection) => requireUser(connection, orgId, id));
}

async function saveDirectoryUser(
  tx: Transaction,
  user: User,
  previous: UserAttributes | null,
  attributes: UserAttributes,
): Promise<void> {
  const { orgId, timestamp } = tx;
  const [namesake] = await tx.readSql((connection) =>
    selectUsers(connection, orgId, matchUserName(orgId, attributes.userName)),
  );
  if (namesake && namesake.id !== user.id)
    throw new ScimProblem('uniqueness', 'Another user already has this userName.');

  await saveUser(tx, { ...user, phone: await choosePhoneNumber(tx, user, previous, attributes) });
  const row = {
    lowercaseUserName: attributes.userName.toLowerCase(),
    externalId: attributes.externalId ?? null,
    attributes,
    updatedAt: timestamp,
  };
  await tx.writeSql(({ db }) =>
    db
      .insertInto('scimUsers')
      .values({ orgId, userId: user.id, createdAt: timestamp, ...row })
      .onConflict((conflict) => conflict.columns(['orgId', 'userId']).doUpdateSet(row))
      .execute(),
  );
}

async function saveDirectoryState(tx: Transaction, userId: string, active: boolean): Promise<void> {
  const row = { orgId: tx.orgId, userId };
  await tx.writeSql(async ({ db }) => {
    await db
      .deleteFrom('scimInactiveUsers')
      .where((where) => where.and(row))
      .execute();
    if (!active) await db.insertInto('scimInactiveUsers').values(row).execute();
  });
}

async function setActive(engine: Engine, orgId: string, id: string, active: boolean): Promise<void> {
  const command = active ? 'scim.reactivateUser' : 'scim.deactivateUser';
  await runDirectoryTask(engine, { orgId, command, recordType: 'user', recordId: id }, async (tx) => {
    await saveUser(tx, { ...(await tx.require('user', id)), active });
    await saveDirectoryState(tx, id, active);
  });
}

async function saveAttributes(
  engine: Engine,
  orgId: string,
  id: string,
  edit: EditAttributes,
): Promise<void> {
  const task = { orgId, command: 'scim.updateUser', recordType: 'user', recordId: id } as const;
  await runDirectoryTask(engine, task, async (tx) => {
    const previous = getAttributes(await tx.readSql((connection) => requireUser(connection, orgId, id)));
    const attributes = edit(previous);
    const user = applyChangedAttributes(await tx.require('user', id), previous, attributes);
    await saveDirectoryUser(tx, user, previous, attributes);
  });
}

/** A deactivation commits first and by itself, so that a refusal of another attribute cannot keep a leaver in. */
async function updateUser(
  engine: Engine,
  orgId: string,
  id: string,
  active: boolean | null | undefined,
  edit: EditAttributes,
): Promise<void> {
  const user = await readUser(engine, orgId, id);
  if (active === false && (user.active || !user.isInactiveInDirectory))
    await setActive(engine, orgId, id, false);
  const previous = getAttributes(user);
  if (!isEqual(edit(previous), previous)) await saveAttributes(engine, orgId, id, edit);
  // Directories repeat `active: true` with every update, which must not undo a deactivation by hand.
  if (active === true && user.isInactiveInDirectory) await setActive(engine, orgId, id, true);
}

/** The account that an admin made for this address, which a directory that looks people up by login name cannot find. */
async function findAdoptableUser(
  { database }: Engine,
  orgId: string,
  attributes: UserAttributes,
): Promise<DirectoryUser | undefined> {
  const email = findEmail(attributes);
  if (!email || email === attributes.userName.toLowerCase()) return undefined;
  const [user] = await database.runInOrgScope(orgId, (connection) =>
    selectUsers(connection, orgId, matchEmail(email)),
  );
  return user?.attributes === null ? user : undefined;
}

async function createUser(engine: Engine, orgId: string, body: unknown): Promise<string> {
  const attributes = parseInput(userAttributesSchema, body);
  const { active } = parseInput(activeSchema, body);
  const existingUser = await findAdoptableUser(engine, orgId, attributes);
  if (existingUser) {
    await updateUser(engine, orgId, existingUser.id, active, () => attributes);
    return existingUser.id;
  }

  const id = randomUUID();
  const user = buildUser({
    id,
    orgId,
    role: 'worker',
    active: active ?? true,
    ...getNewAccountFields(attributes),
  });
  await runDirectoryTask(
    engine,
    { orgId, command: 'scim.createUser', recordType: 'user', recordId: id },
    async (tx) => {
      await saveDirectoryUser(tx, user, null, attributes);
      if (!user.active) await saveDirectoryState(tx, id, false);
    },
  );
  return id;
}

/** Roles and teams are never read from a user's attributes. */
export function createUserService(engine: Engine): ResourceService {
  return {
    list: (orgId, query) => listUsers(engine.database, orgId, query),
    get: async (orgId, id) => presentUser(await readUser(engine, orgId, id)),
    create: (orgId, body) => createUser(engine, orgId, body),
    async replace(orgId, id, body) {
      const sent = parseInput(userAttributesSchema, body);
      // A directory sends only the attributes that it maps, so those that it leaves out stay.
      await updateUser(engine, orgId, id, parseInput(activeSchema, body).active, (previous) => ({
        ...previous,
        ...sent,
      }));
    },
    patch: (orgId, id, operations) =>
      updateUser(engine, orgId, id, findPatchedActive(operations), (previous) =>
        patchAttributes(previous, operations),
      ),
    async remove(orgId, id) {
      await readUser(engine, orgId, id);
      await runDirectoryTask(
        engine,
        { orgId, command: 'scim.removeUser', recordType: 'user', recordId: id },
        (tx) => removeUser(engine, tx, DIRECTORY_ACTOR, id),
      );
    },
  };
}
