import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { idParamsSchema, idSchema, phoneNumberSchema, timestampSchema } from '../fields';
import { smsGatewaySchema, WEBHOOK_EVENTS, webhookInputSchema } from './records';

export const MAX_WEBHOOKS = 10;

const attemptResultSchema = z.object({
  at: timestampSchema,
  error: z.string().nullable().describe('Null if it succeeded'),
});
export type AttemptResult = z.infer<typeof attemptResultSchema>;

export const channelStateSchema = z.object({
  isConfigured: z.boolean(),
  lastAttempt: attemptResultSchema.nullable(),
});

/** Addresses can contain credentials, so only their hosts are shown. */
const channelStatusSchema = z.object({
  push: channelStateSchema,
  email: channelStateSchema,
  sms: channelStateSchema.extend({ host: z.string().nullable() }),
  inboundSms: z.object({ isConfigured: z.boolean() }),
  heartbeat: z.object({ isConfigured: z.boolean() }),
  webhooks: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      host: z.string(),
      events: z.array(z.enum(WEBHOOK_EVENTS)),
      lastAttempt: attemptResultSchema.nullable(),
    }),
  ),
});
export type ChannelStatus = z.infer<typeof channelStatusSchema>;

const channelTestSchema = z.discriminatedUnion('channel', [
  z.object({
    channel: z.enum(['push', 'voice']),
    userId: idSchema.optional().describe('The caller by default'),
  }),
  z.object({ channel: z.literal('email') }),
  z.object({ channel: z.literal('sms'), to: phoneNumberSchema }),
  z.object({ channel: z.literal('webhook'), webhookId: idSchema }),
]);
export type ChannelTest = z.infer<typeof channelTestSchema>;

export const channelEndpoints = {
  readStatus: defineEndpoint({
    summary: 'Read which delivery channels are set up, and their last results',
    method: 'GET',
    path: '/channels',
    response: channelStatusSchema,
    roles: ['admin'],
  }),
  sendTest: defineEndpoint({
    summary: 'Send a test message and wait for the result',
    method: 'POST',
    path: '/channels/test',
    body: channelTestSchema,
    response: attemptResultSchema,
    roles: ['admin'],
  }),
  saveSmsGateway: defineEndpoint({
    summary: "Set the request template of the organization's SMS gateway",
    method: 'PUT',
    path: '/channels/sms',
    body: smsGatewaySchema,
    response: z.void(),
    roles: ['admin'],
  }),
  deleteSmsGateway: defineEndpoint({
    summary: 'Stop sending SMS',
    method: 'DELETE',
    path: '/channels/sms',
    response: z.void(),
    roles: ['admin'],
  }),
  createInboundSmsSecret: defineEndpoint({
    summary: 'Create or replace the secret path to which the gateway forwards texts. It is shown only once',
    method: 'POST',
    path: '/channels/inbound-sms',
    response: z.object({ path: z.string() }),
    roles: ['admin'],
  }),
  deleteInboundSmsSecret: defineEndpoint({
    summary: 'Stop accepting texts',
    method: 'DELETE',
    path: '/channels/inbound-sms',
    response: z.void(),
    roles: ['admin'],
  }),
  saveWebhook: defineEndpoint({
    summary: 'Create or replace a webhook. Its new signing secret is shown only once',
    method: 'PUT',
    path: '/channels/webhooks/:id',
    params: idParamsSchema,
    body: webhookInputSchema,
    response: z.object({ secret: z.string() }),
    roles: ['admin'],
  }),
  deleteWebhook: defineEndpoint({
    summary: 'Delete a webhook',
    method: 'DELETE',
    path: '/channels/webhooks/:id',
    params: idParamsSchema,
    response: z.void(),
    roles: ['admin'],
  }),
};
