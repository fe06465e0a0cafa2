import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { nameSchema } from '../fields';
import { ROLES } from '../viewer';
import { enteredPasswordSchema, normalizedEmailSchema } from './commands';
import { orgSchema, userSchema } from './records';

const sessionGrantSchema = z.object({
  token: z.string(),
  signOutToken: z.string().describe('Revokes this session, and permits nothing else'),
  user: userSchema,
  org: orgSchema,
  hasPushSender: z.boolean(),
  textSigner: z
    .object({ sessionId: z.string(), key: z.string() })
    .optional()
    .describe('Signs the codes in the texts that the app prefills. A grant from release 1 has none'),
});
export type SessionGrant = z.infer<typeof sessionGrantSchema>;

export type TextSigner = NonNullable<SessionGrant['textSigner']>;

export const RESET_LINK_MINUTES = 30;
export const MAX_CODE_LENGTH = 64;
export const codeSchema = z.string().trim().min(1).max(MAX_CODE_LENGTH);

export const signInInputSchema = z.object({
  email: normalizedEmailSchema,
  password: enteredPasswordSchema,
  code: codeSchema
    .optional()
    .describe('From the authenticator app, or a recovery code. Send it after `code_required`'),
  deviceName: nameSchema.optional(),
});
export type SignInInput = z.input<typeof signInInputSchema>;

export const authEndpoints = {
  signIn: defineEndpoint({
    summary: 'Sign in with email and password',
    method: 'POST',
    path: '/auth/sign-in',
    body: signInInputSchema,
    response: sessionGrantSchema,
    roles: 'public',
  }),
  requestPasswordReset: defineEndpoint({
    summary:
      'Email a link that sets a new password. The answer is the same whether or not the account exists',
    method: 'POST',
    path: '/auth/forgot-password',
    body: signInInputSchema.pick({ email: true }),
    response: z.void(),
    roles: 'public',
  }),
  renewSession: defineEndpoint({
    summary: 'Read the current session and get a renewed token',
    method: 'GET',
    path: '/auth/session',
    response: sessionGrantSchema,
    roles: ROLES,
  }),
  signOut: defineEndpoint({
    summary: 'Revoke the current session',
    method: 'POST',
    path: '/auth/sign-out',
    response: z.void(),
    roles: ROLES,
    allowsExpiredSession: true,
  }),
  revokeSession: defineEndpoint({
    summary: 'Revoke a session whose device has already signed out and discarded its token',
    method: 'POST',
    path: '/auth/revoke',
    body: z.object({ signOutToken: z.string().max(2000) }),
    response: z.void(),
    roles: 'public',
  }),
};
