import { emergencyEndpoints } from '@safety/core/emergencies/endpoints';
import { listOpenEmergencies } from '@safety/core/emergencies/order';
import type { DuressWarning, Emergency, EmergencyDetails } from '@safety/core/emergencies/records';
import { SECOND_MS } from '@safety/core/time';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useRecord, useRecords } from '../react/record-hooks';
import { useSession, useSessionState } from '../react/session-hooks';
import { useServerTime } from '../react/use-server-time';

/** The open emergencies that the user was alerted to, most pressing first. */
export function useOpenEmergencies(): Emergency[] {
  const emergencies = useRecords('emergency');
  return useMemo(() => listOpenEmergencies(emergencies), [emergencies]);
}

/** While it is defined, no screen may offer to contact the person or show their number. */
export function useDuressWarning(userId: string): DuressWarning | undefined {
  return useRecord('duressWarning', userId);
}

/** Arrivals and delivery attempts do not change the synced record, so they are polled. */
const DETAILS_POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Until the server has answered, the timeline, trail and recipients are the few that the synced record holds. */
export function useEmergencyDetails(emergency: Emergency): { details: EmergencyDetails; isPartial: boolean } {
  const { api } = useSession();
  const { id, revision, state, position, causes } = emergency;
  const pollNumber = Math.floor(useServerTime(DETAILS_POLL_INTERVAL_MS) / DETAILS_POLL_INTERVAL_MS);
  const connection = useSessionState((sessionState) => sessionState.connection);
  const [fetched, setFetched] = useState<EmergencyDetails>();
  const { data } = useQuery({
    queryKey: [
      emergencyEndpoints.getEmergency.path,
      id,
      revision,
      causes,
      position?.at,
      connection,
      state !== 'closed' && pollNumber,
    ],
    queryFn: ({ signal }) => api.callEndpoint(emergencyEndpoints.getEmergency, { params: { id }, signal }),
    gcTime: 0,
  });
  // Kept apart from the query, so that a failed poll does not empty the screen.
  if (data && data !== fetched) setFetched(data);

  return useMemo(() => {
    const details = {
      ...emergency,
      timeline: fetched?.timeline ?? emergency.timeline,
      trail: fetched?.trail ?? emergency.trail,
      recipients: fetched?.recipients ?? [],
      omittedEntryCount: fetched?.omittedEntryCount ?? 0,
    };
    return { details, isPartial: !fetched };
  }, [emergency, fetched]);
}
