import { isEqual, windowed } from 'es-toolkit';
import { z } from 'zod';
import { createIdListSchema, createTextSchema, nameSchema, timestampInputSchema } from '../fields';
import { latitudeSchema, longitudeSchema } from '../geography/position';
import { addToTimestamp, DAY_MS } from '../time';
import type { Journey } from './records';

export const MAX_NAME_LENGTH = 120;
export const MAX_TRAVELLERS = 50;
export const MAX_VISITORS = 50;
export const MAX_TRACKERS = 10;
export const MAX_WAYPOINTS = 30;
export const MAX_JOURNEY_DAYS = 14;

const waypointInputSchema = z
  .object({
    name: nameSchema,
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    dueAt: timestampInputSchema,
  })
  .refine(
    ({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'),
    'Give both lat and lng, or neither',
  );
export type WaypointInput = z.infer<typeof waypointInputSchema>;

type Timed = Pick<WaypointInput, 'dueAt'>;

export function isInTimeOrder(waypoints: Timed[]): boolean {
  return windowed(waypoints, 2).every(([earlier, later]) => earlier && later && earlier.dueAt < later.dueAt);
}

export function isWithinMaxDuration(waypoints: Timed[]): boolean {
  const times = waypoints.map(({ dueAt }) => Date.parse(dueAt));
  return Math.max(...times) - Math.min(...times) <= MAX_JOURNEY_DAYS * DAY_MS;
}

export const journeyInputSchema = z.object({
  title: nameSchema,
  userIds: createIdListSchema(MAX_TRAVELLERS).min(1),
  visitorNames: z.array(nameSchema).max(MAX_VISITORS).optional().describe('Travellers who have no account'),
  vehicle: createTextSchema(0, MAX_NAME_LENGTH).nullish(),
  trackerIds: createIdListSchema(MAX_TRACKERS).optional(),
  waypoints: z
    .array(waypointInputSchema)
    .min(2)
    .max(MAX_WAYPOINTS)
    .refine(isInTimeOrder, 'Each waypoint must be due after the one before it')
    .refine(isWithinMaxDuration, `A journey lasts ${MAX_JOURNEY_DAYS} days at most`)
    .describe('The first is the start'),
});
export type JourneyInput = z.infer<typeof journeyInputSchema>;

type Plan = Pick<Journey, 'title' | 'userIds' | 'visitorNames' | 'vehicle' | 'trackerIds' | 'waypoints'>;

function createPlan({
  title,
  userIds,
  visitorNames = [],
  vehicle,
  trackerIds = [],
  waypoints,
}: JourneyInput): Plan {
  return {
    title,
    userIds,
    visitorNames,
    vehicle: vehicle === '' ? null : (vehicle ?? null),
    trackerIds,
    waypoints: waypoints.map(({ name, lat = null, lng = null, dueAt }) => ({
      name,
      lat,
      lng,
      plannedAt: dueAt,
      dueAt,
      checkedInAt: null,
    })),
  };
}

/** The plan of `journey` with its times as first planned. */
export function toJourneyInput({
  title,
  userIds,
  visitorNames,
  vehicle,
  trackerIds,
  waypoints,
}: Plan): JourneyInput {
  return {
    title,
    userIds,
    visitorNames,
    vehicle,
    trackerIds,
    waypoints: waypoints.map(({ name, lat, lng, plannedAt }) => ({ name, lat, lng, dueAt: plannedAt })),
  };
}

export function hasPlan(journey: Journey, input: JourneyInput): boolean {
  return isEqual(createPlan(toJourneyInput(journey)), createPlan(input));
}

/** The fields that follow the travellers, such as `userNames` and `teamIds`, are left for the caller. */
export function createJourney({ id, orgId }: Pick<Journey, 'id' | 'orgId'>, input: JourneyInput): Journey {
  return {
    id,
    orgId,
    ...createPlan(input),
    userNames: [],
    revision: 1,
    receivedAt: null,
    state: 'planned',
    departedAt: null,
    endedAt: null,
    log: [],
    teamIds: [],
    needsApproval: false,
    approvedBy: null,
    onDutyIds: [],
    pinSets: [],
    textingUserIds: [],
    alertAt: null,
    alarm: null,
    emergency: null,
    disclosedToIds: [],
    deadlineAt: null,
  };
}

/** A changed plan needs a new approval. Undefined if the journey has left or ended. Idempotent. */
export function replacePlan(journey: Journey, input: JourneyInput): Journey | undefined {
  if (hasPlan(journey, input)) return journey;
  if (journey.state !== 'planned') return undefined;
  return { ...journey, ...createPlan(input), revision: journey.revision + 1, approvedBy: null };
}

/** The same journey, or the way back, starting at `startsAt`. Each leg keeps its planned duration. */
export function repeatPlan(journey: Journey, startsAt: string, isReversed: boolean): JourneyInput {
  const input = toJourneyInput(journey);
  const waypoints = isReversed ? [...input.waypoints].reverse() : input.waypoints;
  const originTime = Date.parse(waypoints[0]?.dueAt ?? startsAt);
  return {
    ...input,
    title: isReversed ? formatDefaultTitle(waypoints) : input.title,
    waypoints: waypoints.map((waypoint) => ({
      ...waypoint,
      dueAt: addToTimestamp(startsAt, Math.abs(Date.parse(waypoint.dueAt) - originTime)),
    })),
  };
}

/** "Goma – Bukavu". A dash has no direction, so it reads correctly in every language. */
export function formatDefaultTitle(waypoints: { name: string }[]): string {
  return [waypoints[0], waypoints.at(-1)].map((waypoint) => waypoint?.name.slice(0, 58)).join(' – ');
}
