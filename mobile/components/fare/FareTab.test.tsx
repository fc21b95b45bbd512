import { fireEvent, screen, within } from 'expo-router/testing-library';
import { advanceTime, launchApp, setAppState, setConnected } from '@/test/launchApp';
import { pressControl } from '@/test/pressControl';
import { createTestDevice, readStarterContent } from '@/test/testDevice';

const PASTEUR_URL = '/trip?entry=japek.jakarta-ic&exit=padaleunyi.pasteur';
const AIRPORT_URL = '/trip?entry=jagorawi.bogor&exit=sedyatmo.cengkareng';

async function chooseGate(fieldName, query, gateName = query) {
  await pressControl(fieldName);
  fireEvent.changeText(screen.getByLabelText('Search gates, cities or roads'), query);
  await pressControl(new RegExp(`^${gateName},`));
}

describe('the fare form', () => {
  test('shows the five totals for gates found by alias and city', async () => {
    await launchApp(createTestDevice(), '/fare');
    await chooseGate('Entry gate', 'halim', 'Jakarta IC');
    await chooseGate('Exit gate', 'bandung', 'Pasteur');
    await pressControl('Calculate');
    const totals = within(screen.getByTestId('fare-totals')).getAllByText(/^Rp/);
    expect(totals.map((total) => total.props.children)).toEqual([
      'Rp 75.500',
      'Rp 123.000',
      'Rp 123.000',
      'Rp 173.000',
      'Rp 173.000',
    ]);
  });

  test('passes on swapped gates and the chosen class', async () => {
    await launchApp(createTestDevice(), '/fare');
    await chooseGate('Entry gate', 'Jakarta IC');
    await chooseGate('Exit gate', 'Pasteur');
    await pressControl('Swap gates');
    await pressControl('Class IV', 'radio');
    await pressControl('Calculate');
    expect(screen).toHaveSearchParams({ entry: 'padaleunyi.pasteur', exit: 'japek.jakarta-ic', class: 'IV' });
  });

  test('disables Calculate while the entry is the exit', async () => {
    await launchApp(createTestDevice(), '/fare');
    await chooseGate('Entry gate', 'Pasteur');
    await chooseGate('Exit gate', 'Pasteur');
    expect(screen.getByRole('button', { name: 'Calculate' })).toBeDisabled();
  });

  test('enables Calculate again once the gates differ', async () => {
    await launchApp(createTestDevice(), '/fare');
    await chooseGate('Entry gate', 'Pasteur');
    await chooseGate('Exit gate', 'Pasteur');
    await chooseGate('Entry gate', 'Cikopo');
    expect(screen.getByRole('button', { name: 'Calculate' })).toBeEnabled();
  });

  test('changes the road network when the search finds a gate on another island', async () => {
    await launchApp(createTestDevice(), '/fare');
    await chooseGate('Entry gate', 'Natar');
    expect(screen.getByRole('radio', { name: 'Sumatera' })).toBeChecked();
  });

  test('explains that gates on two islands do not connect', async () => {
    await launchApp(createTestDevice(), '/fare');
    await chooseGate('Exit gate', 'Pasteur');
    await chooseGate('Entry gate', 'Natar');
    expect(screen.getByText(/networks that do not connect/)).toBeVisible();
  });

  test('retries a failed first load when it is opened', async () => {
    const device = createTestDevice();
    device.service.setFault({ status: 503 });
    await launchApp(device);
    device.service.setFault({});
    fireEvent.press(within(screen.getByTestId('home-screen')).getByText('Fare'));
    await advanceTime();
    expect(screen.getByText('Choose the entry gate')).toBeOnTheScreen();
  });
});

