import { getDefaultCategoryId } from '@safety/server/incidents/categories';
import { expect, test } from 'vitest';
import { addVerifiedIncident, GOMA, INDIAN_OCEAN, submitReport } from '../incidents/fixtures';
import { startStandardScenario } from '../support/scenario';

const PATH = '/history/figures/incidents';

async function startIncidentScenario() {
  const context = await startStandardScenario();
  const incidents = [];
  for (const fields of [
    { occurredAt: '2029-10-10T12:00:00Z', parties: ['civilians'] },
    { occurredAt: '2029-10-31T23:59:59Z', parties: ['civilians', 'armed_group'], ...GOMA },
    { occurredAt: '2029-11-01T00:00:00Z', ...INDIAN_OCEAN },
    { occurredAt: '2030-02-20T12:00:00Z', categoryId: getDefaultCategoryId(context.org.id, 'accident') },
  ])
    incidents.push(await addVerifiedIncident(context, fields));
  return { ...context, incidents };
}

const listPeriodCounts = ({ periods }) => periods.map(({ period, count }) => [period.slice(0, 10), count]);

test('incidents are counted by month, country, category and party', async () => {
  const { admin, incidents } = await startIncidentScenario();
  const figures = await admin.get(PATH);
  expect(listPeriodCounts(figures)).toEqual([
    ['2029-10-01', 2],
    ['2029-11-01', 1],
    ['2030-02-01', 1],
  ]);
  expect(figures).toMatchObject({
    count: 4,
    countries: [
      { value: 'KE', count: 2 },
      { value: 'CD', count: 1 },
      { value: 'sea', count: 1 },
    ],
    categories: [
      { value: incidents[0].categoryId, count: 3 },
      { value: incidents[3].categoryId, count: 1 },
    ],
    parties: [
      { value: 'civilians', count: 2 },
      { value: 'armed_group', count: 1 },
    ],
  });
});

test('a short span is counted by day', async () => {
  const { admin } = await startIncidentScenario();
  const figures = await admin.get(PATH + '?since=2029-10-15T00:00:00Z&until=2029-12-15T00:00:00Z');
  expect(listPeriodCounts(figures)).toEqual([
    ['2029-10-31', 1],
    ['2029-11-01', 1],
  ]);
});

test('the count equals the length of the list with the same filters', async () => {
  const { admin, incidents } = await startIncidentScenario();
  for (const query of [
    '?since=2029-10-15T00:00:00Z',
    '?since=2029-11-01T00:00:00Z',
    '?until=2029-11-01T00:00:00Z',
    '?since=2029-10-10T12:00:00Z&until=2030-02-20T12:00:00Z',
    '?since=2029-10-11T00:00:00Z&until=2030-02-21T00:00:00Z&country=CD,sea',
    '?since=2030-01-01T00:00:00Z&until=2029-01-01T00:00:00Z',
    '?category=' + incidents[3].categoryId,
  ]) {
    const { items } = await admin.get('/incidents' + query);
    expect((await admin.get(PATH + query)).count, query).toBe(items.length);
  }
});

test('a correction moves an incident to its new month and country', async () => {
  const { manager, incidents } = await startIncidentScenario();
  await manager.patch(`/incidents/${incidents[3].id}/details`, {
    occurredAt: '2029-10-05T00:00:00Z',
    ...GOMA,
  });
  expect(listPeriodCounts(await manager.get(PATH + '?country=CD,KE'))).toEqual([['2029-10-01', 3]]);
});

test('submitted and retracted reports are not counted', async () => {
  const context = await startStandardScenario();
  await submitReport(context);
  const { id } = await addVerifiedIncident(context, { parties: ['civilians'] });
  await context.manager.patch(`/incidents/${id}`, { status: 'retracted' });

  expect(await context.manager.get(PATH)).toEqual({
    count: 0,
    periods: [],
    countries: [],
    categories: [],
    parties: [],
  });
});

test("another organization's incidents are not counted", async () => {
  const { scenario } = await startIncidentScenario();
  const { admin } = await scenario.createOrg('Other');
  expect((await admin.get(PATH)).count).toBe(0);
});
