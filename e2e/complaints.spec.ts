import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { STAFF_LOGINS } from '../dev/staffLogins';
import { createImage } from '../dev/testing/complaintRequests';
import { signInAs } from './support/backOffice';
import { blockService, expect, getScreen, listSeriousViolations, test } from './support/fixtures';
import type { Service } from './support/service';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getStatus(page: Page) {
  return getScreen(page, 'complaint-screen').getByTestId('complaint-status');
}

/** Opens the form from Home and fills it in. Returns the description, which is unique by default. */
async function fillForm(page: Page, description = `A deep pothole in the left lane. ${randomUUID()}`) {
  await page.goto('/');
  await getButton(page, 'Complaints').click();
  await expect(page.getByText('No complaints yet')).toBeVisible();
  await getButton(page, 'New complaint').click();
  await getButton(page, 'Road: Choose a road').click();
  await page.getByRole('searchbox').fill('Cipularang');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Cipularang/ })
    .click();
  await page.getByLabel('Kilometre').fill('88');
  await page.getByRole('radio', { name: 'Road damage' }).click();
  await page.getByLabel('Description').fill(description);
  return description;
}

/** Attaches a portrait camera photo: 2400 by 1800 pixels, rotated by its EXIF orientation. */
async function attachPhoto(page: Page) {
  const buffer = await createImage(2400, 1800).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  await (await fileChooser).setFiles({ name: 'pothole.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
}

async function listStoredComplaints(service: Service, description: string) {
  const { rows } = await service.pool.query(
    `SELECT remote_id AS "remoteId", reference, jpeg
     FROM complaints LEFT JOIN complaint_photos USING (local_id) WHERE description = $1`,
    [description],
  );
  return rows;
}

function readLocalComplaints(page: Page) {
  return page.evaluate(
    (prefix) =>
      Object.entries(localStorage).flatMap(([key, value]) =>
        key.startsWith(prefix) ? [JSON.parse(value)] : [],
      ),
    'lajur.complaints.v1',
  );
}

async function pressSend(page: Page, expectedStatus: string) {
  await getButton(page, 'Send').click();
  await expect(getStatus(page)).toHaveText(expectedStatus);
}

async function deleteComplaint(page: Page) {
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete complaint').click();
}

test.afterEach(({ service }) =>
  service.pool.query("DELETE FROM complaints WHERE description LIKE 'A deep pothole in the left lane.%'"),
);

test('check 6: a 10-character description blocks Send with a length error', async ({ page }) => {
  await fillForm(page, 'Big crater');
  await getButton(page, 'Send').click();

  await expect(page.getByRole('alert')).toHaveText('Write at least 20 characters.');
  await expect(page.getByRole('alert')).toBeInViewport();
  expect(await readLocalComplaints(page)).toMatchObject([{ status: 'draft' }]);
});

test('check 7: a complaint sent offline is queued, then sent on reconnect', async ({
  page,
  context,
  service,
}) => {
  const description = await fillForm(page);
  await context.setOffline(true);
  await pressSend(page, 'Queued');

  await context.setOffline(false);
  await expect(getStatus(page)).toHaveText('Sent');
  const [{ remoteId }] = await readLocalComplaints(page);
  expect(await listStoredComplaints(service, description)).toMatchObject([{ remoteId }]);
});

test('check 8: an edited draft survives a restart, and deleting it empties the list', async ({ page }) => {
  await fillForm(page, 'Unfinished');
  await getButton(page, 'Save draft').click();
  await page.getByTestId('complaint-card').click();
  await getButton(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Staff service' }).click();
  await getButton(page, 'Save draft').click();
  await expect(getStatus(page)).toHaveText('Draft');

  await page.goto('/complaints');
  await page.getByTestId('complaint-card').filter({ hasText: 'Staff service' }).click();
  await deleteComplaint(page);
  await expect(page.getByText('No complaints yet')).toBeVisible();
});

test('a photo queued offline arrives after a restart, upright and at 1600 pixels', async ({
  page,
  context,
  service,
}) => {
  const description = await fillForm(page);
  await context.setOffline(true);
  await attachPhoto(page);
  await pressSend(page, 'Queued');
  await page.close();

  await context.setOffline(false);
  await (await context.newPage()).goto('/');
  await expect.poll(() => listStoredComplaints(service, description)).toHaveLength(1);
  const [{ jpeg }] = await listStoredComplaints(service, description);
  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 1200, height: 1600 });
});

test('a restart before the receipt arrives ends in one sent complaint', async ({
  page,
  context,
  service,
}) => {
  const description = await fillForm(page);
  // The request reaches the service, and the page never gets the response.
  await page.route(`${service.url}/complaints`, (route) => void route.fetch());
  await getButton(page, 'Send').click();
  await expect.poll(() => listStoredComplaints(service, description)).toHaveLength(1);
  await expect(getStatus(page)).toHaveText('Queued');
  await page.close();

  const restartedPage = await context.newPage();
  await restartedPage.goto(page.url());
  await expect(getStatus(restartedPage)).toHaveText('Sent');
  expect(await listStoredComplaints(service, description)).toHaveLength(1);
});

test('staff answer a complaint with a photo, and the driver reads the reply', async ({
  page,
  context,
  service,
}) => {
  const description = await fillForm(page);
  await attachPhoto(page);
  await pressSend(page, 'Sent');

  const staffPage = await context.newPage();
  await signInAs(staffPage, service, STAFF_LOGINS.jasaMarga);
  const [{ reference }] = await listStoredComplaints(service, description);
  await staffPage.goto(`${service.url}/admin/complaints?q=${reference}`);
  await staffPage.getByRole('link', { name: 'Road damage · Cipularang' }).click();
  await expect(staffPage.getByRole('img', { name: 'Photo 1 from the driver' })).toHaveJSProperty(
    'naturalHeight',
    1600,
  );
  await staffPage.getByLabel('Reply').fill('We patched it this morning.');
  await staffPage.getByRole('button', { name: 'Send reply' }).click();
  await expect(staffPage.getByText('Reply sent.').first()).toBeVisible();

  await page.goto('/');
  await getScreen(page, 'home-screen').getByText('New reply').click();
  await getScreen(page, 'complaints-screen').getByText('New reply').click();
  await expect(page.getByText('We patched it this morning.')).toBeVisible();
  await expect(page.getByTestId('complaint-history')).toHaveText(/Answered.*In review.*Sent.*Queued/);
});

test('deleting a sent complaint erases it and its photo on the service', async ({ page, service }) => {
  const description = await fillForm(page);
  await attachPhoto(page);
  await pressSend(page, 'Sent');

  await deleteComplaint(page);
  await expect(page.getByTestId('toast')).toContainText('withdrawn from the operator');
  expect(await listStoredComplaints(service, description)).toEqual([]);
});

test('Back keeps what was typed as a draft', async ({ page }) => {
  await fillForm(page, '');
  await page.getByLabel('Description').pressSequentially('Half a sent');
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('complaint-card')).toHaveText(/Draft.*Half a sent/);
});

for (const colorScheme of ['dark', 'light'] as const) {
  test(`the form, detail and list are accessible in the ${colorScheme} theme`, async ({ page, service }) => {
    await page.emulateMedia({ colorScheme });
    await fillForm(page);
    await attachPhoto(page);
    expect(await listSeriousViolations(page)).toEqual([]);

    await blockService(page, service);
    await getButton(page, 'Send').click();
    await expect(page.getByText(/Try 1 of 3 failed/)).toBeVisible();
    expect(await listSeriousViolations(page)).toEqual([]);

    await getButton(page, 'Back').click();
    await expect(page.getByTestId('complaint-card')).toBeVisible();
    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
