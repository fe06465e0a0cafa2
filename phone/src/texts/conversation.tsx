import { useServerTime } from '@safety/client/react/use-server-time';
import { joinParts } from '@safety/core/formatting';
import { inboxCommands, MAX_OUTGOING_TEXT_LENGTH, type TextTarget } from '@safety/core/texts/commands';
import { describeTextStatus } from '@safety/core/texts/conversations';
import { textMessages } from '@safety/core/texts/messages';
import type { TextMessage } from '@safety/core/texts/records';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Reply from 'lucide-react-native/icons/reply';
import { useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { useSend } from '../shell/requests';
import { Annunciator } from '../ui/annunciator';
import { Button } from '../ui/button';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { TextPrompt } from '../ui/text-prompt';

export function TextRows({ texts }: { texts: TextMessage[] }): ReactNode {
  const t = useTranslate();
  const { formatAge } = useFormatter();
  const now = useServerTime();
  return (
    <RowGroup>
      {texts.map((text) => {
        const status = describeTextStatus(text, t);
        return (
          <Row
            key={text.id}
            icon={text.author ? Reply : MessageSquareText}
            title={text.text}
            subtitle={joinParts([text.author?.name ?? text.userName, formatAge(text.at, now)])}
          >
            {status && <Annunciator {...status} />}
          </Row>
        );
      })}
    </RowGroup>
  );
}

export function SendTextButton({ target }: { target: TextTarget }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  // Fixed when the sheet opens, so that a double tap sends one text.
  const [id, setId] = useState<string | null>(null);
  const label = t(textMessages.sendText);
  return (
    <>
      <Button label={label} icon={MessageSquareText} variant="outline" onPress={() => setId(createUuid())} />
      {id !== null && (
        <TextPrompt
          isRequired
          action={label}
          label={t(textMessages.message)}
          hint={t(textMessages.sendHint)}
          maxLength={MAX_OUTGOING_TEXT_LENGTH}
          onSubmit={(text) => send(inboxCommands.sendText, { params: { id }, body: { ...target, text } })}
          onClose={() => setId(null)}
        />
      )}
    </>
  );
}
