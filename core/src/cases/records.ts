import { z } from 'zod';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { defineRecord } from '../record-definition';
import { EVERYONE_TOPIC, getUserTopic, type Topic } from '../topics';
import { caseEventSchema, caseLinkSchema, PERSON_STATUSES } from './events';

/** The kinds that staff can open. A `confidential` case starts only from a confidential report. */
export const OPENABLE_CASE_KINDS = ['crisis', 'investigation'] as const;
const CASE_KINDS = [...OPENABLE_CASE_KINDS, 'confidential'] as const;

const affectedPersonSchema = z.object({
  id: idSchema,
  /** Null for a user. */
  name: z.string().nullable(),
  status: z.enum(PERSON_STATUSES).nullable(),
  statusAt: timestampSchema.nullable(),
});
export type AffectedPerson = z.infer<typeof affectedPersonSchema>;

export const caseActionSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** Null once the owner has left. */
  ownerId: idSchema.nullable(),
  createdAt: timestampSchema,
  dueAt: timestampSchema,
  doneAt: timestampSchema.nullable(),
});
export type CaseAction = z.infer<typeof caseActionSchema>;

/** The result of applying a case's entries in order. */
export const caseSchema = z.object({
  ...recordKeyFields,
  kind: z.enum(CASE_KINDS),
  /** The author of the confidential report, who is never a member. */
  reporterId: idSchema.nullable(),
  openedAt: timestampSchema,
  title: z.string(),
  memberIds: z.array(idSchema),
  /** The handlers whom the reporter has excluded. */
  excludedIds: z.array(idSchema),
  links: z.array(caseLinkSchema),
  people: z.array(affectedPersonSchema),
  actions: z.array(caseActionSchema),
  closure: z.object({ cause: z.string(), lessons: z.string(), at: timestampSchema }).nullable(),
  entryCount: z.number(),
  updatedAt: timestampSchema,
  /** The next reminder of an action. */
  deadlineAt: timestampSchema.nullable(),
});
export type Case = z.infer<typeof caseSchema>;

/** A confidential report that nobody can read until its reporter addresses it again. */
export function isHeld({ memberIds, closure }: Case): boolean {
  return memberIds.length === 0 && !closure;
}

export const caseEntrySchema = z.object({
  ...recordKeyFields,
  caseId: idSchema,
  /** Never sent to a client: a gap would show a viewer under duress that entries are withheld. */
  entryIndex: z.number(),
  event: caseEventSchema,
  /** Null for what follows from a change to an account. */
  authorId: idSchema.nullable(),
  at: timestampSchema,
  receivedAt: timestampSchema,
  /** Its author was under duress, so it is logged but not applied. */
  isCoerced: z.boolean(),
});
export type CaseEntry = z.infer<typeof caseEntrySchema>;

/** With a user's id. It says nothing about any case; a change tells their clients to fetch again. */
const caseSignalSchema = z.object({
  ...recordKeyFields,
  /** Random, because the steps of a counter would tell a coerced write from an applied one. */
  revision: idSchema,
  /** Whether the user has ever been a member of a case, or the owner of an action. */
  isParticipant: z.boolean(),
});

/** With the id of a user who is named to receive confidential reports. */
const reportHandlerSchema = z.object({ ...recordKeyFields, name: z.string() });
export type ReportHandler = z.infer<typeof reportHandlerSchema>;

const getNoTopics = (): Topic[] => [];

export const caseRecords = {
  case: defineRecord({ table: 'cases', schema: caseSchema, getTopics: getNoTopics }),
  caseEntry: defineRecord({ table: 'caseEntries', schema: caseEntrySchema, getTopics: getNoTopics }),
  caseSignal: defineRecord({
    table: 'caseSignals',
    schema: caseSignalSchema,
    getTopics: ({ id }) => [getUserTopic(id)],
  }),
  reportHandler: defineRecord({
    table: 'reportHandlers',
    schema: reportHandlerSchema,
    getTopics: () => [EVERYONE_TOPIC],
  }),
};
