import { Radio, Stack, Textarea } from '@mantine/core';
import { closureSchema, MAX_NOTE_LENGTH } from '@safety/core/emergencies/commands';
import { handlingMessages, OUTCOME_NAMES } from '@safety/core/emergencies/messages';
import { EMERGENCY_OUTCOMES, type Emergency } from '@safety/core/emergencies/records';
import type { ReactNode } from 'react';
import { FormDialog } from '../ui/form';
import { t } from '../ui/format';
import { useSchemaForm } from '../ui/use-schema-form';
import { useSendUpdate } from './use-emergencies';

export function CloseDialog({
  emergency,
  onClose,
}: {
  emergency: Emergency;
  onClose: () => void;
}): ReactNode {
  const form = useSchemaForm({
    schema: closureSchema,
    initialValues: { outcome: emergency.drill ? 'drill' : '', note: '' },
    toInput: ({ outcome, note }) => ({ action: 'close', outcome, note: note.trim() || undefined }),
    submit: useSendUpdate(emergency.id),
    onSuccess: onClose,
  });
  const { getInputProps } = form.fields;
  return (
    <FormDialog
      title={`Close the emergency of ${emergency.subjectName}`}
      form={form}
      submitLabel={t(handlingMessages.sendAllClear)}
      onClose={onClose}
    >
      <Radio.Group label="Outcome" {...getInputProps('outcome')}>
        <Stack gap="sm" my="xs">
          {EMERGENCY_OUTCOMES.map((outcome) => (
            <Radio key={outcome} value={outcome} label={t(OUTCOME_NAMES[outcome])} />
          ))}
        </Stack>
      </Radio.Group>
      <Textarea
        label={t(handlingMessages.optionalNote)}
        rows={3}
        maxLength={MAX_NOTE_LENGTH}
        {...getInputProps('note')}
      />
    </FormDialog>
  );
}
