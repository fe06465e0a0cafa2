import { useOrg } from '@safety/client/react/record-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { journeyEndpoints } from '@safety/core/journeys/endpoints';
import type { ReactNode } from 'react';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { useOwnJourneys } from './hooks';
import { messages } from './messages';

/** For "What is shared". Renders nothing for someone who has been on no journey. */
export function TrailsSection(): ReactNode {
  const t = useTranslate();
  const { formatDateTime, formatList } = useFormatter();
  const { positionRetentionDays: days } = useOrg();
  const hasJourneys = useOwnJourneys().length > 0;
  const disclosures = useEndpoint(journeyEndpoints.listDisclosures).data?.items ?? [];
  if (!hasJourneys && disclosures.length === 0) return null;
  return (
    <Section title={t(messages.trails)} footnote={t(messages.trailsFootnote, { days })}>
      {disclosures.length > 0 && (
        <RowGroup>
          {disclosures.map(({ id, title, departedAt, readerNames }) => (
            <Row key={id} title={title} subtitle={departedAt ? formatDateTime(departedAt) : undefined}>
              {readerNames.length > 0 && (
                <Text variant="small">{t(messages.readers, { names: formatList(readerNames) })}</Text>
              )}
            </Row>
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
