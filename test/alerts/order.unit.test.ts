import { listOtherAlerts } from '@safety/client/alerts/selectors';
import { toTimestamp } from '@safety/core/time';
import { expect, test } from 'vitest';

const countChanges = () => 0;

/** `alerts` are in the order in which their events happened. */
function listKinds(...alerts) {
  const records = alerts.map((alert, index) => ({
    ackAt: null,
    emergencyId: null,
    details: {},
    occurredAt: toTimestamp(index),
    ...alert,
  }));
  const view = { list: (type) => (type === 'alert' ? records : []), get: () => undefined, countChanges };
  return listOtherAlerts(view).map(({ kind }) => kind);
}

test('an unread nearby incident stays above a later geofence event', () => {
  expect(listKinds({ kind: 'nearby_incident' }, { kind: 'geofence' })).toEqual([
    'nearby_incident',
    'geofence',
  ]);
});

test("an all-clear is left out while the person's journey has an open alarm", () => {
  const emergency = { subjectId: 'Wes', travellerIds: [], closedAt: toTimestamp(0), outcome: 'safe' };
  const records = {
    alert: [{ kind: 'all_clear', emergencyId: 'closed', details: {} }],
    journey: [{ userIds: ['Wes'], alarm: { isOpen: true } }],
  };
  expect(
    listOtherAlerts({ list: (type) => records[type] ?? [], get: () => emergency, countChanges }),
  ).toEqual([]);
});

test('an alert that has been read is ordered by time', () => {
  expect(listKinds({ kind: 'nearby_incident', ackAt: toTimestamp(1) }, { kind: 'geofence' })).toEqual([
    'geofence',
    'nearby_incident',
  ]);
});
