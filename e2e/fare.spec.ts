import {
  blockService,
  expect,
  getScreen,
  listSeriousViolations,
  test,
  waitForSavedReference,
} from './support/fixtures';

async function chooseGates(page, entryName, exitName) {
  for (const [fieldName, gateName] of [
    ['Entry gate', entryName],
    ['Exit gate', exitName],
  ]) {
    await getScreen(page, 'fare-screen').getByRole('button', { name: fieldName }).click();
    await page.getByRole('searchbox').fill(gateName);
    await page.getByRole('button', { name: new RegExp(`^${gateName},`) }).click();
  }
}

async function checkFare(page, entryName, exitName) {
  await chooseGates(page, entryName, exitName);
  await page.getByRole('button', { name: 'Calculate' }).click();
}

function getTotals(page) {
  return getScreen(page, 'fare-totals').getByText(/^Rp /);
}

function getOfflineStrip(page) {
  return getScreen(page, 'fare-result-screen').getByText(/^Offline – showing saved data from/);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/fare');
  await waitForSavedReference(page);
});

test('check 1: a closed road gives its five cached totals offline', async ({ page, context }) => {
  await context.setOffline(true);
  await checkFare(page, 'Cikopo', 'Palimanan');
  await expect(getTotals(page)).toHaveText([
    'Rp 132.000',
    'Rp 217.500',
    'Rp 217.500',
    'Rp 273.000',
    'Rp 273.000',
  ]);
  await expect(getOfflineStrip(page)).toBeVisible();
});

test('check 2: the same gate twice disables Calculate and shows a message', async ({ page }) => {
  await chooseGates(page, 'Pasteur', 'Pasteur');
  await expect(page.getByText('The entry and exit gates must be different.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Calculate' })).toBeDisabled();
});

test('check 3: a trip is saved, then deleted', async ({ page }) => {
  await checkFare(page, 'Jakarta IC', 'Pasteur');
  await page.getByRole('button', { name: 'Save trip' }).click();
  await page.getByRole('button', { name: 'Saved', exact: true }).click();
  const savedTrips = getScreen(page, 'saved-trips-screen');
  await expect(savedTrips.getByRole('button', { name: /^Jakarta IC → Pasteur/ })).toContainText('Rp 75.500');

  await savedTrips.getByRole('button', { name: 'Delete Jakarta IC → Pasteur' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(savedTrips.getByText('No saved trips yet')).toBeVisible();
});

test('Jakarta IC → Pasteur is Rp 75.500 after two reloads without the service', async ({ page, service }) => {
  await checkFare(page, 'Jakarta IC', 'Pasteur');
  await expect(getTotals(page).first()).toHaveText('Rp 75.500');
  await blockService(page, service);
  for (let reloadCount = 0; reloadCount < 2; reloadCount += 1) {
    await page.reload();
    await expect(getOfflineStrip(page)).toBeVisible();
    await expect(getTotals(page).first()).toHaveText('Rp 75.500');
  }
});

test('a trip across Greater Jakarta offers the city and JORR', async ({ page }) => {
  await checkFare(page, 'Karawaci', 'Cikarang Barat');
  // Jakarta–Tangerang 8.500, then Dalam Kota 11.000 or JORR 17.000, then Jakarta–Cikampek 9.500.
  await expect(page.getByRole('radio', { name: 'via Cawang–Tomang–Pluit', checked: true })).toContainText(
    'Rp 29.000',
  );
  await page.getByRole('radio', { name: /^via JORR S \d+ km Rp 35\.000$/ }).click();
  await expect(getTotals(page)).toHaveText(['Rp 35.000', 'Rp 51.500', 'Rp 51.500', 'Rp 69.000', 'Rp 69.000']);
});

test('the fare screens have no serious accessibility violation', async ({ page }) => {
  await chooseGates(page, 'Jakarta IC', 'Pasteur');
  expect(await listSeriousViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Calculate' }).click();
  await expect(getTotals(page)).toHaveCount(5);
  expect(await listSeriousViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Along the route' }).click();
  await expect(getScreen(page, 'leg-japek')).toBeVisible();
  expect(await listSeriousViolations(page)).toEqual([]);
});
