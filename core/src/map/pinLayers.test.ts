import { describe, expect, it } from 'vitest';
import { buildGate, buildGridNetwork, buildRoad, toGridKm } from '../../../dev/testing/straightRoads';
import { toLngLat } from '../geo';
import { getGateSites, getIncidentSites } from './pinLayers';

function listPinnedGateIds(gates) {
  return getGateSites(buildGridNetwork({ gates })).map((site) => site.id);
}

describe('getGateSites', () => {
  it('does not pin a junction', () => {
    expect(listPinnedGateIds([buildGate('main', 5, { placement: 'junction' })])).toEqual([]);
  });

  it('does not pin a gate without a position', () => {
    expect(listPinnedGateIds([buildGate('main', 5, { lat: null, lng: null })])).toEqual([]);
  });

  it('pins linked gates of one name once', () => {
    const gates = [
      buildGate('main', 72, { name: 'Palimanan', links: ['next-gate-72'] }),
      buildGate('next', 72, { name: 'Palimanan', links: ['main-gate-72'] }),
    ];
    expect(listPinnedGateIds(gates)).toEqual(['main-gate-72']);
  });

  it('pins linked gates of different names separately', () => {
    expect(
      listPinnedGateIds([buildGate('main', 72, { links: ['next-gate-76'] }), buildGate('next', 76)]),
    ).toHaveLength(2);
  });
});

describe('getIncidentSites', () => {
  const network = buildGridNetwork({ roads: [buildRoad('main'), buildRoad('undrawn', {}, [])] });

  it('places an incident on the line from its km', () => {
    const sites = getIncidentSites(network, [{ id: 'crash', roadId: 'main', kmFrom: 57, kmTo: 55 }]);
    expect(sites.map(toLngLat).map(toGridKm)).toEqual([[57, 0]]);
  });

  it.each(['undrawn', 'unknown'])('omits an incident on an %s road', (roadId) => {
    expect(getIncidentSites(network, [{ id: 'crash', roadId, kmFrom: 5, kmTo: 5 }])).toEqual([]);
  });
});
