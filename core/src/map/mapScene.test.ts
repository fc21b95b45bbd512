import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildRoad, toGridLine, toGridPosition } from '../../../dev/testing/straightRoads';
import { getBoundsAround } from '../geo';
import { buildMapScene, MAX_PIN_COUNT } from './mapScene';

function buildViewport(eastKm, radiusKm, widthPx = 390) {
  return { bounds: getBoundsAround(toGridPosition(eastKm), radiusKm), widthPx };
}

function buildLayer(kind, pointsKm) {
  return {
    kind,
    sites: pointsKm.map(([eastKm, northKm], index) => ({
      id: `${kind}-${index}`,
      ...toGridPosition(eastKm, northKm),
    })),
  };
}

function countSitesPerPin(layers, viewport) {
  return buildMapScene([], layers, viewport).pins.map((pin) => pin.sites.length);
}

describe('lines', () => {
  const roads = [buildRoad('main', { status: 'partial' }, toGridLine([48, 0], [50, 0.2], [52, 0]))];

  it('carries the status of each road in view', () => {
    expect(buildMapScene(roads, [], buildViewport(50, 10)).lines).toMatchObject([
      { roadId: 'main', status: 'partial' },
    ]);
  });

  it('omits a road that is out of view', () => {
    expect(buildMapScene(roads, [], buildViewport(300, 10)).lines).toEqual([]);
  });

  it('omits a road without a line', () => {
    expect(buildMapScene([buildRoad('main', {}, [])], [], buildViewport(50, 10)).lines).toEqual([]);
  });

  it.each([
    [500, 2],
    [5, 3],
  ])('samples a 200 m bend for a view of radius %d km to %d points', (radiusKm, expected) => {
    expect(buildMapScene(roads, [], buildViewport(50, radiusKm)).lines[0].coordinates).toHaveLength(expected);
  });

  it('reuses the coordinates array after a pan', () => {
    const [before, after] = [50, 60].map(
      (eastKm) => buildMapScene(roads, [], buildViewport(eastKm, 80)).lines[0],
    );
    expect(after.coordinates).toBe(before.coordinates);
  });
});

describe('pins', () => {
  const gates = buildLayer('gate', [
    [48, 0],
    [50, 0],
    [52, 0],
  ]);

  it('clusters sites that would overlap', () => {
    expect(countSitesPerPin([gates], buildViewport(50, 200))).toEqual([3]);
  });

  it('separates them in a closer view', () => {
    expect(countSitesPerPin([gates], buildViewport(50, 3))).toEqual([1, 1, 1]);
  });

  it('omits sites that are out of view', () => {
    expect(countSitesPerPin([gates], buildViewport(50, 1))).toEqual([1]);
  });

  it('keeps an incident out of a cluster of gates', () => {
    expect(countSitesPerPin([gates, buildLayer('incident', [[50, 0]])], buildViewport(50, 200))).toEqual([
      3, 1,
    ]);
  });

  it('keeps the key of a cluster after a pan', () => {
    const [before, after] = [50, 90].map(
      (eastKm) => buildMapScene([], [gates], buildViewport(eastKm, 200)).pins[0],
    );
    expect(after.key).toBe(before.key);
  });

  it('clusters more sites at one position than the pin limit allows', () => {
    const denseLayer = buildLayer('gate', Array(400).fill([50, 0]));
    expect(countSitesPerPin([denseLayer], buildViewport(50, 0.1))).toEqual([400]);
  });

  const anyDensePoints = fc.array(fc.tuple(fc.nat(100), fc.integer({ min: -50, max: 50 })), {
    minLength: 300,
    maxLength: 900,
  });
  const anyWidthPx = fc.integer({ min: 300, max: 2800 });

  it('never exceeds the pin limit', () => {
    fc.assert(
      fc.property(
        anyDensePoints,
        fc.integer({ min: 1, max: 300 }),
        anyWidthPx,
        (pointsKm, radiusKm, widthPx) => {
          const layers = [buildLayer('gate', pointsKm), buildLayer('restArea', pointsKm)];
          expect(countSitesPerPin(layers, buildViewport(50, radiusKm, widthPx)).length).toBeLessThanOrEqual(
            MAX_PIN_COUNT,
          );
        },
      ),
    );
  });

  it('puts each site in view in exactly one pin', () => {
    fc.assert(
      fc.property(anyDensePoints, anyWidthPx, (pointsKm, widthPx) => {
        const layer = buildLayer('gate', pointsKm);
        const { pins } = buildMapScene([], [layer], buildViewport(50, 60, widthPx));
        const pinnedIds = pins.flatMap((pin) => pin.sites.map((site) => site.id));
        expect(pinnedIds.sort()).toEqual(layer.sites.map((site) => site.id).sort());
      }),
    );
  });
});
