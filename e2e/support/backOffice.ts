/** Steps that the back-office tests share. */
import type { Locator, Page } from '@playwright/test';
import type { Service } from './service';

interface Login {
  email: string;
  password: string;
}

export function clickButton(scope: Page | Locator, name: string): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

export async function submitCredentials(page: Page, login: Login): Promise<void> {
  await page.locator('[name=email]').fill(login.email);
  await page.locator('[name=password]').fill(login.password);
  await page.locator('[type=submit]').click();
}

export async function submitSignIn(page: Page, service: Pick<Service, 'url'>, login: Login): Promise<void> {
  await page.goto(`${service.url}/admin/sign-in`);
  await submitCredentials(page, login);
}

/** Works in either language, and ends on the overview. */
export async function signInAs(page: Page, service: Service, login: Login): Promise<void> {
  await submitSignIn(page, service, login);
  await page.waitForURL(`${service.url}/admin`);
}
