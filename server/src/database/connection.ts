import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type pg from 'pg';
import type { Tables } from './tables';

/** SQL that PostgreSQL parses and plans once per connection. Result columns are not renamed. */
export interface PreparedStatement<Row> {
  name: string;
  text: string;
  /** Carries the row type; never set. */
  rowType?: Row;
}

let statementCount = 0;

/** Call once per statement, at module scope or start-up. */
export function prepareStatement<Row = never>(text: string): PreparedStatement<Row> {
  statementCount += 1;
  return { name: `statement_${statementCount}`, text };
}

const camelCasePlugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });

/** One pipelined connection: statements started together share a round trip and run in call order. */
export class Connection {
  readonly db: Kysely<Tables>;
  #scope = '';

  constructor(private readonly client: pg.PoolClient) {
    const borrowedClient = { query: client.query.bind(client), release: () => undefined };
    const pool = { connect: () => Promise.resolve(borrowedClient), end: () => Promise.resolve() };
    this.db = new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [camelCasePlugin] });
  }

  async execute<Row>({ name, text }: PreparedStatement<Row>, values: unknown[] = []): Promise<Row[]> {
    const result = await this.client.query({ name, text, values });
    return result.rows as Row[];
  }

  async executeScript(text: string): Promise<void> {
    await this.client.query(text);
  }

  /** Sets the scope that row-level security reads. It lasts until the next checkout sets another. */
  async enterScope(scope: string): Promise<void> {
    if (scope === this.#scope) return;
    await this.client.query("SELECT set_config('safety.scope', $1, false)", [scope]);
    this.#scope = scope;
  }
}
