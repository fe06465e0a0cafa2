import type { Emergency } from '@safety/core/emergencies/records';
import type { Point, Position } from '@safety/core/geography/position';
import type { Incident } from '@safety/core/incidents/records';
import { canApproveJourney, watchesJourney } from '@safety/core/journeys/access';
import { listMovements } from '@safety/core/journeys/board';
import {
  journeyEndpoints,
  type JourneyPosition,
  type TrackerPosition,
} from '@safety/core/journeys/endpoints';
import type { Journey } from '@safety/core/journeys/records';
import { listRouteIncidents } from '@safety/core/journeys/route';
import { SECOND_MS } from '@safety/core/time';
import { use, useMemo } from 'react';
import { useOpenEmergencies } from '../emergencies/hooks';
import { IsVisibleContext } from '../react/contexts';
import { useRecords, useThrottledRecords } from '../react/record-hooks';
import { useEndpoint } from '../react/use-endpoint';
import { useManagerScope } from '../team/hooks';

/** Positions are outside sync, and a phone on the move reports once a minute. */
const POSITION_POLL_INTERVAL_MS = 30 * SECOND_MS;
const NO_ITEMS: never[] = [];

export function useJourneyRights(journey: Journey): {
  isTraveller: boolean;
  isWatcher: boolean;
  canApprove: boolean;
} {
  const reader = useManagerScope();
  return {
    isTraveller: journey.userIds.includes(reader.userId),
    isWatcher: watchesJourney(reader, journey),
    canApprove: canApproveJourney(reader, journey),
  };
}

/** The journeys that the user watches, in the order of the board, and their newest positions. */
export function useMovements(now: number): { journeys: Journey[]; positions: JourneyPosition[] } {
  const reader = useManagerScope();
  const records = useThrottledRecords('journey');
  const journeys = useMemo(
    () => listMovements(records, now).filter((journey) => watchesJourney(reader, journey)),
    [records, reader, now],
  );
  const enabled = use(IsVisibleContext) && journeys.some(({ departedAt }) => departedAt);
  const { data } = useEndpoint(
    journeyEndpoints.listPositions,
    {},
    { enabled, refetchInterval: POSITION_POLL_INTERVAL_MS },
  );
  return { journeys, positions: data?.items ?? NO_ITEMS };
}

/** Oldest first. Empty unless the user watches the journey. */
export function useJourneyTrail(journey: Journey): Position[] {
  const isReadable = useJourneyRights(journey).isWatcher && journey.departedAt !== null;
  const { data } = useEndpoint(
    journeyEndpoints.getTrail,
    { params: { id: journey.id } },
    {
      enabled: use(IsVisibleContext) && isReadable,
      refetchInterval: !journey.endedAt && POSITION_POLL_INTERVAL_MS,
    },
  );
  return (isReadable ? data?.items : undefined) ?? NO_ITEMS;
}

/** By user id, for staff who do not hold the travellers' own records. */
export function useTravellerPhones(journey: Journey): Map<string, string> {
  const { isTraveller, isWatcher } = useJourneyRights(journey);
  const hasDuress = useRecords('duressWarning').some(({ id }) => journey.userIds.includes(id));
  const isReadable = isWatcher && !isTraveller && !hasDuress;
  const { data } = useEndpoint(
    journeyEndpoints.listPhones,
    { params: { id: journey.id } },
    { enabled: use(IsVisibleContext) && isReadable, refetchInterval: POSITION_POLL_INTERVAL_MS },
  );
  return new Map(isReadable ? data?.items.map(({ userId, phone }) => [userId, phone]) : []);
}

/** From the incidents on the device, so that it works offline. `points` must keep its identity between renders. */
export function useRouteIncidents(points: Point[], now: number): Incident[] {
  const incidents = useThrottledRecords('incident');
  return useMemo(() => listRouteIncidents(points, incidents, now), [points, incidents, now]);
}

export interface EmergencyJourney {
  journey: Journey;
  /** False for a user who was alerted only about one traveller, and so cannot open the journey. */
  isSynced: boolean;
  trackerPositions: TrackerPosition[];
}

/** The journey that is the emergency's subject, or those that its subject is on. */
export function useEmergencyJourneys({
  id,
  subjectId,
  subjectType,
  closedAt,
  drill,
}: Emergency): EmergencyJourney[] {
  const syncedJourneys = useRecords('journey');
  const isVisible = use(IsVisibleContext);
  const enabled = subjectType === 'user' && !closedAt && !drill;
  const { data } = useEndpoint(
    journeyEndpoints.listEmergencyJourneys,
    { params: { id } },
    {
      enabled,
      refetchInterval: ({ state }) =>
        isVisible &&
        state.data?.items.some(({ trackerIds }) => trackerIds.length > 0) === true &&
        POSITION_POLL_INTERVAL_MS,
    },
  );
  const fetched = enabled ? data : undefined;
  const journeys = fetched?.items ?? syncedJourneys.filter((journey) => journey.id === subjectId);
  return journeys.map((journey) => {
    const synced = syncedJourneys.find((candidate) => candidate.id === journey.id);
    return {
      journey: synced ?? journey,
      isSynced: synced !== undefined,
      trackerPositions: fetched?.trackerPositions.filter(({ journeyId }) => journeyId === journey.id) ?? [],
    };
  });
}

/** The open emergencies of the journey and of its travellers that the user was alerted to, except `shownId`. */
export function useLinkedEmergencies({ id: journeyId, userIds }: Journey, shownId?: string): Emergency[] {
  return useOpenEmergencies().filter(
    ({ id, subjectId, drill }) =>
      id !== shownId && !drill && (subjectId === journeyId || userIds.includes(subjectId)),
  );
}
