import { isHiddenKind, listOpenCauses } from '@safety/core/emergencies/causes';
import { listCurrentRecipients, type Emergency } from '@safety/core/emergencies/records';
import { getCauseProgress } from '@safety/core/emergencies/sources';
import { joinParts } from '@safety/core/formatting';
import { getJourneySchedule } from '@safety/core/journeys/progress';
import type { Journey } from '@safety/core/journeys/records';
import { applyJourneyUpdate, resumeJourney } from '@safety/core/journeys/transitions';
import { isServerOnlyChange } from '@safety/core/records';
import { toTimestamp } from '@safety/core/time';
import { compact, differenceBy, maxBy, union } from 'es-toolkit';
import type { Ending } from '../emergencies/end-causes';
import { endCause } from '../emergencies/handling';
import { openCauses, type NewCause } from '../emergencies/open-causes';
import { findOpenEmergencies } from '../emergencies/open-emergencies';
import { readLastKnownStates } from '../emergencies/positions';
import { addTimelineEntry } from '../emergencies/timeline';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { saveJourney } from './save-journey';
import { copyTrail } from './trail';

const MAX_ROUTE_LENGTH = 200;

export function toSubject({ id, title, userIds }: Journey): Pick<NewCause, 'subjectId' | 'subject'> {
  return { subjectId: id, subject: { type: 'journey', name: title, travellerIds: userIds } };
}

/** One emergency for each journey, however many travellers it has. */
export async function raiseOverdueJourneys(tx: Transaction, journeys: Journey[]): Promise<void> {
  if (journeys.length === 0) return;
  for (const journey of journeys) await saveJourney(tx, { ...journey, state: 'overdue' });
  // `openCauses` takes the trail's newest point. These are for a journey whose trail has none.
  const states = await readLastKnownStates(
    tx,
    journeys.flatMap(({ userIds }) => userIds),
  );
  await openCauses(
    tx,
    journeys.map((journey) => ({
      kind: 'journey',
      refId: journey.id,
      task: joinParts([
        journey.vehicle,
        journey.waypoints
          .map(({ name }) => name)
          .join(' – ')
          .slice(0, MAX_ROUTE_LENGTH),
      ]),
      openedAt: toTimestamp(getJourneySchedule(journey).missedTime),
      phoneState: maxBy(compact(journey.userIds.map((id) => states.get(id))), ({ position }) =>
        position ? Date.parse(position.at) : 0,
      ),
      ...toSubject(journey),
    })),
  );
}

/** There are several causes if the travellers missed a waypoint again after an unsigned text. */
export async function endJourneyCauses(
  tx: Transaction,
  { id, userIds }: Journey,
  ending: Ending,
): Promise<void> {
  const emergencies = await findOpenEmergencies(tx, [id, ...userIds]);
  const emergency = emergencies.find(({ subjectId }) => subjectId === id);
  if (!emergency) return;
  // The travellers see their alarm end, but staff get no all-clear from a report that may be forced.
  if (userIds.includes(ending.by.userId) && emergencies.some(({ kind }) => isHiddenKind(kind))) {
    tx.update(
      'emergency',
      addTimelineEntry(tx, emergency, { event: 'coerced', people: [ending.by], at: ending.at }),
    );
    return;
  }
  for (const cause of listOpenCauses(emergency).filter(({ kind }) => kind === 'journey'))
    await endCause(tx, await tx.require('emergency', emergency.id), cause.id, ending);
}

function copyProgress(journey: Journey, previous: Emergency | undefined, emergency: Emergency): Journey {
  const { id, kind, causes, closedAt } = emergency;
  const newCause = differenceBy(causes, previous?.causes ?? [], (cause) => cause.id).findLast(
    (cause) => cause.kind === 'journey',
  );
  const cause = newCause ?? causes.find((other) => other.id === journey.alarm?.causeId);
  const recipientIds = listCurrentRecipients(emergency).map(({ userId }) => userId);
  // Whoever is alerted only because duress keeps the emergency open stays off the travellers' lists.
  const isKnownToTravellers = cause !== undefined || kind !== 'journey';
  return {
    ...journey,
    emergency: { id, kind, isOpen: !closedAt, recipientIds },
    alarm: cause ? getCauseProgress(emergency, cause) : journey.alarm,
    disclosedToIds: isKnownToTravellers
      ? union(journey.disclosedToIds, recipientIds)
      : journey.disclosedToIds,
  };
}

/** When staff close an alarm, the journey stays watched unless they chose to end it. */
function applyClosure(journey: Journey, { causes, endsTimer }: Emergency, now: string): Journey {
  const by = causes.find(({ id }) => id === journey.alarm?.causeId)?.endedBy;
  if (!by) return journey;
  const act = { by, at: now, receivedAt: now };
  if (endsTimer) return applyJourneyUpdate(journey, { action: 'cancel' }, act) ?? journey;
  return journey.state === 'overdue' ? resumeJourney(journey, act) : journey;
}

export const followJourneyEmergencies = observeRecords('emergency', async (tx, changes) => {
  for (const { previous, current: emergency } of changes) {
    if (emergency?.subjectType !== 'journey' || previous?.closedAt) continue;
    if (previous && isServerOnlyChange('emergency', previous, emergency)) continue;
    if (!previous) await copyTrail(tx, emergency);
    const journey = copyProgress(await tx.require('journey', emergency.subjectId), previous, emergency);
    await saveJourney(tx, applyClosure(journey, emergency, tx.timestamp));
  }
});

/** Whoever leaves with a person under duress is with their captor too. */
export const followCoercedDepartures = observeRecords('journey', async (tx, changes) => {
  for (const { previous, current: journey } of changes) {
    if (!journey?.departedAt || previous?.departedAt) continue;
    const emergencies = await findOpenEmergencies(tx, journey.userIds);
    for (const emergency of emergencies.filter(({ kind }) => isHiddenKind(kind)))
      tx.update('emergency', {
        ...emergency,
        travellerIds: union(emergency.travellerIds, journey.userIds),
        deadlineAt: tx.timestamp,
      });
  }
});
