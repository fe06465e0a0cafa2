import { DAY_MS, HOUR_MS, toTimestamp } from '@safety/core/time';
import { planHazards } from '@safety/server/hazards/chains/plan-hazards';
import { describe, expect, test } from 'vitest';
import { NAIROBI } from '../emergencies/support';
import { START_TIME, startScenario, startStandardScenario } from '../support/scenario';
import {
  buildEarthquake,
  formatCapAlert,
  formatCapCancellation,
  formatCapUpdate,
  formatReferences,
  formatUsgs,
  getPastTimestamp,
  listIncidents,
  readEntries,
} from './fixtures';

const ORIGINAL = formatCapAlert();
const UPDATE = formatCapUpdate({ headline: 'River rising' });
/** References only `UPDATE`, so nothing links it to `ORIGINAL` until that arrives. */
const SECOND_UPDATE = formatCapUpdate(
  { headline: 'River at its peak', severity: 'Extreme' },
  { identifier: 'second', sent: getPastTimestamp(20), references: formatReferences('update') },
);
const CANCELLATION = formatCapCancellation();

/** Writes all of `documents` in one transaction, and returns the outcomes. */
async function writeDocuments(org, documents, { dryRun = false, initialStatus = 'verified' } = {}) {
  const entries = (await Promise.all(documents.map(readEntries))).flat();
  const items = entries.map(({ message }) => ({ message, initialStatus }));
  return org.scenario.engine.writer.runTask(org.id, 'bulk', {
    async run(tx) {
      const plan = await planHazards(tx, items);
      if (!dryRun) await plan.apply(tx);
      return plan.outcomes;
    },
  });
}

async function writeInSequence(org, ...documents) {
  for (const document of documents) await writeDocuments(org, [document]);
}

function listPermutations(items) {
  if (items.length === 1) return [items];
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
  );
}

/** The worker is inside the warning's area, 330 km from its centre. */
async function startAlertedScenario() {
  const context = await startStandardScenario();
  const { scenario, org, worker, manager } = context;
  const expectAlertsOfKind = (kind) => scenario.expectAlerts([worker, kind], [manager, kind]);
  await worker.put('/me/location', { ...NAIROBI, accuracyM: 10 });
  await writeInSequence(org, ORIGINAL);
  return { ...context, expectAlertsOfKind, alerts: await expectAlertsOfKind('nearby_incident') };
}

describe('in any order of arrival', () => {
  const continuation = formatCapUpdate(
    { headline: 'Continues in the north' },
    { sent: getPastTimestamp(10) },
  );

  test.each([
    ['the latest update wins', [ORIGINAL, UPDATE, SECOND_UPDATE], ['River at its peak']],
    ['a cancellation retracts', [ORIGINAL, UPDATE, CANCELLATION], []],
    [
      'a part that continues outlives a simultaneous cancellation',
      [ORIGINAL, continuation, CANCELLATION],
      ['Continues in the north'],
    ],
  ])('%s', async (_description, documents, expectedTitles) => {
    const scenario = await startScenario();
    for (const [index, permutation] of listPermutations(documents).entries()) {
      const org = await scenario.createOrg(`Org ${index}`);
      await writeInSequence(org, ...permutation);
      const titles = (await listIncidents(org.admin)).map(({ title }) => title);
      expect(titles, `permutation ${index}`).toEqual(expectedTitles);
    }
  });
});

test('a CAP area alerts the people inside it, far from its centre', async () => {
  const { worker, alerts } = await startAlertedScenario();
  expect(alerts.find(({ recipientId }) => recipientId === worker.id).details.distanceKm).toBe(0);
});

test('an update changes the same incident and alerts nobody again', async () => {
  const { org, manager, alerts } = await startAlertedScenario();
  await writeInSequence(org, UPDATE);
  expect(await listIncidents(manager)).toMatchObject([{ id: alerts[0].refId, title: 'River rising' }]);
});

test('a cancellation tells the people who were alerted', async () => {
  const { org, expectAlertsOfKind } = await startAlertedScenario();
  await writeInSequence(org, CANCELLATION);
  await expectAlertsOfKind('incident_retracted');
});

test('merging two incidents of one warning tells nobody that it was withdrawn', async () => {
  const { scenario, org, expectAlertsOfKind } = await startAlertedScenario();
  await writeInSequence(org, SECOND_UPDATE);
  await expectAlertsOfKind('nearby_incident');
  await writeInSequence(org, UPDATE);
  await scenario.expectAlerts();
});

test('a warning that is split into simultaneous updates keeps all of their areas', async () => {
  const { org, manager } = await startStandardScenario();
  const parts = ['1,37 10', '2,39 10'].map((circle, index) =>
    formatCapUpdate({ area: { circle } }, { identifier: `part${index}` }),
  );
  await writeInSequence(org, ORIGINAL, ...parts);
  expect((await listIncidents(manager)).map(({ area }) => area.length)).toEqual([2]);
});

test("repeated messages change nothing, so a manager's correction stays", async () => {
  const { org, manager } = await startStandardScenario();
  await writeDocuments(org, [ORIGINAL, UPDATE]);
  const [{ id }] = await listIncidents(manager);
  const corrected = await manager.patch(`/incidents/${id}/details`, { title: 'Tana river rising' });
  expect(await writeDocuments(org, [ORIGINAL, UPDATE])).toEqual(['unchanged', 'unchanged']);
  expect(await listIncidents(manager)).toEqual([corrected]);
});

test("an update does not undo a manager's rejection", async () => {
  const { org, manager } = await startStandardScenario();
  await writeDocuments(org, [ORIGINAL], { initialStatus: 'submitted' });
  const [{ id }] = await listIncidents(manager);
  await manager.patch(`/incidents/${id}`, { status: 'rejected' });
  await writeInSequence(org, UPDATE);
  expect(await listIncidents(manager)).toMatchObject([{ status: 'rejected' }]);
});

test('a dry run predicts the outcomes and saves nothing', async () => {
  const { org } = await startStandardScenario();
  const documents = [ORIGINAL, UPDATE, ORIGINAL];
  expect(await writeDocuments(org, documents, { dryRun: true })).toEqual(['created', 'updated', 'unchanged']);
  expect(await writeDocuments(org, documents)).toEqual(['created', 'updated', 'unchanged']);
});

test('a warning for tomorrow is dated when it arrives', async () => {
  const { org, manager } = await startStandardScenario();
  await writeInSequence(org, formatCapAlert({ onset: toTimestamp(START_TIME + 20 * HOUR_MS) }));
  expect(await listIncidents(manager)).toMatchObject([
    {
      occurredAt: toTimestamp(START_TIME),
      notes: expect.stringContaining('Expected from 5 Mar 2030, 04:00 UTC'),
    },
  ]);
});

test('an earthquake stays one incident when USGS changes its id', async () => {
  const { org, manager } = await startStandardScenario();
  const revised = buildEarthquake({ id: 'us2', ids: ',us1,us2,', mag: 6.1, updated: START_TIME });
  await writeInSequence(org, formatUsgs(buildEarthquake()), formatUsgs(revised));
  expect(await listIncidents(manager)).toMatchObject([{ severity: 4 }]);
});

test('after 30 days, only the messages of incidents are kept', async () => {
  const { scenario, org } = await startStandardScenario();
  await writeDocuments(org, [formatUsgs(buildEarthquake())], { initialStatus: null });
  await writeDocuments(org, [ORIGINAL]);
  await scenario.advance(31 * DAY_MS);
  expect(await scenario.querySql('SELECT message FROM hazard_messages')).toMatchObject([
    { message: { hazard: { title: 'Flood warning' } } },
  ]);
});
