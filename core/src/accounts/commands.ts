import { z } from 'zod';
import { defineCommand, getIdParam } from '../command-definition';
import {
  createIdListSchema,
  createTextSchema,
  emptySchema,
  idParamsSchema,
  nameSchema,
  phoneNumberSchema,
} from '../fields';
import { countryCodeSchema } from '../geography/position';
import { LANGUAGES } from '../i18n';
import { ROLES } from '../viewer';
import { oversightSchema } from './oversight';
import { MAX_HANDLER_COUNT, NEARBY_RADII_KM, PUSH_PLATFORMS } from './records';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

export const normalizedEmailSchema = createTextSchema(1, 254).toLowerCase();
export const emailSchema = normalizedEmailSchema.regex(z.regexes.unicodeEmail, 'Enter an email address');
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** An existing password, which may predate today's rules. */
export const enteredPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const userInputSchema = z.object({
  email: emailSchema.nullish().describe('May be left out if `phone` is given'),
  displayName: nameSchema,
  role: z.enum(ROLES),
  teamIds: createIdListSchema(50),
  phone: createTextSchema(1, 40)
    .nullish()
    .describe(
      "Stored in E.164. Without a country code, it is read in the team's or organization's `phoneCountry`",
    ),
  language: z
    .enum(LANGUAGES)
    .optional()
    .describe('Of their texts and emails. Their app replaces it with its own'),
  oversees: oversightSchema
    .optional()
    .describe("The teams in which a manager or admin has a manager's view and powers, without the alerts"),
  password: passwordSchema.optional(),
  currentPassword: enteredPasswordSchema
    .optional()
    .describe("The caller's. Needed to change their own `email` or `password`"),
});

export const teamInputSchema = z.object({
  name: nameSchema,
  managerIds: createIdListSchema(100),
  responderIds: createIdListSchema(100),
  emergencyNumber: phoneNumberSchema.nullish(),
  phoneCountry: countryCodeSchema.nullish(),
  requiresJourneyApproval: z.boolean().optional(),
});

export const accountCommands = {
  saveUser: defineCommand({
    name: 'users.save',
    auditLabel: 'Saved a person',
    summary: 'Create or replace a user',
    method: 'PUT',
    path: '/users/:id',
    params: idParamsSchema,
    body: userInputSchema,
    lane: 'routine',
    roles: ['admin'],
    recordType: 'user',
    getRecordId: getIdParam,
  }),
  updateUser: defineCommand({
    name: 'users.update',
    auditLabel: 'Changed a person',
    actionLabels: { deactivated: 'Deactivated a person', reactivated: 'Reactivated a person' },
    summary: 'Change, deactivate or reactivate a user',
    method: 'PATCH',
    path: '/users/:id',
    params: idParamsSchema,
    body: userInputSchema.extend({ active: z.boolean() }).partial(),
    lane: 'routine',
    roles: ['admin'],
    recordType: 'user',
    getRecordId: getIdParam,
    getAction: ({ active, currentPassword, ...fields }) =>
      [
        ...Object.keys(fields),
        ...(active === undefined ? [] : [active ? 'reactivated' : 'deactivated']),
      ].join(','),
  }),
  saveTeam: defineCommand({
    name: 'teams.save',
    auditLabel: 'Saved a team',
    summary: 'Create or replace a team',
    method: 'PUT',
    path: '/teams/:id',
    params: idParamsSchema,
    body: teamInputSchema,
    lane: 'routine',
    roles: ['admin'],
    recordType: 'team',
    getRecordId: getIdParam,
  }),
  updateOrg: defineCommand({
    name: 'org.update',
    auditLabel: 'Changed the organization’s settings',
    summary: "Change the organization's settings",
    method: 'PATCH',
    path: '/org',
    params: emptySchema,
    body: z
      .object({
        name: nameSchema,
        emergencyNumber: phoneNumberSchema.nullable(),
        phoneCountry: countryCodeSchema.nullable(),
        positionRetentionDays: z.int().min(1).max(3650),
        historyRetentionDays: z.int().min(30).max(3650).nullable(),
        confidentialHandlerIds: createIdListSchema(MAX_HANDLER_COUNT),
        requiresAppLock: z.boolean(),
        secondFactorRoles: z.array(z.enum(ROLES)).max(ROLES.length),
      })
      .partial(),
    lane: 'routine',
    roles: ['admin'],
    recordType: 'org',
    getRecordId: (_params, actor) => actor.orgId,
    getAction: (body) => body.confidentialHandlerIds && 'handlers',
    actionLabels: { handlers: 'Set the handlers of confidential reports' },
  }),
  updateMe: defineCommand({
    name: 'me.update',
    auditLabel: 'Changed their own settings',
    summary: "Change the caller's own preferences or push token",
    method: 'PATCH',
    path: '/me',
    params: emptySchema,
    body: z
      .object({
        nearbyRadiusKm: z.literal(NEARBY_RADII_KM),
        language: z.enum(LANGUAGES),
        offDuty: z.boolean(),
        pushId: createTextSchema(1, 512).nullable(),
        pushPlatform: z.enum(PUSH_PLATFORMS),
      })
      .partial(),
    lane: 'routine',
    roles: ROLES,
    recordType: 'user',
    getRecordId: (_params, actor) => actor.userId,
    // The push token is not predicted: it protects nobody until the server holds it.
    predict: ({ current, body: { pushId, pushPlatform, ...preferences } }) =>
      current && { ...current, ...preferences },
  }),
};
