import { Code } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useUser } from '@safety/client/react/record-hooks';
import type { ReactNode } from 'react';
import { Page } from '../ui/page';
import { QueryResult } from '../ui/states';
import { ChannelPanel } from './channel-panel';
import { useChannelStatus } from './channel-state';
import { InboundSmsPanel, OutboundSmsPanel } from './sms-panels';
import { DirectTestButton, PersonTestDialog, TestButton } from './test-controls';
import { VoicePanel } from './voice-panel';
import { WebhooksPanel } from './webhooks-panel';

function OperatorHelp({ setting }: { setting: string }): ReactNode {
  return (
    <>
      Ask whoever runs the server to set <Code>{setting}</Code>.
    </>
  );
}

export function ChannelsPage(): ReactNode {
  const user = useUser();
  const status = useChannelStatus();
  const [isTestingPush, pushTestDialog] = useDisclosure();
  return (
    <Page
      title="Channels"
      description="An open app or console always gets its alerts. These channels reach people whose app is closed, or who have no data."
    >
      <QueryResult query={status}>
        {({ push, email, sms, inboundSms, webhooks }) => (
          <>
            <ChannelPanel
              title="Push"
              description="Wakes a phone whose app is closed."
              state={push}
              setupHelp={<OperatorHelp setting="PUSH_SENDER" />}
              actions={push.isConfigured && <TestButton onClick={pushTestDialog.open} />}
            />
            <ChannelPanel
              title="Email"
              description={`Emergencies and password links. A test goes to ${user.email ?? 'you'}.`}
              state={email}
              setupHelp={<OperatorHelp setting="SMTP_URL" />}
              actions={email.isConfigured && <DirectTestButton test={{ channel: 'email' }} />}
            />
            <OutboundSmsPanel state={sms} />
            <InboundSmsPanel {...inboundSms} />
            <VoicePanel />
            <WebhooksPanel webhooks={webhooks} />
          </>
        )}
      </QueryResult>
      {isTestingPush && <PersonTestDialog channel="push" onClose={pushTestDialog.close} />}
    </Page>
  );
}
