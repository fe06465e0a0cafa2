import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createTestDatabase, holdOrgLock, listLockWaiters, resetWorkerDatabase } from '../support/database';
import {
  createTemporaryDirectory,
  PRODUCTION_ENTRY,
  runAdminCommand,
  runNode,
  startServerProcess,
  TEST_SESSION_KEY,
} from '../support/server-process';
import { TEST_PASSWORD } from '../support/test-org';

const ADMIN_EMAIL = 'admin@example.org';

function createOrg(DATABASE_URL, password = TEST_PASSWORD) {
  return runAdminCommand(
    ['create-org', '--name', 'Relief Works', '--admin-email', ADMIN_EMAIL],
    { DATABASE_URL },
    `${password}\n`,
  );
}

async function expectOneLineFailure(environment, expectedText) {
  const settings = {
    DATABASE_URL: await resetWorkerDatabase(),
    SESSION_KEY: TEST_SESSION_KEY,
    PORT: '0',
    ...environment,
  };
  const { exitCode, stderr } = await runNode([PRODUCTION_ENTRY], settings);
  expect(exitCode).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
}

test.each(['DATABASE_URL', 'SESSION_KEY'])('a missing %s stops the server with one line', async (name) => {
  await expectOneLineFailure({ [name]: '' }, `${name} must be`);
});

test('an unreachable database stops the server with one line', async () => {
  const socketDirectory = await createTemporaryDirectory();
  await expectOneLineFailure(
    { DATABASE_URL: `postgres://localhost/safety?host=${socketDirectory}` },
    'Cannot connect to PostgreSQL',
  );
});

test('a PUSH_SENDER without send() stops the server with one line', async () => {
  const modulePath = join(await createTemporaryDirectory(), 'sender.mjs');
  await writeFile(modulePath, 'export default {};');
  await expectOneLineFailure({ PUSH_SENDER: modulePath }, 'PUSH_SENDER must name a module');
});

test('two processes can migrate an empty database at the same time', async () => {
  const DATABASE_URL = await createTestDatabase();
  const servers = await Promise.all([
    startServerProcess({ DATABASE_URL }),
    startServerProcess({ DATABASE_URL }),
  ]);
  const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/health`)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

test('create-org refuses a short password', async () => {
  expect(await createOrg(await resetWorkerDatabase(), 'short')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('password'),
  });
});

test('on SIGTERM the server answers the SOS in flight, then exits cleanly', async () => {
  const DATABASE_URL = await resetWorkerDatabase();
  const [server] = await Promise.all([startServerProcess({ DATABASE_URL }), createOrg(DATABASE_URL)]);
  const admin = await server.signIn(ADMIN_EMAIL);
  const releaseLock = await holdOrgLock(DATABASE_URL, admin.orgId);
  const response = admin.request('PUT', `/sos/${randomUUID()}`, {});
  await expect.poll(() => listLockWaiters(DATABASE_URL)).toHaveLength(1);

  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => server.logLines.join()).toContain('Shutting down');
  await releaseLock();
  expect([(await response).status, await exitCode]).toEqual([200, 0]);
});
