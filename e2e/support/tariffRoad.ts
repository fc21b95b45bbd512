/** A road of the `astra` login's operator, whose tariffs the tests may change. */
import { buildTariff, IMPORT_CONTENT } from '../../dev/testing/importFixtures';
import { STAFF_LOGINS } from '../../dev/staffLogins';
import { publishTestChanges } from '../../dev/testing/testDatabase';
import { loadRecords } from '../../service/src/lib/db/content';
import { toUpserts } from '../../service/src/lib/db/publish';
import { getRecordKey } from '../../service/src/lib/db/records';
import type { Tariff } from '@lajur/core/schemas';
import type { Service } from './service';

const roads = IMPORT_CONTENT.roads
  .filter(({ id }) => id === 'coast')
  .map((road) => ({ ...road, operatorId: STAFF_LOGINS.astra.operatorId }));
const gates = IMPORT_CONTENT.gates
  .filter(({ roadId }) => roadId === 'coast')
  .map((gate) => ({ ...gate, links: [] }));

/** Its only tariff is Anyer → Bojong Barat, class I, Rp 20.000 from 2024-01-01. */
export function addTariffRoad({ pool }: Service): Promise<void> {
  return publishTestChanges(pool, toUpserts({ roads, gates, tariffs: [buildTariff()] }));
}

export async function listStoredTariffs({ pool }: Service): Promise<Tariff[]> {
  return (await loadRecords(pool, 'tariffs')).filter(({ roadId }) => roadId === 'coast');
}

export async function removeTariffRoad(service: Service): Promise<void> {
  const tariffs = await listStoredTariffs(service);
  await publishTestChanges(service.pool, {
    tariffs: { deletes: tariffs.map((tariff) => getRecordKey('tariffs', tariff)) },
    gates: { deletes: gates.map(({ id }) => id) },
    roads: { deletes: ['coast'] },
  });
}
