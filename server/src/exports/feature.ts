import { NO_DATA_RULES, type FeatureFactory } from '../engine/feature';
import { auditLogExport } from './audit-log';
import { checkInExport } from './check-ins';
import { emergencyExport } from './emergencies';
import { registerExportRoute } from './export-route';
import { incidentExports } from './incidents';
import { musterExport } from './musters';
import { peopleExport } from './people';

const EXPORTS = [
  ...incidentExports,
  checkInExport,
  musterExport,
  emergencyExport,
  peopleExport,
  auditLogExport,
];

export const createExportsFeature: FeatureFactory = (engine) => ({
  ...NO_DATA_RULES,
  registerRoutes(app) {
    for (const definition of EXPORTS) registerExportRoute(app, engine, definition);
  },
});
