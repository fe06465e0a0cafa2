import { Checkbox, Radio, Stack, Textarea } from '@mantine/core';
import { useRecord } from '@safety/client/react/record-hooks';
import { findOpenTimerCause, listOutcomes } from '@safety/core/emergencies/causes';
import { closureSchema, MAX_NOTE_LENGTH } from '@safety/core/emergencies/commands';
import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import { OUTCOME_NAMES } from '@safety/core/emergencies/messages';
import type { Emergency } from '@safety/core/emergencies/records';
import { formatCloseLabel } from '@safety/core/emergencies/wording';
import { useState, type ReactNode } from 'react';
import { FormDialog } from '../ui/form';
import { t } from '../ui/format';
import { Notice } from '../ui/notice';
import { useSchemaForm } from '../ui/use-schema-form';
import { OwnPinInput } from './pin-input';
import { useSendUpdate } from './use-send-update';

export function CloseDialog({
  emergency,
  onClose,
}: {
  emergency: Emergency;
  onClose: () => void;
}): ReactNode {
  const missedTimer = useRecord('safetyTimer', findOpenTimerCause(emergency)?.refId);
  // A cause that arrives while the dialog is open is not closed with the others.
  const [causeCount] = useState(emergency.causes.length);
  const form = useSchemaForm({
    schema: closureSchema,
    initialValues: { outcome: emergency.drill ? 'drill' : '', note: '', endsTimer: false, pin: '' },
    toInput: ({ outcome, note, endsTimer, pin }) => ({
      action: 'close',
      outcome,
      note: note.trim() || undefined,
      endsTimer: missedTimer?.repeats ? endsTimer : undefined,
      causeCount,
      pin: pin || undefined,
    }),
    submit: useSendUpdate(emergency.id),
    onSuccess: onClose,
  });
  const { getInputProps } = form.fields;
  const hasNewCause = emergency.causes.length > causeCount;
  return (
    <FormDialog
      title={`Close the emergency of ${emergency.subjectName}`}
      form={form}
      submitLabel={hasNewCause ? 'End the earlier causes' : formatCloseLabel(form.fields.values.outcome, t)}
      onClose={onClose}
    >
      {hasNewCause && <Notice tone="danger">A new cause for alarm has arrived. It stays open.</Notice>}
      <Radio.Group label="Outcome" {...getInputProps('outcome')}>
        <Stack gap="sm" my="xs">
          {listOutcomes(emergency.kind).map((outcome) => (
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
      {missedTimer?.repeats && form.fields.values.outcome !== 'died' && (
        <Checkbox
          label={t(handlingMessages.endTimer)}
          description={t(handlingMessages.endTimerHint)}
          {...getInputProps('endsTimer', { type: 'checkbox' })}
        />
      )}
      <OwnPinInput {...getInputProps('pin')} />
    </FormDialog>
  );
}
