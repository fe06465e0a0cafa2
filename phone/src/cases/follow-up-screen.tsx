import { useCases, useOwnActions, useUnconfirmedWrites } from '@safety/client/cases/hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { caseMessages } from '@safety/core/cases/messages';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslate } from '../ui/locale';
import { RowGroup } from '../ui/row';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { EmptyState } from '../ui/states';
import { ActionRow } from './action-row';
import { CaseRows } from './case-rows';
import { LoadState } from './load-state';
import { messages } from './messages';

export function FollowUpScreen(): ReactNode {
  const t = useTranslate();
  const now = useServerTime();
  const actionsQuery = useOwnActions();
  const casesQuery = useCases();
  const writes = useUnconfirmedWrites(actionsQuery);
  const actions = actionsQuery.data?.items ?? [];
  const cases = casesQuery.data?.items ?? [];
  const isEmpty = actionsQuery.isSuccess && casesQuery.isSuccess && actions.length + cases.length === 0;

  return (
    <Screen>
      <LoadState query={actionsQuery.isSuccess ? casesQuery : actionsQuery} />
      {isEmpty && <EmptyState icon={ListChecks} title={t(messages.nothingToFollowUp)} />}
      {actions.length > 0 && (
        <Section title={t(messages.myActions)} footnote={t(messages.actionsHint)}>
          <RowGroup>
            {actions.map((action) => (
              <ActionRow key={action.id} action={action} writes={writes} now={now} />
            ))}
          </RowGroup>
        </Section>
      )}
      {cases.length > 0 && (
        <Section title={t(caseMessages.cases)}>
          <CaseRows cases={cases} />
        </Section>
      )}
    </Screen>
  );
}
