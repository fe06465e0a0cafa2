import { z } from 'zod';
import { enteredPasswordSchema, passwordSchema } from '../accounts/commands';
import { userSchema } from '../accounts/records';
import { defineEndpoint } from '../endpoint-definition';
import { idParamsSchema, idSchema, timestampSchema } from '../fields';
import { DAY_MS } from '../time';
import { ROLES } from '../viewer';

export const PASSWORD_LINK_LIFETIME_MS = 3 * DAY_MS;

const signedInDeviceSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  signedInAt: timestampSchema,
  renewedAt: timestampSchema.describe('A device in use renews its session about once a day'),
  isCurrent: z.boolean().describe('The device that made this request'),
  receivesPush: z.boolean(),
  isRestricted: z
    .boolean()
    .describe("Limited to its owner's alarms, timers and position, as after a new password"),
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;

const passwordLinkSchema = z.object({
  url: z.string().nullable().describe('Null if email reaches the user, so that only they see it'),
  expiresAt: timestampSchema,
  isEmailQueued: z.boolean(),
});
export type PasswordLink = z.infer<typeof passwordLinkSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: enteredPasswordSchema,
  newPassword: passwordSchema,
});

const linkTokenSchema = z.object({ token: z.string().max(200) });

const setupProgressSchema = z.object({
  hasEmergencyNumber: z.boolean(),
  hasResponder: z.boolean(),
  hasManagedTeam: z.boolean(),
  hasTeamMember: z.boolean(),
  hasSignedInResponder: z.boolean(),
  hasAcknowledgedDrill: z.boolean(),
});
export type SetupProgress = z.infer<typeof setupProgressSchema>;

export const administrationEndpoints = {
  getUser: defineEndpoint({
    summary: "Read a user's account",
    method: 'GET',
    path: '/users/:id',
    params: idParamsSchema,
    response: userSchema,
    roles: ['admin'],
  }),
  listDevices: defineEndpoint({
    summary: "List the caller's signed-in devices or, as an admin, anyone's",
    method: 'GET',
    path: '/users/:id/devices',
    params: idParamsSchema,
    response: z.object({ items: z.array(signedInDeviceSchema) }),
    roles: ROLES,
  }),
  createPasswordLink: defineEndpoint({
    summary: "Create a one-time link that sets a user's password. It replaces any earlier link",
    method: 'POST',
    path: '/users/:id/password-link',
    params: idParamsSchema,
    response: passwordLinkSchema,
    roles: ['admin'],
  }),
  sendInvitations: defineEndpoint({
    summary: 'Email a password link to each active user who has neither a password nor a valid link',
    method: 'POST',
    path: '/invitations',
    response: z.object({ count: z.number() }),
    roles: ['admin'],
  }),
  checkPasswordLink: defineEndpoint({
    summary: 'Read whose password a link sets, without using it up',
    method: 'POST',
    path: '/auth/password-link',
    body: linkTokenSchema,
    response: z.object({ email: z.string(), orgName: z.string() }),
    roles: 'public',
  }),
  setPassword: defineEndpoint({
    summary: "Set a password with the token of a one-time link, and limit every device to its owner's alarms",
    method: 'POST',
    path: '/auth/set-password',
    body: linkTokenSchema.extend({ newPassword: passwordSchema }),
    response: z.void(),
    roles: 'public',
  }),
  changePassword: defineEndpoint({
    summary: "Change the caller's password and limit their other devices to their own alarms",
    method: 'PUT',
    path: '/me/password',
    body: passwordChangeSchema,
    response: z.void(),
    roles: ROLES,
  }),
  eraseUser: defineEndpoint({
    summary: 'Remove a user from the organization and erase their personal data',
    method: 'DELETE',
    path: '/users/:id/personal-data',
    params: idParamsSchema,
    response: z.void(),
    roles: ['admin'],
  }),
  exportOwnData: defineEndpoint({
    summary: 'Read the personal data that the server holds about the caller',
    method: 'GET',
    path: '/me/data',
    response: z.looseObject({ exportedAt: timestampSchema }),
    roles: ROLES,
  }),
  getSetupProgress: defineEndpoint({
    summary: "Read which steps of a new organization's checklist are done",
    method: 'GET',
    path: '/org/setup',
    response: setupProgressSchema,
    roles: ['admin'],
  }),
};
