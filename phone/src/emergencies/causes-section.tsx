import { sortBySeriousness, type Cause } from '@safety/core/emergencies/causes';
import { formatCauseStatus, formatEmergencyKind } from '@safety/core/emergencies/wording';
import { joinParts } from '@safety/core/formatting';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { KIND_ICONS } from './kind-annunciator';
import { messages } from './messages';

/** Renders nothing for a single cause, which the summary already shows. */
export function CausesSection({ causes, now }: { causes: Cause[]; now: number }): ReactNode {
  const t = useTranslate();
  const { formatRecentTime } = useFormatter();
  if (causes.length < 2) return null;
  return (
    <Section title={t(messages.causes)}>
      <RowGroup>
        {sortBySeriousness(causes).map(({ id, kind, task, openedAt, endedAt, finding }) => (
          <Row
            key={id}
            icon={KIND_ICONS[kind]}
            title={formatEmergencyKind({ kind, drill: false }, t)}
            subtitle={joinParts([formatRecentTime(openedAt, now), task])}
          >
            <Annunciator
              tone={endedAt ? 'neutral' : 'danger'}
              label={formatCauseStatus({ endedAt, finding }, t)}
            />
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}
