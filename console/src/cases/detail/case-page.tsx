import { Button, Stack, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { isAccessDenied, useCase } from '@safety/client/cases/hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { caseCommands } from '@safety/core/cases/commands';
import { CASES_PATH } from '@safety/core/cases/console-paths';
import { caseKindNames } from '@safety/core/cases/messages';
import { useMutation } from '@tanstack/react-query';
import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { ReportPage } from '../../history/reports/report-page';
import { TypedText } from '../../lists/cells';
import { FactList } from '../../lists/fact-list';
import { QueryPage } from '../../lists/query-page';
import { Columns } from '../../ui/columns';
import { notifyError } from '../../ui/feedback';
import { formatDateTime, t } from '../../ui/format';
import { Page } from '../../ui/page';
import { Panel } from '../../ui/panel';
import { EmptyState } from '../../ui/states';
import { StateAnnunciator } from '../state-annunciator';
import { ActionsPanel } from './actions-panel';
import { CloseDialog } from './close-dialog';
import { LinksPanel } from './links-panel';
import { LogPanel } from './log-panel';
import { MembersPanel } from './members-panel';
import { PeoplePanel } from './people-panel';
import type { CaseProps } from './props';
import { RenameDialog } from './rename-dialog';

/** The page's title is also the tab's, which the browser keeps in its history, so it is not the case's own. */
const PAGE_PROPS = { title: 'Case', parent: { label: 'Cases', path: CASES_PATH } };

function Paragraph({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <div>
      <Title order={3}>{title}</Title>
      <TypedText>{text}</TypedText>
    </div>
  );
}

function SummaryPanel({ details }: CaseProps): ReactNode {
  const { title, kind, isClosed, reporter, openedAt, closure, entries } = details;
  const [reportText] = entries.flatMap(({ event }) => (event.type === 'message' ? event.text : []));
  return (
    <Panel title={title} status={<StateAnnunciator isClosed={isClosed} />}>
      <Stack>
        <FactList
          facts={{
            Kind: t(caseKindNames[kind]),
            Reporter: reporter?.name,
            Opened: formatDateTime(openedAt),
            Closed: closure && formatDateTime(closure.at),
          }}
        />
        {reportText && <Paragraph title="Report" text={reportText} />}
        {closure && <Paragraph title="Cause" text={closure.cause} />}
        {closure && <Paragraph title="Lessons" text={closure.lessons} />}
      </Stack>
    </Panel>
  );
}

function CaseView({ details }: CaseProps): ReactNode {
  const { id, isClosed, readAt } = details;
  const session = useSession();
  const [isRenaming, renameDialog] = useDisclosure();
  const [isClosing, closeDialog] = useDisclosure();
  const reopening = useMutation({
    mutationFn: () =>
      session.executeCommand(caseCommands.updateCase, { params: { id }, body: { action: 'reopen' } }),
    onError: notifyError,
  });
  const actions = (
    <>
      <Button variant="subtle" onClick={renameDialog.open}>
        Rename
      </Button>
      {isClosed ? (
        <Button variant="default" loading={reopening.isPending} onClick={() => reopening.mutate()}>
          Reopen
        </Button>
      ) : (
        <Button variant="default" onClick={closeDialog.open}>
          Close the case
        </Button>
      )}
    </>
  );

  return (
    <ReportPage {...PAGE_PROPS} recordId={id} readAt={readAt} actions={actions}>
      <SummaryPanel details={details} />
      <Columns>
        <Stack>
          <PeoplePanel details={details} />
          <ActionsPanel details={details} />
        </Stack>
        <Stack>
          <MembersPanel details={details} />
          <LinksPanel details={details} />
        </Stack>
      </Columns>
      <LogPanel details={details} />
      {isRenaming && <RenameDialog details={details} onClose={renameDialog.close} />}
      {isClosing && <CloseDialog details={details} onClose={closeDialog.close} />}
    </ReportPage>
  );
}

export function CasePage(): ReactNode {
  const { id = '' } = useParams();
  const query = useCase(id);
  if (isAccessDenied(query)) {
    return (
      <Page {...PAGE_PROPS}>
        <Panel>
          <EmptyState icon={Lock} title="There is no such case, or you are not a member">
            Only a member can invite you.
          </EmptyState>
        </Panel>
      </Page>
    );
  }
  return (
    <QueryPage {...PAGE_PROPS} query={query}>
      {(details) => <CaseView key={details.id} details={details} />}
    </QueryPage>
  );
}