describe('the fare result', () => {
  test('shows the sections for the class that is selected', async () => {
    await launchApp(createTestDevice(), PASTEUR_URL);
    await pressControl('Class II', 'radio');
    expect(screen.getByTestId('fare-sections')).toHaveTextContent(
      /Jakarta IC → SS DawuanRp 40\.5002024 tariff/,
    );
  });

  test.each([
    ['Navigate', 'padaleunyi.pasteur'],
    ['Navigate to the entry gate', 'japek.jakarta-ic'],
  ])('%s passes the position of %s to the maps app', async (buttonName, gateId) => {
    const { lat, lng } = readStarterContent().gates.find((gate) => gate.id === gateId);
    const device = createTestDevice();
    await launchApp(device, PASTEUR_URL);
    await pressControl(buttonName);
    expect(device.externalApps.openUrl).toHaveBeenCalledWith(expect.stringContaining(`${lat},${lng}`));
  });

  test('has no Navigate for an exit with no known position', async () => {
    const gates = readStarterContent().gates.map((gate) =>
      gate.name === 'Pasteur' ? { ...gate, lat: null, lng: null } : gate,
    );
    await launchApp(createTestDevice({ gates }), PASTEUR_URL);
    expect(screen.getByText('Position not known')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Navigate' })).toBeNull();
  });

  test('shows the chosen route on the map', async () => {
    await launchApp(createTestDevice(), AIRPORT_URL);
    await pressControl('via JORR S', 'radio');
    await pressControl('Show on map');
    expect(screen).toHavePathname('/route-map');
    expect(screen.getSearchParams().roads).toBe('jagorawi,jorr-s,jorr-w2,jorr-w1,sedyatmo');
  });

  test.each([
    [
      'a section with no tariff',
      'entry=merak.cilegon-b&exit=merak.merak',
      /No fare found for this pair.*Tangerang–Merak \(Cilegon Barat → Merak\)/,
    ],
    [
      'classes with no tariff',
      'entry=bakter.kota-baru&exit=bakter.natar',
      /No Class II, III, IV, V tariff is known/,
    ],
    ['gates on two islands', 'entry=merak.merak&exit=bakter.natar', /No fare found for this pair/],
    [
      'an approximate amount',
      'entry=jagorawi.bogor&exit=padaleunyi.pasteur',
      /Rp 54\.000\d{4} tariffApproximate/,
    ],
    ['an unknown gate', 'entry=removed&exit=merak.merak', /This gate is not in the toll data/],
    ['a malformed link', 'entry=a&entry=b&class=VI', /This gate is not in the toll data/],
    ['a removed route', 'entry=jagorawi.bogor&exit=merak.merak&roads=removed', /no longer available/],
  ])('explains %s', async (_, query, expectedText) => {
    await launchApp(createTestDevice(), `/trip?${query}`);
    expect(screen.getByTestId('fare-result-screen')).toHaveTextContent(expectedText);
  });

  test('shares the fare as plain text', async () => {
    const device = createTestDevice();
    await launchApp(device, `${PASTEUR_URL}&class=I`, 'id');
    await pressControl('Bagikan');
    expect(device.externalApps.shareText.mock.calls[0][0].split('\n')).toEqual([
      expect.stringMatching(/^Jakarta IC → Pasteur \(12\d km\)$/),
      'via Jakarta–Cikampek, Cipularang, Padaleunyi',
      '',
      'Perkiraan tarif',
      'Gol. I: Rp 75.500',
      '',
      'Pakai kartu yang sama saat masuk dan keluar.',
      'Buka di Lajur: lajur://trip?entry=japek.jakarta-ic&exit=padaleunyi.pasteur&class=I',
    ]);
  });

  test('shares a link that opens the chosen route on another phone', async () => {
    const device = createTestDevice();
    await launchApp(device, AIRPORT_URL);
    await pressControl('via JORR S', 'radio');
    await pressControl('Share');
    const [, path] = device.externalApps.shareText.mock.calls[0][0].match(/lajur:\/(\/\S+)/);
    screen.unmount();
    await launchApp(createTestDevice(), path);
    expect(screen.getByTestId('fare-totals')).toHaveTextContent(/Rp 33\.000/);
  });
});

describe('a tariff that starts on 1 March 2099', () => {
  async function launchBeforeMidnight() {
    const futureTariff = {
      roadId: 'japek',
      fromGateId: 'japek.jakarta-ic',
      toGateId: 'japek.dawuan',
      class: 'I',
      amountIdr: 30_000,
      effectiveFrom: '2099-03-01',
    };
    const device = createTestDevice({ tariffs: [...readStarterContent().tariffs, futureTariff] });
    await launchApp(device, PASTEUR_URL);
    await setConnected(device, false);
    await setAppState('background');
    jest.setSystemTime(Date.parse('2099-02-28T23:59:58+07:00'));
    await setAppState('active');
  }

  test('is announced with the new total', async () => {
    await launchBeforeMidnight();
    expect(screen.getByText('From 1 Mar 2099, the Class I fare is Rp 78.500.')).toBeVisible();
  });

  test('applies at midnight on a phone that is offline', async () => {
    await launchBeforeMidnight();
    expect(screen.getByTestId('fare-totals')).toHaveTextContent(/Rp 75\.500/);
    await advanceTime(2000);
    expect(screen.getByTestId('fare-totals')).toHaveTextContent(/Rp 78\.500/);
  });
});
