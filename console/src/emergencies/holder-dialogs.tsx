import { Radio, Select, Stack } from '@mantine/core';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { handoverSchema, HOLD_PRESET_MINUTES, holdSchema } from '@safety/core/emergencies/commands';
import { emergencyEndpoints } from '@safety/core/emergencies/endpoints';
import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import type { Emergency } from '@safety/core/emergencies/records';
import { MINUTE_MS } from '@safety/core/time';
import type { ReactNode } from 'react';
import { FormDialog } from '../ui/form';
import { formatter, t } from '../ui/format';
import { getPickerProps } from '../ui/picker-props';
import { QueryResult } from '../ui/states';
import { useSchemaForm } from '../ui/use-schema-form';
import { useSendUpdate } from './use-send-update';

const DEFAULT_HOLD_MINUTES = 60;

interface HolderDialogProps {
  emergency: Emergency;
  onClose: () => void;
}

export function HoldDialog({ emergency, onClose }: HolderDialogProps): ReactNode {
  const form = useSchemaForm({
    schema: holdSchema,
    initialValues: { minutes: String(DEFAULT_HOLD_MINUTES) },
    toInput: ({ minutes }) => ({
      action: 'hold',
      minutes: Number(minutes),
      causeCount: emergency.causes.length,
    }),
    submit: useSendUpdate(emergency.id),
    onSuccess: onClose,
  });
  const title = t(handlingMessages.hold);
  return (
    <FormDialog title={title} form={form} submitLabel={title} onClose={onClose}>
      <Radio.Group
        label="Remind me in"
        description={t(handlingMessages.holdHint)}
        {...form.fields.getInputProps('minutes')}
      >
        <Stack gap="sm" my="xs">
          {HOLD_PRESET_MINUTES.map((minutes) => (
            <Radio
              key={minutes}
              value={String(minutes)}
              label={formatter.formatDuration(minutes * MINUTE_MS)}
            />
          ))}
        </Stack>
      </Radio.Group>
    </FormDialog>
  );
}

export function HandoverDialog({ emergency: { id }, onClose }: HolderDialogProps): ReactNode {
  const query = useEndpoint(emergencyEndpoints.listHandoverCandidates, { params: { id } });
  const form = useSchemaForm({
    schema: handoverSchema,
    initialValues: { userId: null },
    toInput: ({ userId }) => ({ action: 'hand_over', userId }),
    submit: useSendUpdate(id),
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title={t(handlingMessages.handOver)}
      form={form}
      submitLabel={t(handlingMessages.askToTakeOver)}
      onClose={onClose}
    >
      <QueryResult query={query}>
        {({ items }) => (
          <Select
            label="Colleague"
            description={t(handlingMessages.handOverHint)}
            {...getPickerProps(
              items.map(({ userId, name }) => ({ id: userId, name })),
              ({ name }) => name,
            )}
            {...form.fields.getInputProps('userId')}
          />
        )}
      </QueryResult>
    </FormDialog>
  );
}
