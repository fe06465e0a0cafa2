import {
  EMPTY_PROFILE,
  profileContentSchema,
  type OwnProfile,
  type ProfileContent,
} from '@safety/core/emergency-profiles/profile';
import { profileRefusals } from '@safety/core/emergency-profiles/refusals';
import { Problem } from '@safety/core/problem';
import { isEqual } from 'es-toolkit';
import type { Connection } from '../database/connection';
import { defineSecretKind, type Secrets } from '../engine/secrets/secrets';
import type { Transaction } from '../engine/writes/transaction';

const PROFILE_SECRET = defineSecretKind('emergency-profile', profileContentSchema);

export const UNSET_PROFILE: OwnProfile = { ...EMPTY_PROFILE, updatedAt: null };

export interface ProfileOwner {
  orgId: string;
  userId: string;
}

/** Null if it cannot be decrypted. */
export async function readProfile(
  { db }: Connection,
  secrets: Secrets,
  { orgId, userId }: ProfileOwner,
): Promise<OwnProfile | null> {
  const row = await db
    .selectFrom('emergencyProfiles')
    .select(['content', 'updatedAt'])
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) return UNSET_PROFILE;
  const opened = secrets.open(PROFILE_SECRET, userId, row.content);
  return opened.isReadable ? { ...opened.value, updatedAt: row.updatedAt } : null;
}

/** An unreadable profile must not pass for an empty one, which would say "no allergies". */
export async function requireProfile(
  connection: Connection,
  secrets: Secrets,
  owner: ProfileOwner,
): Promise<OwnProfile> {
  const profile = await readProfile(connection, secrets, owner);
  if (!profile) throw new Problem('conflict', profileRefusals.unreadable);
  return profile;
}

export async function deleteProfile({ db }: Connection, { orgId, userId }: ProfileOwner): Promise<void> {
  await db.deleteFrom('emergencyProfiles').where('orgId', '=', orgId).where('userId', '=', userId).execute();
}

/** Only edits that give every field replace a profile that cannot be decrypted, since its key may come back. */
export async function saveProfile(
  tx: Transaction,
  userId: string,
  edits: Partial<ProfileContent>,
): Promise<OwnProfile> {
  const owner = { orgId: tx.orgId, userId };
  const read = profileContentSchema.safeParse(edits).success ? readProfile : requireProfile;
  const stored = await tx.readSql((connection) => read(connection, tx.secrets, owner));
  const content = profileContentSchema.parse({ ...stored, ...edits });
  if (stored && isEqual({ ...content, updatedAt: stored.updatedAt }, stored)) return stored;
  if (isEqual(content, EMPTY_PROFILE)) {
    await tx.writeSql((connection) => deleteProfile(connection, owner));
    return UNSET_PROFILE;
  }

  const values = { content: tx.secrets.seal(PROFILE_SECRET, userId, content), updatedAt: tx.timestamp };
  await tx.writeSql(({ db }) =>
    db
      .insertInto('emergencyProfiles')
      .values({ ...owner, ...values })
      .onConflict((conflict) => conflict.columns(['orgId', 'userId']).doUpdateSet(values))
      .execute(),
  );
  return { ...content, updatedAt: tx.timestamp };
}
