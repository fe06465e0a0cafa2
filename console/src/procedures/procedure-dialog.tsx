import { Text, Textarea, TextInput } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import type { EmergencyKind } from '@safety/core/emergencies/causes';
import { MAX_STEP_LENGTH } from '@safety/core/emergencies/commands';
import { procedureCommands } from '@safety/core/procedures/commands';
import { MAX_STEP_COUNT, procedureInputSchema, type ProcedureStep } from '@safety/core/procedures/records';
import type { ReactNode } from 'react';
import { FormDialog } from '../ui/form';
import { ListField } from '../ui/list-field';
import { convertBlankToNull, useSchemaForm } from '../ui/use-schema-form';

interface ProcedureDialogProps {
  title: string;
  params: { ownerId: string; kind: EmergencyKind };
  steps: ProcedureStep[];
  onClose: () => void;
}

export function ProcedureDialog({ title, params, steps, onClose }: ProcedureDialogProps): ReactNode {
  const session = useSession();
  const form = useSchemaForm({
    schema: procedureInputSchema,
    initialValues: { steps: steps.map(({ text, phone }) => ({ text, phone: phone ?? '' })) },
    toInput: (values) => ({
      steps: values.steps
        .map(({ text, phone }) => ({ text, phone: convertBlankToNull(phone) }))
        .filter(({ text, phone }) => text.trim() !== '' || phone !== null),
    }),
    submit: (body) => session.executeCommand(procedureCommands.saveProcedure, { params, body }),
    successMessage: 'Checklist saved.',
    onSuccess: onClose,
  });
  const { getInputProps } = form.fields;
  return (
    <FormDialog title={title} width={860} form={form} submitLabel="Save" onClose={onClose}>
      <Text size="sm" c="dimmed">
        A number beside a step becomes a call button, and is withheld if it reaches someone under duress.
        Include its country code. A standard step is translated until you reword it.
      </Text>
      <ListField
        fields={form.fields}
        name="steps"
        label="Steps"
        itemLabel="Step"
        addLabel="Add step"
        newItem={{ text: '', phone: '' }}
        maxCount={MAX_STEP_COUNT}
        isOrdered
        renderInputs={(path, rowLabel) => (
          <>
            <Textarea
              flex="3 1 260px"
              autosize
              aria-label={rowLabel}
              maxLength={MAX_STEP_LENGTH}
              {...getInputProps(`${path}.text`)}
            />
            <TextInput
              flex="1 1 160px"
              type="tel"
              aria-label={`Number for ${rowLabel.toLowerCase()}`}
              placeholder="Number (optional)"
              autoComplete="off"
              {...getInputProps(`${path}.phone`)}
            />
          </>
        )}
      />
    </FormDialog>
  );
}
