import { z } from 'zod';
import { TEAM_MANAGER_ROLES, type User } from '../accounts/records';
import { defineCommand, getIdParam } from '../command-definition';
import { createTextSchema, idParamsSchema, idSchema, nameSchema } from '../fields';
import { ROLES } from '../viewer';
import { MAX_PHOTO_BYTES, photoParamsSchema } from './photos';
import { TRANSLATED_LANGUAGES, type Author } from './records';
import { createReport, reportInputSchema } from './reports';
import {
  appendUpdate,
  applyCorrection,
  applyDecision,
  canApplyDecision,
  correctionSchema,
  decisionSchema,
  updateInputSchema,
} from './review';
import { redactVersion } from './versions';

export const categoryTranslationSchema = z.object({
  name: createTextSchema(0, 120),
  definition: createTextSchema(0, 500),
});

/** These fields are refused instead of ignored, or a report that was meant to be confidential would reach managers. */
const ordinaryReportSchema = reportInputSchema
  .safeExtend({
    confidential: z.literal(false).optional(),
    excludedUserIds: z.array(idSchema).max(0, 'Only a confidential report can exclude people').optional(),
  })
  .transform(({ confidential, excludedUserIds, ...input }) => input);

const toAuthor = ({ id, displayName }: User): Author => ({ userId: id, name: displayName });

export const incidentCommands = {
  saveCategory: defineCommand({
    name: 'categories.save',
    auditLabel: 'Saved a category',
    summary: 'Create or replace an incident category',
    method: 'PUT',
    path: '/categories/:id',
    params: idParamsSchema,
    body: z.object({
      name: nameSchema,
      definition: createTextSchema(1, 500),
      active: z.boolean(),
      translations: z
        .partialRecord(z.enum(TRANSLATED_LANGUAGES), categoryTranslationSchema)
        .optional()
        .describe('If absent, the stored translations stay'),
    }),
    lane: 'routine',
    roles: ['admin'],
    recordType: 'category',
    getRecordId: getIdParam,
  }),
  reportIncident: defineCommand({
    name: 'incidents.report',
    auditLabel: 'Reported an incident',
    summary: 'Submit an incident report',
    method: 'PUT',
    path: '/incidents/:id',
    params: idParamsSchema,
    body: ordinaryReportSchema,
    lane: 'routine',
    roles: ROLES,
    recordType: 'incident',
    getRecordId: getIdParam,
    predict: ({ current, params, body, user, issuedAt }) =>
      current ?? createReport(params.id, user, body, issuedAt),
  }),
  addPhoto: defineCommand({
    name: 'incidents.addPhoto',
    auditLabel: 'Added a photo to a report',
    summary: "Add a photo to the caller's own report. The body is the image's bytes",
    method: 'PUT',
    path: '/incidents/:id/photos/:photoId',
    params: photoParamsSchema,
    body: z.undefined(),
    maxUploadBytes: MAX_PHOTO_BYTES,
    lane: 'photos',
    roles: ROLES,
    recordType: 'incident',
    getRecordId: getIdParam,
  }),
  reviewIncident: defineCommand({
    name: 'incidents.review',
    auditLabel: 'Reviewed an incident',
    actionLabels: {
      verified: 'Verified a report',
      rejected: 'Rejected a report',
      retracted: 'Retracted an incident',
    },
    summary: 'Verify or reject a report, or retract a verified incident',
    method: 'PATCH',
    path: '/incidents/:id',
    params: idParamsSchema,
    body: decisionSchema,
    lane: 'routine',
    roles: TEAM_MANAGER_ROLES,
    recordType: 'incident',
    getRecordId: getIdParam,
    getAction: (body) => body.status,
    predict: ({ current, body, issuedAt }) =>
      current && canApplyDecision(current, body.status) ? applyDecision(current, body, issuedAt) : current,
  }),
  correctIncident: defineCommand({
    name: 'incidents.correct',
    auditLabel: 'Corrected an incident',
    summary: 'Correct some fields of an incident',
    method: 'PATCH',
    path: '/incidents/:id/details',
    params: idParamsSchema,
    body: correctionSchema,
    lane: 'routine',
    roles: TEAM_MANAGER_ROLES,
    recordType: 'incident',
    getRecordId: getIdParam,
    predict: ({ current, body, issuedAt }) => current && applyCorrection(current, body, issuedAt),
  }),
  addUpdate: defineCommand({
    name: 'incidents.addUpdate',
    auditLabel: 'Added an update to an incident',
    summary: 'Add a dated update to an incident',
    method: 'PUT',
    path: '/incidents/:id/updates/:updateId',
    params: z.object({ id: idSchema, updateId: idSchema }),
    body: updateInputSchema,
    lane: 'routine',
    roles: TEAM_MANAGER_ROLES,
    recordType: 'incident',
    getRecordId: getIdParam,
    predict: ({ current, params, body, user, issuedAt }) =>
      current &&
      appendUpdate(current, { id: params.updateId, text: body.text, at: issuedAt, author: toAuthor(user) }),
  }),
  redactVersion: defineCommand({
    name: 'incidents.redactVersion',
    auditLabel: 'Redacted a version of an incident',
    summary: 'Erase the content of an earlier version, as its author or an admin. Index 0 is the original',
    method: 'DELETE',
    path: '/incidents/:id/versions/:index',
    params: z.object({ id: idSchema, index: z.string().regex(/^\d{1,2}$/, 'Expected an index of versions') }),
    body: z.undefined(),
    lane: 'routine',
    roles: ROLES,
    recordType: 'incident',
    getRecordId: getIdParam,
    predict: ({ current, params, user, issuedAt }) =>
      current && redactVersion(current, Number(params.index), { at: issuedAt, author: toAuthor(user) }),
  }),
  deleteIncident: defineCommand({
    name: 'incidents.delete',
    auditLabel: 'Deleted a report',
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
