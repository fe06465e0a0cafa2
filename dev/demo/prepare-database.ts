import { createDatabaseClock } from '@safety/server/clock';
import { Engine } from '@safety/server/engine/engine';
import { createLogger } from '@safety/server/log';
import type { Settings } from '@safety/server/settings';
import { StartupError } from '@safety/server/startup-error';
import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { createScratchDatabase, dropScratchDatabase, listScratchDatabases } from '../scratch-database';
import { createDemoState, readDemoState, type DemoState } from './demo-state';
import { seedDemoData } from './seed';

/** The database may come from another branch, whose migrations differ. */
async function assertSchemaMatches(settings: Settings): Promise<void> {
  try {
    const engine = await Engine.open({ settings, clock: createDatabaseClock(), log: createLogger('error') });
    await engine.close();
  } catch (error) {
    throw new StartupError(
      `Cannot reuse the demo database (${String(error)}). Run \`npm run dev -- --reset\` to replace it.`,
    );
  }
}

/** Keeps the data of an earlier run, unless `shouldReset` or its seeding was interrupted. */
export async function prepareDatabase(
  name: string,
  settings: Settings,
  shouldReset: boolean,
): Promise<DemoState> {
  const canReuse = !shouldReset && (await listScratchDatabases()).includes(name);
  const existingState = canReuse ? await readDemoState(settings.DATABASE_URL) : null;
  if (existingState) {
    await assertSchemaMatches(settings);
    return existingState;
  }

  console.log('Creating the demo organization…');
  await dropScratchDatabase(name);
  await rm(settings.DATA_DIR, { recursive: true, force: true });
  await createScratchDatabase(name);
  await seedDemoData(settings);
  const state = {
    demoId: randomBytes(4).toString('hex'),
    sessionKey: settings.SESSION_KEY,
    clockOffsetMs: 0,
  };
  await createDemoState(settings.DATABASE_URL, state);
  return state;
}
