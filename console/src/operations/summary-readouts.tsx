import { useOtherAlerts } from '@safety/client/alerts/hooks';
import { isUnreadAlert } from '@safety/client/alerts/selectors';
import { useOpenEmergencies } from '@safety/client/emergencies/hooks';
import { useIsCurrent } from '@safety/client/react/session-hooks';
import { needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import type { Tone } from '@safety/core/palette';
import type { MemberStatus } from '@safety/core/team/member-status';
import type { SyncStage } from '@safety/core/topics';
import type { ReactNode } from 'react';
import { Columns } from '../ui/columns';
import { Readout } from '../ui/readout';
import { countUnanswered, useTeamEmergencies } from './use-team-emergencies';
import { useVerifiedIncidents } from './use-verified-incidents';

interface CountReadoutProps {
  caption: string;
  count: number;
  tone?: Tone;
  syncStage?: SyncStage;
}

/** A zero shows as a dash unless the data is current, because it would read as "all is well". */
function CountReadout({ caption, count, tone, syncStage = 'people' }: CountReadoutProps): ReactNode {
  const isKnown = useIsCurrent(syncStage) || count > 0;
  return (
    <Readout caption={caption} value={isKnown ? String(count) : '–'} tone={count > 0 ? tone : undefined} />
  );
}

function TeamReadouts({ statuses }: { statuses: MemberStatus[] }): ReactNode {
  const concernCount = statuses.filter(({ concerns }) => concerns.length > 0).length;
  const timerCount = statuses.filter(({ activeTimer }) => activeTimer?.state === 'running').length;
  return (
    <>
      <CountReadout caption="Need attention" count={concernCount} tone="caution" />
      <CountReadout caption="Timers running" count={timerCount} />
    </>
  );
}

function ResponderReadouts({ now }: { now: number }): ReactNode {
  const unreadAlerts = useOtherAlerts().filter(isUnreadAlert);
  const verifiedCount = useVerifiedIncidents('24h', now).length;
  return (
    <>
      <CountReadout caption="Unread alerts" count={unreadAlerts.length} tone="accent" />
      <CountReadout caption="Incidents in 24 h" count={verifiedCount} syncStage="incidents" />
    </>
  );
}

interface SummaryReadoutsProps {
  /** Null if the user manages no team. */
  statuses: MemberStatus[] | null;
  now: number;
}

export function SummaryReadouts({ statuses, now }: SummaryReadoutsProps): ReactNode {
  const emergencies = useOpenEmergencies();
  const teamEmergencies = useTeamEmergencies();
  const unacknowledgedCount =
    emergencies.filter(needsAcknowledgement).length + countUnanswered(teamEmergencies);
  return (
    <Columns minWidth={130}>
      <CountReadout caption="Unanswered" count={unacknowledgedCount} tone="danger" />
      <CountReadout
        caption="Emergencies open"
        count={emergencies.length + teamEmergencies.length}
        tone="danger"
      />
      {statuses ? <TeamReadouts statuses={statuses} /> : <ResponderReadouts now={now} />}
    </Columns>
  );
}
