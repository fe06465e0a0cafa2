import type { Reader } from '@safety/core/privacy/records';
import type { Viewer } from '@safety/core/viewer';
import { keyBy, sortBy } from 'es-toolkit';
import type { Engine } from '../engine/engine';
import { GRANT_SOURCE_TYPES, listGrants, listGrantsOver, listReaders, listUserIds } from './grants';

/** Everyone else with a standing right to read the viewer's position. */
export async function readReaders(engine: Engine, { orgId, userId, teamIds }: Viewer): Promise<Reader[]> {
  // A source belongs to a team or to the organization, and has its id.
  const grantLists = await Promise.all(
    GRANT_SOURCE_TYPES.map(async (type) =>
      (await engine.loadRecords(orgId, type, [orgId, ...teamIds])).flatMap((record) =>
        listGrants(type, record),
      ),
    ),
  );
  const grants = listGrantsOver(grantLists.flat(), teamIds).filter(({ readerId }) => readerId !== userId);
  const usersById = keyBy(await engine.loadRecords(orgId, 'user', listUserIds(grants)), ({ id }) => id);
  return sortBy(
    listReaders(grants, (id) => usersById[id]),
    ['name'],
  );
}
