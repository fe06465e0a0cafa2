import { uniq } from 'es-toolkit';
import { z } from 'zod';
import type { User } from '../accounts/records';
import { defineCommand, getIdParam } from '../command-definition';
import { createTextSchema, idParamsSchema, idSchema, nameSchema, timestampInputSchema } from '../fields';
import { pointSchema } from '../geography/position';
import { ROLES } from '../viewer';
import { INVOLVED_PARTIES, SEVERITIES, type Incident } from './records';

export const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 4000;

export const reportInputSchema = z.object({
  categoryId: idSchema,
  severity: z.literal(SEVERITIES),
  title: createTextSchema(MIN_TITLE_LENGTH, MAX_TITLE_LENGTH),
  notes: createTextSchema(0, MAX_NOTES_LENGTH).default(''),
  parties: z.array(z.enum(INVOLVED_PARTIES)).overwrite(uniq).default([]),
  ...pointSchema.shape,
  occurredAt: timestampInputSchema.optional(),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export function createReport(
  id: string,
  reporter: Pick<User, 'id' | 'orgId' | 'displayName'>,
  input: ReportInput,
  reportedAt: string,
): Incident {
  return {
    id,
    orgId: reporter.orgId,
    ...input,
    countryCode: null,
    locality: null,
    // A future time comes from a wrong phone clock and would pin the report to the top of the feed.
    occurredAt: input.occurredAt && input.occurredAt < reportedAt ? input.occurredAt : reportedAt,
    reportedAt,
    reporterId: reporter.id,
    reporterName: reporter.displayName,
    photoUrls: [],
    status: 'pending_upload',
    source: null,
    area: null,
    inForceUntil: null,
  };
}

export const incidentCommands = {
  saveCategory: defineCommand({
    name: 'categories.save',
    summary: 'Create or replace an incident category',
    method: 'PUT',
    path: '/categories/:id',
    params: idParamsSchema,
    body: z.object({ name: nameSchema, definition: createTextSchema(1, 500), active: z.boolean() }),
    lane: 'routine',
    roles: ['admin'],
    recordType: 'category',
    getRecordId: getIdParam,
  }),
  reportIncident: defineCommand({
    name: 'incidents.report',
    summary: 'Submit an incident report',
    method: 'PUT',
    path: '/incidents/:id',
    params: idParamsSchema,
    body: reportInputSchema,
    lane: 'routine',
    roles: ROLES,
    recordType: 'incident',
    getRecordId: getIdParam,
    predict: ({ current, params, body, user, issuedAt }) =>
      current ?? createReport(params.id, user, body, issuedAt),
  }),
  reviewIncident: defineCommand({
    name: 'incidents.review',
    summary: 'Verify or reject a report',
    method: 'PATCH',
    path: '/incidents/:id',
    params: idParamsSchema,
    body: z.object({ status: z.enum(['verified', 'rejected']) }),
    lane: 'routine',
    roles: ['manager'],
    recordType: 'incident',
    getRecordId: getIdParam,
    getAction: (body) => body.status,
    predict: ({ current, body }) => current && { ...current, status: body.status },
  }),
  deleteIncident: defineCommand({
    name: 'incidents.delete',
    summary: "Delete the caller's own unverified report",
    method: 'DELETE',
    path: '/incidents/:id',
    params: idParamsSchema,
    body: z.undefined(),
    lane: 'routine',
    roles: ROLES,
    recordType: 'incident',
    getRecordId: getIdParam,
    predict: () => undefined,
  }),
};
