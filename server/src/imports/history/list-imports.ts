import { importEndpoints, MAX_LISTED_IMPORTS } from '@safety/core/imports/endpoints';
import { handleEndpoint, type EndpointHandler } from '../../engine/endpoint-handler';
import type { Engine } from '../../engine/engine';

export function createListImportsEndpoint({ database }: Engine): EndpointHandler {
  return handleEndpoint(importEndpoints.listImports, async ({ viewer: { orgId } }) => {
    const items = await database.runInOrgScope(orgId, ({ db }) =>
      db
        .selectFrom('imports')
        .leftJoin('users', (join) => join.on('users.orgId', '=', orgId).onRef('users.id', '=', 'userId'))
        .select(['imports.id', 'kind', 'fileName', 'displayName as userName', 'startedAt'])
        .select(['createdCount', 'updatedCount', 'removedCount', 'undoneAt'])
        .where('imports.orgId', '=', orgId)
        .where((where) => where('createdCount', '>', 0).or('updatedCount', '>', 0))
        .orderBy('seq', 'desc')
        .limit(MAX_LISTED_IMPORTS)
        .execute(),
    );
    return { items };
  });
}
