import type { TaskName } from '@safety/core/audit-labels';
import { createFieldProblem, Problem } from '@safety/core/problem';
import { isInDomains } from '@safety/core/sso/email-domains';
import { ssoEndpoints, type SsoInput, type SsoStatus } from '@safety/core/sso/endpoints';
import type { Viewer } from '@safety/core/viewer';
import type { Connection } from '../database/connection';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';
import { getLinkOrigin } from '../http/link-origin';
import { selectSubject, unlinkIdentity } from './identities';
import { findIssuerFault } from './issuer';
import type { ProviderClient } from './provider';
import {
  buildSettingsAudit,
  CLIENT_SECRET,
  getRedirectUri,
  isSameClient,
  readSettings,
  selectSettings,
  type SsoSettings,
} from './settings';

async function readStatus(engine: Engine, orgId: string, origin: string): Promise<SsoStatus> {
  const [settings, identities] = await engine.database.runInOrgScope(orgId, (connection) =>
    Promise.all([
      selectSettings(connection, orgId),
      connection.db.selectFrom('ssoIdentities').select('userId').where('orgId', '=', orgId).execute(),
    ]),
  );
  return {
    redirectUri: getRedirectUri(engine, settings ?? { orgId, origin }),
    settings: settings
      ? {
          issuer: settings.issuer,
          clientId: settings.clientId,
          emailDomains: settings.emailDomains,
          required: settings.isRequired,
        }
      : null,
    linkedUserIds: identities.map(({ userId }) => userId),
  };
}

/** The links to the provider's accounts and the attempts in progress go too, by foreign key. */
async function deleteSettings({ db }: Connection, orgId: string): Promise<void> {
  await db.deleteFrom('ssoSettings').where('orgId', '=', orgId).execute();
}

async function hasSignedInWithSso(tx: Transaction, userId: string, emailDomains: string[]): Promise<boolean> {
  const subject = await tx.readSql((connection) => selectSubject(connection, tx.orgId, userId));
  return subject !== undefined && isInDomains((await tx.require('user', userId)).email, emailDomains);
}

async function saveSettings(tx: Transaction, admin: Viewer, input: SsoInput, origin: string): Promise<void> {
  const { orgId } = tx;
  const { issuer, clientId, clientSecret, emailDomains } = input;
  const previous = await tx.readSql((connection) => selectSettings(connection, orgId));
  const kept = isSameClient(previous, input) ? previous : undefined;

  const sealedClientSecret = clientSecret
    ? tx.secrets.seal(CLIENT_SECRET, orgId, clientSecret)
    : kept?.sealedClientSecret;
  if (!sealedClientSecret) throw createFieldProblem('clientSecret', 'Enter the secret of this client');
  const isRequired = input.required ?? previous?.isRequired ?? false;
  if (
    isRequired &&
    !kept?.isRequired &&
    !(kept && (await hasSignedInWithSso(tx, admin.userId, emailDomains)))
  ) {
    throw new Problem(
      'conflict',
      'Company sign-in can be required only after you have signed in through this provider yourself. Until then, allow passwords.',
    );
  }

  const settings = { issuer, clientId, sealedClientSecret, emailDomains, isRequired };
  await tx.writeSql(async (connection) => {
    if (!kept) await deleteSettings(connection, orgId);
    await connection.db
      .insertInto('ssoSettings')
      // An update keeps `origin`, which is registered with the provider.
      .values({ orgId, origin: previous?.origin ?? origin, ...settings })
      .onConflict((conflict) => conflict.column('orgId').doUpdateSet(settings))
      .execute();
  });
}

async function assertUsableIssuer(provider: ProviderClient, { issuer, clientId }: SsoInput): Promise<void> {
  const issuerFault = findIssuerFault(issuer);
  if (issuerFault) throw createFieldProblem('issuer', issuerFault);
  const discoveryFault = await provider.findDiscoveryFault(issuer, clientId);
  if (discoveryFault)
    throw createFieldProblem('issuer', `No OpenID Connect provider can be used there. ${discoveryFault}`);
}

function getSaveCommand(previous: SsoSettings | undefined, input: SsoInput): TaskName {
  if (
    !isSameClient(previous, input) ||
    input.required === undefined ||
    input.required === previous?.isRequired
  )
    return 'sso.save';
  return input.required ? 'sso.require' : 'sso.allowPasswords';
}

export function createAdminEndpoints(engine: Engine, provider: ProviderClient): EndpointHandler[] {
  return [
    handleEndpoint(ssoEndpoints.getSettings, ({ viewer, request }) =>
      readStatus(engine, viewer.orgId, getLinkOrigin(engine, request)),
    ),

    handleEndpoint(ssoEndpoints.saveSettings, async ({ viewer, body, request }) => {
      const origin = getLinkOrigin(engine, request);
      const previous = await readSettings(engine, viewer.orgId);
      // Only a new issuer is checked, so that passwords can be allowed while the provider is down.
      if (previous?.issuer !== body.issuer) await assertUsableIssuer(provider, body);
      await engine.writer.runTask(viewer.orgId, 'routine', {
        audit: buildSettingsAudit(viewer, getSaveCommand(previous, body)),
        run: (tx) => saveSettings(tx, viewer, body, origin),
      });
      return readStatus(engine, viewer.orgId, origin);
    }),

    handleEndpoint(ssoEndpoints.deleteSettings, ({ viewer }) =>
      engine.writer.runTask(viewer.orgId, 'routine', {
        audit: buildSettingsAudit(viewer, 'sso.delete'),
        run: (tx) => tx.writeSql((connection) => deleteSettings(connection, tx.orgId)),
      }),
    ),

    handleEndpoint(ssoEndpoints.unlinkUser, ({ viewer, params }) =>
      engine.writer.runTask(viewer.orgId, 'routine', {
        audit: { userId: viewer.userId, command: 'sso.unlink', recordType: 'user', recordId: params.id },
        run: async (tx) => unlinkIdentity(tx, (await tx.require('user', params.id)).id),
      }),
    ),
  ];
}
