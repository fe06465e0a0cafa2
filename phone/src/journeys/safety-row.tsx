import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { findCurrentJourney } from '@safety/core/journeys/progress';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { RefusedWrites } from '../outbox/refused-writes';
import { useOpenRoute } from '../shell/navigation';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { OwnJourneyRow } from './journey-row';
import { messages } from './messages';
import { describeJourneyWrite } from './wording';

export function SafetyRow(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const journey = findCurrentJourney(useRecords('journey'), useUser().id);
  return (
    <>
      <RefusedWrites recordType="journey" describeWrite={describeJourneyWrite} />
      <RowGroup>
        {journey ? (
          <OwnJourneyRow journey={journey} />
        ) : (
          <Row
            icon={Route}
            iconColor="accent"
            title={t(messages.journeys)}
            subtitle={t(messages.rowHint)}
            onPress={() => openRoute({ screen: 'Journeys' })}
          />
        )}
      </RowGroup>
    </>
  );
}
