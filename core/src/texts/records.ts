import { z } from 'zod';
import { personSchema } from '../emergencies/causes';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { defineRecord } from '../record-definition';
import { getRoleTopic, getUserTopic, type Topic } from '../topics';
import type { Role } from '../viewer';
import { maskPositions } from './positions';

/** These roles read every text to and from a number that no member has. */
export const INBOX_ROLES: readonly Role[] = ['responder', 'admin'];

/** Each has its own hourly limit, so that chatter cannot use up the replies that matter. */
const REPLY_CLASSES = ['notice', 'result', 'vital'] as const;
export type ReplyClass = (typeof REPLY_CLASSES)[number];

/** The person at the other end. */
const correspondentFields = {
  number: z.string(),
  /** Null for a number that no member has. */
  userId: idSchema.nullable(),
  userName: z.string().nullable(),
};

export const textSchema = z.object({
  ...recordKeyFields,
  ...correspondentFields,
  /**
   * `message` has words for a person to read. `says_ok` is an unsigned OK or END during an alarm, and
   * `pin_refused` is one whose PIN was wrong or missing.
   */
  kind: z.enum(['message', 'says_ok', 'pin_refused', 'command', 'outgoing']),
  /** Without PINs or signed codes. */
  text: z.string(),
  at: timestampSchema,
  /** `number` means that only the sender's number vouches for it; `unverified`, that its code is false. */
  verification: z.enum(['signed', 'number', 'unverified']),
  emergencyId: idSchema.nullable(),
  isEmergencyClosed: z.boolean(),
  threadId: idSchema.nullable(),
  /** The next two are null unless it is outgoing. */
  author: personSchema.nullable(),
  deliveryState: z.enum(['queued', 'sent', 'failed']).nullable(),
  /** Its author was under duress, so it was not sent. It seems sent to them. False outside the server. */
  isCoerced: z.boolean(),
  /** Null if the server sent no reply. */
  replyClass: z.enum(REPLY_CLASSES).nullable(),
  /** Whoever its emergency or thread has alerted. Empty outside the server. */
  readerIds: z.array(idSchema),
});
export type TextMessage = z.infer<typeof textSchema>;
export type Correspondent = Pick<TextMessage, keyof typeof correspondentFields>;

/** The texts from one sender that belong to no emergency, from the first until a person has read them. */
const textThreadSchema = z.object({
  ...recordKeyFields,
  ...correspondentFields,
  /** Only from a number that no member has. A member's call for help is an SOS. */
  isCallForHelp: z.boolean(),
  /** Follows the member's `User.isNumberLost`, which a responder does not sync. */
  isNumberLost: z.boolean().default(false),
  /** Who is alerted first. */
  requesterId: idSchema.nullable(),
  textCount: z.number(),
  openedAt: timestampSchema,
  lastTextAt: timestampSchema,
  /** Null while it alerts nobody. */
  ladderStartedAt: timestampSchema.nullable(),
  recipientIds: z.array(idSchema),
  readAt: timestampSchema.nullable(),
  readBy: personSchema.nullable(),
  /** Null once it is read, and outside the server. */
  deadlineAt: timestampSchema.nullable(),
});
export type TextThread = z.infer<typeof textThreadSchema>;

export function createText(
  fields: Pick<TextMessage, 'id' | 'orgId' | 'kind' | 'text' | 'at'> & Correspondent & Partial<TextMessage>,
): TextMessage {
  return {
    verification: 'number',
    emergencyId: null,
    isEmergencyClosed: false,
    threadId: null,
    author: null,
    deliveryState: null,
    isCoerced: false,
    replyClass: null,
    readerIds: [],
    ...fields,
  };
}

/** A member never syncs their own texts, whose `emergencyId` would give duress away. */
function getReaderTopics({ userId }: Correspondent, readerIds: string[]): Topic[] {
  return [...readerIds.map(getUserTopic), ...(userId ? [] : INBOX_ROLES.map(getRoleTopic))];
}

export const textRecords = {
  text: defineRecord({
    table: 'texts',
    schema: textSchema,
    getTopics: (text) => getReaderTopics(text, text.readerIds),
    redact: (text, viewer) => ({
      ...text,
      // Whoever was alerted loses the person's position when the emergency closes.
      text: text.isEmergencyClosed && text.userId !== viewer.userId ? maskPositions(text.text) : text.text,
      deliveryState: text.isCoerced && text.author?.userId === viewer.userId ? 'sent' : text.deliveryState,
      isCoerced: false,
      readerIds: [],
    }),
    isWithheld: ({ at, author }, { userId, frozenAt }) => at >= frozenAt && author?.userId !== userId,
    getCacheWindowStart: ({ at }) => at,
  }),
  textThread: defineRecord({
    table: 'textThreads',
    schema: textThreadSchema,
    serverFields: ['deadlineAt'],
    getTopics: (thread) => getReaderTopics(thread, thread.recipientIds),
    redact: (thread) => ({ ...thread, deadlineAt: null }),
    isWithheld: ({ openedAt }, { frozenAt }) => openedAt >= frozenAt,
    getCacheWindowStart: ({ ladderStartedAt, readAt, lastTextAt }) => (ladderStartedAt ? readAt : lastTextAt),
  }),
};
