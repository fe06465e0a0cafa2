import type { Language } from '../i18n';
import { toSearchKey } from '../names';
import { BUILT_IN_CATEGORIES } from './built-in-categories';
import type { Category, CategoryText } from './records';

type TranslatableCategory = Pick<Category, 'name' | 'definition' | 'translations'>;

/** Keyed by the English text, so that a text which an admin has reworded loses its built-in translation. */
const BUILT_IN_MESSAGES = new Map(
  Object.values(BUILT_IN_CATEGORIES)
    .flatMap(({ name, definition }) => [name, definition])
    .map((message) => [message.en, message]),
);

/** Each text is the admin's translation, or else the built-in one, or else the category's own. */
export function translateCategory(category: TranslatableCategory, language: Language): CategoryText {
  function translateField(field: keyof CategoryText): string {
    const entered = language === 'en' ? '' : (category.translations?.[language]?.[field] ?? '');
    return entered || (BUILT_IN_MESSAGES.get(category[field])?.[language] ?? category[field]);
  }
  return { name: translateField('name'), definition: translateField('definition') };
}

/** Whether a reader of `language` would see the same name twice, ignoring letter case and accents. */
export function haveSameName(
  first: TranslatableCategory,
  second: TranslatableCategory,
  language: Language,
): boolean {
  const getKey = (category: TranslatableCategory): string =>
    toSearchKey(translateCategory(category, language).name);
  return getKey(first) === getKey(second);
}
