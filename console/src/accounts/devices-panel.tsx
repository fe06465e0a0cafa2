import { Button } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { administrationCommands } from '@safety/core/administration/commands';
import { administrationEndpoints, type SignedInDevice } from '@safety/core/administration/endpoints';
import { Bell, Monitor, MonitorSmartphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { Checklist, ChecklistRow } from '../ui/checklist';
import { confirmAction } from '../ui/confirm';
import { formatDateTime } from '../ui/format';
import { Panel } from '../ui/panel';
import { EmptyState, QueryResult } from '../ui/states';

function DeviceRow({ userId, device }: { userId: string; device: SignedInDevice }): ReactNode {
  const session = useSession();
  const name = device.name ?? 'Unnamed device';
  const renewal =
    device.renewedAt > device.signedInAt ? ` · Renewed ${formatDateTime(device.renewedAt)}` : '';

  function confirmRevocation(): void {
    confirmAction({
      title: `Revoke ${name}?`,
      message:
        'It is signed out at once, gets no more alerts, and wipes its cached data when it next connects.',
      confirmLabel: 'Revoke device',
      successMessage: 'Device revoked.',
      onConfirm: () =>
        session.executeCommand(administrationCommands.revokeDevice, {
          params: { id: userId, deviceId: device.id },
          body: undefined,
        }),
    });
  }

  return (
    <ChecklistRow label={name} description={`Signed in ${formatDateTime(device.signedInAt)}${renewal}`}>
      {device.isRestricted && <Annunciator tone="caution" label="SOS and timers only" />}
      {device.receivesPush && <Annunciator tone="neutral" icon={Bell} label="Gets push" />}
      {device.isCurrent ? (
        <Annunciator tone="neutral" icon={Monitor} label="This device" />
      ) : (
        <Button variant="default" aria-label={`Revoke ${name}`} onClick={confirmRevocation}>
          Revoke
        </Button>
      )}
    </ChecklistRow>
  );
}

export function DevicesPanel({ userId }: { userId: string }): ReactNode {
  const devices = useEndpoint(administrationEndpoints.listDevices, { params: { id: userId } });
  return (
    <Panel title="Signed-in devices" isFlush>
      <QueryResult query={devices}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={MonitorSmartphone} title="Not signed in anywhere">
              A device appears here once this person signs in on it.
            </EmptyState>
          ) : (
            <Checklist>
              {items.map((device) => (
                <DeviceRow key={device.id} userId={userId} device={device} />
              ))}
            </Checklist>
          )
        }
      </QueryResult>
    </Panel>
  );
}
