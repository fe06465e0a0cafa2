import { Anchor, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { channelEndpoints, type ChannelStatus } from '@safety/core/channels/endpoints';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { POCKET_CARD_PATH } from '../shell/paths';
import { confirmAction } from '../ui/confirm';
import { SecretDialog } from '../ui/secret-dialog';
import { ChannelPanel } from './channel-panel';
import { SecretAddressPanel } from './secret-address-panel';
import { SetupButtons } from './setup-buttons';
import { SmsGatewayDialog } from './sms-gateway-dialog';
import { SmsTestDialog, TestButton } from './test-controls';

export function OutboundSmsPanel({ state }: { state: ChannelStatus['sms'] }): ReactNode {
  const { api } = useSession();
  const [isEditing, gatewayDialog] = useDisclosure();
  const [isTesting, testDialog] = useDisclosure();

  function confirmTurnOff(): void {
    confirmAction({
      title: 'Stop sending SMS?',
      message: 'The gateway’s settings are deleted. People without data will no longer get alerts by text.',
      confirmLabel: 'Turn off',
      onConfirm: () => api.callEndpoint(channelEndpoints.deleteSmsGateway),
    });
  }

  return (
    <>
      <ChannelPanel
        title="SMS out"
        description={`Emergencies, requests, reminders and replies, through ${state.host ?? 'your own gateway'}.`}
        state={state}
        setupHelp="Any SMS provider or modem with an HTTP interface works."
        actions={
          <>
            <SetupButtons
              isConfigured={state.isConfigured}
              onConfigure={gatewayDialog.open}
              onTurnOff={confirmTurnOff}
            />
            {state.isConfigured && <TestButton onClick={testDialog.open} />}
          </>
        }
      />
      {isEditing && <SmsGatewayDialog onClose={gatewayDialog.close} />}
      {isTesting && <SmsTestDialog onClose={testDialog.close} />}
    </>
  );
}

export function InboundSmsPanel({ isConfigured }: ChannelStatus['inboundSms']): ReactNode {
  const { api } = useSession();

  function confirmTurnOff(): void {
    confirmAction({
      title: 'Stop accepting texts?',
      message: 'An SOS sent by text will no longer raise an emergency.',
      confirmLabel: 'Turn off',
      onConfirm: () => api.callEndpoint(channelEndpoints.deleteInboundSmsSecret),
    });
  }

  return (
    <SecretAddressPanel
      title="SMS in"
      description="Lets any phone raise an SOS, run a timer, answer a request or acknowledge by text."
      isListening={isConfigured}
      createSecret={() => api.callEndpoint(channelEndpoints.createInboundSmsSecret)}
      replacementWarning="No SOS arrives by text until your gateway has the new one."
      onTurnOff={confirmTurnOff}
      renderDialog={(url, onClose) => (
        <SecretDialog
          title="Address for incoming texts"
          label="Secret address"
          secret={url}
          onClose={onClose}
        >
          Have your gateway forward each text here, with the sender as “from” and the message as “text”.
        </SecretDialog>
      )}
    >
      <Text size="sm">
        {isConfigured
          ? 'To test it, warn your responders, then text SOS from a member’s phone to the gateway’s number. That raises a real emergency.'
          : 'You get a secret address, to which your gateway forwards the texts that it receives.'}
      </Text>
      {isConfigured && (
        <Anchor component={Link} to={POCKET_CARD_PATH} size="sm">
          Print pocket cards of the commands
        </Anchor>
      )}
    </SecretAddressPanel>
  );
}
