import type { WebSocket } from '@fastify/websocket';
import { Problem } from '@safety/core/problem';
import { DEFAULT_PAGE_SIZE, SOCKET_CLOSE_CODES } from '@safety/core/protocol/sync';
import type { Viewer } from '@safety/core/viewer';
import type { Logger } from 'pino';
import type { Claims } from '../auth/tokens';
import type { Authenticate } from '../auth/viewers';
import type { Head } from '../changes/change-log';
import type { ChangeReader } from '../changes/change-reader';
import { encodeCursor, hashTopics } from '../changes/cursor';

/** A socket with more unsent data than this is not reading, and is dropped. */
export const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;
const MAX_UNANSWERED_PINGS = 3;

export interface SerializedChange {
  seq: number;
  json: string;
}

export interface SubscriberDependencies {
  authenticate: Authenticate;
  reader: ChangeReader;
  log: Logger;
}

/** One socket. It catches up from its cursor through the database, then follows its `OrgFeed`. */
export class Subscriber {
  /** Null until authenticated, and again from an access change until it is authenticated anew. */
  viewer: Viewer | null = null;
  #topicsHash = '';
  #seq = 0;
  /** Pages published while catching up; null once live. */
  #backlog: { changes: SerializedChange[]; head: Head }[] | null = [];
  #backlogBytes = 0;
  #catchUpCount = 0;
  #unansweredPingCount = 0;

  constructor(
    readonly socket: WebSocket,
    readonly claims: Claims,
    readonly wantsSignals: boolean,
    private cursor: string | null,
    private readonly onViewerChange: (subscriber: Subscriber, previous: Viewer | null) => void,
    private readonly dependencies: SubscriberDependencies,
  ) {
    socket.on('pong', () => (this.#unansweredPingCount = 0));
  }

  /** Authenticates and catches up. A later call supersedes one that is still running. */
  async catchUp(): Promise<void> {
    const catchUpNumber = (this.#catchUpCount += 1);
    const isCurrent = (): boolean => catchUpNumber === this.#catchUpCount;
    this.#setViewer(null);
    this.#backlog = [];
    this.#backlogBytes = 0;
    try {
      const viewer = await this.dependencies.authenticate(this.claims);
      if (!isCurrent()) return;
      // Subscribing before reading leaves no gap between the last page and the first live change.
      this.#setViewer(viewer);
      this.#topicsHash = hashTopics(viewer);
      for (let hasMore = true; hasMore;) {
        const page = await this.dependencies.reader.readPage(viewer, this.cursor, DEFAULT_PAGE_SIZE);
        if (!isCurrent()) return;
        this.cursor = page.cursor;
        this.#seq = page.seq;
        hasMore = page.more;
        // Waiting for the write applies backpressure, so a slow link holds one page in memory.
        await new Promise((resolve) => this.socket.send(JSON.stringify(page), resolve));
        if (!isCurrent()) return;
      }
      const backlog = this.#backlog;
      this.#backlog = null;
      for (const { changes, head } of backlog) this.deliver(changes, head);
    } catch (error) {
      if (isCurrent()) closeSocketWithError(this.socket, error, this.dependencies.log);
    }
  }

  deliver(changes: SerializedChange[], head: Head): void {
    if (this.#backlog) {
      this.#backlog.push({ changes, head });
      for (const { json } of changes) this.#backlogBytes += json.length;
      if (this.#backlogBytes > MAX_BUFFERED_BYTES) this.socket.terminate();
    } else if (head.seq > this.#seq) {
      this.#sendPage(
        changes.filter(({ seq }) => seq > this.#seq),
        head,
      );
    }
  }

  sendHeartbeat(head: Head, now: number): void {
    if (this.#unansweredPingCount >= MAX_UNANSWERED_PINGS) {
      this.socket.terminate();
      return;
    }
    this.#unansweredPingCount += 1;
    this.socket.ping();
    if (now >= this.claims.expiryTime) void this.catchUp();
    else if (!this.#backlog) this.#sendPage([], head);
  }

  send(message: string): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(message);
  }

  /** Call once the socket has closed. */
  dispose(): void {
    this.#catchUpCount += 1;
    this.#setViewer(null);
  }

  #sendPage(changes: SerializedChange[], head: Head): void {
    if (head.seq > this.#seq) {
      this.#seq = head.seq;
      this.cursor = encodeCursor({ seq: head.seq, head, topicsHash: this.#topicsHash, backfill: null });
    }
    // Assembled as text, so that a change shared by thousands of sockets is serialized once.
    const changesJson = changes.map(({ json }) => json).join();
    this.send(
      `{"changes":[${changesJson}],"cursor":"${this.cursor ?? ''}","more":false,"reset":false,"seq":${this.#seq}}`,
    );
  }

  #setViewer(viewer: Viewer | null): void {
    const previous = this.viewer;
    this.viewer = viewer;
    this.onViewerChange(this, previous);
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
