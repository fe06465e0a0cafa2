import type { FeedReport, HazardFeed } from '@safety/core/hazards/endpoints';
import type { HazardMessage } from './hazard';

export const HAZARDS_SCHEMA = `
  CREATE TABLE hazard_feeds (
    org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
    id uuid NOT NULL,
    name text NOT NULL,
    url text NOT NULL,
    min_severity smallint NOT NULL,
    country_codes text[] NOT NULL,
    auto_verify boolean NOT NULL,
    -- The time of the next poll or, while lease_id is set, the end of the lease.
    due_at timestamptz NOT NULL,
    lease_id uuid,
    cache jsonb,
    last_poll_at timestamptz,
    last_success_at timestamptz,
    error text,
    report jsonb,
    PRIMARY KEY (org_id, id)
  );
  CREATE INDEX hazard_feeds_by_due_time ON hazard_feeds (due_at);

  -- One row for each message that has arrived or been referenced. A chain's incident has the chain's id.
  CREATE TABLE hazard_messages (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    chain_id uuid NOT NULL,
    -- Null if the message is superseded or has not arrived.
    message jsonb,
    saved_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id)
  );
  CREATE INDEX hazard_messages_by_chain ON hazard_messages (org_id, chain_id);
`;

export interface CachedLink {
  /** The `version` of the index entry that was read, or null if the attempt failed. */
  version: string | null;
  attemptTime: number;
  report: FeedReport;
  error: string | null;
}

export interface FeedCache {
  /** The headers of the next conditional request. */
  conditionalHeaders: Record<string, string>;
  /** By the hash of the link's URL. */
  links: Record<string, CachedLink>;
}

export interface FeedRow extends Omit<HazardFeed, 'displayUrl' | 'isPolling'> {
  orgId: string;
  url: string;
  dueAt: string;
  leaseId: string | null;
  cache: FeedCache | null;
}

export interface MessageRow {
  id: string;
  chainId: string;
  message: HazardMessage | null;
}

declare module '../database/tables' {
  interface Tables {
    hazardFeeds: FeedRow;
    hazardMessages: MessageRow & { orgId: string; savedAt: string };
  }
}
