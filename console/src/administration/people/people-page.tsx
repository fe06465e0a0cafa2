import { Anchor, NativeSelect, Text } from '@mantine/core';
import { useRecords } from '@safety/client/react/record-hooks';
import { useHasSynced } from '@safety/client/react/session-hooks';
import type { User } from '@safety/core/accounts/records';
import { Users } from 'lucide-react';
import { useMemo, type ReactNode } from 'react';
import { Link } from 'react-router';
import { ROLE_LABELS, ROLE_OPTIONS } from '../../accounts/roles';
import { PhoneNumberText } from '../../emergencies/call-link';
import { ExportMenu } from '../../exports/export-menu';
import { Annunciator } from '../../ui/annunciator';
import { AddButton } from '../../ui/buttons';
import { summarizeNames } from '../../ui/format';
import { Page } from '../../ui/page';
import { Panel } from '../../ui/panel';
import { listOptions } from '../../ui/picker-props';
import { EmptyState } from '../../ui/states';
import { DataTable } from '../../ui/table/data-table';
import type { Column } from '../../ui/table/row-table';
import { useEditor } from '../../ui/use-editor';
import { useSearchParam } from '../../ui/use-search-param';
import { InviteButton } from './invite-button';
import { PasswordLinkDialog, usePasswordLink } from './password-link-dialog';
import { PersonDialog } from './person-dialog';
import { getPersonStatus, PERSON_STATUSES } from './person-status';

interface PersonRow {
  user: User;
  teamNames: string[];
}

const STATUS_OPTIONS = [
  { value: '', label: 'All members' },
  ...(['active', 'deactivated', 'removed'] as const).map((value) => ({
    value,
    label: PERSON_STATUSES[value].label,
  })),
];

const COLUMNS: Column<PersonRow>[] = [
  {
    header: 'Name',
    width: '32%',
    getSortKey: ({ user }) => user.displayName,
    renderCell: ({ user }) => (
      <>
        <Anchor component={Link} to={`/people/${user.id}`} fw={700} underline="hover">
          {user.displayName}
        </Anchor>
        <Text size="sm" c="dimmed">
          {user.email ?? 'Texts only'}
        </Text>
      </>
    ),
  },
  { header: 'Role', getSortKey: ({ user }) => user.role, renderCell: ({ user }) => ROLE_LABELS[user.role] },
  {
    header: 'Teams',
    getSortKey: ({ teamNames }) => teamNames.join(),
    renderCell: ({ teamNames }) => summarizeNames(teamNames) || '–',
  },
  { header: 'Phone', renderCell: ({ user }) => <PhoneNumberText user={user} /> },
  {
    header: 'Status',
    width: 120,
    getSortKey: ({ user }) => getPersonStatus(user),
    renderCell: ({ user }) => <Annunciator {...PERSON_STATUSES[getPersonStatus(user)]} />,
  },
];

function getSearchText({ user, teamNames }: PersonRow): string {
  return [user.displayName, user.email, user.phone, user.phone?.replace(/[^+\d]/g, ''), ...teamNames].join(
    ' ',
  );
}

export function PeoplePage(): ReactNode {
  const users = useRecords('user');
  const teams = useRecords('team');
  const hasSynced = useHasSynced('people');
  const editor = useEditor();
  const passwordLink = usePasswordLink();
  const [status, setStatus] = useSearchParam('status');
  const [role, setRole] = useSearchParam('role');
  const [teamId, setTeamId] = useSearchParam('team');

  const rows = useMemo(() => {
    const teamNamesById = new Map(teams.map(({ id, name }) => [id, name]));
    return users
      .filter((user) => (status ? getPersonStatus(user) === status : !user.departure))
      .filter((user) => (!role || user.role === role) && (!teamId || user.teamIds.includes(teamId)))
      .map((user) => ({ user, teamNames: user.teamIds.flatMap((id) => teamNamesById.get(id) ?? []) }));
  }, [users, teams, status, role, teamId]);

  const teamOptions = listOptions(teams, (team) => team.name);
  const filters = [
    {
      label: 'Role',
      data: [{ value: '', label: 'All roles' }, ...ROLE_OPTIONS],
      value: role,
      setValue: setRole,
    },
    {
      label: 'Team',
      data: [{ value: '', label: 'All teams' }, ...teamOptions],
      value: teamId,
      setValue: setTeamId,
    },
    { label: 'Status', data: STATUS_OPTIONS, value: status, setValue: setStatus },
  ].map(({ label, setValue, ...props }) => (
    <NativeSelect
      key={label}
      aria-label={`Filter by ${label.toLowerCase()}`}
      flex="0 1 150px"
      onChange={(event) => setValue(event.currentTarget.value)}
      {...props}
    />
  ));

  return (
    <Page
      title="People"
      description="Nobody can sign up by themselves. Add each person here and give them their password link."
      actions={
        <>
          <ExportMenu kind="people" />
          <InviteButton />
          <AddButton onClick={editor.openNew}>Add person</AddButton>
        </>
      }
    >
      <Panel isFlush>
        <DataTable
          label="People"
          columns={COLUMNS}
          rows={rows}
          getRowKey={({ user }) => user.id}
          getSearchText={getSearchText}
          initialSort={{ header: 'Name', direction: 'ascending' }}
          filters={filters}
          isLoading={!hasSynced}
          emptyState={
            <EmptyState icon={Users} title="Nobody matches these filters">
              Choose another role, team or status.
            </EmptyState>
          }
        />
      </Panel>
      {editor.props && (
        <PersonDialog
          {...editor.props}
          onCreated={(user) => {
            if (user.email) passwordLink.mutate(user);
          }}
        />
      )}
      <PasswordLinkDialog request={passwordLink} />
    </Page>
  );
}
