import type { JourneyPosition } from '@safety/core/journeys/endpoints';
import { listTravellerNames } from '@safety/core/journeys/progress';
import type { Journey } from '@safety/core/journeys/records';
import { formatMovement, formatNextWaypoint, listStatusLabels } from '@safety/core/journeys/wording';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { Annunciator } from '../ui/annunciator';
import { Row } from '../ui/row';
import { Inline } from '../ui/stack';
import { Text } from '../ui/text';
import { useJourneyStatus, useWordingContext } from './hooks';

export function StatusLabels({ journey }: { journey: Journey }): ReactNode {
  return (
    <Inline gap="xs">
      {listStatusLabels(journey, useWordingContext()).map((status) => (
        <Annunciator key={status.label} {...status} />
      ))}
    </Inline>
  );
}

/** For staff. */
export function MovementRow({
  journey,
  positions,
}: {
  journey: Journey;
  positions: JourneyPosition[];
}): ReactNode {
  const context = useWordingContext();
  const openRoute = useOpenRoute();
  const positionAt = positions.find(({ journeyId }) => journeyId === journey.id)?.position.at;
  return (
    <Row
      title={journey.title}
      subtitle={formatMovement(journey, positionAt, context)}
      onPress={() => openRoute({ screen: 'Journey', params: { id: journey.id } })}
    >
      <Text variant="small" color="secondary" numberOfLines={2}>
        {context.formatter.formatList(listTravellerNames(journey))}
      </Text>
      <StatusLabels journey={journey} />
    </Row>
  );
}

/** For a traveller: it says whether the journey is watched. */
export function OwnJourneyRow({ journey }: { journey: Journey }): ReactNode {
  const openRoute = useOpenRoute();
  const { tone, title } = useJourneyStatus(journey).description;
  return (
    <Row
      icon={Route}
      title={journey.title}
      onPress={() => openRoute({ screen: 'Journey', params: { id: journey.id } })}
    >
      <Text variant="smallStrong" color={tone === 'alarm' ? 'danger' : tone}>
        {title}
      </Text>
      <Text variant="small" color="secondary">
        {formatNextWaypoint(journey, useWordingContext())}
      </Text>
    </Row>
  );
}
