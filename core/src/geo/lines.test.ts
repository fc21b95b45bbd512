import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toGridKm, toGridLine, toGridPosition } from '../../../dev/testing/straightRoads';
import { getLineLengthKm, getPointAlong, projectOnLine, sliceLine } from './lines';
import { getDistanceKm, toPosition } from './positions';
import { sampleLine } from './sampleLine';
import { simplifyLine } from './simplifyLine';

const corner = toGridLine([0, 0], [10, 0], [10, 10]);
const gridKm = fc.integer({ min: -500, max: 500 }).map((value) => value / 10);
const anyLine = fc
  .array(fc.tuple(gridKm, gridKm), { minLength: 2, maxLength: 40 })
  .map((points) => toGridLine(...points))
  .filter((line) => getDistanceKm(toPosition(line[0]), toPosition(line.at(-1))) > 0);
const anyPosition = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

describe('getDistanceKm', () => {
  it('measures a quarter of a great circle from the equator to the pole', () => {
    expect(getDistanceKm({ lat: 0, lng: 107 }, { lat: 90, lng: 0 })).toBeCloseTo(10007.6, 1);
  });

  it('shortens a degree of longitude away from the equator', () => {
    expect(getDistanceKm({ lat: 60, lng: 0 }, { lat: 60, lng: 1 })).toBeCloseTo(55.6, 1);
  });

  it('satisfies the triangle inequality', () => {
    fc.assert(
      fc.property(anyPosition, anyPosition, anyPosition, (from, via, to) => {
        expect(getDistanceKm(from, to)).toBeLessThanOrEqual(
          getDistanceKm(from, via) + getDistanceKm(via, to) + 0.001,
        );
      }),
    );
  });
});

describe('projectOnLine', () => {
  it('returns the distance along, the offset and the bearing of the nearest segment', () => {
    expect(projectOnLine(corner, toGridPosition(12, 4))).toMatchObject({
      alongKm: expect.closeTo(14),
      offsetKm: expect.closeTo(2),
      bearingDeg: expect.closeTo(0),
    });
  });

  it('stops at the start of the line', () => {
    expect(projectOnLine(corner, toGridPosition(-3, 4))).toMatchObject({
      alongKm: 0,
      offsetKm: expect.closeTo(5),
    });
  });

  it('takes no bearing from a repeated point', () => {
    const line = toGridLine([0, 0], [0, 0], [10, 0]);
    expect(projectOnLine(line, toGridPosition(0))?.bearingDeg).toBeCloseTo(90);
  });

  it.each([[toGridLine()], [toGridLine([1, 1])], [toGridLine([1, 1], [1, 1])]])(
    'returns null for the degenerate line %j',
    (line) => {
      expect(projectOnLine(line, toGridPosition(0))).toBeNull();
    },
  );

  it('finds no offset for any point of the line', () => {
    fc.assert(
      fc.property(anyLine, fc.nat(100), (line, percent) => {
        const point = getPointAlong(line, (getLineLengthKm(line) * percent) / 100);
        expect(projectOnLine(line, toPosition(point)).offsetKm).toBeCloseTo(0, 5);
      }),
    );
  });
});

describe('sliceLine', () => {
  it('keeps the corners between both ends', () => {
    expect(sliceLine(corner, 5, 13).map(toGridKm)).toEqual([
      [5, 0],
      [10, 0],
      [10, 3],
    ]);
  });

  it('runs backwards when the start is the farther end', () => {
    expect(sliceLine(corner, 13, 5)).toEqual(sliceLine(corner, 5, 13).reverse());
  });

  it('stops at the ends of the line', () => {
    expect(sliceLine(corner, -5, 50).map(toGridKm)).toEqual(corner.map(toGridKm));
  });
});

describe('simplifyLine', () => {
  it('removes a bend smaller than the tolerance and keeps a larger one', () => {
    const line = toGridLine([0, 0], [5, 0.01], [10, 0], [10, 10]);
    expect(simplifyLine(line, 0.02)).toEqual(corner);
  });

  it('leaves every original point within the tolerance', () => {
    fc.assert(
      fc.property(anyLine, fc.integer({ min: 1, max: 30 }), (line, toleranceKm) => {
        const simplified = simplifyLine(line, toleranceKm);
        const offsetsKm = line.map((point) => projectOnLine(simplified, toPosition(point)).offsetKm);
        expect(Math.max(...offsetsKm)).toBeLessThanOrEqual(toleranceKm * 1.001);
      }),
    );
  });
});

describe('sampleLine', () => {
  it('keeps the corner between two long segments', () => {
    expect(sampleLine(corner, 5)).toEqual(corner);
  });

  it('keeps a ring whose ends meet', () => {
    const ring = toGridLine([0, 0], [10, 0], [10, 10], [0, 10], [0, 0]);
    expect(sampleLine(ring, 5)).toEqual(ring);
  });

  it('stays within half a step of a winding road', () => {
    const anyTurnsRad = fc.array(
      fc.integer({ min: -30, max: 30 }).map((value) => value / 100),
      { minLength: 50, maxLength: 400 },
    );
    fc.assert(
      fc.property(anyTurnsRad, fc.integer({ min: 1, max: 10 }), (turnsRad, stepKm) => {
        let [eastKm, northKm, courseRad] = [0, 0, 0];
        const line = turnsRad.flatMap((turnRad) => {
          courseRad += turnRad;
          eastKm += 0.3 * Math.cos(courseRad);
          northKm += 0.3 * Math.sin(courseRad);
          return toGridLine([eastKm, northKm]);
        });
        const samples = sampleLine(line, stepKm);
        const offsetsKm = line.map((point) => projectOnLine(samples, toPosition(point)).offsetKm);
        expect(Math.max(...offsetsKm)).toBeLessThanOrEqual(stepKm / 2);
      }),
    );
  });
});
