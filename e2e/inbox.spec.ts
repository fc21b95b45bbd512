import { readFile } from 'node:fs/promises';
import { STAFF_LOGINS } from '../dev/staffLogins';
import { buildSubmission, createImage, postComplaint } from '../dev/testing/complaintRequests';
import { clickButton, signInAs } from './support/backOffice';
import { expect, listSeriousViolations, test } from './support/fixtures';

const REPLY = 'Lubang sudah kami tambal pagi ini.';
let submission;
let receipt;

const getReplyField = (page) => page.getByRole('textbox', { name: 'Reply' });
const fetchProgress = async (service) =>
  (await fetch(`${service.url}/complaints/${receipt.remoteId}`)).json();
const amendComplaint = (service) => postComplaint(service.url, { ...submission, revision: 1 });

test.beforeEach(async ({ page, service }) => {
  submission = buildSubmission({ roadId: 'jagorawi', description: '=1+1 <b>Lubang</b> besar di lajur kiri' });
  receipt = await (
    await postComplaint(service.url, submission, [await createImage(640, 480).jpeg().toBuffer()])
  ).json();
  await signInAs(page, service, STAFF_LOGINS.jasaMarga);
  await page.goto(`${service.url}/admin/complaints/${receipt.reference}`);
});

test("a complaint shows the driver's text as text", async ({ page }) => {
  await expect(page.getByText(submission.description)).toBeVisible();
});

test("a complaint shows the driver's photo", async ({ page }) => {
  await expect(page.getByAltText('Photo 1 from the driver')).toHaveJSProperty('naturalWidth', 640);
});

test('each transition reaches the driver, and a half-written reply survives "in review"', async ({
  page,
  service,
}) => {
  await getReplyField(page).fill(REPLY);
  await clickButton(page, 'Mark as in review');
  await expect.poll(() => fetchProgress(service)).toMatchObject({ status: 'in_review', reply: null });
  await clickButton(page, 'Send reply');
  await expect.poll(() => fetchProgress(service)).toMatchObject({ status: 'answered', reply: REPLY });
  await clickButton(page, 'Close complaint');
  await expect.poll(() => fetchProgress(service)).toMatchObject({ status: 'closed', reply: REPLY });
});

test('an empty reply is refused beside its field', async ({ page }) => {
  await clickButton(page, 'Send reply');
  await expect(getReplyField(page)).toHaveAccessibleDescription(/Write a reply/);
});

test('an amended complaint is marked', async ({ page, service }) => {
  await amendComplaint(service);
  await page.reload();
  await expect(page.getByText('The driver amended this complaint')).toBeVisible();
});

test('a reply to a complaint that has since changed is kept, and is sent only when confirmed', async ({
  page,
  service,
}) => {
  await getReplyField(page).fill(REPLY);
  await amendComplaint(service);
  await clickButton(page, 'Send reply');
  await expect(page.getByText('has just changed this complaint')).toBeVisible();
  expect(await fetchProgress(service)).toMatchObject({ status: 'sent' });

  await clickButton(page, 'Save anyway');
  await expect.poll(() => fetchProgress(service)).toMatchObject({ status: 'answered', reply: REPLY });
});

test('the count cards filter the list', async ({ page, service }) => {
  await page.goto(`${service.url}/admin/complaints?q=${receipt.reference}`);
  await page.getByRole('link', { name: '0 Closed' }).click();
  await expect(page.getByText('No complaints here')).toBeVisible();
  await page.getByRole('link', { name: '1 New' }).click();
  await expect(page.getByText(`No. ${receipt.reference}`)).toBeVisible();
});

test('the export follows the filter and holds no formula', async ({ page, service }) => {
  await page.goto(`${service.url}/admin/complaints?q=${receipt.reference}`);
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download CSV' }).click();
  const [, ...rows] = (await readFile(await (await download).path(), 'utf8')).trim().split('\n');
  expect(rows).toEqual([expect.stringContaining(`"'${submission.description}"`)]);
});

test('axe finds nothing serious in a complaint or the inbox', async ({ page, service }) => {
  expect(await listSeriousViolations(page)).toEqual([]);
  await page.goto(`${service.url}/admin/complaints`);
  expect(await listSeriousViolations(page)).toEqual([]);
});
