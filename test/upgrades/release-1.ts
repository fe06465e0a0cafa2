import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { mapValues } from 'es-toolkit';
import { createFrozenClock, MovableClock } from '../../dev/movable-clock';
import { Actor } from '../support/actor';
import { createTestDatabase, querySql } from '../support/database';
import { HeadlessPhone } from '../support/headless-phone';
import { ALLOW_LOOPBACK, startHttpReceiver } from '../support/http-receiver';
import { startScenario } from '../support/scenario';
import { startSmtpReceiver } from '../support/smtp-receiver';
import manifest from './release-1/manifest.json' with { type: 'json' };

const FIXTURE_DIRECTORY = join(import.meta.dirname, 'release-1');

export { manifest };

export async function createRelease1Database() {
  const databaseUrl = await createTestDatabase();
  await querySql(databaseUrl, await readFile(join(FIXTURE_DIRECTORY, 'database.sql'), 'utf8'));
  return databaseUrl;
}

/** Today's server on release 1's database and photos, with its gateway, webhook and mail server on loopback. */
export async function startUpgradedScenario() {
  const [databaseUrl, receiver, smtp] = await Promise.all([
    createRelease1Database(),
    startHttpReceiver(),
    startSmtpReceiver(),
  ]);
  await querySql(
    databaseUrl,
    'UPDATE channel_settings SET sms_gateway = replace(sms_gateway::text, $1, $2)::jsonb, webhooks = replace(webhooks::text, $1, $2)::jsonb',
    ['http://127.0.0.1:9', receiver.url],
  );
  const scenario = await startScenario({
    databaseUrl,
    clock: new MovableClock(createFrozenClock(Date.parse(manifest.recordedAt))),
    environment: { ...ALLOW_LOOPBACK, SMTP_URL: smtp.url },
    earlierAlertIds: (await querySql(databaseUrl, 'SELECT id FROM alerts')).map(({ id }) => id),
  });
  await cp(join(FIXTURE_DIRECTORY, 'photos'), join(scenario.dataDirectory, 'photos'), { recursive: true });
  const actors = mapValues(manifest.actors, ({ user, token }) => new Actor(user, token, () => scenario.url));
  return { scenario, receiver, smtp, ...actors };
}

/** Today's client, offline, on the store and vault that release 1 left on the manager's phone. */
export async function launchUpgradedPhone(scenario) {
  const phone = new HeadlessPhone(scenario);
  await cp(join(FIXTURE_DIRECTORY, 'phone/store.db'), phone.databasePath);
  phone.vaultValue = await readFile(join(FIXTURE_DIRECTORY, 'phone/vault.json'), 'utf8');
  phone.routeUrl = (url) => url.replace('s://safety.example', `://${new URL(scenario.url).host}`);
  phone.interceptRequest = (request, forward) =>
    forward({ ...request, fileUri: request.fileUri && join(FIXTURE_DIRECTORY, 'phone', request.fileUri) });
  phone.cutNetwork();
  await phone.launch();
  return phone;
}
