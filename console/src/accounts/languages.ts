import { LANGUAGES } from '@safety/core/i18n';

const LANGUAGE_NAMES = new Intl.DisplayNames('en', { type: 'language' });

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES.of(value) ?? value,
}));
