import { randomUUID } from 'node:crypto';
import { STAFF_LOGINS } from '../dev/staffLogins';
import { addStaff, listStaff } from '../service/src/lib/auth/staffStore';
import { signInAs, submitCredentials, submitSignIn } from './support/backOffice';
import { expect, test } from './support/fixtures';
import { startProductionService } from './support/service';

function buildLogin() {
  const name = randomUUID();
  return {
    name,
    email: `${name}@lajur.test`,
    password: 'the first password',
    role: 'staff',
    operatorId: null,
  };
}

async function addLogin(service) {
  const login = buildLogin();
  await addStaff(service.pool, 'test', login);
  return login;
}

test('a fresh production database has no login', async ({ page }) => {
  const freshService = await startProductionService();
  try {
    await submitSignIn(page, freshService, STAFF_LOGINS.administrator);
    await expect(page.getByText('The email or password is wrong')).toBeVisible();
    expect(await listStaff(freshService.pool)).toEqual([]);
  } finally {
    await freshService.stop();
  }
});

test("an administrator adds an operator's staff, who see only that operator's roads", async ({
  page,
  service,
}) => {
  const login = buildLogin();
  await signInAs(page, service, STAFF_LOGINS.administrator);
  await page.goto(`${service.url}/admin/staff/new`);
  await page.getByLabel('Name').fill(login.name);
  await page.getByLabel('Email').fill(login.email);
  await page.getByLabel('Access').selectOption('Lintas Marga Sedaya staff');
  await page.getByLabel('First password').fill(login.password);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.waitForURL('**/admin/staff');
  await page.context().clearCookies();

  await signInAs(page, service, login);
  await page.goto(`${service.url}/admin/roads`);
  await expect(page.getByRole('listitem').getByRole('link')).toHaveText(['Cipali']);
});

test('signing in returns to the requested page', async ({ page, service }) => {
  const requestedUrl = `${service.url}/admin/gates?road=cipali`;
  await page.goto(requestedUrl);
  await submitCredentials(page, STAFF_LOGINS.astra);
  await expect(page).toHaveURL(requestedUrl);
});

test('disabling an account ends its session at once', async ({ page, browser, service }) => {
  const login = await addLogin(service);
  const staffPage = await browser.newPage();
  await signInAs(staffPage, service, login);

  await signInAs(page, service, STAFF_LOGINS.administrator);
  await page.getByRole('link', { name: 'Staff', exact: true }).click();
  await page.getByRole('link', { name: login.name }).click();
  await page.getByRole('button', { name: 'Disable' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Disable' }).click();
  await expect(page.getByRole('listitem').filter({ hasText: login.email })).toContainText('Disabled');

  await staffPage.getByRole('link', { name: 'Content', exact: true }).click();
  await expect(staffPage).toHaveURL(`${service.url}/admin/sign-in?next=%2Fcontent`);
  await staffPage.close();
});

test('signing out returns to the sign-in page', async ({ page, service }) => {
  await signInAs(page, service, await addLogin(service));
  await page.goto(`${service.url}/admin/account`);
  await page.getByRole('button', { name: 'Account menu' }).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(`${service.url}/admin/sign-in`);
});

test('staff change their own password, and sign in with the new one', async ({ page, service }) => {
  const login = await addLogin(service);
  const password = 'the second password';
  await signInAs(page, service, login);
  await page.getByRole('button', { name: 'Account menu' }).click();
  await page.getByRole('menuitem', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(login.password);
  await page.getByLabel('New password', { exact: true }).fill(password);
  await page.getByLabel('Repeat the new password').fill(password);
  await page.getByRole('button', { name: 'Change password' }).click();
  await expect(page.getByText('Password changed.', { exact: true })).toBeVisible();

  await page.reload();
  await expect(page).toHaveURL(`${service.url}/admin/account`);

  await page.context().clearCookies();
  await signInAs(page, service, { ...login, password });
});

test('a forged X-Forwarded-For header does not bypass the sign-in limit', async ({ page, service }) => {
  const login = await addLogin(service);
  for (const attemptNumber of [1, 2, 3, 4, 5]) {
    await submitSignIn(page, service, { ...login, password: 'wrong' });
    await expect(page.getByText('The email or password is wrong')).toBeVisible();
    await page.setExtraHTTPHeaders({ 'x-forwarded-for': `192.0.2.${attemptNumber}` });
  }
  await submitSignIn(page, service, login);
  await expect(page.getByText('Too many attempts')).toBeVisible();
});

test('the chosen language lasts across a reload', async ({ page, service }) => {
  await page.goto(`${service.url}/admin/sign-in`);
  await page.getByRole('button', { name: 'Bahasa Indonesia' }).click();
  await expect(page.getByRole('heading')).toHaveText('Masuk');
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('lang', 'id');
});
