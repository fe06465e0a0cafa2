import type { FeedReport, HazardFeed } from '@safety/core/hazards/endpoints';
import type { HazardMessage } from './hazard';

export interface CachedLink {
  /** The `version` of the index entry that was read, or null if the attempt failed. */
  version: string | null;
  attemptTime: number;
  messageIds: string[];
  report: FeedReport;
  error: string | null;
}

export interface FeedCache {
  /** The headers of the next conditional request. */
  conditionalHeaders: Record<string, string>;
  /** By the hash of the link's URL. */
  links: Record<string, CachedLink>;
}

/** By message id: null while the feed lists the message, or else for how long successful polls have lacked it. */
export type Listings = Record<string, number | null>;

export interface FeedRow extends Omit<HazardFeed, 'displayUrl' | 'isPolling'> {
  orgId: string;
  url: string;
  dueAt: string;
  leaseId: string | null;
  cache: FeedCache | null;
  listings: Listings;
}

export interface MessageRow {
  id: string;
  chainId: string;
  message: HazardMessage | null;
}

declare module '../database/tables' {
  interface Tables {
    hazardFeeds: FeedRow;
    hazardMessages: MessageRow & { orgId: string; savedAt: string; seriesId: string | null };
  }
}
