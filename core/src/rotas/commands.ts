import { z } from 'zod';
import { TEAM_RESPONDER_ROLES } from '../accounts/records';
import { defineCommand, getIdParam } from '../command-definition';
import { LADDER_GROUPS } from '../emergencies/ladder';
import {
  createIdListSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
  timestampInputSchema,
} from '../fields';
import { dutyHoursSchema, SHIFT_UNITS } from './records';

export const MAX_SCHEDULE_COUNT = 200;
export const MAX_POLICY_COUNT = 500;
export const MAX_OVERRIDE_COUNT = 200;
export const MAX_DUTY_HOURS_COUNT = 14;
export const MAX_POLICY_STEP_COUNT = 10;
const MAX_STEP_TIMEOUT_MINUTES = 120;

export const scheduleInputSchema = z.object({
  name: nameSchema,
  timeZone: createTextSchema(1, 64).describe('An IANA name, such as Africa/Nairobi'),
  startsAtLocal: z.iso
    .datetime({ local: true, precision: -1, error: 'Enter a date and time such as 2027-01-04T08:00' })
    .regex(/^20\d\d-.*\d$/, 'Enter a local time in the years 2000 to 2099')
    .describe('The start of the first shift, on the wall clock of `timeZone`'),
  shiftLength: z.int().min(1).max(366),
  shiftUnit: z.enum(SHIFT_UNITS),
  userIds: z.array(idSchema).max(100).describe('In turn. A person may appear more than once'),
  hours: z
    .array(dutyHoursSchema)
    .max(MAX_DUTY_HOURS_COUNT)
    .optional()
    .describe('Limits the shifts to these hours. Empty means all hours, and absent means unchanged'),
});

export const overrideInputSchema = z
  .object({ userId: idSchema, startsAt: timestampInputSchema, endsAt: timestampInputSchema })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, {
    path: ['endsAt'],
    error: 'The end must be after the start',
  });

const policyStepInputSchema = z
  .object({
    userIds: createIdListSchema(20).default([]),
    scheduleIds: createIdListSchema(10).default([]).describe('Whoever is on duty on these rotas'),
    groups: z.array(z.enum(LADDER_GROUPS)).max(LADDER_GROUPS.length).default([]),
    timeoutMinutes: z
      .int({ error: 'Enter whole minutes for each step' })
      .min(0)
      .max(MAX_STEP_TIMEOUT_MINUTES)
      .describe('How long the step has to acknowledge before the next one is alerted'),
  })
  .refine(
    ({ userIds, scheduleIds, groups }) => userIds.length + scheduleIds.length + groups.length > 0,
    'Each step needs a person, a rota or a group',
  );

export const policyInputSchema = z.object({
  name: nameSchema,
  steps: z
    .array(policyStepInputSchema)
    .min(1)
    .max(MAX_POLICY_STEP_COUNT)
    .describe('All responders and then the admins always follow these'),
});

const SCHEDULE_WRITE = { lane: 'routine', recordType: 'schedule', getRecordId: getIdParam } as const;
const OVERRIDE_WRITE = {
  ...SCHEDULE_WRITE,
  path: '/schedules/:id/overrides/:overrideId',
  params: idParamsSchema.extend({ overrideId: idSchema }),
  roles: TEAM_RESPONDER_ROLES,
} as const;
const POLICY_WRITE = {
  path: '/escalation-policies/:id',
  params: idParamsSchema,
  lane: 'routine',
  roles: ['admin'],
  recordType: 'escalationPolicy',
  getRecordId: getIdParam,
} as const;

/** None is predicted: nobody is on duty until the server says so. */
export const rotaCommands = {
  saveSchedule: defineCommand({
    ...SCHEDULE_WRITE,
    name: 'schedules.save',
    auditLabel: 'Saved a rota',
    summary: 'Create or replace a rota, keeping its overrides',
    method: 'PUT',
    path: '/schedules/:id',
    params: idParamsSchema,
    body: scheduleInputSchema,
    roles: ['admin'],
  }),
  deleteSchedule: defineCommand({
    ...SCHEDULE_WRITE,
    name: 'schedules.delete',
    auditLabel: 'Deleted a rota',
    summary: 'Delete a rota that no escalation policy names',
    method: 'DELETE',
    path: '/schedules/:id',
    params: idParamsSchema,
    body: z.undefined(),
    roles: ['admin'],
  }),
  saveOverride: defineCommand({
    ...OVERRIDE_WRITE,
    name: 'schedules.saveOverride',
    auditLabel: 'Changed who is on duty',
    summary: 'Put someone on duty for a time. An admin can name anyone, and a member of the rota themselves',
    method: 'PUT',
    body: overrideInputSchema,
  }),
  deleteOverride: defineCommand({
    ...OVERRIDE_WRITE,
    name: 'schedules.deleteOverride',
    auditLabel: 'Removed an override from a rota',
    summary: "Remove the caller's own override or, as an admin, anyone's",
    method: 'DELETE',
    body: z.undefined(),
  }),
  savePolicy: defineCommand({
    ...POLICY_WRITE,
    name: 'escalationPolicies.save',
    auditLabel: 'Saved an escalation policy',
    summary: 'Create or replace an escalation policy. Open emergencies keep the steps that they started with',
    method: 'PUT',
    body: policyInputSchema,
  }),
  deletePolicy: defineCommand({
    ...POLICY_WRITE,
    name: 'escalationPolicies.delete',
    auditLabel: 'Deleted an escalation policy',
    summary: 'Delete an escalation policy that no team uses',
    method: 'DELETE',
    body: z.undefined(),
  }),
};
