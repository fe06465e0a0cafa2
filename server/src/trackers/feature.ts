import type { FeatureFactory } from '../engine/feature';
import { deleteTracker, saveTracker, updateTracker } from './commands';
import { trackerDataRules } from './data-rules';

export const createTrackersFeature: FeatureFactory = () => ({
  ...trackerDataRules,
  commands: [saveTracker, updateTracker, deleteTracker],
});
