import { z } from 'zod';
import { personSchema } from '../emergencies/causes';
import { idSchema, timestampSchema } from '../fields';
import { caseLinkSchema, PERSON_STATUSES } from './events';
import { caseActionSchema, caseEntrySchema, caseSchema } from './records';

const logEntrySchema = caseEntrySchema
  .pick({ id: true, event: true, at: true, receivedAt: true, isCoerced: true })
  .extend({
    author: personSchema.nullable().describe('Null for what follows from a change to an account'),
    subject: z.string().describe('The name of the person, record or action that `event` is about'),
    text: z.string().nullable().describe('The words of a note or message'),
    ownerName: z.string().nullable().describe('The owner whom `event` gives an action'),
    redaction: z.object({ by: personSchema.nullable(), at: timestampSchema }).nullable(),
  });
export type CaseLogEntry = z.infer<typeof logEntrySchema>;

export const caseSummarySchema = caseSchema
  .pick({ id: true, kind: true, title: true, memberIds: true, openedAt: true, updatedAt: true })
  .extend({
    reporter: personSchema.nullable(),
    isClosed: z.boolean(),
    linkIds: z.array(idSchema),
    openActionCount: z.number(),
  });
export type CaseSummary = z.infer<typeof caseSummarySchema>;

const personViewSchema = z.object({
  id: idSchema,
  name: z.string(),
  status: z
    .enum([...PERSON_STATUSES, 'unknown', 'alarm_open'])
    .describe('`alarm_open` replaces `safe` while the person has an open emergency'),
  statusAt: timestampSchema.nullable(),
});
export type PersonView = z.infer<typeof personViewSchema>;

const actionFieldsSchema = caseActionSchema.pick({ id: true, title: true, dueAt: true, doneAt: true });
const actionViewSchema = actionFieldsSchema.extend({
  ownerId: caseActionSchema.shape.ownerId,
  owner: personSchema.nullable(),
});

export const ownActionSchema = actionFieldsSchema.extend({ caseId: idSchema });
export type OwnAction = z.infer<typeof ownActionSchema>;

export const caseDetailsSchema = caseSummarySchema.extend({
  members: z.array(personSchema),
  excluded: z.array(personSchema),
  readers: z.array(personSchema.extend({ readAt: timestampSchema })).describe('Former members too'),
  links: z.array(
    caseLinkSchema.extend({
      label: z.string().describe("The incident's title, or the name of the emergency's subject"),
    }),
  ),
  people: z.array(personViewSchema),
  actions: z.array(actionViewSchema),
  closure: caseSchema.shape.closure,
  entries: z.array(logEntrySchema).describe('In the order in which they were written'),
  readAt: timestampSchema,
});
export type CaseDetails = z.infer<typeof caseDetailsSchema>;

/** A confidential report as its author sees it. */
export const ownReportSchema = z.object({
  id: idSchema,
  state: z.enum(['held', 'delivered', 'read', 'closed']),
  sentAt: timestampSchema,
  handlers: z.array(personSchema),
  excludedIds: z.array(idSchema),
  messages: z.array(logEntrySchema).describe('The report itself, then the messages about it'),
});
export type OwnReport = z.infer<typeof ownReportSchema>;
