import { z } from 'zod';
import type { User } from '../accounts/records';
import { defineCommand, getIdParam } from '../command-definition';
import { pinProofSchema } from '../emergencies/pins/commands';
import { getReportedPosition, positionReportSchema } from '../emergencies/position-report';
import { createEmergencySource } from '../emergencies/sources';
import { idParamsSchema } from '../fields';
import type { Position } from '../geography/position';
import { ROLES } from '../viewer';
import { applySosEvent } from './machine';
import type { Sos } from './records';

const sosInputSchema = positionReportSchema.extend({ drill: z.boolean().optional().catch(undefined) });
export type SosInput = z.infer<typeof sosInputSchema>;

export function toSosPositionFields(
  position: Position | null,
): Pick<Sos, 'lat' | 'lng' | 'accuracyM' | 'stale' | 'locatedAt'> {
  const { lat = null, lng = null, accuracyM = null, stale = false, at: locatedAt = null } = position ?? {};
  return { lat, lng, accuracyM, stale, locatedAt };
}

export function createSos(id: string, user: User, input: SosInput, createdAt: string): Sos {
  return {
    ...createEmergencySource(id, user),
    state: 'active',
    drill: input.drill ?? false,
    ...toSosPositionFields(getReportedPosition(input, createdAt)),
    isTexted: false,
    createdAt,
    ackBy: null,
    resolvedAt: null,
  };
}

export const sosCommands = {
  raiseSos: defineCommand({
    name: 'sos.raise',
    auditLabel: 'Raised an SOS',
    summary: 'Raise an SOS, or send a newer position for an open one',
    method: 'PUT',
    path: '/sos/:id',
    params: idParamsSchema,
    body: sosInputSchema.catch({}),
    lane: 'sos',
    isOwnSafety: true,
    raisesAlarm: () => true,
    roles: ROLES,
    recordType: 'sos',
    getRecordId: getIdParam,
    predict({ current, params, body, user, issuedAt }) {
      if (!current) return createSos(params.id, user, body, issuedAt);
      const position = getReportedPosition(body, issuedAt);
      return position ? { ...current, ...toSosPositionFields(position) } : current;
    },
  }),
  updateSos: defineCommand({
    name: 'sos.update',
    auditLabel: 'Acknowledged or resolved an SOS',
    actionLabels: { acknowledge: 'Acknowledged an SOS', resolve: 'Resolved an SOS' },
    summary: 'Acknowledge or resolve an SOS',
    method: 'PATCH',
    path: '/sos/:id',
    params: idParamsSchema,
    body: pinProofSchema.extend({ action: z.enum(['acknowledge', 'resolve']) }),
    lane: 'sos',
    isOwnSafety: true,
    roles: ROLES,
    recordType: 'sos',
    getRecordId: getIdParam,
    getAction: (body) => body.action,
    predict: ({ current, body, issuedAt }) =>
      current && body.action === 'resolve'
        ? applySosEvent(current, { type: 'resolve', at: issuedAt })
        : current,
  }),
};
