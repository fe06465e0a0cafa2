import { buildCorrection, toReportValues } from '@safety/client/incidents/report-values';
import { createFeedQuery, filterOwnReports, REVIEW_QUEUE_QUERY } from '@safety/client/incidents/selectors';
import { View } from '@safety/client/view';
import { isCurrent } from '@safety/core/incidents/alerting';
import { findLikelyDuplicates } from '@safety/core/incidents/duplicates';
import { DEFAULT_FILTERS, getEmptyFeedMessage } from '@safety/core/incidents/filters';
import { createReport, reportInputSchema } from '@safety/core/incidents/reports';
import { applyCorrection } from '@safety/core/incidents/review';
import { getCacheExpiryTime } from '@safety/core/records';
import { HOUR_MS, toTimestamp } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

const NOW = Date.parse('2030-03-04T08:00:00Z');
const getHoursAgo = (hourCount) => toTimestamp(NOW - hourCount * HOUR_MS);
const getTitles = (incidents) => incidents.map(({ title }) => title);
const runQuery = (query, incidents) => new View({ list: () => incidents }).select(query);

function buildIncident(title, ageHours, fields = {}) {
  const input = reportInputSchema.parse({ categoryId: randomUUID(), severity: 2, title, lat: 0, lng: 30 });
  const report = createReport(randomUUID(), {}, input, getHoursAgo(ageHours));
  return { ...report, status: 'verified', countryCode: 'UG', ...fields };
}

const INCIDENTS = [
  buildIncident('Storm', 200, { countryCode: null, severity: 4 }),
  buildIncident('Theft', 1, { categoryId: 'crime', locality: { town: 'Ségou' } }),
  buildIncident('March', 25, { countryCode: 'CD', parties: ['protesters'], notes: 'Tear gas' }),
  buildIncident('Unverified', 2, { status: 'submitted' }),
  buildIncident('Drought', 2000, { inForceUntil: getHoursAgo(-24) }),
  buildIncident('Expired', 800),
];

test.for([
  [{}, ['Theft', 'March', 'Storm', 'Drought']],
  [{ timeRange: '24h' }, ['Theft']],
  [{ timeRange: '7d' }, ['Theft', 'March']],
  [{ countries: ['CD', 'sea'] }, ['March', 'Storm']],
  [{ countries: ['CD'], timeRange: '24h' }, []],
  [{ severities: [4, 5] }, ['Storm']],
  [{ categoryIds: ['crime'] }, ['Theft']],
  [{ parties: ['protesters'] }, ['March']],
  [{ text: 'SEGOU' }, ['Theft']],
  [{ text: ' gas  march ' }, ['March']],
])('the filters %j select %j', ([filters, expected]) => {
  expect(getTitles(runQuery(createFeedQuery({ ...DEFAULT_FILTERS, ...filters }, NOW), INCIDENTS))).toEqual(
    expected,
  );
});

test("a country filter does not hide the user's undecided report", () => {
  const filters = { ...DEFAULT_FILTERS, countries: ['CD'] };
  expect(getTitles(filterOwnReports(INCIDENTS, filters, NOW))).toEqual(['March', 'Unverified']);
});

test('the review queue puts the most severe first, then the longest waiting', () => {
  const reports = [
    buildIncident('Newer', 1, { status: 'submitted' }),
    buildIncident('Older', 9, { status: 'submitted' }),
    buildIncident('Severe', 0, { status: 'submitted', severity: 4 }),
    buildIncident('Verified', 0),
  ];
  expect(getTitles(runQuery(REVIEW_QUEUE_QUERY, reports))).toEqual(['Severe', 'Older', 'Newer']);
});

test('a likely duplicate is within 2 km and 6 hours', () => {
  const report = buildIncident('Report', 0, { status: 'submitted' });
  const candidates = [
    report,
    buildIncident('Close', 5, { lat: 0.015 }),
    buildIncident('Too far', 0, { lat: 0.02 }),
    buildIncident('Too early', 7),
    buildIncident('Rejected', 0, { status: 'rejected' }),
  ];
  expect(findLikelyDuplicates(report, candidates)).toMatchObject([{ incident: { title: 'Close' } }]);
});

test('a correction holds only the changed fields', () => {
  const incident = buildIncident('Theft', 1);
  const values = { ...toReportValues(incident), severity: 3, point: { lat: 1, lng: 30 } };
  expect(buildCorrection(incident, values, 'UG')).toEqual({ severity: 3, lat: 1, lng: 30 });
});

test.for([
  ['ouganda', ['Theft', 'Drought']],
  ['en mer', ['Storm']],
  ['braquage segou', ['Theft']],
  ['manifestants', ['March']],
])('the search "%s" finds the labels that a French row shows', ([text, expected]) => {
  const labels = { languages: ['fr'], categories: [{ id: 'crime', name: 'Robbery or theft' }] };
  const query = createFeedQuery({ ...DEFAULT_FILTERS, text }, NOW, labels);
  expect(getTitles(runQuery(query, INCIDENTS))).toEqual(expected);
});

test('an empty feed blames the filters only if one is set', () => {
  expect(getEmptyFeedMessage(DEFAULT_FILTERS).en).toBe('No verified incidents in the last 30 days.');
  expect(getEmptyFeedMessage({ ...DEFAULT_FILTERS, text: 'x' }).en).toBe('No incidents match these filters.');
});

test.for(['verified', 'rejected'])('a 39-day-old report stays on the phone once it is %s', (status) => {
  const report = buildIncident('Old', 39 * 24, { status, decidedAt: getHoursAgo(0) });
  expect(getCacheExpiryTime('incident', report)).toBeGreaterThan(NOW);
});

test.for([
  ['a report of 6 days ago, verified 23 hours ago', true, 6 * 24, { decidedAt: getHoursAgo(23) }],
  ['a report verified 25 hours ago', false, 26, { decidedAt: getHoursAgo(25) }],
  ['a report of 8 days ago, just verified', false, 8 * 24, { decidedAt: getHoursAgo(0) }],
  [
    'an imported incident of 25 hours ago, just verified',
    false,
    25,
    { source: {}, decidedAt: getHoursAgo(0) },
  ],
  ['a recent hazard that has ended', false, 10, { source: {}, inForceUntil: getHoursAgo(9) }],
])('%s is current: %s', ([title, expected, ageHours, fields]) => {
  expect(isCurrent(buildIncident(title, ageHours, fields), NOW)).toBe(expected);
});

test('a report with injuries must have affected us', () => {
  const report = { ...INCIDENTS[0], impact: 'near_miss', injuredCount: 1 };
  expect(reportInputSchema.safeParse(report).error.issues).toMatchObject([{ path: ['injuredCount'] }]);
});

test('correcting an incident to a near miss clears its injuries', () => {
  const incident = buildIncident('Crash', 1, { impact: 'affected', injuredCount: 2 });
  expect(applyCorrection(incident, { impact: 'near_miss' }, getHoursAgo(0)).injuredCount).toBe(0);
});
