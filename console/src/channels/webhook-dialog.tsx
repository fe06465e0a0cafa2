import { Checkbox, SimpleGrid, TextInput } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { channelEndpoints } from '@safety/core/channels/endpoints';
import { WEBHOOK_EVENTS, webhookInputSchema, type WebhookEvent } from '@safety/core/channels/records';
import { useState, type ReactNode } from 'react';
import { FormDialog } from '../ui/form';
import { SecretDialog } from '../ui/secret-dialog';
import type { EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';

export const WEBHOOK_EVENT_LABELS: Record<WebhookEvent, string> = {
  'emergency.opened': 'Emergency opened',
  'emergency.acknowledged': 'Emergency acknowledged',
  'emergency.closed': 'Emergency closed',
  'muster.started': 'Muster started',
  'muster.closed': 'Muster closed',
  'incident.verified': 'Incident verified',
};

interface WebhookDialogProps extends EditorProps {
  /** The webhook to replace. */
  current: { name: string; events: WebhookEvent[] } | undefined;
}

export function WebhookDialog({ id, current, onClose }: WebhookDialogProps): ReactNode {
  const { api } = useSession();
  const [secret, setSecret] = useState<string | null>(null);
  const form = useSchemaForm({
    schema: webhookInputSchema,
    initialValues: {
      name: current?.name ?? '',
      url: '',
      events: current?.events ?? WEBHOOK_EVENTS.filter((event) => event.startsWith('emergency.')),
    },
    submit: (body) => api.callEndpoint(channelEndpoints.saveWebhook, { params: { id }, body }),
    onSuccess: (result) => setSecret(result.secret),
  });

  if (secret) {
    return (
      <SecretDialog title="Webhook saved" label="Signing secret" secret={secret} onClose={onClose}>
        Give this secret to the receiver. With it, any Standard Webhooks library verifies that a request is
        ours.
      </SecretDialog>
    );
  }

  const { getInputProps } = form.fields;
  return (
    <FormDialog
      title={current ? `Replace ${current.name}` : 'Add webhook'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextInput
        label="Name"
        placeholder="Alarm centre"
        autoComplete="off"
        data-autofocus
        {...getInputProps('name')}
      />
      <TextInput
        label="Address"
        description="Only its host is shown again. Saving creates a new signing secret."
        type="url"
        placeholder="https://"
        autoComplete="off"
        {...getInputProps('url')}
      />
      <Checkbox.Group label="Events" {...getInputProps('events')}>
        <SimpleGrid cols={{ base: 1, xs: 2 }} my="xs">
          {WEBHOOK_EVENTS.map((event) => (
            <Checkbox key={event} value={event} label={WEBHOOK_EVENT_LABELS[event]} />
          ))}
        </SimpleGrid>
      </Checkbox.Group>
    </FormDialog>
  );
}
