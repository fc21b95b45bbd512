import { expect, test } from 'vitest';
import { MINIMAL_CONTENT } from '../../../dev/testing/minimalContent';
import { buildTollNetwork, packReference } from '../network';
import type { Road } from '../schemas';
import { searchCallDirectory } from './directory';

const buildRoad = (overrides: Partial<Road>) => ({ ...MINIMAL_CONTENT.roads[0], ...overrides }) as Road;
const buildOperator = (id: string, name: string, callCentre: string) => ({
  id,
  name,
  callCentre,
  complaintsEnabled: true,
});

const NETWORK = buildTollNetwork(
  packReference({
    ...MINIMAL_CONTENT,
    callCentres: [],
    operators: [
      buildOperator('jasa-marga', 'Jasa Marga', '14080'),
      buildOperator('lms', 'Lintas Marga Sedaya', '(0260) 7600600'),
      buildOperator('unreachable', 'Duta Graha', ''),
      buildOperator('regulator', 'Badan Pengatur', '158'),
      buildOperator('idle', 'Tanpa Ruas', ''),
    ],
    roads: [
      buildRoad({ id: 'japek', name: 'Jakarta–Cikampek', operatorId: 'jasa-marga', aliases: ['Japek'] }),
      buildRoad({ id: 'jagorawi', name: 'Jagorawi', operatorId: 'jasa-marga', aliases: ['Jakarta–Bogor'] }),
      buildRoad({ id: 'cipali', name: 'Cipali', operatorId: 'lms' }),
      buildRoad({ id: 'kataraja', name: 'Kataraja', operatorId: 'unreachable' }),
      buildRoad({ id: 'planned', name: 'Rencana', operatorId: 'unreachable', status: 'construction' }),
    ],
  }),
);

const searchNames = (query: string) => searchCallDirectory(NETWORK, query).map(({ name }) => name);

test('lists open roads, and operators that have a number but no road, by name', () => {
  expect(searchNames(' ')).toEqual(['Badan Pengatur', 'Cipali', 'Jagorawi', 'Jakarta–Cikampek', 'Kataraja']);
});

test('gives an operator without a road its general number', () => {
  expect(searchCallDirectory(NETWORK, 'badan')[0]?.contacts).toEqual([
    { label: 'Badan Pengatur', number: '158' },
  ]);
});

test.each([
  ['JAPEK', 'Jakarta–Cikampek'],
  ['cikampek-jakarta', 'Jakarta–Cikampek'],
  ['tol cipali', 'Cipali'],
  ['sedaya', 'Cipali'],
  ['02607600600', 'Cipali'],
  ['(0260) 760', 'Cipali'],
])('finds "%s" as %s', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('ranks a match in the name above a match in an alias', () => {
  expect(searchNames('jakarta')).toEqual(['Jakarta–Cikampek', 'Jagorawi']);
});

test('treats pattern characters as text', () => {
  expect(searchNames('.*')).toEqual([]);
});
