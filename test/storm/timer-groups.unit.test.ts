import { listOpenEmergencies } from '@safety/core/emergencies/order';
import { formatTimerGroupHolders, groupMissedTimers } from '@safety/core/emergencies/timer-groups';
import { getTranslator } from '@safety/core/i18n';
import { HOUR_MS, toTimestamp } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

const buildEmergencies = (count, fields = {}, intervalMs = 0) =>
  Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    kind: 'timer',
    state: 'open',
    drill: false,
    acknowledgement: null,
    openedAt: toTimestamp(index * intervalMs),
    team: { id: 'drivers', name: 'Drivers' },
    ...fields,
  }));

const groupEmergencies = (...lists) =>
  groupMissedTimers(listOpenEmergencies(lists.flat()), ({ team }) => team);

test('every SOS comes first, and none is grouped', () => {
  const entries = groupEmergencies(buildEmergencies(3), buildEmergencies(3, { kind: 'sos' }));
  expect(entries.map(({ kind, teamName }) => kind ?? teamName)).toEqual(['sos', 'sos', 'sos', 'Drivers']);
});

test("a team's timers are grouped from three", () => {
  const entries = groupEmergencies(
    buildEmergencies(3),
    buildEmergencies(2, { team: { id: 'guards', name: 'Guards' } }),
  );
  expect(entries.map(({ emergencies }) => emergencies?.length ?? 1)).toEqual([3, 1, 1]);
});

test('a new missed timer is not hidden among acknowledged ones', () => {
  const acknowledged = buildEmergencies(3, { state: 'acknowledged', acknowledgement: { remindedAt: null } });
  expect(groupEmergencies(acknowledged, buildEmergencies(1))).toMatchObject([
    { state: 'open' },
    { needsAcknowledgement: false },
  ]);
});

test.each([
  [0, true],
  [HOUR_MS, false],
])('timers missed %i ms apart suggest a network failure: %s', (intervalMs, expected) => {
  expect(groupEmergencies(buildEmergencies(3, {}, intervalMs))).toMatchObject([
    { suggestsNetworkFailure: expected },
  ]);
});

test('an acknowledged group names each of its holders once', () => {
  const buildHeld = (name) =>
    buildEmergencies(2, { state: 'acknowledged', acknowledgement: { userId: name, name, remindedAt: null } });
  const [group] = groupEmergencies(buildHeld('Ray'), buildHeld('Rita'));
  expect(formatTimerGroupHolders(group, getTranslator('en'))).toBe('All acknowledged by Ray, Rita');
});
