import { useIsOffline } from '@safety/client/react/session-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { emergencyEndpoints, type PositionDisclosure } from '@safety/core/emergencies/endpoints';
import { formatEmergencyKind, formatNames } from '@safety/core/emergencies/wording';
import type { ReactNode } from 'react';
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
import { messages } from './messages';

export function DisclosuresSection(): ReactNode {
  const t = useTranslate();
  return (
    <Section title={t(messages.disclosures)}>
      <DisclosureList />
    </Section>
  );
}

function DisclosureList(): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const { data, error, refetch } = useEndpoint(emergencyEndpoints.listPositionDisclosures);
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
  const { openedAt, closedAt, recipientNames } = disclosure;
  return (
    <Row
      title={formatEmergencyKind(disclosure, t)}
      subtitle={formatDateTime(openedAt)}
      trailing={!closedAt && <Annunciator tone="danger" label={t(messages.stillOpen)} />}
    >
      <Text variant="smallStrong">{t(messages.sentTo, { names: formatNames(recipientNames, t) })}</Text>
    </Row>
  );
}
