import { useRecords, useUser } from '@safety/client/react/record-hooks';
import type { ReactNode } from 'react';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { messages } from './messages';

export function TrackersSection(): ReactNode {
  const t = useTranslate();
  const user = useUser();
  const trackers = useRecords('tracker').filter(({ userId }) => userId === user.id);
  if (trackers.length === 0) return null;
  return (
    <Section title={t(messages.title)} footnote={t(messages.footnote)}>
      <RowGroup>
        {trackers.map(({ id, name }) => (
          <Row key={id} title={name} />
        ))}
      </RowGroup>
    </Section>
  );
}
