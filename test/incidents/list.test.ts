import { DAY_MS, toTimestamp } from '@safety/core/time';
import { getDefaultCategoryId } from '@safety/server/incidents/categories';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { START_TIME, startStandardScenario } from '../support/scenario';
import { addVerifiedIncident, GOMA, INDIAN_OCEAN, KAMPALA, submitReport } from './fixtures';

const getDaysAgo = (dayCount) => toTimestamp(START_TIME - dayCount * DAY_MS);

async function listTitles(actor, query = '') {
  return (await actor.get(`/incidents?${query}`)).items.map(({ title }) => title);
}

test('each filter selects the matching incidents, newest first', async () => {
  const context = await startStandardScenario();
  const categoryId = getDefaultCategoryId(context.org.id, 'crime');
  await Promise.all([
    addVerifiedIncident(context, { title: 'Theft', ...GOMA, occurredAt: getDaysAgo(1), categoryId }),
    addVerifiedIncident(context, {
      title: 'March',
      ...KAMPALA,
      occurredAt: getDaysAgo(2),
      parties: ['protesters'],
    }),
    submitReport(context, { title: 'Storm', ...INDIAN_OCEAN, occurredAt: getDaysAgo(90), severity: 3 }),
  ]);
  const expectedByQuery = {
    'country=&cursor=': ['Theft', 'March', 'Storm'],
    'country=ug': ['March'],
    'country=UG,CD': ['Theft', 'March'],
    'country=sea,CD': ['Theft', 'Storm'],
    'country=sea,CD&limit=10': ['Theft', 'Storm'],
    [`since=${getDaysAgo(2)}`]: ['Theft', 'March'],
    [`until=${getDaysAgo(2)}`]: ['Storm'],
    'status=submitted,rejected': ['Storm'],
    'severity=3,4': ['Storm'],
    [`category=${categoryId}`]: ['Theft'],
    'party=protesters,civilians': ['March'],
    'text=goma': ['Theft'],
  };
  for (const [query, expected] of Object.entries(expectedByQuery))
    expect(await listTitles(context.manager, query), query).toEqual(expected);
});

test('text search ignores case and accents, and treats punctuation as text', async () => {
  const context = await startStandardScenario();
  await addVerifiedIncident(context, { title: 'Barrage à Ségou (100%)', notes: 'إِطلاق نار 서울' });
  const countMatches = async (text) =>
    (await listTitles(context.worker, `text=${encodeURIComponent(text)}`)).length;
  for (const text of ['SEGOU barrage', 'ségou', '(100%)', 'اطلاق', '서울'])
    expect(await countMatches(text), text).toBe(1);
  for (const text of ['segou mopti', 'S.gou', '[', '\\', '***'])
    expect(await countMatches(text), text).toBe(0);
});

test('text search finds other spellings, the country and the category', async () => {
  const context = await startStandardScenario();
  await addVerifiedIncident(context, { title: 'Sœur blessée à Cox’s Bazar', notes: 'مستشفى المدينة' });
  for (const text of ["Cox's Bazar,", 'soeur', 'مستشفي المدينه', 'kenya', 'blocked route'])
    expect(await listTitles(context.worker, `text=${encodeURIComponent(text)}`), text).toHaveLength(1);
});

test('the list shows each role the incidents that sync does', async () => {
  const context = await startStandardScenario();
  await addVerifiedIncident(context, { title: 'Verified' });
  await submitReport(context, { title: 'By the worker' });
  await submitReport(context, { title: 'By the admin' }, context.admin);
  await addVerifiedIncident(await context.scenario.createStandardOrg('Other'), { title: 'Foreign' });
  for (const actor of [context.worker, context.manager, context.responder, context.admin]) {
    const syncedTitles = (await actor.sync()).list('incident').map(({ title }) => title);
    expect((await listTitles(actor)).sort()).toEqual(syncedTitles.sort());
  }
});

test('pages return each incident once, also when their times are equal', async () => {
  const context = await startStandardScenario();
  const reports = await Promise.all(
    range(52).map((index) => submitReport(context, index % 2 ? GOMA : KAMPALA)),
  );
  const firstPage = await context.worker.get('/incidents?country=CD,UG');
  const lastPage = await context.worker.get(`/incidents?country=CD,UG&cursor=${firstPage.cursor}`);
  const expectedIds = reports
    .map(({ id }) => id)
    .sort()
    .reverse();
  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(expectedIds);
  expect(lastPage.cursor).toBeNull();
});

test('a malformed query is refused with the name of its parameter', async () => {
  const { worker } = await startStandardScenario();
  for (const query of ['cursor=abc', 'limit=0', 'country=Congo', 'since=yesterday', 'severity=9']) {
    const { status, body } = await worker.request('GET', `/incidents?${query}`);
    expect(status).toBe(400);
    expect(body.detail).toContain(query.split('=')[0]);
  }
});
