import { getJourneyStatus } from '@safety/client/journeys/journey-status';
import { createCorridorTest } from '@safety/core/geography/corridor';
import { isNearNextWaypoint } from '@safety/core/journeys/arrival';
import { listMovements } from '@safety/core/journeys/board';
import { appendWaypoint, formatDefaultStopName, setWaypointTime } from '@safety/core/journeys/draft';
import { createJourney, journeyInputSchema, repeatPlan } from '@safety/core/journeys/plan';
import { createCheckIn, createDelay, createDeparture } from '@safety/core/journeys/reports';
import { listPointsAhead, listRouteIncidents } from '@safety/core/journeys/route';
import { applyJourneyUpdate } from '@safety/core/journeys/transitions';
import { DAY_MS, MINUTE_MS, toTimestamp } from '@safety/core/time';
import { expect, test } from 'vitest';
import { parseCommand } from '../../server/src/texts/parse-command';

const USER_ID = '00000000-0000-4000-8000-000000000001';
const toTime = (minutes) => Date.parse('2030-03-04T08:00:00Z') + minutes * MINUTE_MS;
const toAt = (minutes) => toTimestamp(toTime(minutes));
const listDueMinutes = ({ waypoints }) =>
  waypoints.map(({ dueAt }) => (Date.parse(dueAt) - toTime(0)) / MINUTE_MS);

/** Along the equator, where 0.1° is 11 km. */
const PLAN = {
  title: 'Supply run',
  userIds: [USER_ID],
  waypoints: [
    { name: 'Base', lat: 0, lng: 30, dueAt: toAt(0) },
    { name: 'Bridge', lat: 0, lng: 31, dueAt: toAt(60) },
    { name: 'Camp', lat: 0, lng: 32, dueAt: toAt(180) },
  ],
};

function apply(journey, update, minutes, receivedMinutes = minutes) {
  const act = { by: { userId: USER_ID, name: 'Wes' }, at: toAt(minutes), receivedAt: toAt(receivedMinutes) };
  return applyJourneyUpdate(journey, update, act);
}

const PLANNED = createJourney({ id: 'journey', orgId: 'org' }, PLAN);
const DEPARTED = apply(PLANNED, { action: 'depart' }, 0);

test.each([
  ['one waypoint', PLAN.waypoints.slice(0, 1)],
  ['times out of order', PLAN.waypoints.toReversed()],
  ['a latitude without a longitude', [{ ...PLAN.waypoints[0], lng: undefined }, PLAN.waypoints[1]]],
  ['over 14 days', [PLAN.waypoints[0], { name: 'Far', dueAt: toAt(15 * 24 * 60) }]],
])('a plan with %s is refused', (_name, waypoints) => {
  expect(journeyInputSchema.safeParse({ ...PLAN, waypoints }).error.issues[0].path[0]).toBe('waypoints');
});

test('a late departure moves every waypoint', () => {
  expect(listDueMinutes(apply(PLANNED, createDeparture(PLANNED, toTime(40)), 40))).toEqual([40, 100, 220]);
});

test('two check-ins at one waypoint count once', () => {
  const checkedIn = apply(DEPARTED, createCheckIn(DEPARTED), 55);
  expect(apply(checkedIn, createCheckIn(DEPARTED), 56)).toBe(checkedIn);
});

test('a check-in at the last waypoint finishes the journey', () => {
  expect(apply(DEPARTED, { action: 'check_in', waypointIndex: 2 }, 50)).toMatchObject({
    state: 'finished',
    endedAt: toAt(50),
  });
});

test('a check-in so late that the next waypoint is due gives the next leg its whole duration', () => {
  expect(listDueMinutes(apply(DEPARTED, { action: 'check_in' }, 200))).toEqual([0, 60, 320]);
});

test.each([
  [30, 60],
  [60, 30],
])('delays of %i and %i minutes that two travellers report add up to the longer', (first, second) => {
  const [firstDelay, secondDelay] = [first, second].map((minutes) =>
    createDelay(DEPARTED, minutes, toTime(50)),
  );
  expect(listDueMinutes(apply(apply(DEPARTED, firstDelay, 50), secondDelay, 51))).toEqual([0, 120, 240]);
});

test('a delay counts from now once the waypoint is due', () => {
  const overdue = { ...DEPARTED, state: 'overdue' };
  const delayed = apply(overdue, createDelay(overdue, 15, toTime(100)), 100);
  expect([delayed.state, listDueMinutes(delayed)]).toEqual(['under_way', [0, 115, 235]]);
});

test('a report that arrives after the next deadline too leaves the journey overdue', () => {
  expect(apply({ ...DEPARTED, state: 'overdue' }, { action: 'check_in' }, 60, 182).state).toBe('overdue');
});

test('an ended journey refuses a new report, but accepts one that was queued', () => {
  const finished = apply(DEPARTED, { action: 'finish' }, 50);
  expect(apply(finished, { action: 'delay', minutes: 5 }, 55)).toBeUndefined();
  expect(apply(finished, { action: 'delay', minutes: 5 }, 45, 55)).toBe(finished);
});

test('the way back has the planned duration of each leg, whatever the delays were', () => {
  const plan = repeatPlan(apply(DEPARTED, { action: 'delay', minutes: 45 }, 50), toAt(600), true);
  expect([plan.title, listDueMinutes(plan)]).toEqual(['Camp – Base', [600, 720, 780]]);
});

test('a new waypoint is due after a time that suits its distance', () => {
  const waypoints = appendWaypoint(
    PLAN.waypoints.slice(0, 1),
    { name: 'Market', lat: 0, lng: 30.3 },
    toTime(0),
  );
  expect(listDueMinutes({ waypoints })).toEqual([0, 60]);
});

