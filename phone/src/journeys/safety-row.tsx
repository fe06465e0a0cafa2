import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { findCurrentJourney } from '@safety/core/journeys/progress';
import type { Journey } from '@safety/core/journeys/records';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { RefusedWrites } from '../outbox/refused-writes';
import { useOpenRoute } from '../shell/navigation';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Stack } from '../ui/stack';
import { useJourneyStatus } from './hooks';
import { JourneyActions } from './journey-actions';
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
      {journey && <DueActions journey={journey} />}
    </>
  );
}

/** The app lock covers the journey's screen, and must not stand between a traveller and a check-in that is due. */
function DueActions({ journey }: { journey: Journey }): ReactNode {
  const isDue = useJourneyStatus(journey).description.tone === 'alarm';
  return (
    isDue && (
      <Stack gap="sm">
        <JourneyActions journey={journey} />
      </Stack>
    )
  );
}
