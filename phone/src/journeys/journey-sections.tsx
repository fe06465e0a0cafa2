import { useLinkedEmergencies, useTravellerPhones } from '@safety/client/journeys/hooks';
import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { formatEmergencyTitle } from '@safety/core/emergencies/alert-kinds';
import type { Person } from '@safety/core/emergencies/causes';
import type { TrackerPosition } from '@safety/core/journeys/endpoints';
import type { Journey } from '@safety/core/journeys/records';
import { describeLogEntry, formatTrackerPosition, listWaypointLines } from '@safety/core/journeys/wording';
import Car from 'lucide-react-native/icons/car';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactNode } from 'react';
import { CallNumberButton } from '../people/call-number-button';
import { CallButton } from '../people/person-actions';
import { useOpenRoute } from '../shell/navigation';
import { Banner } from '../ui/banner';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { useTravellers, useWordingContext } from './hooks';
import { messages } from './messages';

export function WaypointsSection({ journey }: { journey: Journey }): ReactNode {
  const context = useWordingContext();
  return (
    <Section title={context.t(messages.waypoints)}>
      <RowGroup>
        {listWaypointLines(journey, context).map(({ name, text, isReached }, index) => (
          <Row key={index} icon={isReached ? CircleCheck : Circle} title={name} subtitle={text} />
        ))}
      </RowGroup>
    </Section>
  );
}

interface TravellersProps {
  journey: Journey;
  trackerPositions?: TrackerPosition[];
}

export function TravellersSection({ journey, trackerPositions = [] }: TravellersProps): ReactNode {
  const context = useWordingContext();
  const { t } = context;
  const { vehicle, visitorNames, trackerIds, userIds } = journey;
  const isTraveller = userIds.includes(useUser().id);
  const phones = useTravellerPhones(journey);
  function renderCallButton({ userId, name }: Person): ReactNode {
    const phone = phones.get(userId);
    return phone ? <CallNumberButton name={name} phone={phone} /> : <CallButton userId={userId} />;
  }
  const trackers = useRecords('tracker').filter(({ id }) => trackerIds.includes(id));
  return (
    <Section title={t(messages.travellers)}>
      <RowGroup>
        {useTravellers(journey).map((person) => (
          <Row key={person.userId} title={person.name} trailing={!isTraveller && renderCallButton(person)} />
        ))}
        {visitorNames.map((name, index) => (
          <Row key={index} title={name} value={t(messages.visitor)} />
        ))}
        {vehicle && <Row icon={Car} title={vehicle} />}
        {trackers.map(({ id, name }) => (
          <Row
            key={id}
            icon={SatelliteDish}
            title={name}
            subtitle={formatTrackerPosition(id, trackerPositions, context)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function LogSection({ journey }: { journey: Journey }): ReactNode {
  const context = useWordingContext();
  if (journey.log.length === 0) return null;
  const lines = journey.log.map((entry) => describeLogEntry(journey, entry, context)).reverse();
  return (
    <Section title={context.t(messages.log)}>
      <RowGroup>
        {lines.map(({ title, text }, index) => (
          <Row key={lines.length - index} title={title} subtitle={text} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** `shownId` is the emergency on whose screen these appear. */
export function LinkedEmergencies({ journey, shownId }: { journey: Journey; shownId?: string }): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  return useLinkedEmergencies(journey, shownId).map((emergency) => (
    <Banner
      key={emergency.id}
      tone="danger"
      title={formatEmergencyTitle(emergency, t)}
      onPress={() => openRoute({ screen: 'Emergency', params: { emergencyId: emergency.id } })}
    />
  ));
}
