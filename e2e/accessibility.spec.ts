import { expect, listSeriousViolations, test } from './support/fixtures';

const TRIP_QUERY = 'entry=japek.jakarta-ic&exit=padaleunyi.pasteur';

const LOADED_TEXTS_BY_URL = {
  '/': '[Contoh]',
  '/fare': 'Sumatera',
  [`/trip?${TRIP_QUERY}`]: 'Cipularang',
  [`/along-route?${TRIP_QUERY}`]: '14080',
  [`/route-map?${TRIP_QUERY}`]: 'Pasteur',
  '/roads': 'Akses Tanjung Priok',
  '/roads/japek': '[Contoh]',
  '/rest-areas/japek.57a': 'ATM',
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
    test.use({ ...options, viewport: { width: 360, height: 780 } });

    for (const [url, loadedText] of Object.entries(LOADED_TEXTS_BY_URL)) {
      test(`${url} has no serious accessibility violation`, async ({ page }) => {
        await page.goto(url);
        await expect(page.getByText(loadedText).filter({ visible: true }).first()).toBeVisible();
        expect(await listSeriousViolations(page)).toEqual([]);
      });
    }
  });
}
