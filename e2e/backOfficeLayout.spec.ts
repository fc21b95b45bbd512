import { expect, test } from '@playwright/test';
import { STAFF_LOGINS } from '../dev/staffLogins';
import { signInAs } from './support/backOffice';
import { startTargetService } from './support/backOfficeTargets';
import { listSeriousViolations } from './support/fixtures';

let target;

test.beforeAll(async () => {
  target = await startTargetService();
});
test.afterAll(() => target.service.stop());
test.describe.configure({ timeout: 300_000 });

async function visitEveryPage(page, checkPage) {
  async function visitPath(path) {
    const response = await page.goto(`${target.service.url}/admin${path}`);
    expect(response.status(), path).toBeLessThan(500);
    // The language switch is enabled once the page's scripts have run.
    await page.locator('button[lang]:enabled').waitFor();
    await checkPage?.(path);
  }
  await visitPath('/sign-in');
  await signInAs(page, target.service, STAFF_LOGINS.administrator);
  // A record's form is the same on its new page as on its edit page.
  const paths = target.pagePaths.filter((path) => !path.endsWith('/new'));
  for (const path of [...paths, '/live/new', '/staff/new', '/no-such-page']) await visitPath(path);
}

for (const [locale, colorScheme] of [
  ['id-ID', 'light'],
  ['en-GB', 'dark'],
]) {
  test.describe(`${locale}, ${colorScheme}, 360 wide`, () => {
    test.use({ locale, colorScheme, viewport: { width: 360, height: 740 } });

    test('axe finds nothing serious on any back-office page', async ({ page }) => {
      await visitEveryPage(page, async (path) =>
        expect.soft(await listSeriousViolations(page), path).toEqual([]),
      );
    });

    test('no back-office page scrolls horizontally at 200% text', async ({ page }) => {
      await visitEveryPage(page, async (path) => {
        await page.addStyleTag({ content: 'html { font-size: 200% }' });
        expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), path).toBe(360);
      });
    });
  });
}

test('no back-office page violates the content security policy or throws', async ({ page }) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on(
    'console',
    (message) => message.text().includes('Content Security Policy') && errors.push(message.text()),
  );
  await visitEveryPage(page);
  expect(errors).toEqual([]);
});

test('the content security policy allows scripts only by a nonce that changes', async () => {
  const responses = await Promise.all([1, 2].map(() => fetch(`${target.service.url}/admin/sign-in`)));
  const [firstPolicy, secondPolicy] = responses.map(({ headers }) => headers.get('content-security-policy'));
  expect(firstPolicy).toMatch(/script-src 'nonce-[^']+' 'strict-dynamic';/);
  expect(secondPolicy).not.toBe(firstPolicy);
});
