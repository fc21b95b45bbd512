import { findRoute, listSelectableGates, searchGates } from '@lajur/core/fares';
import { getDistanceKm, getGatePosition, getLineLengthKm } from '@lajur/core/geo';
import { buildTollNetwork, listRoadContacts, packReference, toChainageKm } from '@lajur/core/network';
import { describe, expect, it } from 'vitest';
import { loadStarterContent } from '../dev/testing/starterContent';

const network = buildTollNetwork(packReference(await loadStarterContent()));
const listIds = (records) => records.map(({ id }) => id).sort();

describe('starter network', () => {
  it('has 77 roads that are open in whole or in part', () => {
    expect(network.roads.filter(({ status }) => status !== 'construction')).toHaveLength(77);
  });

  it('puts exactly the roads east of Java in WITA', () => {
    const easternRoads = network.roads.filter((road) => !['Jawa', 'Sumatera'].includes(road.network));
    expect(network.roads.filter(({ timeZone }) => timeZone === 'WITA')).toEqual(easternRoads);
  });

  it('connects Merak both ways with every gate in Java, except on three unlinked roads', () => {
    const unreachableGates = listSelectableGates(network)
      .filter(({ id, roadId }) => id !== 'merak.merak' && network.roadsById.get(roadId).network === 'Jawa')
      .filter(
        ({ id }) =>
          !findRoute(network, { entryGateId: 'merak.merak', exitGateId: id }) ||
          !findRoute(network, { entryGateId: id, exitGateId: 'merak.merak' }),
      );
    expect(new Set(unreachableGates.map(({ roadId }) => roadId))).toEqual(
      new Set(['becakayu', 'demak', 'enam-ruas']),
    );
  });

  it('has no link longer than 6 km', () => {
    const longLinks = network.gates.flatMap((gate) =>
      (gate.links ?? []).filter((id) => getDistanceKm(gate, network.gatesById.get(id)) > 6),
    );
    expect(longLinks).toEqual([]);
  });

  it('places no two sites of a road farther apart than their km allow', () => {
    // A ramp gate stands on a spur, up to 7.2 km from its interchange (Bathin Solapan).
    const getToleranceKm = (site) => (site.placement === 'ramp' ? 7.5 : 1);
    const misplacedPairs = network.roads.flatMap((road) => {
      const sites = [...network.gates, ...network.restAreas].filter(
        (site) => site.roadId === road.id && getGatePosition(site),
      );
      const isTooFar = (site, other) =>
        getDistanceKm(site, other) >
        Math.abs(toChainageKm(road, site.kmMarker) - toChainageKm(road, other.kmMarker)) +
          getToleranceKm(site) +
          getToleranceKm(other);
      return sites.flatMap((site) =>
        sites.filter((other) => isTooFar(site, other)).map((other) => [site.id, other.id]),
      );
    });
    expect(misplacedPairs).toEqual([]);
  });

  it("keeps every gate and rest area within its road's km range", () => {
    const outliers = [...network.gates, ...network.restAreas].filter(({ roadId, kmMarker }) => {
      const road = network.roadsById.get(roadId);
      return (
        toChainageKm(road, kmMarker) < 0 || toChainageKm(road, kmMarker) > toChainageKm(road, road.kmEnd)
      );
    });
    expect(listIds(outliers)).toEqual([]);
  });

  it('draws no starter line over 1 km longer than its km range, as gates out of order would', () => {
    const zigzagRoads = network.roads.filter(
      (road) => getLineLengthKm(road.geometry.coordinates) > toChainageKm(road, road.kmEnd) + 1,
    );
    expect(listIds(zigzagRoads)).toEqual([]);
  });

  it('has a phone number for every open road but the two whose published number is 0', () => {
    const roads = network.roads.filter(
      (road) => road.status !== 'construction' && listRoadContacts(network, road).length === 0,
    );
    expect(listIds(roads)).toEqual(['kataraja', 'mks']);
  });

  it('never shows toilets as absent: a list without them is marked as incomplete', () => {
    const sitesWithoutToilets = network.restAreas.filter(({ facilities }) => !facilities.includes('toilets'));
    expect(network.restAreas.filter(({ facilitiesComplete }) => facilitiesComplete === false)).toEqual(
      sitesWithoutToilets,
    );
  });

  it.each([
    ['Bandung', 'Pasteur'],
    ['Soetta', 'Bandara Soekarno–Hatta'],
    ['Semarang', 'Kalikangkung'],
    ['Jogja', 'Prambanan'],
    ['Surabaya', 'Waru'],
    ['Puncak', 'Ciawi'],
  ])('finds "%s" as %s first', (query, expectedName) => {
    expect(searchGates(network, query)[0].name).toBe(expectedName);
  });
});
