import { getDutyStatus, selectOwnSchedules } from '@safety/client/rotas/duty-status';
import { expect, test } from 'vitest';

const SCHEDULE = {
  name: 'Duty officer',
  userIds: ['ann', 'ben'],
  onDuty: { userId: 'ann', name: 'Ann', endsAt: '2030-03-05T08:00Z' },
  nextShifts: [{ userId: 'ben', startsAt: '2030-03-05T08:00Z', endsAt: '2030-03-06T08:00Z' }],
};

test.each([
  ['2030-03-05T07:59Z', { kind: 'other', name: 'Ann', endsAt: '2030-03-05T08:00Z' }],
  ['2030-03-05T08:00Z', { kind: 'own', endsAt: '2030-03-06T08:00Z' }],
  ['2030-03-06T08:00Z', { kind: 'unknown' }],
])('without a sync, the status at %s is %o', (timestamp, expected) => {
  expect(getDutyStatus(SCHEDULE, 'ben', Date.parse(timestamp))).toEqual(expected);
});

test('an admin who holds a rota but is not on it has none of their own', () => {
  expect(selectOwnSchedules([{ ...SCHEDULE, nextShifts: [] }], 'ada')).toEqual([]);
});
