import { createFormatter } from '@safety/core/formatting';
import { getTranslator } from '@safety/core/i18n';

export function createPrefillContext(signer, now, language = 'en') {
  return {
    t: getTranslator(language),
    formatAge: createFormatter(language).formatAge,
    name: 'Wes Worker',
    now,
    signer,
  };
}
