import { BUILT_IN_CATEGORIES } from '@safety/core/incidents/built-in-categories';
import { haveSameName, translateCategory } from '@safety/core/incidents/categories';
import { expect, test } from 'vitest';

const { name, definition } = BUILT_IN_CATEGORIES.crime;
const CRIME = { name: name.en, definition: definition.en };

test('a built-in category is translated', () => {
  expect(translateCategory(CRIME, 'es')).toEqual({ name: 'Robo o hurto', definition: definition.es });
});

test('a reworded text loses its built-in translation', () => {
  expect(translateCategory({ ...CRIME, name: 'Piracy' }, 'es').name).toBe('Piracy');
});

test("an admin's translation comes first, unless it is empty", () => {
  const translations = { es: { name: 'Atraco', definition: '' } };
  expect(translateCategory({ ...CRIME, translations }, 'es')).toEqual({
    name: 'Atraco',
    definition: definition.es,
  });
});

test('two categories can have the same name in one language only', () => {
  const other = { name: 'ROBO O HURTO ', definition: '' };
  expect(['en', 'es'].map((language) => haveSameName(CRIME, other, language))).toEqual([false, true]);
});
