import { hasUnsentReport } from '@safety/client/journeys/journey-status';
import { useLocalValue, useOutboxEntries } from '@safety/client/react/session-hooks';
import { getNextWaypoint } from '@safety/core/journeys/progress';
import { isUnderWay, type Journey } from '@safety/core/journeys/records';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useClosureNotice } from '../emergencies/use-closure-notice';
import { Notice } from '../shell/notices';
import { useTranslate } from '../ui/locale';
import { getWaypointKey, NEAR_WAYPOINT_KEY } from './arrival-prompt';
import { useJourneyStatus, useOwnJourneys } from './hooks';
import { messages } from './messages';

export function JourneyNotices(): ReactNode {
  const entries = useOutboxEntries();
  return useOwnJourneys()
    .filter((journey) => isUnderWay(journey) || hasUnsentReport(journey, entries))
    .map((journey) => <JourneyNotice key={journey.id} journey={journey} />);
}

function JourneyNotice({ journey }: { journey: Journey }): ReactNode {
  const t = useTranslate();
  const { status, description } = useJourneyStatus(journey);
  const { isUnseen, markSeen } = useClosureNotice(journey.alarm);
  const [nearKey] = useLocalValue(NEAR_WAYPOINT_KEY);
  const route = { screen: 'Journey', params: { id: journey.id } } as const;

  const isRoutine = status === 'watched' || (status === 'resumed' && !isUnseen);
  if (!isRoutine) return <Notice icon={Route} {...description} route={route} onPress={markSeen} />;
  return (
    nearKey === getWaypointKey(journey) && (
      <Notice
        icon={MapPinCheck}
        tone="accent"
        title={t(messages.nearWaypoint, { name: getNextWaypoint(journey).name })}
        message={t(messages.nearWaypointHint)}
        route={route}
      />
    )
  );
}
