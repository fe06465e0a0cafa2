import { useOpenEmergencies } from '@safety/client/emergencies/hooks';
import { useSessionState } from '@safety/client/react/session-hooks';
import { ShieldCheck, WifiOff } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { playSirenOnce } from '../emergencies/alarm/siren';
import { Panel } from '../ui/panel';
import { ShortList } from '../ui/short-list';
import { EmptyState, LoadingState } from '../ui/states';
import { EmergencyRow, TeamEmergencyRow } from './emergency-rows';
import { countUnanswered, useTeamEmergencies } from './use-team-emergencies';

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

export function EmergenciesPanel({ now }: { now: number }): ReactNode {
  const teamEmergencies = useTeamEmergencies();
  const emergencies = [...useOpenEmergencies(), ...teamEmergencies];
  const unansweredCount = countUnanswered(teamEmergencies);
  // It sounds once instead of repeating, because other people have been asked to answer these.
  useEffect(() => (unansweredCount > 0 ? playSirenOnce() : undefined), [unansweredCount]);
  return (
    <Panel title="Emergencies" isFlush>
      {emergencies.length === 0 ? (
        <NoEmergencies />
      ) : (
        <ShortList
          items={emergencies}
          renderItem={(emergency) =>
            'source' in emergency ? (
              <TeamEmergencyRow key={`source-${emergency.source.id}`} emergency={emergency} />
            ) : (
              <EmergencyRow key={emergency.id} emergency={emergency} now={now} />
            )
          }
        />
      )}
    </Panel>
  );
}
