import { expect, getExternalApp, getScreen, test } from './support/fixtures';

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
