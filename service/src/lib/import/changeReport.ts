/** Describes a preview in English, one change a line, for the command line. */
import { formatRupiah } from '@lajur/core/formats';
import { groupBy } from '@lajur/core/network';
import { CONTENT_PATHS, VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { ContentKind } from '@lajur/core/schemas';
import type { ImportPreview, RecordPreview, TariffPreview } from './preview';

function getKindName(kind: ContentKind): string {
  return CONTENT_PATHS[kind].slice(1);
}

function describeRecord({ kind, isAdded, label, fields }: RecordPreview): string {
  const values = fields.map(({ heading, before, after }) =>
    isAdded ? `${heading} ${after}` : `${heading} "${before}" -> "${after}"`,
  );
  return `${isAdded ? '+' : '~'} ${getKindName(kind)}: ${label}: ${values.join('; ')}`;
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

/** A tariff counts once for each gate pair and date. */
export function describeCounts({ records, tariffs }: ImportPreview): string[] {
  const previews = [...records, ...tariffs.map(({ isAdded }) => ({ kind: 'tariffs' as const, isAdded }))];
  return [...groupBy(previews, ({ kind }) => kind)].map(([kind, group]) => {
    const addedCount = group.filter(({ isAdded }) => isAdded).length;
    return `${getKindName(kind)}: ${addedCount} added, ${group.length - addedCount} changed`;
  });
}
