import { iso1A2Code } from '@rapideditor/country-coder';
import type { Point } from '@safety/core/geography/position';

/** Null on the open sea. */
export function findCountryCode({ lat, lng }: Point): string | null {
  return iso1A2Code([lng, lat], { level: 'territory' });
}
