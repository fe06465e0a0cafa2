import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { createIdListSchema } from '../fields';
import { ROLES } from '../viewer';

export const MAX_ARRIVALS_PER_REQUEST = 50;

export const confirmArrivalsEndpoint = defineEndpoint({
  summary:
    "Confirm that emergencies have reached the caller's device. Any that the caller does not hold is ignored",
  method: 'POST',
  path: '/me/arrivals',
  body: z.object({ emergencyIds: createIdListSchema(MAX_ARRIVALS_PER_REQUEST) }),
  response: z.void(),
  roles: ROLES,
});
