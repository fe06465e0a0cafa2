import { z } from 'zod';
import { teamInputSchema } from '../accounts/commands';
import { POLICY_KINDS } from '../accounts/records';
import { defineCommand, getIdParam } from '../command-definition';
import { createListEditSchema } from '../edits';
import { idParamsSchema, idSchema } from '../fields';
import { ROLES } from '../viewer';

export const administrationCommands = {
  removeUser: defineCommand({
    name: 'users.remove',
    auditLabel: 'Removed a person',
    summary: 'Remove a user from the organization, keeping their name in its records',
    method: 'DELETE',
    path: '/users/:id',
    params: idParamsSchema,
    body: z.undefined(),
    lane: 'routine',
    roles: ['admin'],
    recordType: 'user',
    getRecordId: getIdParam,
  }),
  revokeDevice: defineCommand({
    name: 'devices.revoke',
    auditLabel: 'Signed out a device',
    summary: "Sign out one of the caller's devices or, as an admin, one of anyone's",
    method: 'DELETE',
    path: '/users/:id/devices/:deviceId',
    params: idParamsSchema.extend({ deviceId: idSchema }),
    body: z.undefined(),
    lane: 'routine',
    roles: ROLES,
    recordType: 'user',
    getRecordId: getIdParam,
    getPartId: (params) => params.deviceId,
  }),
  updateTeam: defineCommand({
    name: 'teams.update',
    auditLabel: 'Changed a team',
    summary: 'Change some fields of a team, or add and remove managers and responders',
    method: 'PATCH',
    path: '/teams/:id',
    params: idParamsSchema,
    body: teamInputSchema
      .extend({
        managerIds: createListEditSchema(teamInputSchema.shape.managerIds),
        responderIds: createListEditSchema(teamInputSchema.shape.responderIds),
        policyIds: z
          .partialRecord(z.enum(POLICY_KINDS), idSchema.nullable())
          .describe('A kind that is absent keeps its policy, and null restores the default'),
      })
      .partial(),
    lane: 'routine',
    roles: ['admin'],
    recordType: 'team',
    getRecordId: getIdParam,
  }),
  deleteTeam: defineCommand({
    name: 'teams.delete',
    auditLabel: 'Deleted a team',
    summary: 'Delete a team. Its members keep their accounts',
    method: 'DELETE',
    path: '/teams/:id',
    params: idParamsSchema,
    body: z.undefined(),
    lane: 'routine',
    roles: ['admin'],
    recordType: 'team',
    getRecordId: getIdParam,
  }),
};
