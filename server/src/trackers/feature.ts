import { HOUR_MS } from '@safety/core/time';
import type { FeatureFactory } from '../engine/feature';
import { createTrackerEndpoints } from './admin-endpoints';
import { deleteTracker, saveTracker, updateTracker } from './commands';
import { trackerDataRules } from './data-rules';
import { registerInboundRoutes } from './inbound-routes';
import { listTrackerGaps } from './readiness';
import { purgeTrackerData } from './retention';

export const createTrackersFeature: FeatureFactory = (engine) => ({
  ...trackerDataRules,
  commands: [saveTracker, updateTracker, deleteTracker],
  endpoints: createTrackerEndpoints(engine),
  loops: [{ name: 'tracker purge', intervalMs: HOUR_MS, runPass: () => purgeTrackerData(engine) }],
  listReadinessGaps: ({ orgId }) => listTrackerGaps(engine, orgId),
  registerRoutes: (app) => registerInboundRoutes(app, engine),
});
