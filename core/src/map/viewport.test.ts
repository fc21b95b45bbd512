import { expect, it } from 'vitest';
import { getBoundsCentre } from '../geo';
import { fitBoundsToFrame, getDensestBounds, getZoom } from './viewport';

const frame = { widthPx: 400, heightPx: 800, topInsetPx: 100, bottomInsetPx: 300 };

it('frames a tall target between the insets', () => {
  const { north, south } = fitBoundsToFrame({ west: 107, east: 107.1, south: -7, north: -6 }, frame);
  const toPixelRow = (lat) => Math.round(((north - lat) / (north - south)) * frame.heightPx);
  expect([toPixelRow(-6), toPixelRow(-7)]).toEqual([136, 464]);
});

it('frames a single point at street level', () => {
  const bounds = fitBoundsToFrame({ west: 107, east: 107, south: -6, north: -6 }, frame);
  expect(getZoom({ bounds, widthPx: frame.widthPx })).toBe(14.5);
});

it('reads bounds that cross the antimeridian as the widest zoom', () => {
  expect(getZoom({ bounds: { west: 100, east: -170, south: -60, north: 60 }, widthPx: 400 })).toBe(0);
});

it('centres on the densest cell and ignores an outlier', () => {
  const sites = [
    { lat: 3.6, lng: 98.7 },
    { lat: -6.1, lng: 106.7 },
    { lat: -6.3, lng: 106.9 },
  ];
  expect(getBoundsCentre(getDensestBounds(sites))).toEqual({
    lat: expect.closeTo(-6.2),
    lng: expect.closeTo(106.8),
  });
});
