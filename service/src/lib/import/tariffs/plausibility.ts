/** Warns about changed tariffs that are implausible. These warnings never block publishing. */
import { formatRupiah } from '@lajur/core/formats';
import { buildTollNetwork } from '@lajur/core/network';
import type { TollNetwork } from '@lajur/core/network';
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { Gate, Tariff } from '@lajur/core/schemas';
import { forEachInBatches } from '../../batches';
import { buildContent } from '../draft';
import type { ImportContext } from '../staging';
import type { PlannedChange, ProblemValues } from '../types';
import { buildTariffHistory, getPairKey } from './tariffHistory';
import type { TariffHistory } from './tariffHistory';

const MAX_CHANGE_RATIO = 0.5;
const MAX_DIRECTION_RATIO = 1.5;
/** Comparing with only the nearest gates keeps the check linear on a road of any size. */
const COMPARED_GATE_COUNT = 3;

interface Lookups {
  network: TollNetwork;
  history: TariffHistory;
}

/** Returns the warning's values, or null when the change is plausible. */
type PlausibilityCheck = (change: PlannedChange<'tariffs'>, lookups: Lookups) => ProblemValues | null;

function formatTrip({ roadId, fromGateId, toGateId }: Tariff, network: TollNetwork): string {
  if (fromGateId === toGateId) return network.roadsById.get(roadId)?.name ?? roadId;
  return [fromGateId, toGateId].map((id) => network.gatesById.get(id)?.name).join(' → ');
}

/** In driving order. Gates that share a km are omitted: one of them is on a spur of unknown length. */
function listGatesBetween({ roadId, fromGateId, toGateId }: Tariff, network: TollNetwork): Gate[] {
  const gates = network.gatesByRoadId.get(roadId) ?? [];
  const fromIndex = gates.findIndex(({ id }) => id === fromGateId);
  const toIndex = gates.findIndex(({ id }) => id === toGateId);
  if (fromIndex < 0 || toIndex < 0) return [];
  const gatesBetween = gates.filter(
    ({ kmMarker }, index) =>
      index > Math.min(fromIndex, toIndex) &&
      index < Math.max(fromIndex, toIndex) &&
      kmMarker !== gates[index - 1]?.kmMarker &&
      kmMarker !== gates[index + 1]?.kmMarker,
  );
  return fromIndex < toIndex ? gatesBetween : gatesBetween.reverse();
}

const checkLength: PlausibilityCheck = ({ after }, { network, history }) => {
  const gatesBetween = listGatesBetween(after, network);
  const shorter = [
    ...gatesBetween
      .slice(-COMPARED_GATE_COUNT)
      .map(({ id }) => history.findEffective({ ...after, toGateId: id })),
    ...gatesBetween
      .slice(0, COMPARED_GATE_COUNT)
      .map(({ id }) => history.findEffective({ ...after, fromGateId: id })),
  ].find((tariff) => tariff && tariff.amountIdr > after.amountIdr);
  return shorter
    ? { shorterTrip: formatTrip(shorter, network), shorterAmount: formatRupiah(shorter.amountIdr) }
    : null;
};

const checkDirections: PlausibilityCheck = ({ after }, { history }) => {
  const reverse = history.findEffective({ ...after, fromGateId: after.toGateId, toGateId: after.fromGateId });
  if (!reverse) return null;
  const amounts = [after.amountIdr, reverse.amountIdr];
  const exceedsRatio = Math.max(...amounts) > Math.min(...amounts) * MAX_DIRECTION_RATIO;
  return exceedsRatio ? { reverseAmount: formatRupiah(reverse.amountIdr) } : null;
};

const checkChange: PlausibilityCheck = ({ before, after }, { history }) => {
  const previous = before ?? history.findPrevious(after);
  const isLarge =
    previous && Math.abs(after.amountIdr - previous.amountIdr) > previous.amountIdr * MAX_CHANGE_RATIO;
  return isLarge ? { previousAmount: formatRupiah(previous.amountIdr) } : null;
};

const checkClassOrder: PlausibilityCheck = ({ after }, { history }) => {
  const lighterClass = VEHICLE_CLASSES[VEHICLE_CLASSES.indexOf(after.class) - 1];
  const lighter = lighterClass && history.findEffective({ ...after, class: lighterClass });
  const isCheaper = lighter && after.amountIdr < lighter.amountIdr;
  return isCheaper ? { lighterClass: lighter.class, lighterAmount: formatRupiah(lighter.amountIdr) } : null;
};

const checkCompleteness: PlausibilityCheck = ({ after }, { history }) => {
  const outdatedClasses = VEHICLE_CLASSES.filter((vehicleClass) => {
    const tariff = history.findEffective({ ...after, class: vehicleClass });
    return tariff && tariff.effectiveFrom < after.effectiveFrom;
  });
  return outdatedClasses.length ? { class: outdatedClasses.join(', ') } : null;
};

const CHECKS = [
  ['class_omitted', checkCompleteness],
  ['longer_costs_less', checkLength],
  ['directions_differ', checkDirections],
  ['large_change', checkChange],
  ['heavier_costs_less', checkClassOrder],
] as const;

export async function checkPlausibility({ draft, log }: Pick<ImportContext, 'draft' | 'log'>): Promise<void> {
  const changes = draft.listChanges('tariffs');
  if (!changes.length) return;
  const content = buildContent((kind) => draft.listRecords(kind));
  const network = buildTollNetwork({ ...content, tariffRows: [] });
  const lookups = { network, history: buildTariffHistory(content.tariffs) };
  // One warning of a kind for each pair and date, for the first class that shows it.
  const reportedKeys = new Set<string>();

  await forEachInBatches(changes, (change) => {
    const { after, location } = change;
    for (const [code, runCheck] of CHECKS) {
      const values = runCheck(change, lookups);
      if (!values) continue;
      const key = `${code} ${getPairKey(after)} ${after.effectiveFrom}`;
      if (reportedKeys.has(key)) continue;
      reportedKeys.add(key);
      const trip = formatTrip(after, network);
      log.addWarning(location, code, {
        trip,
        amount: formatRupiah(after.amountIdr),
        class: after.class,
        ...values,
      });
    }
  });
}
