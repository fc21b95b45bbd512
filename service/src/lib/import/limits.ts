/** The file types and sizes that one import accepts. */
export const FORMATS_BY_EXTENSION: Partial<Record<string, 'csv' | 'xlsx' | 'json'>> = {
  '.csv': 'csv',
  '.tsv': 'csv',
  '.xlsx': 'xlsx',
  '.geojson': 'json',
  '.json': 'json',
};

export const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  maxFileCount: 50,
  /** All files together. */
  maxTotalBytes: 20 * MEGABYTE,
  /** A workbook after decompression. */
  maxUnpackedBytes: 50 * MEGABYTE,
  /** All tables together. */
  maxRowCount: 100_000,
  maxColumnCount: 100,
  /** Each of errors, warnings and unknown names. Further ones are only counted. */
  maxProblemCount: 300,
} as const;
