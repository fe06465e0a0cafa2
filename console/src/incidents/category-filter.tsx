import type { ReactNode } from 'react';
import { ListFilter } from '../lists/filters/filter-controls';
import { useCategoryOptions } from './incident-options';

export function CategoryFilter({ label }: { label: string }): ReactNode {
  return <ListFilter name="category" label={label} options={useCategoryOptions()} />;
}
