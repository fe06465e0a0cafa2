import { Anchor } from '@mantine/core';
import { useLinkedEmergencies, useTravellerPhones } from '@safety/client/journeys/hooks';
import { useRecords } from '@safety/client/react/record-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { formatEmergencyTitle } from '@safety/core/emergencies/alert-kinds';
import type { TrackerPosition } from '@safety/core/journeys/endpoints';
import type { Journey } from '@safety/core/journeys/records';
import { formatTrackerPosition, listWaypointLines } from '@safety/core/journeys/wording';
import { Circle, CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { CallButton, CallIconButton } from '../emergencies/call-link';
import { getEmergencyPath } from '../shell/paths';
import { Checklist, ChecklistRow } from '../ui/checklist';
import { formatter, t } from '../ui/format';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';

export function WaypointsPanel({ journey, now }: { journey: Journey; now: number }): ReactNode {
  return (
    <Panel title="Waypoints" isFlush>
      <Checklist>
        {listWaypointLines(journey, { t, formatter, now }).map(({ name, text, isReached }, index) => {
          const Icon = isReached ? CircleCheck : Circle;
          return (
            <ChecklistRow key={index} marker={<Icon size={18} aria-hidden />} label={name}>
              {text}
            </ChecklistRow>
          );
        })}
      </Checklist>
    </Panel>
  );
}

interface TravellersProps {
  journey: Journey;
  trackerPositions?: TrackerPosition[];
}

export function TravellersPanel({ journey, trackerPositions = [] }: TravellersProps): ReactNode {
  const now = useServerTime();
  const { userIds, userNames, visitorNames, vehicle, trackerIds } = journey;
  const phones = useTravellerPhones(journey);
  function renderCallButton(userId: string): ReactNode {
    const phone = phones.get(userId);
    return phone ? <CallButton phoneNumber={phone} /> : <CallIconButton userId={userId} />;
  }
  const trackers = useRecords('tracker').filter(({ id }) => trackerIds.includes(id));
  return (
    <Panel title="Travellers" isFlush>
      <Checklist>
        {userIds.map((userId, index) => (
          <ChecklistRow key={userId} label={userNames[index]}>
            {renderCallButton(userId)}
          </ChecklistRow>
        ))}
        {visitorNames.map((name, index) => (
          <ChecklistRow key={index} label={name}>
            Visitor
          </ChecklistRow>
        ))}
        {vehicle && <ChecklistRow label={vehicle}>Vehicle</ChecklistRow>}
        {trackers.map(({ id, name }) => (
          <ChecklistRow
            key={id}
            label={name}
            description={formatTrackerPosition(id, trackerPositions, { formatter, now })}
          >
            Tracker
          </ChecklistRow>
        ))}
      </Checklist>
    </Panel>
  );
}

/** `shownId` is the emergency on whose page these appear. */
export function LinkedEmergencies({ journey, shownId }: { journey: Journey; shownId?: string }): ReactNode {
  return useLinkedEmergencies(journey, shownId).map((emergency) => (
    <Notice key={emergency.id} tone="danger">
      <Anchor component={Link} to={getEmergencyPath(emergency.id)} inherit c="inherit" underline="always">
        {formatEmergencyTitle(emergency, t)}
      </Anchor>
    </Notice>
  ));
}
