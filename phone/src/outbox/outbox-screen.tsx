import {
  countUnsentWrites,
  isPending,
  type PendingEntry,
  type RefusedEntry,
  type SetAsideEntry,
} from '@safety/client/outbox/outbox-entry';
import { useOutboxEntries, useSession, useUploadFraction } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { incidentRefusals } from '@safety/core/incidents/refusals';
import { formatRefusal } from '@safety/core/problem';
import { MINUTE_MS } from '@safety/core/time';
import { FlashList } from '@shopify/flash-list';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Annunciator } from '../ui/annunciator';
import { Button } from '../ui/button';
import { requestConfirmation } from '../ui/confirmation';
import { useFormatter, useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Row } from '../ui/row';
import { Screen } from '../ui/screen';
import { Inline, Stack } from '../ui/stack';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/text';
import { showToast } from '../ui/toast';
import { DismissButton } from './dismiss-button';
import { useDescribeWrite, useRefusedEntries, useSetAsideEntries } from './hooks';
import { messages } from './messages';
import { findSetAsideTitle } from './set-aside-title';
import { UnsentAnnunciator } from './unsent-annunciator';

export function OutboxScreen(): ReactNode {
  const t = useTranslate();
  const now = useServerTime(MINUTE_MS);
  const pendingEntries = useOutboxEntries().filter(isPending);
  const entries = [...useSetAsideEntries(), ...useRefusedEntries(), ...pendingEntries];
  if (entries.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={CloudCheck}
          iconColor="safe"
          title={t(messages.nothingWaiting)}
          message={t(messages.nothingWaitingHint)}
        />
      </Screen>
    );
  }
  return (
    <Screen layout="fill" footer={pendingEntries.length > 0 && <SendNowButton />}>
      <FlashList
        data={entries}
        keyExtractor={({ idempotencyKey }) => idempotencyKey}
        renderItem={({ item }) =>
          item.state !== 'setAside' ? (
            <EntryRow entry={item} now={now} />
          ) : (
            <SetAsideRow entry={item} now={now} />
          )
        }
      />
    </Screen>
  );
}

function EntryRow({ entry, now }: { entry: PendingEntry | RefusedEntry; now: number }): ReactNode {
  const t = useTranslate();
  const { formatAge } = useFormatter();
  const describeWrite = useDescribeWrite();
  const isStorageFull = useStore(useSession().outbox.state, (state) => state.isServerStorageFull);

  return (
    <Row title={describeWrite(entry)}>
      <Stack gap="sm">
        <Inline>
          <EntryStatus entry={entry} />
          <Text variant="small" color="secondary">
            {formatAge(entry.issuedAt, now)}
          </Text>
        </Inline>
        {isStorageFull && isPending(entry) && entry.lane === 'photos' && (
          <Text variant="small">{t(incidentRefusals.storageFull)}</Text>
        )}
        {entry.state === 'refused' && (
          <>
            <Text variant="small">{formatRefusal(entry.problem, t)}</Text>
            <DismissButton entry={entry} />
          </>
        )}
      </Stack>
    </Row>
  );
}

function SetAsideRow({ entry, now }: { entry: SetAsideEntry; now: number }): ReactNode {
  const t = useTranslate();
  const { formatAge } = useFormatter();
  const { outbox, ports } = useSession();
  const title = t(findSetAsideTitle([entry]) ?? messages.setAside);

  async function discardEntry(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title,
      message: t(messages.discardSetAside),
      confirmLabel: t(commonMessages.discard),
      tone: 'danger',
    });
    if (isConfirmed) await outbox.deleteSetAsideEntry(entry);
  }

  return (
    <Row title={title} subtitle={entry.issuedAt ? formatAge(entry.issuedAt, now) : undefined}>
      <Stack gap="sm">
        <Text variant="small">{t(messages.setAsideHint)}</Text>
        <Button
          variant="outline"
          tone="neutral"
          label={t(commonMessages.discard)}
          onPress={() => void discardEntry().catch(ports.reportError)}
        />
      </Stack>
    </Row>
  );
}

function EntryStatus({ entry }: { entry: PendingEntry | RefusedEntry }): ReactNode {
  const t = useTranslate();
  const fraction = useUploadFraction(entry);
  if (entry.state === 'refused') return <Annunciator tone="danger" label={t(messages.notAccepted)} />;
  if (fraction === null) return <UnsentAnnunciator />;
  return <Annunciator tone="accent" icon={CloudUpload} label={t(messages.uploadProgress, { fraction })} />;
}

function SendNowButton(): ReactNode {
  const session = useSession();
  const t = useTranslate();
  const [isSending, setIsSending] = useState(false);

  async function sendWrites(): Promise<void> {
    setIsSending(true);
    await session.refresh();
    setIsSending(false);
    if (countUnsentWrites(session.outbox.state.getState().entries) > 0)
      showToast(t(messages.stillWaiting), 'caution');
  }

  return (
    <Button
      icon={CloudUpload}
      label={t(messages.sendNow)}
      isBusy={isSending}
      onPress={() => void sendWrites()}
    />
  );
}
