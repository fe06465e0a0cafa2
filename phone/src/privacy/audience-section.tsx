import { useRecords } from '@safety/client/react/record-hooks';
import { useIsOffline } from '@safety/client/react/session-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { emergencyEndpoints } from '@safety/core/emergencies/endpoints';
import { formatNames } from '@safety/core/emergencies/wording';
import { listReadersEndpoint } from '@safety/core/privacy/endpoints';
import type { Reader } from '@safety/core/privacy/records';
import { partition, sumBy } from 'es-toolkit';
import Siren from 'lucide-react-native/icons/siren';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';
import Webhook from 'lucide-react-native/icons/webhook';
import { useEffect, type ReactNode } from 'react';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { accessMessages } from './access-messages';
import { messages } from './messages';
import { formatReaderName } from './reader-name';

export function AudienceSection(): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const { data: cover, isError } = useEndpoint(emergencyEndpoints.getOwnCover);
  const { data: readers, refetch } = useEndpoint(listReadersEndpoint);
  const accessNotices = useRecords('accessNotice');
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, accessNotices]);

  const areNamesUnavailable = !cover && (isOffline || isError);
  const [people, services] = partition(readers?.items ?? [], ({ type }) => type === 'person');
  const listNames = (items: Reader[]): string[] => items.map((reader) => formatReaderName(reader, t));
  return (
    <Section
      title={t(messages.whoSeesWhat)}
      footnote={areNamesUnavailable ? t(messages.namesNeedConnection) : undefined}
    >
      <RowGroup>
        <Row icon={Users} title={t(messages.managers)} subtitle={t(messages.managersSee)}>
          {readers && <NameList names={listNames(people)} />}
        </Row>
        <Row icon={Siren} title={t(messages.alertedPeople)} subtitle={t(messages.alertedPeopleSee)}>
          {cover && (
            <NameList
              names={cover.sos.flatMap(({ people }) => people.map(({ name }) => name))}
              totalCount={sumBy(cover.sos, ({ personCount }) => personCount)}
            />
          )}
        </Row>
        {services.length > 0 && (
          <Row icon={Webhook} title={t(accessMessages.webhooks)} subtitle={t(accessMessages.webhooksSee)}>
            <NameList names={listNames(services)} />
          </Row>
        )}
        <Row icon={UserCog} title={t(messages.admins)} subtitle={t(messages.adminsSee)} />
      </RowGroup>
    </Section>
  );
}

function NameList({ names, totalCount = names.length }: { names: string[]; totalCount?: number }): ReactNode {
  const t = useTranslate();
  return (
    <Text variant="smallStrong">
      {totalCount > 0 ? formatNames(names, t, totalCount) : t(messages.nobody)}
    </Text>
  );
}
