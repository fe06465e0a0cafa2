import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { getDistanceM } from '@safety/core/geography/geometry';
import type { Point } from '@safety/core/geography/position';
import type { Town } from '@safety/core/journeys/endpoints';
import { normalizeSearchText } from '@safety/core/search';
import { once, sortBy } from 'es-toolkit';
import { findCountryCode, loadGeography, readTown } from './geography';

const MAX_RESULT_COUNT = 8;
const TOWNS_PER_SLICE = 2000;

/** Built at the first search, in slices so that no alarm waits for it. */
const loadSearchNames = once(async (): Promise<string[]> => {
  const names: string[] = [];
  for (let index = 0; index < loadGeography().townIndex.numItems; index += 1) {
    if (index % TOWNS_PER_SLICE === 0) await yieldToEventLoop();
    names.push(normalizeSearchText(readTown(index)[0]));
  }
  return names;
});

/** The towns whose name starts with `text`: nearest to `near` first or, without it, shortest name first. */
export async function searchTowns(text: string, near: Point | undefined): Promise<Town[]> {
  const prefix = normalizeSearchText(text);
  if (prefix === '') return [];
  const matches: (Point & { name: string; rank: number })[] = [];
  for (const [index, searchName] of (await loadSearchNames()).entries()) {
    if (!searchName.startsWith(prefix)) continue;
    const [name, lat, lng] = readTown(index);
    matches.push({ name, lat, lng, rank: near ? getDistanceM(near, { lat, lng }) : name.length });
  }
  return sortBy(matches, ['rank'])
    .slice(0, MAX_RESULT_COUNT)
    .map(({ name, lat, lng }) => ({ name, lat, lng, countryCode: findCountryCode({ lat, lng }) }));
}
