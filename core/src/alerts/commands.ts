import { z } from 'zod';
import { defineCommand, getIdParam } from '../command-definition';
import { idParamsSchema } from '../fields';
import { ROLES } from '../viewer';

export const alertCommands = {
  acknowledgeAlert: defineCommand({
    name: 'alerts.acknowledge',
    auditLabel: 'Acknowledged an alert',
    summary: 'Acknowledge an alert, and with it the open emergency that it is about',
    method: 'PATCH',
    path: '/alerts/:id',
    params: idParamsSchema,
    body: z.object({ action: z.literal('acknowledge') }),
    lane: 'safety',
    roles: ROLES,
    recordType: 'alert',
    getRecordId: getIdParam,
    predict: ({ current, issuedAt }) => current && { ...current, ackAt: current.ackAt ?? issuedAt },
  }),
};
