import { isNil, omitBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Connection } from '../../database/connection';
import type { Database } from '../../database/database';
import type { Condition } from '../../database/visibility';
import { createNotFoundProblem } from '../../engine/writes/transaction';
import { createMatcher, findEqualValue } from '../protocol/filters';
import { USER_SCHEMA } from '../protocol/names';
import type { Resource, ResourcePage, ResourceQuery } from '../protocol/resources';
import { findEmail } from './account-fields';
import type { UserAttributes } from './attributes';

/** A filter without an index is tested on this many users at a time, so that an SOS never waits for a scan. */
const USERS_PER_SCAN = 500;

export interface DirectoryUser {
  id: string;
  email: string | null;
  displayName: string;
  active: boolean;
  /** The directory's last `active` was false. An admin may have changed the account since. */
  isInactiveInDirectory: boolean;
  /** Null, like the timestamps, for an account that the directory has never written. */
  attributes: UserAttributes | null;
  createdAt: string | null;
  updatedAt: string | null;
}

/** Someone whom an admin added with only a phone number has no name that a directory could know. */
function buildSource(orgId: string, condition: Condition): Condition {
  return sql`FROM users LEFT JOIN scim_users ON (scim_users.org_id, user_id) = (users.org_id, id)
    WHERE users.org_id = ${orgId} AND departure IS NULL AND (email IS NOT NULL OR user_id IS NOT NULL)
      AND ${condition}`;
}

export async function selectUsers(
  { db }: Connection,
  orgId: string,
  condition: Condition,
  { offset, limit } = { offset: 0, limit: USERS_PER_SCAN },
): Promise<DirectoryUser[]> {
  const { rows } = await sql<DirectoryUser>`
    SELECT id, email, display_name, active, attributes, scim_users.created_at, scim_users.updated_at,
      EXISTS (SELECT FROM scim_inactive_users AS inactive
        WHERE (inactive.org_id, inactive.user_id) = (users.org_id, users.id)) AS is_inactive_in_directory
    ${buildSource(orgId, condition)} ORDER BY id OFFSET ${offset} LIMIT ${limit}`.execute(db);
  return rows;
}

export async function requireUser(connection: Connection, orgId: string, id: string): Promise<DirectoryUser> {
  const [user] = await selectUsers(connection, orgId, sql`id = ${id}`);
  if (!user) throw createNotFoundProblem('user');
  return user;
}

export function matchEmail(email: string): Condition {
  return sql`id = (SELECT credentials.user_id FROM credentials WHERE credentials.email = ${email})`;
}

/** Until the directory writes an account, its `userName` is its email address. */
export function matchUserName(orgId: string, userName: string): Condition {
  const lowercaseName = userName.toLowerCase();
  return sql`id = coalesce(
      (SELECT named.user_id FROM scim_users AS named
        WHERE named.org_id = ${orgId} AND named.lowercase_user_name = ${lowercaseName}),
      (SELECT credentials.user_id FROM credentials WHERE credentials.email = ${lowercaseName}))
    AND coalesce(lowercase_user_name, email) = ${lowercaseName}`;
}

export function getAttributes({ attributes, email }: DirectoryUser): UserAttributes {
  return attributes ?? { userName: email ?? '' };
}

/** The directory's own attributes, with the account's name, state and address as they now are. */
export function presentUser(user: DirectoryUser): Resource {
  const { id, email, displayName, active, createdAt, updatedAt } = user;
  const attributes = getAttributes(user);
  const hasOwnEmail = email !== null && (!attributes.emails?.length || findEmail(attributes) !== email);
  const emails = hasOwnEmail ? [{ value: email, type: 'work', primary: true }] : attributes.emails;
  const timestamps = createdAt && updatedAt ? { created: createdAt, lastModified: updatedAt } : {};
  return {
    schemas: [USER_SCHEMA],
    id,
    ...omitBy({ ...attributes, displayName, active, emails }, isNil),
    meta: { resourceType: 'User', ...timestamps },
  };
}

/** Null if the filter needs a scan. */
function buildIndexedCondition(orgId: string, { filter }: ResourceQuery): Condition | null {
  if (!filter) return sql`true`;
  const userName = findEqualValue(filter, 'userName');
  if (userName !== undefined) return matchUserName(orgId, userName);
  const externalId = findEqualValue(filter, 'externalId');
  return externalId === undefined ? null : sql`external_id = ${externalId}`;
}

async function queryUsers(
  connection: Connection,
  orgId: string,
  condition: Condition,
  query: ResourceQuery,
): Promise<ResourcePage> {
  const [users, { rows }] = await Promise.all([
    selectUsers(connection, orgId, condition, query),
    sql<{ count: number }>`SELECT count(*) ${buildSource(orgId, condition)}`.execute(connection.db),
  ]);
  return { totalCount: rows[0]?.count ?? 0, resources: users.map(presentUser) };
}

async function scanUsers(
  database: Database,
  orgId: string,
  { filter, offset, limit }: ResourceQuery,
): Promise<ResourcePage> {
  const isMatch = filter ? createMatcher(filter) : () => true;
  const matches: Resource[] = [];
  let users: DirectoryUser[] = [];
  do {
    const lastId = users.at(-1)?.id;
    const condition: Condition = lastId ? sql`id > ${lastId}` : sql`true`;
    users = await database.runInOrgScope(orgId, (connection) => selectUsers(connection, orgId, condition));
    matches.push(...users.map(presentUser).filter(isMatch));
  } while (users.length === USERS_PER_SCAN);
  return { totalCount: matches.length, resources: matches.slice(offset, offset + limit) };
}

export function listUsers(database: Database, orgId: string, query: ResourceQuery): Promise<ResourcePage> {
  const condition = buildIndexedCondition(orgId, query);
  return condition
    ? database.runInOrgScope(orgId, (connection) => queryUsers(connection, orgId, condition, query))
    : scanUsers(database, orgId, query);
}
