import { isHiddenKind, listOpenCauses } from '@safety/core/emergencies/causes';
import { MAX_DISCLOSURE_COUNT } from '@safety/core/emergencies/endpoints';
import type { Emergency } from '@safety/core/emergencies/records';
import type { ProfileRead } from '@safety/core/emergency-profiles/endpoints';
import { sql } from 'kysely';
import type { Connection } from '../database/connection';
import { isShownOnCause } from '../emergencies/handling';
import type { ProfileOwner } from './stored-profiles';
import type { Disclosure } from './tables';

/** A read that only a hidden cause made possible would give that cause away. */
function getDisclosure(emergency: Emergency, readerId: string): Disclosure {
  const isExplained = listOpenCauses(emergency).some(
    (cause) => !isHiddenKind(cause.kind) && isShownOnCause(emergency, cause, readerId),
  );
  if (isExplained || !isHiddenKind(emergency.kind)) return 'always';
  return emergency.kind === 'duress' ? 'never' : 'closed';
}

export async function recordRead(
  { db }: Connection,
  emergency: Emergency,
  readerId: string,
  at: string,
): Promise<void> {
  const { orgId, id: emergencyId, subjectId: userId } = emergency;
  const disclosure = getDisclosure(emergency, readerId);
  await db
    .insertInto('emergencyProfileReads')
    .values({
      orgId,
      userId,
      emergencyId,
      readerId,
      disclosure,
      readCount: 1,
      firstReadAt: at,
      lastReadAt: at,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'userId', 'emergencyId', 'readerId', 'disclosure'])
        .doUpdateSet({ readCount: sql`emergency_profile_reads.read_count + 1`, lastReadAt: at }),
    )
    .execute();
}

export async function hasRead(
  { db }: Connection,
  { orgId, id, subjectId }: Emergency,
  readerId: string,
): Promise<boolean> {
  const read = await db
    .selectFrom('emergencyProfileReads')
    .select('readCount')
    .where('orgId', '=', orgId)
    .where('userId', '=', subjectId)
    .where('emergencyId', '=', id)
    .where('readerId', '=', readerId)
    .executeTakeFirst();
  return read !== undefined;
}

export function listOwnReads({ db }: Connection, { orgId, userId }: ProfileOwner): Promise<ProfileRead[]> {
  return db
    .selectFrom('emergencyProfileReads as reads')
    .innerJoin('users', (join) =>
      join.onRef('users.orgId', '=', 'reads.orgId').onRef('users.id', '=', 'readerId'),
    )
    .select(['displayName as readerName', 'readCount', 'firstReadAt', 'lastReadAt'])
    .where('reads.orgId', '=', orgId)
    .where('reads.userId', '=', userId)
    .where(
      sql<boolean>`(disclosure = 'always' OR disclosure = 'closed' AND NOT EXISTS (
        SELECT FROM emergencies WHERE org_id = ${orgId} AND id = reads.emergency_id AND closed_at IS NULL))`,
    )
    .orderBy('lastReadAt', 'desc')
    .limit(MAX_DISCLOSURE_COUNT)
    .execute();
}

export async function deleteReads({ db }: Connection, { orgId, userId }: ProfileOwner): Promise<void> {
  await db
    .deleteFrom('emergencyProfileReads')
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .execute();
}
