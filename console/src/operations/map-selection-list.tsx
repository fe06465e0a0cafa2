import { useSession } from '@safety/client/react/session-hooks';
import { joinParts } from '@safety/core/formatting';
import type { MapSelection } from '@safety/core/maps/selection';
import type { MemberStatus } from '@safety/core/team/member-status';
import type { ReactNode } from 'react';
import { IncidentRow } from '../incidents/incident-row';
import { MovementRow, type Movements } from '../journeys/movements-panel';
import { describePlace } from '../places/place-summary';
import { ChecklistRow } from '../ui/checklist';
import { ShortList } from '../ui/short-list';
import { EmergencyRow, TeamEmergencyRow } from './emergency-rows';
import { MemberRow } from './team-panel';
import { useTeamEmergencies } from './use-team-emergencies';

interface MapSelectionListProps {
  selection: MapSelection;
  statuses: MemberStatus[];
  movements: Movements;
  now: number;
}

/** What the user pressed on the map. The map's panel renders it again whenever one of these records changes. */
export function MapSelectionList({
  selection: { kind, ids },
  statuses,
  movements: { journeys, positions },
  now,
}: MapSelectionListProps): ReactNode {
  const { view } = useSession();
  const teamEmergencies = useTeamEmergencies();

  function renderRecord(id: string): ReactNode {
    switch (kind) {
      case 'emergency': {
        const teamEmergency = teamEmergencies.find(({ progress }) => progress.emergencyId === id);
        if (teamEmergency) return <TeamEmergencyRow key={id} emergency={teamEmergency} />;
        const emergency = view.get(kind, id);
        return emergency?.closedAt === null && <EmergencyRow key={id} emergency={emergency} now={now} />;
      }
      case 'incident': {
        const incident = view.get(kind, id);
        return incident && <IncidentRow key={id} incident={incident} now={now} />;
      }
      case 'person': {
        const journey = journeys.find((candidate) => candidate.id === id);
        if (journey) return <MovementRow key={id} journey={journey} positions={positions} now={now} />;
        const status = statuses.find(({ user }) => user.id === id);
        return status && <MemberRow key={id} status={status} now={now} />;
      }
      default: {
        const place = view.get(kind, id);
        if (!place) return null;
        const { name, typeName, detail } = describePlace(place);
        return <ChecklistRow key={id} label={name} description={joinParts([typeName, detail])} />;
      }
    }
  }

  return <ShortList items={ids} renderItem={renderRecord} />;
}
