import type { TaskName } from '@safety/core/audit-labels';
import { z } from 'zod';
import type { Connection } from '../database/connection';
import type { Tables } from '../database/tables';
import type { Engine } from '../engine/engine';
import { defineSecretKind } from '../engine/secrets/secrets';
import type { TaskAudit } from '../engine/writes/jobs';

export type SsoSettings = Tables['ssoSettings'];

export const CLIENT_SECRET = defineSecretKind('sso client secret', z.string());

export const CALLBACK_PATH = '/auth/sso/callback';

export function selectSettings({ db }: Connection, orgId: string): Promise<SsoSettings | undefined> {
  return db.selectFrom('ssoSettings').selectAll().where('orgId', '=', orgId).executeTakeFirst();
}

export function readSettings({ database }: Engine, orgId: string): Promise<SsoSettings | undefined> {
  return database.runInOrgScope(orgId, (connection) => selectSettings(connection, orgId));
}

/** A provider's subjects and secret hold for one issuer and client only. */
export function isSameClient(
  settings: SsoSettings | undefined,
  { issuer, clientId }: Pick<SsoSettings, 'issuer' | 'clientId'>,
): boolean {
  return settings?.issuer === issuer && settings.clientId === clientId;
}

/** One per organization, so that one provider's answer cannot be passed off as another's (RFC 9700, mix-up). */
export function getRedirectUri(
  engine: Engine,
  { orgId, origin }: Pick<SsoSettings, 'orgId' | 'origin'>,
): string {
  return new URL(`${CALLBACK_PATH}/${orgId}`, engine.settings.PUBLIC_URL ?? origin).href;
}

export function buildSettingsAudit(actor: { orgId: string; userId: string }, command: TaskName): TaskAudit {
  return { userId: actor.userId, command, recordType: 'org', recordId: actor.orgId };
}
