import { Anchor, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { voiceEndpoints } from '@safety/core/voice/endpoints';
import type { ReactNode } from 'react';
import { confirmAction } from '../ui/confirm';
import { QueryResult } from '../ui/states';
import { ChannelPanel } from './channel-panel';
import { SetupButtons } from './setup-buttons';
import { PersonTestDialog, TestButton } from './test-controls';
import { CallLimitDialog, VoiceServiceDialog } from './voice-dialogs';
import { describeCallUsage, useVoiceStatus } from './voice-status';

export function VoicePanel(): ReactNode {
  const { api } = useSession();
  const status = useVoiceStatus();
  const [isEditing, serviceDialog] = useDisclosure();
  const [isEditingLimit, limitDialog] = useDisclosure();
  const [isTesting, testDialog] = useDisclosure();

  function confirmTurnOff(): void {
    confirmAction({
      title: 'Stop calling people?',
      message:
        'The service’s settings are deleted. A responder whose phone is silenced may sleep through an SOS.',
      confirmLabel: 'Turn off',
      onConfirm: () => api.callEndpoint(voiceEndpoints.deleteService),
    });
  }

  return (
    <QueryResult query={status}>
      {({ service, ...state }) => (
        <>
          <ChannelPanel
            title="Voice calls"
            description={`Rings whoever has not acknowledged within a minute${service ? `, from ${service.from} through ${service.host}` : ''}.`}
            state={state}
            setupHelp="A push does not wake a silenced iPhone. Twilio works, and so does any service with its API."
            actions={
              <>
                <SetupButtons
                  isConfigured={state.isConfigured}
                  onConfigure={serviceDialog.open}
                  onTurnOff={confirmTurnOff}
                />
                {service && <TestButton onClick={testDialog.open} />}
              </>
            }
          >
            {service && (
              <Text size="sm">
                {describeCallUsage(service)}{' '}
                <Anchor component="button" size="sm" onClick={limitDialog.open}>
                  Change the limit
                </Anchor>
              </Text>
            )}
          </ChannelPanel>
          {isEditing && <VoiceServiceDialog from={service?.from} onClose={serviceDialog.close} />}
          {isEditingLimit && service && (
            <CallLimitDialog dailyCallLimit={service.dailyCallLimit} onClose={limitDialog.close} />
          )}
          {isTesting && <PersonTestDialog channel="voice" onClose={testDialog.close} />}
        </>
      )}
    </QueryResult>
  );
}
