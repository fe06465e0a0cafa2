import { EMERGENCY_KINDS } from '@safety/core/emergencies/causes';
import { DEFAULT_POLICIES } from '@safety/core/emergencies/ladder';
import { resolvePolicy } from '@safety/core/emergencies/policies';
import { expect, test } from 'vitest';

const STEPS_BY_POLICY_ID = {
  east: [{ scheduleIds: ['east rota'], groups: [], timeoutMinutes: 5 }],
  west: [
    { userIds: ['ann'], groups: [], timeoutMinutes: 3 },
    { groups: ['teamManagers'], timeoutMinutes: 4 },
  ],
};

function formatSteps(kind, ...sosPolicyIds) {
  const teams = sosPolicyIds.map((sos) => ({ policyIds: sos ? { sos } : {} }));
  return resolvePolicy(kind, teams, (id) => STEPS_BY_POLICY_ID[id]).map(
    ({ scheduleIds = [], userIds = [], groups, timeoutMinutes }) =>
      [...scheduleIds, ...userIds, ...groups, timeoutMinutes].join(', '),
  );
}

test.each(EMERGENCY_KINDS)('without a policy, %s follows the default', (kind) => {
  expect(resolvePolicy(kind, [{ policyIds: {} }], () => undefined)).toBe(DEFAULT_POLICIES[kind]);
});

test.each(['sos', 'wrong_pins', 'staff'])(
  '%s follows the SOS policy, then all responders and admins',
  (kind) => {
    expect(formatSteps(kind, 'east')).toEqual(['east rota, 5', 'allResponders, 3', 'admins, 0']);
  },
);

test('the policies of two teams run side by side, with the shorter timeout', () => {
  expect(formatSteps('sos', 'east', 'west')).toEqual([
    'east rota, ann, 3',
    'teamManagers, 4',
    'allResponders, 3',
    'admins, 0',
  ]);
});

test('a second team without a policy adds its default steps', () => {
  expect(formatSteps('sos', 'east', null).slice(0, 2)).toEqual([
    'east rota, allResponders, 2',
    'teamManagers, 3',
  ]);
});

test('duress adds the managers to the first step of the SOS policy', () => {
  expect(formatSteps('duress', 'east')[0]).toBe('east rota, teamManagers, 5');
});
