import { z } from 'zod';
import type { Person } from '../emergencies/causes';
import { pinProofSchema } from '../emergencies/pins/commands';
import { idSchema, timestampInputSchema } from '../fields';
import { addToTimestamp, DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { MAX_JOURNEY_DAYS, MAX_WAYPOINTS } from './plan';
import { getJourneySchedule, getLastReachedIndex, getNextIndex, getNextWaypoint } from './progress';
import { JOURNEY_ACTIONS, type Journey, type LogEntry } from './records';

export const MAX_DELAY_MINUTES = (MAX_JOURNEY_DAYS * DAY_MS) / MINUTE_MS;
/** Older entries leave the log. Each waypoint keeps its own check-in time, and the audit log has every write. */
const MAX_LOG_LENGTH = 60;
/** After staff close the alarm of a journey that goes on, its next waypoint is due this much later. */
const RESUME_INTERVAL_MS = HOUR_MS;

export const journeyUpdateSchema = pinProofSchema
  .extend({
    action: z.enum(JOURNEY_ACTIONS),
    minutes: z
      .int()
      .min(1)
      .max(MAX_DELAY_MINUTES)
      .optional()
      .describe('With `delay` or `depart`: how much later the remaining waypoints are due'),
    waypointIndex: z
      .int()
      .min(0)
      .max(MAX_WAYPOINTS - 1)
      .optional()
      .describe('The next one by default. A check-in or delay for one that has been reached is ignored'),
    fromDueAt: timestampInputSchema
      .optional()
      .describe('The due time from which `minutes` counts, so that two reports of one delay count once'),
    revision: z
      .int()
      .optional()
      .describe('With `approve`: the revision of the plan that the caller has read'),
    pinUserId: idSchema.optional().describe('The fellow traveller whose PIN this is'),
  })
  .refine(({ action, minutes }) => action !== 'delay' || minutes !== undefined, {
    path: ['minutes'],
    error: 'A delay needs its minutes',
  });
export type JourneyUpdate = z.infer<typeof journeyUpdateSchema>;

/** Whether `update` postpones or ends the watch, so that whoever has PINs must enter one. */
export function needsPin({ departedAt }: Journey, { action }: JourneyUpdate): boolean {
  return departedAt !== null && action !== 'approve' && action !== 'depart';
}

/** `at` is when it was done and `receivedAt` when the server heard of it. */
export interface JourneyAct {
  by: Person;
  at: string;
  receivedAt: string;
}

function addLogEntry(
  journey: Journey,
  action: LogEntry['action'],
  { by, at }: JourneyAct,
  { waypointIndex = getNextIndex(journey), delayMs = 0 } = {},
): Journey {
  const entry = { action, at, by, waypointIndex, minutes: Math.round(delayMs / MINUTE_MS) };
  return { ...journey, log: [...journey.log, entry].slice(-MAX_LOG_LENGTH) };
}

function postponeWaypoints(journey: Journey, firstIndex: number, delayMs: number): Journey {
  const waypoints = journey.waypoints.map((waypoint, index) =>
    index < firstIndex ? waypoint : { ...waypoint, dueAt: addToTimestamp(waypoint.dueAt, delayMs) },
  );
  return { ...journey, waypoints };
}

function markReached(journey: Journey, reachedIndex: number, at: string): Journey {
  const waypoints = journey.waypoints.map((waypoint, index) =>
    index === reachedIndex ? { ...waypoint, checkedInAt: at } : waypoint,
  );
  return { ...journey, waypoints };
}

function depart(journey: Journey, { minutes = 0 }: JourneyUpdate, act: JourneyAct): Journey {
  const delayMs = minutes * MINUTE_MS;
  const departed = markReached(postponeWaypoints(journey, 0, delayMs), 0, act.at);
  return addLogEntry({ ...departed, state: 'under_way', departedAt: act.at, endedAt: null }, 'depart', act, {
    waypointIndex: 0,
    delayMs,
  });
}

function finish(journey: Journey, act: JourneyAct): Journey {
  const waypointIndex = journey.waypoints.length - 1;
  const arrived = markReached(journey, waypointIndex, act.at);
  return addLogEntry({ ...arrived, state: 'finished', endedAt: act.at }, 'finish', act, { waypointIndex });
}

function checkIn(journey: Journey, waypointIndex: number, act: JourneyAct): Journey {
  const [reached, next] = journey.waypoints.slice(waypointIndex);
  if (!reached || !next) return finish(journey, act);
  // Travellers who are so late that the next waypoint is due already get its leg's whole duration.
  const delayMs = next.dueAt <= act.at ? Date.parse(act.at) - Date.parse(reached.dueAt) : 0;
  const updated = postponeWaypoints(markReached(journey, waypointIndex, act.at), waypointIndex + 1, delayMs);
  return addLogEntry(updated, 'check_in', act, { waypointIndex, delayMs });
}

function delay(journey: Journey, { minutes = 0, fromDueAt }: JourneyUpdate, act: JourneyAct): Journey {
  const dueTime = Date.parse(getNextWaypoint(journey).dueAt);
  const originTime = fromDueAt ? Math.min(Date.parse(fromDueAt), dueTime) : dueTime;
  const delayMs = originTime + minutes * MINUTE_MS - dueTime;
  if (delayMs <= 0) return journey;
  return addLogEntry(postponeWaypoints(journey, getNextIndex(journey), delayMs), 'delay', act, { delayMs });
}

function applyToOpenJourney(journey: Journey, update: JourneyUpdate, act: JourneyAct): Journey {
  const { action, waypointIndex = getNextIndex(journey) } = update;
  const isReached = waypointIndex <= getLastReachedIndex(journey);
  switch (action) {
    case 'approve':
      return journey.approvedBy ? journey : addLogEntry({ ...journey, approvedBy: act.by }, action, act);
    case 'depart':
      return journey.departedAt ? journey : depart(journey, update, act);
    case 'check_in': {
      if (isReached) return journey;
      const departed = journey.departedAt ? journey : depart(journey, update, act);
      return waypointIndex === 0 ? departed : checkIn(departed, waypointIndex, act);
    }
    case 'delay':
      return isReached ? journey : delay(journey, update, act);
    case 'finish':
      return finish(journey, act);
    case 'cancel':
      return addLogEntry({ ...journey, state: 'cancelled', endedAt: act.at }, action, act);
  }
}

function applyToEndedJourney(journey: Journey, update: JourneyUpdate, act: JourneyAct): Journey | undefined {
  const { action, waypointIndex } = update;
  const wasQueued = act.at < act.receivedAt;
  // They left before they could learn that it was cancelled, and are on the road all the same.
  if (action === 'depart' && !journey.departedAt && wasQueued)
    return depart({ ...journey, approvedBy: null }, update, act);
  const isRepeat = action === 'finish' || action === 'cancel' || waypointIndex !== undefined;
  return isRepeat || wasQueued ? journey : undefined;
}

/** Returns `journey` itself if `update` has been applied already, and undefined if the journey has ended. */
export function applyJourneyUpdate(
  journey: Journey,
  update: JourneyUpdate,
  act: JourneyAct,
): Journey | undefined {
  if (journey.endedAt) return applyToEndedJourney(journey, update, act);
  const updated = applyToOpenJourney(journey, update, act);
  // As with a timer, a late report ends the alarm only if the new deadline has not passed too.
  const isOnTimeAgain =
    updated.state === 'overdue' && getJourneySchedule(updated).missedTime > Date.parse(act.receivedAt);
  return isOnTimeAgain ? { ...updated, state: 'under_way' } : updated;
}

/** For an overdue journey whose alarm staff have closed. It stays watched. */
export function resumeJourney(journey: Journey, act: JourneyAct): Journey {
  const delayMs =
    Date.parse(act.receivedAt) + RESUME_INTERVAL_MS - Date.parse(getNextWaypoint(journey).dueAt);
  const postponed = postponeWaypoints(journey, getNextIndex(journey), delayMs);
  return addLogEntry({ ...postponed, state: 'under_way' }, 'resume', act, { delayMs });
}
