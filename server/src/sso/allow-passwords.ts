import { PASSWORD_LINK_LIFETIME_MS } from '@safety/core/administration/endpoints';
import { Problem } from '@safety/core/problem';
import { findCredentials } from '../accounts/credentials';
import { OPERATOR_USER_ID } from '../accounts/organizations';
import { saveLink } from '../administration/password-links';
import type { Engine } from '../engine/engine';
import { buildSettingsAudit, readSettings } from './settings';

/** The operator's way back in. Company sign-in stays set up, and nobody is signed out. */
export async function allowPasswords({ writer }: Engine, orgId: string): Promise<void> {
  await writer.runTask(orgId, 'routine', {
    audit: buildSettingsAudit({ orgId, userId: OPERATOR_USER_ID }, 'sso.allowPasswords'),
    run: (tx) =>
      tx.writeSql(({ db }) =>
        db.updateTable('ssoSettings').set({ isRequired: false }).where('orgId', '=', orgId).execute(),
      ),
  });
}

/** For an admin who has only ever used company sign-in. Resolves to the link's URL. */
export async function createAdminPasswordLink(engine: Engine, orgId: string, email: string): Promise<string> {
  const { PUBLIC_URL, PORT } = engine.settings;
  const userId = (await findCredentials(engine.database, email))?.userId;
  const [user] = await engine.loadRecords(orgId, 'user', userId ? [userId] : []);
  if (user?.role !== 'admin' || !user.active)
    throw new Problem('not_found', `${email} is not an active admin of this organization.`);
  const origin = PUBLIC_URL ?? (await readSettings(engine, orgId))?.origin ?? `http://localhost:${PORT}`;
  const { url } = await engine.writer.runTask(orgId, 'routine', {
    audit: {
      userId: OPERATOR_USER_ID,
      command: 'passwordLinks.create',
      recordType: 'user',
      recordId: user.id,
    },
    run: (tx) => saveLink(tx, user.id, origin, PASSWORD_LINK_LIFETIME_MS),
  });
  return url;
}
