import { expect, test } from 'vitest';
import { parseVehicleClasses } from './vehicleClasses';

test.each([
  ['class_iv', ['IV']],
  ['GOL.1', ['I']],
  ['Tarif Golongan V (Rp)', ['V']],
  ['gol_II_III', ['II', 'III']],
  ['Gol IV & Gol V', ['IV', 'V']],
  ['II dan V', ['II', 'V']],
  ['Gol II-V', ['II', 'III', 'IV', 'V']],
  ['Gol. III s.d. Gol. V', ['III', 'IV', 'V']],
])('reads %s as %j', (text, expected) => expect(parseVehicleClasses(text)).toEqual(expected));

test.each(['Gol VI', 'Gol I lama', 'Golongan', ''])('rejects "%s"', (text) => {
  expect(parseVehicleClasses(text)).toBeNull();
});
