import { useTemplates } from '@safety/client/sending/hooks';
import { useUser } from '@safety/client/react/record-hooks';
import { requestKindLabels } from '@safety/core/musters/messages';
import type { RequestTemplate } from '@safety/core/musters/records';
import { canEditTemplate } from '@safety/core/musters/requests';
import { sendMessages } from '@safety/core/musters/send-messages';
import { templateCommands } from '@safety/core/musters/template-commands';
import BookOpen from 'lucide-react-native/icons/book-open';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSend } from '../../shell/requests';
import { IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { requestConfirmation } from '../../ui/confirmation';
import { useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { Row, RowGroup } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { MAX_MESSAGE_LINES } from '../request-summary';

export function TemplatePicker({ onPick }: { onPick: (template: RequestTemplate) => void }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const user = useUser();
  const templates = useTemplates();
  const [isOpen, setIsOpen] = useState(false);

  function pickTemplate(template: RequestTemplate): void {
    setIsOpen(false);
    onPick(template);
  }

  async function deleteTemplate({ id, message }: RequestTemplate): Promise<void> {
    const title = t(sendMessages.deleteTemplate);
    if (await requestConfirmation({ title, message, confirmLabel: t(commonMessages.delete), tone: 'danger' }))
      await send(templateCommands.deleteTemplate, { params: { id }, body: undefined });
  }

  return (
    <>
      <Chip label={t(sendMessages.templates)} icon={BookOpen} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t(sendMessages.templates)} onClose={() => setIsOpen(false)}>
        {templates.map((template) => (
          <View key={template.id} style={styles.line}>
            <RowGroup style={styles.template}>
              <Row
                title={template.message}
                maxTitleLines={MAX_MESSAGE_LINES}
                subtitle={t(requestKindLabels[template.kind])}
                onPress={() => pickTemplate(template)}
              />
            </RowGroup>
            {canEditTemplate(user, template) && (
              <IconButton
                icon={Trash}
                color="secondary"
                label={`${t(sendMessages.deleteTemplate)}: ${template.message}`}
                onPress={() => void deleteTemplate(template)}
              />
            )}
          </View>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  template: { flex: 1 },
});
