import { Button } from '@mantine/core';
import { useBoard } from '@safety/client/musters/hooks';
import { useUser } from '@safety/client/react/record-hooks';
import { useHasSynced } from '@safety/client/react/session-hooks';
import { useManagedTeams } from '@safety/client/team/hooks';
import { joinParts } from '@safety/core/formatting';
import { boardMessages, requestMessages } from '@safety/core/musters/messages';
import type { TeamRequest } from '@safety/core/musters/records';
import { canControlRequest } from '@safety/core/musters/requests';
import { isSubset } from 'es-toolkit';
import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { MUSTERS_PATH } from '../../shell/paths';
import { formatDateTime, formatter, t } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { Page } from '../../ui/page';
import { Panel } from '../../ui/panel';
import { EmptyState, LoadingState } from '../../ui/states';
import { RequestAnnunciator, useRequestTitle } from '../request-labels';
import { useManagedRequests } from '../use-requests';
import { BoardActions } from './board-actions';
import classes from './board-page.module.css';
import { BoardReadouts } from './board-readouts';
import { PeoplePanel } from './people-panel';
import { LateAnswersPanel, PointsPanel } from './summary-panels';
import { VisitorsPanel } from './visitors-panel';

const PARENT = { label: 'Musters', path: MUSTERS_PATH };

function RequestBoard({ request }: { request: TeamRequest }): ReactNode {
  const { id, message, createdByName, createdAt, remindedAt, closedAt } = request;
  const { id: userId } = useUser();
  const managedTeamIds = useManagedTeams().map((team) => team.id);
  const board = useBoard(request);
  const hasSynced = useHasSynced('people');
  // Closing on part of the first sync would name the wrong people as missing.
  const canControl = hasSynced && !closedAt && canControlRequest({ userId, managedTeamIds }, request);
  const actions = (
    <>
      <Button component={Link} to={`/reports/musters/${id}`} variant="subtle">
        Printable report
      </Button>
      {canControl && <BoardActions request={request} board={board} />}
    </>
  );
  return (
    <Page
      title={useRequestTitle(request)}
      status={<RequestAnnunciator request={request} />}
      description={joinParts([
        `“${message}”`,
        t(boardMessages.sentBy, { name: createdByName, time: formatDateTime(createdAt) }),
        remindedAt && t(boardMessages.remindedAt, { time: formatter.formatTime(remindedAt) }),
        closedAt && t(boardMessages.frozenAt, { time: formatDateTime(closedAt) }),
      ])}
      parent={PARENT}
      actions={actions}
      width="full"
    >
      {!isSubset(managedTeamIds, request.teamIds) && (
        <Notice tone="accent">{t(requestMessages.partialBoard)}</Notice>
      )}
      {!hasSynced && <Notice tone="caution">Still loading, so these counts may be too low.</Notice>}
      <BoardReadouts request={request} board={board} />
      <div className={classes.layout}>
        <PeoplePanel request={request} board={board} />
        <div className={classes.aside}>
          <LateAnswersPanel request={request} board={board} />
          <PointsPanel board={board} />
          <VisitorsPanel request={request} board={board} />
        </div>
      </div>
    </Page>
  );
}

export function BoardPage(): ReactNode {
  const { requestId } = useParams();
  const request = useManagedRequests().find(({ id }) => id === requestId);
  const hasSynced = useHasSynced('people');
  if (request) return <RequestBoard key={request.id} request={request} />;
  return (
    <Page title="Muster board" parent={PARENT}>
      <Panel>
        {hasSynced ? (
          <EmptyState icon={SearchX} title="This board is not available here">
            Only the team’s managers can open it. Boards older than 30 days are under Reports.
          </EmptyState>
        ) : (
          <LoadingState />
        )}
      </Panel>
    </Page>
  );
}
