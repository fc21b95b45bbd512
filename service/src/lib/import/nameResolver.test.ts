import { expect, test } from 'vitest';
import { IMPORT_CONTENT, listPlannedAmounts, planCsv } from '../../../../dev/testing/importFixtures';
import { isPublishable } from './planImport';

function planTrip(exitName: string, options = {}, content = {}) {
  const lines = ['asal,tujuan,gol_I', `Anyer,${exitName},12500`];
  return planCsv(
    lines,
    { road: 'Tol Anyer - Dadap', effectiveFrom: '2026-03-20', sameBothWays: false, ...options },
    content,
  );
}

test.each(['coast-20', 'COAST-20', 'bojong  barat', 'GT BojongBarat', 'Bojong\u00a0Barat'])(
  'finds the gate "%s"',
  async (name) => {
    expect(listPlannedAmounts(await planTrip(name))).toEqual(['coast-0>coast-20 I 12500']);
  },
);

test('suggests a gate for a misspelt name and does not guess', async () => {
  const plan = await planTrip('Bojnog Barat');
  expect(plan.changes).toEqual([]);
  expect(plan.unknownNames).toMatchObject([
    { kind: 'gates', name: 'Bojnog Barat', line: 2, suggestions: [{ id: 'coast-20' }] },
  ]);
});

test('offers both gates that share an alias', async () => {
  const gates = IMPORT_CONTENT.gates.map((gate) =>
    gate.kmMarker >= 40 ? { ...gate, aliases: ['Kota'] } : gate,
  );
  const plan = await planTrip('Kota', {}, { gates });
  expect(plan.unknownNames).toMatchObject([{ suggestions: [{ id: 'coast-40' }, { id: 'coast-60' }] }]);
});

test('keeps a chosen name as an alias', async () => {
  const plan = await planTrip('Bojnog Barat', { nameChoices: [{ name: 'Bojnog Barat', id: 'coast-20' }] });
  expect(plan.changes).toMatchObject([
    { kind: 'gates', after: { id: 'coast-20', aliases: ['Bojnog Barat'] } },
    { kind: 'tariffs', after: { toGateId: 'coast-20' } },
  ]);
});

test('ignores a choice that was made for another road', async () => {
  const plan = await planTrip('Ujung', { nameChoices: [{ name: 'Ujung', id: 'east-0', roadId: 'east' }] });
  expect(plan.unknownNames).toHaveLength(1);
});

test('refuses a choice of a gate that does not exist', async () => {
  const plan = await planTrip('Ujung', { nameChoices: [{ name: 'Ujung', id: 'nowhere' }] });
  expect(plan.errors).toMatchObject([{ code: 'unknown_choice' }]);
});

test.each([{ skipUnknown: true }, { nameChoices: [{ name: 'Ujung', id: null }] }])(
  'omits an unknown name given %j',
  async (options) => {
    const plan = await planTrip('Ujung', options);
    expect(isPublishable(plan)).toBe(true);
    expect(plan.warnings).toMatchObject([{ code: 'skipped_name' }]);
  },
);

test('warns about a gate that it found on an adjoining road', async () => {
  const plan = await planTrip('Elang');
  expect(plan.warnings).toMatchObject([{ code: 'gate_on_other_road', values: { road: 'Lingkar Timur' } }]);
});

test('does not take a gate of the same name on an unconnected road', async () => {
  expect((await planTrip('Walet')).unknownNames).toMatchObject([{ name: 'Walet' }]);
});

test.each(['Jalan Tol Ruas Anyer - Dadap', 'PT Jalan Tol Pesisir'])(
  'ignores every prefix of "%s"',
  async (road) => {
    expect(listPlannedAmounts(await planTrip('Dadap', { road }))).toEqual(['coast-0>coast-60 I 12500']);
  },
);
