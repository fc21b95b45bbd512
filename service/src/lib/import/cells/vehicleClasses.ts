/** Parses the vehicle classes that a heading or a cell names. */
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { VehicleClass } from '@lajur/core/schemas';
import { splitWords } from '../names';

const STOP_WORDS = new Set(['tarif', 'tariff', 'fare', 'tol', 'kendaraan', 'rp', 'idr', 'dan', 'and']);
const CLASS_PREFIX = /(?:golongan|gol|classes|class|kelas)/gi;
/** A dash, `s.d.`, `s/d`, `sampai` or `to` between two classes makes them a range. */
const RANGE_PATTERN = /[iv\d][\s_.]*(?:[-–]|s[./]?d\.?|sampai|to)[\s_.]*[iv\d]/i;
const RANGE_WORDS = new Set(['s', 'd', 'sd', 'sampai', 'to']);

function toClassIndex(word: string): number {
  return VEHICLE_CLASSES.findIndex(
    (name, index) => word === name.toLowerCase() || word === String(index + 1),
  );
}

/** Accepts `I`, `Gol. 2`, `class_iv`, `gol_II_III`, `IV & V` and `II s.d. V`. Returns null for other text. */
export function parseVehicleClasses(text: string): VehicleClass[] | null {
  const classText = text.replace(CLASS_PREFIX, '');
  const indexes = splitWords(classText)
    .filter((word) => !STOP_WORDS.has(word) && !RANGE_WORDS.has(word))
    .map(toClassIndex);
  const [first, last] = indexes;
  if (first === undefined || indexes.includes(-1)) return null;
  if (indexes.length === 2 && last !== undefined && first < last && RANGE_PATTERN.test(classText)) {
    return VEHICLE_CLASSES.slice(first, last + 1);
  }
  return VEHICLE_CLASSES.filter((_, index) => indexes.includes(index));
}
