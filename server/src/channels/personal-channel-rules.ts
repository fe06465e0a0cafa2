import type { PersonalChannel } from '@safety/core/alert-definition';
import { MINUTE_MS } from '@safety/core/time';
import type { ChannelRules } from '../engine/deliveries/channel';

/** Mail services refuse a client that opens more. */
export const MAX_SMTP_CONNECTIONS = 3;

export const PERSONAL_CHANNEL_RULES: Record<PersonalChannel, ChannelRules> = {
  push: { owner: 'operator', messagesPerMinute: 10, retryWindowMs: 0, broadcastSlotCount: 500 },
  sms: { owner: 'organization', messagesPerMinute: 3, retryWindowMs: 15 * MINUTE_MS },
  email: {
    owner: 'operator',
    messagesPerMinute: 1,
    retryWindowMs: 15 * MINUTE_MS,
    maxConcurrency: MAX_SMTP_CONNECTIONS,
  },
};
