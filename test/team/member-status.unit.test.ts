import { createFormatter } from '@safety/core/formatting';
import { getTranslator } from '@safety/core/i18n';
import { compareByAttention, getMemberStatus, listMemberActivities } from '@safety/core/team/member-status';
import { listMemberDetails } from '@safety/core/team/wording';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { expect, test } from 'vitest';
import { INSIDE, OUTSIDE, SQUARE } from '../places/fixtures';

const NOW = Date.parse('2030-03-04T08:00:00.000Z');
const NO_RECORDS = {
  duressWarnings: [],
  welfareFlags: [],
  emergencies: [],
  sos: [],
  timers: [],
  journeys: [],
  requests: [],
  rosters: [],
  responses: [],
  geofences: [],
  geofenceEvents: [],
};
const WATCHED = { geofences: [{ watchedUserIds: ['Wes'] }] };
const getPastTimestamp = (minutes) => toTimestamp(NOW - minutes * MINUTE_MS);

const OPEN_REQUEST = {
  requests: [{ id: 'request', closedAt: null }],
  rosters: [{ requestId: 'request', createdAt: getPastTimestamp(10), members: [{ userId: 'Wes' }] }],
};

function buildStatus({ name = 'Wes', offDuty = false, records = {}, presence = {}, presenceTime = NOW }) {
  const [activity] = listMemberActivities([{ id: name, displayName: name, offDuty }], {
    ...NO_RECORDS,
    ...records,
  });
  return getMemberStatus(
    activity,
    { lastContactAt: getPastTimestamp(0), ...presence },
    { now: NOW, presenceTime },
  );
}

test('members who need attention come first and those off duty last', () => {
  const statuses = [
    buildStatus({ name: 'Abe', offDuty: true }),
    buildStatus({ name: 'Bea' }),
    buildStatus({
      name: 'Cy',
      records: { timers: [{ userId: 'Cy', state: 'running', dueAt: toTimestamp(NOW + 1) }] },
    }),
    buildStatus({ name: 'Di', presence: { batteryLevel: 0.05 } }),
    buildStatus({ name: 'Ed', records: { timers: [{ userId: 'Ed', state: 'missed' }] } }),
    buildStatus({ name: 'Flo', offDuty: true, records: { sos: [{ userId: 'Flo', state: 'acknowledged' }] } }),
  ];
  const names = statuses.sort(compareByAttention).map(({ user }) => user.displayName);
  expect(names).toEqual(['Flo', 'Ed', 'Di', 'Cy', 'Bea', 'Abe']);
});

test.each([
  { minutes: 29, expected: [] },
  { minutes: 30, expected: ['phoneSilent'] },
])('a watched phone last heard $minutes minutes ago has the concerns $expected', ({ minutes, expected }) => {
  const { concerns } = buildStatus({
    records: WATCHED,
    presence: { lastContactAt: getPastTimestamp(minutes) },
  });
  expect(concerns).toEqual(expected);
});

test('a member under duress is a concern although they appear to have checked in', () => {
  const duressWarnings = [{ id: 'Wes' }];
  const responses = [{ userId: 'Wes', answer: 'ok', at: getPastTimestamp(0) }];
  expect(buildStatus({ records: { duressWarnings, responses } }).concerns).toEqual(['duress']);
});

test('the silence of a phone that nothing tracks is shown without being a concern', () => {
  const lastContactAt = getPastTimestamp(45);
  expect(buildStatus({ presence: { lastContactAt } })).toMatchObject({
    silentSince: lastContactAt,
    concerns: [],
  });
});

test('presence that is out of date does not make a phone silent', () => {
  const presence = { lastContactAt: getPastTimestamp(45) };
  expect(
    buildStatus({ records: WATCHED, presence, presenceTime: NOW - 40 * MINUTE_MS }).silentSince,
  ).toBeNull();
});

test("an off-duty member's phone raises no concern", () => {
  const presence = { lastContactAt: getPastTimestamp(45), hasBackgroundLocation: false, batteryLevel: 0.05 };
  expect(buildStatus({ offDuty: true, records: WATCHED, presence }).concerns).toEqual([]);
});

test('the last check-in is the latest of a timer check-in and an "I\'m OK"', () => {
  const timers = [{ userId: 'Wes', lastCheckInAt: getPastTimestamp(5), endedAt: getPastTimestamp(5) }];
  const responses = [{ userId: 'Wes', answer: 'ok', at: getPastTimestamp(9) }];
  expect(buildStatus({ records: { timers, responses } }).lastCheckInAt).toBe(getPastTimestamp(5));
});

test('an unanswered request is a concern until the member next checks in', () => {
  const responses = [{ userId: 'Wes', requestId: 'later request', answer: 'ok', at: getPastTimestamp(1) }];
  expect(buildStatus({ records: OPEN_REQUEST }).concerns).toEqual(['noResponse']);
  expect(buildStatus({ records: { ...OPEN_REQUEST, responses } }).concerns).toEqual([]);
});

test('"Geofence off" concerns only a member whom a geofence watches', () => {
  const presence = { hasBackgroundLocation: false };
  expect(buildStatus({ presence }).concerns).toEqual([]);
  expect(buildStatus({ presence, records: WATCHED }).concerns).toEqual(['geofenceOff']);
});

test("a manager's mark is not the member's check-in", () => {
  const mark = { answer: 'ok', at: getPastTimestamp(1), markedBy: 'Mia' };
  const responses = [{ ...mark, userId: 'Wes', history: [mark] }];
  expect(buildStatus({ records: { responses } }).lastCheckInAt).toBeUndefined();
});

test.each([
  { situation: 'is still inside', position: INSIDE, expected: expect.stringMatching(/^Entered Compound/) },
  { situation: 'left while off duty', position: OUTSIDE, expected: 'Outside Compound' },
  { situation: 'is off duty', position: INSIDE, offDuty: true, expected: undefined },
])('the row of a member who entered a geofence and $situation', ({ position, offDuty, expected }) => {
  const records = {
    geofences: [{ id: 'fence', name: 'Compound', polygon: SQUARE, watchedUserIds: ['Wes'] }],
    geofenceEvents: [{ geofenceId: 'fence', userId: 'Wes', kind: 'enter', at: getPastTimestamp(600) }],
  };
  const presence = { lastLocation: { ...position, at: getPastTimestamp(1) } };
  const status = buildStatus({ offDuty, records, presence });
  const details = listMemberDetails(
    status,
    { now: NOW },
    getTranslator('en'),
    createFormatter('en', 'en-GB'),
  );
  expect(details.find(({ kind }) => kind === 'geofence')?.text).toEqual(expected);
});

test('a member whose emergency was closed as died is a concern, also for a manager who was not alerted', () => {
  const welfareFlags = [{ id: 'Wes', outcome: 'died', at: getPastTimestamp(5) }];
  expect(buildStatus({ records: { welfareFlags } }).concerns).toEqual(['otherEmergency']);
});

test("a shortened interval's task comes before the timer's own", () => {
  const shortening = { minutes: 10, task: 'Crossing the river' };
  const timer = { userId: 'Wes', state: 'running', dueAt: toTimestamp(NOW + 1), task: 'Patrol', shortening };
  const status = buildStatus({ records: { timers: [timer] } });
  const details = listMemberDetails(
    status,
    { now: NOW },
    getTranslator('en'),
    createFormatter('en', 'en-GB'),
  );
  expect(details.find(({ kind }) => kind === 'timer').text).toContain('Crossing the river · Patrol');
});
