import { MINUTE_MS } from '@lajur/core/formats';
import { screen, within } from '@testing-library/react-native';
import { advanceTime, launchApp, restartApp, setAppState, setConnected } from '@/test/launchApp';
import { pressControl } from '@/test/pressControl';
import { readStoredComplaints, storeComplaint } from '@/test/storedComplaints';
import { buildOperatorsWithoutComplaints, createTestDevice } from '@/test/testDevice';
import type { TestDevice } from '@/test/testDevice';

const SEND = { type: 'send_requested' } as const;
const REPLY = 'Sudah kami perbaiki.';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

/** Launches the app on a queued complaint's detail, so the outbox posts it at once. */
async function openQueuedComplaint(input = {}) {
  const complaint = storeComplaint(device, [SEND], input);
  await launchApp(device, `/complaints/${complaint.localId}`);
  return complaint;
}

function answerComplaint() {
  device.service.moveComplaint(device.service.listComplaints()[0].reference, 'answered', REPLY);
}

async function returnToApp() {
  await setAppState('background');
  await setAppState('active');
}

async function deleteOpenComplaint() {
  await pressControl('Delete');
  await pressControl('Delete complaint');
}

describe('the outbox, while Home is open', () => {
  beforeEach(() => void storeComplaint(device, [SEND]));

  test('sends at start', async () => {
    await launchApp(device);
    expect(device.service.listComplaints()).toHaveLength(1);
  });

  test('sends on reconnect', async () => {
    device.setConnected(false);
    await launchApp(device);
    expect(screen.getByText('Queued')).toBeVisible();
    await setConnected(device, true);
    expect(screen.getByTestId('toast')).toHaveTextContent(/Complaint sent/);
  });

  test('sends on return to the app when the network event was missed', async () => {
    const isConnected = jest.spyOn(device.adapters.connectivity, 'isConnected').mockResolvedValue(false);
    await launchApp(device);
    expect(device.service.listComplaints()).toHaveLength(0);
    isConnected.mockResolvedValue(true);
    await returnToApp();
    expect(device.service.listComplaints()).toHaveLength(1);
  });
});

describe('a reply', () => {
  beforeEach(async () => {
    storeComplaint(device, [SEND]);
    await launchApp(device);
  });

  test("is marked on Home's tile on return to the app", async () => {
    answerComplaint();
    await returnToApp();
    expect(within(screen.getByRole('button', { name: /Complaints/ })).getByText('New reply')).toBeVisible();
  });

  test('is marked in the list when the list opens', async () => {
    answerComplaint();
    await pressControl(/Complaints/);
    expect(within(screen.getByTestId('complaint-card')).getByText('New reply')).toBeVisible();
  });

  test('is fetched when the detail opens', async () => {
    await pressControl(/Complaints/);
    answerComplaint();
    await pressControl(/Rest area/);
    expect(screen.getByText(REPLY)).toBeVisible();
  });

  test('is no longer marked once read, also after a restart', async () => {
    answerComplaint();
    await pressControl(/Complaints/);
    await pressControl(/New reply/);
    await restartApp(device);
    expect(screen.queryByText('New reply')).toBeNull();
  });
});

describe('a sent complaint', () => {
  test('cannot be edited', async () => {
    await openQueuedComplaint();
    expect(screen.getByTestId('complaint-status')).toHaveTextContent('Sent');
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  test('stays on the phone when the service responds with 404', async () => {
    const { localId, description } = await openQueuedComplaint();
    await device.service.api.deleteComplaint(localId);
    await pressControl('Refresh');
    expect(screen.getByText(description)).toBeVisible();
    expect(screen.queryByText(/Offline/)).toBeNull();
  });

  test('shows the time of its status when the service is unreachable', async () => {
    await openQueuedComplaint();
    device.service.setFault({ status: 503 });
    await pressControl('Refresh');
    expect(screen.getByText(/Offline – showing saved data from/)).toBeVisible();
  });

  test('is withdrawn when deleted', async () => {
    await openQueuedComplaint();
    await deleteOpenComplaint();
    expect(device.service.listComplaints()).toEqual([]);
    expect(screen.getByText('No complaints yet')).toBeVisible();
  });

  test('is deleted with a warning when the withdrawal fails', async () => {
    await openQueuedComplaint();
    device.service.setFault({ isUnreachable: true });
    await deleteOpenComplaint();
    expect(screen.getByTestId('toast')).toHaveTextContent(/The operator still has it/);
    expect(readStoredComplaints(device)).toEqual([]);
  });
});

describe('a failed complaint', () => {
  test('is sent by Retry', async () => {
    device.service.setFault({ status: 503 });
    await openQueuedComplaint();
    await advanceTime(5 * MINUTE_MS);
    expect(screen.getByTestId('complaint-status')).toHaveTextContent('Failed');
    device.service.setFault({});
    await pressControl('Retry');
    expect(screen.getByTestId('complaint-status')).toHaveTextContent('Sent');
  });

  test('shows the error of the rejected field', async () => {
    await openQueuedComplaint({ roadId: 'removed-road' });
    expect(screen.getByRole('alert')).toHaveTextContent(/Road: This road is no longer listed/);
  });

  test('keeps its text', async () => {
    const { description } = await openQueuedComplaint({ roadId: 'removed-road' });
    expect(screen.getByText(description)).toBeVisible();
  });

  test('shows the call centre when the operator has since disabled complaints', async () => {
    await launchApp(device);
    const operators = buildOperatorsWithoutComplaints();
    device.service.publish({ operators });
    await restartApp(device, `/complaints/${storeComplaint(device, [SEND]).localId}`);
    expect(screen.getByRole('alert')).toHaveTextContent(/only through its call centre/);
    expect(screen.getByRole('button', { name: /14080/ })).toBeVisible();
  });
});

test('a link to an unknown complaint shows a not-found message', async () => {
  await launchApp(device, '/complaints/no-such-id');
  expect(screen.getByText('This complaint is not on your phone')).toBeVisible();
});
