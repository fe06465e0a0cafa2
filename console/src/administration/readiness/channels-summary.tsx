import { Button } from '@mantine/core';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import {
  ChannelAnnunciator,
  describeLastAttempt,
  type useChannelStatus,
  type ChannelState,
} from '../../channels/channel-state';
import { describeCallUsage, useVoiceStatus } from '../../channels/voice-status';
import { Annunciator } from '../../ui/annunciator';
import { Checklist, ChecklistRow } from '../../ui/checklist';
import { Panel } from '../../ui/panel';
import { QueryResult } from '../../ui/states';

interface ChannelRowProps {
  label: string;
  /** Without `lastAttempt` for a channel whose attempts the server does not track. */
  state: ChannelState | Pick<ChannelState, 'isConfigured'>;
  /** What the lack of this channel means. */
  consequence?: string;
  /** Shown after the last attempt. */
  usage?: string;
}

function ChannelRow({ label, state, consequence, usage = '' }: ChannelRowProps): ReactNode {
  if (!state.isConfigured) {
    return (
      <ChecklistRow label={label} description={consequence}>
        <Annunciator tone="caution" label="Not set up" />
      </ChecklistRow>
    );
  }
  const isTracked = 'lastAttempt' in state;
  return (
    <ChecklistRow label={label} description={isTracked && `${describeLastAttempt(state)} ${usage}`}>
      {isTracked ? (
        <ChannelAnnunciator {...state} />
      ) : (
        <Annunciator tone="neutral" icon={Check} label="Set up" />
      )}
    </ChecklistRow>
  );
}

function VoiceRow(): ReactNode {
  const { data: status } = useVoiceStatus();
  if (!status) return null;
  return (
    <ChannelRow
      label="Voice calls"
      state={status}
      consequence="A responder whose phone is silenced may sleep through an SOS."
      usage={status.service ? describeCallUsage(status.service) : undefined}
    />
  );
}

export function ChannelsSummary({ status }: { status: ReturnType<typeof useChannelStatus> }): ReactNode {
  const channelsLink = (
    <Button component={Link} to="/channels" variant="default">
      Set up and test
    </Button>
  );
  return (
    <Panel title="Delivery channels" actions={channelsLink} isFlush>
      <QueryResult query={status}>
        {({ push, email, sms, inboundSms, heartbeat, webhooks }) => (
          <Checklist>
            <ChannelRow
              label="Push"
              state={push}
              consequence="The server has no push sender, so it cannot wake a closed app."
            />
            <ChannelRow label="Email" state={email} consequence="No emergency or password link is emailed." />
            <ChannelRow label="SMS out" state={sms} consequence="A responder without data gets no alert." />
            <ChannelRow
              label="SMS in"
              state={inboundSms}
              consequence="An SOS sent by text raises no emergency here."
            />
            <VoiceRow />
            {webhooks.map(({ id, name, lastAttempt }) => (
              <ChannelRow key={id} label={`Webhook: ${name}`} state={{ isConfigured: true, lastAttempt }} />
            ))}
            <ChannelRow
              label="Server heartbeat"
              state={heartbeat}
              consequence="Without HEARTBEAT_URL, a dead server looks like everyone being safe."
            />
          </Checklist>
        )}
      </QueryResult>
    </Panel>
  );
}
