import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import { sql } from 'kysely';
import type { Engine } from '../engine/engine';
import { defineGapKind } from '../engine/readiness-gaps';

const createUnreadableProfileGaps = defineGapKind('unreadable_emergency_profiles', () => ({
  description:
    "Some emergency profiles cannot be read, because the server's encryption key was lost. Ask everyone to check their own",
  remedy: { label: 'List people', path: '/people' },
}));

/** One gap that names nobody, because an admin may not learn who has a profile. */
export async function listUnreadableProfileGaps(
  { database, secrets }: Engine,
  orgId: string,
): Promise<ReadinessGap[]> {
  const unreadableProfile = await database.runInOrgScope(orgId, ({ db }) =>
    db
      .selectFrom('emergencyProfiles')
      .select('userId')
      .where('orgId', '=', orgId)
      .where(sql<boolean>`split_part(content, '.', 1) <> ALL (${secrets.keyIds})`)
      .limit(1)
      .executeTakeFirst(),
  );
  return createUnreadableProfileGaps(unreadableProfile ? [{ id: orgId, name: 'Emergency profiles' }] : []);
}
