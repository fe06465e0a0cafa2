import { usePressingThreads } from '@safety/client/texts/hooks';
import { formatThreadTitle } from '@safety/core/texts/conversations';
import { textMessages } from '@safety/core/texts/messages';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { Notice } from '../shell/notices';
import { useTranslate } from '../ui/locale';

export function UnreadTextsNotice(): ReactNode {
  const t = useTranslate();
  const threads = usePressingThreads();
  const [first] = threads;
  if (!first) return null;
  return (
    <Notice
      tone={first.isCallForHelp ? 'danger' : 'caution'}
      icon={MessageSquareText}
      title={formatThreadTitle(first, t)}
      message={threads.length > 1 ? t(textMessages.unreadCount, { count: threads.length }) : undefined}
      route={{ screen: 'TextThread', params: { threadId: first.id } }}
    />
  );
}
