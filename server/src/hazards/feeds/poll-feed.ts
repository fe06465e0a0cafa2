import type { FeedReport } from '@safety/core/hazards/endpoints';
import { chunk, compact, orderBy } from 'es-toolkit';
import type { Engine } from '../../engine/engine';
import type { Transaction } from '../../engine/writes/transaction';
import type { OutboundHttp } from '../../outbound/outbound-http';
import { planHazards, type HazardItem } from '../chains/plan-hazards';
import { readHazardDocument } from '../formats/read-document';
import type { CachedLink, FeedRow, Listings } from '../tables';
import { applyListings } from './apply-listings';
import { filterEntries, mergeReports } from './feed-report';
import { fetchDocument } from './fetch-document';
import { followLinks } from './follow-links';
import { holdsLease, type PollResult } from './leases';
import { advanceListings, getListedIds } from './listings';

/** Small, because each recent hazard costs a search for people nearby under the organization's lock. */
const ITEMS_PER_TRANSACTION = 25;

async function writeInBatches<Item>(
  { writer }: Engine,
  feed: FeedRow,
  items: Item[],
  writeBatch: (tx: Transaction, batch: Item[]) => Promise<void>,
): Promise<void> {
  for (const batch of chunk(items, ITEMS_PER_TRANSACTION)) {
    await writer.runTask(feed.orgId, 'bulk', {
      async run(tx) {
        if (await holdsLease(tx, feed)) await writeBatch(tx, batch);
      },
    });
  }
}

/** Newest first, so that a warning that is already cancelled or replaced alerts nobody. */
function saveItems(engine: Engine, feed: FeedRow, items: HazardItem[]): Promise<void> {
  const sorted = orderBy(items, [({ message }) => message.sentAt], ['desc']);
  return writeInBatches(engine, feed, sorted, async (tx, batch) => (await planHazards(tx, batch)).apply(tx));
}

async function updateListings(
  engine: Engine,
  feed: FeedRow,
  { listedIds, isSuccess }: { listedIds: string[]; isSuccess: boolean },
): Promise<Listings> {
  const previousSuccessAt = isSuccess && feed.error === null && feed.lastPollAt;
  const elapsedMs = previousSuccessAt ? engine.clock.getTime() - Date.parse(previousSuccessAt) : 0;
  const { listings, addedIds, droppedIds } = advanceListings(feed.listings, listedIds, elapsedMs);
  await writeInBatches(engine, feed, [...addedIds, ...droppedIds], (tx, messageIds) =>
    applyListings(tx, feed.id, listings, messageIds),
  );
  return listings;
}

function describeUnusableFeed({ entryCount, rejectedCount, rejectionReasons }: FeedReport): string | null {
  return rejectedCount > 0 && rejectedCount === entryCount
    ? `None of the feed's entries could be used. ${rejectionReasons[0] ?? ''}`
    : null;
}

function describeLinkErrors(links: CachedLink[]): string | null {
  const errors = compact(links.map(({ error }) => error));
  const [firstError] = errors;
  return firstError
    ? `${errors.length} of ${links.length} linked alerts could not be read. ${firstError}`
    : null;
}

/** Reads the feed once and saves its hazards. Throws a `Problem` if the feed itself cannot be read. */
export async function pollFeed(engine: Engine, http: OutboundHttp, feed: FeedRow): Promise<PollResult> {
  const context = { http, clock: engine.clock };
  const fetched = await fetchDocument(context, feed.url, feed.cache?.conditionalHeaders);
  if (!fetched) {
    const listedIds = getListedIds(feed.listings);
    return { error: null, listings: await updateListings(engine, feed, { listedIds, isSuccess: true }) };
  }

  const { format, entries } = await readHazardDocument(fetched.bytes);
  const inline = await filterEntries(entries, feed);
  const links = entries.filter((entry) => 'link' in entry).map(({ link }) => link);
  const linked = await followLinks(context, feed, { url: fetched.url, links });
  await saveItems(engine, feed, [...inline.items, ...linked.items]);

  const cachedLinks = Object.values(linked.cachedLinks);
  const listedIds = [inline, ...cachedLinks].flatMap(({ messageIds }) => messageIds);
  const report = mergeReports([inline.report, ...cachedLinks.map((link) => link.report)]);
  const error = describeLinkErrors(cachedLinks) ?? describeUnusableFeed(report);
  const isSuccess = error === null && linked.isComplete;
  return {
    error,
    report,
    // An earthquake or a lone alert leaves its feed with age, not because it is over.
    listings:
      format === 'CAP feed' ? await updateListings(engine, feed, { listedIds, isSuccess }) : feed.listings,
    // A 304 would hide the failure, or the links that are still to be read.
    cache: {
      conditionalHeaders: isSuccess ? fetched.conditionalHeaders : {},
      links: linked.cachedLinks,
    },
    hasBacklog: linked.hasBacklog,
  };
}
