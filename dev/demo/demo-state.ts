import { executeStatement } from '../scratch-database';

/** Kept in the demo database, outside the product's schema, so it lasts exactly as long as the data. */
export interface DemoState {
  /** Changes with each reset. The phones' storage is named after it. */
  demoId: string;
  sessionKey: string;
  clockOffsetMs: number;
}

/** Null until the demo data is complete. */
export async function readDemoState(databaseUrl: string): Promise<DemoState | null> {
  const tables = await executeStatement(databaseUrl, "SELECT FROM pg_tables WHERE schemaname = 'demo'");
  if (tables.length === 0) return null;
  const [row] = await executeStatement<{ value: DemoState }>(databaseUrl, 'SELECT value FROM demo.state');
  return row?.value ?? null;
}

export async function createDemoState(databaseUrl: string, state: DemoState): Promise<void> {
  await executeStatement(databaseUrl, 'CREATE SCHEMA demo CREATE TABLE state (value jsonb NOT NULL)');
  await executeStatement(databaseUrl, 'INSERT INTO demo.state VALUES ($1)', [state]);
}

export async function updateDemoState(databaseUrl: string, state: DemoState): Promise<void> {
  await executeStatement(databaseUrl, 'UPDATE demo.state SET value = $1', [state]);
}
