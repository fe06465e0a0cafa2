export const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 1024 * MEGABYTE,
  /** The size of one file inside an xlsx or KMZ archive. */
  expandedBytes: 256 * MEGABYTE,
  archiveEntries: 10_000,
  /** An xlsx file's shared strings, which are held in memory. */
  sharedStringBytes: 32 * MEGABYTE,
  worksheets: 100,
  rows: 1_500_000,
  rejectedRows: 100_000,
  columns: 500,
  cellLength: 128 * 1024,
  rowBytes: MEGABYTE,
  nestingDepth: 64,
  people: 200_000,
  placesFileBytes: 64 * MEGABYTE,
  places: 10_000,
  /** One placemark or GeoJSON feature in a file of places. */
  placeBytes: 4 * MEGABYTE,
  ringVertices: 50_000,
};

export function formatMegabytes(bytes: number): string {
  return `${(bytes / MEGABYTE).toLocaleString('en')} MB`;
}

export function describeOversizedFile(maxBytes: number): string {
  return `The file is larger than ${formatMegabytes(maxBytes)}. Split it into smaller files.`;
}

export function describeExcessRows(maxRowCount: number): string {
  return `The file has more than ${maxRowCount.toLocaleString('en')} rows. Split it into smaller files.`;
}
