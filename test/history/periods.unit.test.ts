import { listPeriods, splitForSearch } from '@safety/core/history/periods';
import { expect, test } from 'vitest';

const NOW = Date.parse('2030-03-04T08:00:00Z');

test('months are listed across the end of a year', () => {
  const periods = listPeriods(
    { since: '2029-11-30T10:00:00.000Z', until: '2030-02-01T00:00:00.000Z' },
    'month',
  );
  expect(periods.map((period) => period.slice(0, 10))).toEqual(['2029-11-01', '2029-12-01', '2030-01-01']);
});

test.for([
  {},
  { since: '2029-01-01T00:00:00.000Z' },
  { since: '2030-03-01T00:00:00.000Z' },
  { since: '2001-01-01T00:00:00.000Z', until: '2020-01-01T00:00:00.000Z' },
  { until: '1900-01-02T00:00:00.000Z' },
])('the parts of a search cover %j with no gap or overlap', (span) => {
  const parts = splitForSearch(span, NOW);
  expect([...parts.map(({ until }) => until), span.since]).toEqual([
    span.until,
    ...parts.map(({ since }) => since),
  ]);
});
