import { followOwner } from '../accounts/personal-records';
import type { FeatureFactory } from '../engine/feature';
import { placeDataRules } from './data-rules';
import { recordEndedWatches } from './ended-watches';
import { reportGeofenceEvent } from './geofence-events';
import { deleteGeofence, saveGeofence, updateGeofence } from './geofences';
import { pointCommands } from './points';

export const createPlacesFeature: FeatureFactory = () => ({
  ...placeDataRules,
  commands: [...pointCommands, saveGeofence, updateGeofence, deleteGeofence, reportGeofenceEvent],
  observers: [followOwner('geofenceEvent'), recordEndedWatches],
});
