import type { User } from '@safety/core/accounts/records';
import type { Viewer } from '@safety/core/viewer';
import { NIL } from 'uuid';
import { selectUsersByNumber } from '../accounts/phone-numbers';
import type { Engine } from '../engine/engine';

/** Bounds the emergencies that one text raises when colleagues share a phone. */
const MAX_SENDERS = 5;

/** The active members who have `number` or, if there are none, the deactivated ones. */
export async function findSenders({ database }: Engine, orgId: string, number: string): Promise<User[]> {
  const members = await database.runInOrgScope(orgId, (connection) =>
    selectUsersByNumber(connection, orgId, number),
  );
  const activeMembers = members.filter(({ active }) => active);
  return (activeMembers.length > 0 ? activeMembers : members).slice(0, MAX_SENDERS);
}

/** A text has no session, and acts only for its sender, never for the teams that they manage. */
export function toViewer({ id: userId, orgId, displayName, role, language, teamIds }: User): Viewer {
  return { orgId, userId, sessionId: NIL, displayName, role, language, teamIds, managedTeamIds: [] };
}
