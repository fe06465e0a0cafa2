import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { idSchema } from '../fields';
import { problemDetailsSchema } from '../problem';
import type { AnyRecord } from '../records';
import { ROLES } from '../viewer';

export const MAX_WRITES_PER_REQUEST = 200;

export const writeRequestSchema = z.object({
  command: z.string().max(100),
  params: z.record(z.string(), z.string()),
  body: z.unknown().optional(),
  idempotencyKey: idSchema,
  queuedForMs: z.number(),
});
export type WriteRequest = z.infer<typeof writeRequestSchema>;

const writeResultSchema = z.union([
  z.object({ seq: z.number(), record: z.custom<AnyRecord>().nullable() }),
  z.object({ problem: problemDetailsSchema }),
]);
export type WriteResult = z.infer<typeof writeResultSchema>;

export const writesEndpoint = defineEndpoint({
  summary: 'Apply several commands in order, with no deadline evaluated between them',
  method: 'POST',
  path: '/writes',
  body: z.object({ writes: z.array(writeRequestSchema).min(1).max(MAX_WRITES_PER_REQUEST) }),
  response: z.object({ results: z.array(writeResultSchema) }),
  roles: ROLES,
  allowsExpiredSession: true,
});
