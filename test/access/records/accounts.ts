import { MEMBERS } from '../callers';

export const RECORD_AUDIENCES = [
  ['org', 'org', MEMBERS],
  ['team', 'team', MEMBERS],
  ['user', 'worker', ['worker', 'manager', 'admin']],
];

export const FIELD_AUDIENCES = [
  ['user', 'worker', 'pushId', ['worker']],
  ['user', 'worker', 'pushRegistrations.0', ['worker']],
];
