import { quoteFare } from '@lajur/core/fares';
import { buildTollNetwork, packReference } from '@lajur/core/network';
import { expect, it } from 'vitest';
import { describeWithPublicData, readPublicCsv, readPublicFile } from '../dev/testing/publicData';
import { loadStarterContent } from '../dev/testing/starterContent';
import { listMatches } from '../service/src/lib/import/nameResolver';
import { planImport } from '../service/src/lib/import/planImport';

const content = await loadStarterContent();
const network = buildTollNetwork(packReference(content));
const COLUMNS_BY_CLASS = { I: 'gol_I', II: 'gol_II_III', III: 'gol_II_III', IV: 'gol_IV_V', V: 'gol_IV_V' };

/** A row with one name for both ends is a flat fare, so it stands for the whole road. */
function findGates(row) {
  const [road] = listMatches(row.ruas, network.roads);
  const gates = network.gatesByRoadId.get(road.id);
  if (row.asal === row.tujuan) return [gates[0], gates.at(-1)];
  return [row.asal, row.tujuan].map(
    (name) => listMatches(name, gates)[0] ?? listMatches(name, network.gates)[0],
  );
}

function listMispricedRows(rows, date) {
  return rows.filter((row) => {
    const [entryGate, exitGate] = findGates(row);
    const { totals } = quoteFare(network, {
      entryGateId: entryGate.id,
      exitGateId: exitGate.id,
      nowMs: Date.parse(date),
    });
    return Object.entries(COLUMNS_BY_CLASS).some(
      ([vehicleClass, column]) => row[column] !== '' && totals[vehicleClass] !== Number(row[column]),
    );
  });
}

describeWithPublicData('published tariffs through the fare engine', () => {
  it('gives every pair of the Java table outside Semarang–Solo its own amounts', () => {
    const rows = readPublicCsv('tariffs-java-2025.csv').filter(({ ruas }) => ruas !== 'Semarang-Solo');
    expect(rows).toHaveLength(848);
    expect(listMispricedRows(rows, '2026-01-01')).toEqual([]);
  });

  it('gives Semarang–Solo its repaired amounts', () => {
    const rows = readPublicCsv('tariffs-semarang-solo-repaired.csv').map((row) => ({
      ...row,
      ruas: 'Semarang-Solo',
    }));
    expect(rows).toHaveLength(30);
    expect(listMispricedRows(rows, '2026-01-01')).toEqual([]);
  });

  it('gives every fare that the press reported', () => {
    const rows = readPublicCsv('tariffs-from-press.csv').map((row) => ({
      ...row,
      ruas: row.road,
      asal: row.from,
      tujuan: row.to,
    }));
    expect(rows).toHaveLength(16);
    expect(listMispricedRows(rows, '2026-04-01')).toEqual([]);
  });

  it('knows every road and gate name in the Java table', async () => {
    const plan = await planImport(
      [readPublicFile('tariffs-java-2025.csv')],
      content,
      {},
      Date.parse('2026-04-01'),
    );
    expect(plan.unknownNames).toEqual([]);
    expect(plan.unchangedCount).toBeGreaterThan(4_000);
  });
});
