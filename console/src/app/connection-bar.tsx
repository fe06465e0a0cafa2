import { Button, Text } from '@mantine/core';
import { useSession, useSessionState } from '@safety/client/react/session-hooks';
import type { ConnectionState } from '@safety/client/sync/synchronizer';
import type { Tone } from '@safety/core/palette';
import { Radio, RefreshCw, WifiOff, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { formatDateTime } from '../ui/format';
import classes from './connection-bar.module.css';

const CONNECTION_STATUSES: Record<ConnectionState, { tone: Tone; icon: LucideIcon; label: string }> = {
  connecting: { tone: 'caution', icon: RefreshCw, label: 'Connecting' },
  online: { tone: 'safe', icon: Radio, label: 'Connected' },
  offline: { tone: 'danger', icon: WifiOff, label: 'Not connected' },
};

export function ConnectionAnnunciator(): ReactNode {
  return <Annunciator {...CONNECTION_STATUSES[useSessionState((state) => state.connection)]} />;
}

function OfflineBar(): ReactNode {
  const session = useSession();
  const lastSyncTime = useSessionState((state) => state.lastSyncTime);
  return (
    <div role="alert" className={classes.bar}>
      <WifiOff size={28} aria-hidden />
      <div className={classes.text}>
        <Text size="lg" fw={700}>
          Connection lost. New emergencies will not appear here.
        </Text>
        <Text size="sm">
          {lastSyncTime !== null && `Last updated ${formatDateTime(lastSyncTime)}. `}
          Reconnecting automatically.
        </Text>
      </div>
      <Button variant="default" onClick={() => void session.refresh()}>
        Try now
      </Button>
    </div>
  );
}

export function ConnectionBar(): ReactNode {
  return useSessionState((state) => state.connection === 'offline') && <OfflineBar />;
}
