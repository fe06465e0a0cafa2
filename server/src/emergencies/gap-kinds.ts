import { defineGapKind } from '../engine/readiness-gaps';

const getTeamPath = (name: string): string => `/teams?q=${encodeURIComponent(name)}`;

export const createNoResponderGaps = defineGapKind('no_responder', ({ name }) => ({
  description: `${name} has no responder`,
  remedy: { label: 'Add a responder', path: '/people' },
}));

export const createUnreachablePersonGaps = defineGapKind('unreachable_person', ({ id, name }) => ({
  description: `${name} has no working device`,
  remedy: { label: 'Check their devices', path: `/people/${id}` },
}));

export const createTeamResponderGaps = defineGapKind('team_without_responder', ({ name }) => ({
  description: `Team “${name}” has no responder`,
  remedy: { label: 'Assign a responder', path: getTeamPath(name) },
}));

export const createTeamManagerGaps = defineGapKind('team_without_manager', ({ name }) => ({
  description: `Team “${name}” has no manager`,
  remedy: { label: 'Assign a manager', path: getTeamPath(name) },
}));

export const createEmergencyNumberGaps = defineGapKind('no_emergency_number', ({ name }) => ({
  description: `${name} has no emergency number`,
  remedy: { label: 'Set the number', path: '/organization' },
}));

export const createTeamlessPersonGaps = defineGapKind('person_without_team', ({ id, name }) => ({
  description: `${name} is in no team`,
  remedy: { label: 'Assign a team', path: `/people/${id}` },
}));
