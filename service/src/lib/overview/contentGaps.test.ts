import { HOUR_MS } from '@lajur/core/formats';
import { expect, test } from 'vitest';
import { IMPORT_CONTENT } from '../../../../dev/testing/importFixtures';
import { getTollNetwork } from '../tariffs/tariffMatrix';
import { listEndingForecasts, listRoadsWithoutPhone } from './contentGaps';

function buildSteps(segment: string, stepCount: number) {
  return Array.from({ length: stepCount }, (_, index) => ({
    roadId: 'coast',
    segment,
    time: new Date(index * 3 * HOUR_MS).toISOString(),
    condition: 'clear',
    tempC: 30,
    rainProb: null,
  }));
}

test('lists a road when neither it nor its operator has a number', () => {
  expect(listRoadsWithoutPhone(getTollNetwork(IMPORT_CONTENT), IMPORT_CONTENT.roads)).toMatchObject([
    { id: 'west' },
  ]);
});

test('lists a segment that has fewer than eight steps left', () => {
  const forecasts = [...buildSteps('Full', 8), ...buildSteps('Short', 7)];
  expect(listEndingForecasts(IMPORT_CONTENT.roads, forecasts, 0)).toMatchObject([
    { segment: 'Short', endMs: 21 * HOUR_MS },
  ]);
});
