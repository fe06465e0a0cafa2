import { joinParts } from '@safety/core/formatting';
import type { IncidentUpdate } from '@safety/core/incidents/records';
import type { ReactNode } from 'react';
import { FactRow } from '../../ui/fact-row';
import { useFormatter, useTranslate } from '../../ui/locale';
import { RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { detailMessages } from './messages';

export function UpdatesSection({ updates }: { updates: IncidentUpdate[] }): ReactNode {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  if (updates.length === 0) return null;
  return (
    <Section title={t(detailMessages.updates)}>
      <RowGroup>
        {[...updates].reverse().map(({ id, at, text, author }) => (
          <FactRow key={id} label={joinParts([author?.name, formatDateTime(at)])}>
            <Text selectable>{text}</Text>
          </FactRow>
        ))}
      </RowGroup>
    </Section>
  );
}
