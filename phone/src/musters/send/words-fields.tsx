import { useTemplates } from '@safety/client/sending/hooks';
import { LANGUAGES } from '@safety/core/i18n';
import { canSaveAsTemplate, getWords, hasTranslations } from '@safety/core/musters/draft';
import { languageNames, sendMessages } from '@safety/core/musters/send-messages';
import { templateCommands } from '@safety/core/musters/template-commands';
import { MAX_MESSAGE_LENGTH } from '@safety/core/musters/words';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { useSend } from '../../shell/requests';
import { Chip } from '../../ui/chip';
import { useLanguage, useTranslate } from '../../ui/locale';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { messages } from '../messages';
import type { DraftFieldProps } from './draft-props';
import { TemplatePicker } from './template-picker';

export function WordsFields({ draft, errors, onChange }: DraftFieldProps): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const ownLanguage = useLanguage();
  const templates = useTemplates();
  const [isTranslating, setIsTranslating] = useState(false);
  const { message, translations } = draft;
  const showsTranslations = isTranslating || hasTranslations(draft);
  const canSave = canSaveAsTemplate(draft, templates, ownLanguage);

  async function saveTemplate(): Promise<void> {
    if (await send(templateCommands.saveTemplate, { params: { id: createUuid() }, body: getWords(draft) }))
      showToast(t(sendMessages.templateSaved), 'safe');
  }

  function changeTranslation(language: string, text: string): void {
    setIsTranslating(true);
    onChange({ translations: { ...translations, [language]: text } });
  }

  return (
    <Stack>
      <TextField
        label={t(messages.message)}
        value={message}
        onChangeText={(text) => onChange({ message: text })}
        error={errors.message}
        maxLength={MAX_MESSAGE_LENGTH}
        multiline
      />
      {showsTranslations && (
        <>
          <Text variant="small" color="secondary">
            {t(sendMessages.translationsHint)}
          </Text>
          {LANGUAGES.map((language) => (
            <TextField
              key={language}
              label={t(languageNames[language])}
              value={translations[language] ?? ''}
              onChangeText={(text) => changeTranslation(language, text)}
              maxLength={MAX_MESSAGE_LENGTH}
              multiline
            />
          ))}
        </>
      )}
      <Inline>
        {templates.length > 0 && <TemplatePicker onPick={(template) => onChange(getWords(template))} />}
        {!showsTranslations && (
          <Chip
            label={t(sendMessages.addTranslations)}
            icon={Languages}
            onPress={() => setIsTranslating(true)}
          />
        )}
        {canSave && (
          <Chip label={t(sendMessages.saveTemplate)} icon={Bookmark} onPress={() => void saveTemplate()} />
        )}
      </Inline>
    </Stack>
  );
}
