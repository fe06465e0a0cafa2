import { chunk, compact, orderBy } from 'es-toolkit';
import type { Engine } from '../../engine/engine';
import type { OutboundHttp } from '../../outbound/outbound-http';
import { planHazards, type HazardItem } from '../chains/plan-hazards';
import { readHazardDocument } from '../formats/read-document';
import type { CachedLink, FeedRow } from '../tables';
import { filterEntries, mergeReports } from './feed-report';
import { fetchDocument } from './fetch-document';
import { followLinks } from './follow-links';
import { holdsLease, type PollResult } from './leases';

/** Small, because each recent hazard costs a search for people nearby under the organization's lock. */
const ITEMS_PER_TRANSACTION = 25;

/** Newest first, so that a warning that is already cancelled or replaced alerts nobody. */
async function saveItems(engine: Engine, feed: FeedRow, items: HazardItem[]): Promise<void> {
  const sorted = orderBy(items, [({ message }) => message.sentAt], ['desc']);
  for (const batch of chunk(sorted, ITEMS_PER_TRANSACTION)) {
    await engine.writer.runTask(feed.orgId, 'bulk', {
      async run(tx) {
        if (!(await holdsLease(tx, feed))) return;
        const plan = await planHazards(tx, batch);
        await plan.apply(tx);
      },
    });
  }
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
  if (!fetched) return { error: null };

  const { entries } = await readHazardDocument(fetched.bytes);
  const inline = await filterEntries(entries, feed);
  const links = entries.filter((entry) => 'link' in entry).map(({ link }) => link);
  const linked = await followLinks(context, feed, { url: fetched.url, links });
  await saveItems(engine, feed, [...inline.items, ...linked.items]);

  const cachedLinks = Object.values(linked.cachedLinks);
  return {
    error: describeLinkErrors(cachedLinks),
    report: mergeReports([inline.report, ...cachedLinks.map(({ report }) => report)]),
    // A 304 would hide the links that are still to be read.
    cache: {
      conditionalHeaders: linked.isComplete ? fetched.conditionalHeaders : {},
      links: linked.cachedLinks,
    },
    hasBacklog: linked.hasBacklog,
  };
}
