import type { Org } from '@safety/core/accounts/records';
import { Problem } from '@safety/core/problem';
import { randomUUID } from 'node:crypto';
import { findOrganizations } from '../accounts/organizations';
import { loadPushSender } from '../channels/load-push-sender';
import { createDatabaseClock } from '../clock';
import type { Engine } from '../engine/engine';
import { createLogger } from '../log';
import { openEngine } from '../server';
import { loadEnvironmentFile, parseSettings } from '../settings';
import { StartupError } from '../startup-error';

/** Runs a command-line action through the same write path as the server, which sends what it queues. */
export async function runWithEngine(action: (engine: Engine) => Promise<void>): Promise<void> {
  loadEnvironmentFile();
  // The command line signs no tokens, so it does not need the server's key.
  const settings = parseSettings({ ...process.env, SESSION_KEY: randomUUID() });
  const log = createLogger('error', process.stderr);
  const pushSender = await loadPushSender(settings.PUSH_SENDER);
  const engine = await openEngine({
    settings,
    log,
    pushSender,
    clock: createDatabaseClock(),
    canCreateKey: false,
  });
  try {
    await action(engine);
  } catch (error) {
    throw error instanceof Problem ? new StartupError(error.message) : error;
  } finally {
    await engine.close();
  }
}

export async function requireOrganization(engine: Engine, nameOrId: string): Promise<Org> {
  const orgs = await findOrganizations(engine, nameOrId);
  const [org] = orgs;
  if (!org)
    throw new StartupError(
      `No organization is named "${nameOrId}". Check --org, or create it with create-org.`,
    );
  if (orgs.length > 1) {
    throw new StartupError(
      `Several organizations are named "${nameOrId}". Pass an id as --org: ${orgs.map(({ id }) => id).join(', ')}.`,
    );
  }
  return org;
}
