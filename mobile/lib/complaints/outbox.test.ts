import { HOUR_MS } from '@lajur/core/formats';
import { advanceClock, createOutboxDevice, installFakeTimers } from '@/test/outboxDevice';
import type { OutboxDevice } from '@/test/outboxDevice';
import { VALID_INPUT } from '../../../dev/testing/localComplaints';

const SEND = { type: 'send_requested' } as const;
const DELETE = { type: 'delete_requested' } as const;

let device: OutboxDevice;

beforeEach(() => {
  installFakeTimers();
  device = createOutboxDevice();
});

async function sendUntilFailed(fault) {
  device.service.setFault(fault);
  const localId = await device.sendComplaint();
  await advanceClock(HOUR_MS);
  await advanceClock(HOUR_MS);
  device.service.setFault({});
  return localId;
}

function getLastResult() {
  return device.results.at(-1)?.result;
}

describe('sending', () => {
  test('a draft is never posted', async () => {
    await device.saveDraft();
    await device.restartApp();
    expect(device.countPosts()).toBe(0);
  });

  test('Send stores the receipt', async () => {
    const localId = await device.sendComplaint();
    const [{ remoteId, reference }] = device.service.listComplaints();
    expect(device.readComplaint(localId)).toMatchObject({ status: 'sent', remoteId, reference });
  });

  test('no POST is made without a network', async () => {
    await device.setConnected(false);
    await device.sendComplaint();
    await advanceClock(HOUR_MS);
    expect(device.countPosts()).toBe(0);
  });

  test('a complaint queued offline keeps its photos across a restart', async () => {
    await device.setConnected(false);
    await device.sendComplaint({}, ['a.jpg', 'b.jpg']);
    await device.restartApp();
    await device.setConnected(true);
    expect(device.service.listComplaints()[0].photos).toHaveLength(2);
  });

  test('a reconnect during a POST does not start a second one', async () => {
    device.service.setFault({ delayMs: 5000 });
    await device.sendComplaint();
    await device.setConnected(true);
    await advanceClock(5000);
    expect(device.countPosts()).toBe(1);
  });

  test('a complaint that waits for its retry does not block a new one', async () => {
    device.service.setFault({ status: 503 });
    await device.sendComplaint();
    device.service.setFault({});
    expect(device.readComplaint(await device.sendComplaint()).status).toBe('sent');
  });

  test('a kill after the service stored the third POST ends in one sent complaint', async () => {
    device.service.setFault({ status: 503 });
    const localId = await device.sendComplaint();
    await advanceClock(HOUR_MS);
    device.service.setFault({});
    device.scheduleKill(1);
    await advanceClock(HOUR_MS);
    const [{ remoteId }] = device.service.listComplaints();
    expect(device.readComplaint(localId).status).toBe('queued');

    await device.restartApp();
    expect(device.readComplaint(localId)).toMatchObject({ status: 'sent', remoteId });
    expect(device.service.listComplaints()).toHaveLength(1);
  });

  test('a receipt that cannot be written is written later, without another POST', async () => {
    device.storage.shouldRejectWrite = (_key, value) => JSON.parse(value).status === 'sent';
    const localId = await device.sendComplaint();
    device.storage.shouldRejectWrite = () => false;
    await advanceClock(HOUR_MS);
    expect([device.readComplaint(localId).status, device.countPosts()]).toEqual(['sent', 1]);
  });
});

