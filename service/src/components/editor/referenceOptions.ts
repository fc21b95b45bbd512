/** The choices of the fields that refer to other records. */
import type { TollNetwork } from '@lajur/core/network';
import type { SelectOption } from '@/components/ui/Input';

export function toNameOptions(records: readonly { id: string; name: string }[]): SelectOption[] {
  return records
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((left, right) => left.label.localeCompare(right.label));
}

/** Includes other operators' gates, because most links cross from one operator's road to another's. */
export function listGateOptions({ gates, roadsById }: TollNetwork): SelectOption[] {
  return toNameOptions(
    gates.map(({ id, name, roadId }) => ({ id, name: `${name} · ${roadsById.get(roadId)?.name}` })),
  );
}
