import { CORRIDOR_RADIUS_KM } from '@safety/core/geography/corridor';
import type { Incident } from '@safety/core/incidents/records';
import { journeyMessages } from '@safety/core/journeys/messages';
import { RECENT_INCIDENT_DAYS } from '@safety/core/journeys/route';
import type { ReactNode } from 'react';
import { IncidentRow } from '../incidents/incident-row';
import { useTranslate } from '../ui/locale';
import { RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

const MAX_ROW_COUNT = 10;

export function RouteIncidents({
  incidents,
  hasPositions,
}: {
  incidents: Incident[];
  hasPositions: boolean;
}): ReactNode {
  const t = useTranslate();
  return (
    <Section
      title={t(journeyMessages.incidents)}
      trailing={incidents.length > 0 && <Text variant="smallStrong">{incidents.length}</Text>}
      footnote={t(journeyMessages.corridor, { days: RECENT_INCIDENT_DAYS, radiusKm: CORRIDOR_RADIUS_KM })}
    >
      {incidents.length > 0 ? (
        <RowGroup>
          {incidents.slice(0, MAX_ROW_COUNT).map((incident) => (
            <IncidentRow key={incident.id} incident={incident} />
          ))}
        </RowGroup>
      ) : (
        <Text color="secondary">
          {t(hasPositions ? journeyMessages.noIncidents : journeyMessages.noPositions)}
        </Text>
      )}
    </Section>
  );
}
