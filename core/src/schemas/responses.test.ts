import { describe, expect, test } from 'vitest';
import { MINIMAL_CONTENT } from '../../../dev/testing/minimalContent';
import { CONTENT_KINDS, parseContentResponse } from '.';

describe('a response from a newer service', () => {
  test.each(CONTENT_KINDS)('drops an unknown field of %s', (kind) => {
    const record = MINIMAL_CONTENT[kind][0];
    expect(parseContentResponse(kind, [{ ...record, addedLater: 1 }])).toEqual([record]);
  });

  test.each([
    ['roads', 'status', 'partial'],
    ['gates', 'system', 'closed'],
    ['gates', 'placement', 'ramp'],
    ['restAreas', 'type', 'unknown'],
    ['liveItems', 'kind', 'other'],
    ['liveItems', 'severity', 'warning'],
    ['forecasts', 'condition', 'unknown'],
  ])('reads an unknown %s.%s as %s', (kind, field, expected) => {
    const [record] = parseContentResponse(kind, [{ ...MINIMAL_CONTENT[kind][0], [field]: 'added_later' }]);
    expect(record[field]).toBe(expected);
  });

  test('drops a tariff of an unknown vehicle class', () => {
    const [tariff] = MINIMAL_CONTENT.tariffs;
    expect(parseContentResponse('tariffs', [{ ...tariff, class: 'VI' }, tariff])).toEqual([tariff]);
  });

  test('drops an unknown facility', () => {
    const restArea = { ...MINIMAL_CONTENT.restAreas[0], facilities: ['helipad', 'fuel'] };
    expect(parseContentResponse('restAreas', [restArea])[0].facilities).toEqual(['fuel']);
  });
});

test.each([[{ error: 'login required' }], [[{ id: 'incomplete' }]], [null]])('rejects body %j', (body) => {
  expect(() => parseContentResponse('roads', body)).toThrow();
});
