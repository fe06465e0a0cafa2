import { Anchor } from '@mantine/core';
import { useRecords } from '@safety/client/react/record-hooks';
import { useHasSynced, useSession } from '@safety/client/react/session-hooks';
import type { Team } from '@safety/core/accounts/records';
import { administrationCommands } from '@safety/core/administration/commands';
import { countBy, identity } from 'es-toolkit';
import { Network, Pencil, Trash2 } from 'lucide-react';
import { useMemo, type ReactNode } from 'react';
import { Link } from 'react-router';
import { Annunciator } from '../../ui/annunciator';
import { AddButton, IconButton } from '../../ui/buttons';
import { confirmAction } from '../../ui/confirm';
import { formatCount, summarizeNames } from '../../ui/format';
import { Page } from '../../ui/page';
import { Panel } from '../../ui/panel';
import { EmptyState } from '../../ui/states';
import { DataTable } from '../../ui/table/data-table';
import type { Column } from '../../ui/table/row-table';
import { useEditor } from '../../ui/use-editor';
import { TeamDialog } from './team-dialog';

interface TeamRow extends Team {
  memberCount: number;
  managerNames: string[];
  responderNames: string[];
  overseerNames: string[];
}

/** Names only active people, since nobody else is alerted. */
function useTeamRows(): TeamRow[] {
  const teams = useRecords('team');
  const users = useRecords('user');
  return useMemo(() => {
    const activeNames = new Map(
      users.filter((user) => user.active).map((user) => [user.id, user.displayName]),
    );
    const listNames = (userIds: string[]): string[] => userIds.flatMap((id) => activeNames.get(id) ?? []);
    const memberCounts = countBy(
      users.flatMap((user) => user.teamIds),
      identity,
    );
    return teams.map((team) => ({
      ...team,
      memberCount: memberCounts[team.id] ?? 0,
      managerNames: listNames(team.managerIds),
      responderNames: listNames(team.responderIds),
      overseerNames: listNames(team.overseerIds),
    }));
  }, [teams, users]);
}

export function TeamsPage(): ReactNode {
  const session = useSession();
  const rows = useTeamRows();
  const hasSynced = useHasSynced('people');
  const editor = useEditor();

  function confirmDeletion({ id, name, memberCount }: TeamRow): void {
    confirmAction({
      title: `Delete ${name}?`,
      message:
        hasSynced && memberCount === 0
          ? 'This team has no members. Its past musters stay in the record.'
          : `Its managers will no longer hear of missed timers for ${hasSynced ? formatCount(memberCount, 'member') : 'its members'}. Members keep their accounts and any other teams.`,
      confirmLabel: 'Delete team',
      successMessage: 'Team deleted.',
      onConfirm: () =>
        session.executeCommand(administrationCommands.deleteTeam, { params: { id }, body: undefined }),
    });
  }

  const renderNames = (names: string[]): ReactNode =>
    summarizeNames(names) || (hasSynced && <Annunciator tone="caution" label="Nobody" />);

  const columns: Column<TeamRow>[] = [
    { header: 'Team', getSortKey: (team) => team.name, renderCell: (team) => <b>{team.name}</b> },
    {
      header: 'Members',
      getSortKey: (team) => team.memberCount,
      renderCell: (team) => (
        <Anchor component={Link} to={`/people?team=${team.id}`}>
          {formatCount(team.memberCount, 'member')}
        </Anchor>
      ),
    },
    { header: 'Managers', renderCell: (team) => renderNames(team.managerNames) },
    { header: 'Responders', renderCell: (team) => renderNames(team.responderNames) },
    { header: 'Overseers', renderCell: (team) => summarizeNames(team.overseerNames) || '–' },
    { header: 'Own emergency number', renderCell: (team) => team.emergencyNumber ?? '–' },
    {
      header: 'Actions',
      isActions: true,
      renderCell: (team) => (
        <>
          <IconButton
            icon={Pencil}
            label={`Edit ${team.name}`}
            onClick={() => editor.openExisting(team.id)}
          />
          <IconButton icon={Trash2} label={`Delete ${team.name}`} onClick={() => confirmDeletion(team)} />
        </>
      ),
    },
  ];

  return (
    <Page
      title="Teams"
      description="A team decides who looks after its members. Put people in teams from the People page."
      actions={<AddButton onClick={editor.openNew}>Add team</AddButton>}
    >
      <Panel isFlush>
        <DataTable
          label="Teams"
          columns={columns}
          rows={rows}
          getRowKey={(team) => team.id}
          getSearchText={(team) => [team.name, ...team.managerNames, ...team.responderNames].join(' ')}
          initialSort={{ header: 'Team', direction: 'ascending' }}
          isLoading={!hasSynced}
          emptyState={
            <EmptyState icon={Network} title="No teams yet">
              Add a team with a manager, so that someone who knows the worker hears first of a missed timer.
            </EmptyState>
          }
        />
      </Panel>
      {editor.props && <TeamDialog {...editor.props} />}
    </Page>
  );
}
