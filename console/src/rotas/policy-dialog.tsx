import {
  Button,
  Fieldset,
  Group,
  Input,
  MultiSelect,
  NumberInput,
  SimpleGrid,
  Text,
  TextInput,
} from '@mantine/core';
import { useRecords } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { pickEditedFields } from '@safety/core/edits';
import { LADDER_GROUPS, listNamedUserIds, type PolicyStep } from '@safety/core/emergencies/ladder';
import { GROUP_NAMES } from '@safety/core/emergencies/messages';
import { MAX_POLICY_STEP_COUNT, policyInputSchema, rotaCommands } from '@safety/core/rotas/commands';
import { useState, type ReactNode } from 'react';
import { FormDialog } from '../ui/form';
import { t } from '../ui/format';
import { getPickerProps } from '../ui/picker-props';
import type { EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';
import { useStaffPicker } from './use-staff-picker';

const NEW_STEP: PolicyStep = { scheduleIds: [], userIds: [], groups: [], timeoutMinutes: 5 };
const GROUP_OPTIONS = LADDER_GROUPS.map((group) => ({ value: group, label: t(GROUP_NAMES[group]) }));

export function PolicyDialog({ id, onClose }: EditorProps): ReactNode {
  const session = useSession();
  const [policy] = useState(() => session.view.get('escalationPolicy', id));
  const staffPickerProps = useStaffPicker(listNamedUserIds(policy?.steps ?? []));
  const rotaPickerProps = getPickerProps(useRecords('schedule'), ({ name }) => name);
  const form = useSchemaForm({
    schema: policyInputSchema,
    initialValues: { name: policy?.name ?? '', steps: policy?.steps ?? [NEW_STEP] },
    submit(input) {
      // Another admin's change to a field that was not edited here survives.
      const latest = policy && session.view.get('escalationPolicy', id);
      const body = latest
        ? policyInputSchema.parse({ ...latest, ...pickEditedFields(policy, input) })
        : input;
      return session.executeCommand(rotaCommands.savePolicy, { params: { id }, body });
    },
    successMessage: 'Policy saved.',
    onSuccess: onClose,
  });
  const { getInputProps, insertListItem, removeListItem, values, errors } = form.fields;

  return (
    <FormDialog
      title={policy ? `Edit ${policy.name}` : 'Add policy'}
      width={720}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextInput label="Name" autoComplete="off" data-autofocus {...getInputProps('name')} />
      {values.steps.map((_step, index) => (
        <Fieldset key={index} legend={`Step ${index + 1}`}>
          <SimpleGrid cols={{ base: 1, xs: 2 }}>
            <MultiSelect
              label="Whoever is on duty on"
              {...rotaPickerProps}
              {...getInputProps(`steps.${index}.scheduleIds`)}
            />
            <MultiSelect label="People" {...staffPickerProps} {...getInputProps(`steps.${index}.userIds`)} />
            <MultiSelect label="Groups" data={GROUP_OPTIONS} {...getInputProps(`steps.${index}.groups`)} />
            <NumberInput
              label="Minutes until the next step"
              allowDecimal={false}
              hideControls
              {...getInputProps(`steps.${index}.timeoutMinutes`)}
            />
          </SimpleGrid>
          {values.steps.length > 1 && (
            <Button variant="subtle" mt="xs" onClick={() => removeListItem('steps', index)}>
              Remove step {index + 1}
            </Button>
          )}
        </Fieldset>
      ))}
      {errors.steps && <Input.Error role="alert">{errors.steps}</Input.Error>}
      <Group justify="space-between">
        <Text size="sm" c="dimmed" flex={1}>
          All responders and then the admins always follow. A step with nobody in it is skipped at once.
        </Text>
        <Button
          variant="default"
          disabled={values.steps.length >= MAX_POLICY_STEP_COUNT}
          onClick={() => insertListItem('steps', NEW_STEP)}
        >
          Add step
        </Button>
      </Group>
    </FormDialog>
  );
}
