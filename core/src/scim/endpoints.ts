import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { timestampSchema } from '../fields';

export const SCIM_BASE_PATH = '/scim/v2';

export const scimEndpoints = {
  getToken: defineEndpoint({
    summary: 'Read whether the organization has a SCIM token',
    method: 'GET',
    path: '/org/scim-token',
    response: z.object({ baseUrl: z.string(), createdAt: timestampSchema.nullable() }),
    roles: ['admin'],
  }),
  createToken: defineEndpoint({
    summary: `Create the bearer token for ${SCIM_BASE_PATH}, which revokes the previous one`,
    method: 'POST',
    path: '/org/scim-token',
    response: z.object({ token: z.string() }),
    roles: ['admin'],
  }),
  revokeToken: defineEndpoint({
    summary: 'Revoke the SCIM token',
    method: 'DELETE',
    path: '/org/scim-token',
    response: z.void(),
    roles: ['admin'],
  }),
};
