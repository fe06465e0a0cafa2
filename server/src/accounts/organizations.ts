import { accountCommands } from '@safety/core/accounts/commands';
import { DEFAULT_RETENTION_DAYS, type Org, type User } from '@safety/core/accounts/records';
import { Problem } from '@safety/core/problem';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { NIL } from 'uuid';
import type { Engine } from '../engine/engine';
import { handleCommand } from '../engine/writes/handlers';
import { setPasswordHash } from './credentials';
import { assertCanHandleReports } from './report-handlers';
import { buildUser, saveUser } from './users';

/** The audit log's user id for whoever runs the command line. */
export const OPERATOR_USER_ID = NIL;

export interface NewOrganization {
  name: string;
  adminEmail: string;
  adminName: string;
  adminPasswordHash: string;
}

/** Matches an id, or a name in any letter case. */
export function findOrganizations(engine: Engine, nameOrId: string): Promise<Org[]> {
  return engine.database.runInSystemScope(({ db }) =>
    db
      .selectFrom('orgs')
      .selectAll()
      .where(sql<boolean>`lower(${nameOrId.trim()}) IN (lower(name), id::text)`)
      .execute(),
  );
}

export async function createOrganization(
  engine: Engine,
  input: NewOrganization,
): Promise<{ org: Org; admin: User }> {
  const existingOrgs = await findOrganizations(engine, input.name);
  if (existingOrgs.length > 0)
    throw new Problem('conflict', `An organization named "${input.name}" already exists.`);

  const orgId = randomUUID();
  const org: Org = {
    id: orgId,
    orgId,
    name: input.name,
    emergencyNumber: null,
    positionRetentionDays: DEFAULT_RETENTION_DAYS,
    historyRetentionDays: null,
    phoneCountry: null,
    hasSmsGateway: false,
    secondFactorRoles: [],
    confidentialHandlerIds: [],
    requiresAppLock: false,
  };
  const admin = buildUser({
    id: randomUUID(),
    orgId,
    email: input.adminEmail,
    displayName: input.adminName,
    role: 'admin',
  });
  await engine.writer.runTask(orgId, 'routine', {
    audit: { userId: OPERATOR_USER_ID, command: 'org.create', recordType: 'org', recordId: orgId },
    async run(tx) {
      await saveUser(tx, admin);
      tx.insert('org', org);
      await setPasswordHash(tx, admin.id, input.adminPasswordHash);
    },
  });
  return { org, admin };
}

export const updateOrgCommand = handleCommand(accountCommands.updateOrg, {
  async run(tx, { body }) {
    await assertCanHandleReports(tx, body.confidentialHandlerIds ?? []);
    tx.update('org', { ...(await tx.require('org', tx.orgId)), ...body });
  },
});
