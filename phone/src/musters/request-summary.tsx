import { useSession } from '@safety/client/react/session-hooks';
import { OUTCOME_NAMES } from '@safety/core/emergencies/messages';
import { boardMessages, requestKindLabels } from '@safety/core/musters/messages';
import type { TeamRequest } from '@safety/core/musters/records';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { RefusedWrites } from '../outbox/refused-writes';
import { SyncedEmptyState } from '../shell/synced-empty-state';
import { Annunciator } from '../ui/annunciator';
import { useFormatter, useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Screen } from '../ui/screen';
import { Inline, Stack } from '../ui/stack';
import { Text, type TextProps } from '../ui/text';
import { describeMusterWrite } from './describe-write';
import { messages } from './messages';

const KIND_ICONS = { checkin: UserCheck, muster: Flag };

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
  const { kind, createdByName, createdAt, closedAt } = request;
  return (
    <Stack gap="sm">
      <Text variant="small" color="secondary">
        {t(boardMessages.sentBy, { name: createdByName, time: formatDateTime(createdAt) })}
      </Text>
      <Inline gap="xs">
        <Annunciator label={t(requestKindLabels[kind])} tone="neutral" icon={KIND_ICONS[kind]} />
        <DrillAnnunciator request={request} />
        {closedAt && <Annunciator label={t(boardMessages.closed)} tone="neutral" icon={Lock} />}
        {children}
      </Inline>
    </Stack>
  );
}

export function RequestSummary({
  request,
  variant = 'title',
}: RequestProps & Pick<TextProps, 'variant'>): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant={variant}>{request.message}</Text>
      <RequestDetails request={request} />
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
