import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { createIdListSchema, idParamsSchema, idSchema, timestampSchema } from '../fields';
import { MINUTE_MS, SECOND_MS } from '../time';
import { ROLES } from '../viewer';
import { PHONE_PROBLEMS } from './problems';

/** Gives the user time to lock the phone. */
export const PHONE_TEST_DELAY_MS = 10 * SECOND_MS;
/** A push that is noticed later than this would not have helped in an emergency. */
export const PHONE_TEST_TIMEOUT_MS = 5 * MINUTE_MS;
export const MAX_REPORTED_GEOFENCES = 1000;

const phoneReportSchema = z.object({
  problems: z.array(z.enum(PHONE_PROBLEMS)).max(PHONE_PROBLEMS.length),
  geofenceKeys: createIdListSchema(MAX_REPORTED_GEOFENCES).describe(
    'Identify the outlines, as the phone holds them, of the geofences that watch the caller',
  ),
});
export type PhoneReport = z.infer<typeof phoneReportSchema>;

const testResultSchema = z.object({
  testPassedAt: timestampSchema.nullable(),
  hasFailedTest: z.boolean().describe('A test has failed since `testPassedAt`'),
});
export type PhoneTestResult = z.infer<typeof testResultSchema>;

const staffPhoneSchema = testResultSchema.extend({
  userId: idSchema,
  userName: z.string(),
  deviceId: idSchema.nullable().describe('Null for a person none of whose phones has reported'),
  deviceName: z.string().nullable(),
  problems: phoneReportSchema.shape.problems,
});
export type StaffPhone = z.infer<typeof staffPhoneSchema>;

export const phoneCheckEndpoints = {
  reportPhone: defineEndpoint({
    summary: "Report what would stop an alarm on this session's phone, and read the result of its last test",
    method: 'PUT',
    path: '/me/phone-check',
    body: phoneReportSchema,
    response: testResultSchema,
    roles: ROLES,
  }),
  startTest: defineEndpoint({
    summary:
      "Send an emergency push to this session's phone in 10 seconds. Only the push carries the test's id",
    method: 'POST',
    path: '/me/phone-tests',
    response: z.void(),
    roles: ROLES,
  }),
  passTest: defineEndpoint({
    summary: "Record that the push of this session's latest test was heard",
    method: 'POST',
    path: '/me/phone-tests/:id/pass',
    params: idParamsSchema,
    response: testResultSchema,
    roles: ROLES,
  }),
  failTest: defineEndpoint({
    summary: "Record that the push of this session's latest test was not heard",
    method: 'POST',
    path: '/me/phone-tests/fail',
    response: testResultSchema,
    roles: ROLES,
  }),
  listStaffPhones: defineEndpoint({
    summary: 'List the phones of responders, managers and admins, with their problems and last test',
    method: 'GET',
    path: '/phone-checks',
    response: z.object({ items: z.array(staffPhoneSchema) }),
    roles: ['admin'],
  }),
  listHeldGeofences: defineEndpoint({
    summary: "List which geofences are on the phones of the members of the caller's teams",
    method: 'GET',
    path: '/phone-checks/geofences',
    response: z.object({ items: z.array(z.object({ geofenceKey: idSchema, userIds: z.array(idSchema) })) }),
    roles: ['manager', 'admin'],
  }),
};
