import { z } from 'zod';
import { TEAM_RESPONDER_ROLES } from '../accounts/records';
import { defineCommand, getIdParam } from '../command-definition';
import { createTextSchema, idParamsSchema, idSchema } from '../fields';
import { createText } from './records';

/** Three SMS parts in the GSM alphabet. */
export const MAX_OUTGOING_TEXT_LENGTH = 459;

const outgoingTextSchema = z.object({
  text: createTextSchema(1, MAX_OUTGOING_TEXT_LENGTH),
  emergencyId: idSchema.optional().describe('Texts its subject'),
  threadId: idSchema
    .optional()
    .describe('Texts its sender, and marks it as read. Give this or `emergencyId`'),
});
export type TextTarget = Omit<z.infer<typeof outgoingTextSchema>, 'text'>;

export const inboxCommands = {
  sendText: defineCommand({
    name: 'texts.send',
    auditLabel: 'Sent a text',
    summary: 'Text the subject of an emergency, or the sender of a thread',
    method: 'PUT',
    path: '/texts/:id',
    params: idParamsSchema,
    body: outgoingTextSchema,
    lane: 'safety',
    roles: TEAM_RESPONDER_ROLES,
    recordType: 'text',
    getRecordId: getIdParam,
    predict({ current, params: { id }, body, user, issuedAt: at }) {
      const author = { userId: user.id, name: user.displayName };
      const unknownCorrespondent = { number: '', userId: null, userName: null };
      return (
        current ??
        createText({
          id,
          orgId: user.orgId,
          kind: 'outgoing',
          at,
          author,
          deliveryState: 'queued',
          ...unknownCorrespondent,
          ...body,
        })
      );
    },
  }),
  /** It has no prediction, because the alert goes on widening until the server has heard of it. */
  readThread: defineCommand({
    name: 'textThreads.read',
    auditLabel: 'Marked texts as read',
    summary: 'Mark a thread of texts as read, which stops its alert',
    method: 'PATCH',
    path: '/text-threads/:id',
    params: idParamsSchema,
    body: z.object({
      action: z.literal('read'),
      textCount: z
        .int()
        .min(1)
        .optional()
        .describe('How many texts the caller has seen. By default, those that had arrived when they acted'),
    }),
    lane: 'safety',
    roles: TEAM_RESPONDER_ROLES,
    recordType: 'textThread',
    getRecordId: getIdParam,
  }),
};
