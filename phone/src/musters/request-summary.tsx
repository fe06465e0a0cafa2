import { useSession } from '@safety/client/react/session-hooks';
import { OUTCOME_NAMES } from '@safety/core/emergencies/messages';
import { joinParts } from '@safety/core/formatting';
import { boardMessages, requestKindLabels } from '@safety/core/musters/messages';
import type { TeamRequest } from '@safety/core/musters/records';
import { getLocalMessage } from '@safety/core/musters/requests';
import { noticeMessages, sendMessages } from '@safety/core/musters/send-messages';
import { formatClosedLabel } from '@safety/core/musters/wording';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { PropsWithChildren, ReactNode } from 'react';
import { RefusedWrites } from '../outbox/refused-writes';
import { SyncedEmptyState } from '../shell/synced-empty-state';
import { Annunciator } from '../ui/annunciator';
import { useFormatter, useLanguage, useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Screen } from '../ui/screen';
import { Inline, Stack } from '../ui/stack';
import { Text, type TextProps } from '../ui/text';
import { describeMusterWrite } from './describe-write';
import { messages } from './messages';

/** In a row. A whole briefing would fill a small screen. */
export const MAX_MESSAGE_LINES = 4;

const KIND_ICONS = { notice: Megaphone, checkin: UserCheck, muster: Flag };

interface RequestProps {
  request: TeamRequest;
}

export function DrillAnnunciator({ request }: RequestProps): ReactNode {
  const t = useTranslate();
  return request.drill && <Annunciator label={t(OUTCOME_NAMES.drill)} tone="accent" />;
}

/** Who sent the request, and its annunciators followed by `children`. */
export function RequestDetails({ request, children }: RequestProps & { children?: ReactNode }): ReactNode {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { kind, createdByName, createdAt, closedAt, urgent, expiresAt } = request;
  return (
    <Stack gap="sm">
      <Text variant="small" color="secondary">
        {joinParts([
          t(boardMessages.sentBy, { name: createdByName, time: formatDateTime(createdAt) }),
          expiresAt && t(noticeMessages.until, { time: formatDateTime(expiresAt) }),
        ])}
      </Text>
      <Inline gap="xs">
        <Annunciator label={t(requestKindLabels[kind])} tone="neutral" icon={KIND_ICONS[kind]} />
        {urgent && <Annunciator label={t(sendMessages.urgent)} tone="caution" />}
        <DrillAnnunciator request={request} />
        {closedAt && <Annunciator label={formatClosedLabel(request, t)} tone="neutral" icon={Lock} />}
        {children}
      </Inline>
    </Stack>
  );
}

export function RequestSummary({
  request,
  variant = 'title',
  children,
}: PropsWithChildren<RequestProps & Pick<TextProps, 'variant'>>): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant={variant}>{getLocalMessage(request, useLanguage())}</Text>
      <RequestDetails request={request}>{children}</RequestDetails>
    </Stack>
  );
}

export function MissingRequestScreen({ requestId }: { requestId: string }): ReactNode {
  const t = useTranslate();
  const session = useSession();
  const action = { label: t(commonMessages.retry), onPress: () => void session.refresh() };
  return (
    <Screen>
      <RefusedWrites recordType="request" recordId={requestId} describeWrite={describeMusterWrite} />
      <SyncedEmptyState
        icon={ClipboardX}
        title={t(messages.unavailable)}
        message={t(messages.unavailableHint)}
        action={action}
      />
    </Screen>
  );
}
