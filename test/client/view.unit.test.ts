import { MAX_LOGGED_CHANGES } from '@safety/client/change-log';
import { narrowQuery } from '@safety/client/record-query';
import { View } from '@safety/client/view';
import { incidentCommands } from '@safety/core/incidents/commands';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

const SEVERE_QUERY = {
  type: 'incident',
  isMatch: ({ severity }) => severity >= 3,
  compare: (first, second) => first.severity - second.severity || first.id - second.id,
};

function createView() {
  const recordsById = new Map();
  const view = new View({ get: (_type, id) => recordsById.get(id), list: () => [...recordsById.values()] });
  /** A record without a severity is a removal. */
  function syncRecords(records, outboxEntries = []) {
    for (const record of records) {
      if (record.severity) recordsById.set(record.id, record);
      else recordsById.delete(record.id);
    }
    const keys = records.map(({ id }) => ({ type: 'incident', id }));
    view.refresh(keys, outboxEntries, {});
  }
  return { view, syncRecords };
}

const toAcceptedEntry = (record, seq) => ({
  state: 'accepted',
  command: incidentCommands.reportIncident.name,
  recordType: 'incident',
  recordId: record.id,
  record: record.severity ? record : null,
  seq,
});

test('after any synced changes and accepted writes, a query gives the filtered and sorted list', () => {
  const recordsArbitrary = fc.array(fc.record({ id: fc.nat(9), severity: fc.nat(5) }), { maxLength: 5 });
  const evenIdQuery = narrowQuery(SEVERE_QUERY, ({ id }) => id % 2 === 0);
  const stepArbitrary = fc.tuple(
    recordsArbitrary,
    recordsArbitrary,
    fc.constantFrom(SEVERE_QUERY, evenIdQuery),
  );
  const property = fc.property(fc.array(stepArbitrary), (steps) => {
    const { view, syncRecords } = createView();
    for (const [synced, written, query] of steps) {
      syncRecords(synced, written.map(toAcceptedEntry));
      expect(view.select(query)).toEqual(view.list('incident').filter(query.isMatch).sort(query.compare));
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a change tests only the changed record', () => {
  const { view, syncRecords } = createView();
  const query = { ...SEVERE_QUERY, isMatch: vi.fn(SEVERE_QUERY.isMatch) };
  syncRecords(range(100).map((id) => ({ id, severity: 3 })));
  view.select(query);
  query.isMatch.mockClear();
  syncRecords([{ id: 7, severity: 5 }]);
  view.select(query);
  expect(query.isMatch).toHaveBeenCalledOnce();
});

test('a result keeps its identity when a record outside it changes', () => {
  const { view, syncRecords } = createView();
  syncRecords([{ id: 1, severity: 5 }]);
  const result = view.select(SEVERE_QUERY);
  syncRecords([{ id: 2, severity: 1 }]);
  expect(view.select(SEVERE_QUERY)).toBe(result);
});

test('a query catches up after more changes than the log holds', () => {
  const { view, syncRecords } = createView();
  view.select(SEVERE_QUERY);
  syncRecords(range(MAX_LOGGED_CHANGES + 1).map((id) => ({ id, severity: 3 })));
  expect(view.select(SEVERE_QUERY)).toHaveLength(MAX_LOGGED_CHANGES + 1);
});
