import { useCases, useOwnActions } from '@safety/client/cases/hooks';
import { useUser } from '@safety/client/react/record-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { getCasePath } from '@safety/core/cases/console-paths';
import { caseKindNames } from '@safety/core/cases/messages';
import { canOpenCase } from '@safety/core/cases/opening';
import type { CaseSummary, OwnAction } from '@safety/core/cases/views';
import { FolderLock } from 'lucide-react';
import type { ReactNode } from 'react';
import { LinkCell, TimeCell } from '../lists/cells';
import { AddButton } from '../ui/buttons';
import { Checklist } from '../ui/checklist';
import { t } from '../ui/format';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { EmptyState, QueryResult } from '../ui/states';
import { DataTable } from '../ui/table/data-table';
import type { Column } from '../ui/table/row-table';
import { useEditor } from '../ui/use-editor';
import { ActionRow } from './action-row';
import { NewCaseDialog } from './new-case-dialog';
import { StateAnnunciator } from './state-annunciator';

const COLUMNS: Column<CaseSummary>[] = [
  {
    header: 'Case',
    renderCell: ({ id, title, kind }) => (
      <LinkCell path={getCasePath(id)} title={title} detail={t(caseKindNames[kind])} />
    ),
  },
  { header: 'State', renderCell: ({ isClosed }) => <StateAnnunciator isClosed={isClosed} /> },
  { header: 'Open actions', renderCell: ({ openActionCount }) => openActionCount },
  { header: 'Opened', renderCell: ({ openedAt }) => <TimeCell at={openedAt} /> },
  { header: 'Latest entry', renderCell: ({ updatedAt }) => <TimeCell at={updatedAt} /> },
];

const EMPTY_STATE = (
  <EmptyState icon={FolderLock} title="You are not a member of any case">
    Open one from an incident or an emergency, or ask one of its members to invite you.
  </EmptyState>
);

function OwnActionsPanel({ actions }: { actions: OwnAction[] }): ReactNode {
  const now = useServerTime();
  const openActions = actions.filter(({ doneAt }) => !doneAt);
  if (openActions.length === 0) return null;
  return (
    <Panel title="My actions" isFlush>
      <Checklist>
        {openActions.map((action) => (
          <ActionRow key={action.id} action={action} now={now} />
        ))}
      </Checklist>
    </Panel>
  );
}

export function CasesPage(): ReactNode {
  const editor = useEditor();
  const casesQuery = useCases();
  const actionsQuery = useOwnActions();
  return (
    <Page
      title="Cases"
      description="Private records of crises, investigations and confidential reports. You see only those of which you are a member."
      actions={canOpenCase(useUser().role) && <AddButton onClick={editor.openNew}>Open a case</AddButton>}
    >
      <QueryResult query={actionsQuery}>{({ items }) => <OwnActionsPanel actions={items} />}</QueryResult>
      <Panel isFlush>
        <QueryResult query={casesQuery}>
          {({ items }) => (
            <DataTable
              label="Cases"
              columns={COLUMNS}
              rows={items}
              getRowKey={({ id }) => id}
              getSearchText={({ title }) => title}
              emptyState={EMPTY_STATE}
            />
          )}
        </QueryResult>
      </Panel>
      {editor.props && <NewCaseDialog {...editor.props} />}
    </Page>
  );
}
