import { listSelectableGates, quoteFare } from '@lajur/core/fares';
import { buildTollNetwork, packReference } from '@lajur/core/network';
import { describe, expect, it } from 'vitest';
import { loadStarterContent } from '../dev/testing/starterContent';

const network = buildTollNetwork(packReference(await loadStarterContent()));

function quoteTrip(entryGateId, exitGateId, time = '2026-12-01T12:00:00+07:00') {
  return quoteFare(network, { entryGateId, exitGateId, nowMs: Date.parse(time) });
}

function listClassIAmounts(quote) {
  return quote.sections.map(({ prices }) => prices.I?.amountIdr);
}

describe('starter fares', () => {
  it.each([
    ['one closed pair', 'cipali.cikopo', 'cipali.palimanan', 132_000, 217_500, 273_000],
    ['three roads', 'japek.jakarta-ic', 'padaleunyi.pasteur', 75_500, 123_000, 173_000],
    ['open, then closed', 'japek.jakarta-ic', 'palikanci.kanci', 172_500, 277_500, 359_000],
    ['westbound', 'pejagan.pejagan', 'japek.jakarta-ic', 204_000, 325_000, 422_500],
    ['flat, then closed', 'janger.tomang', 'merak.merak', 66_500, 103_500, 134_000],
    ['zones eastbound', 'japek.bekasi-b', 'japek.karawang-b', 16_500, 24_500, 32_500],
    ['zones westbound', 'japek.karawang-b', 'japek.bekasi-b', 16_500, 24_500, 32_500],
    ['three JORR roads', 'jorr-w2.joglo', 'jorr-e.jatiwarna', 17_000, 25_000, 33_500],
    ['Sumatra', 'bakter.bakauheni-s', 'bakter.terbanggi', 254_000, 381_000, 507_500],
    ['Bali', 'bali-mandara.benoa', 'bali-mandara.ngurah-rai', 14_000, 21_000, 28_000],
  ])('%s: %s to %s', (_, entryGateId, exitGateId, car, lightTruck, heavyTruck) => {
    expect(quoteTrip(entryGateId, exitGateId).totals).toEqual({
      I: car,
      II: lightTruck,
      III: lightTruck,
      IV: heavyTruck,
      V: heavyTruck,
    });
  });

  it('prices Jakarta IC to Waru section by section', () => {
    const quote = quoteTrip('japek.jakarta-ic', 'sumo.waru');
    expect(quote.totals.I).toBe(929_500);
    expect(listClassIAmounts(quote)).toEqual([
      27_000, 132_000, 13_500, 31_500, 66_000, 53_000, 144_500, 6_000, 92_000, 163_500, 102_000, 55_000,
      43_500,
    ]);
  });

  it.each([
    ['sumo.mojokerto', 'sumo.waru', [35_000 + 8_500]],
    ['surgem.waru', 'gempan.gempol', [10_000 + 6_000 + 3_500]],
    ['surgem.dupak', 'surgem.porong', [6_000 + 10_000]],
    ['gempan.gempol', 'gempas.bangil', [3_500, 9_500]],
    ['jagorawi.bogor', 'padaleunyi.pasteur', [7_500, 54_000, 27_000, 45_000, 3_500]],
    ['jagorawi.ciawi', 'bocimi.cibadak', [36_000]],
    ['serbaraja.serpong', 'serbaraja.legok', [13_000]],
    ['ctc.tebet', 'wiyoto.rawamangun', [11_000, 0]],
    ['jorr-w2.joglo', 'jorr-e.jatiwarna', [17_000, 0, 0]],
    ['ctc.semanggi', 'sedyatmo.bandara', [11_000, 8_500]],
    ['desari.sawangan', 'desari.krukut', [13_500]],
    ['bsd.serpong', 'bsd.pondok-aren', [9_500]],
    ['semarang.tembalang', 'semarang.gayamsari', [6_000]],
    ['janger.cikupa', 'merak.merak', [58_000]],
    ['padaleunyi.pasteur', 'palikanci.ciperna', [10_500, 78_500, 41_500, 7_000]],
  ])('charges class I from %s to %s as %j', (entryGateId, exitGateId, expectedAmounts) => {
    expect(listClassIAmounts(quoteTrip(entryGateId, exitGateId))).toEqual(expectedAmounts);
  });

  it('raises Batang–Semarang on 20 March 2026', () => {
    const totals = ['2026-03-19T23:59:59+07:00', '2026-03-20T00:00:00+07:00'].map(
      (time) => quoteTrip('batang.pasekaran', 'batang.kalikangkung', time).totals.I,
    );
    expect(totals).toEqual([111_500, 144_500]);
  });

  it.each([
    ['a published new fare', 'batang.pasekaran', 'batang.kendal', 'I', false],
    ['a scaled new fare', 'batang.pasekaran', 'batang.kendal', 'II', true],
    ['a reverse that published totals confirm', 'kanci.pejagan', 'kanci.kanci', 'I', false],
    ['a copied reverse', 'paspro.gending', 'paspro.grati', 'I', true],
    ['a sum of stretches', 'bocimi.ciawi', 'bocimi.cibadak', 'I', true],
    ['a repaired row', 'semsol.bawen', 'semsol.salatiga', 'I', true],
  ])(
    'flags %s (%s to %s, class %s) with approximate=%s',
    (_, entryGateId, exitGateId, vehicleClass, expected) => {
      expect(quoteTrip(entryGateId, exitGateId).sections[0].prices[vehicleClass].approximate).toBe(expected);
    },
  );

  it.each([
    ['merak.cilegon-b', 'merak.merak'],
    ['paspro.probolinggo-t', 'paspro.gending'],
    ['cipularang.sadang', 'cipularang.cikamuning'],
    ['cisumdawu.jatinangor', 'cisumdawu.sumedang'],
    ['becakayu.pondok-kelapa', 'becakayu.marga-jaya'],
    ['permai.pekanbaru', 'permai.dumai'],
  ])('has no fare from %s to %s, for which no tariff is known', (entryGateId, exitGateId) => {
    expect(quoteTrip(entryGateId, exitGateId).status).toBe('unpriced');
  });

  it("prices the share of Java's gate pairs that docs/sources.md states", () => {
    const gates = listSelectableGates(network).filter(
      ({ roadId }) => network.roadsById.get(roadId).network === 'Jawa',
    );
    const countsByStatus = { priced: 0, unpriced: 0, no_route: 0, same_gate: 0 };
    for (const entryGate of gates) {
      for (const exitGate of gates) countsByStatus[quoteTrip(entryGate.id, exitGate.id).status] += 1;
    }
    expect(countsByStatus).toEqual({ priced: 60_432, unpriced: 7_970, no_route: 5_310, same_gate: 272 });
  }, 300_000);
});
