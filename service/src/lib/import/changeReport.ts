/** Describes a preview in English, one change a line, for the command line. */
import { formatRupiah } from '@lajur/core/formats';
import { CONTENT_PATHS, VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { ContentKind, ContentRecord } from '@lajur/core/schemas';
import { toSnakeCase } from '../db/tables';
import { formatCell } from './exportContent';
import { countChanges } from './preview';
import type { ImportPreview, RecordPreview, TariffPreview } from './preview';
import { listExportedColumns } from './tables/columns';

function getKindName(kind: ContentKind): string {
  return CONTENT_PATHS[kind].slice(1);
}

/** Returns the record's cells by heading, as the export writes them. */
function formatCells(kind: ContentKind, record: ContentRecord): Map<string, string> {
  const cells = new Map(
    listExportedColumns(kind)
      .filter(({ field }) => field !== 'updatedAt')
      .map((column) => [toSnakeCase(column.field), String(formatCell(record, column) ?? '')]),
  );
  if ('geometry' in record)
    cells.set('line', record.surveyed ? `${record.geometry.coordinates.length} points` : '');
  return cells;
}

function describeRecord({ kind, label, before, after }: RecordPreview): string {
  const oldCells = before && formatCells(kind, before);
  const values = [...formatCells(kind, after)]
    .filter(([heading, text]) => text !== (oldCells?.get(heading) ?? ''))
    .map(([heading, text]) =>
      oldCells ? `${heading} "${oldCells.get(heading)}" -> "${text}"` : `${heading} ${text}`,
    );
  return `${before ? '~' : '+'} ${getKindName(kind)}: ${label}: ${values.join('; ')}`;
}

function describeTariff({ isAdded, road, trip, effectiveFrom, amounts }: TariffPreview): string {
  const values = amounts.flatMap((amount, index) => {
    if (!amount) return [];
    const before = amount.before === null ? '' : `${formatRupiah(amount.before)} -> `;
    return `${VEHICLE_CLASSES[index]} ${before}${formatRupiah(amount.after)}${amount.approximate ? ' (approximate)' : ''}`;
  });
  return `${isAdded ? '+' : '~'} tariffs: ${road}, ${trip ?? 'flat fare'}, from ${effectiveFrom}: ${values.join('; ')}`;
}

export function describeChanges({ records, tariffs }: ImportPreview): string[] {
  return [...records.map(describeRecord), ...tariffs.map(describeTariff)];
}

export function describeCounts(preview: ImportPreview): string[] {
  return countChanges(preview).map(
    ({ kind, addedCount, changedCount }) =>
      `${getKindName(kind)}: ${addedCount} added, ${changedCount} changed`,
  );
}
