/** Parses a date option, which accepts the same formats as an imported cell. */
import { InvalidArgumentError } from 'commander';
import { parseDate } from '../lib/import/cells/dates';

export function parseDateArgument(text: string): string {
  const date = parseDate(text);
  if (!date) throw new InvalidArgumentError('Expected a date such as 2026-03-20.');
  return date;
}
