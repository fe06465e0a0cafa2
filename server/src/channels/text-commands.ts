import { createHmac } from 'node:crypto';
import type { ChannelSettings } from '@safety/core/channels/records';
import type { Translate } from '@safety/core/i18n';
import type { Viewer } from '@safety/core/viewer';
import type { Transaction } from '../engine/writes/transaction';

export const REPLY_CODE_LENGTH = 6;

export interface TextedCommand {
  verb: 'ok' | 'help' | 'end' | 'ack' | 'start' | 'arrived' | 'delay';
  /** From `getReplyCode`. */
  code?: string;
  pin?: string;
  /** For `start` and `delay`. Absent if the text has none that can be read. */
  minutes?: number;
  task?: string;
}

export interface TextCommandResult {
  /** In the sender's language. It must not depend on which of their PINs they used. */
  reply: string;
  isApplied: boolean;
  /** The sender must get this reply, as when nobody watches them any longer. */
  isVital?: boolean;
  /** Left out of the reply if another feature has answered. */
  isFallback?: boolean;
}

/** Resolves to null for a command that the feature has nothing to say about. A `Problem` becomes the reply. */
export type TextCommand = (
  tx: Transaction,
  call: { command: TextedCommand; sender: Viewer; t: Translate },
) => Promise<TextCommandResult | null>;

declare module '../engine/feature' {
  interface Feature {
    /** Every one is offered each command, and their replies make one text. */
    textCommands?: TextCommand[];
  }
}

/** Proves that a reply comes from someone who received our text, since a sender's number can be forged. */
export function getReplyCode({ replyCodeKey }: ChannelSettings, refId: string, userId: string): string {
  const digest = createHmac('sha256', replyCodeKey)
    .update(refId + userId)
    .digest();
  return String(digest.readUInt32BE() % 10 ** REPLY_CODE_LENGTH).padStart(REPLY_CODE_LENGTH, '0');
}
