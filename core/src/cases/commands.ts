import { z } from 'zod';
import { MAX_HANDLER_COUNT } from '../accounts/records';
import { defineCommand, getIdParam } from '../command-definition';
import {
  createIdListSchema,
  createTextSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  nameSchema,
  timestampInputSchema,
} from '../fields';
import { pointSchema } from '../geography/position';
import { MAX_PHOTO_BYTES, photoParamsSchema } from '../incidents/photos';
import { ROLES } from '../viewer';
import { caseLinkSchema, PERSON_STATUSES } from './events';
import { CASE_LIMITS, MAX_ACTION_LENGTH, MAX_ENTRY_LENGTH, MAX_TITLE_LENGTH } from './limits';
import { OPENABLE_CASE_KINDS } from './records';
import { caseSummarySchema, ownReportSchema } from './views';

const titleSchema = createTextSchema(1, MAX_TITLE_LENGTH);
export const entryTextSchema = createTextSchema(1, MAX_ENTRY_LENGTH);

export const caseInputSchema = z.object({
  kind: z
    .enum(OPENABLE_CASE_KINDS)
    .optional()
    .describe('By default `investigation` with an `incidentId`, or else `crisis`'),
  title: titleSchema,
  memberIds: createIdListSchema(CASE_LIMITS.members)
    .optional()
    .describe('The members besides the caller. If absent, they stay as they are'),
  incidentId: idSchema.optional().describe('Is added to the links'),
  emergencyIds: createIdListSchema(CASE_LIMITS.links).optional().describe('Are added to the links'),
});
export type CaseInput = z.infer<typeof caseInputSchema>;

export const renameSchema = z.object({ action: z.literal('rename'), title: titleSchema });
export const caseClosureSchema = z.object({
  action: z.literal('close'),
  cause: entryTextSchema,
  lessons: entryTextSchema,
});
const caseUpdateSchema = z.discriminatedUnion('action', [
  renameSchema,
  caseClosureSchema,
  z.object({ action: z.literal('reopen') }),
  z.object({ action: z.literal('hand_back').describe('The last handler leaves a confidential report') }),
]);
export type CaseUpdate = z.infer<typeof caseUpdateSchema>;

export const entryInputSchema = z.object({
  type: z
    .enum(['note', 'message'])
    .optional()
    .describe(
      'A message goes between the reporter and the handlers. By default the reporter writes a message, and a member a note',
    ),
  text: entryTextSchema,
});

export const personInputSchema = z.object({
  name: nameSchema.optional().describe('Required for someone who has no account'),
  status: z.enum(PERSON_STATUSES).optional(),
});

export const actionInputSchema = z.object({
  title: createTextSchema(1, MAX_ACTION_LENGTH),
  ownerId: idSchema,
  dueAt: timestampInputSchema,
});
const completionSchema = z.object({ isDone: z.boolean() });

const addresseesSchema = z.object({
  handlerIds: createIdListSchema(MAX_HANDLER_COUNT).describe(
    'The handlers whom the reporter saw and accepted. One who was named since then does not get the report',
  ),
  excludedUserIds: createIdListSchema(MAX_HANDLER_COUNT)
    .default([])
    .describe('No handler can add these later'),
});
export type Addressees = z.infer<typeof addresseesSchema>;

const confidentialFlagSchema = z.object({ confidential: z.literal(true) });
const confidentialReportInputSchema = addresseesSchema
  .partial({ handlerIds: true })
  .extend({
    ...confidentialFlagSchema.shape,
    title: createTextSchema(0, MAX_TITLE_LENGTH).default(''),
    notes: createTextSchema(0, MAX_ENTRY_LENGTH).default(''),
    ...pointSchema.partial().shape,
    occurredAt: timestampInputSchema.optional(),
  })
  .refine(({ title, notes }) => title !== '' || notes !== '', {
    path: ['notes'],
    error: 'Give a title or notes',
  });
