import { Problem } from '@safety/core/problem';
import { chunk, pick, sortBy, uniqBy } from 'es-toolkit';
import { hash } from 'node:crypto';
import type { HazardItem } from '../chains/plan-hazards';
import { readHazardDocument } from '../formats/read-document';
import type { AlertLink } from '../hazard';
import type { CachedLink, FeedRow } from '../tables';
import { filterEntries, mergeReports, type FilteredEntries } from './feed-report';
import { fetchDocument, resolveUrl, type FetchContext } from './fetch-document';

/** Even if every request times out, a poll ends within its lease. */
export const MAX_LINKS_PER_POLL = 40;
const CONCURRENT_REQUESTS = 4;

interface FollowedLinks {
  items: HazardItem[];
  /** Only the links that the index still has. */
  cachedLinks: Record<string, CachedLink>;
  /** Whether every link has been read in its current version. */
  isComplete: boolean;
  /** Whether some link has never been tried. */
  hasBacklog: boolean;
}

async function readLinkedAlert(context: FetchContext, feed: FeedRow, url: string): Promise<FilteredEntries> {
  const fetched = await fetchDocument(context, url);
  const document = fetched && (await readHazardDocument(fetched.bytes));
  if (document?.format !== 'CAP alert')
    throw new Problem('invalid', 'A link leads to another feed, not to a CAP alert.');
  return filterEntries(document.entries, feed);
}

/** Fetches the links that are new, changed or failed, starting with those that were tried longest ago. */
export async function followLinks(
  context: FetchContext,
  feed: FeedRow,
  index: { url: string; links: AlertLink[] },
): Promise<FollowedLinks> {
  const links = uniqBy(index.links, ({ url }) => url).map((link) => ({
    ...link,
    key: hash('sha256', link.url, 'base64url'),
  }));
  const keys = links.map(({ key }) => key);
  const cachedLinks: Record<string, CachedLink> = pick(feed.cache?.links ?? {}, keys);
  const listUnreadLinks = (): typeof links =>
    links.filter(({ key, version }) => cachedLinks[key]?.version !== version);
  const attemptTime = context.clock.getTime();
  const items: HazardItem[] = [];

  async function followLink({ key, url, version }: (typeof links)[number]): Promise<void> {
    try {
      const result = await readLinkedAlert(context, feed, resolveUrl(url, index.url));
      items.push(...result.items);
      const { messageIds, report } = result;
      cachedLinks[key] = { version, attemptTime, messageIds, report, error: null };
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      const messageIds = cachedLinks[key]?.messageIds ?? [];
      cachedLinks[key] = {
        version: null,
        attemptTime,
        messageIds,
        report: mergeReports([]),
        error: error.message,
      };
    }
  }

  const queue = sortBy(listUnreadLinks(), [({ key }) => cachedLinks[key]?.attemptTime ?? 0]);
  for (const batch of chunk(queue.slice(0, MAX_LINKS_PER_POLL), CONCURRENT_REQUESTS))
    await Promise.all(batch.map(followLink));
  return {
    items,
    cachedLinks,
    isComplete: listUnreadLinks().length === 0,
    hasBacklog: keys.some((key) => !cachedLinks[key]),
  };
}
