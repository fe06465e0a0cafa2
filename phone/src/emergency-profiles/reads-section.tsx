import { useEndpoint } from '@safety/client/react/use-endpoint';
import { profileEndpoints } from '@safety/core/emergency-profiles/endpoints';
import type { ReactNode } from 'react';
import { QueryState } from '../shell/query-state';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { messages } from './messages';

export function ProfileReadsSection(): ReactNode {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const query = useEndpoint(profileEndpoints.listOwnProfileReads);
  const reads = query.data?.items;
  return (
    <Section title={t(messages.reads)} footnote={t(messages.audience)}>
      <QueryState query={query} />
      {reads?.length === 0 && <Text color="secondary">{t(messages.noReads)}</Text>}
      {reads && reads.length > 0 && (
        <RowGroup>
          {reads.map(({ readerName, readCount: count, lastReadAt }, index) => (
            <Row
              key={index}
              title={readerName}
              subtitle={t(messages.readTimes, { count, time: formatDateTime(lastReadAt) })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
