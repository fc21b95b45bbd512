/** Reads a tariff table, as exported or as a decree prints it. */
import type { Road } from '@lajur/core/schemas';
import { forEachInBatches } from '../../batches';
import { BOOLEAN, DATE } from '../cells/cellTypes';
import { NameResolver } from '../nameResolver';
import { stageFields } from '../staging';
import type { ImportContext } from '../staging';
import type { Table } from '../tables/table';
import type { TableRow } from '../tables/tableRow';
import { hasAmount, hasAmountColumn, readAmounts } from './amounts';
import { createPairResolver } from './gatePairs';

function readEffectiveDate({ log, options }: ImportContext, row: TableRow, road: Road | null): string | null {
  if (row.getText('effectiveFrom')) {
    const date = row.parseCell('effectiveFrom', DATE, road?.timeZone);
    if (date && options.effectiveFrom && date !== options.effectiveFrom)
      log.addWarning(row.location, 'own_date_used', { date });
    return date;
  }
  if (options.effectiveFrom) return options.effectiveFrom;
  if (row.getText('decreeDate')) {
    log.addWarning(row.location, 'decree_date_used');
    return row.parseCell('decreeDate', DATE, road?.timeZone);
  }
  log.addError(row.location, 'effective_date_required');
  return null;
}

export async function readTariffTable(table: Table, context: ImportContext): Promise<void> {
  const { log, options } = context;
  if (!hasAmountColumn(table)) {
    log.addError(table.location, 'missing_column', { column: 'Gol I' });
    return;
  }
  const resolver = new NameResolver(context);
  const resolvePair = createPairResolver(context, resolver);

  function readRoad(row: TableRow): Road | null {
    const { location } = row;
    const chosenRoad = options.road
      ? resolver.resolveName({ kind: 'roads', name: options.road, location })
      : null;
    const name = row.getText('roadId');
    if (!name) {
      if (!options.road) log.addError(location, 'road_required');
      return chosenRoad;
    }
    const road = resolver.resolveName({ kind: 'roads', name, location });
    if (road && chosenRoad && road.id !== chosenRoad.id)
      log.addWarning(location, 'own_road_used', { road: road.name });
    return road;
  }

  await forEachInBatches(table.rows, (row) => {
    const road = readRoad(row);
    const toName = row.getText('toGateId');
    const fromName = row.getText('fromGateId');
    if (!hasAmount(row)) {
      log.addWarning(row.location, 'row_without_amounts');
      return;
    }
    const effectiveFrom = readEffectiveDate(context, row, road);
    const pair = road && resolvePair({ row, road, fromName, toName, effectiveFrom });
    const approximate = Boolean(row.getText('approximate') && row.parseCell('approximate', BOOLEAN));
    const amounts = readAmounts(row);
    if (!pair || !effectiveFrom) return;
    for (const amount of amounts) {
      stageFields(context, 'tariffs', { ...pair, ...amount, effectiveFrom, approximate }, row.location);
    }
  });
}
