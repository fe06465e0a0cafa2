import { ROLES, type Role } from '@safety/core/viewer';

export const ROLE_LABELS: Record<Role, string> = {
  worker: 'Worker',
  manager: 'Manager',
  responder: 'Responder',
  admin: 'Admin',
};

export const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  worker: 'Reports incidents, runs safety timers and can raise an SOS, as every role can.',
  manager: 'Looks after teams: hears of missed timers, runs musters and verifies reports.',
  responder: 'Is woken by every SOS, and by missed timers that nobody answers.',
  admin: 'Manages accounts and settings, and is alerted last if nobody else answers.',
};
