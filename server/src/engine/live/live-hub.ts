import { Problem } from '@safety/core/problem';
import { SOCKET_CLOSE_CODES, type LiveHello } from '@safety/core/protocol/sync';
import type { Clock } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import { EventEmitter } from 'node:events';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import { prepareStatement } from '../../database/connection';
import type { Database } from '../../database/database';
import type { Claims } from '../auth/tokens';
import type { Head, LogEntry } from '../changes/change-log';
import { createCoalescer } from '../coalescer';
import { OrgFeed, type SignalItem } from './org-feed';
import { SOCKETS_PER_TURN } from './send-scheduler';
import { Subscriber, type SubscriberDependencies } from './subscriber';

/** Per process. */
export const MAX_SOCKETS_PER_USER = 20;

const READ_HEADS = prepareStatement<Head & { orgId: string }>(`
  SELECT org.id AS "orgId", head.* FROM unnest($1::uuid[]) AS org(id),
    LATERAL (SELECT seq, mark FROM batches WHERE org_id = org.id ORDER BY seq DESC LIMIT 1) AS head`);

/** Keeps this process's sockets current. Emits `contact` when a socket connects or answers a ping. */
export class LiveHub extends EventEmitter<{ contact: [Viewer] }> {
  readonly #feeds = new Map<string, OrgFeed>();
  readonly #catchUpSerially = createCoalescer<undefined, unknown>((orgId) => this.#catchUp(orgId));

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly dependencies: SubscriberDependencies,
  ) {
    super();
  }

  get socketCount(): number {
    return [...this.#feeds.values()].reduce((count, feed) => count + feed.subscribers.size, 0);
  }

  listOrgIds(): string[] {
    return [...this.#feeds.keys()];
  }

  async subscribe(socket: WebSocket, claims: Claims, hello: LiveHello): Promise<void> {
    const { orgId } = claims;
    const head = this.#feeds.get(orgId)?.head ?? (await this.dependencies.reader.readHead(orgId));
    if (socket.readyState !== socket.OPEN) return;
    const feed = this.#feeds.get(orgId) ?? new OrgFeed(head);
    if (feed.listUserSubscribers(claims.userId).length >= MAX_SOCKETS_PER_USER) {
      throw new Problem('rate_limited', `You already have ${MAX_SOCKETS_PER_USER} sockets open.`);
    }
    this.#feeds.set(orgId, feed);

    const subscriber = new Subscriber(socket, claims, hello, feed, this.dependencies);
    const reportContact = (): void => {
      if (subscriber.viewer) this.emit('contact', subscriber.viewer);
    };
    feed.addSubscriber(subscriber);
    socket.on('pong', reportContact);
    socket.once('close', () => {
      feed.removeSubscriber(subscriber);
      if (feed.subscribers.size === 0) this.#feeds.delete(orgId);
    });
    await subscriber.catchUp();
    reportContact();
  }

  /** Publishes this process's own commit from memory, unless another process committed in between. */
  publish(entry: LogEntry): void {
    const feed = this.#feeds.get(entry.orgId);
    if (feed?.isAt(entry.previousHead)) feed.publish(entry);
    else void this.refresh(entry.orgId);
  }

  /** Publishes whatever other processes have committed. Never rejects. */
  async refresh(orgId: string): Promise<void> {
    await this.#catchUpSerially(orgId, undefined).catch((err: unknown) =>
      this.dependencies.log.warn({ err, orgId }, 'Live catch-up failed'),
    );
  }

  /** The backstop for lost hints. */
  async refreshAll(): Promise<void> {
    if (this.#feeds.size === 0) return;
    const heads = await this.database.runInSystemScope((connection) =>
      connection.execute(READ_HEADS, [this.listOrgIds()]),
    );
    const staleHeads = heads.filter((head) => this.#feeds.get(head.orgId)?.isAt(head) === false);
    await Promise.all(staleHeads.map(({ orgId }) => this.refresh(orgId)));
  }

  /** Sends each item to the opted-in sockets in this process that hold one of its topics. */
  sendSignal(orgId: string, signal: string, items: SignalItem[]): void {
    this.#feeds.get(orgId)?.sendSignal(signal, items);
  }

  /** In short turns of the event loop, because an SOS would wait for thousands of writes. */
  async sendHeartbeats(): Promise<void> {
    const now = this.clock.getTime();
    let sentCount = 0;
    for (const feed of this.#feeds.values()) {
      for (const subscriber of feed.subscribers) {
        subscriber.sendHeartbeat(feed.head, now);
        sentCount += 1;
        if (sentCount % SOCKETS_PER_TURN === 0) await yieldToEventLoop();
      }
    }
  }

  closeAll(): void {
    for (const feed of this.#feeds.values()) {
      for (const subscriber of feed.subscribers) {
        subscriber.dispose();
        subscriber.socket.close(SOCKET_CLOSE_CODES.goingAway);
      }
    }
  }

  async #catchUp(orgId: string): Promise<void> {
    for (let feed = this.#feeds.get(orgId); feed; feed = this.#feeds.get(orgId)) {
      const previousHead = feed.head;
      const { head, entry } = await this.dependencies.reader.readLogEntry(orgId, previousHead);
      // A local commit moved the feed during the read, so read again from the new head.
      if (!feed.isAt(previousHead)) continue;
      if (entry) feed.publish(entry);
      else feed.restartAt(head);
      return;
    }
  }
}
