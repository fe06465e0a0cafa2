import { Problem } from '@safety/core/problem';
import type { Engine } from '../../engine/engine';
import type { OutboundHttp } from '../../outbound/outbound-http';
import type { FeedRow } from '../tables';
import { leaseDueFeeds, releaseLease, savePollResult, type PollResult } from './leases';

const MAX_CONCURRENT_POLLS = 16;

/** Polls feeds in the background, so that a slow feed delays neither the others nor a shutdown. */
export class FeedPoller {
  readonly #activePolls = new Set<Promise<void>>();
  #isClosed = false;

  constructor(
    private readonly engine: Engine,
    private readonly http: OutboundHttp,
  ) {}

  async startDuePolls(): Promise<void> {
    const freeSlotCount = Math.max(0, MAX_CONCURRENT_POLLS - this.#activePolls.size);
    for (const feed of await leaseDueFeeds(this.engine, freeSlotCount)) {
      const poll = this.#runPoll(feed)
        .catch((err: unknown) =>
          this.engine.log.error({ err, feedId: feed.id }, 'Hazard feed lease was not released'),
        )
        .finally(() => this.#activePolls.delete(poll));
      this.#activePolls.add(poll);
    }
  }

  /** Aborts the polls in progress and leaves their feeds due, for the next process. */
  async close(): Promise<void> {
    this.#isClosed = true;
    await this.http.close();
    await Promise.all(this.#activePolls);
  }

  async #runPoll(feed: FeedRow): Promise<void> {
    const result = await this.#attemptPoll(feed);
    await (this.#isClosed ? releaseLease(this.engine, feed) : savePollResult(this.engine, feed, result));
  }

  async #attemptPoll(feed: FeedRow): Promise<PollResult> {
    try {
      // Loaded on first use, so that the parsers cost a server without feeds no memory.
      const { pollFeed } = await import('./poll-feed');
      return await pollFeed(this.engine, this.http, feed);
    } catch (err) {
      if (err instanceof Problem) return { error: err.message };
      this.engine.log.error({ err, feedId: feed.id }, 'Hazard feed poll failed');
      return { error: 'The server could not process the feed. Its log has the details.' };
    }
  }
}
