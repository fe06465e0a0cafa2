import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import type { ScreenProps } from '../shell/routes';
import { IncidentRow } from '../incidents/incident-row';
import { useFilteredIncidents } from '../incidents/use-filtered-incidents';
import { Screen } from '../ui/screen';

/** Lists the incidents that share one spot on the map. */
export function SpotIncidentsScreen({ route }: ScreenProps<'SpotIncidents'>): ReactNode {
  const { incidentIds } = route.params;
  const mappedIncidents = useFilteredIncidents();
  const incidents = useMemo(() => {
    const ids = new Set(incidentIds);
    return mappedIncidents.filter(({ id }) => ids.has(id));
  }, [mappedIncidents, incidentIds]);
  return (
    <Screen layout="fill">
      <FlashList
        data={incidents}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <IncidentRow incident={item} />}
      />
    </Screen>
  );
}
