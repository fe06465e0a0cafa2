import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import type { Translate } from '@safety/core/i18n';
import { inboxCommands } from '@safety/core/texts/commands';
import { textMessages } from '@safety/core/texts/messages';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { PhoneFeature } from '../shell/feature';
import { TextsSection, TextSubjectButton } from './texts-section';
import { ThreadScreen } from './thread-screen';
import { UnreadTextsNotice } from './unread-notice';

declare module '../shell/routes' {
  interface ScreenParams {
    TextThread: { threadId: string };
  }
}

function describeTextWrite({ command, body }: OutboxEntry, { t }: { t: Translate }): string | undefined {
  const { sendText, readThread } = inboxCommands;
  // It quotes the words, which after a refusal are stored nowhere else.
  if (command === sendText.name) return `${t(textMessages.sendText)} (${sendText.body.parse(body).text})`;
  return command === readThread.name ? t(textMessages.markRead) : undefined;
}

export const textsFeature: PhoneFeature = {
  screens: { TextThread: { title: textMessages.texts, component: ThreadScreen } },
  notices: [UnreadTextsNotice],
  leadingEmergencySections: [TextsSection],
  emergencyActions: [TextSubjectButton],
  alertRoutes: {
    texts: ({ refId }, { view }) =>
      view.get('emergency', refId)
        ? { screen: 'Emergency', params: { emergencyId: refId } }
        : { screen: 'TextThread', params: { threadId: refId } },
  },
  alertIcons: { text: MessageSquareText },
  describeWrite: describeTextWrite,
};
