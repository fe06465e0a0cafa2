import { Button } from '@mantine/core';
import { useArchivedRecords } from '@safety/client/archive/hooks';
import { useBoard, useManagedRequests } from '@safety/client/musters/hooks';
import { useHasSynced } from '@safety/client/react/session-hooks';
import type { TeamRequest } from '@safety/core/musters/records';
import { findRequest } from '@safety/core/musters/requests';
import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { Page } from '../../ui/page';
import { Panel } from '../../ui/panel';
import { EmptyState, LoadingState, QueryResult } from '../../ui/states';
import { BoardActions } from './board-actions';
import { BOARD_PARENT, BoardFrame } from './board-frame';
import classes from './board-page.module.css';
import { BoardReadouts } from './board-readouts';
import { NoticeBoard } from './notice-board';
import { PeoplePanel } from './people-panel';
import { LateAnswersPanel, PointsPanel } from './summary-panels';
import { VisitorsPanel } from './visitors-panel';

function RollCallBoard({ request }: { request: TeamRequest }): ReactNode {
  const archive = useArchivedRecords(request);
  const board = useBoard(request, archive?.data);
  const reportLink = (
    <Button component={Link} to={`/reports/musters/${request.id}`} variant="subtle">
      Printable report
    </Button>
  );
  if (archive && !archive.data)
    return (
      <BoardFrame request={request} links={reportLink} controls={null}>
        <QueryResult query={archive}>{() => null}</QueryResult>
      </BoardFrame>
    );
  return (
    <BoardFrame
      request={request}
      links={reportLink}
      controls={<BoardActions request={request} board={board} />}
    >
      <BoardReadouts request={request} board={board} />
      <div className={classes.layout}>
        <PeoplePanel request={request} board={board} />
        <div className={classes.aside}>
          <LateAnswersPanel request={request} board={board} />
          <PointsPanel board={board} />
          <VisitorsPanel request={request} board={board} />
        </div>
      </div>
    </BoardFrame>
  );
}

export function BoardPage(): ReactNode {
  const { requestId } = useParams();
  const request = findRequest(useManagedRequests(), requestId);
  const hasSynced = useHasSynced('people');
  if (request?.kind === 'notice') return <NoticeBoard key={request.id} notice={request} />;
  if (request) return <RollCallBoard key={request.id} request={request} />;
  return (
    <Page title="Muster board" parent={BOARD_PARENT}>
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
