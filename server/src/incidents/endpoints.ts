import { idSchema, timestampInputSchema } from '@safety/core/fields';
import { incidentEndpoints } from '@safety/core/incidents/endpoints';
import { Problem } from '@safety/core/problem';
import { z } from 'zod';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { listIncidents, type IncidentKey } from './list-incidents';
import { isFeedQuery, readFeed } from './read-feed';
import { SerializedIncidentCache, serializePage } from './serialized-incidents';

const incidentKeySchema = z.object({ occurredAt: timestampInputSchema, id: idSchema });

function encodeCursor({ occurredAt, id }: IncidentKey): string {
  return Buffer.from(`${occurredAt} ${id}`).toString('base64url');
}

function decodeCursor(cursor: string): IncidentKey {
  const [occurredAt, id] = Buffer.from(cursor, 'base64url').toString().split(' ');
  const { data: key } = incidentKeySchema.safeParse({ occurredAt, id });
  if (!key) throw new Problem('invalid', 'cursor: Pass the cursor of the previous page unchanged.');
  return key;
}

export function createIncidentEndpoints(engine: Engine): EndpointHandler[] {
  const cache = new SerializedIncidentCache();
  return [
    handleEndpoint(incidentEndpoints.getIncident, ({ viewer, params }) =>
      engine.readRecord(viewer, 'incident', params.id),
    ),
    handleEndpoint(
      incidentEndpoints.listIncidents,
      async ({ viewer, query: { limit, cursor, ...filters } }) => {
        const page = { limit, after: cursor ? decodeCursor(cursor) : undefined };
        return engine.database.runInOrgScope(viewer.orgId, async (connection) => {
          if (isFeedQuery(filters, page)) {
            const incidents = await readFeed(connection, cache, viewer, filters, page);
            const lastIncident = incidents.length > limit ? incidents[limit - 1] : undefined;
            return serializePage(
              viewer,
              incidents.slice(0, limit),
              lastIncident ? encodeCursor(lastIncident.record) : null,
            );
          }
          const { items, hasMore } = await listIncidents(connection, viewer, filters, page);
          const lastItem = items.at(-1);
          return { items, cursor: hasMore && lastItem ? encodeCursor(lastItem) : null };
        });
      },
    ),
  ];
}
