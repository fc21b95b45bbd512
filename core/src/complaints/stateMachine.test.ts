import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildComplaint, VALID_INPUT } from '../../../dev/testing/localComplaints';
import { applyComplaintEvent, complaintSchema, getPostDelayMs, listRemoteSteps } from '.';
import type { ComplaintEvent, RemoteStatus } from '.';

const NOW_MS = Date.parse('2027-01-06T08:00:00Z');
const RECEIPT = { remoteId: 'remote-1', reference: '7KQ4-M2XD', status: 'sent' } as const;

const EDIT: ComplaintEvent = { type: 'input_edited', input: { ...VALID_INPUT, category: 'safety' } };
const ADD_PHOTO: ComplaintEvent = { type: 'photo_added', photoName: 'a.jpg' };
const SEND: ComplaintEvent = { type: 'send_requested' };
const START: ComplaintEvent = { type: 'post_started' };
const ACCEPT: ComplaintEvent = { type: 'post_accepted', receipt: RECEIPT };
const FAIL: ComplaintEvent = { type: 'post_failed' };
const REJECT: ComplaintEvent = { type: 'post_rejected', failure: { code: 'rate_limited', fields: {} } };
const READ: ComplaintEvent = { type: 'reply_read' };
const DELETE: ComplaintEvent = { type: 'delete_requested' };

function buildProgressEvent(status: RemoteStatus, reply: string | null = null): ComplaintEvent {
  const at = new Date(NOW_MS).toISOString();
  const history = ['sent' as const, ...listRemoteSteps('sent', status)].map((step) => ({ status: step, at }));
  return { type: 'progress_received', progress: { ...RECEIPT, status, history, reply } };
}

const REVIEW = buildProgressEvent('in_review');
const ANSWER = buildProgressEvent('answered', 'Sudah diperbaiki.');
const CLOSE = buildProgressEvent('closed', 'Sudah diperbaiki.');
const ALL_EVENTS = [EDIT, ADD_PHOTO, SEND, START, ACCEPT, FAIL, REJECT, REVIEW, ANSWER, CLOSE, READ];

const EVENTS_BY_STATUS = {
  draft: [],
  queued: [SEND],
  failed: [SEND, START, REJECT],
  sent: [SEND, START, ACCEPT],
  in_review: [SEND, START, ACCEPT, REVIEW],
  answered: [SEND, START, ACCEPT, ANSWER],
  closed: [SEND, START, ACCEPT, CLOSE],
};

function applyEvents(...events: ComplaintEvent[]) {
  return buildComplaint({}, events, NOW_MS);
}

describe('status transitions', () => {
  test.each([
    ['draft', ['queued']],
    ['queued', ['sent', 'failed']],
    ['failed', ['queued']],
    ['sent', ['in_review', 'answered', 'closed']],
    ['in_review', ['answered', 'closed']],
    ['answered', ['closed']],
    ['closed', []],
  ] as const)('%s transitions only to %j', (status, expectedStatuses) => {
    const nextStatuses = ALL_EVENTS.map((event) => applyEvents(...EVENTS_BY_STATUS[status], event).status);
    expect(nextStatuses.filter((nextStatus) => nextStatus !== status)).toEqual(expectedStatuses);
  });

  test('only a draft or a failed complaint can be edited', () => {
    const editable = Object.entries(EVENTS_BY_STATUS).filter(
      ([, events]) => applyEvents(...events, EDIT).category === 'safety',
    );
    expect(editable.map(([status]) => status)).toEqual(['draft', 'failed']);
  });

  test('an invalid draft is not queued', () => {
    expect(buildComplaint({ description: 'Too short' }, [SEND]).status).toBe('draft');
  });

  test('a deleted complaint ignores every event', () => {
    const deleted = applyEvents(SEND, DELETE);
    for (const event of ALL_EVENTS) expect(applyComplaintEvent(deleted, event, NOW_MS)).toBe(deleted);
  });

  test("the history joins the phone's statuses with the service's", () => {
    const { history } = applyEvents(...EVENTS_BY_STATUS.failed, SEND, ACCEPT, REVIEW, ANSWER);
    expect(history.map(({ status }) => status).join(' ')).toBe(
      'draft queued failed queued sent in_review answered',
    );
  });

  test('any sequence of events leaves a storable complaint whose history ends in its status', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...ALL_EVENTS), { maxLength: 40, size: 'max' }), (events) => {
        const complaint = complaintSchema.parse(applyEvents(...events));
        expect(complaint.history.at(-1)?.status).toBe(complaint.status);
      }),
    );
  });
});

describe('POST attempts', () => {
  test('the second failure leaves it queued', () => {
    expect(applyEvents(SEND, FAIL, FAIL).status).toBe('queued');
  });

  test('the third failure sets failed', () => {
    expect(applyEvents(SEND, FAIL, FAIL, FAIL)).toMatchObject({
      status: 'failed',
      failure: { code: 'unreachable' },
    });
  });

  test('Retry resets the count', () => {
    expect(applyEvents(SEND, FAIL, FAIL, FAIL, SEND, FAIL, FAIL).status).toBe('queued');
  });

  test.each([
    [0, 0],
    [1, 10_000],
    [2, 120_000],
  ])('after %i failures the next POST waits %i ms', (failureCount, expectedDelayMs) => {
    expect(getPostDelayMs(applyEvents(SEND, ...Array(failureCount).fill(FAIL)), NOW_MS)).toBe(
      expectedDelayMs,
    );
  });

  test('a clock that was set back does not postpone the next POST', () => {
    expect(getPostDelayMs(applyEvents(SEND, FAIL), NOW_MS - 86_400_000)).toBe(0);
  });
});

describe('revision', () => {
  test('stays 0 until the first POST', () => {
    expect(applyEvents(EDIT, ADD_PHOTO).revision).toBe(0);
  });

  test('is incremented once for all edits after a POST', () => {
    expect(applyEvents(...EVENTS_BY_STATUS.failed, EDIT, ADD_PHOTO).revision).toBe(1);
  });

  test('is not incremented when the form is saved unchanged', () => {
    expect(
      applyEvents(...EVENTS_BY_STATUS.failed, { type: 'input_edited', input: VALID_INPUT }).revision,
    ).toBe(0);
  });
});

describe('unread reply', () => {
  test('is set by a reply', () => {
    expect(applyEvents(...EVENTS_BY_STATUS.answered).hasUnreadReply).toBe(true);
  });

  test('is not set again by the same reply', () => {
    expect(applyEvents(...EVENTS_BY_STATUS.answered, READ, CLOSE).hasUnreadReply).toBe(false);
  });

  test('is set again by a corrected reply', () => {
    const correction = buildProgressEvent('answered', 'Diperbaiki besok.');
    expect(applyEvents(...EVENTS_BY_STATUS.answered, READ, correction).hasUnreadReply).toBe(true);
  });
});

test('a fourth photo is not attached', () => {
  expect(applyEvents(ADD_PHOTO, ADD_PHOTO, ADD_PHOTO, ADD_PHOTO).photos).toHaveLength(3);
});
