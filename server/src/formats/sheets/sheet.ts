/** The columns that a GeoJSON feature has besides its properties. */
export const FEATURE_HEADERS = { id: 'Feature id', lat: 'Point latitude', lng: 'Point longitude' };

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

/** One way of reading a file as rows of text: a worksheet, or a CSV file with one of the separators. */
export interface Sheet {
  syntax: 'CSV' | 'xlsx' | 'GeoJSON';
  worksheet?: string;
  /** Only for CSV. */
  delimiter?: string;
  /** Starts from the first row on each call. Rows come in batches, because awaiting each would slow a large file. */
  readRows(): AsyncIterable<SheetRow[]>;
}
