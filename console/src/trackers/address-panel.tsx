import { Button, Group, Stack, Text } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { TRACKER_PROTOCOLS, trackerEndpoints } from '@safety/core/trackers/endpoints';
import type { ReactNode } from 'react';
import { SecretAddressPanel } from '../channels/secret-address-panel';
import { confirmAction } from '../ui/confirm';
import { CopyField } from '../ui/copy-field';
import { Dialog } from '../ui/dialog';
import { Notice } from '../ui/notice';
import { PROTOCOL_LABELS } from './protocols';

function AddressDialog({ url, onClose }: { url: string; onClose: () => void }): ReactNode {
  return (
    <Dialog title="Addresses for trackers" onClose={onClose}>
      <Stack>
        <Text>Enter the address for each kind of device in its service or app.</Text>
        {TRACKER_PROTOCOLS.map((protocol) => (
          <CopyField key={protocol} label={PROTOCOL_LABELS[protocol]} value={`${url}/${protocol}`} />
        ))}
        <Notice tone="caution">
          Keep them private, and copy all three now. They are shown only this once.
        </Notice>
        <Group justify="flex-end">
          <Button onClick={onClose}>Done</Button>
        </Group>
      </Stack>
    </Dialog>
  );
}

export function AddressPanel({ isListening }: { isListening: boolean }): ReactNode {
  const { api } = useSession();

  function confirmTurnOff(): void {
    confirmAction({
      title: 'Stop accepting reports?',
      message: 'An SOS from a tracker will no longer raise an emergency.',
      confirmLabel: 'Turn off',
      onConfirm: () => api.callEndpoint(trackerEndpoints.deleteSecret),
    });
  }

  return (
    <SecretAddressPanel
      title="Address"
      isListening={isListening}
      createSecret={() => api.callEndpoint(trackerEndpoints.createSecret)}
      replacementWarning="No SOS arrives from a tracker until it has the new one."
      onTurnOff={confirmTurnOff}
      renderDialog={(url, onClose) => <AddressDialog url={url} onClose={onClose} />}
    >
      <Text size="sm">
        {isListening
          ? 'To test a device, send a position and watch “Last heard”. An inReach SOS may also alert Garmin’s own rescue centre.'
          : 'You get a secret address, to which Garmin, a Traccar server or an OsmAnd device sends its reports.'}
      </Text>
    </SecretAddressPanel>
  );
}
