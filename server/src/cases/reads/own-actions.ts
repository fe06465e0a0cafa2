import { listOwnActions } from '@safety/core/cases/actions';
import type { OwnAction } from '@safety/core/cases/views';
import type { Viewer } from '@safety/core/viewer';
import { compact, sortBy } from 'es-toolkit';
import type { Connection } from '../../database/connection';
import { matchMember, matchOwner, readVisibleState } from '../access';

/** An owner who is not a member gets the action's title and times, and nothing else of its case. */
export async function readOwnActions(connection: Connection, viewer: Viewer): Promise<OwnAction[]> {
  const { orgId, userId, frozenView } = viewer;
  // An action that a member takes on under duress exists only in their own view of the case.
  const conditions = compact([matchOwner(userId), frozenView && matchMember(userId)]);
  const storedCases = await connection.db
    .selectFrom('cases')
    .selectAll()
    .where('orgId', '=', orgId)
    .where((eb) => eb.or(conditions))
    .execute();
  const records = await Promise.all(
    storedCases.map((stored) => readVisibleState(connection, viewer, stored)),
  );
  const actions = records.flatMap((record) =>
    listOwnActions(record, userId).map(({ ownerId, createdAt, ...action }) => ({
      caseId: record.id,
      ...action,
    })),
  );
  return sortBy(actions, [({ doneAt }) => doneAt !== null, 'dueAt', 'id']);
}
