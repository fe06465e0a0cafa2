import { groupAttentionByCountry } from '@safety/core/team/attention';
import { expect, test } from 'vitest';

const TEAMS = [
  { id: 'cali', phoneCountry: 'CO' },
  { id: 'goma', phoneCountry: 'CD' },
  { id: 'nairobi', phoneCountry: null },
];

const buildStatus = (displayName, teamId, ...concerns) => ({
  user: { displayName, teamIds: [teamId] },
  concerns,
});

test('countries are ordered by their most urgent concern, and quiet ones are left out', () => {
  const statuses = [
    buildStatus('Ana', 'cali', 'lowBattery'),
    buildStatus('Bo', 'goma'),
    buildStatus('Cy', 'nairobi', 'sos'),
  ];
  expect(groupAttentionByCountry(TEAMS, statuses, 'KE').map(({ countryCode }) => countryCode)).toEqual([
    'KE',
    'CO',
  ]);
});

test('a member counts once, under their most urgent concern', () => {
  const statuses = [buildStatus('Ana', 'cali', 'sos', 'lowBattery'), buildStatus('Bo', 'cali', 'lowBattery')];
  expect(groupAttentionByCountry(TEAMS, statuses, null)[0].teams[0].concernCounts).toEqual([
    { concern: 'sos', count: 1 },
    { concern: 'lowBattery', count: 1 },
  ]);
});
