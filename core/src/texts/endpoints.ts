import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { timestampInputSchema } from '../fields';
import { ROLES } from '../viewer';
import { textSchema } from './records';

const inboundTextSchema = textSchema
  .pick({ id: true, text: true, userId: true, userName: true, at: true, verification: true })
  .extend({ from: z.string().nullable().describe('Null while the sender is under duress') });
export type ListedText = z.infer<typeof inboundTextSchema>;

export const textEndpoints = {
  listTexts: defineEndpoint({
    summary: 'List the inbound texts that the caller may read, newest first',
    method: 'GET',
    path: '/texts',
    query: z.object({
      until: timestampInputSchema.optional(),
      limit: z.coerce.number().int().min(1).max(1000).default(200),
    }),
    response: z.object({ items: z.array(inboundTextSchema) }),
    roles: ROLES,
  }),
};
