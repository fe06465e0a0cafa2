import { DAY_MS, HOUR_MS, toTimestamp } from '@safety/core/time';
import { findOnDutyId, listShifts } from '@safety/server/rotas/shifts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const USER_IDS = ['ann', 'ben', 'cal'];
const ALL_ELIGIBLE = new Set([...USER_IDS, 'dee']);
const WEEKDAY_NIGHTS = [{ days: [1, 2, 3, 4, 5], from: '18:00', to: '08:00' }];

function buildRules(fields = {}) {
  return {
    timeZone: 'UTC',
    startsAtLocal: '2027-01-04T08:00',
    shiftLength: 1,
    shiftUnit: 'day',
    userIds: USER_IDS,
    hours: [],
    overrides: [],
    ...fields,
  };
}

function formatShifts(rules, since, until, eligibleIds = ALL_ELIGIBLE) {
  const formatTime = (time) => toTimestamp(time).slice(5, 16);
  return listShifts(rules, { start: Date.parse(since), end: Date.parse(until) }, eligibleIds).map(
    ({ userId, start, end }) => `${userId} ${formatTime(start)} ${formatTime(end)}`,
  );
}

// The instants are from GoAlert's rotation tests.
test.each([
  ['2020-03-06T02:30', 1, 'day', 2, '2020-03-08T08:00:00.000Z'],
  ['2020-10-30T01:30', 1, 'day', 2, '2020-11-01T06:30:00.000Z'],
  ['2017-03-10T08:00', 1, 'week', 1, '2017-03-17T13:00:00.000Z'],
  ['2017-11-05T00:00', 3, 'hour', 1, '2017-11-05T09:00:00.000Z'],
])(
  'in Chicago from %s with shifts of %i %s, hand-off %i is at %s',
  (startsAtLocal, shiftLength, shiftUnit, handOffNumber, expected) => {
    const rules = buildRules({ timeZone: 'America/Chicago', startsAtLocal, shiftLength, shiftUnit });
    const start = Date.parse(`${startsAtLocal}Z`);
    const shifts = listShifts(rules, { start, end: start + 10 * DAY_MS }, ALL_ELIGIBLE);
    expect(toTimestamp(shifts[handOffNumber].start)).toBe(expected);
    expect(findOnDutyId(rules, Date.parse(expected) - 1, ALL_ELIGIBLE)).toBe(USER_IDS[handOffNumber - 1]);
    expect(findOnDutyId(rules, Date.parse(expected), ALL_ELIGIBLE)).toBe(USER_IDS[handOffNumber]);
  },
);

test('nobody is on duty before the first shift', () => {
  expect(formatShifts(buildRules(), '2027-01-03T00:00Z', '2027-01-05T12:00Z')).toEqual([
    'ann 01-04T08:00 01-05T08:00',
    'ben 01-05T08:00 01-05T12:00',
  ]);
});

test('a rota without people has no shifts', () => {
  expect(formatShifts(buildRules({ userIds: [] }), '2027-01-04T00:00Z', '2027-01-09T00:00Z')).toEqual([]);
});

test('hours that pass midnight belong to the day on which they start', () => {
  const rules = buildRules({ shiftUnit: 'week', hours: WEEKDAY_NIGHTS });
  expect(formatShifts(rules, '2027-01-08T00:00Z', '2027-01-12T00:00Z')).toEqual([
    'ann 01-08T00:00 01-08T08:00',
    'ann 01-08T18:00 01-09T08:00',
    'ben 01-11T18:00 01-12T00:00',
  ]);
});

test('the later of two overlapping overrides applies', () => {
  const overrides = [
    { userId: 'dee', startsAt: '2027-01-04T10:00Z', endsAt: '2027-01-04T16:00Z' },
    { userId: 'cal', startsAt: '2027-01-04T12:00Z', endsAt: '2027-01-04T13:00Z' },
  ];
  expect(formatShifts(buildRules({ overrides }), '2027-01-04T08:00Z', '2027-01-04T20:00Z')).toEqual([
    'ann 01-04T08:00 01-04T10:00',
    'dee 01-04T10:00 01-04T12:00',
    'cal 01-04T12:00 01-04T13:00',
    'dee 01-04T13:00 01-04T16:00',
    'ann 01-04T16:00 01-04T20:00',
  ]);
});

test('an override applies outside the rota’s hours', () => {
  const overrides = [{ userId: 'dee', startsAt: '2027-01-04T10:00Z', endsAt: '2027-01-04T16:00Z' }];
  const rules = buildRules({ hours: WEEKDAY_NIGHTS, overrides });
  expect(findOnDutyId(rules, Date.parse('2027-01-04T12:00Z'), ALL_ELIGIBLE)).toBe('dee');
});

test('an ineligible person leaves a gap and moves no other shift', () => {
  const eligibleIds = new Set(['ann', 'cal']);
  expect(formatShifts(buildRules(), '2027-01-04T08:00Z', '2027-01-07T08:00Z', eligibleIds)).toEqual([
    'ann 01-04T08:00 01-05T08:00',
    'cal 01-06T08:00 01-07T08:00',
  ]);
});

test('across a clock change, shifts are contiguous and agree with the look-up by instant', () => {
  const clockChanges = fc.constantFrom(
    ['America/Chicago', '2027-03-14T08:00Z'],
    ['America/Chicago', '2027-11-07T07:00Z'],
    ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
    ['America/Santiago', '2027-09-05T04:00Z'],
    ['Africa/Cairo', '2027-10-28T21:00Z'],
  );
  const startTimes = fc.constantFrom('00:00', '01:30', '02:15', '23:30');
  fc.assert(
    fc.property(
      clockChanges,
      startTimes,
      fc.integer({ min: 1, max: 5 }),
      ([timeZone, at], time, shiftLength) => {
        const rules = buildRules({
          timeZone,
          startsAtLocal: `2027-01-04T${time}`,
          shiftLength,
          shiftUnit: 'hour',
        });
        const period = { start: Date.parse(at) - 6 * HOUR_MS, end: Date.parse(at) + 6 * HOUR_MS };
        const shifts = listShifts(rules, period, ALL_ELIGIBLE);
        expect([...shifts.map(({ start }) => start), period.end]).toEqual([
          period.start,
          ...shifts.map(({ end }) => end),
        ]);
        for (const { userId, start, end } of shifts) {
          expect(findOnDutyId(rules, start, ALL_ELIGIBLE)).toBe(userId);
          expect(findOnDutyId(rules, end - 1, ALL_ELIGIBLE)).toBe(userId);
        }
      },
    ),
    { numRuns: 40 },
  );
});
