import { useRecords } from '@safety/client/react/record-hooks';
import type { Category } from '@safety/core/incidents/records';
import { useMemo } from 'react';

/** Sorted by name, inactive ones included. */
export function useCategories(): Category[] {
  const categories = useRecords('category');
  return useMemo(
    () => [...categories].sort((first, second) => first.name.localeCompare(second.name)),
    [categories],
  );
}
