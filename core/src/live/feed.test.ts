import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildTimedLiveItem } from '../../../dev/testing/feedRecords';
import type { LiveItem } from '../schemas';
import { findNewestItem, findNextExpiryMs, isExpired, listFeedItems } from './feed';

const listFeedIds = (items: LiveItem[], nowMs = 0) => listFeedItems(items, nowMs).map((item) => item.id);

const timeArbitrary = fc.integer({ min: 0, max: 20 });
const itemsArbitrary = fc
  .array(
    fc.record({
      postedMs: timeArbitrary,
      expiryMs: fc.option(timeArbitrary, { nil: undefined }),
      severity: fc.constantFrom('info', 'warning', 'closure'),
    }),
  )
  .map((records) => records.map((record, index) => buildTimedLiveItem(`item-${index}`, record)));

describe('listFeedItems', () => {
  test('lists closures first, each group newest first', () => {
    const items = [
      buildTimedLiveItem('old-warning', { postedMs: 3, severity: 'warning' }),
      buildTimedLiveItem('old-closure', { postedMs: 1, severity: 'closure' }),
      buildTimedLiveItem('new-info', { postedMs: 4 }),
      buildTimedLiveItem('new-closure', { postedMs: 2, severity: 'closure' }),
    ];
    expect(listFeedIds(items)).toEqual(['new-closure', 'old-closure', 'new-info', 'old-warning']);
  });

  test('treats the closure kind as a closure at any severity', () => {
    const items = [
      buildTimedLiveItem('works', { postedMs: 1 }),
      buildTimedLiveItem('exit', { kind: 'closure' }),
    ];
    expect(listFeedIds(items)).toEqual(['exit', 'works']);
  });

  test('compares posting times across UTC offsets', () => {
    const items = [
      buildTimedLiveItem('earlier', { postedAt: '2026-01-01T08:00:00+07:00' }),
      buildTimedLiveItem('later', { postedAt: '2026-01-01T02:00:00Z' }),
    ];
    expect(listFeedIds(items)).toEqual(['later', 'earlier']);
  });

  test('drops an item at the millisecond of its expiry', () => {
    const items = [buildTimedLiveItem('works', { expiryMs: 1000 })];
    expect(listFeedIds(items, 999)).toEqual(['works']);
    expect(listFeedIds(items, 1000)).toEqual([]);
  });

  test('keeps an item without an expiry', () => {
    expect(listFeedIds([buildTimedLiveItem('works')], Number.MAX_SAFE_INTEGER)).toEqual(['works']);
  });

  test('holds exactly the unexpired items', () => {
    fc.assert(
      fc.property(itemsArbitrary, timeArbitrary, (items, nowMs) => {
        const expectedIds = items.filter((item) => !isExpired(item, nowMs)).map((item) => item.id);
        expect(listFeedIds(items, nowMs).sort()).toEqual(expectedIds.sort());
      }),
    );
  });

  test('does not depend on the order of the response', () => {
    fc.assert(
      fc.property(itemsArbitrary, (items) => {
        expect(listFeedIds([...items].reverse())).toEqual(listFeedIds(items));
      }),
    );
  });
});

describe('findNextExpiryMs', () => {
  test('is the first instant at which the feed changes', () => {
    fc.assert(
      fc.property(itemsArbitrary, timeArbitrary, (items, nowMs) => {
        const expiryMs = findNextExpiryMs(items, nowMs);
        fc.pre(expiryMs !== Infinity);
        expect(listFeedIds(items, expiryMs - 1)).toEqual(listFeedIds(items, nowMs));
        expect(listFeedIds(items, expiryMs)).not.toEqual(listFeedIds(items, nowMs));
      }),
    );
  });

  test('is Infinity when no item is left to expire', () => {
    const items = [buildTimedLiveItem('ended', { expiryMs: 5 }), buildTimedLiveItem('open')];
    expect(findNextExpiryMs(items, 5)).toBe(Infinity);
  });
});

describe('findNewestItem', () => {
  test('prefers a newer item to a closure', () => {
    const items = [
      buildTimedLiveItem('closure', { severity: 'closure' }),
      buildTimedLiveItem('works', { postedMs: 1 }),
    ];
    expect(findNewestItem(items)?.id).toBe('works');
  });

  test('returns undefined for an empty feed', () => {
    expect(findNewestItem([])).toBeUndefined();
  });
});
