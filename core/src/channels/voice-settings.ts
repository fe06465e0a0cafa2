import { z } from 'zod';
import { httpUrlSchema, phoneNumberSchema } from '../fields';
import { MINUTE_MS } from '../time';

/** How long a person has to acknowledge before they are called. */
export const CALL_DELAY_MS = MINUTE_MS;
/** The shortest time between two calls to one person. */
export const CALL_INTERVAL_MS = 5 * MINUTE_MS;
/** For each person. */
export const MAX_CALLS_PER_EMERGENCY = 3;
export const DEFAULT_DAILY_CALL_LIMIT = 200;

export const dailyCallLimitSchema = z
  .int('Enter a whole number')
  .min(1)
  .max(10_000)
  .describe('The most calls that the organization places in any 24 hours');

export const voiceServiceInputSchema = z.object({
  baseUrl: httpUrlSchema
    .refine((url) => !/[@?#]/.test(url), 'Enter the address without a user name or query')
    .describe('For example https://api.twilio.com'),
  accountSid: z
    .string()
    .trim()
    .regex(/^[\w-]{1,100}$/, 'Use only letters, digits and hyphens'),
  authToken: z
    .string()
    .trim()
    .regex(/^[!-~]{1,500}$/, 'Enter the token, without spaces'),
  from: phoneNumberSchema,
});

export const storedVoiceServiceSchema = voiceServiceInputSchema.omit({ authToken: true }).extend({
  sealedAuthToken: z.string(),
  /** Where the service reaches this server, unless `PUBLIC_URL` is set. */
  serverUrl: z.string(),
  dailyCallLimit: dailyCallLimitSchema,
});
export type VoiceService = z.infer<typeof storedVoiceServiceSchema>;
