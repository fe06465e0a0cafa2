import { MANAGERS, MEMBERS } from '../callers';

export const RECORD_AUDIENCES = [
  ['poi', 'poi', MEMBERS],
  ['assemblyPoint', 'assemblyPoint', MEMBERS],
  ['geofence', 'geofence', MEMBERS],
  ['geofenceEvent', 'geofenceEvent', ['worker', 'manager']],
];

export const FIELD_AUDIENCES = [
  // It watches `worker` and `teammate`, each of whom gets a list with only themselves.
  ['geofence', 'geofence', 'watchedUserIds[0]', ['worker', 'teammate', ...MANAGERS]],
  ['geofence', 'geofence', 'watchedUserIds[1]', MANAGERS],
];
