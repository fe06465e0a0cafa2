import { compareByAttention, getMemberStatus, listMemberActivities } from '@safety/core/team/member-status';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { expect, test } from 'vitest';

const NOW = Date.parse('2030-03-04T08:00:00.000Z');
const NO_RECORDS = {
  duressWarnings: [],
  emergencies: [],
  sos: [],
  timers: [],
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
    buildStatus({ name: 'Di', presence: { hasBackgroundLocation: false } }),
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
