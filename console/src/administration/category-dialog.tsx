import { Checkbox, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { useRecords } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { pickEditedFields } from '@safety/core/edits';
import { LANGUAGES } from '@safety/core/i18n';
import { haveSameName, translateCategory } from '@safety/core/incidents/categories';
import { categoryTranslationSchema, incidentCommands } from '@safety/core/incidents/commands';
import { TRANSLATED_LANGUAGES, type Category } from '@safety/core/incidents/records';
import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { LANGUAGE_NAMES } from '../accounts/languages';
import { FormDialog } from '../ui/form';
import { Notice } from '../ui/notice';
import type { EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';

const DIALOG_WIDTH = 760;
const NO_TEXT = { name: '', definition: '' };

/** Each language is a field of its own, so that saving leaves the unedited ones alone. */
const valuesSchema = incidentCommands.saveCategory.body
  .omit({ translations: true })
  .extend({ fr: categoryTranslationSchema, es: categoryTranslationSchema, ar: categoryTranslationSchema });
type CategoryValues = z.infer<typeof valuesSchema>;
type CategoryInput = z.infer<typeof incidentCommands.saveCategory.body>;

function toValues(category: Category | undefined): CategoryValues {
  const { name = '', definition = '', active = true, translations } = category ?? {};
  return { name, definition, fr: NO_TEXT, es: NO_TEXT, ar: NO_TEXT, ...translations, active };
}

function toCategoryInput({ name, definition, active, ...translations }: CategoryValues): CategoryInput {
  return { name, definition, active, translations };
}

function DuplicateNameNotice({ id, input }: { id: string; input: CategoryInput }): ReactNode {
  const others = useRecords('category').filter((category) => category.id !== id);
  const [duplicate] = LANGUAGES.flatMap((language) =>
    others.filter((other) => haveSameName(other, input, language)).map((other) => ({ other, language })),
  );
  if (!duplicate) return null;
  const { other, language } = duplicate;
  return (
    <Notice tone="caution">
      {other.active ? 'Another' : 'A retired'} category is already called “
      {translateCategory(other, language).name}” in {LANGUAGE_NAMES[language]}. People will not be able to
      tell the two apart.
    </Notice>
  );
}

export function CategoryDialog({ id, onClose }: EditorProps): ReactNode {
  const session = useSession();
  const [category] = useState(() => session.view.get('category', id));
  const initialValues = toValues(category);
  const form = useSchemaForm({
    schema: valuesSchema.transform(toCategoryInput),
    initialValues,
    toInput: (values) => ({
      ...toValues(session.view.get('category', id)),
      ...pickEditedFields(initialValues, values),
    }),
    submit: (body) => session.executeCommand(incidentCommands.saveCategory, { params: { id }, body }),
    successMessage: 'Category saved.',
    onSuccess: onClose,
  });
  const { getInputProps, values, errors } = form.fields;
  return (
    <FormDialog
      title={category ? `Edit ${category.name}` : 'Add category'}
      width={DIALOG_WIDTH}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextInput label="Name" autoComplete="off" data-autofocus {...getInputProps('name')} />
      <DuplicateNameNotice id={id} input={toCategoryInput(values)} />
      <Textarea
        label="Definition"
        description="One sentence that helps a person in the field choose. Where you leave a language empty, phones show the grey text."
        minRows={2}
        autosize
        {...getInputProps('definition')}
      />
      {TRANSLATED_LANGUAGES.map((language) => {
        const fallback = translateCategory(values, language);
        return (
          <SimpleGrid key={language} cols={{ base: 1, xs: 2 }}>
            <TextInput
              label={`${LANGUAGE_NAMES[language]} name`}
              placeholder={fallback.name}
              lang={language}
              dir={language === 'ar' ? 'rtl' : 'ltr'}
              autoComplete="off"
              {...getInputProps(`${language}.name`)}
            />
            <Textarea
              label={`${LANGUAGE_NAMES[language]} definition`}
              placeholder={fallback.definition}
              lang={language}
              dir={language === 'ar' ? 'rtl' : 'ltr'}
              autosize
              {...getInputProps(`${language}.definition`)}
              error={errors[language]}
            />
          </SimpleGrid>
        );
      })}
      <Checkbox
        label="Offer it for new reports"
        description="Past incidents keep a retired category."
        {...getInputProps('active', { type: 'checkbox' })}
      />
    </FormDialog>
  );
}
