import { EXPORT_PAGE_SIZE } from '@safety/server/exports/pages';
import { range } from 'es-toolkit';
import { createReport, reportInputSchema } from '@safety/core/incidents/reports';
import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { addVerifiedIncident, GOMA, submitReport } from '../incidents/fixtures';
import { startStandardScenario } from '../support/scenario';
import { runAdminCommand } from '../support/server-process';
import { readCsvExport } from './read-export';

const readTitles = async (actor, query) =>
  (await readCsvExport(actor, 'incidents', query)).map(({ title }) => title).sort();

test('the CSV has a byte order mark and CRLF line ends', async () => {
  const { manager } = await startStandardScenario();
  expect((await manager.get('/exports/incidents.csv')).toString()).toMatch(/^\uFEFFid,occurredAt,.*\r\n$/);
});

test('text cannot run as a formula, while a negative number stays a number', async () => {
  const context = await startStandardScenario();
  await submitReport(context, { title: '=SUM(1,2)', notes: '-2+3\nsecond line' });
  expect(await readCsvExport(context.manager, 'incidents')).toMatchObject([
    { title: "'=SUM(1,2)", notes: "'-2+3\nsecond line", lat: '-1.2864' },
  ]);
});

test('the filters of the incident list apply', async () => {
  const context = await startStandardScenario();
  await submitReport(context, { title: 'In Nairobi' });
  await submitReport(context, { title: 'In Goma', ...GOMA });
  expect(await readTitles(context.manager, 'country=CD')).toEqual(['In Goma']);
});

test("an admin gets neither unverified reports nor another organization's incidents", async () => {
  const context = await startStandardScenario();
  await submitReport(context, { title: 'Submitted' });
  await addVerifiedIncident(context, { title: 'Verified' });
  await addVerifiedIncident(await context.scenario.createStandardOrg('Other Org'), { title: 'Foreign' });
  expect(await readTitles(context.admin)).toEqual(['Verified']);
});

describe('with more than one page', () => {
  /** All reports have the same time. Returns their ids in the order of an export. */
  async function addManyReports({ scenario, org, worker }) {
    const ids = range(EXPORT_PAGE_SIZE + 1).map(() => randomUUID());
    const input = reportInputSchema.parse(org.buildReport());
    await scenario.engine.writer.runTask(org.id, 'bulk', {
      run(tx) {
        for (const id of ids)
          tx.insert('incident', {
            ...createReport(id, worker.user, input, tx.timestamp),
            status: 'submitted',
          });
      },
    });
    return ids.sort().reverse();
  }

  test('every incident is exported once, in both formats', async () => {
    const context = await startStandardScenario();
    const ids = await addManyReports(context);
    expect((await readCsvExport(context.manager, 'incidents')).map(({ id }) => id)).toEqual(ids);
    expect((await context.manager.get('/exports/incidents.geojson')).features.map(({ id }) => id)).toEqual(
      ids,
    );
  });

  test('a sign-out during the first page breaks the download', async () => {
    const context = await startStandardScenario();
    const { manager, scenario } = context;
    await addManyReports(context);
    const { database } = scenario.engine;
    vi.spyOn(database, 'runInSnapshot').mockImplementationOnce(async (orgId, work) => {
      await manager.post('/auth/sign-out');
      return database.runInSnapshot(orgId, work);
    });
    await expect(readCsvExport(manager, 'incidents')).rejects.toThrow();
    expect(scenario.takeLoggedErrors()).toMatchObject([{ err: { code: 'session_revoked' } }]);
  });
});

test('an empty GeoJSON export is valid', async () => {
  const { manager } = await startStandardScenario();
  expect(await manager.get('/exports/incidents.geojson')).toEqual({
    type: 'FeatureCollection',
    features: [],
  });
});

test("the command line writes a manager's export to standard output", async () => {
  const context = await startStandardScenario();
  await submitReport(context);
  const { exitCode, stdout } = await runAdminCommand(
    ['export', 'incidents', '--org', context.org.name, '--format', 'geojson'],
    {
      DATABASE_URL: context.scenario.databaseUrl,
    },
  );
  expect([exitCode, JSON.parse(stdout)]).toEqual([
    0,
    await context.manager.get('/exports/incidents.geojson'),
  ]);
});
