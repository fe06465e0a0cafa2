import { useRecords } from '@safety/client/react/record-hooks';
import { useHasSynced } from '@safety/client/react/session-hooks';
import type { Category } from '@safety/core/incidents/records';
import { Check, EyeOff, Pencil, Tags } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { AddButton, IconButton } from '../ui/buttons';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { EmptyState } from '../ui/states';
import { DataTable } from '../ui/table/data-table';
import type { Column } from '../ui/table/row-table';
import { useEditor } from '../ui/use-editor';
import { CategoryDialog } from './category-dialog';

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
