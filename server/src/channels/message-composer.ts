import type { User } from '@safety/core/accounts/records';
import type { PersonalChannel } from '@safety/core/alert-definition';
import type { PushPayload } from '@safety/core/alert-kinds';
import type { Translate } from '@safety/core/i18n';
import type { RecordOf, RecordType } from '@safety/core/records';
import type { Connection } from '../database/connection';
import type { AttemptHandling } from '../engine/deliveries/channel';
import type { PushHints } from './push';

/** The kind of a delivery whose payload is already what its channel sends. */
export const VERBATIM_KIND = 'verbatim';

/** Reads what is true at the time of an attempt, outside the organization's lock. */
export interface ComposeContext {
  orgId: string;
  now: number;
  connection: Connection;
  loadRecords: <Type extends RecordType>(type: Type, ids: string[]) => Promise<RecordOf<Type>[]>;
}

export interface MessageContext extends ComposeContext {
  channel: PersonalChannel;
  recipient: User;
  t: Translate;
}

export interface PersonalMessage extends AttemptHandling {
  /** An email's subject. */
  title: string;
  /** The body of an email or SMS. */
  text: string;
  push: PushPayload & Omit<PushHints, 'platform'>;
}

export interface MessageComposer {
  kinds: readonly string[];
  /** Its texts are about the recipient's own alarm, which outlasts their account. */
  textsDeactivatedUsers?: boolean;
  /** Words one message for the ids that were queued. Null if none of them needs a message any longer. */
  compose(context: MessageContext, ids: string[]): Promise<PersonalMessage | null>;
}

declare module '../engine/feature' {
  interface Feature {
    /** Of two composers for one kind, that of the later feature is used. */
    messageComposers?: MessageComposer[];
  }
}
