import { useSaveProfile } from '@safety/client/emergency-profiles/hooks';
import {
  BLOOD_GROUPS,
  dropBlankRows,
  EMPTY_PROFILE,
  MAX_CALL_SIGN_LENGTH,
  MAX_MEDICAL_NOTES_LENGTH,
  profileContentSchema,
  type ProfileContent,
} from '@safety/core/emergency-profiles/profile';
import { compact, union } from 'es-toolkit';
import { useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { useDiscardGuard, useStackNavigation } from '../shell/navigation';
import { describeError } from '../shell/requests';
import { isolateLeftToRight } from '../ui/bidi';
import { Chip } from '../ui/chip';
import { Field } from '../ui/field';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Screen } from '../ui/screen';
import { Inline } from '../ui/stack';
import { SubmitFooter } from '../ui/submit-footer';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { showToast } from '../ui/toast';
import { ContactFields, OtherNumberFields } from './list-fields';
import { messages } from './messages';

/** `initial` is null for a profile that the server cannot read. */
export function ProfileForm({ initial }: { initial: ProfileContent | null }): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const saveProfile = useSaveProfile(initial);
  const [failure, setFailure] = useState<string>();
  const form = useFormik<ProfileContent>({
    initialValues: initial ?? EMPTY_PROFILE,
    onSubmit: submitProfile,
  });
  const markSaved = useDiscardGuard(form.dirty);
  const { values } = form;
  const showsErrors = form.submitCount > 0;

  async function submitProfile(submitted: ProfileContent): Promise<void> {
    const content = profileContentSchema.safeParse(dropBlankRows(submitted)).data;
    setFailure(content ? undefined : t(messages.hasErrors));
    if (!content) return;
    try {
      await saveProfile(content);
    } catch (error) {
      setFailure(describeError(error, t));
      return;
    }
    markSaved();
    showToast(t(messages.saved), 'safe');
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <SubmitFooter
      label={t(commonMessages.save)}
      error={failure}
      isBusy={form.isSubmitting}
      onPress={() => void form.submitForm()}
    />
  );
  return (
    <Screen footer={footer}>
      <Text color="secondary">
        {t(messages.audience)} {t(messages.notStored)}
      </Text>
      <TextField
        multiline
        label={t(messages.medicalNotes)}
        hint={t(messages.medicalNotesHint)}
        maxLength={MAX_MEDICAL_NOTES_LENGTH}
        value={values.medicalNotes}
        onChangeText={form.handleChange('medicalNotes')}
      />
      <Field label={t(messages.bloodGroup)}>
        <Inline role="radiogroup" aria-label={t(messages.bloodGroup)}>
          {union(BLOOD_GROUPS, compact([initial?.bloodGroup])).map((group) => (
            <Chip
              key={group}
              role="radio"
              label={isolateLeftToRight(group)}
              isSelected={group === values.bloodGroup}
              onPress={() => void form.setFieldValue('bloodGroup', group === values.bloodGroup ? '' : group)}
            />
          ))}
        </Inline>
      </Field>
      <TextField
        label={t(messages.callSign)}
        maxLength={MAX_CALL_SIGN_LENGTH}
        value={values.callSign}
        onChangeText={form.handleChange('callSign')}
      />
      <OtherNumberFields
        items={values.otherNumbers}
        showsErrors={showsErrors}
        onChange={(items) => void form.setFieldValue('otherNumbers', items)}
      />
      <ContactFields
        items={values.contacts}
        showsErrors={showsErrors}
        onChange={(items) => void form.setFieldValue('contacts', items)}
      />
    </Screen>
  );
}
