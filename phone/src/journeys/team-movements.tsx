import { useMovements } from '@safety/client/journeys/hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { MovementRow } from './journey-row';
import { messages } from './messages';

const MAX_ROW_COUNT = 3;

/** The start of the board, for the Team tab. Renders nothing while nobody in the team travels. */
export function TeamMovements({ teamId }: { teamId: string }): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const { journeys, positions } = useMovements(useServerTime());
  const teamJourneys = journeys.filter(({ teamIds }) => teamIds.includes(teamId));
  if (teamJourneys.length === 0) return null;
  return (
    <Section title={t(messages.movements)}>
      <RowGroup>
        {teamJourneys.slice(0, MAX_ROW_COUNT).map((journey) => (
          <MovementRow key={journey.id} journey={journey} positions={positions} />
        ))}
        <Row
          title={t(messages.showAll)}
          value={String(journeys.length)}
          onPress={() => openRoute({ screen: 'Journeys' })}
        />
      </RowGroup>
    </Section>
  );
}
