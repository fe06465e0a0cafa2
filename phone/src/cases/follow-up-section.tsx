import { useCases, useIsParticipant, useOwnActions } from '@safety/client/cases/hooks';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { messages } from './messages';

/** A person's own confidential reports never appear here, where anyone could glance at them. */
export function FollowUpSection(): ReactNode {
  return useIsParticipant() && <FollowUpRow />;
}

function FollowUpRow(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const actions = useOwnActions().data?.items;
  const cases = useCases().data?.items;
  const actionCount = actions?.filter(({ doneAt }) => !doneAt).length;
  const caseCount = cases?.filter(({ isClosed }) => !isClosed).length;
  if (actionCount === 0 && cases?.length === 0) return null;

  const isLoaded = actionCount !== undefined && caseCount !== undefined;
  return (
    <RowGroup>
      <Row
        icon={ListChecks}
        title={t(messages.followUp)}
        subtitle={isLoaded ? t(messages.followUpCounts, { actionCount, caseCount }) : undefined}
        onPress={() => openRoute({ screen: 'FollowUp' })}
      />
    </RowGroup>
  );
}
