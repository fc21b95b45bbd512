import { STAFF_LOGINS } from '../dev/staffLogins';
import { buildTariff } from '../dev/testing/importFixtures';
import { publishTestChanges } from '../dev/testing/testDatabase';
import { loadRecords } from '../service/src/lib/db/content';
import { clickButton, signInAs } from './support/backOffice';
import { expect, test } from './support/fixtures';
import { addTariffRoad, listStoredTariffs, removeTariffRoad } from './support/tariffRoad';

const TRIP = 'Anyer → Bojong Barat';

async function publishVersion(page, buttonName = 'Publish') {
  await clickButton(page, buttonName);
  await expect(page.getByText('The tariff is published.', { exact: true })).toBeVisible();
}

async function openNewVersion(page, effectiveFrom) {
  await page.getByRole('link', { name: 'New version' }).click();
  await expect(page.getByRole('heading', { name: 'New version' })).toBeVisible();
  await page.getByLabel('Effective from').fill(effectiveFrom);
}

test.beforeEach(async ({ page, service }) => {
  await addTariffRoad(service);
  await signInAs(page, service, STAFF_LOGINS.astra);
  await page.goto(`${service.url}/admin/tariffs/coast`);
});
test.afterEach(({ service }) => removeTariffRoad(service));

test('a future version is entered for two classes and both directions', async ({ page, service }) => {
  await openNewVersion(page, '2099-01-01');
  await page.getByLabel('Also fill the opposite direction').check();
  await page.getByLabel(TRIP).fill('22.000');
  await page.getByRole('radio', { name: 'II', exact: true }).check();
  await page.getByLabel(TRIP).fill('33000');
  await publishVersion(page);
  await expect(page.getByRole('link', { name: '1 Jan 2099 Future' })).toHaveAttribute('aria-current', 'page');
  expect((await listStoredTariffs(service)).map(({ amountIdr }) => amountIdr)).toEqual([
    20_000, 22_000, 33_000, 22_000, 33_000,
  ]);
});

test('a flat road is one row of five classes', async ({ page, service }) => {
  const road = (await loadRecords(service.pool, 'roads')).find(({ id }) => id === 'coast');
  await publishTestChanges(service.pool, { roads: { upserts: [{ ...road, fareGroup: 'Pesisir' }] } });
  await openNewVersion(page, '2025-01-01');
  await expect(page.locator('[inputmode=numeric]')).toHaveCount(5);
  await page.getByLabel('Class V', { exact: true }).fill('9000');
  await publishVersion(page);
  expect(await listStoredTariffs(service)).toContainEqual(
    buildTariff({ toGateId: 'coast-0', class: 'V', amountIdr: 9000, effectiveFrom: '2025-01-01' }),
  );
});

test('an amount that looks wrong needs confirming', async ({ page, service }) => {
  await page.getByLabel(TRIP).fill('200.000');
  await clickButton(page, 'Publish');
  await expect(page.getByText('changes by more than 50%')).toBeVisible();
  expect(await listStoredTariffs(service)).toMatchObject([{ amountIdr: 20_000 }]);
  await publishVersion(page, 'Publish anyway');
  expect(await listStoredTariffs(service)).toMatchObject([{ amountIdr: 200_000 }]);
});

test('a save over a newer change is refused and keeps what was typed', async ({ page, service }) => {
  await page.getByLabel(TRIP).fill('21.000');
  await publishTestChanges(service.pool, {
    tariffs: { upserts: [buildTariff({ class: 'II', amountIdr: 30_000 })] },
  });
  await clickButton(page, 'Publish');
  await expect(page.getByText('someone else has just changed this version')).toBeVisible();
  await expect(page.getByLabel(TRIP)).toHaveValue('21.000');
  await publishVersion(page, 'Apply the cells that I edited');
  expect(await listStoredTariffs(service)).toMatchObject([{ amountIdr: 21_000 }, { amountIdr: 30_000 }]);
});

test('withdrawing a version brings back the one before it', async ({ page, service }) => {
  await publishTestChanges(service.pool, {
    tariffs: { upserts: [buildTariff({ effectiveFrom: '2025-01-01', amountIdr: 99_000 })] },
  });
  await page.reload();
  await clickButton(page, 'Withdraw version');
  await clickButton(page.getByRole('alertdialog'), 'Withdraw version');
  await expect(page.getByRole('link', { name: '1 Jan 2024 In force' })).toBeVisible();
  expect(await listStoredTariffs(service)).toEqual([buildTariff()]);
});

test('the fare tester prices a trip on any date', async ({ page, service }) => {
  await publishTestChanges(service.pool, {
    tariffs: { upserts: [buildTariff({ effectiveFrom: '2099-01-01', amountIdr: 25_000 })] },
  });
  await page.goto(`${service.url}/admin`);
  await page.getByLabel('Entry gate').fill('Anyer · Anyer–Dadap');
  await page.getByLabel('Exit gate').fill('bojong barat');
  for (const [date, expected] of [
    ['2098-12-31', 'Rp 20.000'],
    ['2099-01-01', 'Rp 25.000'],
  ]) {
    await page.getByLabel('Date').fill(date);
    await clickButton(page, 'Calculate');
    await expect(page.getByRole('list', { name: 'Estimated fare' })).toContainText(`Class I ${expected}`);
  }
});

test("the overview lists only the operator's own roads that lack fares", async ({ page, service }) => {
  await page.goto(`${service.url}/admin`);
  await page.getByText('Trips with no fare', { exact: true }).click();
  await expect(page.getByRole('link', { name: 'Anyer–Dadap' })).toBeVisible();
  await expect(page.getByText('11 trips with no fare')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Belmera' })).toBeHidden();
});
