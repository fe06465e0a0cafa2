import { z } from 'zod';
import { TEAM_MANAGER_ROLES } from '../accounts/records';
import { EMERGENCY_KINDS, EMERGENCY_OUTCOMES } from '../emergencies/causes';
import { defineEndpoint } from '../endpoint-definition';
import { createTextSchema, idParamsSchema, idSchema, timestampSchema } from '../fields';
import { DEFAULT_PAGE_SIZE, incidentQuerySchema } from '../incidents/endpoints';
import { ROLL_CALL_KINDS } from '../musters/records';
import { MAX_SEARCH_LENGTH } from '../search';
import type { Role } from '../viewer';
import { boardPeriodSchema, boardSummarySchema } from './board-summary';
import {
  createResponseFiguresSchema,
  durationStatisticsSchema,
  emergencyStatisticsSchema,
  incidentFiguresSchema,
} from './figures';
import { timeSpanSchema } from './periods';
import {
  auditEntrySchema,
  emergencyReportSchema,
  emergencySummarySchema,
  musterReportSchema,
  musterSummarySchema,
} from './reports';

export const HISTORY_ROLES: readonly Role[] = ['manager', 'responder', 'admin'];
const MAX_PAGE_SIZE = 200;

const eventQuerySchema = timeSpanSchema.extend({
  drill: z.stringbool().optional(),
  text: createTextSchema(0, MAX_SEARCH_LENGTH).optional(),
});

/** `text` searches the subject's name. */
export const emergencyQuerySchema = eventQuerySchema.extend({
  kind: z.enum(EMERGENCY_KINDS).optional(),
  outcome: z.enum(EMERGENCY_OUTCOMES).optional(),
});
export type EmergencyQuery = z.output<typeof emergencyQuerySchema>;

/** `text` searches the message. */
export const musterQuerySchema = eventQuerySchema.extend({
  kind: z.enum(ROLL_CALL_KINDS).optional(),
  teamId: idSchema.optional(),
});
export type MusterQuery = z.output<typeof musterQuerySchema>;

export const auditQuerySchema = timeSpanSchema.extend({
  userId: idSchema.optional(),
  command: createTextSchema(1, 100).optional(),
  recordId: idSchema.optional(),
  outcome: z.enum(['accepted', 'refused']).optional(),
});
export type AuditQuery = z.output<typeof auditQuerySchema>;

export interface PageRequest {
  limit: number;
  /** The `cursor` of the previous page. */
  cursor?: string;
}

export interface ResultPage<Item> {
  items: Item[];
  /** Null on the last page. */
  cursor: string | null;
}

const pageFields = {
  limit: z.coerce.number<number | string>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: idSchema.optional(),
};

function createPageSchema<Item>(item: z.ZodType<Item>): z.ZodType<ResultPage<Item>> {
  return z.object({ items: z.array(item), cursor: z.string().nullable() });
}

export const historyEndpoints = {
  getIncidentFigures: defineEndpoint({
    summary: 'Count verified incidents by period, country, category and party',
    method: 'GET',
    path: '/history/figures/incidents',
    query: incidentQuerySchema.pick({ since: true, until: true, country: true, category: true }),
    response: incidentFiguresSchema,
    roles: HISTORY_ROLES,
  }),
  getEmergencyFigures: defineEndpoint({
    summary: 'Read the time to acknowledge and the false alarms, by period',
    method: 'GET',
    path: '/history/figures/emergencies',
    query: timeSpanSchema,
    response: createResponseFiguresSchema(emergencyStatisticsSchema),
    roles: HISTORY_ROLES,
  }),
  getMusterFigures: defineEndpoint({
    summary: 'Read the time to account for everyone in a muster, by period',
    method: 'GET',
    path: '/history/figures/musters',
    query: timeSpanSchema,
    response: createResponseFiguresSchema(durationStatisticsSchema),
    roles: TEAM_MANAGER_ROLES,
  }),
  getBoardSummary: defineEndpoint({
    summary: 'Read the main figures of a month or quarter, and of the one before',
    method: 'GET',
    path: '/history/figures/board',
    query: z.object({ period: boardPeriodSchema }),
    response: boardSummarySchema,
    roles: TEAM_MANAGER_ROLES,
  }),
  listEmergencies: defineEndpoint({
    summary: 'List the emergencies that alerted the caller or concern people they manage, newest first',
    method: 'GET',
    path: '/history/emergencies',
    query: emergencyQuerySchema.extend(pageFields),
    response: createPageSchema(emergencySummarySchema),
    roles: HISTORY_ROLES,
  }),
  getEmergencyReport: defineEndpoint({
    summary: 'Read an emergency with every alert that it raised',
    method: 'GET',
    path: '/history/emergencies/:id',
    params: idParamsSchema,
    response: emergencyReportSchema.extend({ readAt: timestampSchema }),
    roles: HISTORY_ROLES,
  }),
  listMusters: defineEndpoint({
    summary: 'List the musters and check-ins of the teams that the caller manages, newest first',
    method: 'GET',
    path: '/history/musters',
    query: musterQuerySchema.extend(pageFields),
    response: createPageSchema(musterSummarySchema),
    roles: TEAM_MANAGER_ROLES,
  }),
  getMusterReport: defineEndpoint({
    summary: 'Read who a muster or check-in asked, and every answer',
    method: 'GET',
    path: '/history/musters/:id',
    params: idParamsSchema,
    response: musterReportSchema.extend({ readAt: timestampSchema }),
    roles: TEAM_MANAGER_ROLES,
  }),
  listAuditEntries: defineEndpoint({
    summary: 'Search the audit log, newest first',
    method: 'GET',
    path: '/history/audit-log',
    query: auditQuerySchema.extend({
      ...pageFields,
      cursor: z
        .templateLiteral([z.guid(), '.', z.guid()], 'Pass the cursor of the previous page unchanged.')
        .optional(),
    }),
    response: createPageSchema(auditEntrySchema),
    roles: ['admin'],
  }),
};