test('a point on the map is named by its hemispheres, without signs', () => {
  expect(formatDefaultStopName({ lat: -1.2864, lng: 36.8172 })).toBe('S1.2864 E36.8172');
});

test("changing a waypoint's time moves the later ones with it", () => {
  expect(listDueMinutes({ waypoints: setWaypointTime(PLAN.waypoints, 1, toAt(90)) })).toEqual([0, 90, 210]);
});

test.each([
  ['9 km beside a leg', { lat: 0.08, lng: 30.5 }, true],
  ['11 km beside a leg', { lat: 0.1, lng: 30.5 }, false],
  ['11 km beyond the destination', { lat: 0, lng: 32.1 }, false],
  [
    'far off, with an area that the route crosses',
    {
      lat: 1,
      lng: 31.5,
      area: [
        [
          [2, 31.4],
          [2, 31.6],
          [-0.1, 31.6],
          [-0.1, 31.4],
        ],
      ],
    },
    true,
  ],
])('the corridor test for a point %s', (_name, extent, expected) => {
  expect(createCorridorTest(PLAN.waypoints)({ area: null, ...extent })).toBe(expected);
});

test('a corridor crosses the antimeridian by the short way', () => {
  const isInCorridor = createCorridorTest([
    { lat: -16, lng: 179.8 },
    { lat: -16, lng: -179.8 },
  ]);
  expect([180, 0].map((lng) => isInCorridor({ lat: -16, lng, area: null }))).toEqual([true, false]);
});

test('the road ahead starts at the last reached waypoint that has a position', () => {
  const waypoints = apply(DEPARTED, { action: 'check_in' }, 60).waypoints;
  const unplaced = waypoints.with(1, { ...waypoints[1], lat: null, lng: null });
  expect(listPointsAhead({ waypoints }).map(({ name }) => name)).toEqual(['Bridge', 'Camp']);
  expect(listPointsAhead({ waypoints: unplaced }).map(({ name }) => name)).toEqual(['Base', 'Camp']);
});

test('planning lists only recent verified incidents, the most severe first', () => {
  const incident = {
    lat: 0,
    lng: 30.5,
    area: null,
    status: 'verified',
    severity: 2,
    occurredAt: toAt(0),
    inForceUntil: null,
  };
  const incidents = [
    { ...incident, id: 'minor' },
    { ...incident, id: 'severe', severity: 5 },
    { ...incident, id: 'unverified', status: 'submitted' },
    { ...incident, id: 'old', occurredAt: toTimestamp(toTime(0) - 31 * DAY_MS) },
    { ...incident, id: 'ended', inForceUntil: toAt(-1) },
  ];
  expect(listRouteIncidents(PLAN.waypoints, incidents, toTime(0)).map(({ id }) => id)).toEqual([
    'severe',
    'minor',
  ]);
});

test.each([
  ['1 km from it', { lng: 30.99, accuracyM: 20 }, true],
  ['3 km from it', { lng: 30.97, accuracyM: 20 }, false],
  ['too coarse to tell', { lng: 31, accuracyM: 5000 }, false],
])('whether a fix %s is near the next waypoint', (_name, fix, expected) => {
  expect(isNearNextWaypoint(DEPARTED, { lat: 0, ...fix })).toBe(expected);
});

test('the board lists alarms, then the road, then plans to approve, and leaves out what is over', () => {
  const journeys = [
    { ...PLANNED, id: 'planned' },
    { ...PLANNED, id: 'to approve', needsApproval: true },
    { ...apply(DEPARTED, { action: 'finish' }, 5), id: 'finished' },
    { ...DEPARTED, id: 'on the road' },
    { ...apply(DEPARTED, { action: 'check_in' }, 5), id: 'alarm', emergency: { isOpen: true } },
  ];
  expect(listMovements(journeys, toTime(10)).map(({ id }) => id)).toEqual([
    'alarm',
    'on the road',
    'to approve',
    'planned',
  ]);
});

const WATCHED = { ...DEPARTED, alertAt: toAt(62) };
const QUEUED = [{ recordId: 'journey', state: 'pending' }];

test.each([
  ['planned', PLANNED, [], 0],
  ['departureUnsent', DEPARTED, QUEUED, 0],
  ['departureUnsent', DEPARTED, QUEUED, 90],
  ['watched', WATCHED, [], 59],
  ['due', WATCHED, [], 60],
  ['overdue', WATCHED, [], 62],
  ['reportUnsent', apply(WATCHED, { action: 'finish' }, 50), QUEUED, 50],
  ['watchedWithAlarm', { ...WATCHED, alarm: { isOpen: true } }, [], 30],
])("a traveller's phone says %s (case %#)", (expected, journey, entries, minutes) => {
  expect(getJourneyStatus(journey, entries, toTime(minutes))).toBe(expected);
});

test.each([
  ['Arrived!', { verb: 'arrived' }],
  ['arrivée 4821', { verb: 'arrived', pin: '4821' }],
  ['RETRASO 45 minutos', { verb: 'delay', minutes: 45 }],
  ['تأخير ٣٠', { verb: 'delay', minutes: 30 }],
  ['delay 30 4821', { verb: 'delay', minutes: 30, pin: '4821' }],
  ['delay 4821', { verb: 'delay', pin: '4821' }],
  ['delay 1:30', null],
  ['delay, men with guns', null],
])('the text "%s" is read', (text, expected) => {
  expect(parseCommand(text)).toEqual(expected);
});
