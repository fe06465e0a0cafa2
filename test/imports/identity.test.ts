import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createCsv, importFile, listIncidents, listNoteTexts, startImportScenario } from './support';

const ATTACK = { date: '2025-03-04', lat: 1.2, lng: 103.8 };
const THEFT = { date: '2025-03-04 10:00', title: 'Phone stolen', lat: -1.3, lng: 36.8 };
const UGANDAN_ROW = { id: 1, date: '2025-05-06', title: 'Flat tyre', lat: 0.31, lng: 32.58 };

const importRows = (actor, rows, options = undefined) =>
  importFile(actor, 'incidents', createCsv(rows), options);
const buildAttacks = (...ships) => ships.map((ship) => ({ ...ATTACK, ship }));

describe('rows without an id', () => {
  test('only rows that are equal in every cell are duplicates', async () => {
    const { admin } = await startImportScenario();
    expect(await importRows(admin, buildAttacks('Albatross', 'Petrel', 'Petrel'))).toMatchObject({
      created: 2,
      rejected: [{ row: 4, reason: expect.stringContaining('Duplicate of row 3') }],
    });
  });

  test('a row that is added above similar ones leaves their incidents alone', async () => {
    const { admin } = await startImportScenario();
    await importRows(admin, buildAttacks('Albatross', 'Petrel'));
    const earlierIncidents = await listIncidents(admin);
    expect(await importRows(admin, buildAttacks('Tern', 'Petrel', 'Albatross'))).toMatchObject({
      created: 1,
    });
    expect(await listIncidents(admin)).toEqual(expect.arrayContaining(earlierIncidents));
  });

  test('hundreds of rows that differ in one cell are not doubled', async () => {
    const { admin } = await startImportScenario();
    const rows = buildAttacks(...range(250));
    await importRows(admin, rows);
    expect(await importRows(admin, rows)).toMatchObject({ created: 0, unchanged: 250 });
  });

  test("another file's row that differs in one cell is another incident", async () => {
    const { admin } = await startImportScenario();
    await importRows(admin, buildAttacks('Albatross'));
    expect(await importRows(admin, buildAttacks('Petrel'), { fileName: 'port.csv' })).toMatchObject({
      created: 1,
    });
  });

  test('a renamed file with a new column updates its incidents', async () => {
    const { admin } = await startImportScenario();
    const rows = buildAttacks('Albatross', 'Petrel');
    await importRows(admin, rows);
    const editedRows = rows.map((row) => ({ ...row, severity: 5 }));
    expect(await importRows(admin, editedRows, { fileName: 'v2.csv' })).toMatchObject({
      created: 0,
      updated: 2,
    });
  });

  test('choosing other options updates the incidents', async () => {
    const { admin } = await startImportScenario();
    const rows = [{ ...THEFT, item: 'A phone', 'case no': 'A-1' }];
    await importRows(admin, rows);
    for (const options of [
      { timeZone: 'Africa/Nairobi' },
      { columns: { title: 'item' } },
      { columns: { externalId: 'case no' } },
      {},
    ])
      await importRows(admin, rows, options);
    expect(await listIncidents(admin)).toMatchObject([
      { title: 'A phone', occurredAt: '2025-03-04T07:00:00.000Z' },
    ]);
  });
});

describe("a source's options", () => {
  test('a corrected copy of a file is read in the time zone of its first import', async () => {
    const { admin } = await startImportScenario();
    await importRows(admin, [THEFT, { ...THEFT, date: 'soon' }], { timeZone: 'Africa/Nairobi' });
    const report = await importRows(admin, [THEFT, { ...THEFT, date: '2025-03-05 10:00' }], {
      fileName: 'log (1).csv',
    });
    expect(listNoteTexts(report)).toContain(
      'Kept from the last import of "log": the time zone Africa/Nairobi.',
    );
    expect(await listIncidents(admin)).toMatchObject([
      { occurredAt: '2025-03-04T07:00:00.000Z' },
      { occurredAt: '2025-03-05T07:00:00.000Z' },
    ]);
  });

  test("the file's own dates outrank a remembered date order", async () => {
    const { admin } = await startImportScenario();
    await importRows(admin, [{ ...THEFT, date: '04/03/2025' }], { dateOrder: 'day-first' });
    const respelledRows = ['03/04/2025', '03/25/2025'].map((date) => ({ ...THEFT, date }));
    expect(await importRows(admin, respelledRows)).toMatchObject({ created: 1, unchanged: 1 });
  });
});

describe('another log with the same name and ids', () => {
  async function startWithKenyanLog() {
    const { admin } = await startImportScenario();
    await importRows(admin, [{ id: 1, ...THEFT }]);
    return admin;
  }

  test('is refused with a question', async () => {
    const admin = await startWithKenyanLog();
    await expect(importRows(admin, [UGANDAN_ROW])).rejects.toThrow('Row 2 would replace "Phone stolen"');
    expect(await listIncidents(admin)).toMatchObject([{ title: 'Phone stolen' }]);
  });

  test('is recognized from then on once it has its own source name', async () => {
    const admin = await startWithKenyanLog();
    await importRows(admin, [UGANDAN_ROW], { sourceName: 'Uganda' });
    expect(await importRows(admin, [UGANDAN_ROW])).toMatchObject({ sourceName: 'Uganda', unchanged: 1 });
  });

  test('shows what overwriting would change', async () => {
    const admin = await startWithKenyanLog();
    const { changes } = await importRows(admin, [UGANDAN_ROW], { overwrite: true, dryRun: true });
    expect(changes[0].fields).toContainEqual({ label: 'Title', before: 'Phone stolen', after: 'Flat tyre' });
  });
});
