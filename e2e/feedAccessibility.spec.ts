import { expect, listSeriousViolations, test } from './support/fixtures';

const LOADED_TEXTS_BY_URL = {
  '/live': '[Contoh]',
  '/weather?road=japek': 'Data contoh',
  '/news': '[Contoh]',
  '/call-centre': 'Akses Tanjung Priok',
  '/related-apps': 'Travoy',
  '/more': 'Rest Area',
  '/about': 'BPJT',
};

for (const options of [
  { locale: 'id-ID', colorScheme: 'light' },
  { locale: 'en-GB', colorScheme: 'dark' },
] as const) {
  test.describe(`in ${options.locale} and the ${options.colorScheme} theme`, () => {
    test.use(options);

    for (const [url, loadedText] of Object.entries(LOADED_TEXTS_BY_URL)) {
      test(`${url} has no serious accessibility violation`, async ({ page }) => {
        await page.goto(url);
        await expect(page.getByText(loadedText).filter({ visible: true }).first()).toBeVisible();
        expect(await listSeriousViolations(page)).toEqual([]);
      });
    }
  });
}
