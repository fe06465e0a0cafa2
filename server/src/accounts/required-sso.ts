import { Problem } from '@safety/core/problem';
import { isInDomains } from '@safety/core/sso/email-domains';
import { ssoRefusals } from '@safety/core/sso/messages';
import type { Database } from '../database/database';

/** The email domains whose people must use company sign-in, and so have no use for a password. */
export async function readSsoOnlyDomains(database: Database, orgId: string): Promise<string[]> {
  const settings = await database.runInOrgScope(orgId, ({ db }) =>
    db
      .selectFrom('ssoSettings')
      .select('emailDomains')
      .where('orgId', '=', orgId)
      .where('isRequired', '=', true)
      .executeTakeFirst(),
  );
  return settings?.emailDomains ?? [];
}

export async function isSsoRequired(database: Database, orgId: string, email: string): Promise<boolean> {
  return isInDomains(email, await readSsoOnlyDomains(database, orgId));
}

/** Call it only after a right password, since the refusal reveals that the account exists. */
export async function assertPasswordAllowed(database: Database, orgId: string, email: string): Promise<void> {
  if (await isSsoRequired(database, orgId, email)) throw new Problem('sso_required', ssoRefusals.required);
}
