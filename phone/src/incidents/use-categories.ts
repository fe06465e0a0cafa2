import type { Category } from '@safety/core/incidents/records';
import { useMemo } from 'react';
import { useRecords } from '../app/hooks';

/** Sorted by name, inactive ones included. */
export function useCategories(): Category[] {
  const categories = useRecords('category');
  return useMemo(
    () => [...categories].sort((first, second) => first.name.localeCompare(second.name)),
    [categories],
  );
}
