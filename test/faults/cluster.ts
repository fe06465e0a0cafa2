import { createMemoryStore } from '@safety/client/memory-store';
import { systemClock } from '@safety/client/system-clock';
import { accountCommands } from '@safety/core/accounts/commands';
import { WEBHOOK_EVENTS } from '@safety/core/channels/records';
import { createDatabaseClock } from '@safety/server/clock';
import { createLogger } from '@safety/server/log';
import { openEngine } from '@safety/server/server';
import { parseSettings } from '@safety/server/settings';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTestDatabase } from '../support/database';
import { HeadlessPhone } from '../support/headless-phone';
import { ALLOW_LOOPBACK, startHttpReceiver } from '../support/http-receiver';
import {
  createTemporaryDirectory,
  ServerProcess,
  TEST_SECRETS_KEY,
  TEST_SESSION_KEY,
} from '../support/server-process';
import { startSmtpReceiver } from '../support/smtp-receiver';
import { TestOrg } from '../support/test-org';
import { startDatabaseProxy } from './tcp-proxy';

async function createPeople(cluster, workerCount) {
  const settings = parseSettings({
    DATABASE_URL: cluster.databaseUrl,
    SESSION_KEY: TEST_SESSION_KEY,
    SECRETS_KEY: TEST_SECRETS_KEY,
  });
  cluster.engine = await openEngine({
    settings,
    clock: createDatabaseClock(),
    log: createLogger('error'),
    pushSender: null,
  });
  const org = await TestOrg.create(cluster, 'Relief Works');
  const manager = await org.addUser('Mia Manager', 'manager', { phone: '+254700000009' });
  const responders = await Promise.all(
    range(2).map((index) =>
      org.addUser(`Responder ${index}`, 'responder', { phone: `+25470000000${index}` }),
    ),
  );
  const team = await org.addTeam('Field team', { managers: [manager], responders });
  const workers = await Promise.all(
    range(workerCount).map((index) => org.addUser(`Worker ${index}`, 'worker', { teamIds: [team.id] })),
  );
  await cluster.engine.close();
  return { org, manager, responders, workers };
}

async function startPhone(cluster, actor, random) {
  const phone = new HeadlessPhone(cluster, createMemoryStore());
  // Like a load balancer without affinity: each request and socket goes to either process.
  phone.routeUrl = (url) => url.replace(/:\d+/, `:${new URL(random.pick(cluster.servers).url).port}`);
  await phone.launch();
  await phone.signIn(actor);
  await phone.enqueue(accountCommands.updateMe, {}, { pushId: actor.id });
  await phone.waitUntilSynced();
  return Object.assign(phone, { actor });
}

/** Two production server processes on one database, each behind its own proxy, with every channel on and real clients on both. */
export async function startCluster({ workerCount, random }) {
  const dataDirectory = await createTemporaryDirectory();
  const { url: smtpUrl, emails } = await startSmtpReceiver();
  const cluster = {
    emails,
    gateway: await startHttpReceiver(),
    webhookReceiver: await startHttpReceiver(),
    dataDirectory,
    databaseUrl: await createTestDatabase(),
    pushLogPath: join(dataDirectory, 'pushes.jsonl'),
    clock: systemClock,
    get url() {
      return this.servers[0].url;
    },
  };
  await writeFile(cluster.pushLogPath, '');

  const environment = {
    PUSH_SENDER: join(import.meta.dirname, 'recording-push-sender.js'),
    PUSH_LOG_PATH: cluster.pushLogPath,
    SMTP_URL: smtpUrl,
    ...ALLOW_LOOPBACK,
  };
  cluster.proxies = await Promise.all(range(2).map(() => startDatabaseProxy(cluster.databaseUrl)));
  cluster.servers = await Promise.all(
    cluster.proxies.map(({ databaseUrl }) =>
      new ServerProcess({ ...environment, DATABASE_URL: databaseUrl }, dataDirectory).start(),
    ),
  );

  const { org, manager, responders, workers } = await createPeople(cluster, workerCount);
  await org.admin.put('/channels/sms', { method: 'GET', url: `${cluster.gateway.url}?to={to}&text={text}` });
  await org.admin.put(`/channels/webhooks/${randomUUID()}`, {
    name: 'Alarm centre',
    url: cluster.webhookReceiver.url,
    events: WEBHOOK_EVENTS,
  });
  const phones = await Promise.all(
    [manager, ...responders, ...workers].map((actor) => startPhone(cluster, actor, random)),
  );
  const listByRole = (role) => phones.filter(({ actor }) => actor.user.role === role);
  return Object.assign(cluster, {
    org,
    phones,
    manager: phones[0],
    responders: listByRole('responder'),
    workers: listByRole('worker'),
  });
}
