import { formatLocality } from '@safety/core/geography/locality';
import { detectDirection } from '@safety/core/text-direction';
import { findLocality, loadGeography } from '@safety/server/geography/geography';
import { range } from 'es-toolkit';
import { around } from 'geokdbush';
import { describe, expect, test } from 'vitest';

describe('findLocality', () => {
  test('gives the distance and direction from the nearest town', () => {
    expect(findLocality({ lat: -1.65, lng: 29.255 })).toEqual({
      town: 'Goma',
      distanceKm: 4,
      direction: 'NE',
    });
  });

  test('counts a bearing just below 360° as north', () => {
    expect(findLocality({ lat: -1.64, lng: 29.227 })).toMatchObject({ town: 'Goma', direction: 'N' });
  });

  test('finds a town across the antimeridian', () => {
    expect(findLocality({ lat: -16.43, lng: -179.9 })).toMatchObject({ town: 'Labasa', direction: 'E' });
  });

  test('finds a town wherever a plain search of the index finds one within 500 km', () => {
    const { townIndex } = loadGeography();
    const points = range(-89, 90, 2).flatMap((lat) =>
      range(-179, 180, 2).map((lng) => ({ lat: lat + 0.49, lng: lng + 0.49 })),
    );
    const expectedPoints = points.filter(({ lat, lng }) => around(townIndex, lng, lat, 1, 500).length > 0);
    expect(points.filter(findLocality)).toEqual(expectedPoints);
  });

  test('is null in mid-ocean', () => {
    expect(findLocality({ lat: -40, lng: -130 })).toBeNull();
  });
});

describe('formatLocality', () => {
  test.each([
    ['en', '4 km NW of Goma'],
    ['fr', '4 km au NO de Goma'],
    ['es', '4 km al NO de Goma'],
  ])('rounds to kilometers in %s', (language, expectedText) => {
    expect(formatLocality({ town: 'Goma', distanceKm: 4.3, direction: 'NW' }, language)).toBe(expectedText);
  });

  test('runs right to left in Arabic, although most of its letters are Latin', () => {
    expect(detectDirection(formatLocality({ town: 'Nairobi', distanceKm: 0.4, direction: 'S' }, 'ar'))).toBe(
      'rtl',
    );
  });

  test('gives no direction within 1 km of the center', () => {
    expect(formatLocality({ town: 'Goma', distanceKm: 0.4, direction: 'S' }, 'en')).toBe('In Goma');
  });
});
