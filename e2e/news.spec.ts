import type { Page } from '@playwright/test';
import { buildNewsItem } from '../dev/testing/feedRecords';
import { expect, getExternalApp, getScreen, test } from './support/fixtures';

const SAMPLE_TITLE = 'Cek saldo kartu sebelum masuk gerbang tol';

const getPageHeading = (page: Page) =>
  getScreen(page, 'article-screen').frameLocator('iframe').getByRole('heading');

test('an article opens inside the app', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'News' }).click();
  await page.getByText(SAMPLE_TITLE).click();
  await expect(getPageHeading(page)).toHaveText(SAMPLE_TITLE);
});

test('a sample’s image loads without the internet', async ({ page }) => {
  await page.goto('/news');
  const image = page.getByTestId('article-card').filter({ hasText: SAMPLE_TITLE }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 640);
});

test('a page that fails shows its summary, and loads on a retry', async ({ page }) => {
  await page.route('**/samples/*.html', (route) => route.abort());
  await page.goto('/news/sample.balance');
  await expect(getScreen(page, 'article-screen')).toContainText(/Pada sistem tertutup.*could not be loaded/);

  await page.unroute('**/samples/*.html');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(getPageHeading(page)).toHaveText(SAMPLE_TITLE);
});

for (const url of ['javascript:alert(1)', 'intent://scan#Intent;end']) {
  test(`an article at ${url} opens nothing`, async ({ page, service }) => {
    // The service refuses to publish such an address, so its response is replaced.
    await page.route(`${service.url}/news`, (route) =>
      route.fulfill({ json: [buildNewsItem('unsafe', { url })] }),
    );
    await page.goto('/news');
    await page.getByText('Title of unsafe').click();
    await expect(getScreen(page, 'article-screen')).toContainText('address is not secure');
    await expect(page.locator('iframe').or(getExternalApp(page))).toHaveCount(0);
  });
}
