/** Shows a record's field values as text: names for ids, and times in the road's zone. */
import { isDeepStrictEqual } from 'node:util';
import { formatRupiah } from '@lajur/core/formats';
import type { LineString } from '@lajur/core/schemas';
import { DATE_FIELDS, DATE_TIME_FIELDS } from '@/lib/db/tables';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { formatCalendarDate, formatTimestamp } from '@/lib/i18n/dates';
import { getChoiceLabel } from './choiceMessages';
import type { DisplayContext } from './displayContext';
import { editorMessages } from './messages';

const NAME_LOOKUPS: Record<string, 'operatorsById' | 'roadsById' | 'gatesById'> = {
  operatorId: 'operatorsById',
  roadId: 'roadsById',
  roadIds: 'roadsById',
  links: 'gatesById',
  fromGateId: 'gatesById',
  toGateId: 'gatesById',
};

/** Returns an empty string for a field that `record` lacks or leaves empty. */
export function describeValue(
  record: object,
  fieldName: string,
  { network, language }: DisplayContext,
): string {
  const timeZone = network.roadsById.get(Reflect.get(record, 'roadId'))?.timeZone;
  const lookup = NAME_LOOKUPS[fieldName];

  function describeItem(value: unknown): string {
    const text = String(value);
    if (typeof value === 'boolean') return commonMessages[language][value ? 'yes' : 'no'];
    if (fieldName === 'amountIdr') return formatRupiah(Number(value));
    if (typeof value === 'number') return language === 'id' ? text.replace('.', ',') : text;
    if (fieldName === 'geometry')
      return editorMessages[language].pointCount((value as LineString).coordinates.length);
    if (fieldName === 'kmBreaks')
      return Object.values(value as object)
        .map(describeItem)
        .join(' > ');
    if (DATE_TIME_FIELDS.has(fieldName)) return formatTimestamp(text, language, timeZone);
    if (DATE_FIELDS.has(fieldName)) return formatCalendarDate(text, language);
    return lookup ? (network[lookup].get(text)?.name ?? text) : getChoiceLabel(fieldName, text, language);
  }

  return [Reflect.get(record, fieldName) ?? []].flat().map(describeItem).join(', ');
}

/** Omits the id and `updatedAt`, which staff never set. */
export function listDifferingFields(left: object, right: object): string[] {
  return Object.keys({ ...left, ...right }).filter(
    (name) =>
      name !== 'id' &&
      name !== 'updatedAt' &&
      !isDeepStrictEqual(Reflect.get(left, name), Reflect.get(right, name)),
  );
}
