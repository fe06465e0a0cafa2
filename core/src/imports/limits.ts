export const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 1024 * MEGABYTE,
  /** The size of one file inside an xlsx or KMZ archive. */
  expandedBytes: 256 * MEGABYTE,
  /** Real workbooks and KMZ files expand 5 to 50 times, and a run of empty tags 1,000 times. */
  expansionRatio: 300,
  archiveEntries: 10_000,
  /** An xlsx file's shared strings, which are held in memory. */
  sharedStringBytes: 32 * MEGABYTE,
  worksheets: 100,
  rows: 1_500_000,
  rejectedRows: 100_000,
  columns: 500,
  cellLength: 128 * 1024,
  rowBytes: MEGABYTE,
  /** A row's XML tags and attributes, or its JSON values. */
  rowNodes: 100_000,
  nestingDepth: 64,
  people: 200_000,
  placesFileBytes: 64 * MEGABYTE,
  places: 10_000,
  /** One placemark or GeoJSON feature in a file of places. */
  placeBytes: 4 * MEGABYTE,
  placeXmlNodes: 10_000,
  placeJsonValues: 500_000,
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
