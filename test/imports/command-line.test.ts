import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createTemporaryDirectory, runAdminCommand } from '../support/server-process';
import { startImportScenario } from './support';

test('--json prints only the counts and rejected rows of a file in the directory where npm was run', async () => {
  const { scenario, org } = await startImportScenario();
  const directory = await createTemporaryDirectory();
  await writeFile(join(directory, 'log.csv'), 'Tag,Lat,Lon\n03/04/2025,1.5,30\n03/04/2025,,');
  const { exitCode, stdout } = await runAdminCommand(
    [
      'import',
      'incidents',
      'log.csv',
      '--org',
      org.name,
      '--json',
      '--column',
      'date=Tag',
      '--date-order',
      'day-first',
    ],
    { DATABASE_URL: scenario.databaseUrl, INIT_CWD: directory },
  );
  expect(exitCode).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    created: 1,
    updated: 0,
    unchanged: 0,
    rejected: [{ row: 3, reason: expect.stringContaining('no position') }],
  });
});

test('a refused file exits non-zero with one line', async () => {
  const { scenario, org } = await startImportScenario();
  const result = await runAdminCommand(
    ['import', 'people', '-', '--org', org.name, '--json'],
    { DATABASE_URL: scenario.databaseUrl },
    'Name,Team\nZoe,Health',
  );
  expect(result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/^No column holds the email address or the phone number\..*\n$/),
  });
});
