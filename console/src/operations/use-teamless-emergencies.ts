import { EMERGENCY_POLL_INTERVAL_MS } from '@safety/client/emergencies/hooks';
import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { emergencyEndpoints, type TeamlessEmergency } from '@safety/core/emergencies/endpoints';

export interface TeamlessEmergencies {
  items: TeamlessEmergency[];
  isLoading: boolean;
  error: Error | null;
}

/** For someone who oversees all teams. No synced record reaches them for these, so they are polled. */
export function useTeamlessEmergencies(): TeamlessEmergencies {
  const enabled = useUser().oversees === 'all';
  const heldIds = new Set(useRecords('emergency').map(({ id }) => id));
  const { data, isLoading, error } = useEndpoint(
    emergencyEndpoints.listTeamlessEmergencies,
    {},
    { enabled, refetchInterval: EMERGENCY_POLL_INTERVAL_MS },
  );
  if (!enabled) return { items: [], isLoading: false, error: null };
  return { items: (data?.items ?? []).filter(({ id }) => !heldIds.has(id)), isLoading, error };
}
