import { SECOND_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';
import { createCoalescer } from '../coalescer';

const CHANNEL = 'safety_hints';

/**
 * Tells the other server processes that something changed in an organization, by event name.
 * Hints can be lost, so every listener also polls.
 */
export class Notifier extends EventEmitter<Record<string, [orgId: string]>> {
  readonly #processId = randomUUID();
  #client: pg.Client | null = null;

  // Sent after the commit and coalesced: NOTIFY inside a transaction serializes all commits.
  readonly #sendHint = createCoalescer<undefined, unknown>(async (payload) =>
    this.#client?.query('SELECT pg_notify($1, $2)', [CHANNEL, payload]),
  );

  constructor(
    private readonly databaseUrl: string,
    private readonly log: Logger,
  ) {
    super();
  }

  notifyOthers(event: string, orgId: string): void {
    this.#sendHint(`${this.#processId} ${event} ${orgId}`, undefined).catch((err: unknown) =>
      this.log.warn({ err }, 'NOTIFY failed'),
    );
  }

  /** Connects, unless the connection is already up. */
  async ensureConnected(): Promise<void> {
    if (this.#client) return;
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      application_name: 'safety-hints',
      pipeline: true,
      keepAlive: true,
      connectionTimeoutMillis: 5 * SECOND_MS,
      query_timeout: 5 * SECOND_MS,
    });
    client.on('error', (err) => this.log.warn({ err }, 'LISTEN connection lost'));
    client.on('end', () => {
      if (this.#client === client) this.#client = null;
    });
    client.on('notification', ({ payload = '' }) => {
      const [processId, event, orgId] = payload.split(' ');
      if (processId !== this.#processId && event && orgId) this.emit(event, orgId);
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    this.#client = client;
  }

  async close(): Promise<void> {
    const client = this.#client;
    this.#client = null;
    await client?.end();
  }
}
