import { ShieldCheck, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useSessionState } from '../app/session-context';
import { useHasSynced } from '../app/use-records';
import { useOpenEmergencies } from '../emergencies/use-emergencies';
import { Panel } from '../ui/panel';
import { ShortList } from '../ui/short-list';
import { EmptyState, LoadingState } from '../ui/states';
import { EmergencyRow, TeamEmergencyRow } from './emergency-rows';
import { useTeamEmergencies } from './use-team-emergencies';

function NoEmergencies(): ReactNode {
  const hasSynced = useHasSynced();
  const isOffline = useSessionState((state) => state.connection === 'offline');
  if (isOffline) {
    return (
      <EmptyState icon={WifiOff} title="Unknown while the connection is lost">
        There may be emergencies that this console has not heard of.
      </EmptyState>
    );
  }
  if (!hasSynced) return <LoadingState />;
  return (
    <EmptyState icon={ShieldCheck} title="No open emergencies">
      When you are alerted to one, it appears here and on every other page, and sounds until it is
      acknowledged.
    </EmptyState>
  );
}

export function EmergenciesPanel({ now }: { now: number }): ReactNode {
  const emergencies = [...useOpenEmergencies(), ...useTeamEmergencies()];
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
