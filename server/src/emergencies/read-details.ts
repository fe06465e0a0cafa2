import {
  NO_POSITION,
  type Emergency,
  type EmergencyDetails,
  type Recipient,
} from '@safety/core/emergencies/records';
import type { TimelineEntry } from '@safety/core/emergencies/timeline';
import { applyFrozenView, canSeeRecord } from '@safety/core/records';
import type { Viewer } from '@safety/core/viewer';
import { isEqual, sortBy, unionWith } from 'es-toolkit';
import type { Position } from '@safety/core/geography/position';
import { sql } from 'kysely';
import type { Connection } from '../database/connection';
import type { Engine } from '../engine/engine';
import { createNotFoundProblem } from '../engine/writes/transaction';
import { foldAttempts } from './fold-attempts';
import { findTimeZone } from './time-zone';

export const MAX_TRAIL_LENGTH = 80;
/** The first and the last half of this many are listed. */
export const MAX_LISTED_ATTEMPTS = 80;

/** Keeps the recent half in full, and the start and an even sample of the rest. */
export function thinTrail<Point>(trail: Point[], maxLength = MAX_TRAIL_LENGTH): Point[] {
  const olderCount = trail.length - maxLength / 2;
  const stride = Math.ceil(olderCount / (maxLength / 2));
  return trail.filter((_position, index) => index >= olderCount || index % stride === 0);
}

/** Oldest first. */
export async function readTrail({ db }: Connection, { orgId, id, position }: Emergency): Promise<Position[]> {
  if (!position) return [];
  return db
    .selectFrom('trailPoints')
    .select(['lat', 'lng', 'accuracyM', 'at', 'stale'])
    .where('orgId', '=', orgId)
    .where('emergencyId', '=', id)
    .orderBy('at')
    .execute();
}

async function readEntries({ db }: Connection, { orgId, id, revision }: Emergency): Promise<TimelineEntry[]> {
  const rows = await db
    .selectFrom('timelineEntries')
    .select(['event', 'at', 'receivedAt', 'people', 'causeKind', 'note', 'stepText', 'holdMinutes'])
    .where('orgId', '=', orgId)
    .where('emergencyId', '=', id)
    .where('revision', '<=', revision)
    .orderBy('revision')
    .orderBy(sql`event = 'reached'`)
    .execute();
  return rows.map(({ causeKind, note, stepText, holdMinutes, ...entry }) => ({
    ...entry,
    ...(causeKind && { causeKind }),
    ...(note && { note }),
    ...(stepText && { stepText }),
    ...(holdMinutes && { holdMinutes }),
  }));
}

async function readAttempts(
  { db }: Connection,
  { orgId, id, openedAt, recipients }: Emergency,
): Promise<TimelineEntry[]> {
  const rows = await db
    .selectFrom('deliveryAttempts')
    .select(['at', 'recipientId', 'channel', 'attemptNumber', 'result'])
    .where('orgId', '=', orgId)
    .where('at', '>=', openedAt)
    .where(sql<boolean>`${id} = ANY(emergency_ids)`)
    .orderBy('at')
    .orderBy('attemptNumber')
    .execute();
  return rows.map(({ at, recipientId, ...delivery }) => ({
    event: 'delivery',
    at,
    receivedAt: at,
    delivery,
    people: recipients
      .filter(({ userId }) => userId === recipientId)
      .map(({ userId, name }) => ({ userId, name })),
  }));
}

interface DetailOptions {
  foldsAttempts?: boolean;
  /** Leaves out the attempts after it, which a folded entry would otherwise count. */
  frozenAt?: string;
}

/** Someone who stepped in before the ladder reached them was looking at it when they acknowledged. */
function findReachedAt(entries: TimelineEntry[], { userId, stepIndex }: Recipient): string | null {
  const isProof = ({ event }: TimelineEntry): boolean =>
    event === 'reached' || (event === 'acknowledged' && stepIndex === null);
  return entries.find((entry) => isProof(entry) && entry.people[0]?.userId === userId)?.at ?? null;
}

/** Adds the appended rows to an emergency that the caller has already checked the viewer may read. */
export async function readEmergencyDetails(
  connection: Connection,
  emergency: Emergency,
  { foldsAttempts = false, frozenAt }: DetailOptions = {},
): Promise<EmergencyDetails> {
  const [entries, allAttempts, trail] = await Promise.all([
    readEntries(connection, emergency),
    readAttempts(connection, emergency),
    readTrail(connection, emergency),
  ]);
  const attempts = allAttempts.filter(({ at }) => !frozenAt || at <= frozenAt);
  const omittedEntryCount = foldsAttempts ? 0 : Math.max(0, attempts.length - MAX_LISTED_ATTEMPTS);
  const attemptEntries = foldsAttempts
    ? foldAttempts(attempts)
    : attempts.toSpliced(MAX_LISTED_ATTEMPTS / 2, omittedEntryCount);
  return {
    ...emergency,
    recipients: emergency.recipients.map((recipient) => ({
      ...recipient,
      reachedAt: findReachedAt(entries, recipient),
    })),
    timeline: sortBy([...entries, ...attemptEntries], ['receivedAt']),
    trail: thinTrail(trail),
    omittedEntryCount,
    timeZone: null,
    repeatAt: null,
    deadlineAt: null,
  };
}

/** Leaves out what came after the view froze, except the notes that the viewer has seemed to add. */
function freezeDetails(details: EmergencyDetails, copy: Emergency, frozenAt: string): EmergencyDetails {
  const earlierEntries = details.timeline.filter(({ receivedAt }) => receivedAt <= frozenAt);
  const closure =
    copy.closedAt && copy.closedBy && !copy.timeline.some(({ event }) => event === 'closed')
      ? [{ event: 'closed' as const, at: copy.closedAt, receivedAt: copy.closedAt, people: [copy.closedBy] }]
      : [];
  return {
    ...details,
    timeline: [...unionWith(earlierEntries, copy.timeline, isEqual), ...closure],
    trail: details.trail.filter(({ at }) => at < (copy.position?.at ?? '')),
  };
}

/** An emergency that the viewer was alerted to. `shown` is their frozen copy of it while they are under duress. */
export async function requireHeldEmergency(
  engine: Engine,
  viewer: Viewer,
  id: string,
): Promise<{ stored: Emergency; shown: Emergency }> {
  const [stored] = await engine.loadRecords(viewer.orgId, 'emergency', [id]);
  const shown =
    stored && canSeeRecord(viewer, 'emergency', stored) && applyFrozenView(viewer, 'emergency', stored);
  if (!shown) throw createNotFoundProblem('emergency');
  return { stored, shown };
}

export async function readHeldEmergency(
  engine: Engine,
  viewer: Viewer,
  id: string,
  foldsAttempts: boolean,
): Promise<EmergencyDetails> {
  const { stored, shown } = await requireHeldEmergency(engine, viewer, id);
  const frozenAt = shown === stored ? undefined : viewer.frozenView?.frozenAt;
  const details = await engine.database.runInOrgScope(viewer.orgId, (connection) =>
    readEmergencyDetails(connection, shown.closedAt ? { ...shown, ...NO_POSITION } : shown, {
      foldsAttempts,
      frozenAt,
    }),
  );
  return {
    ...(frozenAt ? freezeDetails(details, shown, frozenAt) : details),
    timeZone: details.position && findTimeZone(details.position, engine.clock.getTime()),
  };
}
