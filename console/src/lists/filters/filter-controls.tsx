import {
  Button,
  MultiSelect,
  NativeSelect,
  Select,
  TextInput,
  type SelectProps,
  type TextInputProps,
} from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { MAX_SEARCH_LENGTH } from '@safety/core/search';
import { compact } from 'es-toolkit';
import { Search } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { useSearchParam } from '../../ui/use-search-param';
import classes from './filters.module.css';
import type { Option } from './options';
import { DATE_LIMITS, useDateRange } from './use-filters';

const DEBOUNCE_MS = 300;

interface FilterProps {
  /** The URL parameter that holds the value. */
  name: string;
  label: string;
}

export function FilterBar({ children }: { children: ReactNode }): ReactNode {
  const [searchParams, setSearchParams] = useSearchParams();
  return (
    <div role="search" aria-label="Filters" className={classes.bar}>
      {children}
      {searchParams.size > 0 && (
        <Button variant="subtle" className={classes.clearButton} onClick={() => setSearchParams({})}>
          Clear filters
        </Button>
      )}
    </div>
  );
}

/** Shows a draft while it has focus, and writes it to the URL after a pause in typing. */
export function TextFilter({ name, ...inputProps }: FilterProps & TextInputProps): ReactNode {
  const [value, setValue] = useSearchParam(name);
  const [draft, setDraft] = useState<string | null>(null);
  const commitDraft = useDebouncedCallback(setValue, DEBOUNCE_MS);
  return (
    <TextInput
      {...inputProps}
      maxLength={MAX_SEARCH_LENGTH}
      value={draft ?? value}
      onChange={({ currentTarget }) => {
        setDraft(currentTarget.value);
        commitDraft(currentTarget.value.trim());
      }}
      onBlur={() => {
        commitDraft.flush();
        setDraft(null);
      }}
    />
  );
}

export function SearchFilter({ placeholder }: { placeholder: string }): ReactNode {
  return (
    <TextFilter
      name="text"
      label="Search"
      type="search"
      placeholder={placeholder}
      leftSection={<Search size={18} aria-hidden />}
      className={classes.wide}
    />
  );
}

export function DateRangeFilter(): ReactNode {
  const { from, to } = useDateRange();
  const error = from && to && to < from ? 'Before the start date' : null;
  return (
    <>
      <TextFilter name="from" label="From" type="date" {...DATE_LIMITS} />
      <TextFilter name="to" label="To" type="date" error={error} {...DATE_LIMITS} />
    </>
  );
}

/** One of a few options. */
export function SelectFilter({ name, label, options }: FilterProps & { options: Option[] }): ReactNode {
  const [value, setValue] = useSearchParam(name);
  return (
    <NativeSelect
      label={label}
      data={[{ value: '', label: 'Any' }, ...options]}
      value={value}
      onChange={({ currentTarget }) => setValue(currentTarget.value)}
    />
  );
}

/** One of many options, from `getPickerProps`. */
export function PickerFilter({ name, ...selectProps }: FilterProps & SelectProps): ReactNode {
  const [value, setValue] = useSearchParam(name);
  return (
    <Select
      {...selectProps}
      className={classes.wide}
      value={value || null}
      onChange={(nextValue) => setValue(nextValue ?? '')}
      comboboxProps={{ keepMounted: false }}
      clearable
    />
  );
}

/** Any number of options, comma-separated in the URL. */
export function ListFilter({ name, label, options }: FilterProps & { options: Option[] }): ReactNode {
  const [value, setValue] = useSearchParam(name);
  return (
    <MultiSelect
      label={label}
      data={options}
      placeholder={value ? undefined : 'Any'}
      nothingFoundMessage="No match"
      value={compact(value.split(','))}
      onChange={(values) => setValue(values.join(','))}
      comboboxProps={{ keepMounted: false, width: 'max-content', position: 'bottom-start' }}
      classNames={{ inputField: classes.listInput }}
      searchable
      selectFirstOptionOnChange
    />
  );
}
