/** The file types and sizes that one import accepts. */
import type { Problem } from './types';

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
  maxCellLength: 25_000,
  /** Each of errors, warnings and unknown names. Further ones are only counted. */
  maxProblemCount: 300,
} as const;

export interface FileSize {
  name: string;
  size: number;
}

/** Needs only the sizes, so that an import can be refused before any file is read or uploaded. */
export function findSizeProblem(files: readonly FileSize[]): Problem | null {
  const { maxFileCount, maxTotalBytes } = IMPORT_LIMITS;
  let totalBytes = 0;
  for (const [index, { name: file, size }] of files.entries()) {
    totalBytes += size;
    if (index >= maxFileCount) return { file, code: 'too_many_files', values: { limit: maxFileCount } };
    if (totalBytes > maxTotalBytes)
      return { file, code: 'too_large', values: { limitMb: maxTotalBytes / MEGABYTE } };
  }
  return null;
}
