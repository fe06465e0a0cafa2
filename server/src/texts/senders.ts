import { isSamePhoneNumber, SHARED_SUFFIX_LENGTH } from '@safety/core/accounts/phone-numbers';
import type { User } from '@safety/core/accounts/records';
import type { Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import { NIL } from 'uuid';
import type { Engine } from '../engine/engine';

/** Bounds the emergencies that one text raises when colleagues share a phone. */
const MAX_SENDERS = 5;

/** The active members who have `number` or, if there are none, the deactivated ones. */
export async function findSenders({ database }: Engine, orgId: string, number: string): Promise<User[]> {
  const suffix = number.replace(/\D/g, '').slice(-SHARED_SUFFIX_LENGTH);
  if (suffix.length < SHARED_SUFFIX_LENGTH) return [];
  const candidates = await database.runInOrgScope(orgId, ({ db }) =>
    db
      .selectFrom('users')
      .selectAll()
      .where('orgId', '=', orgId)
      .where('departure', 'is', null)
      // A number that could not be normalized is still stored as it was typed.
      .where(sql<boolean>`translate(phone, ' ().-', '') LIKE ${`%${suffix}`}`)
      .orderBy('id')
      .execute(),
  );
  const members = candidates.filter(({ phone }) => phone && isSamePhoneNumber(phone, number));
  const activeMembers = members.filter(({ active }) => active);
  return (activeMembers.length > 0 ? activeMembers : members).slice(0, MAX_SENDERS);
}

/** A text has no session, and acts only for its sender, never for the teams that they manage. */
export function toViewer({ id: userId, orgId, displayName, role, language, teamIds }: User): Viewer {
  return { orgId, userId, sessionId: NIL, displayName, role, language, teamIds, managedTeamIds: [] };
}
