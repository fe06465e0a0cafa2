import { z } from 'zod';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { LANGUAGES } from '../i18n';
import { defineRecord } from '../record-definition';
import { EVERYONE_TOPIC, getPersonalTopics, getRoleTopic } from '../topics';
import { ROLES, type Role } from '../viewer';
import { oversightSchema } from './oversight';

export const NEARBY_RADII_KM = [5, 25, 100] as const;
export const DEFAULT_NEARBY_RADIUS_KM = 25;
export const DEFAULT_RETENTION_DAYS = 30;
export const PUSH_PLATFORMS = ['ios', 'android'] as const;

/** The roles that a user needs in order to appear in a team's `managerIds` and `responderIds`. */
export const TEAM_MANAGER_ROLES: readonly Role[] = ['manager', 'admin'];
export const TEAM_RESPONDER_ROLES: readonly Role[] = ['responder', 'manager', 'admin'];

export const MAX_HANDLER_COUNT = 20;

export const orgSchema = z.object({
  ...recordKeyFields,
  name: z.string(),
  emergencyNumber: z.string().nullable(),
  positionRetentionDays: z.number(),
  /** For alerts and geofence events. Null keeps them. */
  historyRetentionDays: z.number().nullable().default(null),
  /** The country of a phone number that is entered without a country code. */
  phoneCountry: z.string().nullable().default(null),
  /** Whether staff can send texts. The gateway's settings are secret, so clients learn it here. */
  hasSmsGateway: z.boolean().default(false),
  /** Who receives new confidential reports. */
  confidentialHandlerIds: z.array(idSchema).default([]),
  /** Whether the app asks for the phone's own biometrics or passcode before it shows colleagues' data. */
  requiresAppLock: z.boolean().default(false),
  /** The roles whose password sign-in needs a second factor. */
  secondFactorRoles: z.array(z.enum(ROLES)).default([]),
});
export type Org = z.infer<typeof orgSchema>;

const pushRegistrationSchema = z.object({
  pushId: z.string(),
  platform: z.enum(PUSH_PLATFORMS).nullable(),
  /** Revoking this session drops the registration. */
  sessionId: idSchema,
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

export const userSchema = z.object({
  ...recordKeyFields,
  /** Null for someone who has only a basic phone, and so never signs in. */
  email: z.string().nullable(),
  displayName: z.string(),
  role: z.enum(ROLES),
  teamIds: z.array(idSchema),
  phone: z.string().nullable(),
  active: z.boolean(),
  /** Set once the person has left the organization for good. The record stays for the audit log. */
  departure: z.enum(['removed', 'erased']).nullable(),
  language: z.enum(LANGUAGES),
  nearbyRadiusKm: z.number(),
  offDuty: z.boolean(),
  oversees: oversightSchema.default([]),
  /** Set while their phone is marked as lost or seized. Their number and mailbox may then be a stranger's. */
  phoneLostAt: timestampSchema.nullable().default(null),
  /** Whether `phone` is the number of a marked phone: their own, or that of a colleague who shares it. */
  isNumberLost: z.boolean().default(false),
  /** One for each signed-in phone, oldest first. The next two fields repeat the newest. */
  pushRegistrations: z.array(pushRegistrationSchema).default([]),
  pushId: z.string().nullable(),
  pushPlatform: z.enum(PUSH_PLATFORMS).nullable(),
});
export type User = z.infer<typeof userSchema>;

export const NO_LOST_PHONE = { phoneLostAt: null, isNumberLost: false };
export const NO_PUSH_REGISTRATION = { pushRegistrations: [], pushId: null, pushPlatform: null };

/** The kinds of alarm for which a team can have an escalation policy of its own. */
export const POLICY_KINDS = ['sos', 'timer', 'help'] as const;
export type PolicyKind = (typeof POLICY_KINDS)[number];

export const teamSchema = z.object({
  ...recordKeyFields,
  name: z.string(),
  managerIds: z.array(idSchema),
  responderIds: z.array(idSchema),
  /** The server derives it from each user's `oversees`. */
  overseerIds: z.array(idSchema).default([]),
  /** Whether its members' journeys need a manager's approval. One that leaves without it is still watched. */
  requiresJourneyApproval: z.boolean().default(false),
  /** A kind that is absent follows the default policy. */
  policyIds: z.partialRecord(z.enum(POLICY_KINDS), idSchema).default({}),
  /** Overrides the organization's number for the team's members. */
  emergencyNumber: z.string().nullable(),
  /** Overrides the organization's `phoneCountry` for the team's members. */
  phoneCountry: z.string().nullable().default(null),
});
export type Team = z.infer<typeof teamSchema>;

export const accountRecords = {
  org: defineRecord({ table: 'orgs', schema: orgSchema, getTopics: () => [EVERYONE_TOPIC] }),
  team: defineRecord({ table: 'teams', schema: teamSchema, getTopics: () => [EVERYONE_TOPIC] }),
  user: defineRecord({
    table: 'users',
    schema: userSchema,
    getTopics: (user) => [...getPersonalTopics(user.id, user.teamIds), getRoleTopic('admin')],
    redact(user, viewer) {
      if (user.id !== viewer.userId) return { ...user, ...NO_PUSH_REGISTRATION };
      // The mark would tell a captor that staff know.
      return viewer.lostPhone || viewer.frozenView ? { ...user, ...NO_LOST_PHONE } : user;
    },
  }),
};
