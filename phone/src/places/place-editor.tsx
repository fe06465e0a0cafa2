import { nameSchema } from '@safety/core/fields';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { messages } from './messages';
import type { PlaceForm } from './use-place-form';

interface PlaceEditorProps {
  form: PlaceForm<{ name: string }>;
  /** The fields that follow the name. */
  children: ReactNode;
}

export function PlaceEditor({ form, children }: PlaceEditorProps): ReactNode {
  const t = useTranslate();
  // The field with the error may be scrolled out of view, so the footer says that there is one.
  const footer = (
    <>
      {Object.keys(form.errors).length > 0 && (
        <Text variant="smallStrong" color="danger" isCentered>
          {t(messages.formIncomplete)}
        </Text>
      )}
      <Button label={t(commonMessages.save)} isBusy={form.isSaving} onPress={() => void form.submitForm()} />
    </>
  );
  return (
    <Screen footer={footer}>
      <TextField
        label={t(messages.name)}
        value={form.values.name}
        onChangeText={(name) => form.updateValues({ name })}
        error={form.errors.name}
        maxLength={nameSchema.maxLength ?? undefined}
        enterKeyHint="done"
      />
      {children}
      {!form.isNew && (
        <Button
          variant="outline"
          tone="danger"
          icon={Trash2}
          label={t(commonMessages.delete)}
          onPress={() => void form.deletePlace()}
        />
      )}
    </Screen>
  );
}
