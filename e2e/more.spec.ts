import { expect, getExternalApp, getScreen, listSeriousViolations, test } from './support/fixtures';

const SCREEN_IDS_BY_LINK = {
  'Rest Areas': 'rest-areas-screen',
  Weather: 'weather-screen',
  'Toll Roads': 'road-list-screen',
  'Saved Trips': 'saved-trips-screen',
  'Call Centre': 'call-centre-screen',
  Complaints: 'complaints-screen',
  News: 'news-screen',
  'Related Apps': 'related-apps-screen',
  'About Lajur': 'about-screen',
};

test('More leads to every section that has no tab, and back', async ({ page }) => {
  await page.goto('/more');
  for (const [label, screenId] of Object.entries(SCREEN_IDS_BY_LINK)) {
    await getScreen(page, 'more-screen').getByText(label, { exact: true }).click();
    await expect(getScreen(page, screenId)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('About gives the version, what is stored and sent, and dated sources', async ({ page }) => {
  await page.goto('/about');
  for (const text of [
    /Version \d+\.\d+\.\d+/,
    'Stored on your phone',
    '180 days after it is closed',
    /BPJT.*November 2026/,
  ]) {
    await expect(getScreen(page, 'about-screen')).toContainText(text);
  }
});

test('a related app opens its store page after a confirmation', async ({ page }) => {
  await page.goto('/related-apps');
  await page.getByRole('button', { name: /Travoy/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Open Google Play' }).click();
  await expect(getExternalApp(page)).toHaveText(
    'https://play.google.com/store/apps/details?id=com.jm.travoy',
  );
});

const AUDITED_SCREENS = [
  { link: /^(Weather|Cuaca)$/, screenId: 'weather-screen', loadedText: 'Data contoh' },
  { link: /^Call Cent/, screenId: 'call-centre-screen', loadedText: 'Akses Tanjung Priok' },
  { link: /^(News|Berita)$/, screenId: 'news-screen', loadedText: '[Contoh]' },
  { link: /^(Related Apps|Aplikasi Terkait)$/, screenId: 'related-apps-screen', loadedText: 'Travoy' },
  { link: /Lajur$/, screenId: 'about-screen', loadedText: 'BPJT' },
];

for (const options of [
  { locale: 'id-ID', colorScheme: 'light' },
  { locale: 'en-GB', colorScheme: 'dark' },
] as const) {
  test.describe(`in ${options.locale} and the ${options.colorScheme} theme`, () => {
    test.use(options);

    test('Live has no serious accessibility violation', async ({ page }) => {
      await page.goto('/live');
      await expect(getScreen(page, 'live-screen')).toContainText('[Contoh]');
      expect(await listSeriousViolations(page)).toEqual([]);
    });

    test('More and its information screens have no serious accessibility violation', async ({ page }) => {
      await page.goto('/more');
      for (const { link, screenId, loadedText } of AUDITED_SCREENS) {
        await getScreen(page, 'more-screen').getByText(link).click();
        await expect(getScreen(page, screenId)).toContainText(loadedText);
        expect(await listSeriousViolations(page), screenId).toEqual([]);
        await page.goBack();
      }
      expect(await listSeriousViolations(page)).toEqual([]);
    });
  });
}
