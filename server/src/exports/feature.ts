import { TEAM_MANAGER_ROLES } from '@safety/core/accounts/records';
import { EXPORT_FORMATS } from '@safety/core/exports/formats';
import { emptySchema } from '@safety/core/fields';
import { auditQuerySchema, emergencyQuerySchema, HISTORY_ROLES } from '@safety/core/history/endpoints';
import { incidentQuerySchema } from '@safety/core/incidents/endpoints';
import { ROLES } from '@safety/core/viewer';
import { NO_DATA_RULES, type FeatureFactory } from '../engine/feature';
import { streamAuditCsv } from './audit-log';
import { checkInQuerySchema, streamCheckInCsv } from './check-ins';
import { streamEmergencyCsv } from './emergencies';
import { registerExportRoute, timeZoneField } from './export-route';
import { INCIDENT_EXPORTERS } from './incidents';
import { musterExportQuerySchema, streamMusterCsv } from './musters';
import { streamPeopleCsv } from './people';

export const createExportsFeature: FeatureFactory = (engine) => ({
  ...NO_DATA_RULES,
  registerRoutes(app) {
    for (const format of EXPORT_FORMATS.incidents) {
      registerExportRoute(app, engine, {
        kind: 'incidents',
        taskName: 'exports.incidents',
        format,
        summary: 'Export the incidents that the caller may see',
        roles: ROLES,
        query: incidentQuerySchema,
        streamText: INCIDENT_EXPORTERS[format],
      });
    }
    registerExportRoute(app, engine, {
      kind: 'check-ins',
      taskName: 'exports.checkIns',
      format: 'csv',
      summary: 'Export the safety timer events of the caller and of the teams that they manage',
      roles: ROLES,
      query: checkInQuerySchema.extend(timeZoneField),
      streamText: (runRead, query) => streamCheckInCsv(runRead, query, query.timeZone),
    });
    registerExportRoute(app, engine, {
      kind: 'musters',
      taskName: 'exports.musters',
      format: 'csv',
      summary:
        'Export the musters and check-in requests of the teams that the caller manages, one row per person',
      roles: TEAM_MANAGER_ROLES,
      query: musterExportQuerySchema.extend(timeZoneField),
      streamText: (runRead, query) => streamMusterCsv(runRead, query, query.timeZone),
    });
    registerExportRoute(app, engine, {
      kind: 'emergencies',
      taskName: 'exports.emergencies',
      format: 'csv',
      summary: 'Export the emergencies that alerted the caller or concern people they manage',
      roles: HISTORY_ROLES,
      query: emergencyQuerySchema.extend(timeZoneField),
      streamText: (runRead, query) => streamEmergencyCsv(runRead, query, query.timeZone),
    });
    registerExportRoute(app, engine, {
      kind: 'people',
      taskName: 'exports.people',
      format: 'csv',
      summary: 'Export the people of the organization, except those who have been removed',
      roles: ['admin'],
      query: emptySchema,
      streamText: streamPeopleCsv,
    });
    registerExportRoute(app, engine, {
      kind: 'audit-log',
      taskName: 'exports.auditLog',
      format: 'csv',
      summary: 'Export the audit log',
      roles: ['admin'],
      query: auditQuerySchema.extend(timeZoneField),
      streamText: (runRead, query) => streamAuditCsv(runRead, query, query.timeZone),
    });
  },
});
