import { expect, test } from 'vitest';
import { parseComplaintProgress, parseComplaintReceipt } from '.';

const IDS = { remoteId: 'remote-1', reference: '7KQ4-M2XD' };
const AT = '2027-01-06T08:00:00.000Z';

test('a receipt with an unknown status counts as sent', () => {
  expect(parseComplaintReceipt({ ...IDS, status: 'triaged', priority: 1 })).toEqual({
    ...IDS,
    status: 'sent',
  });
});

test('progress with an unknown status keeps the known history and the reply', () => {
  const history = ['sent', 'in_review', 'escalated'].map((status) => ({ status, at: AT }));
  expect(parseComplaintProgress({ ...IDS, status: 'escalated', history, reply: 'Diteruskan.' })).toEqual({
    ...IDS,
    status: 'in_review',
    history: history.slice(0, 2),
    reply: 'Diteruskan.',
  });
});

test.each([{}, '<html>', { status: 'sent' }])('%j is not a receipt', (body) => {
  expect(() => parseComplaintReceipt(body)).toThrow();
});
