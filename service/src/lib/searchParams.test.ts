import { expect, test } from 'vitest';
import { getPagination } from './searchParams';

test.each([
  ['2', 25, { pageNumber: 2, pageCount: 3, offset: 10 }],
  ['9', 25, { pageNumber: 3, pageCount: 3, offset: 20 }],
  ['-1', 25, { pageNumber: 1, pageCount: 3, offset: 0 }],
  ['2', 0, { pageNumber: 1, pageCount: 1, offset: 0 }],
])('page=%s of %i items, 10 per page, gives %j', (page, itemCount, expected) => {
  expect(getPagination({ page }, itemCount, 10)).toEqual(expected);
});
