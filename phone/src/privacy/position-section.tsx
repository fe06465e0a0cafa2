import { usePresence } from '@safety/client/presence/hooks';
import { useOrg, useUser } from '@safety/client/react/record-hooks';
import { useIsOffline } from '@safety/client/react/session-hooks';
import { formatCoordinates } from '@safety/core/formatting';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { NearestTown } from '../maps/nearest-town';
import { trackingReasonMessages } from '../presence/messages';
import { useTrackingProblem } from '../presence/use-tracking-problem';
import { Annunciator } from '../ui/annunciator';
import { isolateLeftToRight } from '../ui/bidi';
import { useFormatter, useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { useTrackingReason } from './hooks';
import { messages, trackingProblemMessages } from './messages';
import { OffDutyRow } from './off-duty-row';

export function PositionSection(): ReactNode {
  const t = useTranslate();
  const { positionRetentionDays } = useOrg();
  return (
    <Section
      title={t(messages.yourPosition)}
      footnote={t(messages.positionFootnote, { days: positionRetentionDays })}
    >
      <RowGroup>
        <StoredPositionRow />
        <BackgroundTrackingRow />
        <OffDutyRow />
      </RowGroup>
    </Section>
  );
}

function StoredPositionRow(): ReactNode {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { id: userId } = useUser();
  const isOffline = useIsOffline();
  const { byUserId, lastFetchTime } = usePresence();
  const location = byUserId[userId]?.lastLocation;
  const title = t(messages.storedPosition);
  if (lastFetchTime === null)
    return <Row title={title} subtitle={t(isOffline ? messages.needsConnection : commonMessages.loading)} />;
  if (!location) return <Row title={title} subtitle={t(messages.noStoredPosition)} />;
  return (
    <Row title={title} subtitle={formatDateTime(location.at)}>
      <Text variant="strong">{isolateLeftToRight(formatCoordinates(location))}</Text>
      <NearestTown point={location} />
    </Row>
  );
}

function BackgroundTrackingRow(): ReactNode {
  const t = useTranslate();
  const reason = useTrackingReason();
  const problem = useTrackingProblem();
  const title = t(messages.backgroundTracking);
  if (reason && (problem === null || problem === 'locationApproximate')) {
    return (
      <Row
        title={title}
        subtitle={t(trackingReasonMessages[reason])}
        trailing={<Annunciator tone="accent" icon={Radar} label={t(messages.on)} />}
      />
    );
  }
  return (
    <Row
      title={title}
      subtitle={t(reason && problem ? trackingProblemMessages[problem] : messages.trackingNotNeeded)}
      trailing={<Annunciator tone={reason ? 'caution' : 'neutral'} label={t(messages.off)} />}
    />
  );
}
