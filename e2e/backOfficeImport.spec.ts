import { STAFF_LOGINS } from '../dev/staffLogins';
import { buildTariff } from '../dev/testing/importFixtures';
import { publishTestChanges } from '../dev/testing/testDatabase';
import { IMPORT_LIMITS, MEGABYTE } from '../service/src/lib/import/limits';
import { signInAs } from './support/backOffice';
import { expect, getScreen, listSeriousViolations, test, waitForSavedReference } from './support/fixtures';
import { addTariffRoad, listStoredTariffs, removeTariffRoad } from './support/tariffRoad';

const HEADINGS = 'Ruas;Asal;Tujuan;Berlaku;Gol I';

async function uploadFile(page, text) {
  await expect(page.locator('main [type=submit]')).toBeEnabled();
  await page
    .locator('[name=files]')
    .setInputFiles({ name: 'sk.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test.beforeEach(async ({ page, service }) => {
  await addTariffRoad(service);
  await signInAs(page, service, STAFF_LOGINS.astra);
  await page.goto(`${service.url}/admin/import`);
});
test.afterEach(({ service }) => removeTariffRoad(service));

test('staff publish a tariff decree, and the app shows it after a refresh', async ({ page, context }) => {
  const appPage = await context.newPage();
  await appPage.goto('/trip?entry=coast-0&exit=coast-20');
  await expect(getScreen(appPage, 'fare-totals')).toContainText('Rp 20.000');
  await appPage.getByRole('button', { name: 'Save trip' }).click();
  await waitForSavedReference(appPage);

  await uploadFile(page, 'LAMPIRAN KEPUTUSAN MENTERI;;\r\nAsal;Tujuan;Gol I\r\nBojnog Barat;Anyer;Rp 22.500');
  await page.getByLabel('Road', { exact: true }).selectOption('Anyer–Dadap');
  await page.getByLabel('Tariff effective from').fill('2025-01-01');
  await page.getByLabel('Bojnog Barat').selectOption('Suggested: Bojong Barat (Anyer–Dadap)');
  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await page.getByLabel('Same both ways').check();
  await expect(page.getByRole('row', { name: 'Anyer → Bojong Barat' })).toContainText(
    'was Rp 20.000 Rp 22.500',
  );
  expect(await listSeriousViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('The import is published.', { exact: true })).toBeVisible();

  await appPage.goto('/more');
  await appPage.getByRole('button', { name: /^About/ }).click();
  await appPage.getByRole('button', { name: 'Refresh' }).click();
  await appPage.goBack();
  await appPage.getByRole('tab', { name: 'Fare' }).click();
  await expect(
    getScreen(appPage, 'fare-screen').getByRole('button', { name: /^Anyer → Bojong Barat/ }),
  ).toContainText('Rp 22.500');
});

test('a change made after the preview is shown, and not overwritten', async ({ page, service }) => {
  await uploadFile(page, `${HEADINGS}\nPesisir;Anyer;Bojong Barat;2024-01-01;22.500`);
  await page.getByLabel('Only the listed directions').check();
  await expect(page.getByText('Decide on the opposite direction')).toBeHidden();
  await publishTestChanges(service.pool, { tariffs: { upserts: [buildTariff({ amountIdr: 21_000 })] } });
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('the data changed after your preview')).toBeVisible();
  await expect(page.getByRole('row', { name: 'Anyer → Bojong Barat' })).toContainText('was Rp 21.000');
  expect(await listStoredTariffs(service)).toMatchObject([{ amountIdr: 21_000 }]);
});

test("a decree for another operator's road is refused", async ({ page }) => {
  await uploadFile(page, `${HEADINGS}\nJagorawi;semua;semua;2030-01-01;9.000`);
  await expect(page.getByText('This change affects another operator’s roads.')).toBeVisible();
});

test('a file past the size limit is refused without being uploaded', async ({ page, context }) => {
  await expect(page.getByRole('button', { name: 'Preview' })).toBeEnabled();
  await context.setOffline(true);
  await uploadFile(page, ' '.repeat(IMPORT_LIMITS.maxTotalBytes + 1));
  await expect(page.getByText('The import is larger than 20 MB.')).toBeVisible();
});

test('a large upload after the end of the session asks to sign in again', async ({ page, context }) => {
  await expect(page.getByRole('button', { name: 'Preview' })).toBeEnabled();
  await context.clearCookies();
  await uploadFile(page, ' '.repeat(2 * MEGABYTE));
  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test.describe('in Indonesian', () => {
  test.use({ locale: 'id-ID' });

  test('a bad row is named by file, line and cause', async ({ page }) => {
    await uploadFile(page, `${HEADINGS}\nPesisir;Anyer;Dadap;2025-01-01;12,5`);
    await expect(page.getByText('Gol I: "12,5" bukan jumlah rupiah bulat')).toContainText('sk.csv, baris 2');
    await expect(page.getByRole('button', { name: 'Terbitkan' })).toBeHidden();
  });
});

test('staff decide whether an omitted trip follows the listed trip of its fare', async ({
  page,
  service,
}) => {
  const upserts = ['coast-0', 'coast-20'].map((fromGateId) =>
    buildTariff({ fromGateId, toGateId: 'coast-40', amountIdr: 30_000 }),
  );
  await publishTestChanges(service.pool, { tariffs: { upserts } });
  await uploadFile(page, `${HEADINGS}\nPesisir;Anyer;Cikande;2025-01-01;33.000`);
  await page.getByLabel('Only the listed directions').check();
  await expect(page.getByText('Decide on the opposite direction')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await page.getByLabel('Follow the new fare').check();
  await expect(page.getByRole('row', { name: 'Bojong Barat → Cikande' })).toContainText('33.000');
  await expect(page.getByRole('button', { name: 'Publish' })).toBeEnabled();
});
