import { describe, expect, it } from 'vitest';
import { defineNetwork } from '../../../dev/testing/fareNetworks';
import { listGatesByRoad, listNetworkNames, searchGates } from './gateSearch';

const network = defineNetwork([
  { id: 'bali', name: 'Bali Mandara', network: 'Bali', gates: [['Benoa', 0]] },
  {
    id: 'padaleunyi',
    name: 'Padalarang–Cileunyi',
    network: 'Jawa',
    gates: [
      ['Cileunyi', 156],
      ['Pasteur', 127, { city: 'Bandung' }],
      ['SS Padalarang', 121, { placement: 'junction' }],
      ['Kalihurip-2', 120, { name: 'Kalihurip', links: ['Kalihurip'] }],
    ],
  },
  {
    id: 'japek',
    name: 'Jakarta–Cikampek',
    network: 'Jawa',
    aliases: ['Japek'],
    gates: [
      ['Jakarta IC', 0, { aliases: ['Halim'] }],
      ['Bekasi Barat', 13],
      ['Kalihurip', 68],
    ],
  },
  { id: 'planned', network: 'Sumatera', status: 'construction', gates: [['Betung', 0]] },
]);

function searchGateIds(query, networkName = undefined) {
  return searchGates(network, query, networkName).map((gate) => gate.id);
}

describe('searchGates', () => {
  it.each([
    ['name', 'BEK', ['Bekasi Barat']],
    ['alias', 'halim', ['Jakarta IC']],
    ['city', 'bandung', ['Pasteur']],
    ['road alias, in km order', 'japek', ['Jakarta IC', 'Bekasi Barat', 'Kalihurip']],
    ['road name typed with a hyphen', 'jakarta-cikampek', ['Jakarta IC', 'Bekasi Barat', 'Kalihurip']],
    ['words from several fields', 'japek barat', ['Bekasi Barat']],
    ['part of a word', 'kali hurip', ['Kalihurip']],
    ['name as drivers say it', 'pintu tol Bekasi', ['Bekasi Barat']],
    ['name as signs write it', 'GT Pasteur', ['Pasteur']],
  ])('finds gates by %s', (_, query, expectedIds) => {
    expect(searchGateIds(query)).toEqual(expectedIds);
  });

  it('ranks a gate name above a road name', () => {
    expect(searchGateIds('cileunyi')[0]).toBe('Cileunyi');
  });

  it('returns linked gates of one name once', () => {
    expect(searchGateIds('kalihurip')).toEqual(['Kalihurip']);
  });

  it.each(['SS Padalarang', 'Betung'])('omits %s, which a driver cannot enter at', (query) => {
    expect(searchGateIds(query)).toEqual([]);
  });

  it('omits other road networks when the preferred one has a match', () => {
    expect(searchGateIds('be', 'Bali')).toEqual(['Benoa']);
  });

  it('prefers a word prefix on another road network to a substring on the preferred one', () => {
    expect(searchGateIds('m', 'Jawa')).toEqual(['Benoa']);
  });

  it('treats pattern characters as text', () => {
    expect(searchGateIds('.*(')).toEqual([]);
  });
});

it('lists roads by name and their gates in km order', () => {
  expect(listGatesByRoad(network, 'Jawa').map(({ gates }) => gates.map((gate) => gate.name))).toEqual([
    ['Jakarta IC', 'Bekasi Barat', 'Kalihurip'],
    ['Kalihurip', 'Pasteur', 'Cileunyi'],
  ]);
});

it('lists the road networks that have open gates, largest first', () => {
  expect(listNetworkNames(network)).toEqual(['Jawa', 'Bali']);
});
