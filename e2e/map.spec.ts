import {
  blockService,
  expect,
  getScreen,
  listSeriousViolations,
  test,
  waitForSavedReference,
} from './support/fixtures';

async function clickLine(page, roadId) {
  const { x, y } = await page.getByTestId(`map-line-road-${roadId}`).evaluate((path) => {
    const point = path.getPointAtLength(path.getTotalLength() / 2).matrixTransform(path.getScreenCTM());
    return { x: point.x, y: point.y };
  });
  await page.mouse.click(x, y);
}

test('check 12: turning off Rest areas removes their pins and keeps the gates', async ({ page }) => {
  await page.goto('/map');
  await expect(page.getByTestId('map-pin-restArea').first()).toBeAttached();
  const gatePinCount = await page.getByTestId('map-pin-gate').count();
  expect(gatePinCount).toBeGreaterThan(0);

  await page.getByRole('checkbox', { name: 'Rest areas' }).click();
  await expect(page.getByTestId('map-pin-restArea')).toHaveCount(0);
  await expect(page.getByTestId('map-pin-gate')).toHaveCount(gatePinCount);
  expect(await listSeriousViolations(page)).toEqual([]);
});

test("a tap on a line leads to the road's detail", async ({ page }) => {
  await page.goto('/map');
  for (const name of ['Gates', 'Rest areas', 'Incidents']) await page.getByRole('checkbox', { name }).click();
  await clickLine(page, 'jagorawi');
  await page
    .getByTestId('map-card')
    .getByRole('button', { name: /^Jagorawi/ })
    .click();
  await expect(getScreen(page, 'road-screen')).toContainText(
    /Jasa Marga.*Length.*14080.*Live Conditions.*Weather.*Gates and rest areas/,
  );
  expect(await listSeriousViolations(page)).toEqual([]);
});

test("the road list finds a road by its alias and leads to the road's call centre", async ({ page }) => {
  await page.goto('/map');
  await page.getByRole('button', { name: 'Road List' }).click();
  await page.getByRole('searchbox').fill('japek');
  await page.getByRole('button', { name: /^Jakarta–Cikampek Jasamarga/ }).click();
  await getScreen(page, 'road-screen').getByRole('button', { name: /14080/ }).click();
  await expect(page.getByRole('dialog')).toContainText('14080');
});

test('reset brings every island into view, from saved data', async ({ page, service }) => {
  await page.goto('/map');
  await waitForSavedReference(page);
  await blockService(page, service);
  await page.reload();
  await page.getByRole('button', { name: 'Reset to the full view' }).click();
  for (const roadId of ['bakter', 'cipali', 'balsam'])
    await expect(page.getByTestId(`map-line-road-${roadId}`)).toBeInViewport();
});

test('locate moves to the driver and names the road', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -6.5096, longitude: 107.7184 });
  await page.goto('/map');
  await page.getByRole('button', { name: 'My position' }).click();
  await expect(page.getByTestId('map-pin-driver')).toBeInViewport();
  await expect(page.getByTestId('map-card')).toContainText(/Cipali, about KM 10[12]/);
});

test("Show on map frames a fare's route with its entry and exit", async ({ page }) => {
  await page.goto('/trip?entry=japek.jakarta-ic&exit=padaleunyi.pasteur');
  await page.getByRole('button', { name: 'Show on map' }).click();
  await expect(page.getByTestId('map-line-highlight')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Enter at Jakarta IC' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Exit at Pasteur' }).click();
  await expect(
    page.getByTestId('map-card').getByRole('button', { name: 'Navigate to Pasteur' }),
  ).toBeVisible();
});

test('a live item opens on the map', async ({ page }) => {
  await page.goto('/live');
  await getScreen(page, 'live-item').first().click();
  await expect(getScreen(page, 'incident-map-screen').getByTestId('map-pin-incident')).toBeInViewport();
});
