import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { emailSchema } from '../accounts/commands';
import { authEndpoints } from '../accounts/endpoints';
import { defineEndpoint } from '../endpoint-definition';
import { createTextSchema, httpUrlSchema, idParamsSchema, idSchema, nameSchema } from '../fields';

const SSO_APPS = ['phone', 'console'] as const;
export type SsoApp = (typeof SSO_APPS)[number];

const emailDomainSchema = createTextSchema(1, 253)
  .toLowerCase()
  .regex(z.regexes.domain, 'Enter domains such as example.org, without @');

export const ssoInputSchema = z.object({
  issuer: httpUrlSchema,
  clientId: createTextSchema(1, 500),
  clientSecret: createTextSchema(1, 2000)
    .optional()
    .describe('May be left out while `issuer` and `clientId` stay the same'),
  emailDomains: z.array(emailDomainSchema).min(1, 'Enter at least one domain').max(50).overwrite(uniq),
  required: z
    .boolean()
    .optional()
    .describe('Refuses the passwords of addresses in `emailDomains`. Left out, it stays as it is'),
});
export type SsoInput = z.infer<typeof ssoInputSchema>;

const ssoStatusSchema = z.object({
  redirectUri: z.string().describe('To be registered with the provider'),
  settings: ssoInputSchema.omit({ clientSecret: true }).required().nullable(),
  linkedUserIds: z.array(idSchema).describe('Those who have signed in through this provider'),
});
export type SsoStatus = z.infer<typeof ssoStatusSchema>;

const ssoStartSchema = z.object({
  email: emailSchema,
  app: z.enum(SSO_APPS),
  codeChallenge: z
    .string()
    .regex(/^[\w-]{43}$/)
    .describe('PKCE, method S256'),
});
export type SsoStart = z.infer<typeof ssoStartSchema>;

const ssoFinishSchema = z.object({
  authorizationResponse: createTextSchema(0, 16_000).describe('The query that the browser came back with'),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
  deviceName: nameSchema.optional(),
});
export type SsoFinish = z.infer<typeof ssoFinishSchema>;

export const ssoEndpoints = {
  getAvailability: defineEndpoint({
    summary: 'Read whether any organization on this server has company sign-in',
    method: 'GET',
    path: '/auth/sso',
    response: z.object({ isAvailable: z.boolean() }),
    roles: 'public',
  }),
  start: defineEndpoint({
    summary: 'Start a company sign-in',
    method: 'POST',
    path: '/auth/sso/start',
    body: ssoStartSchema,
    response: z.object({ authorizationUrl: z.string() }),
    roles: 'public',
  }),
  finish: defineEndpoint({
    summary: "Exchange the provider's answer for a session",
    method: 'POST',
    path: '/auth/sso/finish',
    body: ssoFinishSchema,
    response: authEndpoints.signIn.response,
    roles: 'public',
  }),
  getSettings: defineEndpoint({
    summary: 'Read the settings of company sign-in, without the client secret',
    method: 'GET',
    path: '/org/sso',
    response: ssoStatusSchema,
    roles: ['admin'],
  }),
  saveSettings: defineEndpoint({
    summary: 'Set up company sign-in by OpenID Connect',
    method: 'PUT',
    path: '/org/sso',
    body: ssoInputSchema,
    response: ssoStatusSchema,
    roles: ['admin'],
  }),
  deleteSettings: defineEndpoint({
    summary: 'Turn off company sign-in. Nobody is signed out',
    method: 'DELETE',
    path: '/org/sso',
    response: z.void(),
    roles: ['admin'],
  }),
  unlinkUser: defineEndpoint({
    summary: "Forget a user's account at the provider, so that their next sign-in matches by email again",
    method: 'DELETE',
    path: '/users/:id/sso-identity',
    params: idParamsSchema,
    response: z.void(),
    roles: ['admin'],
  }),
};
