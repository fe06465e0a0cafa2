import { useRecord, useRecords } from '@safety/client/react/record-hooks';
import { translateCategory } from '@safety/core/incidents/categories';
import type { Category, CategoryText } from '@safety/core/incidents/records';
import type { SearchLabels } from '@safety/core/incidents/search-terms';
import { useMemo } from 'react';
import { useLanguage } from '../ui/locale';

/** In the app's language and sorted by name, inactive ones included. */
export function useCategories(): Category[] {
  const categories = useRecords('category');
  const language = useLanguage();
  return useMemo(
    () =>
      categories
        .map((category) => ({ ...category, ...translateCategory(category, language) }))
        .sort((first, second) => first.name.localeCompare(second.name)),
    [categories, language],
  );
}

export function useCategoryText(categoryId: string): CategoryText | undefined {
  const category = useRecord('category', categoryId);
  const language = useLanguage();
  return category && translateCategory(category, language);
}

export function useSearchLabels(): SearchLabels {
  const categories = useRecords('category');
  const language = useLanguage();
  return useMemo(() => ({ categories, languages: [language] }), [categories, language]);
}
