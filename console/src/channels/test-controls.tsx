import { Button, Select, TextInput } from '@mantine/core';
import type { Api } from '@safety/client/api';
import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { channelEndpoints, type ChannelTest } from '@safety/core/channels/endpoints';
import { phoneNumberSchema } from '@safety/core/fields';
import { Problem } from '@safety/core/problem';
import { useMutation } from '@tanstack/react-query';
import { Send } from 'lucide-react';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { notifyError, notifySuccess } from '../ui/feedback';
import { FormDialog } from '../ui/form';
import { getPickerProps } from '../ui/picker-props';
import { useSchemaForm } from '../ui/use-schema-form';

const SUCCESS_MESSAGE = 'Test sent. Check that it arrived.';

/** Rejects if the channel did not accept the message. */
async function sendTest(api: Api, test: ChannelTest): Promise<void> {
  const { error } = await api.callEndpoint(channelEndpoints.sendTest, { body: test });
  if (error !== null) throw new Problem('unavailable', `The test failed: ${error}`);
}

export function TestButton({ onClick, loading }: { onClick: () => void; loading?: boolean }): ReactNode {
  return (
    <Button
      variant="outline"
      leftSection={<Send size={18} aria-hidden />}
      onClick={onClick}
      loading={loading}
    >
      Send a test
    </Button>
  );
}

/** For a test that needs no input. */
export function DirectTestButton({ test }: { test: ChannelTest }): ReactNode {
  const { api } = useSession();
  const request = useMutation({
    mutationFn: () => sendTest(api, test),
    onSuccess: () => notifySuccess(SUCCESS_MESSAGE),
    onError: notifyError,
  });
  return <TestButton loading={request.isPending} onClick={() => request.mutate()} />;
}

const PERSON_TESTS = {
  push: {
    title: 'Send a test push',
    description: 'They must be signed in to the app, with notifications allowed.',
  },
  voice: {
    title: 'Place a test call',
    description:
      'They press 1, and should hear that calls work. That proves that the service reaches this server.',
  },
};

interface PersonTestDialogProps {
  channel: keyof typeof PERSON_TESTS;
  onClose: () => void;
}

export function PersonTestDialog({ channel, onClose }: PersonTestDialogProps): ReactNode {
  const { title, description } = PERSON_TESTS[channel];
  const { api } = useSession();
  const activeUsers = useRecords('user').filter((user) => user.active);
  const form = useSchemaForm({
    schema: z.object({ userId: z.string('Choose a person') }),
    initialValues: { userId: useUser().id },
    submit: ({ userId }) => sendTest(api, { channel, userId }),
    successMessage: SUCCESS_MESSAGE,
    onSuccess: onClose,
  });
  return (
    <FormDialog title={title} form={form} submitLabel="Send" onClose={onClose}>
      <Select
        label="To the phone of"
        description={description}
        {...getPickerProps(activeUsers, (user) => user.displayName)}
        {...form.fields.getInputProps('userId')}
      />
    </FormDialog>
  );
}

export function SmsTestDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { api } = useSession();
  const form = useSchemaForm({
    schema: z.object({ to: phoneNumberSchema }),
    initialValues: { to: useUser().phone ?? '' },
    submit: ({ to }) => sendTest(api, { channel: 'sms', to }),
    successMessage: SUCCESS_MESSAGE,
    onSuccess: onClose,
  });
  return (
    <FormDialog title="Send a test SMS" form={form} submitLabel="Send" onClose={onClose}>
      <TextInput label="Phone number" type="tel" data-autofocus {...form.fields.getInputProps('to')} />
    </FormDialog>
  );
}
