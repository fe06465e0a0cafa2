import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { ROLES } from '../viewer';
import { readerSchema } from './records';

export const listReadersEndpoint = defineEndpoint({
  summary:
    "List the people who can read the caller's position at any time, and the outside services that get it in an emergency",
  method: 'GET',
  path: '/me/position-readers',
  response: z.object({ items: z.array(readerSchema) }),
  roles: ROLES,
});
