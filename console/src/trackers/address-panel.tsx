import { Button, Group, Stack, Text } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { TRACKER_PROTOCOLS, trackerEndpoints } from '@safety/core/trackers/endpoints';
import { useMutation } from '@tanstack/react-query';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { SetupButtons } from '../channels/setup-buttons';
import { Annunciator } from '../ui/annunciator';
import { confirmAction } from '../ui/confirm';
import { CopyField } from '../ui/copy-field';
import { Dialog } from '../ui/dialog';
import { notifyError } from '../ui/feedback';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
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
  const secret = useMutation({ mutationFn: () => api.callEndpoint(trackerEndpoints.createSecret) });

  function confirmReplacement(): void {
    confirmAction({
      title: 'Replace the secret address?',
      message:
        'The old address stops working at once. No SOS arrives from a tracker until it has the new one.',
      confirmLabel: 'Replace',
      onConfirm: () => secret.mutateAsync(),
    });
  }

  function confirmTurnOff(): void {
    confirmAction({
      title: 'Stop accepting reports?',
      message: 'An SOS from a tracker will no longer raise an emergency.',
      confirmLabel: 'Turn off',
      onConfirm: () => api.callEndpoint(trackerEndpoints.deleteSecret),
    });
  }

  return (
    <Panel
      title="Address"
      status={
        isListening ? (
          <Annunciator tone="accent" icon={Check} label="Listening" />
        ) : (
          <Annunciator tone="neutral" label="Not set up" />
        )
      }
      actions={
        <SetupButtons
          isConfigured={isListening}
          onConfigure={
            isListening ? confirmReplacement : () => secret.mutate(undefined, { onError: notifyError })
          }
          onTurnOff={confirmTurnOff}
        />
      }
    >
      <Text size="sm">
        {isListening
          ? 'To test a device, send a position and watch “Last heard”. An inReach SOS may also alert Garmin’s own rescue centre.'
          : 'You get a secret address, to which Garmin, a Traccar server or an OsmAnd device sends its reports.'}
      </Text>
      {secret.data && <AddressDialog url={api.serverUrl + secret.data.path} onClose={secret.reset} />}
    </Panel>
  );
}
