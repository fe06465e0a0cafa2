import { z } from 'zod';
import { TEAM_RESPONDER_ROLES } from '../accounts/records';
import { defineCommand, getIdParam } from '../command-definition';
import { idParamsSchema } from '../fields';

const SHARED_FIELDS = {
  path: '/users/:id/lost-phone',
  params: idParamsSchema,
  body: z.undefined(),
  roles: TEAM_RESPONDER_ROLES,
  recordType: 'user',
  getRecordId: getIdParam,
} as const;

/** Neither has a prediction: a phone shows as cut off only once the server says so. */
export const lostPhoneCommands = {
  markLost: defineCommand({
    ...SHARED_FIELDS,
    name: 'lostPhones.mark',
    auditLabel: 'Marked a phone as lost or seized',
    summary:
      "Mark a user's phone as lost or seized, as an admin, their manager or a recipient of their open emergency",
    method: 'POST',
    lane: 'safety',
  }),
  clearMark: defineCommand({
    ...SHARED_FIELDS,
    name: 'lostPhones.clear',
    auditLabel: 'Cleared the mark on a lost phone',
    summary: "Clear the mark on a user's lost phone. The sessions that it ended stay ended",
    method: 'DELETE',
    lane: 'routine',
  }),
};
