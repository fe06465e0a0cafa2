import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { idParamsSchema } from '../fields';
import { ROLES } from '../viewer';
import { enteredPasswordSchema } from './commands';
import { codeSchema, signInInputSchema } from './endpoints';

export const TOTP_LENGTH = 6;

const uriSchema = z.string().describe('An `otpauth://` address for the authenticator app');
const recoveryCodesSchema = z
  .array(z.string())
  .describe('Each works once in place of a code. Shown only once');

export const codeInputSchema = z.object({ code: codeSchema });

export const reauthenticationSchema = z.object({
  password: enteredPasswordSchema,
  code: codeSchema.optional().describe('Needed if the caller already has a second factor'),
});

const secondFactorStatusSchema = z.object({
  isEnabled: z.boolean(),
  isRequired: z.boolean(),
  recoveryCodeCount: z.number().describe('Unused ones'),
});
export type SecondFactorStatus = z.infer<typeof secondFactorStatusSchema>;

const signInEnrollmentSchema = z.object({ uri: uriSchema, recoveryCodes: recoveryCodesSchema });
export type SignInEnrollment = z.infer<typeof signInEnrollmentSchema>;

/** The key that a person types into an authenticator app, in groups of four. */
export function formatSetupKey(uri: string): string {
  return (/[?&]secret=(\w+)/.exec(uri)?.[1] ?? '').replace(/.{4}(?=.)/g, '$& ');
}

export const secondFactorEndpoints = {
  readStatus: defineEndpoint({
    summary: 'Read whether the caller or, for an admin, anyone has a second factor',
    method: 'GET',
    path: '/users/:id/totp',
    params: idParamsSchema,
    response: secondFactorStatusSchema,
    roles: ROLES,
  }),
  startEnrollment: defineEndpoint({
    summary: 'Start setting up an authenticator app. An earlier one works until the new one is confirmed',
    method: 'POST',
    path: '/me/totp',
    body: reauthenticationSchema,
    response: z.object({ uri: uriSchema }),
    roles: ROLES,
  }),
  confirmEnrollment: defineEndpoint({
    summary: 'Confirm the authenticator app with its first code. Signing in then needs a code',
    method: 'PUT',
    path: '/me/totp',
    body: codeInputSchema,
    response: z.object({ recoveryCodes: recoveryCodesSchema }),
    roles: ROLES,
  }),
  disable: defineEndpoint({
    summary: "Remove the caller's second factor, unless their role requires one",
    method: 'POST',
    path: '/me/totp/disable',
    body: reauthenticationSchema,
    response: z.void(),
    roles: ROLES,
  }),
  reset: defineEndpoint({
    summary: "Remove another person's second factor. They are told",
    method: 'DELETE',
    path: '/users/:id/totp',
    params: idParamsSchema,
    response: z.void(),
    roles: ['admin'],
  }),
  startEnrollmentAtSignIn: defineEndpoint({
    summary:
      'After `second_factor_required`, start setting up an authenticator app. Signing in with its code confirms it',
    method: 'POST',
    path: '/auth/totp',
    body: signInInputSchema.pick({ email: true, password: true }),
    response: signInEnrollmentSchema,
    roles: 'public',
  }),
};
