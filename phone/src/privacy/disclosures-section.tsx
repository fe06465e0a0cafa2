import { useUser } from '@safety/client/react/record-hooks';
import { useIsOffline, useSession } from '@safety/client/react/session-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { useServerTime } from '@safety/client/react/use-server-time';
import { createViewSelector } from '@safety/client/view-selector';
import { emergencyEndpoints, type PositionDisclosure } from '@safety/core/emergencies/endpoints';
import { formatEmergencyKind, formatNames } from '@safety/core/emergencies/wording';
import { EMERGENCY_SOURCE_TYPES } from '@safety/core/emergency-sources';
import { SECOND_MS } from '@safety/core/time';
import { useEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useValueWhileFocused } from '../shell/focus-hooks';
import { describeError } from '../shell/requests';
import { Annunciator } from '../ui/annunciator';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useFormatter, useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { LoadingState } from '../ui/states';
import { Text } from '../ui/text';
import { accessMessages } from './access-messages';
import { messages } from './messages';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

export function DisclosuresSection(): ReactNode {
  const t = useTranslate();
  return (
    <Section title={t(messages.disclosures)}>
      <DisclosureList />
    </Section>
  );
}

/** Staff can open an emergency, or pass one on, without any change to the user's records, so it also polls. */
function useRefetchOnChange(refetch: () => Promise<unknown>): void {
  const { view } = useSession();
  const { id: userId } = useUser();
  const pollTime = useValueWhileFocused(useServerTime(POLL_INTERVAL_MS));
  const selectProgressKey = useMemo(
    () =>
      createViewSelector(view, [...EMERGENCY_SOURCE_TYPES], () => {
        const sources = EMERGENCY_SOURCE_TYPES.flatMap((type) => view.list(type));
        return JSON.stringify(
          sources.filter((source) => source.userId === userId).map(({ progress }) => progress),
        );
      }),
    [view, userId],
  );
  const progressKey = useSyncExternalStore(view.subscribe, selectProgressKey);
  useEffect(() => void refetch(), [refetch, pollTime, progressKey]);
}

function DisclosureList(): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const { data, error, refetch } = useEndpoint(emergencyEndpoints.listPositionDisclosures);
  useRefetchOnChange(refetch);
  if (data?.items.length === 0) return <Text color="secondary">{t(messages.noDisclosures)}</Text>;
  if (data) {
    return (
      <RowGroup>
        {data.items.map((disclosure) => (
          <DisclosureRow key={disclosure.id} disclosure={disclosure} />
        ))}
      </RowGroup>
    );
  }
  if (isOffline) return <Text color="secondary">{t(messages.needsConnection)}</Text>;
  if (!error) return <LoadingState />;
  return (
    <Banner tone="caution" title={describeError(error, t)}>
      <Button variant="outline" label={t(commonMessages.retry)} onPress={() => void refetch()} />
    </Banner>
  );
}

function DisclosureRow({ disclosure }: { disclosure: PositionDisclosure }): ReactNode {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { openedAt, closedAt, recipientNames, readerNames } = disclosure;
  return (
    <Row
      title={formatEmergencyKind(disclosure, t)}
      subtitle={formatDateTime(openedAt)}
      trailing={!closedAt && <Annunciator tone="danger" label={t(messages.stillOpen)} />}
    >
      {recipientNames.length > 0 && (
        <Text variant="smallStrong">{t(messages.sentTo, { names: formatNames(recipientNames, t) })}</Text>
      )}
      {readerNames.length > 0 && (
        <Text variant="smallStrong">
          {t(accessMessages.sosReaders, { names: formatNames(readerNames, t) })}
        </Text>
      )}
    </Row>
  );
}
