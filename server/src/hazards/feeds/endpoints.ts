import type { TaskName } from '@safety/core/audit-labels';
import { hazardEndpoints, MAX_FEEDS, type FeedInput, type HazardFeed } from '@safety/core/hazards/endpoints';
import { Problem } from '@safety/core/problem';
import { toTimestamp } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import type { Connection } from '../../database/connection';
import { handleEndpoint, type EndpointHandler } from '../../engine/endpoint-handler';
import type { Engine } from '../../engine/engine';
import type { Transaction } from '../../engine/writes/transaction';
import type { OutboundHttp } from '../../outbound/outbound-http';
import type { FeedRow } from '../tables';
import type { FeedPoller } from './feed-poller';

function presentFeed(
  { orgId, url, dueAt, leaseId, cache, listings, ...feed }: FeedRow,
  now: number,
): HazardFeed {
  const { origin, pathname } = new URL(url);
  return { ...feed, displayUrl: origin + pathname, isPolling: leaseId !== null || Date.parse(dueAt) <= now };
}

function listFeeds({ db }: Connection, orgId: string): Promise<FeedRow[]> {
  return db.selectFrom('hazardFeeds').selectAll().where('orgId', '=', orgId).orderBy('name').execute();
}

/** Drops the cache and the lease, so the whole feed is read again under the new settings. */
async function saveFeed(tx: Transaction, id: string, input: FeedInput): Promise<FeedRow> {
  const feeds = await tx.readSql((connection) => listFeeds(connection, tx.orgId));
  const existing = feeds.find((feed) => feed.id === id);
  const url = input.url ?? existing?.url;
  if (!url)
    throw new Problem('invalid', 'A new feed needs a url.', [{ path: 'url', message: 'Enter an address' }]);
  if (!existing && feeds.length >= MAX_FEEDS)
    throw new Problem('conflict', `An organization has ${MAX_FEEDS} hazard feeds at most.`);

  const feed: FeedRow = {
    ...input,
    orgId: tx.orgId,
    id,
    url,
    dueAt: tx.timestamp,
    leaseId: null,
    cache: null,
    listings: existing?.url === url ? existing.listings : {},
    lastPollAt: null,
    lastSuccessAt: existing?.url === url ? existing.lastSuccessAt : null,
    error: null,
    report: null,
  };
  await tx.writeSql(({ db }) =>
    db
      .insertInto('hazardFeeds')
      .values(feed)
      .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet(feed))
      .execute(),
  );
  return feed;
}

/** A feed that is being polled keeps its lease. */
async function markFeedDue({ database, clock }: Engine, orgId: string, id: string): Promise<void> {
  const now = toTimestamp(clock.getTime());
  const feed = await database.runInOrgScope(orgId, ({ db }) =>
    db
      .updateTable('hazardFeeds')
      .set((row) => ({
        dueAt: row.case().when('leaseId', 'is', null).then(now).else(row.ref('dueAt')).end(),
      }))
      .where((where) => where.and({ orgId, id }))
      .returning('id')
      .executeTakeFirst(),
  );
  if (!feed) throw new Problem('not_found', 'This hazard feed does not exist.');
}

export function createFeedEndpoints(
  engine: Engine,
  http: OutboundHttp,
  poller: FeedPoller,
): EndpointHandler[] {
  function runAuditedTask<Result>(
    { orgId, userId }: Viewer,
    audit: { command: TaskName; recordId: string },
    run: (tx: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return engine.writer.runTask(orgId, 'routine', {
      audit: { ...audit, userId, recordType: 'hazardFeed' },
      run,
    });
  }

  return [
    handleEndpoint(hazardEndpoints.listFeeds, async ({ viewer: { orgId } }) => {
      const feeds = await engine.database.runInOrgScope(orgId, (connection) => listFeeds(connection, orgId));
      return { items: feeds.map((feed) => presentFeed(feed, engine.clock.getTime())) };
    }),

    handleEndpoint(hazardEndpoints.saveFeed, async ({ viewer, params: { id }, body }) => {
      if (body.url) http.assertUrlAllowed(body.url);
      const feed = await runAuditedTask(viewer, { command: 'hazards.saveFeed', recordId: id }, (tx) =>
        saveFeed(tx, id, body),
      );
      await poller.startDuePolls();
      return presentFeed(feed, engine.clock.getTime());
    }),

    handleEndpoint(hazardEndpoints.pollFeed, async ({ viewer, params: { id } }) => {
      await markFeedDue(engine, viewer.orgId, id);
      await poller.startDuePolls();
    }),

    handleEndpoint(hazardEndpoints.deleteFeed, async ({ viewer, params: { id } }) => {
      await runAuditedTask(viewer, { command: 'hazards.deleteFeed', recordId: id }, (tx) =>
        tx.writeSql(({ db }) =>
          db.deleteFrom('hazardFeeds').where('orgId', '=', tx.orgId).where('id', '=', id).execute(),
        ),
      );
    }),
  ];
}
