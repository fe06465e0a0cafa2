import { useGroupedEmergencies } from '@safety/client/emergencies/hooks';
import { useSessionState } from '@safety/client/react/session-hooks';
import type { WatchedEmergency } from '@safety/core/emergencies/endpoints';
import type { Emergency } from '@safety/core/emergencies/records';
import type { TimerGroup } from '@safety/core/emergencies/timer-groups';
import type { MemberStatus } from '@safety/core/team/member-status';
import { partition } from 'es-toolkit';
import { ShieldCheck, WifiOff } from 'lucide-react';
import { useEffect, useRef, type ReactNode } from 'react';
import { AlarmControls } from '../emergencies/alarm/alarm-setup';
import { playSirenOnce } from '../emergencies/alarm/siren';
import { Panel } from '../ui/panel';
import { ShortList } from '../ui/short-list';
import { EmptyState, LoadingState } from '../ui/states';
import { EmergencyRow, TeamEmergencyRow, WatchedEmergencyRow } from './emergency-rows';
import { MemberRow } from './team-panel';
import { TimerGroupRow } from './timer-group-row';
import { useTeamEmergencies, useUnansweredCount, type TeamEmergency } from './use-team-emergencies';
import type { WatchedEmergencies } from './use-watched-emergencies';

function NoEmergencies({ watched }: { watched: WatchedEmergencies }): ReactNode {
  const connection = useSessionState((state) => state.connection);
  // The first sync page starts with the open emergencies, so this need not wait for the rest.
  if (connection === 'connecting' || watched.isLoading) return <LoadingState />;
  if (connection === 'offline' || watched.error) {
    return (
      <EmptyState icon={WifiOff} title="Unknown while the connection is lost">
        There may be emergencies that this console has not heard of.
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={ShieldCheck} title="No open emergencies for you">
      This shows those that you are alerted to, and those in teams that you manage or oversee. An alert
      appears on every page, and sounds until it is acknowledged.
    </EmptyState>
  );
}

type Entry = Emergency | TimerGroup | TeamEmergency | MemberStatus | WatchedEmergency;

/** What the user was alerted to comes first, except that missed timers never hide a team member's unanswered call for help. */
function mergeEntries(
  own: (Emergency | TimerGroup)[],
  teamEmergencies: TeamEmergency[],
  { items, flaggedMembers }: WatchedEmergencies,
): Entry[] {
  const [pressing, others] = partition(
    teamEmergencies,
    ({ kind, drill, progress }) => kind !== 'timer' && !drill && !progress.acknowledgedByName,
  );
  const [watchedPressing, watchedOthers] = partition(
    items,
    ({ kind, drill, holderName }) => kind !== 'timer' && !drill && !holderName,
  );
  const firstTimerIndex = own.findIndex((entry) => 'emergencies' in entry || entry.kind === 'timer');
  const index = firstTimerIndex < 0 ? own.length : firstTimerIndex;
  return [
    ...own.slice(0, index),
    ...flaggedMembers,
    ...watchedPressing,
    ...pressing,
    ...own.slice(index),
    ...others,
    ...watchedOthers,
  ];
}

function renderEntry(entry: Entry, now: number): ReactNode {
  if ('concerns' in entry) return <MemberRow key={`member-${entry.user.id}`} status={entry} now={now} />;
  if ('holderName' in entry) return <WatchedEmergencyRow key={entry.id} emergency={entry} />;
  if ('source' in entry) return <TeamEmergencyRow key={`source-${entry.source.id}`} emergency={entry} />;
  if ('emergencies' in entry) return <TimerGroupRow key={entry.id} group={entry} now={now} />;
  return <EmergencyRow key={entry.id} emergency={entry} now={now} />;
}

export function EmergenciesPanel({ watched, now }: { watched: WatchedEmergencies; now: number }): ReactNode {
  const teamEmergencies = useTeamEmergencies();
  const emergencies = mergeEntries(useGroupedEmergencies(), teamEmergencies, watched);
  const unansweredCount = useUnansweredCount(teamEmergencies);
  const previousCount = useRef(0);
  // It sounds once instead of repeating, because other people have been asked to answer these.
  useEffect(() => {
    const hasRisen = unansweredCount > previousCount.current;
    previousCount.current = unansweredCount;
    return hasRisen ? playSirenOnce() : undefined;
  }, [unansweredCount]);
  return (
    <Panel title="Emergencies" actions={<AlarmControls />} isFlush>
      {emergencies.length === 0 ? (
        <NoEmergencies watched={watched} />
      ) : (
        <ShortList items={emergencies} renderItem={(entry) => renderEntry(entry, now)} />
      )}
    </Panel>
  );
}
