import { randomUUID } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { hashPin } from '@safety/server/emergencies/pins/verification';
import { expect, test } from 'vitest';
import { createFrozenClock, MovableClock } from '../../dev/movable-clock';
import { DURESS_PIN, SAFE_PIN, setPins } from '../emergencies/support';
import { createTestDatabase, querySql } from '../support/database';
import { ALLOW_LOOPBACK, startHttpReceiver } from '../support/http-receiver';
import { startScenario, startStandardScenario } from '../support/scenario';
import { createTemporaryDirectory, runAdminCommand } from '../support/server-process';
import { createRelease1Database, manifest, startUpgradedScenario } from '../upgrades/release-1';
import { dumpRows, listGapKinds, loseSecretsKey, restartWith } from './support';

/** As an installation that sets no `SECRETS_KEY`. */
const KEY_FILE_ENVIRONMENT = { ...ALLOW_LOOPBACK, SECRETS_KEY: '' };

const listKeyFiles = (dataDirectory) => readdir(join(dataDirectory, 'keys')).catch(() => []);

async function startWithKeyFile() {
  return startStandardScenario({
    databaseUrl: await createTestDatabase(),
    environment: KEY_FILE_ENVIRONMENT,
  });
}

async function saveWebhook(admin) {
  const [webhookId, receiver] = [randomUUID(), await startHttpReceiver()];
  const { secret } = await admin.put(`/channels/webhooks/${webhookId}`, {
    name: 'Alarm centre',
    url: `${receiver.url}/hooks/path-token`,
    events: ['muster.started'],
  });
  return { secret, sendTest: () => admin.post('/channels/test', { channel: 'webhook', webhookId }) };
}

test('a dump holds no gateway key, webhook secret or PIN verifier', async () => {
  const { scenario, admin, worker } = await startStandardScenario({ environment: ALLOW_LOOPBACK });
  await admin.put('/channels/sms', {
    method: 'GET',
    url: 'http://127.0.0.1:9/?key=gateway-key&to={to}&text={text}',
  });
  const { secret } = await saveWebhook(admin);
  const { publicKey } = await setPins(worker);

  const dump = await dumpRows(scenario);

  expect(dump).toContain(publicKey);
  const secrets = [
    'gateway-key',
    'path-token',
    secret,
    hashPin(publicKey, SAFE_PIN),
    hashPin(publicKey, DURESS_PIN),
  ];
  expect(secrets.filter((text) => dump.includes(text))).toEqual([]);
});

test("an upgrade leaves none of release 1's secrets in a dump", async () => {
  const [secrets] = await querySql(
    await createRelease1Database(),
    `SELECT webhooks -> 0 ->> 'secret' AS webhook, secret ->> 'duressVerifier' AS verifier, secret ->> 'privateKey' AS key,
       split_part(sms_gateway ->> 'url', '127.0.0.1:9', 2) AS gateway FROM channel_settings, pin_sets`,
  );

  const dump = await dumpRows((await startUpgradedScenario()).scenario);

  expect(Object.values(secrets).filter((text) => !text || dump.includes(text))).toEqual([]);
});

test('processes that start together on a database without a key agree on one, readable only by its owner', async () => {
  const { scenario } = await startWithKeyFile();
  await scenario.stopServers();
  await scenario.querySql('DELETE FROM secrets_key');
  const DATA_DIR = await createTemporaryDirectory();
  Object.assign(scenario, { url: undefined, environment: { ...KEY_FILE_ENVIRONMENT, DATA_DIR } });

  const servers = await Promise.all([scenario.startServer(), scenario.startServer(), scenario.startServer()]);

  const fileNames = await listKeyFiles(DATA_DIR);
  expect(fileNames).toHaveLength(1);
  expect(servers.map(({ engine }) => `${engine.secrets.keyIds.join()}.key`)).toEqual(
    Array(3).fill(fileNames[0]),
  );
  expect((await stat(join(DATA_DIR, 'keys', fileNames[0]))).mode & 0o777).toBe(0o600);
});

test('a change of SESSION_KEY loses no secret', async () => {
  const { scenario, org, admin } = await startStandardScenario({ environment: ALLOW_LOOPBACK });
  const { sendTest } = await saveWebhook(admin);

  await restartWith(scenario, { SESSION_KEY: 'another key that only the tests use' });

  admin.token = (await org.createActor(admin.user)).token;
  expect((await sendTest()).error).toBeNull();
});

test('a server without the key says so, and creates no second one', async () => {
  const { scenario } = await startStandardScenario();
  const { currentKeyId } = scenario.engine.secrets;

  const errors = await loseSecretsKey(scenario);

  expect(errors).toMatchObject([
    { keyId: currentKeyId, msg: expect.stringContaining('replace-secrets-key') },
  ]);
  expect(await listKeyFiles(scenario.environment.DATA_DIR)).toEqual([]);
  expect(await scenario.querySql('SELECT key_id FROM secrets_key')).toEqual([{ key_id: currentKeyId }]);
});

test("secrets open again once the key file's text is given as SECRETS_KEY", async () => {
  const { scenario, admin } = await startWithKeyFile();
  const { sendTest } = await saveWebhook(admin);
  const [fileName] = await listKeyFiles(scenario.dataDirectory);
  await loseSecretsKey(scenario);
  expect((await sendTest()).error).toMatch(/encryption key was lost/);

  await restartWith(scenario, {
    SECRETS_KEY: await readFile(join(scenario.dataDirectory, 'keys', fileName), 'utf8'),
  });

  expect((await sendTest()).error).toBeNull();
});

test('after replace-secrets-key, secrets can be entered again and Readiness lists the old ones', async () => {
  const { scenario, admin } = await startWithKeyFile();
  await saveWebhook(admin);
  await loseSecretsKey(scenario);
  await expect(saveWebhook(admin)).rejects.toThrow(/409.*missing its encryption key/);

  const { exitCode } = await runAdminCommand(['replace-secrets-key'], {
    DATABASE_URL: scenario.databaseUrl,
    SECRETS_KEY: '',
  });
  await restartWith(scenario, {});

  expect(exitCode).toBe(0);
  expect((await (await saveWebhook(admin)).sendTest()).error).toBeNull();
  expect(await listGapKinds(admin, 'unreadable')).toEqual(['unreadable_webhook']);
});

test("the command line leaves creating the key to a server, since its DATA_DIR may not be the servers'", async () => {
  const [DATABASE_URL, DATA_DIR] = [await createRelease1Database(), await createTemporaryDirectory()];

  const { exitCode } = await runAdminCommand(['after-restore'], { DATABASE_URL, DATA_DIR, SECRETS_KEY: '' });

  expect([exitCode, await listKeyFiles(DATA_DIR)]).toEqual([0, []]);
  const earlierAlertIds = (await querySql(DATABASE_URL, 'SELECT id FROM alerts')).map(({ id }) => id);
  const clock = new MovableClock(createFrozenClock(Date.parse(manifest.recordedAt)));
  const scenario = await startScenario({
    databaseUrl: DATABASE_URL,
    environment: KEY_FILE_ENVIRONMENT,
    earlierAlertIds,
    clock,
  });
  const [{ sealed }] = await scenario.querySql('SELECT sealed_sms_gateway AS sealed FROM channel_settings');
  expect(scenario.engine.secrets.hasKeyFor(sealed)).toBe(true);
});
