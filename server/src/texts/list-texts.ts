import { redactRecord } from '@safety/core/records';
import { textEndpoints, type ListedText } from '@safety/core/texts/endpoints';
import { compact, pick, uniq } from 'es-toolkit';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';

export function createListTextsEndpoint(engine: Engine): EndpointHandler {
  return handleEndpoint(textEndpoints.listTexts, async ({ viewer, query: { until = 'infinity', limit } }) => {
    const texts = await engine.database.runInOrgScope(viewer.orgId, (connection) =>
      connection
        .selectVisible(viewer, 'text')
        .selectAll()
        .where('kind', '<>', 'outgoing')
        .where('at', '<=', until)
        .orderBy('at', 'desc')
        .limit(limit)
        .execute(),
    );
    const warnings = await engine.loadRecords(
      viewer.orgId,
      'duressWarning',
      uniq(compact(texts.map(({ userId }) => userId))),
    );
    // The viewer's own number stays, since its absence would give their duress away.
    const isNumberHidden = (userId: string | null): boolean =>
      userId !== viewer.userId && warnings.some(({ id }) => id === userId);
    const items = texts.map((text): ListedText => ({
      from: isNumberHidden(text.userId) ? null : text.number,
      ...pick(redactRecord(viewer, 'text', text), ['id', 'text', 'userId', 'userName', 'at', 'verification']),
    }));
    return { items };
  });
}
