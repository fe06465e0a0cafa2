import { Checkbox, Textarea, TextInput } from '@mantine/core';
import { useRecords } from '@safety/client/react/record-hooks';
import { useHasSynced, useSession } from '@safety/client/react/session-hooks';
import { incidentCommands } from '@safety/core/incidents/commands';
import type { Category } from '@safety/core/incidents/records';
import { Check, EyeOff, Pencil, Tags } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { AddButton, IconButton } from '../ui/buttons';
import { FormDialog } from '../ui/form';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { EmptyState } from '../ui/states';
import { DataTable } from '../ui/table/data-table';
import type { Column } from '../ui/table/row-table';
import { useEditor, type EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';

function CategoryDialog({ id, onClose }: EditorProps): ReactNode {
  const session = useSession();
  const [category] = useState(() => session.view.get('category', id));
  const { name = '', definition = '', active = true } = category ?? {};
  const form = useSchemaForm({
    schema: incidentCommands.saveCategory.body,
    initialValues: { name, definition, active },
    submit: (body) => session.executeCommand(incidentCommands.saveCategory, { params: { id }, body }),
    successMessage: 'Category saved.',
    onSuccess: onClose,
  });
  const { getInputProps } = form.fields;
  return (
    <FormDialog
      title={category ? `Edit ${name}` : 'Add category'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextInput label="Name" autoComplete="off" data-autofocus {...getInputProps('name')} />
      <Textarea
        label="Definition"
        description="One sentence that helps a person in the field choose."
        minRows={3}
        autosize
        {...getInputProps('definition')}
      />
      <Checkbox
        label="Offer it for new reports"
        description="Past incidents keep a retired category."
        {...getInputProps('active', { type: 'checkbox' })}
      />
    </FormDialog>
  );
}

export function CategoriesPage(): ReactNode {
  const categories = useRecords('category');
  const hasSynced = useHasSynced('essentials');
  const editor = useEditor();

  const columns: Column<Category>[] = [
    {
      header: 'Category',
      width: '26%',
      getSortKey: ({ name }) => name,
      renderCell: ({ name }) => <b>{name}</b>,
    },
    { header: 'Definition', renderCell: ({ definition }) => definition },
    {
      header: 'Status',
      getSortKey: ({ active }) => Number(!active),
      renderCell: ({ active }) =>
        active ? (
          <Annunciator tone="neutral" icon={Check} label="In use" />
        ) : (
          <Annunciator tone="caution" icon={EyeOff} label="Retired" />
        ),
    },
    {
      header: 'Actions',
      isActions: true,
      renderCell: ({ id, name }) => (
        <IconButton icon={Pencil} label={`Edit ${name}`} onClick={() => editor.openExisting(id)} />
      ),
    },
  ];

  return (
    <Page
      title="Categories"
      description="People choose from this list when they report an incident, and see each definition."
      actions={<AddButton onClick={editor.openNew}>Add category</AddButton>}
    >
      <Panel isFlush>
        <DataTable
          label="Categories"
          columns={columns}
          rows={categories}
          getRowKey={({ id }) => id}
          getSearchText={({ name, definition }) => `${name} ${definition}`}
          initialSort={{ header: 'Category', direction: 'ascending' }}
          isLoading={!hasSynced}
          emptyState={
            <EmptyState icon={Tags} title="No categories">
              Nobody can report an incident until you add one.
            </EmptyState>
          }
        />
      </Panel>
      {editor.props && <CategoryDialog {...editor.props} />}
    </Page>
  );
}
