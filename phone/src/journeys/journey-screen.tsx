import { getAlarmStatus } from '@safety/client/emergencies/alarm-status';
import { useJourneyRights, useJourneyTrail, useRouteIncidents } from '@safety/client/journeys/hooks';
import { useRecord } from '@safety/client/react/record-hooks';
import { useIsOffline, usePendingWrites } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { awaitsApproval } from '@safety/core/journeys/access';
import { annotateJourney } from '@safety/core/journeys/board';
import { formatJourneyText } from '@safety/core/texts/journey-text';
import { isUnderWay, type Journey } from '@safety/core/journeys/records';
import { listPointsAhead } from '@safety/core/journeys/route';
import { formatMovement, formatNextWaypoint } from '@safety/core/journeys/wording';
import Route from 'lucide-react-native/icons/route';
import { useMemo, type ReactNode } from 'react';
import { UnlockButton } from '../app-lock/lock-gate';
import { WhileUnlocked } from '../app-lock/while-unlocked';
import { CoverWarning, TimerCover } from '../emergencies/cover';
import { FallbackContacts } from '../emergencies/fallback-contacts';
import { OwnAlarmStatus } from '../emergencies/own-alarm-status';
import { RefusedWrites } from '../outbox/refused-writes';
import type { ScreenProps } from '../shell/routes';
import { SyncedEmptyState } from '../shell/synced-empty-state';
import { messages as textMessages } from '../texts/messages';
import { usePrefillContext } from '../texts/use-prefill-context';
import { PermissionWarnings } from '../timers/permission-warnings';
import { Banner } from '../ui/banner';
import { useFormatter, useTranslate } from '../ui/locale';
import { Screen } from '../ui/screen';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { useJourneyStatus, useWordingContext } from './hooks';
import { JourneyActions } from './journey-actions';
import { StatusLabels } from './journey-row';
import { LinkedEmergencies, LogSection, TravellersSection, WaypointsSection } from './journey-sections';
import { messages } from './messages';
import { RouteIncidents } from './route-incidents';
import { RouteMap } from './route-map';
import { STATUS_TITLES } from './status-messages';
import { describeJourneyWrite } from './wording';

export function JourneyScreen({ route }: ScreenProps<'Journey'>): ReactNode {
  const t = useTranslate();
  const journey = useRecord('journey', route.params.id);
  if (journey) return <JourneyView journey={journey} />;
  return (
    <Screen>
      <RefusedWrites recordType="journey" recordId={route.params.id} describeWrite={describeJourneyWrite} />
      <SyncedEmptyState icon={Route} title={t(messages.gone)} />
    </Screen>
  );
}

function JourneyView({ journey }: { journey: Journey }): ReactNode {
  const context = useWordingContext();
  const { id, title, waypoints, alertAt, alarm, endedAt, receivedAt } = journey;
  const { isTraveller, isWatcher } = useJourneyRights(journey);
  const trail = useJourneyTrail(journey);
  const points = useMemo(() => listPointsAhead({ waypoints }), [waypoints]);
  const incidents = useRouteIncidents(points, useServerTime());
  const annotations = useMemo(() => annotateJourney(journey, trail), [journey, trail]);
  const showsCover = isTraveller && receivedAt !== null && !endedAt && !alarm?.isOpen;

  return (
    <Screen footer={(isTraveller || isWatcher) && <JourneyActions journey={journey} />}>
      <Stack gap="sm">
        <Text role="heading" variant="title" numberOfLines={3}>
          {title}
        </Text>
        <Text color="secondary">
          {isTraveller
            ? formatNextWaypoint(journey, context)
            : formatMovement(journey, trail.at(-1)?.at, context)}
        </Text>
        <RefusedWrites recordType="journey" recordId={id} describeWrite={describeJourneyWrite} />
        {isTraveller ? <TravellerStatus journey={journey} /> : <WatcherStatus journey={journey} />}
        {showsCover && <CoverWarning kind="timer" alertAt={alertAt} journeyId={id} />}
        <WhileUnlocked>
          <LinkedEmergencies journey={journey} />
        </WhileUnlocked>
      </Stack>
      {isTraveller && <Fallback journey={journey} />}
      <WhileUnlocked>
        <WaypointsSection journey={journey} />
        <RouteMap label={context.t(messages.routeMap)} annotations={annotations} incidents={incidents} />
        {!endedAt && <RouteIncidents incidents={incidents} hasPositions={points.length > 0} />}
        <TravellersSection journey={journey} />
      </WhileUnlocked>
      {isTraveller && isUnderWay(journey) && <PermissionWarnings />}
      <WhileUnlocked>
        {showsCover && <TimerCover alertAt={alertAt} journeyId={id} />}
        <LogSection journey={journey} />
      </WhileUnlocked>
      <UnlockButton variant="outline" />
    </Screen>
  );
}

function TravellerStatus({ journey }: { journey: Journey }): ReactNode {
  const t = useTranslate();
  const { status, description } = useJourneyStatus(journey);
  return (
    <>
      <Banner {...description} />
      {status === 'missed' && <OwnAlarmStatus progress={journey.alarm} />}
      {journey.state === 'planned' && awaitsApproval(journey) && (
        <Banner
          tone="caution"
          title={t(messages.approvalPending)}
          message={t(messages.approvalPendingHint)}
        />
      )}
    </>
  );
}

/** While a report is queued, the record shows what the server does not know yet. */
function WatcherStatus({ journey }: { journey: Journey }): ReactNode {
  const t = useTranslate();
  const hasPendingWrites = usePendingWrites(journey.id).length > 0;
  return hasPendingWrites ? (
    <Banner tone="caution" title={t(STATUS_TITLES.reportUnsent)} />
  ) : (
    <StatusLabels journey={journey} />
  );
}

function Fallback({ journey }: { journey: Journey }): ReactNode {
  const context = usePrefillContext();
  const { formatTime } = useFormatter();
  const { status, description } = useJourneyStatus(journey);
  const writes = usePendingWrites(journey.id);
  const isOffline = useIsOffline();
  const isUnanswered = status === 'missed' && getAlarmStatus(journey.alarm) !== 'acknowledged';
  const isCutOff =
    isOffline && journey.departedAt !== null && (writes.length > 0 || description.tone === 'alarm');
  if (!isUnanswered && !isCutOff) return null;
  const smsText = formatJourneyText(journey, writes, { ...context, formatTime });
  const isSigned = smsText !== '' && journey.receivedAt !== null;
  return (
    <FallbackContacts smsText={smsText} hint={isSigned ? context.t(textMessages.prefilledHint) : undefined} />
  );
}
