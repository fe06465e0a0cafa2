export const GEOGRAPHY_FILES = {
  /** A polygon grid whose ids are encoded country codes. */
  countryGrid: 'country-grid.bin',
  /** A KDBush index. */
  townIndex: 'town-index.bin',
  /** A packed list of `PackedTown` as JSON, in the order in which they were added to the index. */
  towns: 'towns.bin',
};

export type PackedTown = [name: string, lat: number, lng: number];

export const encodeCountryCode = (code: string): number => parseInt(code, 36);
export const decodeCountryCode = (id: number): string => id.toString(36).toUpperCase();
