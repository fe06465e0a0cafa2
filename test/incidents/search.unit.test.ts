import { createNameMatcher, toSearchKey } from '@safety/core/names';
import { buildSearchPatterns } from '@safety/core/search';
import { describe, expect, test } from 'vitest';

describe.each([
  [
    'incident search',
    (query, text) => buildSearchPatterns(query).every((source) => new RegExp(source, 'i').test(text)),
  ],
  ['name search', (query, text) => createNameMatcher(query)(toSearchKey(text))],
])('%s', (_name, isMatch) => {
  test.for([
    ["Cox's Bazar", 'Cox’s Bazar'],
    ['Cox’s', "Cox's Bazar"],
    ['coxs', 'Cox’s Bazar'],
    ['Goma,', 'Goma'],
    ['Goma.', 'Goma'],
    ['Beni - Goma', 'Goma to Beni'],
    ['soeur', 'Sœur'],
    ['sœur', 'Soeur'],
    ['strasse', 'Straße'],
    ['tromso', 'Tromsø'],
    ['مستشفي', 'مستشفى'],
    ['مستشفى', 'مستشفي'],
    ['مدينه', 'مدينة'],
    ['طريق 15', 'طـريق ١٥'],
    ['\u2066Goma\u2069', 'Goma'],
  ])('"%s" finds "%s"', ([query, text]) => {
    expect(isMatch(query, text)).toBe(true);
  });

  test.for(['Gama', 'Goma, Beni', '?', 'G.ma'])('"%s" does not find "Goma"', (query) => {
    expect(isMatch(query, 'Goma')).toBe(false);
  });
});
