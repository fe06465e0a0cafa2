import { useGroupedEmergencies } from '@safety/client/timer-groups/hooks';
import { useSessionState } from '@safety/client/react/session-hooks';
import type { Emergency } from '@safety/core/emergencies/records';
import type { TimerGroup } from '@safety/core/emergencies/timer-groups';
import { partition } from 'es-toolkit';
import { ShieldCheck, WifiOff } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { playSirenOnce } from '../emergencies/alarm/siren';
import { Panel } from '../ui/panel';
import { ShortList } from '../ui/short-list';
import { EmptyState, LoadingState } from '../ui/states';
import { EmergencyRow, TeamEmergencyRow } from './emergency-rows';
import { TimerGroupRow } from './timer-group-row';
import { countUnanswered, useTeamEmergencies, type TeamEmergency } from './use-team-emergencies';

function NoEmergencies(): ReactNode {
  const connection = useSessionState((state) => state.connection);
  // The first sync page starts with the open emergencies, so this need not wait for the rest.
  if (connection === 'connecting') return <LoadingState />;
  if (connection === 'offline') {
    return (
      <EmptyState icon={WifiOff} title="Unknown while the connection is lost">
        There may be emergencies that this console has not heard of.
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={ShieldCheck} title="No open emergencies">
      When you are alerted to one, it appears here and on every other page, and sounds until it is
      acknowledged.
    </EmptyState>
  );
}

type Entry = Emergency | TimerGroup | TeamEmergency;

/** What the user was alerted to comes first, except that missed timers never hide a team member's unanswered call for help. */
function mergeEntries(own: (Emergency | TimerGroup)[], teamEmergencies: TeamEmergency[]): Entry[] {
  const [pressing, others] = partition(
    teamEmergencies,
    ({ kind, drill, progress }) => kind !== 'timer' && !drill && !progress.acknowledgedByName,
  );
  const firstTimerIndex = own.findIndex((entry) => 'emergencies' in entry || entry.kind === 'timer');
  const index = firstTimerIndex < 0 ? own.length : firstTimerIndex;
  return [...own.slice(0, index), ...pressing, ...own.slice(index), ...others];
}

function renderEntry(entry: Entry, now: number): ReactNode {
  if ('source' in entry) return <TeamEmergencyRow key={`source-${entry.source.id}`} emergency={entry} />;
  if ('emergencies' in entry) return <TimerGroupRow key={entry.id} group={entry} now={now} />;
  return <EmergencyRow key={entry.id} emergency={entry} now={now} />;
}

export function EmergenciesPanel({ now }: { now: number }): ReactNode {
  const teamEmergencies = useTeamEmergencies();
  const emergencies = mergeEntries(useGroupedEmergencies(), teamEmergencies);
  const unansweredCount = countUnanswered(teamEmergencies);
  // It sounds once instead of repeating, because other people have been asked to answer these.
  useEffect(() => (unansweredCount > 0 ? playSirenOnce() : undefined), [unansweredCount]);
  return (
    <Panel title="Emergencies" isFlush>
      {emergencies.length === 0 ? (
        <NoEmergencies />
      ) : (
        <ShortList items={emergencies} renderItem={(entry) => renderEntry(entry, now)} />
      )}
    </Panel>
  );
}
