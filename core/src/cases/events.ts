import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../fields';

export const PERSON_STATUSES = ['safe', 'injured', 'missing', 'detained', 'died'] as const;
export type PersonStatus = (typeof PERSON_STATUSES)[number];

/** Reads the same in every language. */
export const REDACTED_TEXT = '[…]';

export const caseLinkSchema = z.object({ type: z.enum(['incident', 'emergency']), id: idSchema });
export type CaseLink = z.infer<typeof caseLinkSchema>;

/** Everything that can happen to a case. Users appear by id only, so a rename or an erasure needs no rewrite. */
export const caseEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['opened', 'renamed']), title: z.string() }),
  z.object({ type: z.literal('addressed'), handlerIds: z.array(idSchema), excludedIds: z.array(idSchema) }),
  z.object({ type: z.enum(['member_added', 'member_removed']), userId: idSchema }),
  z.object({ type: z.enum(['linked', 'unlinked']), link: caseLinkSchema }),
  z.object({
    type: z.literal('person_added'),
    personId: idSchema,
    name: z.string().nullable().describe('Null if `personId` is a user'),
  }),
  z.object({ type: z.literal('status_set'), personId: idSchema, status: z.enum(PERSON_STATUSES) }),
  z.object({ type: z.literal('person_removed'), personId: idSchema }),
  z.object({
    type: z.literal('action_added'),
    actionId: idSchema,
    title: z.string(),
    ownerId: idSchema,
    dueAt: timestampSchema,
  }),
  z.object({
    type: z.literal('action_changed'),
    actionId: idSchema,
    title: z.string().optional(),
    ownerId: idSchema.optional(),
    dueAt: timestampSchema.optional(),
  }),
  z.object({ type: z.enum(['action_completed', 'action_reopened']), actionId: idSchema }),
  z.object({
    type: z.enum(['note', 'message']).describe('Only a message is shown to the reporter'),
    text: z.string(),
  }),
  z.object({ type: z.enum(['photo', 'reopened']) }),
  z.object({ type: z.literal('closed'), cause: z.string(), lessons: z.string() }),
  z.object({ type: z.literal('redacted'), entryId: idSchema }),
]);
export type CaseEvent = z.infer<typeof caseEventSchema>;

const TYPED_FIELDS = ['title', 'name', 'text', 'cause', 'lessons'];

/** The event without anything that a person typed. */
export function redactEvent(event: CaseEvent): CaseEvent {
  const redactedFields = Object.entries(event)
    .filter(([field, value]) => TYPED_FIELDS.includes(field) && Boolean(value))
    .map(([field]) => [field, REDACTED_TEXT] as const);
  return { ...event, ...Object.fromEntries(redactedFields) };
}

export function isRedactable(event: CaseEvent): boolean {
  return event.type === 'photo' || !isEqual(event, redactEvent(event));
}
