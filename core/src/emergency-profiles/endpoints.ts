import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { idParamsSchema, timestampSchema } from '../fields';
import { ROLES } from '../viewer';
import { ownProfileSchema, profileContentSchema, subjectProfileSchema } from './profile';

/** The reads of one person during one emergency. */
const profileReadSchema = z.object({
  readerName: z.string(),
  readCount: z.number(),
  firstReadAt: timestampSchema,
  lastReadAt: timestampSchema,
});
export type ProfileRead = z.infer<typeof profileReadSchema>;

/** None is a command, because an outbox would store the profile on the phone. */
export const profileEndpoints = {
  getOwnProfile: defineEndpoint({
    summary: "Read the caller's emergency profile",
    method: 'GET',
    path: '/me/emergency-profile',
    response: ownProfileSchema,
    roles: ROLES,
  }),
  saveOwnProfile: defineEndpoint({
    summary: "Change the given fields of the caller's emergency profile. An empty value clears a field",
    method: 'PUT',
    path: '/me/emergency-profile',
    body: profileContentSchema.partial(),
    response: ownProfileSchema,
    roles: ROLES,
  }),
  listOwnProfileReads: defineEndpoint({
    summary: "List who has read the caller's emergency profile, newest first",
    method: 'GET',
    path: '/me/emergency-profile/reads',
    response: z.object({ items: z.array(profileReadSchema) }),
    roles: ROLES,
  }),
  getSubjectProfile: defineEndpoint({
    summary:
      'Read the profile of the subject of an open emergency that the caller was alerted to. The subject sees the read',
    method: 'GET',
    path: '/emergencies/:id/profile',
    params: idParamsSchema,
    response: subjectProfileSchema,
    roles: ROLES,
  }),
};
