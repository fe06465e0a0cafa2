import { useServerTime } from '@safety/client/react/use-server-time';
import { caseMessages } from '@safety/core/cases/messages';
import type { ReactNode } from 'react';
import { useTranslate } from '../../ui/locale';
import { RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { ActionRow } from '../action-row';
import { messages } from '../messages';
import type { CaseSectionProps } from './section-props';

export function ActionsSection({ details, writes }: CaseSectionProps): ReactNode {
  const t = useTranslate();
  const now = useServerTime();
  if (details.actions.length === 0) return null;
  return (
    <Section title={t(messages.actions)}>
      <RowGroup>
        {details.actions.map(({ owner, ...action }) => (
          <ActionRow
            key={action.id}
            action={{ caseId: details.id, ...action }}
            ownerName={owner?.name ?? t(caseMessages.noOwner)}
            writes={writes}
            now={now}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
