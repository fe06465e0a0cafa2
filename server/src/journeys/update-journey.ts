import { canApproveJourney } from '@safety/core/journeys/access';
import type { Journey } from '@safety/core/journeys/records';
import { journeyRefusals } from '@safety/core/journeys/refusals';
import { applyJourneyUpdate, type JourneyUpdate } from '@safety/core/journeys/transitions';
import { createFieldProblem, Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { union } from 'es-toolkit';
import { saveFrozenCopy } from '../emergencies/coerced-actions';
import { recordPinEntry, type PinEntry } from '../emergencies/pins/verification';
import { toPerson } from '../emergencies/timeline';
import { createNotFoundProblem, type Transaction } from '../engine/writes/transaction';
import { endJourneyCauses } from './alarms';
import { checkJourneyPin } from './pins';
import { assertCanReport } from './plan-journey';
import { saveJourney, scheduleJourney } from './save-journey';

interface UpdateCall {
  viewer: Viewer;
  params: { id: string };
  body: JourneyUpdate;
  prepared: PinEntry;
  issuedAt: string;
  /** It came in an unsigned text, whose sender can be forged. */
  isTexted?: boolean;
}

function assertApplicable(
  viewer: Viewer,
  journey: Journey,
  { action, revision, waypointIndex = 0 }: JourneyUpdate,
): void {
  if (waypointIndex >= journey.waypoints.length)
    throw createFieldProblem('waypointIndex', journeyRefusals.unknownWaypoint);
  if (action !== 'approve') return;
  if (!canApproveJourney(viewer, journey)) throw new Problem('forbidden', journeyRefusals.notApprover);
  if (revision !== undefined && revision !== journey.revision)
    throw new Problem('conflict', journeyRefusals.planChanged);
}

/** What staff under duress report changes only their own copy. Undefined for anyone else. */
async function findFrozenCopy(
  tx: Transaction,
  { userId }: Viewer,
  journey: Journey,
): Promise<Journey | undefined> {
  const frozenView = journey.userIds.includes(userId) ? undefined : await tx.get('frozenView', userId);
  return frozenView?.frozenAt
    ? ((frozenView.records[journey.id] as Journey | undefined) ?? journey)
    : undefined;
}

export async function updateJourney(
  tx: Transaction,
  { viewer, params, body: update, prepared: entry, issuedAt: at, isTexted = false }: UpdateCall,
): Promise<void> {
  const stored = await tx.get('journey', params.id);
  // The duress PIN raises its alarm even if the write is about to be refused.
  if (!stored) {
    await recordPinEntry(tx, viewer, entry, { at });
    throw createNotFoundProblem('journey');
  }
  await checkJourneyPin(tx, { viewer, journey: stored, update, entry, at });

  const frozenCopy = await findFrozenCopy(tx, viewer, stored);
  const journey = frozenCopy ?? (await tx.requireVisible(viewer, 'journey', params.id));
  assertCanReport(viewer, journey);
  assertApplicable(viewer, journey, update);
  const by = toPerson(viewer);
  const updated = applyJourneyUpdate(journey, update, { by, at, receivedAt: tx.timestamp });
  if (!updated) throw new Problem('conflict', journeyRefusals.ended);

  // A queued report that changes nothing may date from before the alarm.
  const isNews = updated !== journey || at >= tx.timestamp;
  // Staff who call a journey off have not said that its travellers are safe.
  const saysSafe =
    update.action === 'cancel' ? journey.userIds.includes(viewer.userId) : update.action !== 'approve';
  const endsAlarm =
    journey.alarm?.isOpen === true && updated.state !== 'overdue' && saysSafe && isNews && !isTexted;
  const saved = {
    ...updated,
    alarm: endsAlarm || (updated !== journey && !updated.alarm?.isOpen) ? null : updated.alarm,
    textingUserIds: isTexted ? union(updated.textingUserIds, [viewer.userId]) : updated.textingUserIds,
  };
  if (frozenCopy) await saveFrozenCopy(tx, viewer.userId, 'journey', scheduleJourney(saved, tx.now));
  else await saveJourney(tx, saved);
  if (endsAlarm) await endJourneyCauses(tx, journey, { by, at, outcome: 'safe' });
}
