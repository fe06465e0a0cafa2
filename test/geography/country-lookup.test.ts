import { COUNTRY_CODES, getCountryName } from '@safety/core/geography/countries';
import { LANGUAGES } from '@safety/core/i18n';
import { findCountryCode } from '@safety/server/geography/geography';
import { describe, expect, test } from 'vitest';

describe('findCountryCode', () => {
  test.each([
    ['Goma', -1.69, 29.236, 'CD'],
    ['Gisenyi, 2 km from Goma', -1.695, 29.256, 'RW'],
    ['Kinshasa', -4.305, 15.305, 'CD'],
    ['Brazzaville, across the river', -4.27, 15.28, 'CG'],
    ['Maseru, in a hole of South Africa', -29.32, 27.5, 'LS'],
    ['Llívia, an exclave', 42.465, 1.98, 'ES'],
    ['Willemstad, whose source has no two-letter code', 12.12, -68.9, 'CW'],
    ['Pristina', 42.66, 21.16, 'XK'],
    ['the South Pole', -90, 0, 'AQ'],
  ])('locates %s', (_name, lat, lng, expectedCode) => {
    expect(findCountryCode({ lat, lng })).toBe(expectedCode);
  });

  test.each([
    ['Crimea', 44.95, 34.1, 'UA'],
    ['Western Sahara', 27.15, -13.2, 'EH'],
    ['Abyei', 9.59, 28.43, 'SS'],
    ['Hong Kong', 22.3, 114.17, 'HK'],
    ['Puerto Rico', 18.4, -66.06, 'PR'],
  ])('gives %s to the smaller of the territories that overlap there', (_name, lat, lng, expectedCode) => {
    expect(findCountryCode({ lat, lng })).toBe(expectedCode);
  });

  test('covers coastal waters', () => {
    expect(findCountryCode({ lat: -4.12, lng: 39.78 })).toBe('KE');
  });

  test.each([
    [0, 0],
    [-15, 80],
    [90, 180],
  ])('is null on the open sea at %d, %d', (lat, lng) => {
    expect(findCountryCode({ lat, lng })).toBeNull();
  });

  test.each([179.95, 180, -180, -179.95])('finds Fiji at longitude %d', (lng) => {
    expect(findCountryCode({ lat: -16.8, lng })).toBe('FJ');
  });

  test.each([
    [0, 22.5, 'CD'],
    [51.48, 0, 'GB'],
  ])('has no gap on the edge of a grid cell at %d, %d', (lat, lng, expectedCode) => {
    expect(findCountryCode({ lat, lng })).toBe(expectedCode);
  });
});

describe('getCountryName', () => {
  test('names a country in the given language', () => {
    expect(LANGUAGES.map((language) => getCountryName('SS', language))).toEqual([
      'South Sudan',
      'Soudan du Sud',
      'Sudán del Sur',
      'جنوب السودان',
    ]);
  });

  test.each(LANGUAGES)('has a distinct name for each of the 250 codes in %s', (language) => {
    const names = COUNTRY_CODES.map((code) => getCountryName(code, language));
    expect(new Set(names.filter((name) => !COUNTRY_CODES.includes(name))).size).toBe(250);
  });

  test('says "At sea" for null', () => {
    expect(getCountryName(null, 'en')).toBe('At sea');
  });

  test('returns an unknown code as it is', () => {
    expect(getCountryName('QQ', 'en')).toBe('QQ');
  });
});
