import { MINUTE_MS } from '@safety/core/time';
import { difference, mapValues, omit } from 'es-toolkit';
import type { Listings } from '../tables';

/** An index may drop a warning for a few polls while it is being rebuilt. */
const MAX_UNLISTED_MS = 30 * MINUTE_MS;

export interface ListingChanges {
  listings: Listings;
  addedIds: string[];
  /** Missing for `MAX_UNLISTED_MS`, and no longer in `listings`. */
  droppedIds: string[];
}

export const getListedIds = (listings: Listings): string[] =>
  Object.keys(listings).filter((id) => listings[id] === null);

/** `elapsedMs` is the time since the previous poll if both succeeded, or else 0. */
export function advanceListings(previous: Listings, listedIds: string[], elapsedMs: number): ListingChanges {
  const listings: Listings = {
    ...mapValues(previous, (missingMs) => (missingMs === null ? 0 : missingMs + elapsedMs)),
    ...Object.fromEntries(listedIds.map((id) => [id, null])),
  };
  const droppedIds = Object.keys(listings).filter((id) => (listings[id] ?? 0) >= MAX_UNLISTED_MS);
  return {
    listings: omit(listings, droppedIds),
    addedIds: difference(listedIds, Object.keys(previous)),
    droppedIds,
  };
}
