import { NativeSelect, Text } from '@mantine/core';
import { useRecords } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { POLICY_KINDS, type Team } from '@safety/core/accounts/records';
import { administrationCommands } from '@safety/core/administration/commands';
import { KIND_NAMES } from '@safety/core/emergencies/messages';
import { mapValues, pickBy } from 'es-toolkit';
import { Network, Pencil } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { IconButton } from '../ui/buttons';
import { FormDialog } from '../ui/form';
import { t } from '../ui/format';
import { Panel } from '../ui/panel';
import { listOptions } from '../ui/picker-props';
import { EmptyState } from '../ui/states';
import { DataTable } from '../ui/table/data-table';
import type { Column } from '../ui/table/row-table';
import { convertBlankToNull, useSchemaForm } from '../ui/use-schema-form';

const DEFAULT_LABEL = 'Default';
const policyIdsSchema = z.record(z.enum(POLICY_KINDS), z.string().nullable());

function TeamPoliciesDialog({ team, onClose }: { team: Team; onClose: () => void }): ReactNode {
  const session = useSession();
  const options = [
    { value: '', label: DEFAULT_LABEL },
    ...listOptions(useRecords('escalationPolicy'), ({ name }) => name),
  ];
  const form = useSchemaForm({
    schema: policyIdsSchema,
    initialValues: { sos: '', timer: '', help: '', ...team.policyIds },
    toInput: (values) => mapValues(values, convertBlankToNull),
    submit(input): Promise<unknown> {
      const policyIds = pickBy(input, (_policyId, kind) => form.fields.isDirty(kind));
      return session.executeCommand(administrationCommands.updateTeam, {
        params: { id: team.id },
        body: { policyIds },
      });
    },
    successMessage: 'Policies saved.',
    onSuccess: onClose,
  });
  return (
    <FormDialog title={`Policies of ${team.name}`} form={form} submitLabel="Save" onClose={onClose}>
      {POLICY_KINDS.map((kind) => (
        <NativeSelect
          key={kind}
          label={t(KIND_NAMES[kind])}
          data={options}
          {...form.fields.getInputProps(kind)}
        />
      ))}
      <Text size="sm" c="dimmed">
        Duress, wrong PINs and emergencies that staff open follow the SOS policy. Overdue journeys follow the
        one for a missed check-in.
      </Text>
    </FormDialog>
  );
}

export function TeamPoliciesPanel(): ReactNode {
  const teams = useRecords('team');
  const policies = useRecords('escalationPolicy');
  const [editedTeam, setEditedTeam] = useState<Team | null>(null);
  const columns: Column<Team>[] = [
    { header: 'Team', getSortKey: ({ name }) => name, renderCell: ({ name }) => <b>{name}</b> },
    ...POLICY_KINDS.map((kind) => ({
      header: t(KIND_NAMES[kind]),
      renderCell: ({ policyIds }: Team) =>
        policies.find(({ id }) => id === policyIds[kind])?.name ?? DEFAULT_LABEL,
    })),
    {
      header: 'Actions',
      isActions: true,
      renderCell: (team) => (
        <IconButton
          icon={Pencil}
          label={`Choose policies for ${team.name}`}
          onClick={() => setEditedTeam(team)}
        />
      ),
    },
  ];
  return (
    <Panel
      title="Which policy each team follows"
      description="Readiness shows who that would wake, at any time."
      isFlush
    >
      <DataTable
        label="Teams"
        columns={columns}
        rows={teams}
        getRowKey={({ id }) => id}
        getSearchText={({ name }) => name}
        initialSort={{ header: 'Team', direction: 'ascending' }}
        emptyState={<EmptyState icon={Network} title="No teams yet" />}
      />
      {editedTeam && <TeamPoliciesDialog team={editedTeam} onClose={() => setEditedTeam(null)} />}
    </Panel>
  );
}