describe('failures', () => {
  test.each([{ status: 500 }, { isUnreachable: true }, { isResponseLost: true }])(
    '%j sets failed after three POSTs',
    async (fault) => {
      const localId = await sendUntilFailed(fault);
      await advanceClock(HOUR_MS);
      expect([device.readComplaint(localId).status, device.countPosts()]).toEqual(['failed', 3]);
    },
  );

  test('a reconnect or restart does not shorten the delay between attempts', async () => {
    device.service.setFault({ status: 503 });
    await device.sendComplaint();
    await advanceClock(9999);
    await device.setConnected(true);
    await device.restartApp();
    expect(device.countPosts()).toBe(1);
    await advanceClock(1);
    expect(device.countPosts()).toBe(2);
  });

  test('attempts are counted across restarts', async () => {
    device.service.setFault({ status: 503 });
    const localId = await device.sendComplaint();
    await advanceClock(HOUR_MS);
    await device.restartApp();
    await advanceClock(HOUR_MS);
    expect(device.readComplaint(localId).status).toBe('failed');
  });

  test('a 4xx sets failed at once, with the field errors', async () => {
    const localId = await device.sendComplaint({ roadId: 'removed-road' });
    expect(device.readComplaint(localId)).toMatchObject({
      status: 'failed',
      failure: { fields: { roadId: 'unknown_road' } },
    });
  });

  test('a 4xx keeps the text', async () => {
    const localId = await device.sendComplaint({ roadId: 'removed-road' });
    expect(device.readComplaint(localId).description).toBe(VALID_INPUT.description);
  });

  test('a missing photo file sets failed instead of sending without it', async () => {
    const localId = await device.saveDraft({}, ['a.jpg']);
    device.photos.storedFiles.clear();
    await device.dispatchEvent(localId, SEND);
    expect(device.readComplaint(localId).failure.fields).toEqual({ photos: 'missing' });
  });

  test('an edit amends a failed complaint that had arrived, under the same remoteId', async () => {
    const localId = await sendUntilFailed({ isResponseLost: true });
    const [{ remoteId }] = device.service.listComplaints();
    await device.dispatchEvent(localId, {
      type: 'input_edited',
      input: { ...VALID_INPUT, category: 'other' },
    });
    await device.dispatchEvent(localId, SEND);
    expect(device.service.listComplaints()).toMatchObject([
      { remoteId, submission: { category: 'other', revision: 1 } },
    ]);
  });
});

describe('deleting', () => {
  test('removes the row and the photo files', async () => {
    await device.dispatchEvent(await device.saveDraft({}, ['a.jpg']), DELETE);
    expect([device.storage.rows.size, device.photos.storedFiles.size]).toEqual([0, 0]);
  });

  test('makes no request for a complaint that was never posted', async () => {
    await device.setConnected(false);
    await device.dispatchEvent(await device.sendComplaint(), DELETE);
    await device.setConnected(true);
    expect(device.service.calls).toEqual([]);
  });

  test('withdraws a sent complaint', async () => {
    await device.dispatchEvent(await device.sendComplaint(), DELETE);
    expect([device.service.listComplaints(), getLastResult()]).toEqual([[], 'withdrawn']);
  });

  test('withdraws a failed complaint that had arrived', async () => {
    await device.dispatchEvent(await sendUntilFailed({ isResponseLost: true }), DELETE);
    expect(device.service.listComplaints()).toEqual([]);
  });

  test('removes the local copy and reports it when the withdrawal fails', async () => {
    const localId = await device.sendComplaint();
    device.service.setFault({ isUnreachable: true });
    await device.dispatchEvent(localId, DELETE);
    expect([device.readComplaint(localId), getLastResult()]).toEqual([null, 'withdrawal_failed']);
  });

  test.each([
    ['arrives before the POST', {}],
    ['fails while the POST succeeds', { isUnreachable: true }],
  ])('during a send ends in a withdrawal when the DELETE %s', async (_title, deleteFault) => {
    device.service.setFault({ delayMs: 5000 });
    const localId = await device.sendComplaint();
    device.service.setFault(deleteFault);
    await device.dispatchEvent(localId, DELETE);
    device.service.setFault({});
    await advanceClock(5000);
    expect([device.service.listComplaints(), device.readComplaint(localId)]).toEqual([[], null]);
  });

  test('resumes a withdrawal that a kill interrupted', async () => {
    const localId = await device.sendComplaint();
    device.scheduleKill(1);
    await device.dispatchEvent(localId, DELETE);
    expect(device.service.listComplaints()).toHaveLength(1);

    await device.restartApp();
    expect([device.service.listComplaints(), device.readComplaint(localId)]).toEqual([[], null]);
  });
});
