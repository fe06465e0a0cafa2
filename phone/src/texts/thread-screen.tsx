import { usePendingWrites } from '@safety/client/react/session-hooks';
import { useTextThreads, useThreadConversation } from '@safety/client/texts/hooks';
import { emergencyAlertMessages } from '@safety/core/emergencies/alert-messages';
import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import { KIND_NAMES } from '@safety/core/emergencies/messages';
import { inboxCommands } from '@safety/core/texts/commands';
import { formatThreadTitle } from '@safety/core/texts/conversations';
import { textMessages } from '@safety/core/texts/messages';
import type { TextThread } from '@safety/core/texts/records';
import Phone from 'lucide-react-native/icons/phone';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useSend } from '../shell/requests';
import type { ScreenProps } from '../shell/routes';
import { useExternalApps } from '../shell/use-external-apps';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { Screen } from '../ui/screen';
import { Stack } from '../ui/stack';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/text';
import { SendTextButton, TextRows } from './conversation';
import { messages } from './messages';

export function ThreadScreen({ route }: ScreenProps<'TextThread'>): ReactNode {
  const t = useTranslate();
  const thread = useTextThreads().find(({ id }) => id === route.params.threadId);
  if (thread) return <ThreadDetail key={thread.id} thread={thread} />;
  return (
    <Screen>
      <EmptyState icon={SearchX} title={t(messages.unavailable)} message={t(messages.unavailableHint)} />
    </Screen>
  );
}

function ThreadDetail({ thread }: { thread: TextThread }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const { startCall } = useExternalApps();
  const { id, number, readBy, textCount, ladderStartedAt } = thread;
  const { texts, canCall, canText, isUnderDuress } = useThreadConversation(thread);
  const isReadUnsent = usePendingWrites(id).length > 0;
  const footer = !readBy && (
    <Button
      label={t(textMessages.markRead)}
      isBusy={isReadUnsent}
      onPress={() =>
        void send(inboxCommands.readThread, { params: { id }, body: { action: 'read', textCount } })
      }
    />
  );
  return (
    <Screen footer={footer}>
      <Stack gap="sm">
        <Text role="heading" variant="title">
          {formatThreadTitle(thread, t)}
        </Text>
        {readBy && <Text color="secondary">{t(textMessages.readBy, { name: readBy.name })}</Text>}
        {!readBy && ladderStartedAt && (
          <Banner tone="caution" title={t(textMessages.unread)} message={t(textMessages.unreadHint)} />
        )}
      </Stack>
      <Stack gap="sm">
        <TextRows texts={texts} />
        {canText && <SendTextButton target={{ threadId: id }} />}
        {isUnderDuress && (
          <Banner tone="alarm" title={t(KIND_NAMES.duress)} message={t(emergencyAlertMessages.duressText)} />
        )}
        {canCall && (
          <Button
            label={t(handlingMessages.call)}
            icon={Phone}
            variant="outline"
            onPress={() => startCall(number)}
          />
        )}
      </Stack>
    </Screen>
  );
}
