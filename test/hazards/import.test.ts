import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { formatAtom, formatCapAlert, formatRss } from './fixtures';

const IMPORT_PATH = '/imports/hazards?fileName=warnings.xml';

test('an import keeps the good alerts, and reports the faulty ones and the tests', async () => {
  const { admin } = await startStandardScenario();
  const alerts = [formatCapAlert(), formatCapAlert({ area: null }), formatCapAlert({}, { status: 'Test' })];
  const file = Buffer.from(formatAtom(...alerts.map((content) => ({ content }))));
  expect(await admin.post(IMPORT_PATH, file)).toMatchObject({
    created: 1,
    rejected: [{ row: 2, reason: expect.stringContaining('no geometry') }],
    notes: [{ rows: [3], text: expect.stringContaining('"test"') }],
  });
});

test('a file that is only an index is refused with the advice to subscribe', async () => {
  const { admin } = await startStandardScenario();
  const file = Buffer.from(formatRss({ link: '/alert' }));
  await expect(admin.post(IMPORT_PATH, file)).rejects.toThrow('Subscribe to its address');
});

test('a rejected alert is reported with only its row and its reason', async () => {
  const { admin } = await startStandardScenario();
  const alert = formatCapAlert({ area: { polygon: 'north south west' } });

  const { rejected } = await admin.post(IMPORT_PATH, Buffer.from(alert));

  expect(rejected).toEqual([{ row: 1, reason: expect.stringContaining('not "latitude,longitude"') }]);
});
