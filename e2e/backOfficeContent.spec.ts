import { STAFF_LOGINS } from '../dev/staffLogins';
import { buildLiveItem } from '../dev/testing/minimalContent';
import { publishTestChanges } from '../dev/testing/testDatabase';
import { loadRecords } from '../service/src/lib/db/content';
import { clickButton, signInAs } from './support/backOffice';
import { expect, test } from './support/fixtures';

const TEXT_PREFIX = 'Uji panel';
const ITEM = buildLiveItem({
  id: 'back-office-test',
  roadId: 'cipali',
  kmFrom: 99,
  kmTo: 99,
  text: `${TEXT_PREFIX} awal`,
});
const TYPED_TEXT = `${TEXT_PREFIX} <b>baru</b>`;

const publishItem = (service, item) => publishTestChanges(service.pool, { liveItems: { upserts: [item] } });

async function listTestItems(service) {
  return (await loadRecords(service.pool, 'liveItems')).filter(({ text }) => text.startsWith(TEXT_PREFIX));
}

async function confirmRemoval(page) {
  await clickButton(page, 'Remove');
  await clickButton(page.getByRole('alertdialog'), 'Remove');
}

test.use({ viewport: { width: 360, height: 740 } });
test.beforeEach(({ page, service }) => signInAs(page, service, STAFF_LOGINS.astra));
test.afterEach(async ({ service }) => {
  await publishTestChanges(service.pool, {
    liveItems: { deletes: (await listTestItems(service)).map(({ id }) => id) },
  });
});

test('staff post a closure, and the app shows it after a refresh', async ({ page, context }) => {
  const appPage = await context.newPage();
  await appPage.goto('/live');
  const refreshButton = appPage.getByRole('button', { name: 'Refresh' });
  await expect(refreshButton).toBeEnabled();

  await page.getByRole('link', { name: 'Live', exact: true }).click();
  await page.getByRole('link', { name: 'Post a report' }).click();
  await page.getByRole('radio', { name: 'Closure' }).check();
  await page.getByLabel('From KM').fill('KM 101+500');
  await page.getByRole('radio', { name: 'towards Jakarta' }).check();
  await page.getByLabel('Details').fill(TYPED_TEXT);
  await clickButton(page, 'Publish');
  await expect(page.getByRole('listitem').filter({ hasText: TYPED_TEXT })).toContainText('KM 101.5 B');

  await refreshButton.click();
  await expect(appPage.getByText(TYPED_TEXT).filter({ visible: true })).toBeVisible();
});

test('"End now" expires a live item', async ({ page, service }) => {
  await publishItem(service, ITEM);
  await page.goto(`${service.url}/admin/live?q=${TEXT_PREFIX}`);
  await clickButton(page, 'End now');
  await expect(page.getByText('Ended', { exact: true })).toBeVisible();
  const [{ expiresAt }] = await listTestItems(service);
  expect(Date.parse(expiresAt)).toBeLessThanOrEqual(Date.now());
});

test.describe('typed text', () => {
  test.beforeEach(async ({ page, service }) => {
    await publishItem(service, ITEM);
    await page.goto(`${service.url}/admin/live/edit?key=${ITEM.id}`);
    await expect(page.getByRole('button', { name: 'Publish' })).toBeEnabled();
    await page.getByLabel('Details').fill(TYPED_TEXT);
  });

  async function expectRefusedSave(page, expectedMessage) {
    await clickButton(page, 'Publish');
    await expect(page.getByText(expectedMessage)).toBeInViewport();
    await expect(page.getByLabel('Details')).toHaveValue(TYPED_TEXT);
  }

  test('survives a validation error', async ({ page }) => {
    await page.getByLabel('From KM').fill('seratus');
    await expectRefusedSave(page, 'This is not a km marker');
  });

  test('survives the end of the session', async ({ page, context }) => {
    await context.clearCookies();
    await expectRefusedSave(page, 'Your session has ended');
  });

  test('survives a lost connection', async ({ page, context }) => {
    await context.setOffline(true);
    await expectRefusedSave(page, 'check the connection');
  });

  test('survives a link when the user declines to leave', async ({ page, service }) => {
    const dismissal = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
    await page.getByRole('link', { name: 'Cancel' }).click();
    await dismissal;
    await clickButton(page, 'Publish');
    await expect.poll(() => listTestItems(service)).toMatchObject([{ text: TYPED_TEXT }]);
  });

  test("replaces someone else's newer change only when confirmed", async ({ page, service }) => {
    const newerText = `${TEXT_PREFIX} dari rekan`;
    await publishItem(service, { ...ITEM, text: newerText });
    // A language switch refreshes the page's data, which must not hide the conflict.
    await clickButton(page, 'Bahasa Indonesia (ID)');
    await clickButton(page, 'English (EN)');
    await expectRefusedSave(page, `Details: ${newerText}`);
    expect(await listTestItems(service)).toMatchObject([{ text: newerText }]);

    await clickButton(page, 'Overwrite with my version');
    await expect.poll(() => listTestItems(service)).toMatchObject([{ text: TYPED_TEXT }]);
  });

  test('is logged with its author and the old text', async ({ page }) => {
    await clickButton(page, 'Publish');
    await page.waitForURL('**/admin/live');
    await page.getByRole('link', { name: 'Log', exact: true }).click();
    const entry = page.getByRole('group').first();
    await entry.getByText(STAFF_LOGINS.astra.email).click();
    await expect(entry.getByRole('definition')).toHaveText([`${ITEM.text} → ${TYPED_TEXT}`]);
  });
});

test('a gate with a link is added, found and removed', async ({ page, context, service }) => {
  // A link between operators needs national access.
  await context.clearCookies();
  await signInAs(page, service, STAFF_LOGINS.administrator);
  const findGate = async () =>
    (await loadRecords(service.pool, 'gates')).find(({ name }) => name === 'Gerbang Uji');
  await page.goto(`${service.url}/admin/gates/new?road=cipali`);
  await expect(page.getByRole('button', { name: 'Publish' })).toBeEnabled();
  await page.getByLabel('Name', { exact: true }).fill('Gerbang Uji');
  await page.getByLabel('KM', { exact: true }).fill('120,5');
  await page.getByRole('radio', { name: 'Closed system' }).check();
  await page.getByLabel('Links to other roads').selectOption({ label: 'Benoa · Bali Mandara' });
  await clickButton(page, 'Add');
  await clickButton(page, 'Publish');
  await expect
    .poll(findGate)
    .toMatchObject({ roadId: 'cipali', kmMarker: 120.5, lat: null, links: ['bali-mandara.benoa'] });

  await page.getByRole('searchbox').fill('uji');
  await clickButton(page, 'Search');
  await expect(page.getByText('1 record', { exact: true })).toBeVisible();
  await page.getByRole('link', { name: 'Gerbang Uji' }).click();
  await confirmRemoval(page);
  await expect.poll(findGate).toBeUndefined();
});

test('removing a road that is in use says which records use it', async ({ page, service }) => {
  await page.goto(`${service.url}/admin/roads/edit?key=cipali`);
  await confirmRemoval(page);
  await expect(page.getByRole('alertdialog')).toContainText(/Toll gates: .*Cikopo.*Tariffs: \d+ records/);
});
