import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { idParamsSchema, idSchema, timestampSchema } from '../fields';
import { IMPORT_KINDS } from './report';

export const MAX_LISTED_IMPORTS = 200;

const pastImportSchema = z.object({
  id: idSchema,
  kind: z.enum(IMPORT_KINDS),
  fileName: z.string(),
  userName: z.string().nullable().describe('Null for the command line'),
  startedAt: timestampSchema,
  createdCount: z.number(),
  updatedCount: z.number(),
  removedCount: z.number().describe('How many of the created records were removed by undoing it'),
  undoneAt: timestampSchema.nullable(),
});
export type PastImport = z.infer<typeof pastImportSchema>;

export const importEndpoints = {
  listImports: defineEndpoint({
    summary: 'List the latest imports that created or changed something, newest first',
    method: 'GET',
    path: '/imports',
    response: z.object({ items: z.array(pastImportSchema) }),
    roles: ['admin'],
  }),
  undoImport: defineEndpoint({
    summary:
      'Remove the incidents and places that an import created and that nobody has changed or linked since',
    method: 'POST',
    path: '/imports/:id/undo',
    params: idParamsSchema,
    response: z.object({ removedCount: z.number(), keptCount: z.number() }),
    roles: ['admin'],
  }),
};
