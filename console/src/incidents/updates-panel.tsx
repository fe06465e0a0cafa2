import { Button, Textarea } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { incidentCommands } from '@safety/core/incidents/commands';
import type { Incident, IncidentUpdate } from '@safety/core/incidents/records';
import { updateInputSchema } from '@safety/core/incidents/review';
import type { ReactNode } from 'react';
import { SecondaryLine, TimeCell, TypedText } from '../lists/cells';
import { FormDialog } from '../ui/form';
import { Panel } from '../ui/panel';
import { RowTable, type Column } from '../ui/table/row-table';
import { useEditor, type EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';

const COLUMNS: Column<IncidentUpdate>[] = [
  { header: 'Added', width: 130, renderCell: ({ at }) => <TimeCell at={at} /> },
  {
    header: 'Update',
    renderCell: ({ text, author }) => (
      <>
        <TypedText>{text}</TypedText>
        {author && <SecondaryLine>{author.name}</SecondaryLine>}
      </>
    ),
  },
];

function UpdateDialog({
  incidentId,
  id: updateId,
  onClose,
}: EditorProps & { incidentId: string }): ReactNode {
  const session = useSession();
  const form = useSchemaForm({
    schema: updateInputSchema,
    initialValues: { text: '' },
    submit: (body) =>
      session.executeCommand(incidentCommands.addUpdate, { params: { id: incidentId, updateId }, body }),
    successMessage: 'Update added.',
    onSuccess: onClose,
  });
  return (
    <FormDialog title="Add update" form={form} submitLabel="Add" onClose={onClose}>
      <Textarea
        label="What has changed?"
        description="Everyone who can see the incident can read it, with your name."
        rows={4}
        data-autofocus
        {...form.fields.getInputProps('text')}
      />
    </FormDialog>
  );
}

export function UpdatesPanel({
  incident: { id, updates },
  canAdd,
}: {
  incident: Incident;
  canAdd: boolean;
}): ReactNode {
  const editor = useEditor();
  const addButton = (
    <Button variant="default" onClick={editor.openNew}>
      Add update
    </Button>
  );
  return (
    <>
      <Panel
        title="Updates"
        description={updates.length === 0 && 'None yet.'}
        actions={canAdd && addButton}
        isFlush
      >
        {updates.length > 0 && (
          <RowTable
            label="Updates"
            columns={COLUMNS}
            rows={updates.toReversed()}
            getRowKey={(update) => update.id}
          />
        )}
      </Panel>
      {editor.props && <UpdateDialog incidentId={id} {...editor.props} />}
    </>
  );
}