export type ConfidentialReportInput = z.infer<typeof confidentialReportInputSchema>;

const memberParamsSchema = idParamsSchema.extend({ memberId: idSchema });
const linkParamsSchema = idParamsSchema.extend({ linkId: idSchema });
const personParamsSchema = idParamsSchema.extend({ personId: idSchema });
const actionParamsSchema = idParamsSchema.extend({ actionId: idSchema });
const entryParamsSchema = idParamsSchema.extend({ entryId: idSchema });

/** The target is the caller's signal, so neither an outbox nor a receipt holds anything of the case. */
const CASE_WRITE = {
  lane: 'routine',
  roles: ROLES,
  recordType: 'caseSignal',
  response: z.union([caseSummarySchema, ownReportSchema]),
  getRecordId: (_params: unknown, { userId }: { userId: string }): string => userId,
} as const;

const HANDLER_WRITE = {
  path: '/report-handlers/:id',
  params: idParamsSchema,
  lane: 'routine',
  roles: ['admin'],
  recordType: 'reportHandler',
  getRecordId: getIdParam,
} as const;

export const caseCommands = {
  addHandler: defineCommand({
    ...HANDLER_WRITE,
    name: 'reportHandlers.add',
    auditLabel: 'Named a handler of confidential reports',
    summary: 'Name a user to receive confidential reports from now on',
    method: 'PUT',
    body: emptySchema,
  }),
  removeHandler: defineCommand({
    ...HANDLER_WRITE,
    name: 'reportHandlers.remove',
    auditLabel: 'Removed a handler of confidential reports',
    summary: 'Remove a handler, also from every confidential report that they hold',
    method: 'DELETE',
    body: z.undefined(),
  }),
  sendReport: defineCommand({
    ...CASE_WRITE,
    name: 'confidentialReports.send',
    auditLabel: 'Sent a confidential report',
    summary: 'With `confidential`, send it to the handlers alone, or hold it if none is eligible',
    method: 'PUT',
    path: '/incidents/:id',
    matchesBody: (body) => confidentialFlagSchema.safeParse(body).success,
    params: idParamsSchema,
    body: confidentialReportInputSchema,
  }),
  addressReport: defineCommand({
    ...CASE_WRITE,
    name: 'confidentialReports.address',
    auditLabel: 'Addressed a held confidential report',
    summary: "Address the caller's own confidential report that has no handler",
    method: 'PUT',
    path: '/confidential-reports/:id/handlers',
    params: idParamsSchema,
    body: addresseesSchema,
  }),
  openCase: defineCommand({
    ...CASE_WRITE,
    name: 'cases.open',
    auditLabel: 'Opened a case',
    summary: 'Open a case as a manager, responder or admin, or change one as a member',
    method: 'PUT',
    path: '/cases/:id',
    params: idParamsSchema,
    body: caseInputSchema,
  }),
  updateCase: defineCommand({
    ...CASE_WRITE,
    name: 'cases.update',
    auditLabel: 'Changed a case',
    summary: 'Rename, close, reopen or hand back a case',
    method: 'PATCH',
    path: '/cases/:id',
    params: idParamsSchema,
    body: caseUpdateSchema,
    getAction: (body) => body.action,
  }),
  addMember: defineCommand({
    ...CASE_WRITE,
    name: 'cases.addMember',
    auditLabel: 'Invited a member to a case',
    summary: 'Invite a user to a case',
    method: 'PUT',
    path: '/cases/:id/members/:memberId',
    params: memberParamsSchema,
    body: emptySchema,
  }),
  removeMember: defineCommand({
    ...CASE_WRITE,
    name: 'cases.removeMember',
    auditLabel: 'Removed a member from a case',
    summary: 'Remove a member from a case, unless they are its last',
    method: 'DELETE',
    path: '/cases/:id/members/:memberId',
    params: memberParamsSchema,
    body: z.undefined(),
  }),
  addLink: defineCommand({
    ...CASE_WRITE,
    name: 'cases.addLink',
    auditLabel: 'Linked a record to a case',
    summary: 'Link an incident or emergency that the caller may see',
    method: 'PUT',
    path: '/cases/:id/links/:linkId',
    params: linkParamsSchema,
    body: caseLinkSchema.pick({ type: true }),
  }),
  removeLink: defineCommand({
    ...CASE_WRITE,
    name: 'cases.removeLink',
    auditLabel: 'Unlinked a record from a case',
    summary: 'Unlink an incident or emergency',
    method: 'DELETE',
    path: '/cases/:id/links/:linkId',
    params: linkParamsSchema,
    body: z.undefined(),
  }),
  savePerson: defineCommand({
    ...CASE_WRITE,
    name: 'cases.savePerson',
    auditLabel: 'Saved a person affected in a case',
    summary:
      "Add a person affected, or set their status. `personId` is a user's id, or a new one for anyone else",
    method: 'PUT',
    path: '/cases/:id/people/:personId',
    params: personParamsSchema,
    body: personInputSchema,
  }),
  removePerson: defineCommand({
    ...CASE_WRITE,
    name: 'cases.removePerson',
    auditLabel: 'Removed a person affected from a case',
    summary: 'Take someone off the list of people affected',
    method: 'DELETE',
    path: '/cases/:id/people/:personId',
    params: personParamsSchema,
    body: z.undefined(),
  }),
  addAction: defineCommand({
    ...CASE_WRITE,
    name: 'cases.addAction',
    auditLabel: 'Added an action to a case',
    summary: 'Add an action with an owner and a due time',
    method: 'PUT',
    path: '/cases/:id/actions/:actionId',
    params: actionParamsSchema,
    body: actionInputSchema,
  }),
  changeAction: defineCommand({
    ...CASE_WRITE,
    name: 'cases.changeAction',
    auditLabel: 'Changed an action of a case',
    summary: 'Change some fields of an action',
    method: 'PATCH',
    path: '/cases/:id/actions/:actionId',
    params: actionParamsSchema,
    body: actionInputSchema.partial(),
  }),
  setCompletion: defineCommand({
    ...CASE_WRITE,
    name: 'cases.setCompletion',
    auditLabel: 'Marked an action of a case',
    summary: 'Mark an action done or not done, as a member or as its owner',
    method: 'PUT',
    path: '/cases/:id/actions/:actionId/completion',
    params: actionParamsSchema,
    body: completionSchema,
  }),
  addEntry: defineCommand({
    ...CASE_WRITE,
    name: 'cases.addEntry',
    auditLabel: 'Wrote in a case',
    summary: 'Append a note as a member, or a message as a handler or the reporter',
    method: 'PUT',
    path: '/cases/:id/entries/:entryId',
    params: entryParamsSchema,
    body: entryInputSchema,
  }),
  addPhoto: defineCommand({
    ...CASE_WRITE,
    name: 'cases.addPhoto',
    auditLabel: 'Added a photo to a case',
    summary: "Append a photo to the log. The body is the image's bytes",
    method: 'PUT',
    path: '/cases/:id/photos/:photoId',
    params: photoParamsSchema,
    body: z.undefined(),
    maxUploadBytes: MAX_PHOTO_BYTES,
    lane: 'photos',
  }),
  redactEntry: defineCommand({
    ...CASE_WRITE,
    name: 'cases.redactEntry',
    auditLabel: 'Redacted an entry of a case',
    summary: "Destroy an entry's text or photo, leaving who wrote it and when",
    method: 'PUT',
    path: '/cases/:id/entries/:entryId/redaction',
    params: entryParamsSchema,
    body: emptySchema,
  }),
};

export function formatCasePhotoUrl(caseId: string, entryId: string): string {
  return `/cases/${caseId}/photos/${entryId}`;
}
