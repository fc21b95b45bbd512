/** Parses and formats kilometre markers. */
import { formatDecimal } from './numbers';
import type { Language } from './numbers';

const KM_MARKER_PATTERN = /^(?:km\.?\s*)?(\d{1,4})(?:[.,](\d{1,3})|\s*\+\s*(\d{1,3}))?$/i;

/** Accepts `57`, `57,2`, `57.2` and `KM 57+200`. Returns null for any other `text`. */
export function parseKmMarker(text: string): number | null {
  const match = KM_MARKER_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, wholeKm, decimals, metres] = match;
  return Number(`${wholeKm}.${decimals ?? metres?.padStart(3, '0') ?? 0}`);
}

export function formatKmMarker(kmMarker: number, language: Language): string {
  return `KM ${formatDecimal(kmMarker, language)}`;
}

/** Keeps the order of `kmFrom` and `kmTo`, and collapses a point to one marker. */
export function formatKmRange(kmFrom: number, kmTo: number, language: Language): string {
  const start = formatKmMarker(kmFrom, language);
  return start === formatKmMarker(kmTo, language) ? start : `${start}–${formatDecimal(kmTo, language)}`;
}
