import { LANGUAGES } from '@safety/core/i18n';
import { isPlainObject, uniq } from 'es-toolkit';
import { IntlMessageFormat } from 'intl-messageformat';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { expect, test } from 'vitest';
import { ROOT_DIRECTORY } from '../../dev/paths';

const cataloguePaths = globSync('{core,client,server,phone}/src/**/*.{ts,tsx}', {
  cwd: ROOT_DIRECTORY,
}).filter((path) =>
  /export const \w+ = defineMessages/.test(readFileSync(join(ROOT_DIRECTORY, path), 'utf8')),
);

async function listMessages(path) {
  const catalogues = Object.values(await import(join(ROOT_DIRECTORY, path))).filter(isPlainObject);
  return catalogues.flatMap(Object.values).filter((value) => typeof value?.en === 'string');
}

const LITERAL_ELEMENT_TYPE = 0;

function listArgumentNames(elements) {
  return elements
    .filter(({ type, value }) => type !== LITERAL_ELEMENT_TYPE && value !== undefined)
    .flatMap(({ value, options = {} }) => [
      value,
      ...Object.values(options).flatMap((option) => listArgumentNames(option.value)),
    ]);
}

function parsePlaceholders(message, language) {
  const elements = new IntlMessageFormat(message[language], language, undefined, {
    ignoreTag: true,
  }).getAst();
  return uniq(listArgumentNames(elements)).sort();
}

test.each(cataloguePaths)('every message in %s has the same placeholders in each language', async (path) => {
  const messages = await listMessages(path);

  expect(messages).not.toEqual([]);
  for (const message of messages) {
    for (const language of LANGUAGES) {
      const description = `${language} translation of "${message.en}"`;
      expect.soft(message[language], description).toMatch(/\S/);
      expect
        .soft(parsePlaceholders(message, language), description)
        .toEqual(parsePlaceholders(message, 'en'));
    }
  }
});
