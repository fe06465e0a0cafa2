import { Text } from '@mantine/core';
import { useRecords } from '@safety/client/react/record-hooks';
import { useHasSynced, useSession } from '@safety/client/react/session-hooks';
import type { PolicyStep } from '@safety/core/emergencies/ladder';
import { GROUP_NAMES } from '@safety/core/emergencies/messages';
import { rotaCommands } from '@safety/core/rotas/commands';
import type { EscalationPolicy } from '@safety/core/rotas/records';
import { ListOrdered, Pencil, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { AddButton, IconButton } from '../ui/buttons';
import { confirmAction } from '../ui/confirm';
import { t } from '../ui/format';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { EmptyState } from '../ui/states';
import { DataTable } from '../ui/table/data-table';
import type { Column } from '../ui/table/row-table';
import { useEditor } from '../ui/use-editor';
import { PolicyDialog } from './policy-dialog';
import { RotaTabs } from './rota-tabs';
import { TeamPoliciesPanel } from './team-policies-panel';
import { formatStaffName } from './wording';

function StepList({ steps }: { steps: PolicyStep[] }): ReactNode {
  const schedules = useRecords('schedule');
  const users = useRecords('user');
  const listNames = ({ scheduleIds = [], userIds = [], groups }: PolicyStep): string[] => [
    ...schedules.filter(({ id }) => scheduleIds.includes(id)).map(({ name }) => `On duty on ${name}`),
    ...users.filter(({ id }) => userIds.includes(id)).map(formatStaffName),
    ...groups.map((group) => t(GROUP_NAMES[group])),
  ];
  return (
    <>
      {steps.map((step, index) => (
        <Text key={index}>
          {index + 1}. {listNames(step).join(', ')} · {step.timeoutMinutes} min
        </Text>
      ))}
      <Text size="sm" c="dimmed">
        Then all responders, then admins
      </Text>
    </>
  );
}

export function PoliciesPage(): ReactNode {
  const session = useSession();
  const policies = useRecords('escalationPolicy');
  const hasSynced = useHasSynced('people');
  const editor = useEditor();

  function confirmDeletion({ id, name }: EscalationPolicy): void {
    confirmAction({
      title: `Delete ${name}?`,
      message: 'Open emergencies keep the steps that they started with.',
      confirmLabel: 'Delete policy',
      successMessage: 'Policy deleted.',
      onConfirm: () => session.executeCommand(rotaCommands.deletePolicy, { params: { id }, body: undefined }),
    });
  }

  const columns: Column<EscalationPolicy>[] = [
    { header: 'Policy', getSortKey: ({ name }) => name, renderCell: ({ name }) => <b>{name}</b> },
    { header: 'Steps', renderCell: ({ steps }) => <StepList steps={steps} /> },
    {
      header: 'Actions',
      isActions: true,
      renderCell: (policy) => (
        <>
          <IconButton
            icon={Pencil}
            label={`Edit ${policy.name}`}
            onClick={() => editor.openExisting(policy.id)}
          />
          <IconButton icon={Trash2} label={`Delete ${policy.name}`} onClick={() => confirmDeletion(policy)} />
        </>
      ),
    },
  ];

  return (
    <Page
      title="Escalation policies"
      description="A policy says who is alerted first, and who follows if nobody acknowledges."
      actions={<AddButton onClick={editor.openNew}>Add policy</AddButton>}
    >
      <RotaTabs />
      <Panel isFlush>
        <DataTable
          label="Policies"
          columns={columns}
          rows={policies}
          getRowKey={({ id }) => id}
          initialSort={{ header: 'Policy', direction: 'ascending' }}
          isLoading={!hasSynced}
          emptyState={
            <EmptyState icon={ListOrdered} title="Every team follows the default">
              An SOS then wakes every responder in the organization. Add a policy to give a team its own
              steps.
            </EmptyState>
          }
        />
      </Panel>
      {policies.length > 0 && <TeamPoliciesPanel />}
      {editor.props && <PolicyDialog {...editor.props} />}
    </Page>
  );
}
