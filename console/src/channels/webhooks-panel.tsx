import { Button, Group } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { channelEndpoints, MAX_WEBHOOKS, type ChannelStatus } from '@safety/core/channels/endpoints';
import { Pencil, Trash2, Webhook } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconButton } from '../ui/buttons';
import { Checklist, ChecklistRow } from '../ui/checklist';
import { confirmAction } from '../ui/confirm';
import { Panel } from '../ui/panel';
import { EmptyState } from '../ui/states';
import { useEditor } from '../ui/use-editor';
import { ChannelAnnunciator, describeLastAttempt } from './channel-state';
import { DirectTestButton } from './test-controls';
import { WEBHOOK_EVENT_LABELS, WebhookDialog } from './webhook-dialog';

type WebhookStatus = ChannelStatus['webhooks'][number];

function WebhookRow({ webhook, onReplace }: { webhook: WebhookStatus; onReplace: () => void }): ReactNode {
  const { api } = useSession();
  const { id, name, host, events, lastAttempt } = webhook;

  function confirmDeletion(): void {
    confirmAction({
      title: `Delete ${name}?`,
      message: `Nothing more will be sent to ${host}.`,
      confirmLabel: 'Delete webhook',
      onConfirm: () => api.callEndpoint(channelEndpoints.deleteWebhook, { params: { id } }),
    });
  }

  return (
    <ChecklistRow
      label={
        <Group gap="sm" mb="xxs">
          {name}
          <ChannelAnnunciator isConfigured lastAttempt={lastAttempt} />
        </Group>
      }
      description={
        <>
          <div>
            {host} · {events.map((event) => WEBHOOK_EVENT_LABELS[event]).join(', ')}
          </div>
          <div>{describeLastAttempt(webhook)}</div>
        </>
      }
    >
      <IconButton icon={Pencil} label={`Replace ${name}`} onClick={onReplace} />
      <IconButton icon={Trash2} label={`Delete ${name}`} onClick={confirmDeletion} />
      <DirectTestButton test={{ channel: 'webhook', webhookId: id }} />
    </ChecklistRow>
  );
}

export function WebhooksPanel({ webhooks }: { webhooks: WebhookStatus[] }): ReactNode {
  const editor = useEditor();
  return (
    <Panel
      title="Webhooks"
      description={`Signed requests to an alarm centre, pager or chat. You can have ${MAX_WEBHOOKS}.`}
      actions={
        <Button variant="outline" disabled={webhooks.length >= MAX_WEBHOOKS} onClick={editor.openNew}>
          Add webhook
        </Button>
      }
      isFlush
    >
      {webhooks.length === 0 ? (
        <EmptyState icon={Webhook} title="No webhooks" />
      ) : (
        <Checklist>
          {webhooks.map((webhook) => (
            <WebhookRow
              key={webhook.id}
              webhook={webhook}
              onReplace={() => editor.openExisting(webhook.id)}
            />
          ))}
        </Checklist>
      )}
      {editor.props && (
        <WebhookDialog {...editor.props} current={webhooks.find(({ id }) => id === editor.props?.id)} />
      )}
    </Panel>
  );
}
