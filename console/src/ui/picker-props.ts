import type { SelectProps } from '@mantine/core';
import { z } from 'zod';
import { compareText } from './format';

const MAX_VISIBLE_OPTIONS = 50;

/** The value of a select that picks a user, which is null until one is picked. */
export const chosenPersonSchema = z.guid('Choose a person');

/** Options for any of Mantine's selects, in alphabetical order. */
export function listOptions<Item extends { id: string }>(
  items: readonly Item[],
  getLabel: (item: Item) => string,
): { value: string; label: string }[] {
  return items
    .map((item) => ({ value: item.id, label: getLabel(item) }))
    .sort((first, second) => compareText(first.label, second.label));
}

/** Props with which a `Select` or `MultiSelect` picks from any number of records. */
export function getPickerProps<Item extends { id: string }>(
  items: readonly Item[],
  getLabel: (item: Item) => string,
): Pick<
  SelectProps,
  'data' | 'limit' | 'placeholder' | 'nothingFoundMessage' | 'searchable' | 'selectFirstOptionOnChange'
> {
  return {
    data: listOptions(items, getLabel),
    limit: MAX_VISIBLE_OPTIONS,
    placeholder: 'Type to search',
    nothingFoundMessage: 'No match',
    searchable: true,
    selectFirstOptionOnChange: true,
  };
}
