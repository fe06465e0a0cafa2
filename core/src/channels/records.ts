import { z } from 'zod';
import { createTextSchema, httpUrlSchema, idSchema, nameSchema, recordKeyFields } from '../fields';
import { defineRecord } from '../record-definition';
import { storedVoiceServiceSchema } from './voice-settings';

export const WEBHOOK_EVENTS = [
  'emergency.opened',
  'emergency.acknowledged',
  'emergency.closed',
  'muster.started',
  'muster.closed',
  'incident.verified',
] as const;
export type WebhookEvent = (typeof WEBHOOK_EVENTS)[number];

const SMS_PLACEHOLDERS = ['{to}', '{text}'] as const;
/** A gateway sends its delivery report to this path followed by `/{id}`. */
export const SMS_REPORTS_PATH = '/sms/reports';

const headerSchema = z.object({
  name: z
    .string()
    .trim()
    .max(100)
    .regex(/^[\w-]+$/, 'Use only letters, digits and hyphens'),
  value: z
    .string()
    .trim()
    .max(2000)
    .regex(/^[ -~]*$/, 'Use only printable ASCII characters'),
});

/** An HTTP request with `{to}` and `{text}` placeholders in its address or body, and optionally `{id}`. */
export const smsGatewaySchema = z
  .object({
    method: z.enum(['GET', 'POST']),
    url: httpUrlSchema,
    headers: z.array(headerSchema).max(10).default([]),
    /** Sets the Content-Type, and how placeholders in `body` are escaped. */
    bodyFormat: z.enum(['json', 'form']).default('json'),
    body: createTextSchema(0, 4000).default(''),
  })
  .refine(
    ({ method, url, body }) =>
      SMS_PLACEHOLDERS.every((name) => (method === 'GET' ? url : url + body).includes(name)),
    {
      error: 'Put {to} and {text} in the address, or in the body of a POST',
      path: ['url'],
    },
  );
export type SmsGateway = z.infer<typeof smsGatewaySchema>;

export const webhookInputSchema = z.object({
  name: nameSchema,
  url: httpUrlSchema,
  events: z.array(z.enum(WEBHOOK_EVENTS)).min(1).max(WEBHOOK_EVENTS.length),
});

/** `sealedTarget` holds the signing secret and the address, which is often a credential itself. */
const webhookSchema = webhookInputSchema
  .omit({ url: true })
  .extend({ id: idSchema, host: z.string(), sealedTarget: z.string() });
export type Webhook = z.infer<typeof webhookSchema>;

/** One per organization, with the organization's id. */
const channelSettingsSchema = z.object({
  ...recordKeyFields,
  sealedSmsGateway: z.string().nullable(),
  inboundSmsSecretHash: z.string().nullable(),
  inboundTrackersSecretHash: z.string().nullable().default(null),
  /** The key from which the reply codes in our texts are derived. */
  replyCodeKey: z.string(),
  webhooks: z.array(webhookSchema),
  voiceService: storedVoiceServiceSchema.nullable().default(null),
});
export type ChannelSettings = z.infer<typeof channelSettingsSchema>;

export const channelRecords = {
  // It holds secrets, so it has no audience. Admins read a summary from `channelEndpoints.readStatus`.
  channelSettings: defineRecord({
    table: 'channelSettings',
    schema: channelSettingsSchema,
    getTopics: () => [],
  }),
};
