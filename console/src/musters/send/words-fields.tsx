import { Button, Group, Input, Select, Stack, Textarea } from '@mantine/core';
import { useTemplates } from '@safety/client/sending/hooks';
import { useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { LANGUAGES, type Language } from '@safety/core/i18n';
import { canSaveAsTemplate, findTemplate, getWords, hasTranslations } from '@safety/core/musters/draft';
import { requestKindLabels } from '@safety/core/musters/messages';
import { canEditTemplate } from '@safety/core/musters/requests';
import { languageNames, sendMessages } from '@safety/core/musters/send-messages';
import { templateCommands } from '@safety/core/musters/template-commands';
import { MAX_MESSAGE_LENGTH } from '@safety/core/musters/words';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { notifyError, notifySuccess } from '../../ui/feedback';
import { t } from '../../ui/format';
import { getPickerProps } from '../../ui/picker-props';
import type { DraftFieldProps } from './draft-form';

function TemplateSelect({ fields, draft }: DraftFieldProps): ReactNode {
  const templates = useTemplates();
  if (templates.length === 0) return null;

  function applyTemplate(templateId: string | null): void {
    const template = templates.find(({ id }) => id === templateId);
    if (template) fields.setValues(getWords(template));
  }

  return (
    <Select
      label="Template"
      {...getPickerProps(templates, ({ kind, message }) => `${t(requestKindLabels[kind])}: ${message}`)}
      value={findTemplate(draft, templates)?.id ?? null}
      onChange={applyTemplate}
    />
  );
}

/** Saves the words, or deletes the template that holds them. Either way they stay in the form. */
function TemplateButton({ draft }: Pick<DraftFieldProps, 'draft'>): ReactNode {
  const session = useSession();
  const user = useUser();
  const templates = useTemplates();
  const template = findTemplate(draft, templates);
  const mutation = useMutation({
    async mutationFn() {
      if (template) {
        await session.executeCommand(templateCommands.deleteTemplate, {
          params: { id: template.id },
          body: undefined,
        });
        return 'Template deleted.';
      }
      await session.executeCommand(templateCommands.saveTemplate, {
        params: { id: createUuid() },
        body: getWords(draft),
      });
      return 'Template saved.';
    },
    onSuccess: (message) => notifySuccess(message),
    onError: notifyError,
  });
  const isAvailable = template ? canEditTemplate(user, template) : canSaveAsTemplate(draft, templates, 'en');
  if (!isAvailable) return null;
  return (
    <Button variant="subtle" loading={mutation.isPending} onClick={() => mutation.mutate()}>
      {t(template ? sendMessages.deleteTemplate : sendMessages.saveTemplate)}
    </Button>
  );
}

export function WordsFields({ fields, draft }: DraftFieldProps): ReactNode {
  const [isTranslating, setIsTranslating] = useState(false);
  const showsTranslations = isTranslating || hasTranslations(draft);

  function changeTranslation(language: Language, text: string): void {
    setIsTranslating(true);
    fields.setFieldValue('translations', { ...draft.translations, [language]: text });
  }

  return (
    <Stack gap="xs">
      <TemplateSelect fields={fields} draft={draft} />
      <Textarea
        label="Message"
        rows={3}
        maxLength={MAX_MESSAGE_LENGTH}
        data-autofocus
        {...fields.getInputProps('message')}
      />
      {showsTranslations && (
        <>
          <Input.Description>{t(sendMessages.translationsHint)}</Input.Description>
          {LANGUAGES.map((language) => (
            <Textarea
              key={language}
              label={t(languageNames[language])}
              lang={language}
              dir="auto"
              rows={2}
              maxLength={MAX_MESSAGE_LENGTH}
              value={draft.translations[language] ?? ''}
              onChange={(event) => changeTranslation(language, event.currentTarget.value)}
            />
          ))}
        </>
      )}
      <Group gap="xs">
        {!showsTranslations && (
          <Button variant="subtle" onClick={() => setIsTranslating(true)}>
            {t(sendMessages.addTranslations)}
          </Button>
        )}
        <TemplateButton draft={draft} />
      </Group>
    </Stack>
  );
}
