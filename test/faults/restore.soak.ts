import { incidentCommands } from '@safety/core/incidents/commands';
import { sosCommands } from '@safety/core/sos/commands';
import { timerCommands } from '@safety/core/timers/commands';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createTestDatabase } from '../support/database';
import { createTemporaryDirectory } from '../support/server-process';
import { checkPhoneEqualsFreshSync } from './checker';
import { startCluster } from './cluster';
import { createSeededRandom } from './seeded-random';

const runProgram = promisify(execFile);

/** The commands of docs/operators/production.md. */
async function createBackup({ databaseUrl, dataDirectory }) {
  const directory = await createTemporaryDirectory();
  const env = { ...process.env, PGOPTIONS: '-c safety.scope=system' };
  await runProgram(
    'pg_dump',
    ['--format=custom', '--enable-row-security', '--file', join(directory, 'safety.dump'), databaseUrl],
    { env },
  );
  await cp(join(dataDirectory, 'data'), join(directory, 'data'), { recursive: true });
  return directory;
}

async function restoreBackup({ servers, gateway, dataDirectory }, backupDirectory) {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  gateway.requests.length = 0;
  const databaseUrl = await createTestDatabase();
  await runProgram('pg_restore', [
    '--no-owner',
    '--no-acl',
    '--dbname',
    databaseUrl,
    join(backupDirectory, 'safety.dump'),
  ]);
  await rm(join(dataDirectory, 'data'), { recursive: true });
  await cp(join(backupDirectory, 'data'), join(dataDirectory, 'data'), { recursive: true });
  for (const server of servers) server.environment.DATABASE_URL = databaseUrl;
  await Promise.all(servers.map((server) => server.start()));
}

test('after a restore, phones resync and send again the open timer and SOS that the backup lacks', async () => {
  const cluster = await startCluster({ workerCount: 2, random: createSeededRandom(1) });
  const {
    org,
    phones,
    manager,
    responders,
    workers: [timerPhone, sosPhone],
  } = cluster;
  const syncPhones = () => Promise.all(phones.map((phone) => phone.waitUntilSynced()));
  const report = await manager.actor.put(`/incidents/${randomUUID()}`, org.buildReport());
  const photo = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
  const { photoUrls } = await manager.actor.put(`/incidents/${report.id}/photos/${randomUUID()}`, photo);
  const backupDirectory = await createBackup(cluster);

  const [timerId, sosId] = [randomUUID(), randomUUID()];
  await timerPhone.enqueue(timerCommands.startTimer, { id: timerId }, { task: 'Survey', minutes: 60 });
  await sosPhone.enqueue(sosCommands.raiseSos, { id: sosId }, { lat: 1, lng: 2 });
  await sosPhone.enqueue(incidentCommands.reportIncident, { id: randomUUID() }, org.buildReport());
  await syncPhones();
  const dueTime = Date.parse(timerPhone.view.get('safetyTimer', timerId).dueAt);

  await restoreBackup(cluster, backupDirectory);
  await syncPhones();
  await syncPhones();

  const restoredTimer = (await manager.actor.sync()).get('safetyTimer', timerId);
  expect(Math.abs(Date.parse(restoredTimer.dueAt) - dueTime)).toBeLessThan(5000);
  expect((await responders[0].actor.sync()).list('emergency')).toMatchObject([
    { refId: sosId, state: 'open' },
  ]);
  // The gateway's address is a sealed secret, which the restored database must still open.
  await expect
    .poll(() => cluster.gateway.requests.map(({ url }) => url.searchParams.get('text')).join())
    .toContain('SOS');
  expect((await manager.actor.request('GET', photoUrls[0])).status).toBe(200);
  expect((await Promise.all(phones.map(checkPhoneEqualsFreshSync))).flat()).toEqual([]);
});
