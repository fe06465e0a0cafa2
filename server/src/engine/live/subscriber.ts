import type { WebSocket } from '@fastify/websocket';
import { Problem } from '@safety/core/problem';
import { SOCKET_CLOSE_CODES, type LiveHello } from '@safety/core/protocol/sync';
import type { Viewer } from '@safety/core/viewer';
import { sumBy } from 'es-toolkit';
import type { Logger } from 'pino';
import type { Claims } from '../auth/tokens';
import type { Authenticate } from '../auth/viewers';
import type { Head } from '../changes/change-log';
import type { ChangeReader } from '../changes/change-reader';
import { encodeCursor, hashTopics } from '../changes/cursor';
import { PendingChanges, type LiveChange } from './pending-changes';
import { SocketWriter } from './socket-writer';

/** Pages are small, because an SOS waits for the one that is being sent. */
const CATCH_UP_PAGE_SIZE = 250;
const LIVE_PAGE_LENGTH = 64 * 1024;
/** A socket that is further behind is dropped. Its client then catches up from its cursor. */
const MAX_PENDING_CHANGES = 50_000;

export interface SubscriberDependencies {
  authenticate: Authenticate;
  reader: ChangeReader;
  log: Logger;
}

/** What a subscriber needs of its `OrgFeed`. */
interface SubscriberFeed {
  reindexSubscriber(subscriber: Subscriber, previousViewer: Viewer | null): void;
  scheduleSend(subscriber: Subscriber): void;
}

/**
 * One socket. It catches up from its cursor through the database, then follows its `OrgFeed`, and
 * in both cases sends no faster than the client receives.
 */
export class Subscriber {
  /** Null until authenticated, and again from an access change until it is authenticated anew. */
  viewer: Viewer | null = null;
  readonly #hasAskedForSignals: boolean;
  readonly #writer: SocketWriter;
  readonly #pending = new PendingChanges();
  #cursor: string | null;
  #topicsHash = '';
  #seq = 0;
  /** The feed's head when it last called. */
  #head: Head = { seq: 0, mark: '' };
  #isLive = false;
  #catchUpCount = 0;

  constructor(
    readonly socket: WebSocket,
    readonly claims: Claims,
    { cursor = null, signals = false, deflate = false }: LiveHello,
    private readonly feed: SubscriberFeed,
    private readonly dependencies: SubscriberDependencies,
  ) {
    this.#hasAskedForSignals = signals;
    this.#cursor = cursor;
    this.#writer = new SocketWriter(socket, deflate);
    socket.on('pong', () => feed.scheduleSend(this));
  }

  /** Signals pass no record's rules, and carry colleagues' positions. */
  get wantsSignals(): boolean {
    return this.#hasAskedForSignals && !this.viewer?.lostPhone;
  }

  get canSend(): boolean {
    return this.#isLive && this.#pending.size > 0 && this.#writer.hasRoom;
  }

  /** Authenticates and catches up. A later call supersedes one that is still running. */
  async catchUp(): Promise<void> {
    this.dispose();
    const catchUpNumber = this.#catchUpCount;
    const isCurrent = (): boolean => catchUpNumber === this.#catchUpCount;
    try {
      const viewer = await this.dependencies.authenticate(this.claims, { lostPhoneAccess: 'whileTracked' });
      if (!isCurrent()) return;
      // Subscribing before reading leaves no gap between the last page and the first live change.
      this.#setViewer(viewer);
      this.#topicsHash = hashTopics(viewer);
      for (let hasMore = true; hasMore;) {
        await this.#writer.waitForRoom();
        const page = await this.dependencies.reader.readPage(viewer, this.#cursor, CATCH_UP_PAGE_SIZE);
        if (!isCurrent()) return;
        this.#cursor = page.cursor;
        this.#seq = page.seq;
        hasMore = page.more;
        this.send(JSON.stringify(page));
      }
      this.#pending.removeUpTo(this.#seq);
      this.#isLive = true;
      this.feed.scheduleSend(this);
    } catch (error) {
      if (isCurrent()) closeSocketWithError(this.socket, error, this.dependencies.log);
    }
  }

  /** The changes wait for `sendNextPage`. */
  addChanges(changes: LiveChange[], head: Head): void {
    this.#head = head;
    for (const change of changes) if (change.seq > this.#seq || !this.#isLive) this.#pending.add(change);
    if (this.#pending.size > MAX_PENDING_CHANGES) this.socket.terminate();
  }

  /** Returns the length of the changes that it sent, which passes `maxLength` by less than one change. */
  sendNextPage(maxLength = LIVE_PAGE_LENGTH): number {
    if (!this.canSend || !this.viewer) return 0;
    const changesJson = this.#takePage(this.viewer, maxLength);
    this.#sendPage(changesJson);
    return sumBy(changesJson, ({ length }) => length);
  }

  sendHeartbeat(head: Head, now: number): void {
    this.#head = head;
    this.#writer.sendHeartbeatPing();
    if (now >= this.claims.expiryTime) void this.catchUp();
    else if (this.#isLive) this.#sendPage([]);
  }

  send(message: string): void {
    this.#writer.send(message);
  }

  /** Stops following the feed, and abandons any catch-up. Call once the socket has closed. */
  dispose(): void {
    this.#catchUpCount += 1;
    this.#isLive = false;
    this.#pending.removeUpTo(Infinity);
    this.#setViewer(null);
  }

  #takePage(viewer: Viewer, maxLength: number): string[] {
    const changesJson: string[] = [];
    for (let length = 0; length < maxLength;) {
      const json = this.#pending.takeNext()?.serialize(viewer);
      if (!json) break;
      changesJson.push(json);
      length += json.length;
    }
    return changesJson;
  }

  #sendPage(changesJson: string[]): void {
    // Changes can overtake each other, so the cursor stays before the first one that is still pending.
    const seq = Math.min(this.#head.seq, this.#pending.firstSeq - 1);
    if (seq > this.#seq) {
      this.#seq = seq;
      this.#cursor = encodeCursor({ seq, head: this.#head, topicsHash: this.#topicsHash, backfill: null });
    }
    // Assembled as text, so that a change shared by thousands of sockets is serialized once.
    this.send(
      `{"changes":[${changesJson.join()}],"cursor":"${this.#cursor ?? ''}","more":${String(this.#pending.size > 0)},"reset":false,"seq":${this.#seq}}`,
    );
  }

  #setViewer(viewer: Viewer | null): void {
    const previous = this.viewer;
    this.viewer = viewer;
    this.feed.reindexSubscriber(this, previous);
  }
}

/** The close reason is the problem's code, which tells the client whether its session expired or was revoked. */
export function closeSocketWithError(socket: WebSocket, error: unknown, log: Logger): void {
  if (error instanceof Problem) {
    socket.close(SOCKET_CLOSE_CODES.problemBase + error.status, error.code);
  } else {
    log.error({ err: error }, 'Live subscription failed');
    socket.close(SOCKET_CLOSE_CODES.internalError);
  }
}
