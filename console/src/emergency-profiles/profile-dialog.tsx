import { Autocomplete, Textarea, TextInput } from '@mantine/core';
import { useSaveProfile } from '@safety/client/emergency-profiles/hooks';
import { profileMessages as messages } from '@safety/core/emergency-profiles/messages';
import {
  BLOOD_GROUPS,
  dropBlankRows,
  EMPTY_CONTACT,
  EMPTY_PROFILE,
  MAX_CONTACT_COUNT,
  MAX_MEDICAL_NOTES_LENGTH,
  MAX_OTHER_NUMBER_COUNT,
  profileContentSchema,
  type ProfileContent,
} from '@safety/core/emergency-profiles/profile';
import type { ReactNode } from 'react';
import { FormDialog } from '../ui/form';
import { t } from '../ui/format';
import { ListField } from '../ui/list-field';
import { useSchemaForm } from '../ui/use-schema-form';

const CONTACT_FIELDS = ['name', 'relation', 'phone'] as const;

/** `initial` is null for a profile that the server cannot read. */
export function ProfileDialog({
  initial,
  onClose,
}: {
  initial: ProfileContent | null;
  onClose: () => void;
}): ReactNode {
  const form = useSchemaForm({
    schema: profileContentSchema,
    initialValues: initial ?? EMPTY_PROFILE,
    toInput: dropBlankRows,
    submit: useSaveProfile(initial),
    successMessage: 'Emergency profile saved.',
    onSuccess: onClose,
  });
  const { getInputProps } = form.fields;
  return (
    <FormDialog title={t(messages.profile)} width={720} form={form} submitLabel="Save" onClose={onClose}>
      <Textarea
        label={t(messages.medicalNotes)}
        description={t(messages.medicalNotesHint)}
        rows={3}
        maxLength={MAX_MEDICAL_NOTES_LENGTH}
        data-autofocus
        {...getInputProps('medicalNotes')}
      />
      <Autocomplete label={t(messages.bloodGroup)} data={BLOOD_GROUPS} {...getInputProps('bloodGroup')} />
      <TextInput label={t(messages.callSign)} autoComplete="off" {...getInputProps('callSign')} />
      <ListField
        fields={form.fields}
        name="otherNumbers"
        label={t(messages.otherNumbers)}
        itemLabel="Other number"
        addLabel={t(messages.addNumber)}
        newItem=""
        maxCount={MAX_OTHER_NUMBER_COUNT}
        renderInputs={(path, rowLabel) => (
          <TextInput flex={1} type="tel" aria-label={rowLabel} autoComplete="off" {...getInputProps(path)} />
        )}
      />
      <ListField
        fields={form.fields}
        name="contacts"
        label={t(messages.contacts)}
        itemLabel={t(messages.contacts)}
        addLabel={t(messages.addContact)}
        newItem={EMPTY_CONTACT}
        maxCount={MAX_CONTACT_COUNT}
        renderInputs={(path, rowLabel) =>
          CONTACT_FIELDS.map((field) => (
            <TextInput
              key={field}
              flex="1 1 140px"
              aria-label={`${rowLabel}: ${t(messages[field])}`}
              placeholder={t(messages[field])}
              autoComplete="off"
              {...getInputProps(`${path}.${field}`)}
            />
          ))
        }
      />
    </FormDialog>
  );
}
