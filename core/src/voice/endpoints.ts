import { z } from 'zod';
import { channelStateSchema } from '../channels/endpoints';
import { defineEndpoint } from '../endpoint-definition';
import { dailyCallLimitSchema, voiceServiceInputSchema } from '../channels/voice-settings';

const voiceStatusSchema = channelStateSchema.extend({
  service: z
    .object({
      host: z.string(),
      from: z.string(),
      dailyCallLimit: dailyCallLimitSchema,
      callCount: z.number().describe('Calls in the last 24 hours'),
    })
    .nullable(),
});
export type VoiceStatus = z.infer<typeof voiceStatusSchema>;

export const callLimitInputSchema = z.object({ dailyCallLimit: dailyCallLimitSchema });

export const voiceEndpoints = {
  readStatus: defineEndpoint({
    summary: 'Read whether voice calls are set up, their last result and their use of the daily limit',
    method: 'GET',
    path: '/channels/voice',
    response: voiceStatusSchema,
    roles: ['admin'],
  }),
  saveService: defineEndpoint({
    summary: 'Set the Twilio-compatible service that calls people who have not acknowledged an emergency',
    method: 'PUT',
    path: '/channels/voice',
    body: voiceServiceInputSchema,
    response: z.void(),
    roles: ['admin'],
  }),
  saveCallLimit: defineEndpoint({
    summary: 'Set the daily limit on voice calls',
    method: 'PUT',
    path: '/channels/voice/limit',
    body: callLimitInputSchema,
    response: z.void(),
    roles: ['admin'],
  }),
  deleteService: defineEndpoint({
    summary: 'Stop placing voice calls',
    method: 'DELETE',
    path: '/channels/voice',
    response: z.void(),
    roles: ['admin'],
  }),
};
