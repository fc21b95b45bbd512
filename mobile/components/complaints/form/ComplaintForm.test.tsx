import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { CameraPermissionError } from '@/lib/complaints/photoAdapters';
import { advanceTime, launchApp, restartApp } from '@/test/launchApp';
import { pressControl } from '@/test/pressControl';
import { readStoredComplaints, storeComplaint } from '@/test/storedComplaints';
import { buildOperatorsWithoutComplaints, createTestDevice, readStarterRestArea } from '@/test/testDevice';
import type { TestDevice } from '@/test/testDevice';

const FORM_URL = '/complaints/new?road=jagorawi';
const DESCRIPTION = 'A deep pothole in the left lane.';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

async function fillValidForm() {
  await launchApp(device, FORM_URL);
  await pressControl('Other', 'radio');
  await typeText('Description', DESCRIPTION);
}

async function goBack() {
  act(() => router.back());
  await advanceTime();
}

test('sends every field and the photo', async () => {
  await fillValidForm();
  await typeText('Kilometre', 'KM 21+200');
  await typeText('Phone number', '+62 812-0000-1234');
  await pressControl('Camera');
  await pressControl('Send');

  expect(device.service.listComplaints()).toMatchObject([
    {
      submission: {
        roadId: 'jagorawi',
        kmMarker: 21.2,
        category: 'other',
        description: DESCRIPTION,
        contactPhone: '+6281200001234',
      },
      photos: [expect.any(Blob)],
    },
  ]);
});

test('opens the sent complaint after Send', async () => {
  await fillValidForm();
  await pressControl('Send');
  expect(screen.getByTestId('complaint-status')).toHaveTextContent('Sent');
});

describe('validation', () => {
  test('shows an error beside each invalid field', async () => {
    await launchApp(device, '/complaints/new?road=no-such-road');
    await typeText('Kilometre', 'near');
    await typeText('Phone number', '14080');
    await pressControl('Send');
    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Choose the toll road.',
      'Write the kilometre as 57, 57.2 or 57+200.',
      'Choose a category.',
      'Write at least 20 characters.',
      'Start with 08 or +62, followed by 8 to 12 digits.',
    ]);
  });

  test('sends once the error is corrected', async () => {
    await fillValidForm();
    await typeText('Description', 'Too short');
    await pressControl('Send');
    await typeText('Description', DESCRIPTION);
    expect(screen.queryByRole('alert')).toBeNull();
    await pressControl('Send');
    expect(device.service.listComplaints()).toHaveLength(1);
  });

  test('counts the code points of the trimmed text', async () => {
    await launchApp(device, FORM_URL);
    await typeText('Description', ' ok 🚧 ');
    expect(screen.getByText('4/1000')).toBeVisible();
  });
});

describe('saving', () => {
  test('leaving an untouched form creates no draft', async () => {
    await launchApp(device, FORM_URL);
    await goBack();
    expect(readStoredComplaints(device)).toEqual([]);
  });

  test('a kill loses nothing typed, valid or not', async () => {
    await launchApp(device, FORM_URL);
    await typeText('Kilometre', '57+');
    await typeText('Description', ' Half a sent');
    await restartApp(device, `/complaints/${readStoredComplaints(device)[0].localId}/edit`);
    expect(screen.getByLabelText('Kilometre').props.value).toBe('57+');
    expect(screen.getByLabelText('Description').props.value).toBe(' Half a sent');
  });

  test('keeps the form and its text when Send cannot write', async () => {
    device.storage.shouldRejectWrite = () => true;
    await fillValidForm();
    await pressControl('Send');
    expect(screen.getByTestId('toast')).toHaveTextContent(/Could not save/);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
  });

  test('asks before leaving a form that could not be saved', async () => {
    device.storage.shouldRejectWrite = () => true;
    await fillValidForm();
    await goBack();
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
    await pressControl('Discard changes');
    expect(screen.queryByTestId('complaint-form-screen')).toBeNull();
  });

  test('leaves without asking once a later Send has been written', async () => {
    device.storage.shouldRejectWrite = () => true;
    await fillValidForm();
    device.storage.shouldRejectWrite = () => false;
    await pressControl('Send');
    expect(screen.getByTestId('complaint-status')).toHaveTextContent('Sent');
  });

  test('a queued complaint opens as its detail and not as a form', async () => {
    const { localId } = storeComplaint(device, [{ type: 'send_requested' }]);
    await launchApp(device, `/complaints/${localId}/edit`);
    expect(screen.getByTestId('complaint-screen')).toBeVisible();
  });
});

describe('road', () => {
  test("fills in the road and km from the driver's position", async () => {
    const { lat, lng } = readStarterRestArea('japek.57a');
    device.location.setFix({ lat, lng });
    await launchApp(device, '/complaints/new');
    await pressControl(/Use my position/);
    expect(readStoredComplaints(device)).toMatchObject([{ roadId: 'japek', kmMarker: 57 }]);
  });

  test('offers only the call centre when the operator takes no complaints', async () => {
    const operators = buildOperatorsWithoutComplaints();
    await launchApp(createTestDevice({ operators }), FORM_URL);
    expect(screen.getByRole('button', { name: /14080/ })).toBeVisible();
    expect(screen.queryByLabelText('Description')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  test.each(['Road damage', 'Safety'])('offers to call now for %s', async (category) => {
    await launchApp(device, FORM_URL);
    await pressControl(category, 'radio');
    await pressControl('Call now: 14080');
    await pressControl('Call');
    expect(device.externalApps.openUrl).toHaveBeenCalledWith('tel:14080');
  });

  test('says who receives the complaint and how long it is kept', async () => {
    await launchApp(device, FORM_URL);
    expect(screen.getByText(/go to Jasa Marga.* erased 180 days after/)).toBeVisible();
  });
});

describe('photos', () => {
  test('offers no fourth photo', async () => {
    await launchApp(device, FORM_URL);
    for (let count = 0; count < 3; count++) await pressControl('Library');
    expect(screen.queryByRole('button', { name: /Library|Camera/ })).toBeNull();
  });

  test('opens the settings when the camera is denied', async () => {
    device.photos.picker.pickPhotos.mockRejectedValue(new CameraPermissionError());
    await launchApp(device, FORM_URL);
    await pressControl('Camera');
    await pressControl('Open settings');
    expect(device.photos.picker.openCameraSettings).toHaveBeenCalled();
  });

  test('reopens the form with its photo after a kill while the camera is open', async () => {
    await fillValidForm();
    device.photos.picker.pickPhotos.mockReturnValue(new Promise(() => undefined));
    await pressControl('Camera');
    device.photos.picker.takePendingPhotos.mockResolvedValueOnce([device.photos.createTemporaryFile()]);
    await restartApp(device);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
    expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  });
});
