import { NativeSelect, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { nameSchema } from '@safety/core/fields';
import { DATE_ORDERS, type ColumnMapping, type ImportOptions } from '@safety/core/imports/report';
import { union } from 'es-toolkit';
import type { ReactNode } from 'react';
import { compareText } from '../ui/format';
import { Panel } from '../ui/panel';
import { SectionCaption } from '../ui/section-caption';

const GRID_COLUMNS = { base: 1, xs: 2, md: 3, lg: 4 };

const DATE_ORDER_OPTIONS = [
  { value: 'day-first', label: 'Day first: 31/12/2025' },
  { value: 'month-first', label: 'Month first: 12/31/2025' },
];

const TIME_ZONES = union(['UTC'], Intl.supportedValuesOf('timeZone'));

interface OptionsProps {
  /** What the user has chosen. */
  options: ImportOptions;
  /** Also has those that the server remembers from the source's last import. */
  appliedOptions: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

function IncidentOptions({ options, appliedOptions, onChange }: OptionsProps): ReactNode {
  const { dateOrder, timeZone } = { ...appliedOptions, ...options };

  function changeSourceName(text: string): void {
    const sourceName = text.trim() || undefined;
    if (sourceName !== options.sourceName) onChange({ ...options, sourceName });
  }

  return (
    <>
      <NativeSelect
        label="Date order"
        data={
          dateOrder
            ? DATE_ORDER_OPTIONS
            : [{ value: '', label: 'Detect from the file' }, ...DATE_ORDER_OPTIONS]
        }
        value={dateOrder ?? ''}
        onChange={({ target }) =>
          onChange({ ...options, dateOrder: DATE_ORDERS.find((order) => order === target.value) })
        }
      />
      <NativeSelect
        label="Time zone of the file"
        data={
          timeZone ? union(TIME_ZONES, [timeZone]) : [{ value: '', label: 'Not chosen: UTC' }, ...TIME_ZONES]
        }
        value={timeZone ?? ''}
        onChange={({ target }) => onChange({ ...options, timeZone: target.value })}
      />
      <TextInput
        label="Name of the source"
        placeholder="From the file"
        maxLength={nameSchema.maxLength ?? undefined}
        defaultValue={options.sourceName}
        onBlur={({ target }) => changeSourceName(target.value)}
        onKeyDown={({ key, currentTarget }) => {
          if (key === 'Enter') changeSourceName(currentTarget.value);
        }}
      />
    </>
  );
}

export function MappingPanel({
  mapping,
  hasDates,
  options,
  appliedOptions,
  onChange,
}: OptionsProps & { mapping: ColumnMapping; hasDates: boolean }): ReactNode {
  const headerOptions = [{ value: '', label: 'None' }, ...mapping.headers];
  const hasWorksheets = mapping.worksheets.length > 1;
  return (
    <Panel
      title="How the file is read"
      description="Correct anything that was misread. The preview follows each change."
    >
      <Stack>
        {(hasWorksheets || hasDates) && (
          <SimpleGrid cols={GRID_COLUMNS}>
            {hasWorksheets && (
              <NativeSelect
                label="Worksheet"
                data={mapping.worksheets.toSorted(compareText)}
                value={options.worksheet ?? mapping.worksheets[0]}
                onChange={({ target }) => onChange({ ...options, worksheet: target.value, columns: {} })}
              />
            )}
            {hasDates && (
              <IncidentOptions options={options} appliedOptions={appliedOptions} onChange={onChange} />
            )}
          </SimpleGrid>
        )}
        <SectionCaption>The column for each field</SectionCaption>
        <SimpleGrid cols={GRID_COLUMNS} verticalSpacing="sm">
          {mapping.fields.map(({ name, label, header }) => (
            <NativeSelect
              key={name}
              label={label}
              data={headerOptions}
              value={{ [name]: header, ...options.columns }[name] ?? ''}
              onChange={({ target }) =>
                onChange({ ...options, columns: { ...options.columns, [name]: target.value || null } })
              }
            />
          ))}
        </SimpleGrid>
      </Stack>
    </Panel>
  );
}
