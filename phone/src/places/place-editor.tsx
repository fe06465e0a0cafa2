import { nameSchema } from '@safety/core/fields';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Screen } from '../ui/screen';
import { SubmitFooter } from '../ui/submit-footer';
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
  const footer = (
    <>
      {form.wasDeleted && <Banner tone="caution" title={t(messages.deletedMeanwhile)} />}
      <SubmitFooter
        label={t(form.wasDeleted ? messages.saveAsNew : commonMessages.save)}
        error={Object.keys(form.errors).length > 0 ? t(messages.formIncomplete) : undefined}
        isBusy={form.isSaving}
        onPress={() => void form.submitForm()}
      />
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
