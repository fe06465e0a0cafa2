import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { TEAM_RESPONDER_ROLES, type User } from '../accounts/records';
import { personSchema } from '../emergencies/causes';
import { policyStepSchema } from '../emergencies/ladder';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { defineRecord } from '../record-definition';
import { getRoleTopic, getUserTopic } from '../topics';

export const SHIFT_UNITS = ['hour', 'day', 'week'] as const;
export type ShiftUnit = (typeof SHIFT_UNITS)[number];

const timeOfDaySchema = z.iso.time({ precision: -1, error: 'Enter a time such as 18:00' });

export const dutyHoursSchema = z.object({
  days: z
    .array(z.int().min(1).max(7))
    .min(1, 'Choose at least one day')
    .max(7)
    .describe('The days on which the period starts. Monday is 1'),
  from: timeOfDaySchema,
  to: timeOfDaySchema.describe('On the next day, unless it is after `from`'),
});
export type DutyHours = z.infer<typeof dutyHoursSchema>;

export const shiftSchema = z.object({ userId: idSchema, startsAt: timestampSchema, endsAt: timestampSchema });
export type Shift = z.infer<typeof shiftSchema>;

const overrideSchema = shiftSchema.extend({ id: idSchema });
export type Override = z.infer<typeof overrideSchema>;

/** One person's consecutive shifts. `endsAt` is null if they go on for as far as the server has looked. */
const dutyPeriodSchema = personSchema.extend({ endsAt: timestampSchema.nullable() });

/** A rota. The API calls it a schedule. */
const scheduleSchema = z.object({
  ...recordKeyFields,
  name: z.string(),
  timeZone: z.string(),
  /** The start of the first shift on the wall clock of `timeZone`. */
  startsAtLocal: z.string(),
  shiftLength: z.number(),
  shiftUnit: z.enum(SHIFT_UNITS),
  /** In turn. Someone who can no longer be on duty keeps their turn, so that nobody else's shifts move. */
  userIds: z.array(idSchema),
  /** Empty if the rota runs at all hours. */
  hours: z.array(dutyHoursSchema),
  /** An override applies outside `hours` too. Where two overlap, the later one in this list applies. */
  overrides: z.array(overrideSchema),
  /** This and `nextShifts` are renewed at each hand-off, so that a phone needs no time zone rules. */
  onDuty: dutyPeriodSchema.nullable(),
  /** A client receives only its own user's. */
  nextShifts: z.array(dutyPeriodSchema.omit({ name: true }).extend({ startsAt: timestampSchema })),
  /** The next hand-off. Null outside the server. */
  deadlineAt: timestampSchema.nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

const escalationPolicySchema = z.object({
  ...recordKeyFields,
  name: z.string(),
  /** Without the final steps that every policy has. */
  steps: z.array(policyStepSchema),
});
export type EscalationPolicy = z.infer<typeof escalationPolicySchema>;

/** Everyone who takes turns on the rota or has an override in it. */
export function listScheduleMemberIds({
  userIds,
  overrides,
}: Pick<Schedule, 'userIds' | 'overrides'>): string[] {
  return uniq([...userIds, ...overrides.map(({ userId }) => userId)]);
}

export function canBeOnDuty({ active, role }: Pick<User, 'active' | 'role'>): boolean {
  return active && TEAM_RESPONDER_ROLES.includes(role);
}

export const rotaRecords = {
  schedule: defineRecord({
    table: 'schedules',
    schema: scheduleSchema,
    serverFields: ['deadlineAt'],
    getTopics: (schedule) => [...listScheduleMemberIds(schedule).map(getUserTopic), getRoleTopic('admin')],
    redact: (schedule, viewer) => ({
      ...schedule,
      nextShifts: schedule.nextShifts.filter(({ userId }) => userId === viewer.userId),
      deadlineAt: null,
    }),
  }),
  escalationPolicy: defineRecord({
    table: 'escalationPolicies',
    schema: escalationPolicySchema,
    getTopics: () => [getRoleTopic('admin')],
  }),
};
