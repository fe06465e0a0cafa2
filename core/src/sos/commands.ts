import { z } from 'zod';
import type { User } from '../accounts/records';
import { defineCommand, getIdParam } from '../command-definition';
import { idParamsSchema } from '../fields';
import { accuracySchema, latitudeSchema, longitudeSchema, type Position } from '../geography/position';
import { addToTimestamp, DAY_MS } from '../time';
import { ROLES } from '../viewer';
import type { Sos } from './records';

/** A malformed field is dropped instead of refused, because an SOS without a position still matters. */
const sosInputSchema = z.object({
  lat: latitudeSchema.optional().catch(undefined),
  lng: longitudeSchema.optional().catch(undefined),
  accuracyM: accuracySchema.optional().catch(undefined),
  stale: z.boolean().optional().catch(true),
  fixAgeMs: z
    .number()
    .min(0)
    .max(365 * DAY_MS)
    .optional()
    .catch(undefined),
  drill: z.boolean().optional().catch(undefined),
});
export type SosInput = z.infer<typeof sosInputSchema>;

export function getSosPosition(input: SosInput, issuedAt: string): Position | null {
  const { lat, lng, accuracyM = null, stale = false, fixAgeMs = 0 } = input;
  if (lat === undefined || lng === undefined) return null;
  return { lat, lng, accuracyM, stale, at: addToTimestamp(issuedAt, -fixAgeMs) };
}

export function toSosPositionFields(
  position: Position | null,
): Pick<Sos, 'lat' | 'lng' | 'accuracyM' | 'stale'> {
  const { lat = null, lng = null, accuracyM = null, stale = false } = position ?? {};
  return { lat, lng, accuracyM, stale };
}

export function createSos(id: string, user: User, input: SosInput, createdAt: string): Sos {
  return {
    id,
    orgId: user.orgId,
    userId: user.id,
    userName: user.displayName,
    teamIds: user.teamIds,
    progress: null,
    state: 'active',
    drill: input.drill ?? false,
    ...toSosPositionFields(getSosPosition(input, createdAt)),
    createdAt,
    ackBy: null,
    resolvedAt: null,
  };
}

export const sosCommands = {
  raiseSos: defineCommand({
    name: 'sos.raise',
    summary: 'Raise an SOS, or send a newer position for an open one',
    method: 'PUT',
    path: '/sos/:id',
    params: idParamsSchema,
    body: sosInputSchema.catch({}),
    lane: 'sos',
    roles: ROLES,
    recordType: 'sos',
    getRecordId: getIdParam,
    predict: ({ current, params, body, user, issuedAt }) =>
      current ?? createSos(params.id, user, body, issuedAt),
  }),
  updateSos: defineCommand({
    name: 'sos.update',
    summary: 'Acknowledge or resolve an SOS',
    method: 'PATCH',
    path: '/sos/:id',
    params: idParamsSchema,
    body: z.object({ action: z.enum(['acknowledge', 'resolve']) }),
    lane: 'sos',
    roles: ROLES,
    recordType: 'sos',
    getRecordId: getIdParam,
    getAction: (body) => body.action,
    predict({ current, body, issuedAt }) {
      if (!current || body.action !== 'resolve') return current;
      return { ...current, state: 'resolved' as const, resolvedAt: current.resolvedAt ?? issuedAt };
    },
  }),
};
